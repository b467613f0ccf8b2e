import { useEffect, useRef, type ReactNode, type SyntheticEvent } from 'react';
import { View } from 'react-native';

import { radius, space, typeScale } from '@/constants/theme';

import { useTheme } from '../theme';
import type { PickerInputProps } from './types';

export function PickerInput(props: PickerInputProps): ReactNode {
  const { mode, label, value, min, max, disabled, boxStyle, onChange } = props;
  const { colors, scheme } = useTheme();
  const input = useRef<HTMLInputElement>(null);
  // To React a half-typed field is already empty, so it would not clear one.
  useEffect(() => {
    if (value === null && input.current) input.current.value = '';
  }, [value]);

  const report = ({ currentTarget: field }: SyntheticEvent<HTMLInputElement>): void => {
    const typed = field.validity.badInput ? '' : field.value || null;
    if (typed !== value) onChange(typed);
  };
  return (
    <View style={boxStyle}>
      <input
        ref={input}
        type={mode}
        aria-label={label}
        value={value ?? ''}
        min={min}
        max={max}
        disabled={disabled}
        onChange={report}
        // A field that is being filled in fires no change until it is whole.
        onKeyUp={report}
        style={{
          ...typeScale.field,
          flex: 1,
          minWidth: 0,
          // It covers the box's padding, so that its focus ring follows the box.
          margin: `-${space.md}px -${space.lg}px`,
          padding: `${space.md}px ${space.lg}px`,
          alignSelf: 'stretch',
          border: 0,
          borderRadius: radius.control,
          outlineColor: 'inherit',
          fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif',
          background: 'none',
          color: value === null ? colors.muted : colors.text,
          colorScheme: scheme,
        }}
      />
    </View>
  );
}
