import fc from 'fast-check';

import { beards } from '@/data/styles/beards';
import { TRAIT_WORDS } from '@/data/styles/cardWords';
import { haircuts } from '@/data/styles/haircuts';
import { makeCard, PLAIN_BEARD, PLAIN_HAIRCUT } from '@/engine/guidance/card/make';
import { nearestStyles } from '@/engine/guidance/card/nearest';
import { listCard, writeCard } from '@/engine/guidance/card/rows';
import { nameCard, sayCard } from '@/engine/guidance/card/sentence';
import { settleCard } from '@/engine/guidance/card/settle';
import { styleOf } from '@/engine/guidance/catalog';
import { measureLength, millimetersOf, sayLength } from '@/engine/guidance/lengths';
import * as kinds from '@/types/barberCard';
import * as v from '@/types/stored/valibot';
import { BEARD_IDS, HAIRCUT_IDS } from '@/types/styleIds';

import { anyFamily, anyProfile, hair } from './arbitraries';

const oneOf = (options) => fc.constantFrom(...options);
const anyLength = fc.oneof(
  fc.constant('shaved'),
  fc.record({ guard: oneOf(kinds.GUARDS) }),
  fc.record({ mm: oneOf([1, 2, 3, 5, 10, 13, 15, 20, 25, 30, 50, 75, 100, 150, 300]) }),
);
const anyPair = fc.tuple(oneOf(HAIRCUT_IDS), oneOf(BEARD_IDS));
const madeCard = fc
  .tuple(anyPair, oneOf([[0], [1], [0, 1], [1, 0]]), anyProfile, anyFamily)
  .map(([pair, places, profile, familyId]) =>
    makeCard(
      places.map((place) => pair[place]),
      profile,
      familyId,
    ),
  );
const someOf = (fields) => fc.record(fields, { requiredKeys: [] });
const editedCard = fc
  .tuple(
    madeCard,
    someOf({
      top: anyLength,
      crown: fc.option(anyLength),
      front: oneOf(kinds.FRONTS),
      sides: anyLength,
      back: fc.option(anyLength),
      fade: fc.option(
        fc.record({
          kind: oneOf(kinds.FADE_KINDS),
          height: oneOf(kinds.FADE_HEIGHTS),
          shortest: anyLength,
        }),
      ),
      neckline: oneOf(kinds.NECKLINES),
    }),
    someOf({ cheeks: anyLength, chin: anyLength, mustache: anyLength }),
    oneOf(kinds.SIDEBURNS),
  )
  .map(([card, onHead, onFace, sideburns]) => ({
    ...card,
    haircut: card.haircut && { ...card.haircut, ...onHead },
    beard: card.beard && { ...card.beard, ...onFace },
    sideburns,
  }));

const figuresIn = (text) => new Set(text.match(/\d+(\.\d+)?/g));

