import { capitalize, toSentences } from '@/data/phrases';
import {
  BEARD_NECKLINE_WORDS,
  CHEEK_LINE_WORDS,
  FADE_ENDS,
  FADE_PATHS,
  FRONT_WORDS,
  NECKLINE_WORDS,
  NO_RAZOR,
  SIDEBURN_WORDS,
  TRAIT_WORDS,
} from '@/data/styles/cardWords';
import type { BarberCard, CardRow, CardSection, Fade, Length, Units } from '@/types/barberCard';
import type { HairTrait } from '@/types/hairProfile';

import { measureLength } from '../lengths';
import { shunsRazor } from '../traits';
import { BEARD_PLACES, beardOn, haircutOn, nameFade } from './orders';
import { isKeptWhole, nameCard, sayCard, spanTop } from './sentence';
import { fadesOutNape, settleCard } from './settle';

const present = (rows: (CardRow | false | null)[]): CardRow[] => rows.flatMap((row) => row || []);

function describeFade(fade: Fade, units: Units): CardRow {
  const { kind, height, shortest } = fade;
  return {
    place: kind === 'taper' || kind === 'temple' ? 'Taper' : 'Fade',
    measures: measureLength([shortest], units),
    how: toSentences(
      `${nameFade(fade)}${shortest === 'shaved' ? '' : ' down to this'}, ${FADE_PATHS[kind]}`,
      (kind === 'fade' || kind === 'drop') && `its shortest part ends ${FADE_ENDS[height]}`,
    ),
  };
}

function listHaircut(card: BarberCard, units: Units): CardRow[] {
  if (!card.haircut) return [];
  const { top, crown, front, sides, back, fade, neckline } = card.haircut;
  const style = haircutOn(card);
  const hasFront = front !== 'natural' || (top !== 'shaved' && !card.traits.includes('bald'));
  const atLeast = (length: Length): string | false =>
    isKeptWhole(style, length) && 'at least this, measured stretched';
  return present([
    {
      place: 'Top',
      measures: measureLength(spanTop(card.haircut), units),
      how: toSentences(atLeast(top), style?.cutting, crown && 'longest at the front'),
    },
    hasFront && { place: 'Front', how: toSentences(FRONT_WORDS[front].say) },
    {
      place: 'Sides',
      measures: measureLength([sides], units),
      how: toSentences(
        atLeast(sides),
        !back && 'the same at the back',
        style?.isDisconnected && 'not blended into the top',
      ),
    },
    fade && describeFade(fade, units),
    back && { place: 'Back', measures: measureLength([back], units) },
    (back ?? sides) !== 'shaved' && {
      place: 'Neckline',
      how: toSentences(fadesOutNape(fade) ? 'faded out' : NECKLINE_WORDS[neckline].label),
    },
  ]);
}

function listBeard(card: BarberCard, units: Units): CardRow[] {
  const { beard } = card;
  if (!beard) return [];
  const shaping = beardOn(card)?.shaping;
  const lengths = BEARD_PLACES.map((place) => ({
    place: capitalize(place),
    measures: measureLength([beard[place]], units),
    how: toSentences(shaping?.[place]),
  }));
  if (beard.cheeks === 'shaved') return lengths;
  return [
    ...lengths,
    { place: 'Cheek line', how: toSentences(CHEEK_LINE_WORDS[beard.cheekLine].say) },
    { place: 'Under jaw', how: toSentences(BEARD_NECKLINE_WORDS[beard.neckline].say) },
  ];
}

/** What a barber would want to know about his hair. The general tips are about scissor work. */
function listTips(card: BarberCard): CardRow[] {
  const { haircut, traits } = card;
  const isScissored =
    haircut !== null &&
    haircut.top !== 'shaved' &&
    'mm' in haircut.top &&
    !haircutOn(card)?.isStretched;
  const own = { ...haircutOn(card)?.tips, ...beardOn(card)?.tips };
  const tipFor = (trait: HairTrait): CardRow | false => {
    const how = own[trait] ?? (isScissored && TRAIT_WORDS[trait].tip);
    return how ? { place: TRAIT_WORDS[trait].label, how } : false;
  };
  return present([...traits.map(tipFor), shunsRazor(traits) && { place: 'Edges', how: NO_RAZOR }]);
}

/** The rows that a barber works from. No place appears twice. */
export function listCard(unsettled: BarberCard, units: Units): CardSection[] {
  const card = settleCard(unsettled);
  if (!card.haircut && !card.beard) return [];
  const haircut = listHaircut(card, units);
  const beard = listBeard(card, units);
  const sideburns = { place: 'Sideburns', how: toSentences(SIDEBURN_WORDS[card.sideburns].label) };
  (card.haircut ? haircut : beard).push(sideburns);
  const sections: CardSection[] = [
    { title: 'Haircut', rows: haircut },
    { title: 'Beard', rows: beard },
    { title: 'Good to know', rows: listTips(card) },
  ];
  return sections.filter(({ rows }) => rows.length > 0);
}

/** The first lengths at a glance, such as "Top 3–4 in". */
export function summarizeCard(card: BarberCard, units: Units): string[] {
  const grown = listCard(card, units)
    .flatMap(({ rows }) => rows)
    .flatMap(({ place, measures }) =>
      measures && measures.length > 1 ? `${place} ${measures[0].toLowerCase()}` : [],
    );
  return grown.length > 0 ? grown.slice(0, 2) : ['Down to skin'];
}

/** The whole card as a message. */
export function writeCard(card: BarberCard, units: Units): string {
  const writeRow = ({ place, measures, how }: CardRow): string =>
    [`${place}:`, measures && `${measures.join(' / ')}.`, how].filter(Boolean).join(' ');
  return [
    `${nameCard(card)}\n“${sayCard(card, units)}”`,
    ...listCard(card, units).map(({ title, rows }) => [title, ...rows.map(writeRow)].join('\n')),
  ].join('\n\n');
}
