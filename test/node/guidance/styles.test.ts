import fc from 'fast-check';

import { families } from '@/data/families';
import { POPULATION } from '@/data/scan/calibration';
import { beardAdvice } from '@/data/styles/beardAdvice';
import { beards } from '@/data/styles/beards';
import { haircutAdvice } from '@/data/styles/haircutAdvice';
import { haircuts } from '@/data/styles/haircuts';
import { HAIR_TOPICS, hairQuestions } from '@/data/styles/hairQuestions';
import { writeBarberCard } from '@/engine/guidance/barberCard';
import { styleOf } from '@/engine/guidance/catalog';
import { describeLength } from '@/engine/guidance/lengths';
import { explainStyle } from '@/engine/guidance/reason';
import { recommendBeards, recommendHaircuts } from '@/engine/guidance/recommend';
import { PROPORTION_FIGURES } from '@/engine/scan/proportions';
import { FAMILY_IDS } from '@/types/family';
import { defaultStyleSettings } from '@/types/guidance';
import type { Measurement } from '@/types/scan';
import { BEARD_IDS, HAIRCUT_IDS } from '@/types/styleIds';

const unanswered = defaultStyleSettings.hairProfile;
const profiles = HAIR_TOPICS.reduce(
  (found, topic) =>
    found.flatMap((profile) => [
      profile,
      ...hairQuestions[topic].answers.map(({ value }) => ({ ...profile, [topic]: value })),
    ]),
  [unanswered],
);
const cutsFor = (familyId, answers) =>
  recommendHaircuts(familyId, { ...unanswered, ...answers }).styleIds;

/** A man this many standard deviations from the mean in each proportion. */
const measured = (standing = {}) =>
  Object.fromEntries(
    Object.entries(POPULATION).map(([name, { mean, spread }]) => [
      PROPORTION_FIGURES[name],
      mean + spread * (standing[name] ?? 0),
    ]),
  ) as unknown as Measurement;

describe.each(FAMILY_IDS)('%s, with every hair profile', (familyId) => {
  const answers = profiles.map((profile) => ({
    profile,
    cuts: recommendHaircuts(familyId, profile),
    beard: recommendBeards(familyId, profile),
  }));
  const failing = (holds) => answers.filter((answer) => !holds(answer)).slice(0, 3);

  test('gets three to five different cuts and beards, and styles to avoid', () => {
    const isComplete = ({ styleIds, avoid }) =>
      [3, 4, 5].includes(styleIds.length) &&
      new Set(styleIds).size === styleIds.length &&
      avoid.length >= 2;
    expect(answers).toHaveLength(1280);
    expect(failing(({ cuts, beard }) => isComplete(cuts) && isComplete(beard))).toEqual([]);
  });

  test('gets only what that hair can wear', () => {
    const fitsHair = ({ profile: { texture, density, hairline }, cuts }) =>
      cuts.styleIds
        .map((id) => haircuts[id])
        .every(
          (cut) =>
            [null, ...cut.textures].includes(texture) &&
            [null, ...cut.hairlines].includes(hairline) &&
            (cut.worksThin || density !== 'thin'),
        );
    const tooMuch = { light: ['patchy', 'full'], patchy: ['full'] };
    const fitsGrowth = ({ profile, beard }) =>
      beard.styleIds.every((id) => !tooMuch[profile.beardGrowth]?.includes(beards[id].needs));
    expect([...failing(fitsHair), ...failing(fitsGrowth)]).toEqual([]);
  });

  test('is never offered what the family should avoid', () => {
    const avoided = [...haircutAdvice[familyId].avoid, ...beardAdvice[familyId].avoid].map(
      ({ silhouette }) => silhouette,
    );
    const isClear = ({ profile, cuts, beard }) =>
      [...(profile.hairline === 'bald' ? [] : cuts.styleIds), ...beard.styleIds].every((id) =>
        styleOf(id).silhouettes.every((silhouette) => !avoided.includes(silhouette)),
      );
    expect(failing(isClear)).toEqual([]);
  });

  test('sees a cut for every texture before answering', () => {
    expect(new Set(cutsFor(familyId, {}).flatMap((id) => haircuts[id].textures)).size).toBe(4);
  });

  test('has a reason for every style, whatever he measures', () => {
    const { haircutIds, beardIds } = families[familyId];
    const standing = fc.integer({ min: -3, max: 3 });
    const man = fc.record({
      length: standing,
      jaw: standing,
      forehead: standing,
      chin: standing,
    });
    fc.assert(
      fc.property(man, (his) => {
        expect(
          [...haircutIds, ...beardIds].filter((id) => !explainStyle(id, familyId, measured(his))),
        ).toEqual([]);
      }),
      { seed: 4, numRuns: 30 },
    );
  });
});

