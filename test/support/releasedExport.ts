import { readFileSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

// Written by release 1.0.0, with the practice camera's drawings. It is never regenerated.
export const RELEASED_ZIP = new Uint8Array(readFileSync('test/fixtures/export-1.zip'));
export const RELEASED_FILES = unzipSync(RELEASED_ZIP);

export const releasedData = () => JSON.parse(strFromU8(RELEASED_FILES['chairnote.json']));

/** The released export, after a change to its data. */
export function editedZip(edit, files = RELEASED_FILES) {
  const data = releasedData();
  edit(data);
  const json = new Uint8Array(strToU8(JSON.stringify(data)));
  return zipSync({ ...files, 'chairnote.json': json }, { level: 0 });
}

export const ZIP_WITHOUT_PHOTOS = editedZip((data) => (data.photos.included = []), {});
