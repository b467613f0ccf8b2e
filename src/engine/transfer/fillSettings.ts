import { defaultSettings, type Settings } from '@/types/settings';
import { storedFeatures } from '@/types/stored/registry';

type Values = Record<string, unknown>;

const isObject = (value: unknown): value is Values =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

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
  const isOwn = (name: string): boolean => !isSame(saved[name] ?? defaults[name], defaults[name]);
  const closed = storedFeatures.flatMap(({ linkedSettings = [] }) =>
    linkedSettings.some(isOwn) ? linkedSettings : [],
  );
  const changes = Object.entries(incoming)
    .map(([name, value]) => [name, fill(saved[name], value, defaults[name])] as const)
    .filter(
      ([name, filled]) => !closed.includes(name) && !isSame(filled, saved[name] ?? defaults[name]),
    );
  return Object.fromEntries(changes);
}
