import { HAIR_TRAITS } from './hairProfile';
import * as v from './stored/valibot';
import { BEARD_IDS, HAIRCUT_IDS } from './styleIds';

/** 0 is the bare blade. */
export const GUARDS = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 7, 8] as const;
export const FADE_KINDS = ['taper', 'fade', 'drop', 'burst', 'temple'] as const;
export const FADE_HEIGHTS = ['low', 'mid', 'high'] as const;
export const NECKLINES = ['tapered', 'blocked', 'rounded', 'natural'] as const;
export const FRONTS = [
  'natural',
  'linedUp',
  'bluntFringe',
  'lightFringe',
  'longFringe',
  'lifted',
  'aside',
  'sidePart',
  'offCenter',
  'middlePart',
  'pushedBack',
  'slicked',
] as const;
export const SIDEBURNS = [
  'midEar',
  'short',
  'long',
  'natural',
  'fadedOut',
  'none',
  'intoBeard',
  'fadedIntoBeard',
] as const;
export const CHEEK_LINES = ['natural', 'crisp'] as const;
export const BEARD_NECKLINES = ['defined', 'faded', 'natural'] as const;

const lengthSchema = v.union([
  v.literal('shaved'),
  v.object({ guard: v.picklist(GUARDS) }),
  v.object({ mm: v.pipe(v.number(), v.minValue(0.5), v.maxValue(1000)) }),
]);

const fadeSchema = v.object({
  kind: v.picklist(FADE_KINDS),
  height: v.picklist(FADE_HEIGHTS),
  shortest: lengthSchema,
});

const hairOrderSchema = v.object({
  styleId: v.nullable(v.picklist(HAIRCUT_IDS)),
  /** At the front, where the crown is shorter. */
  top: lengthSchema,
  /** Null when it is as long as the top. */
  crown: v.nullable(lengthSchema),
  front: v.picklist(FRONTS),
  /** Above any fade. */
  sides: lengthSchema,
  /** Null when it is as long as the sides. */
  back: v.nullable(lengthSchema),
  fade: v.nullable(fadeSchema),
  neckline: v.picklist(NECKLINES),
});

const beardOrderSchema = v.object({
  styleId: v.nullable(v.picklist(BEARD_IDS)),
  cheeks: lengthSchema,
  chin: lengthSchema,
  mustache: lengthSchema,
  /** Neither line is said while the cheeks are shaved. */
  cheekLine: v.picklist(CHEEK_LINES),
  neckline: v.picklist(BEARD_NECKLINES),
});

/** Each place is held once, and every word on a card is written from this. */
export const barberCardSchema = v.object({
  haircut: v.nullable(hairOrderSchema),
  beard: v.nullable(beardOrderSchema),
  sideburns: v.picklist(SIDEBURNS),
  traits: v.array(v.picklist(HAIR_TRAITS)),
});

/** Bare skin, a clipper guard, or a length by scissors or a trimmer's own scale. */
export type Length = v.InferOutput<typeof lengthSchema>;
export type Fade = v.InferOutput<typeof fadeSchema>;
export type HairOrder = v.InferOutput<typeof hairOrderSchema>;
export type BeardOrder = v.InferOutput<typeof beardOrderSchema>;
export type BarberCard = v.InferOutput<typeof barberCardSchema>;
export type Front = HairOrder['front'];
export type Neckline = HairOrder['neckline'];
export type Sideburns = BarberCard['sideburns'];

/** British barbers go by inches, and call a guard a grade. */
export type Units = 'metric' | 'us' | 'uk';

export interface CardRow {
  place: string;
  /** Led by the one to ask for, then in the other units. */
  measures?: [string, ...string[]];
  how?: string;
}

export interface CardSection {
  title: 'Haircut' | 'Beard' | 'Good to know';
  rows: CardRow[];
}
