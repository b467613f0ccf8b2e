import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { expect, test } from '@playwright/test';
import { createFont } from 'fonteditor-core';

import { PLATFORMS, PRACTICE_BUILD } from '../../scripts/expo';
import { usedIcons } from '../../scripts/usedIcons';

const MARKERS = [
  'practiceLedger',
  'practiceReceipt',
  'practiceClock',
  'chairnoteSeed',
  'Practice controls',
  'No money moves',
];
// Long and wordy enough that no library would hold the same text by chance.
const QUOTED_PHRASE = /(?<=['"])(?=[\w ,.:-]{24})[A-Za-z][\w,.:-]*( [\w,.:-]+){3,}(?=['"])/g;

const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => join(folder, name));

// Hermes bytecode keeps its ASCII strings as plain bytes, so one search serves every platform.
const readAll = (files) => files.map((file) => readFileSync(file, 'latin1')).join('\n');
const bundleIn = (folder) => readAll(filesIn(join(folder, '_expo'), /\.(js|hbc)$/));
const sourceIn = (...folders) => readAll(folders.flatMap((folder) => filesIn(folder, /\.tsx?$/)));

/** The markers, and every phrase that dev/ or the test stand-ins hold and the app does not. */
function tracesIn(bundle) {
  const app = sourceIn('app', 'src').replace(/\s+/g, ' ');
  const phrases = new Set(sourceIn('dev', 'test/support', 'test/fakes').match(QUOTED_PHRASE));
  const traces = [...MARKERS, ...[...phrases].filter((phrase) => !app.includes(phrase))];
  return traces.filter((trace) => bundle.includes(trace));
}

for (const platform of PLATFORMS) {
  test(`the ${platform} release holds nothing from dev/ or test/`, () => {
    const bundle = bundleIn(`dist/${platform}`);
    expect(bundle.includes('Purchases are not available')).toBe(true);
    expect(tracesIn(bundle)).toEqual([]);
  });
}

test("a browser's first JavaScript is at most 670 KB gzipped, without Reanimated", () => {
  const page = readFileSync('dist/web/index.html', 'utf8');
  const first = filesIn('dist/web/_expo', /\.js$/).filter(
    (file) => page.includes(basename(file)) || basename(file).startsWith('worker-'),
  );
  expect(gzipSync(readAll(first)).length).toBeLessThanOrEqual(670_000);
  expect(readAll(first).includes('[Reanimated]')).toBe(false);
  expect(bundleIn('dist/web').includes('[Reanimated]')).toBe(true);
});

test('the same search does find dev/ in the practice build', () => {
  const found = tracesIn(bundleIn(PRACTICE_BUILD));
  expect(found).toEqual(expect.arrayContaining(MARKERS));
  expect(found.length).toBeGreaterThan(MARKERS.length + 10);
});

test('the shipped icon font draws every name in use, and little else', () => {
  const { glyphs, font } = usedIcons(['src']);
  expect(Object.keys(glyphs)).toEqual(expect.arrayContaining(['home', 'home-outline', 'close']));
  expect(glyphs).not.toHaveProperty('logo-android');

  const drawn = createFont(font, { type: 'ttf' })
    .get()
    .glyf.filter(({ contours }) => contours?.length)
    .flatMap(({ unicode = [] }) => unicode);
  expect(new Set(drawn)).toEqual(new Set(Object.values(glyphs)));
});
