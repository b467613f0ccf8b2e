import {
  id,
  moment,
  photoPath,
  type IncomingRows,
  type StoredFeature,
  type Table,
} from '@/types/stored/declare';
import * as v from '@/types/stored/valibot';

import { escapes } from './layout';
import { damagedData, refusal } from './refusals';

const FORMAT = 'chairnote-export';
/** Rises with each release that adds to the export. Every earlier version stays readable. */
const VERSION = 2;

const label = v.object({
  format: v.literal(FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

/** What an import takes besides the settings and tables. */
const facts = v.object({ exportedAt: moment, freeScanUsed: v.boolean() });

/** For whoever reads the file. An import works these out afresh. */
const notes = v.object({
  /** What Result shows for each scan, given the hair profile. */
  shownStyles: v.array(
    v.object({ scanId: id, haircutIds: v.array(v.string()), beardIds: v.array(v.string()) }),
  ),
  photos: v.object({ included: v.array(photoPath), missing: v.array(photoPath) }),
});

type Tables = Record<string, object[]>;

export interface OutgoingExport extends v.InferOutput<typeof facts>, v.InferOutput<typeof notes> {
  settings: object;
  tables: Tables;
}

export interface IncomingExport extends v.InferOutput<typeof facts> {
  /** Only those that an import may bring. */
  settings: Record<string, unknown>;
  rowsOf: IncomingRows;
}

export const rowsIn = (tables: Tables): IncomingRows =>
  (({ name }) => tables[name] ?? []) as IncomingRows;

/** The text of chairnote.json. */
export function writeExport({ settings, tables, ...rest }: OutgoingExport): string {
  const head = { format: FORMAT, version: VERSION, ...v.parse(facts, rest) };
  return JSON.stringify({ ...head, settings, ...tables, ...v.parse(notes, rest) }, null, 2);
}

function parseJson(text: string): unknown {
  try {
    // Windows editors add a byte order mark.
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    throw damagedData();
  }
}

function checked<Schema extends v.GenericSchema>(
  schema: Schema,
  json: unknown,
): v.InferOutput<Schema> {
  const read = v.safeParse(schema, json, { abortEarly: true });
  if (read.success) return read.output;
  const [{ input, path }] = read.issues;
  if (typeof input === 'string' && escapes(input)) throw refusal('escapes');
  throw damagedData(path?.map(({ key }) => key).join('.'));
}

/** Checks all of chairnote.json, and refuses with the cause. */
export function readExport(text: string, features: readonly StoredFeature[]): IncomingExport {
  const json = parseJson(text);
  if (!v.safeParse(v.object({ format: label.entries.format }), json).success)
    throw refusal('foreign');
  const { version } = checked(label, json);
  if (version > VERSION) throw refusal('newer');

  const listOf = ({ name, columns }: Table) => [name, v.array(v.object(columns))] as const;
  const lists = features
    .flatMap(({ tables = [] }) => tables)
    .filter(({ since = 1 }) => since <= version)
    .map(listOf);
  const rowsOf = rowsIn(checked(v.object(Object.fromEntries(lists)), json));
  if (features.some(({ isWhole }) => isWhole?.(rowsOf) === false)) throw damagedData();

  const importable = Object.assign({}, ...features.map((feature) => feature.importedSettings));
  const settings = v.partial(v.object<v.ObjectEntries>(importable));
  return { ...checked(v.object({ ...facts.entries, settings }), json), rowsOf };
}
