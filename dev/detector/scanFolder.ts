import { FAMILY_IDS, type FamilyId } from '@/types/family';
import type { FaceModels } from '@/types/observation';
import type { ViewName } from '@/types/scan';

import { inspectPhoto, type InspectedPhoto } from './photoDetector';
import { findFiles, findPhoto, readNamed } from './photoFiles';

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

export async function readSettings(folder: string): Promise<FolderSettings> {
  const [name] = await findFiles(folder, 'scan\\.json');
  if (!name) return { fieldOfView: null, earlierFamilyId: null };
  return readNamed(folder, name, (bytes) => parseSettings(bytes.toString()));
}

export async function readPhotos(
  models: FaceModels,
  folder: string,
  fieldOfView: number | null,
): Promise<ScanPhotos> {
  const inspect = async (view: ViewName): Promise<InspectedPhoto> =>
    readNamed(folder, await findPhoto(folder, view), (bytes) =>
      inspectPhoto(models, bytes, fieldOfView),
    );
  return {
    front: await inspect('front'),
    left: await inspect('left'),
    right: await inspect('right'),
  };
}
