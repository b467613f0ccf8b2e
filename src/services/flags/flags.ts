import AsyncStorage from '@react-native-async-storage/async-storage';

export const NO_FLAGS = {
  onboardingDone: false,
  freeScanUsed: false,
  /** An import has added something, which stays readable without Pro. */
  hasImported: false,
  erasing: false,
};

export type Flags = typeof NO_FLAGS;
export type FlagName = keyof Flags;

export const FLAG_NAMES = Object.keys(NO_FLAGS) as FlagName[];

export async function readFlags(): Promise<Flags> {
  const stored = await AsyncStorage.multiGet(FLAG_NAMES);
  return {
    ...NO_FLAGS,
    ...Object.fromEntries(stored.map(([name, value]) => [name, value !== null])),
  };
}

export const writeFlag = (name: FlagName): Promise<void> => AsyncStorage.setItem(name, 'true');

export const clearFlags = (): Promise<void> => AsyncStorage.multiRemove(FLAG_NAMES);
