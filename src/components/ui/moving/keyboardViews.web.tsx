import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import type { KeyboardPageProps } from './types';

// A browser resizes the page for its keyboard.

export function AboveKeyboard(props: ViewProps): ReactNode {
  return <View {...props} />;
}

export function KeyboardPage({ footer, homeBar: _, ...scroll }: KeyboardPageProps): ReactNode {
  return (
    <>
      <ScrollView {...scroll} />
      {footer}
    </>
  );
}
