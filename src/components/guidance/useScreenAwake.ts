import { useKeepAwake } from 'expo-keep-awake';

/** A browser may refuse the lock, and then there is none to release. */
export const useScreenAwake = (): void =>
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
