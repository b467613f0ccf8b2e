import { coachTables } from './001/coach';
import { guidanceTables } from './001/guidance';
import { routineTables } from './001/routine';
import { scanTables } from './001/scans';
import { settingsTable } from './001/settings';
import { coachChanges } from './002/coach';
import { notebookChanges } from './002/notebook';
import { routineChanges } from './002/routine';
import { scanChanges } from './002/scans';
import { storageChanges } from './002/storage';

/** Entry N takes the database to format version N + 1. A released entry never changes. */
export const migrations: readonly string[] = [
  [settingsTable, scanTables, guidanceTables, routineTables, coachTables].join(''),
  [scanChanges, routineChanges, coachChanges, notebookChanges, storageChanges].join(''),
];
