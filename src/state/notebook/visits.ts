import { Refusal } from '@/engine/failure';
import { isOtherCut } from '@/engine/notebook/ownCard';
import { findVisitFaults, visitOfDraft } from '@/engine/notebook/typing';
import {
  deleteVisitRows,
  listVisits,
  readReference,
  readVisit,
  replaceVisit,
} from '@/services/database/notebook';
import { deleteForGood, saveWithPhotos } from '@/services/photos/owners';
import { photos } from '@/services/photos/photos';
import type { BarberCard } from '@/types/barberCard';
import type { Visit, VisitDraft } from '@/types/notebook';

import { requireAccess } from '../access';
import { offerReminders } from '../routine/reminders';
import { saveSettings } from '../settings';
import { showToast } from '../toast';
import { useLoaded, type Loaded } from '../useLoaded';
import { useShrinking } from './drafts';
import { dateToday, loadNotebook, useNotebook } from './notebook';

const useRevision = (): number => useNotebook(({ revision }) => revision);

export const useVisit = (id: string): Loaded<Visit | null> =>
  useLoaded(readVisit, id, useRevision());

/** The newest visits. Raise the limit to page. */
export const useVisitList = (limit: number): Loaded<Visit[]> =>
  useLoaded(listVisits, limit, useRevision());

/** An import may have come without them. */
async function withPresentPhotos(visit: Visit): Promise<Visit> {
  const found = await Promise.all(visit.photos.map(photos.locate));
  return { ...visit, photos: visit.photos.filter((_, index) => found[index]) };
}

async function readReferences(order: BarberCard | undefined): Promise<Visit[]> {
  const [cut, trim] = await Promise.all([
    readReference('haircut', order?.haircut?.styleId ?? null),
    readReference('beard', order?.beard?.styleId ?? null),
  ]);
  // Photos of both would show a haircut too, which may not be the one on the card.
  const showsBeard = trim?.kind === 'beard' || (!order?.haircut && !cut);
  const fitting = [cut && !isOtherCut(cut, order) && cut, showsBeard && trim].flatMap(
    (visit) => visit || [],
  );
  return (await Promise.all(fitting.map(withPresentPhotos))).filter((visit) => visit.photos.length);
}

/** The visits whose photos belong on this card: at most a haircut and a trim. */
export const useReferences = (order: BarberCard | undefined): Visit[] =>
  useLoaded(readReferences, order, useRevision()) ?? [];

export async function saveVisit(draft: VisitDraft): Promise<void> {
  requireAccess('editNotebook');
  const fault = Object.values(findVisitFaults(draft, dateToday())).find(Boolean);
  if (fault) throw new Refusal(fault);
  if (useShrinking.getState().isShrinking)
    throw new Refusal('A photo is still being added. Save again in a moment.');
  const added = draft.photos.flatMap(({ path, uri }) => (uri ? { path, uri } : []));
  await saveWithPhotos(added, (db) => replaceVisit(db, visitOfDraft(draft)));
  await loadNotebook();
}

/** A new visit. A haircut brings a reminder for the next, unless he has turned reminders off. */
export async function logVisit(draft: VisitDraft): Promise<void> {
  await saveVisit(draft);
  showToast('Logged. It is in History.');
  if (draft.kind !== 'beard') offerReminders();
}

export async function deleteVisit(id: string): Promise<void> {
  await deleteForGood((db) => deleteVisitRows(db, id));
  await loadNotebook();
}

export async function setDaysBetweenCuts(daysBetweenCuts: number | null): Promise<void> {
  requireAccess('editNotebook');
  await saveSettings({ daysBetweenCuts });
}
