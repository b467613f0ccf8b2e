import type { HardwareKeyboard } from './types';

/** On a phone, the system handles the keys and the focus. */
export const keyboard: HardwareKeyboard = {
  controlProps: {},
  invertedListProps: {},
  coveredProps: {},
  restoreFocus: () => {},
};
