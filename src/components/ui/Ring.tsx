import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { motion, type ColorName } from '@/constants/theme';

import { useReducedMotion } from './motion';
import { Stroke } from './moving/Stroke';
import { useTheme } from './theme';

interface RingProps {
  /** From 0 to 1. */
  share: number;
  size: number;
  color?: ColorName;
}

/** A ring that fills clockwise from the top, and sweeps to each new share. */
export function Ring({ share, size, color = 'accent' }: RingProps): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = Math.round(2 + size / 24);
  const across = size - strokeWidth;
  const half = `a${across / 2} ${across / 2} 0 0 1 0`;
  const circle = {
    d: `M${size / 2} ${strokeWidth / 2}${half} ${across}${half} ${-across}`,
    strokeWidth,
  };
  return (
    <Svg aria-hidden width={size} height={size}>
      <Path {...circle} fill="none" stroke={colors.hairline} />
      <Stroke
        {...circle}
        stroke={colors[color]}
        length={Math.PI * across}
        from={share}
        share={share}
        duration={useReducedMotion() ? 0 : motion.quick}
      />
    </Svg>
  );
}
