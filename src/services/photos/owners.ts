import { takeTurns } from '@/engine/takeTurns';

import { query, transaction, type Database } from '../database/connection';
import { storedTables } from '../database/registry';
import { photos } from './photos';

// A photo is a file that a row names. Files cannot join a transaction, so one that is on its way in
// or out is listed in loosePhotos meanwhile. No other photo is ever deleted, short of Delete all.

type Write = (db: Database) => Promise<unknown>;

interface OwnedPhoto {
  path: string;
  owner: string;
}

// A sweep must never see the photos of rows that are not written yet.
const inTurn = takeTurns();

export function listOwnedPhotos(db: Database): Promise<OwnedPhoto[]> {
  const selects = storedTables.flatMap(({ name, photo }) =>
    photo ? `SELECT "${photo.path}" AS path, "${photo.owner}" AS owner FROM ${name}` : [],
  );
  return db.getAllAsync(selects.join(' UNION ALL '));
}

const ownedPaths = async (db: Database): Promise<string[]> =>
  (await listOwnedPhotos(db)).map(({ path }) => path);

const markLoose = (db: Database, paths: readonly string[]): Promise<unknown> =>
  db.runAsync('INSERT OR IGNORE INTO loosePhotos SELECT value FROM json_each(?)', [
    JSON.stringify(paths),
  ]);

async function removeLoosePhotos(): Promise<void> {
  const loose = await query((db) => db.getAllAsync<{ path: string }>('SELECT * FROM loosePhotos'));
  if (loose.length === 0) return;
  await photos.remove(loose.map(({ path }) => path));
  await query((db) => db.runAsync('DELETE FROM loosePhotos'));
}

/** Afterward, the loose photos are those, old or new, that no row names. */
function changeRows(write: Write, newPaths: readonly string[]): Promise<void> {
  return transaction(async (db) => {
    const before = await ownedPaths(db);
    await write(db);
    const owned = new Set(await ownedPaths(db));
    await db.runAsync('DELETE FROM loosePhotos WHERE path IN (SELECT value FROM json_each(?))', [
      JSON.stringify(newPaths),
    ]);
    await markLoose(
      db,
      [...before, ...newPaths].filter((path) => !owned.has(path)),
    );
  });
}

/** Deletes what an interrupted save, import or deletion left. */
export const sweepPhotos = (): Promise<void> => inTurn(removeLoosePhotos);

/** Stores new files, then writes the rows that name them. All of it happens, or none. */
export function addPhotos(
  paths: readonly string[],
  storeFiles: () => Promise<void>,
  write: Write,
): Promise<void> {
  return inTurn(async () => {
    try {
      await query((db) => markLoose(db, paths));
      await storeFiles();
      await changeRows(write, paths);
    } finally {
      // The next launch tries again, so this has no say in the outcome.
      await Promise.allSettled([removeLoosePhotos()]);
    }
  });
}

/** One transaction, with the new photos that its rows name. Photos that it drops are deleted. */
export function saveWithPhotos(
  stills: readonly { uri: string; path: string }[],
  write: Write,
): Promise<void> {
  const keepStills = async (): Promise<void> => {
    for (const { uri, path } of stills) await photos.keep(uri, path);
  };
  return addPhotos(
    stills.map(({ path }) => path),
    keepStills,
    write,
  );
}

/** One transaction for whatever the user deletes. The photos of its rows go too. */
export function deleteForGood(write: Write): Promise<void> {
  return inTurn(async () => {
    await changeRows(write, []);
    await removeLoosePhotos();
  });
}
