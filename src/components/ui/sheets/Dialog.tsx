import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SheetProps } from './openSheets';

/** Keeps a screen reader inside the sheet, and closes it on VoiceOver's escape gesture. */
export function Dialog({ onClose, children }: SheetProps): ReactNode {
  return (
    <View
      aria-modal
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
