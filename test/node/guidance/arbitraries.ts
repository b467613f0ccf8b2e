import fc from 'fast-check';

import { hairQuestions } from '@/data/styles/hairQuestions';
import { FAMILY_IDS } from '@/types/family';
import { UNANSWERED, type HairProfile } from '@/types/hairProfile';

export const hair = (answers: Partial<HairProfile> = {}): HairProfile => ({
  ...UNANSWERED,
  ...answers,
});

export const anyProfile = fc
  .record(
    Object.fromEntries(
      Object.entries(hairQuestions).map(([topic, { answers }]) => [
        topic,
        fc.constantFrom(null, ...answers.map(({ value }) => value)),
      ]),
    ),
  )
  .map((answers) => hair(answers));

export const anyFamily = fc.constantFrom(...FAMILY_IDS);

const standing = fc.noBias(fc.integer({ min: -25, max: 25 })).map((tenths) => tenths / 10);

/** The family is drawn apart from the proportions: a kept earlier family can lie across a border. */
export const anyFace = fc.record({
  familyId: anyFamily,
  proportions: fc.record({ length: standing, jaw: standing, forehead: standing, chin: standing }),
});
