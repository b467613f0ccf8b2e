import { randomUUID } from 'expo-crypto';

import { describeFailure, isStorageFull, Refusal } from '@/engine/failure';
import { draftOfVisit, newDraft, PHOTO_LIMIT } from '@/engine/notebook/typing';
import { services } from '@/services/chosen';
import { pickPhotos, recoverPickedPhotos } from '@/services/photoPicker/photoPicker';
import { photoTray } from '@/services/photoPicker/photoTray';
import type { DraftPhoto, OwnCard, PhotoSource, Visit, VisitDraft } from '@/types/notebook';

import { requireAccess } from '../access';
import { createStore } from '../createStore';
import { readOwnCard } from './card';
import { dateToday } from './notebook';

export { CAN_TAKE_PHOTOS } from '@/services/photoPicker/photoPicker';

export const NEW_VISIT = 'new';

// What he has changed and not saved. It outlives its screen, since a browser's Back cannot be asked about.
export const useCardDraft = createStore<{ draft: OwnCard | null }>({ draft: null });
/** By the visit's ID. */
export const useVisitChanges = createStore<Record<string, Partial<VisitDraft> | undefined>>({});

export const useShrinking = createStore({ isShrinking: false });

export const startDraft = (visit?: Visit): VisitDraft =>
  visit
    ? draftOfVisit(visit, readOwnCard())
    : newDraft({
        id: randomUUID(),
        date: dateToday(),
        createdAt: services.clock.now().toISOString(),
        card: readOwnCard(),
      });

export const changeVisit = (visitId: string, changes: Partial<VisitDraft>): void =>
  useVisitChanges.setState((all) => ({ [visitId]: { ...all[visitId], ...changes } }));

// A full disk must not stand between him and the form. The next launch tidies up.
const attempt = (work: Promise<void>): Promise<unknown> => Promise.allSettled([work]);

export function forgetVisitChanges(visitId: string): void {
  useVisitChanges.setState({ [visitId]: undefined });
  if (!Object.values(useVisitChanges.getState()).some(Boolean)) void attempt(photoTray.discard());
}

const describePhotoFailure = (error: unknown, otherwise: string): string =>
  error instanceof Refusal || isStorageFull(error) ? describeFailure(error) : otherwise;

const NO_PICTURE = 'That file is not a picture that opens here. Try a JPEG or PNG.';

/** Adds those that can be added, and gives the reason for any that cannot. */
async function addPicked(
  visitId: string,
  present: readonly DraftPhoto[],
  uris: readonly string[],
): Promise<string | null> {
  let photos = [...present];
  let problem: string | null = null;
  useShrinking.setState({ isShrinking: true });
  for (const picked of uris) {
    try {
      if (photos.length >= PHOTO_LIMIT)
        throw new Refusal(`A visit holds ${PHOTO_LIMIT} photos, so the rest were left out.`);
      photos = [...photos, { uri: await photoTray.shrink(picked), path: `${randomUUID()}.jpg` }];
      changeVisit(visitId, { photos });
    } catch (error) {
      problem = describePhotoFailure(error, NO_PICTURE);
    }
  }
  useShrinking.setState({ isShrinking: false });
  return problem;
}

interface Parked {
  visitId: string;
  draft: VisitDraft;
}

export interface PickOutcome {
  problem: string | null;
  wasCancelled?: boolean;
}

export async function pickVisitPhotos(
  visitId: string,
  draft: VisitDraft,
  source: PhotoSource,
): Promise<PickOutcome> {
  try {
    requireAccess('editNotebook');
    await attempt(photoTray.park(JSON.stringify({ visitId, draft } satisfies Parked)));
    const uris = await pickPhotos(source, PHOTO_LIMIT - draft.photos.length);
    return { problem: await addPicked(visitId, draft.photos, uris), wasCancelled: !uris.length };
  } catch (error) {
    const noCamera = 'The camera did not open. Choose a photo instead.';
    return { problem: describePhotoFailure(error, source === 'camera' ? noCamera : NO_PICTURE) };
  } finally {
    await attempt(photoTray.park(null));
  }
}

/** Puts back a form that the system ended behind a picker, and gives its visit's ID. */
export async function recoverDraft(parked: string): Promise<string> {
  await photoTray.park(null);
  const { visitId, draft }: Parked = JSON.parse(parked);
  changeVisit(visitId, draft);
  // What he typed comes back even if the photo does not.
  await addPicked(visitId, draft.photos, await recoverPickedPhotos().catch(() => []));
  return visitId;
}
