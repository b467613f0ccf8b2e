import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPaywall } from '@/components/billing/paywallLink';
import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { blankChartPage } from '@/state/routine/chart';
import { useRoutine } from '@/state/routine/routine';

import { Bars } from './StreakBars';

const TITLE = 'Your streak';
const OFFER = 'Each day of your routine, charted.';

export function LockedStreakCard(): ReactNode {
  const { days } = blankChartPage(useRoutine(({ today }) => today));
  // An even ramp, which nobody could take for his own record.
  const filler = days.map((day, index) => ({ ...day, done: index + 1, total: days.length }));
  return (
    <TouchableCard
      label={`${TITLE}. ${OFFER} Pro`}
      onPress={() => openPaywall('history')}
      style={styles.card}
    >
      <Row gap="md" align="flex-start">
        <Column fill>
          <Text variant="heading">{TITLE}</Text>
          <Text variant="caption" color="secondary">
            {OFFER}
          </Text>
        </Column>
        <Badge label="Pro" icon="lock-closed" />
      </Row>
      <View aria-hidden style={styles.filler}>
        <Bars days={filler} />
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.feature },
  filler: { opacity: 0.35 },
});
