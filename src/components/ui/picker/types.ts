import type { StyleProp, ViewStyle } from 'react-native';

export interface PickerProps {
  /** A time is HH:mm on the 24-hour clock, and a date is YYYY-MM-DD. */
  mode: 'time' | 'date';
  label: string;
  value: string | null;
  /** A browser's field can be emptied, which gives null, or left half typed, which gives "". */
  onChange: (value: string | null) => void;
  /** The value in words, or what stands for none. A browser writes its own. */
  shown: string;
  /** Where a phone's picker starts when there is no value. */
  startsAt: string;
  /** A browser lets a date outside these be typed, so check it before saving. */
  min?: string;
  max?: string;
  disabled?: boolean;
}

export interface PickerInputProps extends PickerProps {
  boxStyle: StyleProp<ViewStyle>;
}
