import type { FamilyId } from '@/types/family';
import type { Figure, HairColor, SkinTone } from '@/types/figure';
import type { Texture } from '@/types/hairProfile';

import type { WelcomePanel } from './welcome';

/** The man in a drawing. Each has its own until the user chooses, so that he sees a steady mix. */
export interface Sitter extends Figure {
  texture?: Texture;
  bald?: boolean;
}

export const man = (skinTone: SkinTone, hairColor: HairColor, texture?: Texture): Sitter => ({
  skinTone,
  hairColor,
  texture,
});

export const FAMILY_SITTERS: Record<FamilyId, Sitter> = {
  oval: man('tan', 'black', 'wavy'),
  round: man('fair', 'red'),
  square: man('deep', 'black', 'coily'),
  rectangle: man('light', 'black'),
  diamond: man('brown', 'black', 'curly'),
  heart: man('light', 'blond', 'wavy'),
  triangle: man('medium', 'graying'),
};

export const WELCOME_SITTERS: Record<WelcomePanel, Sitter> = {
  measure: man('brown', 'black', 'coily'),
  private: man('fair', 'brown'),
  honest: man('medium', 'graying', 'wavy'),
};

export const GUIDE_SITTER = man('medium', 'black');

/** Objects are inked with his black hair, so a scene never takes the user's colors. */
export const SCENE_SITTER = man('medium', 'black');
