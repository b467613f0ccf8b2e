import { differenceCiede2000, wcagContrast } from 'culori';

import { inksFor } from '@/data/drawings/inks';
import { SCENES, type SceneName } from '@/data/drawings/scenes';
import { FAMILY_SITTERS, man, WELCOME_SITTERS } from '@/data/drawings/sitters';
import { STYLE_SITTERS } from '@/data/drawings/styleSitters';
import { familyMarks } from '@/engine/drawing/familyMarks';
import type { OwnHair } from '@/engine/drawing/hair';
import { resembling } from '@/engine/drawing/likeness';
import type { Mark } from '@/engine/drawing/marks';
import { sceneMarks } from '@/engine/drawing/sceneMarks';
import {
  answerMarks,
  beardLinesMarks,
  styleMarks,
  type StyleSitting,
} from '@/engine/drawing/styleMarks';
import { svgParts } from '@/engine/drawing/svg';
import { turnMarks } from '@/engine/drawing/turnMarks';
import { welcomeMarks } from '@/engine/drawing/welcomeMarks';
import { FAMILY_IDS } from '@/types/family';
import { HAIR_COLORS, SKIN_TONES } from '@/types/figure';
import { TEXTURES } from '@/types/hairProfile';
import { BEARD_IDS, HAIRCUT_IDS } from '@/types/styleIds';

import { Plate } from '../../../dev/artwork/Plate';
import { rasterize } from '../../../dev/artwork/raster';

const VIEWS = ['front', 'side', 'back'] as const;
const HAIRCUTS = HAIRCUT_IDS.map((haircutId) => ({ haircutId }));
const BEARDS = BEARD_IDS.map((beardId) => ({ beardId }));
const INKS = inksFor('light', man('fair', 'black'));
const SIZE = 128;

const draw = (sitting: Partial<StyleSitting>, own?: OwnHair) =>
  styleMarks({ familyId: 'oval', view: 'side', ...sitting }, own);

/** Four bytes a pixel. */
const pixels = (marks: Mark[]) =>
  rasterize(<Plate marks={marks} inks={INKS} width={SIZE} height={SIZE} />)
    .raw()
    .toBuffer();

/** 0 on bare skin and 1 on solid hair, at a place on the canvas. */
function hairAt(picture: Buffer, x: number, y: number) {
  const red =
    picture[4 * (Math.round((y * SIZE) / 200) * SIZE + Math.round(((x + 100) * SIZE) / 200))];
  return (0xfa - red) / (0xfa - 0x20);
}

/** Whether they differ visibly in `percent` of their pixels. */
function differ(one: Buffer, other: Buffer, percent: number) {
  let wanted = (SIZE * SIZE * percent) / 100;
  for (let green = 1; green < one.length && wanted > 0; green += 4)
    if ((one[green] - other[green]) ** 2 > 12 ** 2) wanted--;
  return wanted <= 0;
}

const lookalikes = (names: readonly unknown[], pictures: Buffer[], percent = 1) =>
  pictures.flatMap((one, index) =>
    pictures
      .slice(0, index)
      .flatMap((other, at) => (differ(one, other, percent) ? [] : [[names[index], names[at]]])),
  );

function expectSound(marks: Mark[]) {
  expect(marks.length).toBeLessThan(45);
  expect(marks.filter(({ d }) => !/^M[-\d., achlmqstvz]+$/i.test(d))).toEqual([]);
  const offsets = svgParts(marks, INKS, '').gradients.flatMap(({ stops }) => stops);
  expect(offsets.filter(({ offset }) => !(offset >= 0 && offset <= 1))).toEqual([]);
}

// A mustache in profile covers only about a third of a percent of the picture.
test.each([
  ['haircuts', 'front', HAIRCUTS, 1],
  ['haircuts', 'side', HAIRCUTS, 1],
  ['haircuts', 'back', HAIRCUTS, 1],
  ['beards', 'front', BEARDS, 0.25],
  ['beards', 'side', BEARDS, 0.25],
] as const)('no two %s are the same picture from the %s', async (_, view, styles, percent) => {
  const drawings = styles.map((style) => draw({ view, ...style }));
  drawings.forEach(expectSound);
  expect(lookalikes(styles, await Promise.all(drawings.map(pixels)), percent)).toEqual([]);
});

test.each(['front', 'side'] as const)(
  'no style leaves the disc on the longest head, from the %s',
  async (view) => {
    const outside = (at: number) =>
      Math.hypot((at % SIZE) + 0.5 - SIZE / 2, Math.floor(at / SIZE) + 0.5 - SIZE / 2) >
      SIZE / 2 + 1;
    const corners = [...Array(SIZE * SIZE).keys()].filter(outside);
    const spilled = [];
    for (const [index, haircut] of HAIRCUTS.entries()) {
      const styles = { ...haircut, ...BEARDS[index] };
      // Curls stand tallest.
      const picture = await pixels(
        draw({ familyId: 'rectangle', view, ...styles }, { texture: 'curly' }),
      );
      if (corners.some((at) => picture[4 * at + 3] > 0)) spilled.push(styles);
    }
    expect(spilled).toEqual([]);
  },
);

test('cuts stay sound across families, textures and fades, and so do the guides', () => {
  const fades = ['none', 'low', 'high', 'drop', 'burst'] as const;
  [
    ...HAIRCUTS.map((cut, at) =>
      draw(
        { ...cut, familyId: FAMILY_IDS[at % 7], view: VIEWS[at % 3], fade: fades[at % 5] },
        { texture: TEXTURES[at % 4] },
      ),
    ),
    ...FAMILY_IDS.map((familyId) => familyMarks(familyId, true, FAMILY_SITTERS[familyId])),
    ...(['front', 'side'] as const).map((view) => beardLinesMarks(view)),
    ...(['front', 'left', 'right'] as const).map((view) => turnMarks(view, { texture: 'curly' })),
    ...(['measure', 'private', 'honest'] as const).map(welcomeMarks),
    ...(Object.keys(SCENES) as SceneName[]).map(sceneMarks),
    answerMarks('hairline', 'receding'),
    answerMarks('crown', 'thinning'),
    answerMarks('beardGrowth', 'patchy'),
    answerMarks('neck', 'bumps'),
  ].forEach(expectSound);
});

