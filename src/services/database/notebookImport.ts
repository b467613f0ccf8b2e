import type { IncomingRows } from '@/types/stored/declare';
import { PHOTO_POSITIONS, visitPhotosTable, visitsTable } from '@/types/stored/notebook';

import type { Database } from './connection';
import { insertNewRows, selectRows } from './rows';

/** Adds another phone's visits. A photo whose place is taken here gets a free one, if there is one. */
export async function mergeNotebook(db: Database, rowsOf: IncomingRows): Promise<void> {
  await insertNewRows(db, visitsTable, rowsOf(visitsTable));
  await insertNewRows(db, visitPhotosTable, rowsOf(visitPhotosTable));

  const placed = new Set((await selectRows(db, visitPhotosTable)).map(({ path }) => path));
  const displaced = rowsOf(visitPhotosTable).filter(({ path }) => !placed.has(path));
  // A path is unique, so each photo stays in the first place that takes it.
  const tries = displaced.flatMap((photo) =>
    PHOTO_POSITIONS.map((position) => ({ ...photo, position })),
  );
  await insertNewRows(db, visitPhotosTable, tries);
}
