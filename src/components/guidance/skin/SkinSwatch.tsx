import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { schemes } from '@/constants/theme';
import type { Evenness, Shine, SkinAppearance } from '@/types/guidance';

const GLINTS: Record<Shine, string> = {
  matte: '',
  sheen: 'M12 24A17 17 0 0 1 24 12',
  shiny: 'M10 28A18 18 0 0 1 28 10M18 27A10 10 0 0 1 27 18',
};

const FLECKS: Record<Evenness, string> = {
  even: '',
  mostlyEven: 'M19 22h.1M36 35h.1',
  varied: 'M17 21h.1M31 15h.1M40 27h.1M26 30h.1M17 38h.1M34 41h.1',
};

/** A token of each word, in brass, so that it is never taken for his own skin. */
export function SkinSwatch({
  shine = 'matte',
  evenness = 'even',
}: Partial<SkinAppearance>): ReactNode {
  const { brass, card, accent } = schemes.light;
  return (
    <Svg aria-hidden width={56} height={56} fill="none" strokeLinecap="round">
      <Circle cx={28} cy={28} r={28} fill={brass} />
      <Path d={GLINTS[shine]} stroke={card} strokeWidth={3} />
      <Path d={FLECKS[evenness]} stroke={accent} strokeWidth={7} opacity={0.35} />
    </Svg>
  );
}