test('the families differ by their heads alone', async () => {
  const heads = FAMILY_IDS.map((familyId) =>
    pixels(draw({ familyId, view: 'front', haircutId: 'clean-shave' })),
  );
  expect(lookalikes(FAMILY_IDS, await Promise.all(heads))).toEqual([]);
});

test('a higher fade bares more of the back of the head', async () => {
  const hairEnds = [];
  for (const fade of ['taper', 'low', 'mid', 'high'] as const) {
    const picture = await pixels(
      draw({ view: 'back', haircutId: 'slick-back', fade, toSkin: true }),
    );
    let y = 140;
    while (hairAt(picture, 0, y) < 0.5) y--;
    hairEnds.push(y);
  }
  for (const [index, y] of hairEnds.slice(1).entries()) expect(y).toBeLessThan(hairEnds[index] - 8);
});

test.each([
  ['blocked', { middle: 1, corner: 1 }],
  ['rounded', { middle: 1, corner: 0 }],
  ['tapered', { middle: 0, corner: 0 }],
] as const)('the back view shows a %s neckline', async (neckline, { middle, corner }) => {
  const picture = await pixels(draw({ view: 'back', haircutId: 'caesar', neckline }));
  expect(hairAt(picture, 0, 136)).toBeCloseTo(middle, 0);
  expect(hairAt(picture, -25, 136)).toBeCloseTo(corner, 0);
});

test('a cut takes his texture only if such hair can wear it', async () => {
  const tapers = TEXTURES.map((texture) => pixels(draw({ haircutId: 'low-taper' }, { texture })));
  expect(lookalikes(TEXTURES, await Promise.all(tapers))).toEqual([]);
  expect(draw({ haircutId: 'comma' }, { texture: 'coily' })).toEqual(draw({ haircutId: 'comma' }));
});

test("a bald man's beard drawings wear no hair", async () => {
  for (const bald of [true, false])
    for (const marks of [
      draw({ beardId: 'ducktail' }, { bald }),
      beardLinesMarks('side', { bald }),
    ])
      expect(hairAt(await pixels(marks), -24, 84)).toBeCloseTo(bald ? 0 : 1, 1);
});

test("a bald man's buzz cut has hair at the sides and none on top", async () => {
  for (const bald of [true, false]) {
    const picture = await pixels(draw({ haircutId: 'buzz-cut' }, { bald }));
    expect(hairAt(picture, 0, 44) > 0.5).toBe(!bald);
    expect(hairAt(picture, -34, 96)).toBeGreaterThan(0.3);
  }
});

test.each(SKIN_TONES)('every hair color parts from %s skin, and both from the disc', (tone) => {
  const apart = differenceCiede2000();
  for (const scheme of ['light', 'dark'] as const) {
    const faint = HAIR_COLORS.filter((color) => {
      const { hair, skin, disc } = inksFor(scheme, man(tone, color));
      return Math.min(apart(hair, skin), apart(hair, disc)) < 14;
    });
    expect(faint).toEqual([]);
    const { hair, skin, disc, line, guide } = inksFor(scheme, man(tone, 'black'));
    expect(wcagContrast(hair, disc)).toBeGreaterThan(3);
    expect(wcagContrast(line, disc)).toBeGreaterThan(3);
    expect(wcagContrast(guide, skin)).toBeGreaterThan(3);
  }
});

test('until he chooses he sees a mix, and then himself', () => {
  const tones = (sitters: object) =>
    new Set(Object.values(sitters).map(({ skinTone }) => skinTone)).size;
  expect([STYLE_SITTERS, FAMILY_SITTERS, WELCOME_SITTERS].map(tones)).toEqual([6, 6, 3]);

  const redhead = man('fair', 'red', 'wavy');
  const him = man('deep', 'gray', 'coily');
  expect(resembling(redhead, { skinTone: null, hairColor: null, texture: null })).toEqual(redhead);
  expect(resembling(redhead, him)).toEqual(him);
  expect(resembling(redhead, { skinTone: 'deep' }).hairColor).toBe('black');
});

test('a drawing refers only to its own gradients and clips', () => {
  const marks = styleMarks({ familyId: 'round', view: 'side', beardId: 'faded-beard' });
  const { clips, gradients, groups } = svgParts(marks, INKS, 'mine');
  const defined = [...clips, ...gradients].map(({ id }) => id);
  const used = [...JSON.stringify(groups).matchAll(/url\(#(.+?)\)/g)].map((match) => match[1]);
  expect([...new Set(used)].sort()).toEqual(defined.sort());
  expect(defined.filter((id) => !id.startsWith('mine'))).toEqual([]);
});

test('the drawings of Onboarding and Home load without the catalog', () => {
  const loaded = jest.fn();
  jest.isolateModules(() => {
    jest.doMock('@/data/drawings/haircuts', loaded);
    jest.doMock('@/data/drawings/beards', loaded);
    jest.doMock('@/data/styles/haircuts', loaded);
    jest.requireActual('@/engine/drawing/welcomeMarks');
    jest.requireActual('@/engine/drawing/familyMarks');
    expect(loaded).not.toHaveBeenCalled();
    jest.requireActual('@/engine/drawing/styleMarks');
    expect(loaded).toHaveBeenCalled();
  });
});
