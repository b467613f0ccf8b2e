import * as v from 'valibot';
import { typicalFace } from '@/engine/guidance/face';
import type { CoachFacts } from '@/types/coach';
import { FAMILY_IDS } from '@/types/family';
import { hairProfileSchema } from '@/types/hairProfile';

const givenFacts = v.strictObject({
  familyId: v.nullish(v.picklist(FAMILY_IDS)),
  hairProfile: v.nullish(v.strictObject(hairProfileSchema.entries)),
});

/** The facts of a family's typical man, with this hair. It throws on anything that it does not know. */
export function deriveFacts(given: unknown): CoachFacts {
  const { success, output, issues } = v.safeParse(givenFacts, given);
  if (!success) {
    const [issue] = issues;
    const fault = issue.expected === 'never' ? 'there is no such fact' : issue.message;
    throw new Error([v.getDotPath(issue), fault].filter(Boolean).join(': '));
  }
  return { face: output.familyId && typicalFace(output.familyId), hairProfile: output.hairProfile };
}
