import { randomUUID } from 'expo-crypto';

import { draftOfVisit, newDraft } from '@/engine/notebook/typing';
import { services } from '@/services/chosen';
import { photoTray } from '@/services/photoPicker/photoTray';
import type { Visit, VisitDraft } from '@/types/notebook';

import { createStore } from '../createStore';
import { readOwnCard } from './card';
import { dateToday } from './notebook';

export const NEW_VISIT = 'new';

/** Unsaved changes, by visit. They outlive the form, since a browser's Back cannot be asked about. */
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
  useShrinking.setState({ isShrinking: false });
  if (!Object.values(useVisitChanges.getState()).some(Boolean)) void attempt(photoTray.discard());
}

interface Parked {
  visitId: string;
  draft: VisitDraft;
}

/** Keeps the form on disk while a picker is open, when the system may end the app. */
export async function whileParked<Result>(
  form: Parked,
  work: () => Promise<Result>,
): Promise<Result> {
  await attempt(photoTray.park(JSON.stringify(form)));
  return work().finally(() => attempt(photoTray.park(null)));
}

/** At launch: puts a parked form back and gives its visit's ID, or else clears the tray. */
export async function recoverForm(): Promise<string | null> {
  const parked = await photoTray.readParked();
  await (parked ? photoTray.park(null) : photoTray.discard());
  if (!parked) return null;
  const { visitId, draft }: Parked = JSON.parse(parked);
  changeVisit(visitId, draft);
  return visitId;
}
