import { isDamage } from '@/engine/recovery/damage';
import { takeTurns } from '@/engine/takeTurns';
import { services } from '@/services/chosen';
import { storedTables } from '@/types/stored/registry';

import {
  dropSpareCopy,
  query,
  renewSpareCopy,
  transaction,
  transactionEvenIfFull,
  type Database,
} from '../database/connection';
import { photos } from './photos';

// A photo is a file that a row names. Files cannot join a transaction, so one that is on its way in
// or out is listed in loosePhotos meanwhile. No other photo is ever deleted, short of Delete all.

type Write = (db: Database) => Promise<unknown>;

// A sweep must never see the photos of rows that are not written yet.
const inTurn = takeTurns();

const selectPaths = async (db: Database, sql: string): Promise<string[]> =>
  (await db.getAllAsync<{ path: string }>(sql)).map(({ path }) => path);

const OWNED = storedTables
  .flatMap(({ name, photo }) => (photo ? `SELECT "${photo.path}" AS path FROM ${name}` : []))
  .join(' UNION ALL ');

export const ownedPaths = (db: Database): Promise<string[]> => selectPaths(db, OWNED);

const loosePaths = (db: Database): Promise<string[]> =>
  selectPaths(db, 'SELECT * FROM loosePhotos');

const markLoose = (db: Database, paths: readonly string[]): Promise<unknown> =>
  db.runAsync('INSERT OR IGNORE INTO loosePhotos SELECT value FROM json_each(?)', [
    JSON.stringify(paths),
  ]);

async function removeLoosePhotos(): Promise<void> {
  const loose = await query(loosePaths);
  if (loose.length === 0) return;
  await photos.remove(loose);
  await transactionEvenIfFull((db) => db.runAsync('DELETE FROM loosePhotos'));
}

// The next launch tries again, so this has no say in whether a change succeeded.
const tidy = (): Promise<unknown> => Promise.allSettled([removeLoosePhotos()]);

/** Afterward, the loose photos are those, old or new, that no row names. */
function trackingPhotos(write: Write): Write {
  return async (db) => {
    // As one text, since reading a row for each photo would slow every save as the years pass.
    const before = await db.getFirstAsync<{ paths: string }>(
      `SELECT json_group_array(path) AS paths FROM (${OWNED})`,
    );
    await write(db);
    await db.runAsync(`DELETE FROM loosePhotos WHERE path IN (${OWNED})`);
    await db.runAsync(
      `INSERT OR IGNORE INTO loosePhotos SELECT value FROM json_each(?) WHERE value NOT IN (${OWNED})`,
      [before?.paths ?? '[]'],
    );
  };
}

export async function photosNotHere(paths: readonly string[]): Promise<string[]> {
  const here = new Set(paths.length > 0 ? await photos.list() : []);
  return paths.filter((path) => !here.has(path));
}

/** Whether there are photos that the database knows nothing of. */
export function hasStrayPhotos(): Promise<boolean> {
  return inTurn(async () => {
    const files = await photos.list();
    if (files.length === 0) return false;
    const known = new Set([...(await query(ownedPaths)), ...(await query(loosePaths))]);
    return files.some((path) => !known.has(path));
  });
}

/** Deletes what an interrupted save, import or deletion left. */
export const sweepPhotos = (): Promise<void> => inTurn(removeLoosePhotos);

/** Stores the files that are not here yet, then writes their rows. All of it happens, or none. */
export function addPhotos(
  paths: readonly string[],
  storeFiles: (newPaths: string[]) => Promise<void>,
  write: Write,
): Promise<void> {
  return inTurn(async () => {
    // Half a file from an earlier try must not pass for a photo that is here.
    await removeLoosePhotos();
    const newPaths = await photosNotHere(paths);
    try {
      await query((db) => markLoose(db, newPaths));
      await storeFiles(newPaths);
      await transaction(trackingPhotos(write));
    } finally {
      await tidy();
    }
  });
}

/** One transaction, with the new photos that its rows name. Photos that it drops are deleted. */
export function saveWithPhotos(
  stills: readonly { uri: string; path: string }[],
  write: Write,
): Promise<void> {
  const keepStills = async (newPaths: string[]): Promise<void> => {
    for (const { uri, path } of stills) if (newPaths.includes(path)) await photos.keep(uri, path);
  };
  return addPhotos(
    stills.map(({ path }) => path),
    keepStills,
    write,
  );
}

/** One transaction for whatever the user deletes. It goes from the photos and the spare copy too. */
export function deleteForGood(write: Write): Promise<void> {
  return inTurn(async () => {
    await transactionEvenIfFull(trackingPhotos(write));
    await tidy();
    await renewSpareCopy(services.clock.now()).catch((error: unknown) => {
      if (isDamage(error)) throw error;
      return dropSpareCopy();
    });
  });
}
