import type { ComponentProps, ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { StyleDrawing } from '@/components/drawings/StyleDrawing';
import { useTheme } from '@/components/ui/theme';
import type { HairTopic } from '@/data/styles/hairQuestions';
import type { Answer } from '@/types/hairProfile';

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

const SCALP = 'M13 45h38';
const DIAL = 'M32 14a18 18 0 1 0 .01 0zM32 32V14';
const growing = (count: number, apart: number): Glyph => ({
  strokes: SCALP + strands(count, apart, 'q-2-14 3-27', 45),
});
const standing = (height: number): string => SCALP + strands(4, 9, `v-${height}`, 45);

const PICTURES: { [Topic in HairTopic]: Record<Answer<Topic>, Glyph | Head> } = {
  texture: {
    straight: { strokes: strands(3, 11, 'v-32') },
    wavy: { strokes: strands(3, 11, 'q-6-5.3 0-10.7t0-10.7t0-10.7') },
    curly: {
      strokes: strands(2, 17, `m-5 2${'c15 1 15-12 6-11c-5 1-4 7-1 4q-6-1-5-5'.repeat(3)}`),
    },
    coily: { strokes: strands(3, 12, `m-3 0${'c9 1 9-6 3-5c-3 1-2 3 0 2q-4 0-3-2.4'.repeat(6)}`) },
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
  length: {
    shaved: { view: 'side', haircutId: 'shadow-shave' },
    buzzed: { view: 'side', haircutId: 'buzz-cut' },
    short: { view: 'side', haircutId: 'short-back-and-sides' },
    medium: { view: 'side', haircutId: 'textured-fringe' },
    long: { view: 'side', haircutId: 'layered-flow' },
    veryLong: { view: 'side', haircutId: 'tied-back' },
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
  hairline: {
    full: { view: 'front', haircutId: 'buzz-cut' },
    receding: { view: 'front', haircutId: 'shadow-shave' },
    bald: { view: 'front', haircutId: 'close-horseshoe' },
  },
  crown: {
    full: { view: 'back', haircutId: 'buzz-cut' },
    thinning: { view: 'back', haircutId: 'close-horseshoe' },
  },
  beardGrowth: {
    light: { view: 'front', beardId: 'light-stubble' },
    patchy: { view: 'front', beardId: 'circle-beard' },
    full: { view: 'front', beardId: 'short-boxed' },
  },
  neck: {
    clear: { view: 'side', beardId: 'clean-shaven' },
    bumps: { view: 'side', beardId: 'light-stubble' },
  },
};

interface AnswerPictureProps {
  topic: HairTopic;
  value: string;
  size: number;
}

export function AnswerPicture({ topic, value, size }: AnswerPictureProps): ReactNode {
  const { colors } = useTheme();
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