/** Reads the finished words as a barber would, knowing nothing of how they were made. */
function findConflicts(card) {
  const rows = listCard(card, 'metric').flatMap((section) => section.rows);
  const sentence = sayCard(card, 'metric')
    .replace('360 waves', 'Waves')
    .replace(/a zero/gi, '0');
  const row = (...places) =>
    rows
      .filter(({ place }) => places.includes(place))
      .map(({ measures, how }) => `${measures?.[0] ?? ''} ${how ?? ''}`)
      .join();
  const words = rows.map(({ how }) => how).join(' ');
  const said = figuresIn(sentence);
  const listed = figuresIn(rows.map(({ measures }) => measures?.[0]).join(' '));
  const hasCheeks = /^[^S]/.test(row('Cheeks'));
  const checks = {
    'a place has two rows': new Set(rows.map(({ place }) => place)).size < rows.length,
    'the sentence and the rows give different figures':
      [...said].sort().join() !== [...listed].sort().join(),
    'sideburns are said twice': sentence.split('sideburns').length > 2 || /sideburn/i.test(words),
    'the neckline is said twice': sentence.split('neckline').length > 2 || /neckline/i.test(words),
    'a fade has two heights':
      new Set(
        `${sentence} ${words}`
          .toLowerCase()
          .match(/\b(low|mid|high)(?= (\w+ )?(fade|taper)| and tight)/g),
      ).size > 1,
    'a fade is named but not ordered': /(fade|taper):/i.test(sentence) && !row('Fade', 'Taper'),
    'sideburns outlive a skin fade':
      /^Skin/.test(row('Fade', 'Taper') || row('Sides')) && !/Faded|None/.test(row('Sideburns')),
    'an edge is cut in a faded nape':
      /^Skin.*(all the way|behind the ears|nape)/.test(row('Fade', 'Taper')) &&
      !/Faded/.test(row('Neckline')),
    'sideburns and cheeks do not meet': hasCheeks !== /beard/.test(row('Sideburns')),
    'a length is measured two ways': /stretched/.test(row('Top')) && /Lengths are as/.test(words),
    'a shaved top is styled': /^Skin/.test(row('Top')) && /fringe|part|lined/.test(sentence),
    'a razor is both asked for and refused':
      /No razor/.test(sentence) &&
      /razor|against the grain/i.test(`${sentence}${words}`.replace(/No razor/g, '')),
  };
  return Object.keys(checks).filter((fault) => checks[fault]);
}

test('no card made from styles and a profile has two orders for one place', () => {
  fc.assert(
    fc.property(madeCard, (card) => {
      expect(findConflicts(card)).toEqual([]);
      expect(nameCard(card)).not.toMatch(/\bmy /i);
    }),
    { seed: 14, numRuns: 2000 },
  );
});

test('nor has any pair of cut and beard', () => {
  const pairs = HAIRCUT_IDS.flatMap((cut) => BEARD_IDS.map((beard) => [cut, beard]));
  expect(
    pairs.filter((ids) => findConflicts(makeCard(ids, hair(), null)).length).slice(0, 3),
  ).toEqual([]);
});

test('nor has a card after any edits, and it is stored whole', () => {
  fc.assert(
    fc.property(editedCard, (card) => {
      const settled = settleCard(card);
      expect(findConflicts(card)).toEqual([]);
      expect(
        settleCard(v.parse(kinds.barberCardSchema, JSON.parse(JSON.stringify(settled)))),
      ).toEqual(settled);
      const { fade, sides } = settled.haircut ?? {};
      if (fade) expect(millimetersOf(fade.shortest)).toBeLessThan(millimetersOf(sides));
    }),
    { seed: 15, numRuns: 2000 },
  );
});

test('written words give no order that the data holds', () => {
  const words = [
    ...Object.values(haircuts).flatMap(({ cutting, tips }) => [
      cutting,
      ...Object.values(tips ?? {}),
    ]),
    ...Object.values(beards).flatMap(({ shaping, tips }) => Object.values({ ...shaping, ...tips })),
    ...Object.values(TRAIT_WORDS).map(({ tip }) => tip ?? ''),
  ];
  const order =
    /\d|\binch|millimeter|guard|\bfade|taper|neckline|sideburn|razor|longer|shorter(?! layers)/i;
  expect(words.filter((line) => order.test(line))).toEqual([]);
});

test('the catalog’s own orders need no settling', () => {
  for (const id of HAIRCUT_IDS)
    expect(makeCard([id], hair(), null)).toMatchObject({
      haircut: haircuts[id].order,
      sideburns: styleOf(id).sideburns,
    });
});

test('his hair changes the lengths themselves, in the sentence and the rows', () => {
  const text = writeCard(makeCard(['buzz-cut'], hair({ density: 'thin' }), null), 'us');
  expect(text).toContain('a number 2 on top. On the back and sides, a number 1.');
  expect(text).toContain('Top: Guard 2 / ¼ in / 6 mm.');
  expect(text).not.toContain('3 on top');
});

