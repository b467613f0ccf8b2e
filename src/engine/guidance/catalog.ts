import { listWords } from '@/data/phrases';
import { beards } from '@/data/styles/beards';
import { haircuts } from '@/data/styles/haircuts';
import type { StyleKind } from '@/types/guidance';
import { TEXTURES, type Answer } from '@/types/hairProfile';
import type { Style } from '@/types/style';
import {
  BEARD_IDS,
  HAIRCUT_IDS,
  type BeardId,
  type HaircutId,
  type StyleId,
} from '@/types/styleIds';

export const STYLE_IDS: Record<StyleKind, readonly StyleId[]> = {
  haircut: HAIRCUT_IDS,
  beard: BEARD_IDS,
};

export const isHaircut = (id: unknown): id is HaircutId =>
  HAIRCUT_IDS.some((known) => known === id);
export const isBeard = (id: unknown): id is BeardId => BEARD_IDS.some((known) => known === id);
export const isStyle = (id: unknown): id is StyleId => isHaircut(id) || isBeard(id);

export const styleOf = (id: StyleId): Style => (isHaircut(id) ? haircuts[id] : beards[id]);
export const kindOf = (id: StyleId): StyleKind => (isHaircut(id) ? 'haircut' : 'beard');

const GROWTH_FITS: Record<Answer<'beardGrowth'>, string> = {
  light: 'For any growth.',
  patchy: 'Works with patchy cheeks.',
  full: 'Needs dense growth.',
};

/** The hair that can wear a style. */
export function describeFit(id: StyleId): string {
  if (isBeard(id)) return GROWTH_FITS[beards[id].needs];
  const { textures, bareTop } = haircuts[id];
  if (bareTop === 'needed') return 'For a bare top.';
  if (textures.length === TEXTURES.length) return 'For any texture.';
  return `For ${listWords(textures, 'or')} hair.`;
}
