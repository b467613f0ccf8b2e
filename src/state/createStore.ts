import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resets: (() => void)[] = [];

/** A store that Delete all returns to its first state. Its actions are plain functions beside it. */
export function createStore<State extends object>(initial: State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initial);
  resets.push(() => store.setState(initial, true));
  return store;
}

export function resetStores(): void {
  resets.forEach((reset) => reset());
}
