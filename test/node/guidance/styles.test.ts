import fc from 'fast-check';

import { families } from '@/data/families';
import { beards } from '@/data/styles/beards';
import { haircuts } from '@/data/styles/haircuts';
import { browseStyles, NO_FILTER, SHELVES } from '@/engine/guidance/browse';
import { makeCard } from '@/engine/guidance/card/make';
import { sayCard } from '@/engine/guidance/card/sentence';
import { STYLE_IDS, styleOf } from '@/engine/guidance/catalog';
import { typicalFace } from '@/engine/guidance/face';
import { millimetersOf } from '@/engine/guidance/lengths';
import { explainStyle } from '@/engine/guidance/reason';
import { recommendStyles } from '@/engine/guidance/recommend';
import { searchStyles } from '@/engine/guidance/search';
import { judgeStyle } from '@/engine/guidance/verdict';
import { FAMILY_IDS } from '@/types/family';
import { hairProfileSchema } from '@/types/hairProfile';
import * as v from '@/types/stored/valibot';

import { anyFace, anyProfile, hair } from './arbitraries';

const ALL_STYLES = Object.values(STYLE_IDS).flat();
const KINDS = ['haircut', 'beard'] as const;

const listFor = (kind, familyId, answers = {}) =>
  recommendStyles(kind, typicalFace(familyId), hair(answers)).styleIds;
const cutsFor = (familyId, answers = {}) => listFor('haircut', familyId, answers);
const judge = (id, answers, familyId = null) => judgeStyle(id, hair(answers), familyId, 'us');
const tops = (ids) => ids.map((id) => millimetersOf(haircuts[id].order.top));

/** What each family's avoid list rules out, as a barber would hear it in the sentence. */
const AVOIDED_WORDS = {
  oval: /to just above the brows|flat top|Ducktail|Van Dyke|Square full/,
  round: /to just above the brows|in the middle|sides, [1-9]\S* inch|Rounded full|Square full/,
  square: /blunt fringe|in the middle|Square full|Ducktail|Van Dyke/,
  rectangle: /straight back|Quiff|Pompadour|High and tight|^Goatee|Ducktail|full beard/,
  diamond: /(mid|high) (\w+ )?fade|straight back|Shaved head|Ducktail|Van Dyke/,
  heart: /straight back|Quiff|Pompadour|Undercut|^(Stubble g|G)oatee|Circle|Ducktail/,
  triangle: /high (\w+ )?fade|straight back|flow|mullet|shag|full beard|Ducktail/,
};

test('any man gets three to five styles that his hair can wear and his avoid list allows', () => {
  fc.assert(
    fc.property(anyFace, anyProfile, (face, profile) => {
      const { texture, density, hairline, crown, beardGrowth } = profile;
      const [cuts, onFace] = KINDS.map((kind) => recommendStyles(kind, face, profile).styleIds);
      for (const ids of [cuts, onFace]) expect([3, 4, 5]).toContain(new Set(ids).size);

      const isBald = hairline === 'bald';
      const his = [density, hairline, crown === 'thinning' && 'crown'];
      const unwearable = cuts.filter((id) => {
        const { textures, notFor, bareTop, order } = haircuts[id];
        return (
          (texture && !textures.includes(texture)) ||
          notFor?.some((trait) => his.includes(trait)) ||
          (isBald ? millimetersOf(order.top) > 10 : bareTop === 'needed')
        );
      });
      const tooMuch = { light: ['patchy', 'full'], patchy: ['full'] }[beardGrowth] ?? [];
      const ungrowable = onFace.filter((id) => tooMuch.includes(beards[id].needs));
      const avoided = [...(isBald ? [] : cuts), ...onFace].filter((id) =>
        AVOIDED_WORDS[face.familyId].test(sayCard(makeCard([id], profile, null), 'us')),
      );
      const refused = [...cuts, ...onFace].filter((id) =>
        ['avoid', 'notForHair'].includes(judgeStyle(id, profile, face.familyId, 'us').fit),
      );
      expect([...unwearable, ...ungrowable, ...avoided, ...refused]).toEqual([]);
    }),
    { seed: 14, numRuns: 600 },
  );
});

