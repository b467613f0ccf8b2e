import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { openPaywall } from '@/components/billing/paywallLink';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useAccess } from '@/state/access';
import { useRoutine } from '@/state/routine/routine';

import { TodaySummary, useTodayWords } from './TodaySummary';

const openRoutine = (): void => router.navigate('/routine');

export function TodayCard(): ReactNode {
  const canRead = useAccess('readRoutine');
  const canEdit = useAccess('editRoutine');
  const { loaded, steps, agenda } = useRoutine();
  const { headline, streakLine } = useTodayWords();
  if (!loaded) return null;

  const count = agenda.total > 0 ? `${agenda.done}/${agenda.total}. ` : '';
  return (
    <Section title="Today’s routine">
      {canRead && steps.length > 0 ? (
        <TouchableCard
          label={`Today’s routine: ${count}${headline}. ${streakLine}`}
          onPress={openRoutine}
        >
          <TodaySummary accessory={<Icon name="chevron-forward" size={18} color="muted" />} />
        </TouchableCard>
      ) : (
        <ListGroup>
          <ListRow
            icon="checkmark-circle-outline"
            title="Build a daily routine"
            detail="A checklist, with reminders"
            locked={!canEdit}
            onPress={canEdit ? openRoutine : () => openPaywall('routine', '/routine')}
          />
        </ListGroup>
      )}
    </Section>
  );
}
