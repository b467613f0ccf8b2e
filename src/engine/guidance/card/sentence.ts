import { listWords, toSentences } from '@/data/phrases';
import {
  BEARD_NECKLINE_WORDS,
  FRONT_WORDS,
  NECKLINE_WORDS,
  SIDEBURN_WORDS,
} from '@/data/styles/cardWords';
import type { BarberCard, BeardOrder, Fade, HairOrder, Length, Units } from '@/types/barberCard';
import type { Haircut, Style } from '@/types/style';

import { guardOf, sayLength, type Span } from '../lengths';
import { shunsRazor } from '../traits';
import { BEARD_PLACES, beardOn, haircutOn, nameFade } from './orders';
import { necklineChoices, settleCard, sideburnChoices } from './settle';

export const spanTop = ({ top, crown }: HairOrder): Span => (crown ? [crown, top] : [top]);

/** Hair that is braided, locked or tied has a least length, and is not cut down to it. */
export const isKeptWhole = (style: Haircut | null, length: Length): boolean =>
  style?.isStretched === true && guardOf(length) === null;

/** Such as "Quiff + Balbo". A part that he has changed past its style is his own. */
export function nameCard(unsettled: BarberCard): string {
  const card = settleCard(unsettled);
  const cut = card.haircut && (haircutOn(card)?.name ?? 'My haircut');
  const beard = card.beard && (beardOn(card)?.name ?? (cut ? 'my beard' : 'My beard'));
  return [cut, beard].filter(Boolean).join(' + ') || 'My card';
}

const named = (style: Style | null, order: string): string =>
  style ? `${style.name}: ${order}` : order;

function sayFade(fade: Fade, units: Units): string {
  const name = nameFade(fade);
  return name.includes('skin') ? name : `${name} down to ${sayLength([fade.shortest], units)}`;
}

function sayHaircut(order: HairOrder, style: Haircut | null, units: Units): string[] {
  const { top, crown, front, sides, back, fade } = order;
  const isOneLength = !crown && !back && sayLength([top], units) === sayLength([sides], units);
  const ask = (span: Span): string => {
    if (span[0] === 'shaved') return 'down to skin';
    return `${isKeptWhole(style, span[0]) ? 'keep at least ' : ''}${sayLength(span, units)}`;
  };
  // A bare range would let him cut it all to the short end. A fringe sets the front itself.
  const atFront = [
    crown && FRONT_WORDS[front].group !== 'fringe' && 'longest at the front',
    front !== 'natural' && FRONT_WORDS[front].say,
  ];
  const onTop = [
    `${ask(spanTop(order))} ${isOneLength ? 'all over' : 'on top'}`,
    style?.isStretched && style.cutting,
    atFront.filter(Boolean).join(' and '),
  ];
  const onSides = [
    `on the ${back ? 'sides' : 'back and sides'}`,
    ask([sides]) + (fade ? ` with a ${sayFade(fade, units)}` : ''),
    style?.isDisconnected && 'not blended into the top',
  ];
  const below = isOneLength ? [fade && `then a ${sayFade(fade, units)}`] : onSides;
  return [
    named(style, onTop.filter(Boolean).join(', ')),
    below.filter(Boolean).join(', '),
    back ? `at the back, ${ask([back])}` : '',
  ];
}

const sayBare = (places: string[]): string =>
  `the ${listWords(places, 'and').replace('mustache', 'upper lip')} bare`;

/** Places of one length are said together. */
function sayBeard(order: BeardOrder, units: Units): string {
  const lengthAt = (place: (typeof BEARD_PLACES)[number]): string =>
    sayLength([order[place]], units);
  const bare = BEARD_PLACES.filter((place) => order[place] === 'shaved');
  const grown = BEARD_PLACES.filter((place) => order[place] !== 'shaved');
  if (grown.length === 0) return 'the beard and mustache off, with the grain';
  const lengths = [...new Set(grown.map(lengthAt))].map((length) => {
    const places = grown.filter((place) => lengthAt(place) === length);
    return `${length} on the ${places.length === 3 ? 'whole beard' : listWords(places, 'and')}`;
  });
  const lines = [
    `a ${order.cheekLine} cheek line`,
    `the neck ${BEARD_NECKLINE_WORDS[order.neckline].brief}`,
  ];
  const edges =
    order.cheeks === 'shaved'
      ? [sayBare([...bare, 'neck'])]
      : [...lines, ...(bare.length > 0 ? [sayBare(bare)] : [])];
  return `${lengths.join(', ')}, with ${listWords(edges, 'and')}`;
}

/** What he says in the chair: the words for the cut, then those for the beard. */
export function sayParts(unsettled: BarberCard, units: Units): string[] {
  const card = settleCard(unsettled);
  const { haircut, beard, sideburns, traits } = card;
  // What a fade or a shave has already decided goes without saying.
  const onSideburns =
    (sideburnChoices(card).length > 1 || sideburns === 'fadedIntoBeard') &&
    SIDEBURN_WORDS[sideburns].say;
  const onNeckline =
    haircut && necklineChoices(haircut).length > 1 && NECKLINE_WORDS[haircut.neckline].say;
  const closing = [beard && onSideburns, shunsRazor(traits) && 'no razor or foil shaver, please'];
  const parts = [
    haircut &&
      toSentences(
        ...sayHaircut(haircut, haircutOn(card), units),
        [onNeckline, !beard && onSideburns].filter(Boolean).join(' and '),
        ...(beard ? [] : closing),
      ),
    beard && toSentences(named(beardOn(card), sayBeard(beard, units)), ...closing),
  ];
  return parts.filter((part) => part !== null);
}

export const sayCard = (card: BarberCard, units: Units): string => sayParts(card, units).join(' ');
