import type { Him, Words } from '@/types/coachKnowledge';
import type { FamilyId } from '@/types/family';

type Part = string | false | null | undefined;

/** Joins the sentences that apply. */
export const say = (...sentences: Part[]): string => sentences.filter(Boolean).join(' ');

export const paragraphs = (...parts: Part[]): string =>
  [...new Set(parts.filter(Boolean))].join('\n\n');

export const wordFor = (words: Words | undefined, him: Him): string | undefined =>
  typeof words === 'function' ? words(him) : words;

export function pick<Key extends string>(
  key: Key | null | undefined,
  sentences: Partial<Record<Key, string>>,
): string | undefined {
  return key ? sentences[key] : undefined;
}

export function aFace(family: FamilyId): string {
  return `${family === 'oval' ? 'an' : 'a'} ${family} face`;
}

export function forFace(
  family: FamilyId | null,
  tips: Partial<Record<FamilyId, string>>,
): string | undefined {
  const tip = pick(family, tips);
  return family && tip ? `For ${aFace(family)}, ${tip}` : undefined;
}
