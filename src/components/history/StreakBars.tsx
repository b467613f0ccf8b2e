import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { space } from '@/constants/theme';
import { isComplete } from '@/engine/routine/days';
import { dayName, describeDay } from '@/engine/routine/wording';
import type { RoutineDay } from '@/types/routine';

const SLOT = 22;
const BAR = 16;
const HEIGHT = 84;

/**
 * A bar a day, filled by the share of its steps that he did. A complete day carries a check, and
 * a day off within a streak a dot.
 */
export function Bars({ days }: { days: readonly RoutineDay[] }): ReactNode {
  const { colors } = useTheme();
  const width = days.length * SLOT;
  return (
    <View style={{ aspectRatio: width / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${HEIGHT}`}>
        {days.map((day, index) => {
          const center = (index + 0.5) * SLOT;
          const bar = { x: center - BAR / 2, width: BAR, rx: BAR / 2 };
          const filled = BAR + ((HEIGHT - BAR) * day.done) / day.total;
          return (
            <Fragment key={day.date}>
              <Rect {...bar} height={HEIGHT} fill={colors.inset} />
              {day.done === 0 && day.streak > 0 && (
                <Circle cx={center} cy={HEIGHT - BAR / 2} r={2.5} fill={colors.accent} />
              )}
              {day.done > 0 && (
                <Rect
                  {...bar}
                  y={HEIGHT - filled}
                  height={filled}
                  fill={colors.accent}
                  fillOpacity={isComplete(day) ? 1 : 0.55}
                />
              )}
              {isComplete(day) && (
                <Path
                  d={`M${center - 3.5} 10l2.5 2.5 4.5-5`}
                  fill="none"
                  stroke={colors.onAccent}
                  strokeWidth={1.6}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              )}
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}

export function StreakBars({ days }: { days: readonly RoutineDay[] }): ReactNode {
  return (
    <Column
      accessible
      role="img"
      aria-label={`Streak chart. ${days.map(describeDay).reverse().join('. ')}`}
    >
      <Bars days={days} />
      <Row style={styles.letters}>
        {days.map(({ date }) => (
          <Text
            key={date}
            variant="tiny"
            color="muted"
            align="center"
            fill
            maxFontSizeMultiplier={1.5}
          >
            {dayName(date).charAt(0)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ letters: { marginTop: space.sm } });
