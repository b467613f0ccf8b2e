import { DISTRESS } from './distress';
import { EVERYDAY } from './everyday';
import { GROOMING } from './grooming';
import { LOOKS } from './looks';
import { MEDICINE } from './medicine';
import { SYMPTOMS } from './symptoms';

/** The weights are learned over these, so train again after changing one. */
export const CONCEPTS = {
  ...DISTRESS,
  ...MEDICINE,
  ...SYMPTOMS,
  ...LOOKS,
  ...GROOMING,
  ...EVERYDAY,
};

export type Concept = keyof typeof CONCEPTS;