test('every style in the catalog is recommended to someone', () => {
  const offered = FAMILY_IDS.flatMap((familyId) =>
    profiles.flatMap((profile) => [
      ...recommendHaircuts(familyId, profile).styleIds,
      ...recommendBeards(familyId, profile).styleIds,
    ]),
  );
  expect(new Set(offered)).toEqual(new Set([...HAIRCUT_IDS, ...BEARD_IDS]));
});

test('no two styles share a name, a reason or a sentence to say', () => {
  const lines = [...HAIRCUT_IDS, ...BEARD_IDS]
    .map(styleOf)
    .flatMap(({ name, say, why }) => [name, say, ...Object.values(why)]);
  expect(new Set(lines).size).toBe(lines.length);
});

test('a cut whose words ask for a mid or high fade is marked as tight-sided', () => {
  const faded = Object.values(haircuts).filter(({ say }) => /(mid|high)( skin)? fade/.test(say));
  expect(faded.length).toBeGreaterThan(5);
  for (const { say, silhouettes } of faded) {
    expect(silhouettes).toContain('tightSides');
    expect(silhouettes.includes('highFade')).toBe(say.includes('high'));
  }
});

test('cuts made for coils lead, and a busy morning drops the blow-dried ones', () => {
  expect(cutsFor('oval', { texture: 'coily' })[0]).toBe('tapered-afro');
  expect(cutsFor('round', { texture: 'straight' })[0]).toBe('quiff');
  const quick = cutsFor('round', { texture: 'straight', effort: 'low' });
  expect(new Set(quick.map((id) => haircuts[id].effort))).toEqual(new Set(['low']));
});

test('reasons cite a second trait only for a man who has it', () => {
  const reasons = (his) =>
    families.heart.beardIds.map((id) => explainStyle(id, 'heart', measured(his)).evidence).join();
  expect(reasons({ forehead: 1.5, chin: -1 })).toMatch(/chin meet at \d+°/);
  expect(reasons({ forehead: 1.5, chin: 1 })).not.toMatch(/chin/);
});

test('a reason never rests on a proportion that his scale calls mid-range', () => {
  const { haircutIds, beardIds } = families.square;
  for (const id of [...haircutIds, ...beardIds])
    expect(explainStyle(id, 'square', measured({ jaw: 0.2, chin: 1.5 })).evidence).toMatch(
      /chin|Square family/,
    );
});

test('guards 1 to 8 have their standard lengths', () => {
  const lengths = ([1, 2, 3, 4, 5, 6, 7, 8] as const).map((guard) =>
    describeLength({ guards: [guard] }),
  );
  expect(lengths.map(([, mm]) => parseInt(mm))).toEqual([3, 6, 10, 13, 16, 19, 22, 25]);
  expect(lengths.map(([, , inches]) => inches[0]).join('')).toBe('⅛¼⅜½⅝¾⅞1');
});

test('every card gives its lengths in millimeters and inches', () => {
  const lines = writeBarberCard([...HAIRCUT_IDS, ...BEARD_IDS], unanswered).match(
    /^(Top|Sides|Cheeks|Chin|Mustache): .*/gm,
  );
  expect(lines).toHaveLength(2 * HAIRCUT_IDS.length + 3 * BEARD_IDS.length);
  for (const line of lines)
    expect(line).toMatch(/: Shaved|\d mm \/ [\d.⅛¼⅜½⅝¾⅞–]+ in|: [\d¼½¾–]+ in \/ [\d–]+ mm/);
});

test('a card carries the notes for his hair and no others', () => {
  const card = writeBarberCard(['crew-cut'], { ...unanswered, hairline: 'receding' });
  expect(card).toContain(`If receding: ${haircuts['crew-cut'].tips.receding}`);
  expect(card).not.toContain('If thin');
});
