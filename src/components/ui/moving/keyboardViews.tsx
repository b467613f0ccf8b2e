import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { space } from '@/constants/theme';

import { useSize } from '../useSize';
import type { KeyboardPageProps } from './types';

/** Shrinks, in step with the keyboard, to the room that is left above it. */
export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}

/** A page whose footer rides on the keyboard, and which scrolls the focused field clear of both. */
export function KeyboardPage({ footer, homeBar, ...scroll }: KeyboardPageProps): ReactNode {
  const [{ height }, onLayout] = useSize();
  return (
    <>
      <KeyboardAwareScrollView
        // A field's error is shown below it.
        bottomOffset={Math.max(0, height - homeBar) + space.hero}
        extraKeyboardSpace={-homeBar}
        {...scroll}
      />
      <KeyboardStickyView offset={{ opened: homeBar }} onLayout={onLayout}>
        {footer}
      </KeyboardStickyView>
    </>
  );
}
