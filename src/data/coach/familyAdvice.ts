import type { FamilyId } from '@/types/family';

type Tips = Record<FamilyId, string>;

// Each one completes "For a round face, …".
export const GLASSES_ADVICE: Tips = {
  oval: 'most shapes work.',
  round: 'rectangular frames add corners.',
  square: 'round or softly curved frames ease the angles.',
  rectangle: 'deeper lenses break up the length.',
  diamond: 'browline or oval frames add width at the brow.',
  heart: 'light, thin or rimless frames keep weight off the top.',
  triangle: 'a bold top rim adds width at the temples.',
};

export const FADE_ADVICE: Tips = {
  oval: 'a fade of any height works.',
  round: 'take the fade mid to high.',
  square: 'a mid or high fade shows the jaw.',
  rectangle: 'a low fade is safest, and a higher one needs a low top.',
  diamond: 'keep the fade low and off the skin.',
  heart: 'a low fade is safest, and a higher one needs a low top.',
  triangle: 'stay with a low taper.',
};

export const FRINGE_ADVICE: Tips = {
  oval: 'keep it light, since a heavy one is on your avoid list.',
  round: 'keep it short and broken, since a long, heavy one is on your avoid list.',
  square: 'keep it broken, since a blunt one is on your avoid list.',
  rectangle: 'it is one of the best choices.',
  diamond: 'a textured one adds useful width.',
  heart: 'wear it soft and to the side.',
  triangle: 'keep it full at the temples.',
};

/** Each one completes "Round is for faces that are …". */
export const FAMILY_SHAPES: Tips = {
  oval: 'balanced, a little longer than wide, with no line that stands out.',
  round: 'shorter for their width, with a soft jaw.',
  square: 'shorter for their width, with a broad, angular jaw.',
  rectangle: 'long for their width, with a broad jaw.',
  diamond: 'widest at the cheekbones, with a narrower forehead and chin.',
  heart: 'widest at the forehead, narrowing to the chin.',
  triangle: 'broad at the jaw, with a narrower forehead.',
};
