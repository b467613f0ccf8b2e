import type { Sitter } from '@/data/drawings/sitters';
import type { FigureChoice, HairColor, SkinTone } from '@/types/figure';
import type { Texture } from '@/types/hairProfile';

export interface Likeness extends FigureChoice {
  texture?: Texture | null;
}

const USUAL_HAIR: Partial<Record<SkinTone, HairColor>> = { fair: 'brown', light: 'brown' };
const USUAL_SKIN: Partial<Record<HairColor, SkinTone>> = { red: 'fair', blond: 'light' };

/** The sitter, made as like the user as is known. Half a choice gets its likeliest other half. */
export function resembling(sitter: Sitter, { skinTone, hairColor, texture }: Likeness): Sitter {
  return {
    skinTone: skinTone ?? (hairColor && USUAL_SKIN[hairColor]) ?? sitter.skinTone,
    hairColor: hairColor ?? (skinTone ? (USUAL_HAIR[skinTone] ?? 'black') : sitter.hairColor),
    texture: texture ?? sitter.texture,
  };
}
