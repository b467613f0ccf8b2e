import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { openPaywall } from '@/components/billing/paywallLink';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { progressOf } from '@/engine/routine/progress';
import { describeStreak } from '@/engine/routine/wording';
import { useAccess } from '@/state/access';
import { useRoutine } from '@/state/routine/store';

import { describeNext, TodaySummary } from './TodaySummary';

const openRoutine = (): void => router.navigate('/routine');

export function TodayCard(): ReactNode {
  const canRead = useAccess('readRoutine');
  const canEdit = useAccess('editRoutine');
  const { loaded, steps, doneIds, streak } = useRoutine();
  if (!loaded) return null;

  const progress = progressOf(steps, doneIds);
  return (
    <Section title="Today’s routine">
      {canRead && progress.total > 0 ? (
        <TouchableCard
          label={`Today’s routine: ${progress.done}/${progress.total}. ${describeNext(progress)}. ${describeStreak(streak.current)}`}
          onPress={openRoutine}
        >
          <TodaySummary accessory={<Icon name="chevron-forward" size={18} color="muted" />} />
        </TouchableCard>
      ) : (
        <ListGroup>
          <ListRow
            icon="checkmark-circle-outline"
            title="Build a daily routine"
            detail="A short checklist, with reminders and a streak"
            locked={!canEdit}
            onPress={canEdit ? openRoutine : () => openPaywall('routine', '/routine')}
          />
        </ListGroup>
      )}
    </Section>
  );
}
