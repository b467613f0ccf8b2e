import { beards } from '@/data/styles/beards';
import { haircuts } from '@/data/styles/haircuts';
import type { Look } from '@/types/guidance';
import type { Style } from '@/types/style';
import { BEARD_IDS, HAIRCUT_IDS, type BeardId, type HaircutId } from '@/types/styleIds';

export type StyleId = HaircutId | BeardId;

export const isHaircut = (id: unknown): id is HaircutId =>
  HAIRCUT_IDS.some((known) => known === id);
export const isBeard = (id: unknown): id is BeardId => BEARD_IDS.some((known) => known === id);

export const styleOf = (id: StyleId): Style => (isHaircut(id) ? haircuts[id] : beards[id]);

export const stylesIn = ({ haircut, beard }: Look): StyleId[] =>
  [haircut, beard].filter((id) => id !== null);

export const nameLook = (look: Look): string =>
  stylesIn(look)
    .map((id) => styleOf(id).name)
    .join(' + ');
