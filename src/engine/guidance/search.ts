import MiniSearch from 'minisearch';

import { FRONT_WORDS } from '@/data/styles/cardWords';
import { haircuts } from '@/data/styles/haircuts';
import type { StyleId } from '@/types/styleIds';

import { nameFade } from './card/orders';
import { isHaircut, kindOf, STYLE_IDS, styleOf } from './catalog';

const FILLER = new Set(['a', 'an', 'the', 'and', 'with', 'cut', 'hair', 'haircut', 'style']);

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .match(/[\p{L}\d]+/gu) ?? [];

/** "Buzzcut" and "manbun" are typed as one word. */
const withJoined = (name: string): string => `${name} ${wordsOf(name).join('')}`;

function buildIndex(): MiniSearch {
  const built = new MiniSearch({
    fields: ['name', 'otherNames', 'about'],
    tokenize: wordsOf,
    processTerm: (word) => (FILLER.has(word) ? null : word.replace(/(...)s$/, '$1')),
    searchOptions: { boost: { name: 8, otherNames: 4 }, combineWith: 'AND', prefix: true },
  });
  for (const id of Object.values(STYLE_IDS).flat()) {
    const { name, otherNames, summary } = styleOf(id);
    const order = isHaircut(id) ? haircuts[id].order : null;
    built.add({
      id,
      name: withJoined(name),
      otherNames: otherNames.map(withJoined).join(' '),
      about: [
        summary,
        order?.fade && nameFade(order.fade),
        order && FRONT_WORDS[order.front].label,
        kindOf(id),
      ].join(' '),
    });
  }
  return built;
}

let index: MiniSearch | undefined;

/** Cuts and beards by any of their names, best match first. Null when the text asks for nothing. */
export function searchStyles(text: string): StyleId[] | null {
  const words = wordsOf(text);
  if (words.every((word) => FILLER.has(word))) return null;
  index ??= buildIndex();
  const asTyped = index.search(text);
  const found = asTyped.length > 0 ? asTyped : index.search(text, { fuzzy: 0.3, maxFuzzy: 2 });
  const isNamed = (id: StyleId): boolean =>
    [styleOf(id).name, ...styleOf(id).otherNames].some(
      (name) => wordsOf(name).join('') === words.join(''),
    );
  return found.map(({ id }): StyleId => id).sort((a, b) => Number(isNamed(b)) - Number(isNamed(a)));
}
