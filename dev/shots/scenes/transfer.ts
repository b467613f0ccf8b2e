import { readFileSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { pickFile } from '../../browserFiles';
import type { Scene } from '../shoot';

/** An export in which one haircut has a photo more than it can hold. */
function withTooManyPhotos(): Uint8Array {
  const files = unzipSync(readFileSync('test/fixtures/export-2.zip'));
  const data = JSON.parse(strFromU8(files['chairnote.json'] ?? new Uint8Array()));
  const [photo] = data.haircutPhotos;
  for (const position of [0, 1, 2, 3]) {
    const path = `other-${position}.jpg`;
    data.haircutPhotos.push({ ...photo, position, path });
    files[`photos/${path}`] = files[`photos/${photo.path}`] ?? new Uint8Array();
  }
  return zipSync({ ...files, 'chairnote.json': strToU8(JSON.stringify(data)) });
}

export const scene: Scene = async (app, shoot) => {
  const whole = readFileSync('test/fixtures/export-1.zip');
  const withoutPhotos = zipSync(unzipSync(whole, { filter: ({ name }) => name.endsWith('.json') }));

  await app.open('/import');
  await app.see('Choose the ZIP here');
  await shoot('import');
  await pickFile(app, 'Choose a file', whole.subarray(0, 9000));
  await app.see(/cut off/);
  await shoot('refused');
  await pickFile(app, 'Choose a file', withoutPhotos);
  await app.see('It holds');
  await shoot('preview');
  await app.tap('Import');
  await app.see('Import complete');
  await shoot('imported');
  await app.tap('Done');
  await app.tap('History');
  await app.scrollTo(/^Scans$/);
  await shoot('without-photos');
  await app.tap(/high confidence$/);
  await app.see('Why this family');
  await shoot('result-without-photos');

  await app.open('/import');
  await pickFile(app, 'Choose a file', withTooManyPhotos());
  await app.tap('Import');
  await app.see(/stays in the export/);
  await shoot('photo-left-out');
};
