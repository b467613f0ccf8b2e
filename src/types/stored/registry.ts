import { storedBilling } from './billing';
import { storedCoach } from './coach';
import type { StoredFeature, Table } from './declare';
import { storedGuidance } from './guidance';
import { storedNotebook } from './notebook';
import { storedRoutine } from './routine';
import { storedScans } from './scans';
import type { ObjectEntries } from './valibot';

/** All that export and import cover. A feature comes after those that its rows refer to. */
export const storedFeatures: readonly StoredFeature[] = [
  storedBilling,
  storedScans,
  storedGuidance,
  storedNotebook,
  storedRoutine,
  storedCoach,
];

export const storedTables: readonly Table[] = storedFeatures.flatMap(({ tables = [] }) => tables);

export const storedSettings: ObjectEntries = Object.assign(
  {},
  ...storedFeatures.flatMap((feature) => [feature.importedSettings, feature.deviceSettings]),
);
