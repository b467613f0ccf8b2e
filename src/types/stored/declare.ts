import * as v from './valibot';

type Output<Entries extends v.ObjectEntries> = v.InferOutput<v.ObjectSchema<Entries, undefined>>;

/**
 * A table, whose rows are also a list in the export under the same name. An object or a list is
 * stored as JSON. A column that an earlier format lacks needs a default, as its migration gives.
 */
export interface Table<Columns extends v.ObjectEntries = v.ObjectEntries> {
  name: string;
  columns: Columns;
  /** The export format that first had it, if not 1. */
  since?: number;
  /** Columns that mean nothing on another device, and are left out of the export. */
  deviceColumns?: readonly string[];
  /** The export's order, if not the order of writing. */
  orderBy?: string;
  /** How the Import screen counts its rows, if it does. */
  noun?: readonly [one: string, many: string];
  /** The columns that hold a photo's path, and the ID of what the photo belongs to. */
  photo?: { path: string; owner: string };
}

export type RowOf<Declared extends Table> = Output<Declared['columns']>;

/** An export's checked rows of any table. */
export type IncomingRows = <Declared extends Table>(table: Declared) => RowOf<Declared>[];

/** All that one feature stores. */
export interface StoredFeature {
  /** A table comes after those that it refers to. */
  tables?: readonly Table[];
  /** An import fills in whatever the user has not set here. */
  importedSettings?: v.ObjectEntries;
  /** Settings that make one thing together. If he has set any, an import brings none. */
  linkedSettings?: readonly string[];
  /** These are exported, and never imported. */
  deviceSettings?: v.ObjectEntries;
  /** What an export's rows must satisfy together, beyond the database's own constraints. */
  isWhole?: (rowsOf: IncomingRows) => boolean;
}

export type SettingsOf<Feature> = (Feature extends { importedSettings: v.ObjectEntries }
  ? Output<Feature['importedSettings']>
  : unknown) &
  (Feature extends { deviceSettings: v.ObjectEntries }
    ? Output<Feature['deviceSettings']>
    : unknown);

const isRealDate = (iso: string): boolean =>
  new Date(iso).toJSON()?.slice(0, 10) === iso.slice(0, 10);

export const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const figure = v.pipe(v.number(), v.finite());
export const wholeNumber = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2 ** 31 - 1));
/** ISO 8601 in UTC, as `toISOString` writes it, so that moments sort as text. */
export const moment = v.pipe(
  v.string(),
  v.check((iso) => /^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(iso) && isRealDate(iso)),
  v.transform((iso) => new Date(iso).toISOString()),
);
/** A local calendar date, as YYYY-MM-DD. */
export const dateKey = v.pipe(
  v.string(),
  v.check((date) => date.length === 10 && isRealDate(date)),
);
/** A local time on the 24-hour clock, as HH:mm. */
export const clockTime = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
/** A name in the photo folder. It is relative because the sandbox moves when iOS updates an app. */
export const photoPath = v.pipe(v.string(), v.regex(/^[\w-]{1,120}\.jpg$/));
