import type { CoachFacts } from '@/types/coach';
import type { FamilyId } from '@/types/family';
import { families } from '../families';
import { beardAdvice } from '../styles/beardAdvice';
import { beards } from '../styles/beards';
import { haircutAdvice } from '../styles/haircutAdvice';
import { haircuts } from '../styles/haircuts';
import { aFace, inWords } from './sentences';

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
  oval: 'any height works.',
  round: 'take the fade mid to high.',
  square: 'mid or high shows the jaw.',
  rectangle: 'keep the fade low.',
  diamond: 'keep the fade low and off the skin.',
  heart: 'keep the fade low.',
  triangle: 'stay with a low taper.',
};

const GUIDES = {
  haircuts: {
    advice: haircutAdvice,
    names: (family: FamilyId) => families[family].haircutIds.map((id) => haircuts[id].name),
  },
  beards: {
    advice: beardAdvice,
    names: (family: FamilyId) => families[family].beardIds.map((id) => beards[id].name),
  },
};

type Kind = keyof typeof GUIDES;

export function aimFor(kind: Kind, family: FamilyId): string {
  const { aim } = GUIDES[kind].advice[family];
  return `For ${aFace(family)}, ${aim.charAt(0).toLowerCase()}${aim.slice(1)}`;
}

/** His own list allows for his hair. Any other family gets its general list. */
export function whatSuits(kind: Kind, facts: CoachFacts, family: FamilyId): string {
  const his = family === facts.familyId ? facts[kind] : null;
  const picks = (his?.length ? his : GUIDES[kind].names(family)).slice(0, 3);
  return `${aimFor(kind, family)} Good places to start: ${inWords(picks)}.`;
}

export function whatToSkip(kind: Kind, family: FamilyId): string {
  const pitfalls = GUIDES[kind].advice[family].avoid.map(
    ({ name, reason }) => `${name}. ${reason}`,
  );
  return [`With ${aFace(family)}, think twice about these:`, ...pitfalls].join('\n\n');
}
