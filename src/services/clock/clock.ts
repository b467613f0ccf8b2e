import { AppState } from 'react-native';

export interface Clock {
  now(): Date;
  /** Calls back when time may have passed unseen, as when the app returns to the foreground. */
  onResume(listener: () => void): () => void;
}

export const deviceClock: Clock = {
  now: () => new Date(),
  onResume(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
