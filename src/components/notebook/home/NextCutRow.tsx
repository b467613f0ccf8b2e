import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openPaywall } from '@/components/billing/paywallLink';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { spokenLabel } from '@/components/ui/List';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { clamp } from '@/engine/clamp';
import { describeDue, describeInterval, type NextCut } from '@/engine/notebook/nextCut';
import { daysBetween } from '@/engine/routine/calendar';
import { monthAndDay } from '@/engine/routine/wording';
import { useAccess } from '@/state/access';
import { useNotebook } from '@/state/notebook/notebook';

import { BASIS_WORDS, IntervalSheet } from './IntervalSheet';

export function NextCutRow({ nextCut }: { nextCut: NextCut }): ReactNode {
  const { dueOn, days, basis } = nextCut;
  const canEdit = useAccess('editNotebook');
  const inDays = useNotebook(({ today }) => daysBetween(today, dueOn));
  const [isChoosing, setChoosing] = useState(false);
  const title = describeDue(inDays);
  const detail = `${monthAndDay(dueOn)} · every ${describeInterval(days)}, ${BASIS_WORDS[basis]}`;
  return (
    <>
      <Touchable
        label={spokenLabel({ title, detail })}
        onPress={() => (canEdit ? setChoosing(true) : openPaywall('notebook'))}
        style={styles.row}
      >
        <Row gap="md">
          <Column fill>
            <Text variant="strong" color={inDays > 0 ? 'text' : 'caution'}>
              {title}
            </Text>
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          </Column>
          <Icon
            name={canEdit ? 'chevron-forward' : 'lock-closed-outline'}
            size={18}
            color="muted"
          />
        </Row>
        <ProgressBar label="Time since your last cut" share={clamp(1 - inDays / days, 0, 1)} />
      </Touchable>
      {isChoosing && <IntervalSheet nextCut={nextCut} onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, padding: space.lg, paddingTop: space.md },
});
