import { CLOTHES, COLOR_WORDS, NOT_CLOTHES, type SwatchId } from '@/data/coach/colorWords';
import { swatches } from '@/data/palettes/swatches';
import type { Zone } from '@/types/coachKnowledge';
import { anyOf, squeeze, type Marker } from './marker';

/** Each color word, with the swatches that it may mean. */
export const COLORS = new Map<string, readonly SwatchId[]>([
  ...(Object.keys(swatches) as SwatchId[]).map(
    (id) => [swatches[id].name.toLowerCase(), [id]] as const,
  ),
  ...Object.entries(COLOR_WORDS),
]);

const singular = (word: string): string => word.replace(/(?<!s)s$/, '');
const NAMED = anyOf([...COLORS.keys()].map(singular));
const BY_LETTERS = new Map([...COLORS.keys()].map((word) => [squeeze(singular(word)), word]));

export function takeColors(marker: Marker, zone: Zone | null | undefined): string[] {
  const line = marker.left();
  const isWorn = CLOTHES.test(line.replace(/\bsuit (me|my)\b/, ''));
  if (NOT_CLOTHES.test(line) && (!isWorn || /\b(shoes|boots|belt)\b/.test(line))) return [];
  const pattern = new RegExp(
    `${NAMED.source}(?<!(hair|beard|skin) is \\w+)(?! (hair|beard|skin|eyes|guy|man|men))`,
  );
  const isOnlyCream = line.match(new RegExp(pattern, 'g'))?.join() === 'cream';
  const isOfHim = zone === 'hair' || zone === 'beard' ? /\b(gray|white|red)\b/.test(line) : false;
  if (((isOnlyCream && zone !== 'color') || isOfHim) && !CLOTHES.test(line)) return [];
  return [
    ...new Set(
      marker.take(pattern).flatMap(([, name = '']) => BY_LETTERS.get(squeeze(name)) ?? []),
    ),
  ];
}
