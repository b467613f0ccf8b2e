import type { FamilyId } from '@/types/family';

type Advice = Record<FamilyId, string>;

// Each one completes "For a round face, …".
export const CUT_ADVICE: Advice = {
  oval: 'the aim is to keep the balance, so most cuts work: a side part, quiff, crew cut or textured crop.',
  round: 'add height and corners: a quiff, pompadour or flat top over short or faded sides.',
  square:
    'show the jaw with a buzz cut, crew cut or side part, or soften it with loose texture on top.',
  rectangle: 'add no length: wear a fringe or keep the top low, with fuller sides and a low taper.',
  diamond: 'add width at the forehead with a textured fringe, a side sweep or layers.',
  heart: 'keep the top calm: a medium side sweep or a soft fringe, with some length at the sides.',
  triangle: 'build width at the temples, with volume on top and fuller sides.',
};

export const CUT_CAUTIONS: Advice = {
  oval: 'little is ruled out. A heavy, full fringe is the usual exception, since it shortens the face.',
  round: 'skip width at the sides, and a flat, blunt fringe. Both make the outline rounder.',
  square: 'skip a blunt fringe. It repeats the line of the jaw and boxes the face in.',
  rectangle: 'skip a tall top over skin-short sides, which adds length.',
  diamond: 'skip very tight sides, which make the cheekbones the widest point by far.',
  heart: 'skip a big top over tight sides, which puts more weight above the eyes.',
  triangle: 'skip a high fade, which narrows the temples.',
};

export const BEARD_ADVICE: Advice = {
  oval: 'even stubble or a short boxed beard keeps the balance. Skip a long, pointed beard.',
  round:
    'keep the cheeks short and the chin longer, as in a faded beard or goatee. Skip a rounded full beard.',
  square: 'try stubble, a circle beard or a beard rounded at the chin. Skip a wide, boxy one.',
  rectangle: 'keep the cheeks fuller and the chin short, or wear a mustache. Skip a long goatee.',
  diamond: 'keep the chin full and the cheeks trim. Skip a pointed chin.',
  heart: 'grow it full along the jaw, to add weight low down. Skip a narrow goatee.',
  triangle: 'stubble or a mustache works well. Skip bulk at the corners of the jaw.',
};

export const GLASSES_ADVICE: Advice = {
  oval: 'most shapes work.',
  round: 'rectangular frames add corners.',
  square: 'round or softly curved frames ease the angles.',
  rectangle: 'deeper lenses break up the length.',
  diamond: 'browline or oval frames add width at the brow.',
  heart: 'light, thin or rimless frames keep weight off the top.',
  triangle: 'a bold top rim adds width at the temples.',
};

export const FADE_ADVICE: Advice = {
  oval: 'any height works.',
  round: 'take the fade mid to high.',
  square: 'mid or high shows the jaw.',
  rectangle: 'keep the fade low.',
  diamond: 'keep the fade low and off the skin.',
  heart: 'keep the fade low.',
  triangle: 'stay with a low taper.',
};
