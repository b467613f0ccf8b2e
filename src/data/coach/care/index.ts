import type { Aspect, Care, Him } from '@/types/coachKnowledge';
import { say, wordFor } from '../sentences';
import { BEARD_CARE } from './beard';
import { HAIR_WASHING } from './hair';
import { SKIN_CARE } from './skin';
import { STYLING } from './styling';

const ALL = { ...BEARD_CARE, ...HAIR_WASHING, ...SKIN_CARE, ...STYLING };

export type CareId = keyof typeof ALL;

/** Products and habits, each with an answer to every short question that may follow. */
export const CARE: Readonly<Record<CareId, Care>> = ALL;

export const CARE_IDS = Object.keys(CARE) as CareId[];

export const isCare = (id: string): id is CareId => Object.hasOwn(CARE, id);

/** A topic whose answer is these things about one product or habit. */
export const telling = (
  about: CareId,
  ...aspects: Aspect[]
): { about: CareId; answer: (him: Him) => string } => ({
  about,
  answer: (him) => say(...aspects.map((aspect) => wordFor(CARE[about][aspect], him))),
});