test('every style is recommended to some family’s typical man', () => {
  const profiles = fc.sample(anyProfile, { seed: 14, numRuns: 200 });
  const offered = new Set(
    profiles.flatMap((profile) =>
      FAMILY_IDS.flatMap((familyId) => KINDS.flatMap((kind) => listFor(kind, familyId, profile))),
    ),
  );
  expect(ALL_STYLES.filter((id) => !offered.has(id))).toEqual([]);
});

test('a small change in measurement changes at most two cuts, and seldom any', () => {
  const changed = fc.sample(anyFace, { seed: 2, numRuns: 200 }).map((face) => {
    const { length, jaw } = face.proportions;
    const nudged = {
      ...face,
      proportions: { ...face.proportions, length: length + 0.05, jaw: jaw + 0.05 },
    };
    const [before, after] = [face, nudged].map(
      (his) => recommendStyles('haircut', his, hair()).styleIds,
    );
    return after.filter((id) => !before.includes(id)).length;
  });
  expect(Math.max(...changed)).toBeLessThanOrEqual(2);
  expect(changed.filter(Boolean).length).toBeLessThan(40);
});

test.each(FAMILY_IDS)(
  '%s’s typical man gets mostly its classics, and a cut for any texture',
  (familyId) => {
    const { haircutIds, beardIds } = families[familyId];
    const cuts = cutsFor(familyId);
    expect(haircutIds.filter((id) => cuts.includes(id)).length).toBeGreaterThanOrEqual(2);
    expect(new Set(cuts.flatMap((id) => haircuts[id].textures)).size).toBe(4);
    expect(
      [...haircutIds, ...beardIds].filter((id) => judge(id, {}, familyId).fit !== 'suits'),
    ).toEqual([]);
  },
);

test('three men with one face and different hair share no cut', () => {
  const lists = [
    cutsFor('oval', { texture: 'coily', length: 'short', goal: 'grow' }),
    cutsFor('oval', {
      texture: 'straight',
      density: 'thin',
      hairline: 'receding',
      goal: 'shorter',
    }),
    cutsFor('oval', { texture: 'wavy', length: 'long', goal: 'keep' }),
  ].flat();
  expect(new Set(lists).size).toBe(lists.length);
});

test('an Oval who has the hair is offered the longer cuts', () => {
  expect([
    ...cutsFor('oval', { texture: 'wavy', length: 'medium', goal: 'grow' }),
    ...cutsFor('oval', { texture: 'straight', length: 'long', goal: 'keep' }),
    ...cutsFor('oval', { texture: 'coily' }),
  ]).toEqual(
    expect.arrayContaining(['curtains', 'layered-flow', 'side-sweep', 'two-strand-twists']),
  );
});

test('the list follows what he wants', () => {
  const medium = { texture: 'straight', length: 'medium' };
  expect(Math.max(...tops(cutsFor('heart', { ...medium, goal: 'shorter' })))).toBeLessThan(100);
  expect(Math.min(...tops(cutsFor('heart', { ...medium, goal: 'grow' })))).toBeGreaterThan(100);
  expect(cutsFor('round', { effort: 'low' }).filter((id) => styleOf(id).effort !== 'low')).toEqual(
    [],
  );
  for (const familyId of FAMILY_IDS) {
    expect(listFor('beard', familyId, { beardWish: 'none', effort: 'low' })[0]).toBe(
      'clean-shaven',
    );
    expect(listFor('beard', familyId, { beardWish: 'beard' }).join()).not.toMatch(/stubble|shaven/);
  }
});

test('a verdict says which change, and the card makes it', () => {
  expect(judge('caesar', { texture: 'coily' })).toMatchObject({
    fit: 'change',
    note: expect.stringMatching(/^A number 2 all over, lined up/),
  });
  expect(judge('quiff', {}, 'rectangle')).toMatchObject({
    fit: 'change',
    note: expect.stringMatching(/^With a low fade\. Avoid a tall top/),
  });
  expect(makeCard(['quiff'], hair(), 'rectangle').haircut.fade.height).toBe('low');
  expect(judge('mid-skin-fade', {}, 'diamond').fit).toBe('avoid');
});

