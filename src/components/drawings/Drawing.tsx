import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';
import { VIEW_BOX } from '@/data/drawings/canvas';
import { inksFor } from '@/data/drawings/inks';
import type { Mark } from '@/engine/drawing/marks';
import { svgParts } from '@/engine/drawing/svg';
import type { Figure } from '@/types/figure';

export interface DrawingProps {
  /** Width and height. Without it the drawing fills its container's width. */
  size?: number;
  /** Without it the drawing is decoration, hidden from screen readers. */
  label?: string;
}

interface Props extends DrawingProps {
  marks: readonly Mark[];
  figure: Figure;
}

export function Drawing({ marks, figure, size, label }: Props): ReactElement {
  const { scheme } = useTheme();
  const { clips, gradients, groups } = svgParts(marks, inksFor(scheme, figure), useId());
  return (
    <View
      style={[styles.square, { width: size ?? '100%' }]}
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Defs>
          {clips.map(({ id, d }) => (
            <ClipPath key={id} id={id}>
              <Path d={d} />
            </ClipPath>
          ))}
          {gradients.map(({ id, stops, ...run }) => {
            const shared = {
              id,
              gradientUnits: 'userSpaceOnUse' as const,
              children: stops.map((stop, index) => <Stop key={index} {...stop} />),
            };
            return 'ring' in run ? (
              <RadialGradient key={id} {...shared} {...run.ring} />
            ) : (
              <LinearGradient key={id} {...shared} {...run.line} />
            );
          })}
        </Defs>
        {groups.map(({ transform, paths }, group) => (
          <G key={group} transform={transform} strokeLinecap="round" strokeLinejoin="round">
            {paths.map((path, index) => (
              <Path key={index} {...path} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ square: { aspectRatio: 1, pointerEvents: 'none' } });
