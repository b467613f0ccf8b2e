import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { counting } from '@/data/phrases';
import { formatDate } from '@/engine/dates';
import { isAllPaused } from '@/engine/routine/agenda';
import { momentOf } from '@/engine/routine/calendar';
import { isComplete } from '@/engine/routine/days';
import { describeCount, monthAndDay } from '@/engine/routine/wording';
import { useChartPage } from '@/state/routine/chart';
import { useRoutine } from '@/state/routine/routine';

import { StreakBars } from './StreakBars';

function Figure({ label, days }: { label: string; days: number }): ReactNode {
  return (
    <Column fill accessible role="group" aria-label={`${label}: ${counting(days, 'day')}`}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="title">{counting(days, 'day')}</Text>
    </Column>
  );
}

export function StreakCard(): ReactNode {
  const { steps, agenda, streak } = useRoutine();
  const [pagesBack, setPagesBack] = useState(0);
  const { first, last, days, hasEarlier } = useChartPage(pagesBack);
  const standing = isAllPaused(steps) ? 'Paused' : `Today: ${describeCount(agenda)}`;
  const todayLine = steps.length > 0 ? standing : 'Add a step in Routine to begin';
  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-end">
        <Figure label="Current streak" days={streak.current} />
        <Figure label="Best streak" days={streak.best} />
      </Row>
      <StreakBars days={days} />
      <Row style={styles.pager}>
        <IconButton
          repeats
          icon="chevron-back"
          label="Earlier days"
          disabled={!hasEarlier}
          onPress={() => setPagesBack(pagesBack + 1)}
        />
        <Column fill aria-live="polite">
          <Text variant="label" align="center">
            {monthAndDay(first)} – {formatDate(momentOf(last))}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {pagesBack > 0
              ? `${counting(days.filter(isComplete).length, 'day')} complete`
              : todayLine}
          </Text>
        </Column>
        <IconButton
          repeats
          icon="chevron-forward"
          label="Later days"
          disabled={pagesBack === 0}
          onPress={() => setPagesBack(pagesBack - 1)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.feature, paddingBottom: space.md },
  pager: { marginHorizontal: -space.sm },
});
