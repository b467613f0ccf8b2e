import type { RowOf, SettingsOf } from './stored/declare';
import type { storedNotebook, visitsTable } from './stored/notebook';

export type NotebookSettings = SettingsOf<typeof storedNotebook>;

export const defaultNotebookSettings: NotebookSettings = {
  card: null,
  growthStart: null,
  daysBetweenCuts: null,
};

export type OwnCard = NonNullable<NotebookSettings['card']>;
export type GrowthStart = NonNullable<NotebookSettings['growthStart']>;

/** A haircut, a beard trim or both, with the paths of its photos in order. */
export type Visit = RowOf<typeof visitsTable> & { photos: string[] };
export type VisitKind = Visit['kind'];

export type PhotoSource = 'camera' | 'library';

export interface DraftPhoto {
  path: string;
  /** Where it waits, until the visit is saved. */
  uri?: string;
}

/** A visit as it stands in the form, with its text as typed. */
export interface VisitDraft extends Omit<Visit, 'photos'> {
  photos: DraftPhoto[];
  /** Off when he had something other than what the card says. */
  followedCard: boolean;
}
