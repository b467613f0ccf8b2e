// The real library runs in the browser tests, and in phone/motion.test.tsx.
export { View as default, View as GestureHandlerRootView } from 'react-native';

export const Gesture = new Proxy({}, { get: () => () => Gesture });
export const GestureDetector = ({ children }) => children;
