import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { radius, space } from '@/constants/theme';
import { useAccess } from '@/state/access';
import { startRun } from '@/state/routine/run';
import { useRoutine } from '@/state/routine/routine';
import { reportFailure } from '@/state/toast';

import { TodaySummary } from './TodaySummary';
import { WeekStrip } from './WeekStrip';

const openRun = (): void => router.navigate('/guided-run');

// There is always a button, so the list below never shifts under his thumb on the last tick.
function MainAction(): ReactNode {
  const { agenda, run } = useRoutine();
  if (run) return <Button label="Continue routine" icon="play" onPress={openRun} />;
  if (agenda.left.length === 0) {
    return (
      <Button
        label="See your streak"
        variant="secondary"
        onPress={() => router.navigate('/history')}
      />
    );
  }
  return (
    <Button
      label="Start routine"
      icon="play"
      onPress={() => reportFailure(startRun().then(openRun), 'The routine could not be started.')}
    />
  );
}

export function ProgressCard(): ReactNode {
  const canEdit = useAccess('editRoutine');
  return (
    <Card style={styles.card}>
      <TodaySummary />
      <WeekStrip />
      {canEdit && <MainAction />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg, borderRadius: radius.feature } });
