import { useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { create } from 'zustand';

/** Browsers have no native driver, and warn when asked for it. */
export const NATIVE_DRIVER = { useNativeDriver: process.env.EXPO_OS !== 'web' };

export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => set(reduced));
  return false;
});

export function useAnimatedNumber(initial: number): Animated.Value {
  return useState(() => new Animated.Value(initial))[0];
}
