import { randomUUID } from 'expo-crypto';

import { takeTurns } from '@/engine/takeTurns';

import { secureStorage } from './secureStorage';

const KEY = 'anonId';

// A delete must never slip between the read and the write that make an ID.
const inTurn = takeTurns();

/** The stored ID, made now if there is none. */
export function ensureAnonymousId(): Promise<string> {
  return inTurn(async () => {
    const stored = await secureStorage.read(KEY);
    if (stored) return stored;
    const id = randomUUID();
    await secureStorage.write(KEY, id);
    return id;
  });
}

export const deleteAnonymousId = (): Promise<void> => inTurn(() => secureStorage.remove(KEY));
