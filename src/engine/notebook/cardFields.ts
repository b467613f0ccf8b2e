import { capitalize } from '@/data/phrases';
import {
  BEARD_NECKLINE_WORDS,
  CHEEK_LINE_WORDS,
  FADE_NAMES,
  FRONT_WORDS,
  NECKLINE_WORDS,
  SIDEBURN_WORDS,
} from '@/data/styles/cardWords';
import {
  BEARD_NECKLINES,
  CHEEK_LINES,
  FADE_KINDS,
  type BarberCard,
  type BeardOrder,
  type Fade,
  type HairOrder,
  type Length,
  type Units,
} from '@/types/barberCard';
import type { FamilyId } from '@/types/family';
import type { StyleKind } from '@/types/guidance';
import type { HairProfile } from '@/types/hairProfile';

import { PLAIN_BEARD, PLAIN_HAIRCUT, withStyle } from '../guidance/card/make';
import { BEARD_PLACES, beardOn, haircutOn } from '../guidance/card/orders';
import {
  frontChoices,
  heightChoices,
  necklineChoices,
  reachesNape,
  settleCard,
  sideburnChoices,
} from '../guidance/card/settle';
import { STYLE_IDS, styleOf } from '../guidance/catalog';
import { isShorter } from '../guidance/lengths';
import { choiceField, lengthField, type CardField } from './field';

interface Wearer {
  profile: HairProfile;
  familyId: FamilyId | null;
  units: Units;
}

type Fields = (CardField | false | null)[];

const PLAIN = { haircut: PLAIN_HAIRCUT, beard: PLAIN_BEARD };
const FIRST_FADE: Omit<Fade, 'kind'> = { height: 'low', shortest: { guard: 1 } };

const labelIn =
  <Key extends string>(words: Record<Key, { label: string }>) =>
  (key: Key): string =>
    words[key].label;

function labelFade(kind: Fade['kind'] | null): string {
  if (!kind) return 'None';
  return kind === 'fade' ? 'Classic fade' : capitalize(FADE_NAMES[kind]);
}

function styleField(card: BarberCard, part: StyleKind, { profile, familyId }: Wearer): CardField {
  const isStill = part === 'haircut' ? haircutOn(card) : beardOn(card);
  const byName = [...STYLE_IDS[part]].sort((a, b) => (styleOf(a).name < styleOf(b).name ? -1 : 1));
  return choiceField(
    capitalize(part),
    card[part] && ((isStill && card[part].styleId) ?? 'own'),
    [null, 'own' as const, ...byName],
    (id) => (id === null ? 'Not on my card' : id === 'own' ? 'My own' : styleOf(id).name),
    (id) =>
      id === null || id === 'own'
        ? { ...card, [part]: id && { ...(card[part] ?? PLAIN[part]), styleId: null } }
        : withStyle(card, id, profile, familyId),
  );
}

function haircutFields(card: BarberCard, cut: HairOrder, units: Units): Fields {
  const { top, sides, fade } = cut;
  const set = (changes: Partial<HairOrder>): BarberCard => ({
    ...card,
    haircut: { ...cut, ...changes },
  });
  const fitsCrown = (length: Length): boolean => length !== 'shaved' && isShorter(length, top);
  return [
    lengthField('Top', top, units, (length) => set({ top: length })),
    top !== 'shaved' &&
      lengthField('Crown', cut.crown, units, (crown) => set({ crown }), {
        fits: fitsCrown,
        unset: { label: 'Same as the top', card: set({ crown: null }) },
      }),
    top !== 'shaved' &&
      choiceField('Front', cut.front, frontChoices(cut), labelIn(FRONT_WORDS), (front) =>
        set({ front }),
      ),
    lengthField('Sides', sides, units, (length) => set({ sides: length })),
    sides !== 'shaved' &&
      choiceField('Fade', fade?.kind ?? null, [null, ...FADE_KINDS], labelFade, (kind) =>
        set({ fade: kind && { ...(fade ?? FIRST_FADE), kind } }),
      ),
    fade &&
      choiceField('Fade height', fade.height, heightChoices(fade), capitalize, (height) =>
        set({ fade: { ...fade, height } }),
      ),
    fade &&
      lengthField(
        'Down to',
        fade.shortest,
        units,
        (shortest) => set({ fade: { ...fade, shortest } }),
        {
          fits: (length) => isShorter(length, sides),
        },
      ),
    !reachesNape(fade) &&
      lengthField('Back', cut.back, units, (back) => set({ back }), {
        fits: (length) => isShorter(length, sides) || isShorter(sides, length),
        unset: { label: 'Same as the sides', card: set({ back: null }) },
      }),
    choiceField(
      'Neckline',
      cut.neckline,
      necklineChoices(cut),
      labelIn(NECKLINE_WORDS),
      (neckline) => set({ neckline }),
    ),
  ];
}

function beardFields(card: BarberCard, beard: BeardOrder, units: Units): Fields {
  const set = (changes: Partial<BeardOrder>): BarberCard => ({
    ...card,
    beard: { ...beard, ...changes },
  });
  const hasLines = beard.cheeks !== 'shaved';
  return [
    ...BEARD_PLACES.map((place) =>
      lengthField(capitalize(place), beard[place], units, (length) => set({ [place]: length }), {
        isBeard: true,
      }),
    ),
    hasLines &&
      choiceField(
        'Cheek line',
        beard.cheekLine,
        CHEEK_LINES,
        labelIn(CHEEK_LINE_WORDS),
        (cheekLine) => set({ cheekLine }),
      ),
    hasLines &&
      choiceField(
        'Under jaw',
        beard.neckline,
        BEARD_NECKLINES,
        labelIn(BEARD_NECKLINE_WORDS),
        (neckline) => set({ neckline }),
      ),
  ];
}

/** The editor's rows, in groups. Each offers only what can be cut together with the rest. */
export function listFields(unsettled: BarberCard, wearer: Wearer): CardField[][] {
  const card = settleCard(unsettled);
  const { haircut, beard } = card;
  const groups: Fields[] = [
    [
      styleField(card, 'haircut', wearer),
      ...(haircut ? haircutFields(card, haircut, wearer.units) : []),
    ],
    [styleField(card, 'beard', wearer), ...(beard ? beardFields(card, beard, wearer.units) : [])],
  ];
  groups[beard ? 1 : 0]?.push(
    (haircut ?? beard) &&
      choiceField(
        'Sideburns',
        card.sideburns,
        sideburnChoices(card),
        labelIn(SIDEBURN_WORDS),
        (sideburns) => ({
          ...card,
          sideburns,
        }),
      ),
  );
  return groups.map((fields) => fields.flatMap((field) => field || []));
}
