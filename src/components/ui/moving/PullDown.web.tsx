import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PullDownProps } from './types';

/** In a browser, a sheet closes by its button, its backdrop, Escape or Back. */
export function PullDown({ header, style, children }: PullDownProps): ReactNode {
  return (
    <View style={style}>
      {header}
      {children}
    </View>
  );
}
