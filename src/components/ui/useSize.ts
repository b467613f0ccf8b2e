import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, which is zero until the handler has been given to its onLayout. */
export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)];
}
