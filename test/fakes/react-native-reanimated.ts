import { useState } from 'react';
import { View } from 'react-native';

// Reanimated's own mock loads the whole library, which takes seconds in every test file.
// phone/motion.test.tsx runs the real one.

export default { View, createAnimatedComponent: (component) => component };

export const Easing = {};
export const ReduceMotion = {};
export const useAnimatedProps = (compute) => compute();
export const useAnimatedStyle = () => ({});
export const useAnimatedRef = () => () => {};
export const useSharedValue = (value) => useState({ get: () => value, set() {} })[0];
export const withDelay = (_delay, target) => target;
export const withSpring = (target) => target;
export const withTiming = (target) => target;
