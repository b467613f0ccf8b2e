import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { mapViews } from '@/engine/scan/views';
import { FAMILY_IDS, type FamilyId } from '@/types/family';
import type { Observation } from '@/types/observation';
import type { ViewName } from '@/types/scan';

import type { InspectedPhoto, PhotoDetector } from './photoDetector';

interface FolderSettings {
  fieldOfView: number | null;
  earlierFamilyId: FamilyId | null;
}

export type ScanPhotos = Record<ViewName, InspectedPhoto>;

function parseSettings(text: string): FolderSettings {
  // Trimming also drops the byte order mark that some editors write.
  const settings: unknown = JSON.parse(text.trim());
  if (typeof settings !== 'object' || settings === null || Array.isArray(settings))
    throw new Error('It must hold an object, such as {"fieldOfView": 55}.');

  const { fieldOfView = null, earlierFamily = null } = settings as Record<string, unknown>;
  if (
    fieldOfView !== null &&
    !(typeof fieldOfView === 'number' && fieldOfView > 0 && fieldOfView < 180)
  )
    throw new Error('fieldOfView must be a number of degrees between 0 and 180.');

  const earlierFamilyId = FAMILY_IDS.find(
    (id) => id === String(earlierFamily).trim().toLowerCase(),
  );
  if (earlierFamily !== null && !earlierFamilyId)
    throw new Error(`earlierFamily must be one of ${FAMILY_IDS.join(', ')}.`);
  return { fieldOfView, earlierFamilyId: earlierFamilyId ?? null };
}

/** Puts the file's name in front of whatever goes wrong with it. */
async function readNamed<T>(
  folder: string,
  name: string,
  read: (path: string) => Promise<T>,
): Promise<T> {
  const path = join(folder, name);
  if (!existsSync(path)) throw new Error(`${name} is missing.`);
  return read(path).catch((error: Error) => {
    throw new Error(`${name} could not be read. ${error.message.split('\n')[0]}`);
  });
}

export async function readSettings(folder: string): Promise<FolderSettings> {
  if (!existsSync(join(folder, 'scan.json'))) return { fieldOfView: null, earlierFamilyId: null };
  return readNamed(folder, 'scan.json', async (path) =>
    parseSettings(await readFile(path, 'utf8')),
  );
}

export async function readPhotos(
  detector: PhotoDetector,
  folder: string,
  fieldOfView: number | null,
): Promise<ScanPhotos> {
  if (!existsSync(folder)) throw new Error('There is no such folder.');
  const inspect = (view: ViewName): Promise<InspectedPhoto> =>
    readNamed(folder, `${view}.jpg`, (path) => detector.inspect(path, fieldOfView));
  return {
    front: await inspect('front'),
    left: await inspect('left'),
    right: await inspect('right'),
  };
}

/** Each photo stands for a hold of one frame. */
export function toHeldFrames(photos: ScanPhotos): Record<ViewName, Observation[]> {
  return mapViews((view) => [photos[view].observation]);
}
