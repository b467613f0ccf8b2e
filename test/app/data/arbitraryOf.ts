import fc from 'fast-check';

import * as v from '@/types/stored/valibot';

const moments = fc
  .date({ min: new Date(2020, 0), max: new Date(2027, 0), noInvalidDate: true })
  .map((date) => date.toISOString());

// Of these, a schema gets the kinds that its own checks accept.
const CANDIDATES = {
  string: [
    fc.string({ unit: 'grapheme', minLength: 1 }),
    fc.constant(`'); DROP TABLE scans; -- {"a":[1]} “💈”`),
    fc.uuid(),
    fc.uuid().map((id) => `${id}.jpg`),
    fc.uuid().map((id) => `#${id.slice(0, 6)}`),
    moments,
    moments.map((moment) => moment.slice(0, 10)),
    moments.map((moment) => moment.slice(11, 16)),
  ],
  number: [fc.double({ min: 1e-9, max: 1, noNaN: true }), fc.nat(8), fc.nat(1000)],
};

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

function shapeOf(schema, isAccepted) {
  const { type, wrapped, entries, options, item, items, literal, key, value } = schema;
  if (type === 'nullable') return fc.option(arbitraryOf(wrapped));
  if (type === 'picklist') return fc.constantFrom(...options);
  if (type === 'literal' || type === 'null') return fc.constant(literal ?? null);
  if (type === 'boolean') return fc.boolean();
  if (type === 'record') return fc.dictionary(arbitraryOf(key), arbitraryOf(value), { maxKeys: 3 });
  if (wrapped) return arbitraryOf(wrapped);
  if (entries) return fc.record(mapValues(entries, arbitraryOf));
  if (options) return fc.oneof(...options.map(arbitraryOf));
  if (item) return fc.array(arbitraryOf(item), { maxLength: 4 });
  if (items) return fc.tuple(...items.map(arbitraryOf));
  const suits = (kind) => fc.sample(kind, { seed: 1, numRuns: 30 }).some(isAccepted);
  return fc.oneof(...CANDIDATES[type].filter(suits));
}

/** Any value that a stored schema accepts. */
export function arbitraryOf(schema) {
  const isAccepted = (value) => v.safeParse(schema, value).success;
  return shapeOf(schema, isAccepted)
    .filter(isAccepted)
    .map((value) => v.parse(schema, value));
}
