import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Stroke } from '@/components/ui/moving/Stroke';
import { useTheme } from '@/components/ui/theme';
import type { Size } from '@/components/ui/useSize';
import { HOLD_MS } from '@/engine/scan/capture';
import { useSession } from '@/state/scan/session';

const HEIGHT_TO_WIDTH = 1.36;

export function OvalGuide({
  stage: { width, height },
  ovalWidth,
}: {
  stage: Size;
  ovalWidth: number;
}): ReactNode {
  const { colors } = useTheme();
  const isHolding = useSession(({ hold }) => !!hold?.frames.length);

  const radiusX = ovalWidth / 2;
  const radiusY = radiusX * HEIGHT_TO_WIDTH;
  const half = `a${radiusX} ${radiusY} 0 0 1 0`;
  const oval = `M${width / 2} ${height / 2 - radiusY}${half} ${2 * radiusY}${half} ${-2 * radiusY}z`;
  const perimeter = Math.PI * Math.SQRT2 * Math.hypot(radiusX, radiusY);
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={`M0 0H${width}V${height}H0z${oval}`}
        fillRule="evenodd"
        fill={colors.page}
        opacity={0.8}
      />
      <Path d={oval} fill="none" stroke={colors.text} strokeWidth={1.5} />
      {isHolding && (
        <Stroke
          from={0}
          share={1}
          d={oval}
          length={perimeter}
          duration={HOLD_MS}
          stroke={colors.good}
          strokeWidth={6}
        />
      )}
    </Svg>
  );
}
