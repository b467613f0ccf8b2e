import type { FamilyId } from '@/types/family';

/** Joins the sentences that apply. */
export function say(...sentences: (string | false | null | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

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

/** "A, B and C". Hermes has no Intl.ListFormat. */
export function inWords(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

export function firstPicks(names: readonly string[] | null | undefined): string | undefined {
  return names?.length ? `Your list starts with: ${names.slice(0, 3).join(', ')}.` : undefined;
}
