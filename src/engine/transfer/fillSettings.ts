import { defaultSettings, type Settings } from '@/types/settings';

type Values = Record<string, unknown>;

const isObject = (value: unknown): value is Values =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Null is an answer not given. An object that he made from nothing, such as a card, stays whole. */
function fill(own: unknown, incoming: unknown, initial: unknown): unknown {
  if (own === undefined || own === null) return incoming;
  if (!isObject(own) || !isObject(incoming) || !isObject(initial)) return own;
  return Object.fromEntries(
    Object.keys(own).map((key) => [key, own[key] ?? incoming[key] ?? null]),
  );
}

/** The settings that an import changes: those, and the parts of those, that he has not set. */
export function fillSettings(saved: Values, incoming: Values): Partial<Settings> {
  const defaults: Values = { ...defaultSettings };
  const changes = Object.entries(incoming).flatMap(([name, value]) => {
    const filled = fill(saved[name], value, defaults[name]);
    const isSame = JSON.stringify(filled) === JSON.stringify(saved[name] ?? defaults[name]);
    return isSame ? [] : [[name, filled]];
  });
  return Object.fromEntries(changes);
}
