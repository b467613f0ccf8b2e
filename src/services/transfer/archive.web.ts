import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { inBatches } from '@/engine/transfer/job';
import { DATA_FILE, entriesOf, findExport, PHOTO_FOLDER } from '@/engine/transfer/layout';

import { jpegOf, readPhotos, writePhotos } from '../photos/indexedDb';
import { listEntries, openBytes, readEntry } from './readZip';
import type { Archive } from './types';

const share: Archive['share'] = async ({ fileName, json, photoPaths }, job) => {
  // The browser keeps a Blob outside the page's heap, and on disk if it must.
  const written: Blob[] = [];
  const chunks: BlobPart[] = [];
  const flush = (): number => written.push(new Blob(chunks.splice(0)));
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk as BlobPart);
  });
  const add = (entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void => {
    zip.add(entry);
    entry.push(bytes, true);
  };

  add(new ZipDeflate(DATA_FILE, { level: 1 }), strToU8(json));
  await inBatches(photoPaths, job, async (paths) => {
    const photos = await readPhotos(paths);
    const buffers = await Promise.all(photos.map((photo) => photo?.arrayBuffer()));
    for (const [index, buffer] of buffers.entries()) {
      if (!buffer) throw new Error(`${paths[index]} was deleted during the export.`);
      add(new ZipPassThrough(`${PHOTO_FOLDER}/${paths[index]}`), new Uint8Array(buffer));
    }
    flush();
  });
  zip.end();
  flush();

  const href = URL.createObjectURL(new Blob(written, { type: 'application/zip' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
};

const open: Archive['open'] = async ({ file, uri }) => {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error('The picker gave no file.');
  const zip = openBytes(file);
  const { data, photos } = findExport(await listEntries(zip));
  return {
    json: new TextDecoder().decode(await readEntry(zip, data)),
    hasPhoto: (path) => photos.has(path),
    keepPhotos: (paths, job) =>
      inBatches(entriesOf(photos, paths), job, async (batch) => {
        const unpacked: [string, Blob][] = [];
        for (const [path, entry] of batch)
          unpacked.push([path, jpegOf(await readEntry(zip, entry))]);
        await writePhotos(unpacked);
      }),
  };
};

export const archive: Archive = { share, open };
