import { NO_FLAGS, readFlags, writeFlag, type FlagName } from '@/services/flags/flags';

import { createStore } from './createStore';

export const useFlags = createStore(NO_FLAGS);

export async function loadFlags(): Promise<void> {
  useFlags.setState(await readFlags());
}

export function raiseFlag(name: FlagName): Promise<void> {
  useFlags.setState({ [name]: true });
  return writeFlag(name);
}
