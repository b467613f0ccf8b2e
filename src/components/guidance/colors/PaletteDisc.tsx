import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';

/** His palette as a fan of cloth samples. */
export function PaletteDisc({
  hexes,
  size,
}: {
  hexes: readonly string[];
  size: number;
}): ReactNode {
  const { colors } = useTheme();
  const rim = (index: number): string => {
    const angle = (2 * Math.PI * index) / hexes.length;
    return `${(49 * Math.sin(angle)).toFixed(2)} ${(-49 * Math.cos(angle)).toFixed(2)}`;
  };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      {hexes.map((hex, index) => (
        <Path
          key={hex}
          d={`M0 0L${rim(index)}A49 49 0 0 1 ${rim(index + 1)}z`}
          fill={hex}
          stroke={colors.card}
        />
      ))}
      <Circle r={49} fill="none" stroke={colors.hairline} />
      <Circle r={16} fill={colors.card} />
    </Svg>
  );
}
