import * as v from '@/types/stored/valibot';
import type { CoachFacts } from '@/types/coach';
import type { Him } from '@/types/coachKnowledge';
import { FAMILY_IDS } from '@/types/family';
import { hairProfileSchema, TEXTURES, UNANSWERED } from '@/types/hairProfile';
import { typicalFace } from '../guidance/face';
import { shunsRazor, traitsOf } from '../guidance/traits';

const UNDERTONES = ['warm', 'cool', 'neutral'] as const;
const LIMITS: readonly unknown[] = [...TEXTURES, 'thin', 'bald', 'light'];

const topicOf = (told: string): string => told.split(':')[0] ?? '';

/** Of two things told about one topic, the first stays. */
export const mergeTold = (...lists: readonly (readonly string[])[]): string[] =>
  lists
    .flat()
    .filter((told, at, all) => all.findIndex((one) => topicOf(one) === topicOf(told)) === at);

/** What he has told that the app holds no answer to. */
export function dropAnswered(told: readonly string[], facts: CoachFacts): string[] {
  const known: Record<string, unknown> = {
    ...facts.hairProfile,
    family: facts.face,
    undertone: facts.coloring,
  };
  return told.filter((one) => !known[topicOf(one)]);
}

/** What he says may narrow what his hair can wear, but never opens what his profile rules out. */
export function pictureHim(facts: CoachFacts, told: readonly string[] = []): Him {
  const said = Object.fromEntries(told.map((one) => one.split(':')));
  const stored = facts.hairProfile ?? UNANSWERED;
  const kept = Object.entries(stored).filter(([, answer]) => LIMITS.includes(answer));
  const profile = v.parse(v.fallback(hairProfileSchema, stored), {
    ...stored,
    ...said,
    ...Object.fromEntries(kept),
  });
  const family = FAMILY_IDS.find((id) => id === said.family) ?? facts.face?.familyId ?? null;
  const undertone = UNDERTONES.find((tone) => tone === said.undertone);
  return {
    facts,
    profile,
    family,
    face: facts.face && facts.face.familyId === family ? facts.face : typicalFace(family ?? 'oval'),
    coloring: facts.coloring ?? (undertone ? { undertone, depth: 'medium' } : null),
    shunsRazor: shunsRazor(traitsOf(profile)),
    units: facts.units ?? 'us',
  };
}
