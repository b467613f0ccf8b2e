import type { ReactNode } from 'react';
import type {
  PressableProps,
  ScrollView,
  ScrollViewProps,
  StyleProp,
  ViewStyle,
} from 'react-native';

import type { Entrance } from './entrances';

// Each part in this folder runs on Reanimated's UI thread. Its .web twin uses CSS, which keeps
// Reanimated out of the browser's first download.

export interface SpringPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface EnteringProps {
  entrance: Entrance;
  /** In milliseconds. */
  delay: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface StrokeProps {
  d: string;
  length: number;
  /** How much of it is drawn, from 0 to 1. */
  share: number;
  /** The share that it starts from when it is mounted. */
  from: number;
  /** In milliseconds, at a steady pace. */
  duration: number;
  stroke: string;
  strokeWidth: number;
}

export interface KeyboardPageProps extends ScrollViewProps {
  ref: (page: ScrollView | null) => void;
  footer: ReactNode;
  /** The padding that keeps the page clear of the home bar, which the keyboard covers. */
  homeBar: number;
}

export interface PullDownProps {
  header: ReactNode;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
