import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { Touchable } from '../Touchable';
import type { PickerInputProps } from './types';

/** Android's picker is a dialog that answers once. That of iOS opens in the page. */
const IS_DIALOG = Platform.OS === 'android';
const IOS_DISPLAY = { time: 'spinner', date: 'inline' } as const;

// The picker works in UTC, since after a flight Hermes and the phone disagree on local time.
const toDate = (value: string): Date =>
  new Date(value.includes(':') ? `2000-01-01T${value}Z` : value);

export function PickerInput(props: PickerInputProps): ReactNode {
  const { mode, label, value, shown, startsAt, min, max, disabled, boxStyle, onChange } = props;
  const { colors, scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  // Android resets its open dialog whenever a handler changes, so these stay the same.
  const latestOnChange = useRef(onChange);
  useEffect(() => void (latestOnChange.current = onChange));
  const close = useCallback(() => setIsOpen(false), []);
  const pick = useCallback(
    (_event: unknown, date: Date): void => {
      const iso = date.toISOString();
      if (IS_DIALOG) close();
      latestOnChange.current(mode === 'time' ? iso.slice(11, 16) : iso.slice(0, 10));
    },
    [close, mode],
  );

  const isShown = isOpen && !disabled && (IS_DIALOG || value !== null);
  const toggle = (): void => {
    Keyboard.dismiss();
    // What an open iOS picker shows is chosen, though it reports nothing until it is moved.
    if (!IS_DIALOG && value === null) onChange(startsAt);
    setIsOpen(!isShown);
  };
  return (
    <>
      <Touchable
        label={`${label}: ${shown}`}
        aria-expanded={isShown}
        disabled={disabled}
        onPress={toggle}
        style={boxStyle}
      >
        <Text variant="field" fill color={value ? 'text' : 'muted'}>
          {shown}
        </Text>
        <Icon name={mode === 'time' ? 'time-outline' : 'calendar-outline'} />
      </Touchable>
      {isShown && (
        <DateTimePicker
          testID="picker"
          mode={mode}
          display={IS_DIALOG ? 'default' : IOS_DISPLAY[mode]}
          timeZoneName="GMT"
          value={toDate(value ?? startsAt)}
          minimumDate={min ? toDate(min) : undefined}
          maximumDate={max ? toDate(max) : undefined}
          themeVariant={scheme}
          accentColor={colors.accent}
          onValueChange={pick}
          onDismiss={close}
          style={{ alignSelf: 'center' }}
        />
      )}
    </>
  );
}
