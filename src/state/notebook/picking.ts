import { randomUUID } from 'expo-crypto';

import { describeFailure, isStorageFull, Refusal } from '@/engine/failure';
import { PHOTO_LIMIT } from '@/engine/notebook/typing';
import { pickPhotos, recoverPickedPhotos } from '@/services/photoPicker/photoPicker';
import { photoTray } from '@/services/photoPicker/photoTray';
import type { PhotoSource, VisitDraft } from '@/types/notebook';

import { requireAccess } from '../access';
import { changeVisit, useShrinking, whileParked } from './drafts';

export { CAN_TAKE_PHOTOS } from '@/services/photoPicker/photoPicker';

const NO_PICTURE = 'That file is not a picture that opens here. Try a JPEG or PNG.';
const NO_CAMERA = 'The camera did not open. Choose a photo instead.';

export interface PickOutcome {
  problem: string | null;
  wasCancelled?: boolean;
}

const failed = (error: unknown, otherwise: string): PickOutcome => ({
  problem: error instanceof Refusal || isStorageFull(error) ? describeFailure(error) : otherwise,
});

/** Adds those that can be added, and gives the reason for any that cannot. */
async function addPicked(visitId: string, draft: VisitDraft, uris: string[]): Promise<PickOutcome> {
  let { photos } = draft;
  let outcome: PickOutcome = { problem: null };
  useShrinking.setState({ isShrinking: true });
  for (const picked of uris) {
    try {
      if (photos.length >= PHOTO_LIMIT)
        throw new Refusal(`A visit holds ${PHOTO_LIMIT} photos, so the rest were left out.`);
      const uri = await photoTray.shrink(picked);
      // He has given the form up meanwhile.
      if (!useShrinking.getState().isShrinking) break;
      photos = [...photos, { uri, path: `${randomUUID()}.jpg` }];
      changeVisit(visitId, { photos });
    } catch (error) {
      outcome = failed(error, NO_PICTURE);
    }
  }
  useShrinking.setState({ isShrinking: false });
  return outcome;
}

export async function pickVisitPhotos(
  visitId: string,
  draft: VisitDraft,
  source: PhotoSource,
): Promise<PickOutcome> {
  try {
    requireAccess('editNotebook');
    return await whileParked({ visitId, draft }, async () => {
      const uris = await pickPhotos(source, PHOTO_LIMIT - draft.photos.length);
      return { ...(await addPicked(visitId, draft, uris)), wasCancelled: uris.length === 0 };
    });
  } catch (error) {
    return failed(error, source === 'camera' ? NO_CAMERA : NO_PICTURE);
  }
}

/** Adds what he picked while Android had ended the app, if anything. */
export const recoverVisitPhotos = (visitId: string, draft: VisitDraft): Promise<PickOutcome> =>
  recoverPickedPhotos().then(
    (uris) => addPicked(visitId, draft, uris),
    (error: unknown) => failed(error, 'That photo did not come through. Please add it again.'),
  );
