import { beards } from '@/data/styles/beards';
import { haircuts } from '@/data/styles/haircuts';
import type { StyleKind } from '@/types/guidance';
import type { HairProfile } from '@/types/hairProfile';
import type { Face } from '@/types/style';
import type { StyleId } from '@/types/styleIds';

import { nameFade } from './card/orders';
import { isBeard, STYLE_IDS, styleOf } from './catalog';
import { millimetersOf, STUBBLE_MM } from './lengths';
import { rankStyles } from './recommend';
import { searchStyles } from './search';
import { judgeStyle, type Fit } from './verdict';

export const SHELVES = {
  haircut: ['Buzzed', 'Short', 'Medium', 'Long', 'Fades', 'Curls and coils'],
  beard: ['Shaved or stubble', 'Full beards', 'Goatees', 'Mustaches'],
} as const;

type Shelf = (typeof SHELVES)[StyleKind][number];

export interface StyleFilter {
  /** A search looks through every style, whatever else is set. */
  text: string;
  kind: StyleKind;
  shelf: Shelf | null;
  /** It suits him, or does with a change. */
  isForHim: boolean;
  isQuick: boolean;
}

export const NO_FILTER = { text: '', shelf: null, isForHim: false, isQuick: false };

const FIT_ORDER: Record<Fit, number> = { suits: 0, change: 0, avoid: 1, notForHair: 2 };
const LONGEST_TOP_MM = { Buzzed: 15, Short: 75, Medium: 125 } as const;

function shelvesOf(id: StyleId): Shelf[] {
  if (isBeard(id)) {
    const { cheeks, chin, mustache } = beards[id].order;
    if (millimetersOf(cheeks) > STUBBLE_MM) return ['Full beards'];
    if (cheeks === 'shaved' && chin !== 'shaved') return ['Goatees'];
    return [millimetersOf(mustache) > STUBBLE_MM ? 'Mustaches' : 'Shaved or stubble'];
  }
  const { order, textures, goodFor } = haircuts[id];
  const byLength = (['Buzzed', 'Short', 'Medium'] as const).find(
    (shelf) => millimetersOf(order.top) <= LONGEST_TOP_MM[shelf],
  );
  const isFaded =
    order.fade && (order.fade.shortest === 'shaved' || /fade/.test(nameFade(order.fade)));
  const shelves: (Shelf | false)[] = [
    byLength ?? 'Long',
    !!isFaded && 'Fades',
    (!textures.includes('straight') || !!goodFor?.includes('coily')) && 'Curls and coils',
  ];
  return shelves.flatMap((shelf) => shelf || []);
}

/** His recommended styles lead, in their order, and those that he cannot wear come last. */
export function browseStyles(
  { text, kind, shelf, isForHim, isQuick }: StyleFilter,
  face: Face | null,
  profile: HairProfile,
): StyleId[] {
  const found = searchStyles(text);
  if (found) return found;
  const ranked = face ? rankStyles(kind, face, profile) : [];
  return [...new Set([...ranked, ...STYLE_IDS[kind]])]
    .filter((id) => !shelf || shelvesOf(id).includes(shelf))
    .filter((id) => !isQuick || styleOf(id).effort === 'low')
    .map((id) => ({
      id,
      order: FIT_ORDER[judgeStyle(id, profile, face?.familyId ?? null, 'metric').fit],
    }))
    .filter(({ order }) => !isForHim || order === 0)
    .sort((a, b) => a.order - b.order)
    .map(({ id }) => id);
}
