import type { ComponentProps, ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { AnswerDrawing } from '@/components/drawings/AnswerDrawing';
import { StyleDrawing } from '@/components/drawings/StyleDrawing';
import { useTheme } from '@/components/ui/theme';
import type { DrawnTopic } from '@/data/drawings/answers';
import { haircuts } from '@/data/styles/haircuts';
import type { HairTopic } from '@/data/styles/hairQuestions';
import { useHairProfile } from '@/state/guidance/hairProfile';
import type { Answer } from '@/types/hairProfile';
import type { HaircutId } from '@/types/styleIds';

/** Strokes on a 64-unit disc. `ghost` is dashed: hair to be cut off, or still to grow. */
interface Glyph {
  strokes: string;
  ghost?: string;
  wedge?: string;
}

type Head = Omit<ComponentProps<typeof StyleDrawing>, 'familyId'>;

const strands = (count: number, apart: number, shape: string, from = 48): string =>
  Array.from(
    { length: count },
    (_, at) => `M${32 + (at - (count - 1) / 2) * apart} ${from}${shape}`,
  ).join('');

/** A curl seen from the side, rising 32 units. */
function spiral(turns: number, radius: number): string {
  const steps = turns * 12;
  const at = (step: number): [number, number] => {
    const angle = (2 * Math.PI * step) / 12;
    return [
      radius * Math.sin(angle),
      (20 / turns) * (Math.cos(angle) - 1) * 0.6 - (28 * step) / steps,
    ];
  };
  return Array.from({ length: steps }, (_, step) => {
    const [[x, y], [nextX, nextY]] = [at(step), at(step + 1)];
    return `l${(nextX - x).toFixed(2)} ${(nextY - y).toFixed(2)}`;
  }).join('');
}

/** The first that his texture can wear is drawn. */
const CUTS_OF_LENGTH: Record<Answer<'length'>, HaircutId[]> = {
  shaved: ['shadow-shave'],
  buzzed: ['buzz-cut'],
  short: ['short-back-and-sides'],
  medium: ['textured-fringe', 'curly-fringe', 'tapered-afro'],
  long: ['layered-flow', 'curly-layers', 'rounded-afro'],
  veryLong: ['tied-back'],
};

const SCALP = 'M13 45h38';
const DIAL = 'M32 14a18 18 0 1 0 .01 0zM32 32V14';
const growing = (count: number, apart: number): Glyph => ({
  strokes: SCALP + strands(count, apart, 'q-2-14 3-27', 45),
});
const standing = (height: number): string => SCALP + strands(4, 9, `v-${height}`, 45);

const PICTURES: {
  [Topic in Exclude<HairTopic, DrawnTopic | 'length'>]: Record<Answer<Topic>, Glyph | Head>;
} = {
  texture: {
    straight: { strokes: strands(3, 11, 'v-32') },
    wavy: { strokes: strands(3, 11, 'q-6-5.3 0-10.7t0-10.7t0-10.7') },
    curly: { strokes: strands(2, 18, spiral(3, 6)) },
    coily: { strokes: strands(3, 13, spiral(5, 4)) },
  },
  density: { thin: growing(3, 13), medium: growing(5, 7.5), thick: growing(9, 4) },
  goal: {
    shorter: { strokes: standing(9), ghost: strands(4, 9, 'v-9', 32) },
    keep: { strokes: standing(20) },
    grow: { strokes: standing(20), ghost: strands(4, 9, 'v-9', 21) },
  },
  effort: {
    low: { strokes: DIAL, wedge: 'M32 32V14a18 18 0 0 1 9 2.4z' },
    medium: { strokes: DIAL, wedge: 'M32 32V14a18 18 0 0 1 9 33.6z' },
    high: { strokes: DIAL, wedge: 'M32 32V14a18 18 0 1 1-15.6 9z' },
  },
  gray: {
    none: { view: 'side', figure: { hairColor: 'black' } },
    some: { view: 'side', figure: { hairColor: 'graying' } },
    mostly: { view: 'side', figure: { hairColor: 'gray' } },
  },
  beardWish: {
    none: { view: 'front', beardId: 'clean-shaven' },
    stubble: { view: 'front', beardId: 'heavy-stubble' },
    beard: { view: 'front', beardId: 'natural-beard' },
  },
};

interface AnswerPictureProps {
  topic: HairTopic;
  value: string;
  size: number;
}

export function AnswerPicture({ topic, value, size }: AnswerPictureProps): ReactNode {
  const { colors } = useTheme();
  const texture = useHairProfile().texture ?? 'straight';
  if (topic === 'hairline' || topic === 'crown' || topic === 'beardGrowth' || topic === 'neck')
    return <AnswerDrawing topic={topic} value={value as Answer<DrawnTopic>} size={size} />;
  if (topic === 'length') {
    const haircutId = CUTS_OF_LENGTH[value as Answer<'length'>].find((id) =>
      haircuts[id].textures.includes(texture),
    );
    return <StyleDrawing familyId="oval" view="side" haircutId={haircutId} size={size} />;
  }
  const pictures: Partial<Record<string, Glyph | Head>> = PICTURES[topic];
  const picture = pictures[value];
  if (!picture) return null;
  if ('view' in picture) return <StyleDrawing familyId="oval" size={size} {...picture} />;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={32} cy={32} r={32} fill={colors.accentWash} />
      {picture.wedge && <Path d={picture.wedge} fill={colors.brass} />}
      {picture.ghost && <Path d={picture.ghost} stroke={colors.accent} strokeDasharray="0.5 4" />}
      <Path d={picture.strokes} stroke={colors.text} />
    </Svg>
  );
}
