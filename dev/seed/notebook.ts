import { randomUUID } from 'expo-crypto';

import { visitOfDraft } from '@/engine/notebook/typing';
import { shiftDate } from '@/engine/routine/calendar';
import { replaceVisit } from '@/services/database/notebook';
import { addPhotos } from '@/services/photos/owners';
import { photos } from '@/services/photos/photos';
import { putOnCard, readOwnCard, saveCard } from '@/state/notebook/card';
import { startDraft } from '@/state/notebook/drafts';
import { dateToday, loadNotebook } from '@/state/notebook/notebook';
import { dismissToast } from '@/state/toast';
import type { Visit } from '@/types/notebook';
import { VIEW_NAMES } from '@/types/scan';
import type { StyleId } from '@/types/styleIds';

import { exposeFrame, VIEW_YAWS } from '../camera/sensor';
import { findShape, LIGHT_PRESETS } from '../camera/sitter';
import { takeStill } from '../camera/still';

export async function givenCard(
  styleIds: StyleId[] = ['quiff', 'short-boxed'],
  ownLine = '',
): Promise<void> {
  await putOnCard(styleIds, null);
  dismissToast();
  const card = readOwnCard();
  if (card && ownLine) await saveCard({ ...card, ownLine });
}

interface GivenVisits extends Partial<
  Pick<Visit, 'kind' | 'barber' | 'wouldHaveAgain' | 'nextTime'>
> {
  count?: number;
  /** Of the newest. */
  daysAgo?: number;
  daysApart?: number;
  /** Of the practice head, up to three. */
  photoCount?: number;
}

/** Logs visits with his present card. */
export async function givenVisits({
  count = 1,
  daysAgo = 0,
  daysApart = 28,
  photoCount = 0,
  ...details
}: GivenVisits = {}): Promise<void> {
  const uris = VIEW_NAMES.slice(0, photoCount).map(
    (view) => takeStill(exposeFrame(findShape('oval'), VIEW_YAWS[view], LIGHT_PRESETS.good)).uri,
  );
  const drafts = Array.from({ length: count }, (_, index) => ({
    ...startDraft(),
    ...details,
    date: shiftDate(dateToday(), -daysAgo - index * daysApart),
    photos: uris.map((uri) => ({ uri, path: `${randomUUID()}.jpg` })),
  }));
  const added = drafts.flatMap((draft) => draft.photos);
  await addPhotos(
    added.map(({ path }) => path),
    async () => void (await Promise.all(added.map(({ uri, path }) => photos.keep(uri, path)))),
    (db) => Promise.all(drafts.map((draft) => replaceVisit(db, visitOfDraft(draft)))),
  );
  await loadNotebook();
}
