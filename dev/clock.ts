import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceClock, type Clock } from '@/services/clock/clock';

interface ClockOffsets {
  /** Time skipped for everyone, the store included. */
  skipped: number;
  /** How far the device's clock is set from the store's. */
  deviceError: number;
}

const NO_OFFSETS: ClockOffsets = { skipped: 0, deviceError: 0 };

const listeners = new Set<() => void>();

/** Does what a return to the foreground does. */
export const resumeApp = (): void => [...listeners].forEach((listener) => listener());

export const useClockOffsets = create<ClockOffsets>()(
  persist(() => NO_OFFSETS, {
    name: 'practiceClock',
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => resumeApp,
  }),
);

export const storeTime = (): number =>
  deviceClock.now().getTime() + useClockOffsets.getState().skipped;

export const practiceClock: Clock = {
  now: () => new Date(storeTime() + useClockOffsets.getState().deviceError),
  onResume(listener) {
    listeners.add(listener);
    const stopListening = deviceClock.onResume(listener);
    return () => {
      listeners.delete(listener);
      stopListening();
    };
  },
};

function shift(offset: keyof ClockOffsets, milliseconds: number): void {
  useClockOffsets.setState((offsets) => ({ [offset]: offsets[offset] + milliseconds }));
  resumeApp();
}

export const skipTime = (milliseconds: number): void => shift('skipped', milliseconds);
export const turnDeviceClock = (milliseconds: number): void => shift('deviceError', milliseconds);
export const resetClock = (): void => void useClockOffsets.setState(NO_OFFSETS);
