import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import sharp from 'sharp';

import { VIEW_NAMES } from '@/types/scan';

import { FACES } from '../../../bench/faces/folder';

const HEIC = Buffer.from('\0\0\0\x18ftypheic');
const home = mkdtempSync(join(tmpdir(), 'chairnote-scan-'));
afterAll(() => rmSync(home, { recursive: true }));

/** Writes each folder's files, and runs the command on them from the folder above. */
function scan(folders) {
  for (const [folder, files] of Object.entries(folders)) {
    if (files) mkdirSync(join(home, folder));
    for (const name in files) writeFileSync(join(home, folder, name), files[name]);
  }
  const args = ['--prefix', resolve(), 'run', '-s', 'scan', '--', ...Object.keys(folders)];
  const { stdout, status } = spawnSync('npm', args, { cwd: home, encoding: 'utf8' });
  expect(status).toBe(0);
  const lines = stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines.map(({ folder }) => folder)).toEqual(Object.keys(folders));
  return lines;
}

test('each folder that cannot be scanned gets one line that says why', async () => {
  const wall = await sharp({
    create: { width: 90, height: 120, channels: 3, background: 'gray' },
  })
    .jpeg()
    .toBuffer();
  const lines = scan({
    nowhere: null,
    empty: {},
    corrupt: { 'front.jpg': 'not a photo' },
    'broken json': { 'scan.json': '{' },
    'bad lens': { 'scan.json': '{"fieldOfView": 0}' },
    'bad family': { 'scan.json': '{"earlierFamily": "pear"}' },
    'no face': { 'Front.JPG': wall, 'left.jpeg': wall, 'RIGHT.jpg': wall },
    heic: { 'front.HEIC': HEIC },
    'renamed heic': { 'front.jpg': HEIC },
    twice: { 'front.jpg': wall, 'front.png': wall },
  });
  const reasons = [
    /no such folder/,
    /front.jpg is missing/,
    /front.jpg could not be read/,
    /scan.json could not be read/,
    /fieldOfView must be/,
    /earlierFamily must be/,
    /No face/,
    /front.HEIC is a HEIC photo/,
    /front.jpg is a HEIC photo/,
    /Keep only one/,
  ];
  expect(lines).toMatchObject(
    reasons.map((reason) => ({
      status: 'failed',
      familyId: null,
      reason: expect.stringMatching(reason),
    })),
  );
});

async function renderedHead(distance, retouch, format = 'jpg') {
  const folder = join(FACES, 'scans/rendered/01', distance);
  const files = { 'scan.json': readFileSync(join(folder, 'scan.json')) };
  for (const view of VIEW_NAMES)
    files[`${view}.${format}`] = await retouch(sharp(join(folder, `${view}.jpg`)))
      .toFormat(format)
      .toBuffer();
  return files;
}

(existsSync(FACES) ? test : test.skip)(
  'one head measures the same from near and far, however it was saved (needs the face photographs)',
  async () => {
    const [near, far, mirrored] = scan({
      'large and sideways': await renderedHead('24cm', (image) =>
        image.rotate(270).resize(2880).withMetadata({ orientation: 6 }),
      ),
      landscape: await renderedHead(
        '150cm',
        (image) => image.extend({ left: 200, right: 600, extendWith: 'copy' }),
        'png',
      ),
      mirrored: await renderedHead('27cm', (image) => image.flop(), 'webp'),
    });
    expect(near).toMatchObject({ status: 'complete', guidance: { haircut: { gatePassed: true } } });
    expect(mirrored.reason).toMatch(/mirrored or swapped/);
    expect(far.familyId).toBe(near.familyId);
    expect(Math.abs(far.measurement.lengthToWidth - near.measurement.lengthToWidth)).toBeLessThan(
      0.06,
    );
  },
);
