import { BeyondRepair } from '@/engine/recovery/damage';
import { fillSettings } from '@/engine/transfer/fillSettings';
import { readExport, type IncomingExport } from '@/engine/transfer/format';
import { advance, partOf, type Job } from '@/engine/transfer/job';
import { LIMITS, refusal } from '@/engine/transfer/refusals';
import { counted, PHOTOS, SETTINGS, tallyOf, type Tally } from '@/engine/transfer/tally';
import { services } from '@/services/chosen';
import { destroyDatabase } from '@/services/database/connection';
import { clearStamp, setStamp } from '@/services/database/stamps';
import { mergeExport, photosOf } from '@/services/database/transfer';
import { addPhotos, ownedPaths, photosNotHere } from '@/services/photos/owners';
import { archive } from '@/services/transfer/archive';
import { discardLeftovers } from '@/services/transfer/leftovers';
import { pickFile } from '@/services/transfer/pickFile';
import type { OpenedArchive } from '@/services/transfer/types';
import { storedFeatures, storedTables } from '@/types/stored/registry';

import { createStore } from '../createStore';
import { relaunch, useLaunch } from '../launch';
import { useSettings } from '../settings';
import { showToast } from '../toast';

/** An export that he has picked, and that has passed every check. */
export interface ChosenExport {
  fileName: string;
  exportedAt: string;
  holds: Tally;
  /** Photos that its rows name, and that neither it nor this device has. */
  absentPhotos: number;
  /** Adds all of it, or none. */
  merge(job: Job): Promise<void>;
}

export interface Imported {
  added: Tally;
  /** Photos of a haircut that has as many as it can hold. */
  unplacedPhotos: number;
}

/** The last import. It is kept here because the app relaunches around its screen. */
export const useImported = createStore<{ last: Imported | null }>({ last: null });

async function addToDevice(
  incoming: IncomingExport,
  zip: OpenedArchive,
  job: Job,
): Promise<Imported> {
  let newPaths: string[] = [];
  const imported: Imported = { added: [], unplacedPhotos: 0 };
  const keepPhotos = (paths: string[]): Promise<void> => {
    newPaths = paths;
    return zip.keepPhotos(paths, partOf(job, 0, 0.85));
  };
  await addPhotos(photosOf(incoming.rowsOf).filter(zip.hasPhoto), keepPhotos, async (db) => {
    const rows = await mergeExport(db, incoming, services.clock.now());
    const owned = new Set(await ownedPaths(db));
    const placed = newPaths.filter((path) => owned.has(path)).length;
    imported.added = [...rows, ...counted(placed, PHOTOS)];
    imported.unplacedPhotos = newPaths.length - placed;
    await clearStamp(db, 'isNew');
    // The spare copy has none of this, however recent it is.
    await clearStamp(db, 'copiedAt');
    await setStamp(db, 'onboardingDone');
    if (incoming.freeScanUsed) await setStamp(db, 'freeScanUsed');
    if (imported.added.length > 0) await setStamp(db, 'hasImported');
    advance(job, 1);
  });
  return imported;
}

async function merge(incoming: IncomingExport, zip: OpenedArchive, job: Job): Promise<void> {
  const isRescue = useLaunch.getState().error instanceof BeyondRepair;
  if (isRescue) await destroyDatabase();
  const last = await addToDevice(incoming, zip, job);
  // Permission to remind him does not come along from the other phone.
  const { remindersEnabled, remindersOffReason } = useSettings.getState();
  if (incoming.settings.remindersEnabled && !remindersEnabled && !remindersOffReason)
    await Promise.allSettled([services.reminders?.requestPermission()]);
  const relaunching = relaunch();
  if (isRescue) showToast('Your export was imported.');
  else useImported.setState({ last });
  await relaunching;
}

/** Lets him pick a file, and checks it without changing anything. Null if he picks none. */
export async function chooseExport(): Promise<ChosenExport | null> {
  const picked = await pickFile();
  if (!picked) return null;
  if ((picked.size ?? 0) > LIMITS.whole) throw refusal('tooLarge');
  const zip = await archive.open(picked);
  const incoming = readExport(zip.json, storedFeatures);
  const named = photosOf(incoming.rowsOf);
  return {
    fileName: picked.name,
    exportedAt: incoming.exportedAt,
    holds: [
      ...tallyOf(storedTables, (table) => incoming.rowsOf(table).length),
      ...counted(Object.keys(fillSettings({}, incoming.settings)).length, SETTINGS),
      ...counted(named.filter(zip.hasPhoto).length, PHOTOS),
    ],
    absentPhotos: (await photosNotHere(named)).filter((path) => !zip.hasPhoto(path)).length,
    merge: (job) => merge(incoming, zip, job),
  };
}

/** Forgets the import and the copy of its file, unless the screen is only gone for the relaunch. */
export function leaveImport(): void {
  if (useLaunch.getState().phase === 'opening') return;
  useImported.setState({ last: null });
  // The next launch tries again.
  discardLeftovers().catch(() => undefined);
}
