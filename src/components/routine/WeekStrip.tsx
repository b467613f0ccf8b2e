import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Ring } from '@/components/ui/Ring';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Tick, TICK_SIZE } from '@/components/ui/Tick';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, TOUCH_TARGET } from '@/constants/theme';
import { isComplete, wasOutOfReach } from '@/engine/routine/days';
import { describeDay, weekdayName } from '@/engine/routine/wording';
import { useRoutine } from '@/state/routine/routine';
import type { DateKey, RoutineDay } from '@/types/routine';

import { DaySheet } from './DaySheet';
import { RestMark } from './RestMark';

function DaySign({ day }: { day: RoutineDay }): ReactNode {
  if (isComplete(day)) return <Tick isDone />;
  if (day.total === 0) return <RestMark />;
  if (day.done === 0 && wasOutOfReach(day))
    return <RestMark icon={day.excuse === 'travel' ? 'airplane' : 'pause'} />;
  return <Ring share={day.done / day.total} size={TICK_SIZE} />;
}

/** The last seven days. A tap opens one, to put it right. */
export function WeekStrip(): ReactNode {
  const { colors } = useTheme();
  const { week, today } = useRoutine();
  const [opened, setOpened] = useState<DateKey | null>(null);
  return (
    <Row style={styles.strip}>
      {week.map((day) => (
        <Column key={day.date} fill>
          <Touchable
            label={describeDay(day)}
            onPress={() => setOpened(day.date)}
            style={styles.day}
          >
            <DaySign day={day} />
          </Touchable>
          <View
            aria-hidden
            style={[styles.letter, day.date === today && { backgroundColor: colors.accentWash }]}
          >
            <Text variant="tiny" color={day.date === today ? 'text' : 'muted'} align="center">
              {weekdayName(day.date).charAt(0)}
            </Text>
          </View>
        </Column>
      ))}
      {opened !== null && <DaySheet date={opened} onClose={() => setOpened(null)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.sm },
  // Seven must fit across the narrowest phone.
  day: { minWidth: 0, alignItems: 'center', borderRadius: radius.control },
  // It lies over the lower part of its day's target.
  letter: {
    alignSelf: 'center',
    minWidth: TICK_SIZE,
    marginTop: TICK_SIZE + space.xs - TOUCH_TARGET,
    paddingVertical: 2,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