test('a second reason to go shorter never lengthens the top', () => {
  const topFor = (id, answers) =>
    millimetersOf(makeCard([id], hair({ texture: 'coily', ...answers }), null).haircut.top);
  for (const answers of [{ density: 'thin' }, { hairline: 'receding' }, { crown: 'thinning' }])
    expect(HAIRCUT_IDS.filter((id) => topFor(id, answers) > topFor(id, {}))).toEqual([]);
});

test('the sentence says which end of a range is the front, and what to do with the neck', () => {
  const say = (id) => sayCard(makeCard([id], hair(), null), 'us');
  expect(say('quiff')).toContain('2½ to 4 inches on top, longest at the front');
  expect(BEARD_IDS.filter((id) => !say(id).includes('neck'))).toEqual(['clean-shaven']);
});

test('a neck that gets bumps is faded to skin only by a cut that is named for it', () => {
  const write = (id) => writeCard(makeCard([id], hair({ neck: 'bumps' }), null), 'us');
  const bareNape = /(Fade|Taper): Skin.*(all the way|nape)/;
  expect(HAIRCUT_IDS.filter((id) => bareNape.test(write(id)))).toEqual(['mid-skin-fade']);
});

test('a fade is named by where its shortest part ends', () => {
  const write = (id) => writeCard(makeCard([id], hair(), null), 'metric');
  expect(write('buzz-fade')).toMatch(/High skin fade.*near the corner of the crown/);
  expect(write('mid-skin-fade')).toMatch(/Mid skin fade, .*at the temple/);
  expect(write('line-up')).toMatch(/Low fade.*just above the ear/);
});

test.each([{ texture: 'coily' }, { neck: 'bumps' }] as const)(
  '%j gets no razor on any card',
  (answers) => {
    for (const id of [...HAIRCUT_IDS, ...BEARD_IDS])
      expect(writeCard(makeCard([id], hair(answers), null), 'us')).toMatch(
        /No razor or foil shaver, please.*Trimmer only, with the grain/s,
      );
  },
);

test('a card changed past its style loses the name, and is drawn as what it has become', () => {
  const card = makeCard(['side-part', 'balbo'], hair(), null);
  const withTop = (top) => settleCard({ ...card, haircut: { ...card.haircut, top } });
  expect(nameCard(withTop({ mm: 75 }))).toBe('Side part + Balbo');
  expect(nameCard(withTop({ guard: 3 }))).toBe('My haircut + Balbo');
  expect(nearestStyles(withTop({ guard: 3 }))).toEqual({ haircutId: 'buzz-cut', beardId: 'balbo' });
  expect(sayCard({ ...card, haircut: PLAIN_HAIRCUT, beard: PLAIN_BEARD }, 'uk')).toBe(
    '2 inches on top. On the back and sides, a grade 3. Taper the neckline. A grade 3 on the whole beard, with a natural cheek line and the neck cleared to two fingers above the Adam’s apple. Blend the sideburns into the beard.',
  );
});

test('guards have their standard lengths, and his own units come first', () => {
  const lengths = ([1, 2, 3, 4, 5, 6, 7, 8] as const).map((guard) =>
    measureLength([{ guard }], 'metric'),
  );
  expect(lengths.map(([, mm]) => parseInt(mm))).toEqual([3, 6, 10, 13, 16, 19, 22, 25]);
  expect(lengths.map(([, , inches]) => inches[0]).join('')).toBe('⅛¼⅜½⅝¾⅞1');
  const span = [{ mm: 75 }, { mm: 100 }] as const;
  expect(measureLength(span, 'metric')).toEqual(['7.5–10 cm', '3–4 in']);
  expect(measureLength(span, 'us')).toEqual(['3–4 in', '7.5–10 cm']);
  expect(sayLength(span, 'uk')).toBe('3 to 4 inches');
});