test.each([
  ['brush-up', { density: 'thin' }, /density/],
  ['curtains', { hairline: 'receding' }, /hairline/],
  ['waves', { texture: 'straight' }, /coily hair/],
  ['quiff', { hairline: 'bald' }, /hair on top/],
  ['chevron-mustache', { beardGrowth: 'light' }, /denser/],
  ['goatee', { beardGrowth: 'light' }, /denser/],
  ['natural-beard', { beardGrowth: 'patchy' }, /cheeks/],
])('%s is not for %j, and says why', (id, answers, why) => {
  expect(judge(id, answers)).toEqual({
    fit: 'notForHair',
    note: expect.stringMatching(why),
    wait: null,
  });
});

test('a cut that needs more hair says how long, and what to ask for meanwhile', () => {
  const buzzed = { length: 'buzzed' };
  expect(judge('quiff', buzzed).wait).toEqual({
    months: 7,
    meanwhile: expect.stringMatching(/growing out the top.*a number 3 on the sides/),
  });
  expect(judge('rounded-afro', { ...buzzed, texture: 'coily' }).wait.months).toBe(14);
  expect(judge('modern-mullet', { length: 'short' }).wait.months).toBe(6);
  expect(judge('slick-back', buzzed).wait.meanwhile).toContain('Keep ¾ inch on the sides');
  expect(judge('buzz-cut', buzzed).wait).toBeNull();
  expect(judge('quiff', {}).wait).toBeNull();
});

test('a reason claims only what his scales show', () => {
  const claims = {
    'longer face': ['length', 1],
    'shorter face': ['length', -1],
    'broad jaw': ['jaw', 1],
    'narrower jaw': ['jaw', -1],
    'wider forehead': ['forehead', 1],
    'narrower forehead': ['forehead', -1],
    'tapered chin': ['chin', -1],
  } as const;
  fc.assert(
    fc.property(anyFace, (face) => {
      const lines = ALL_STYLES.map((id) => explainStyle(id, face).line).join(' ');
      for (const [claim, [name, side]] of Object.entries(claims))
        expect(lines.includes(`your ${claim}`) && side * face.proportions[name] < 0.5).toBe(false);
    }),
    { seed: 4, numRuns: 60 },
  );
});

test('every name of every style finds that style first', () => {
  const misses = ALL_STYLES.flatMap((id) =>
    [styleOf(id).name, ...styleOf(id).otherNames].filter((name) => searchStyles(name)?.[0] !== id),
  );
  expect(misses).toEqual([]);
});

test.each([
  ['  LOW   taper 💈', 'low-taper'],
  ['ceasar', 'caesar'],
  ['pompador', 'pompadour'],
  ['buzzcut', 'buzz-cut'],
  ['manbun', 'tied-back'],
  ['a mullet haircut', 'modern-mullet'],
  ['2 block', 'two-block'],
  ['short back & sides', 'short-back-and-sides'],
  ["five o'clock", 'light-stubble'],
  ['cornr', 'cornrows'],
])('searching for "%s" finds %s', (text, id) => {
  expect(searchStyles(text)[0]).toBe(id);
});

test.each(KINDS)('browsing lists every %s, his own first, and each is on a shelf', (kind) => {
  const answers = { texture: 'coily', beardGrowth: 'patchy' } as const;
  const browse = (filter) =>
    browseStyles({ ...NO_FILTER, kind, ...filter }, typicalFace('heart'), hair(answers));
  const his = listFor(kind, 'heart', answers);
  expect(browse({}).slice(0, his.length)).toEqual(his);
  expect(new Set(SHELVES[kind].flatMap((shelf) => browse({ shelf })))).toEqual(
    new Set(STYLE_IDS[kind]),
  );
  const fits = browse({ isForHim: true }).map((id) => judge(id, answers, 'heart').fit);
  expect(new Set(fits)).toEqual(new Set(['suits', 'change']));
  expect(browse({ text: 'zzz' })).toEqual([]);
  expect(browse({ text: '리젠트' })).toEqual([]);
});

test('a profile from the first release opens whole', () => {
  const released = {
    texture: 'wavy',
    density: 'thin',
    hairline: null,
    beardGrowth: 'full',
    effort: 'low',
  } as const;
  expect(v.parse(hairProfileSchema, released)).toEqual(hair(released));
});
