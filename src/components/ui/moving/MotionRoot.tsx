import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

export function MotionRoot({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      {/* Preloading would spend the launch on a keyboard that most visits never open. */}
      <KeyboardProvider preload={false}>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
