import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { radius, space } from '@/constants/theme';
import { weekdayOf } from '@/engine/routine/calendar';
import { EVERY_DAY, findScheduleFault } from '@/engine/routine/schedule';
import { describeSchedule, WEEKDAY_NAMES } from '@/engine/routine/wording';
import { useRoutine } from '@/state/routine/routine';
import type { Schedule } from '@/types/routine';
import { LONGEST_INTERVAL, SHORTEST_INTERVAL } from '@/types/stored/routine';

import { Tile, TileChoice } from './TileChoice';

const KINDS = {
  daily: { name: 'Every day', hint: null },
  weekdays: { name: 'Set days', hint: 'The other days leave your streak as it is.' },
  interval: { name: 'Interval', hint: 'Counted from the day you last did it.' },
};

interface FieldProps<Value> {
  value: Value;
  disabled: boolean;
  onChange: (schedule: Schedule) => void;
}

function Weekdays({ value, disabled, onChange }: FieldProps<number[]>): ReactNode {
  const toggle = (day: number): void => {
    const days = value.includes(day) ? value.filter((other) => other !== day) : [...value, day];
    onChange({ kind: 'weekdays', weekdays: days.sort() });
  };
  return (
    <Row wrap gap="xs" role="group" aria-label="Days of the week">
      {WEEKDAY_NAMES.map((name, day) => (
        <Tile
          key={name}
          role="checkbox"
          label={name}
          text={name.slice(0, 2)}
          isChosen={value.includes(day)}
          disabled={disabled}
          onPress={() => toggle(day)}
          style={styles.weekday}
        />
      ))}
    </Row>
  );
}

function Interval({ value, disabled, onChange }: FieldProps<number>): ReactNode {
  const { colors } = useTheme();
  const every = (days: number): Schedule => ({ kind: 'interval', days });
  return (
    <Row style={[styles.stepper, { backgroundColor: colors.inset }]}>
      <IconButton
        repeats
        icon="remove"
        fill="card"
        label="More often"
        disabled={disabled || value <= SHORTEST_INTERVAL}
        onPress={() => onChange(every(value - 1))}
      />
      <Text variant="control" align="center" fill aria-live="polite">
        {describeSchedule(every(value))}
      </Text>
      <IconButton
        repeats
        icon="add"
        fill="card"
        label="Less often"
        disabled={disabled || value >= LONGEST_INTERVAL}
        onPress={() => onChange(every(value + 1))}
      />
    </Row>
  );
}

export function ScheduleField({ value, ...field }: FieldProps<Schedule>): ReactNode {
  const today = useRoutine((routine) => routine.today);
  const firstOffers: Record<Schedule['kind'], Schedule> = {
    daily: EVERY_DAY,
    weekdays: { kind: 'weekdays', weekdays: [weekdayOf(today)] },
    interval: { kind: 'interval', days: 3 },
  };
  const fault = findScheduleFault(value);
  const note = fault ?? KINDS[value.kind].hint;
  return (
    <Column gap="sm">
      <TileChoice
        label="Repeat"
        looks={KINDS}
        value={value.kind}
        disabled={field.disabled}
        onChange={(kind) => kind !== value.kind && field.onChange(firstOffers[kind])}
      />
      {value.kind === 'weekdays' && <Weekdays {...field} value={value.weekdays} />}
      {value.kind === 'interval' && <Interval {...field} value={value.days} />}
      {note !== null && (
        <Text role={fault ? 'alert' : undefined} variant="caption" color={fault ? 'bad' : 'muted'}>
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: { minWidth: '12.5%' },
  stepper: { padding: space.xs, borderRadius: radius.pill },
});
