import { wcagContrast, wcagLuminance } from 'culori';

import { inksFor } from '@/data/drawings/inks';
import { SCENES, type SceneName } from '@/data/drawings/scenes';
import { familyMarks } from '@/engine/drawing/familyMarks';
import type { Mark } from '@/engine/drawing/marks';
import { sceneMarks } from '@/engine/drawing/sceneMarks';
import { beardLinesMarks, styleMarks } from '@/engine/drawing/styleMarks';
import { svgParts } from '@/engine/drawing/svg';
import { turnMarks } from '@/engine/drawing/turnMarks';
import { welcomeMarks } from '@/engine/drawing/welcomeMarks';
import { FAMILY_IDS } from '@/types/family';
import { BEARD_IDS, HAIRCUT_IDS } from '@/types/styleIds';

import { Plate } from '../../../dev/artwork/Plate';
import { rasterize } from '../../../dev/artwork/raster';

const VIEWS = ['front', 'side'] as const;
const HAIRCUTS = HAIRCUT_IDS.map((haircutId) => ({ name: haircutId, haircutId }));
const BEARDS = BEARD_IDS.map((beardId) => ({ name: beardId, beardId }));
const STYLES = [...HAIRCUTS, ...BEARDS];
const FIGURE = { skinTone: 'fair', hairColor: 'black' } as const;
const INKS = { light: inksFor('light', FIGURE), dark: inksFor('dark', FIGURE) };
const SIZE = 128;

const picture = (marks: Mark[]) =>
  rasterize(<Plate marks={marks} inks={INKS.light} width={SIZE} height={SIZE} />);

/** Pairs that differ visibly in under `percent` of their pixels. */
async function lookalikes(drawings: { name: string; marks: Mark[] }[], percent = 1) {
  const grays = await Promise.all(
    drawings.map(({ marks }) => picture(marks).flatten().greyscale().raw().toBuffer()),
  );
  return grays.flatMap((one, index) =>
    grays.slice(0, index).flatMap((other, otherIndex) => {
      const changed = one.filter((level, at) => (level - other[at]) ** 2 > 12 ** 2).length;
      return changed < (one.length * percent) / 100
        ? `${drawings[index].name}, ${drawings[otherIndex].name}`
        : [];
    }),
  );
}

test('every drawing has sound path data in few nodes', () => {
  const drawings = [
    ...FAMILY_IDS.flatMap((familyId) => [
      familyMarks(familyId, true),
      ...VIEWS.flatMap((view) => STYLES.map((style) => styleMarks({ familyId, view, ...style }))),
    ]),
    ...VIEWS.map((view) => beardLinesMarks(view)),
    ...(['front', 'left', 'right'] as const).map((view) => turnMarks(view)),
    ...(['measure', 'private', 'honest'] as const).map(welcomeMarks),
    ...(Object.keys(SCENES) as SceneName[]).map(sceneMarks),
  ];
  for (const marks of drawings) {
    expect(marks.length).toBeLessThan(45);
    expect(marks.filter(({ d }) => !/^M[-\d., achlmqstvz]+$/i.test(d))).toEqual([]);
  }
});

describe.each(VIEWS)('from the %s', (view) => {
  // A mustache in profile covers only about a third of a percent of the picture.
  test.each([
    ['haircuts', HAIRCUTS, 1],
    ['beards', BEARDS, 0.25],
  ])('no two %s are the same picture', async (_, styles, percent) => {
    const drawings = styles.map((style) => ({
      name: style.name,
      marks: styleMarks({ familyId: 'oval', view, ...style }),
    }));
    expect(await lookalikes(drawings, percent)).toEqual([]);
  });

  test('no style leaves the disc on the longest head', async () => {
    const outside = (at: number) =>
      Math.hypot((at % SIZE) + 0.5 - SIZE / 2, Math.floor(at / SIZE) + 0.5 - SIZE / 2) >
      SIZE / 2 + 1;
    const corners = [...Array(SIZE * SIZE).keys()].filter(outside);
    const spilled = [];
    for (const style of STYLES) {
      const alpha = await picture(styleMarks({ familyId: 'rectangle', view, ...style }))
        .extractChannel('alpha')
        .raw()
        .toBuffer();
      if (corners.some((at) => alpha[at] > 0)) spilled.push(style.name);
    }
    expect(spilled).toEqual([]);
  });
});

test('the families differ by their heads alone', async () => {
  const heads = FAMILY_IDS.map((familyId) => ({
    name: familyId,
    marks: styleMarks({ familyId, view: 'front', haircutId: 'clean-shave' }),
  }));
  expect(await lookalikes(heads)).toEqual([]);
});

test.each(Object.entries(INKS))('hair is dark and parts from its ground in %s', (_, inks) => {
  expect(wcagLuminance(inks.hair)).toBeLessThan(wcagLuminance(inks.disc));
  expect(wcagContrast(inks.hair, inks.disc)).toBeGreaterThan(3);
  expect(wcagContrast(inks.guide, inks.skin)).toBeGreaterThan(3);
});

test('a drawing refers only to its own gradients and clips', () => {
  const marks = styleMarks({ familyId: 'round', view: 'side', beardId: 'faded-beard' });
  const { clips, gradients, groups } = svgParts(marks, INKS.dark, 'mine');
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
    jest.requireActual('@/engine/drawing/welcomeMarks');
    jest.requireActual('@/engine/drawing/familyMarks');
    expect(loaded).not.toHaveBeenCalled();
    jest.requireActual('@/engine/drawing/styleMarks');
    expect(loaded).toHaveBeenCalled();
  });
});
