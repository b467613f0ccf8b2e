import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Unlike Reanimated's hook, this follows a change to the setting while the app runs. */
export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => set(reduced));
  return false;
});
