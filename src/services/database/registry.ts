import { storedBilling } from '@/types/stored/billing';
import { storedCoach } from '@/types/stored/coach';
import type { IncomingRows, StoredFeature, Table } from '@/types/stored/declare';
import { storedGuidance } from '@/types/stored/guidance';
import { storedRoutine } from '@/types/stored/routine';
import { storedScans } from '@/types/stored/scans';
import type { ObjectEntries } from '@/types/stored/valibot';

import type { Database } from './connection';
import { mergeRoutine } from './routineImport';
import { mergeScans } from './scans';

interface RegisteredFeature extends StoredFeature {
  /** Brings in an export's rows, where adding those with new keys is not enough. */
  merge?: (db: Database, rowsOf: IncomingRows, exportedAt: string) => Promise<void>;
}

/** All that export and import cover. A feature comes after those that its rows refer to. */
export const storedFeatures: readonly RegisteredFeature[] = [
  storedBilling,
  { ...storedScans, merge: mergeScans },
  storedGuidance,
  { ...storedRoutine, merge: mergeRoutine },
  storedCoach,
];

export const storedTables: readonly Table[] = storedFeatures.flatMap(({ tables = [] }) => tables);

export const storedSettings: ObjectEntries = Object.assign(
  {},
  ...storedFeatures.flatMap((feature) => [feature.importedSettings, feature.deviceSettings]),
);
