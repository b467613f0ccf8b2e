import { coachTables } from './001/coach';
import { guidanceTables } from './001/guidance';
import { routineTables } from './001/routine';
import { scanTables } from './001/scans';
import { settingsTable } from './001/settings';

/** Entry N takes the database to format version N + 1. A released entry never changes. */
export const migrations: readonly string[] = [
  [settingsTable, scanTables, guidanceTables, routineTables, coachTables].join(''),
];
