import { readFileSync } from 'node:fs';

import { unzipSync, zipSync } from 'fflate';

import { pickFile } from '../../browserFiles';
import type { Scene } from '../shoot';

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
};
