import { HAIR_COLORS, SKIN_TONES } from './figure';
import * as v from './stored/valibot';

export const TEXTURES = ['straight', 'wavy', 'curly', 'coily'] as const;

/** Null is a question that he has not answered, or that an earlier release did not ask. */
const answer = <const Option extends string>(
  options: readonly Option[],
): v.GenericSchema<Option | null | undefined, Option | null> =>
  v.optional(v.nullable(v.picklist(options)), null);

export const hairProfileSchema = v.object({
  texture: answer(TEXTURES),
  density: answer(['thin', 'medium', 'thick']),
  hairline: answer(['full', 'receding', 'bald']),
  beardGrowth: answer(['light', 'patchy', 'full']),
  effort: answer(['low', 'medium', 'high']),
  length: answer(['shaved', 'buzzed', 'short', 'medium', 'long', 'veryLong']),
  goal: answer(['shorter', 'keep', 'grow']),
  crown: answer(['full', 'thinning']),
  gray: answer(['none', 'some', 'mostly']),
  beardWish: answer(['none', 'stubble', 'beard']),
  neck: answer(['clear', 'bumps']),
  skinTone: answer(SKIN_TONES),
  hairColor: answer(HAIR_COLORS),
});

export type HairProfile = v.InferOutput<typeof hairProfileSchema>;
export type Answer<Topic extends keyof HairProfile> = NonNullable<HairProfile[Topic]>;
export type Texture = Answer<'texture'>;

export const UNANSWERED: HairProfile = v.parse(hairProfileSchema, {});

/** What a barber would notice and cut differently for. */
export const HAIR_TRAITS = [
  ...TEXTURES,
  'thick',
  'thin',
  'receding',
  'crown',
  'bald',
  'gray',
  'patchy',
  'light',
  'bumps',
] as const;

export type HairTrait = (typeof HAIR_TRAITS)[number];
