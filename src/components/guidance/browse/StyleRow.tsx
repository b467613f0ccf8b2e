import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { toSentences } from '@/data/phrases';
import { styleOf } from '@/engine/guidance/catalog';
import { describeWait } from '@/engine/guidance/growth';
import type { FamilyId } from '@/types/family';
import type { StyleId } from '@/types/styleIds';

import { openStyle } from '../links';
import { CardPortrait } from '../styles/StylePortrait';
import { useStyleAdvice } from '../styles/useStyleAdvice';
import { FIT_MARKS, VerdictBadges } from '../styles/VerdictBadges';

interface StyleRowProps {
  id: StyleId;
  familyId: FamilyId | null;
  scanId?: string;
}

export const StyleRow = memo(function StyleRow({ id, familyId, scanId }: StyleRowProps): ReactNode {
  const { name, summary } = styleOf(id);
  const { card, needs, ...verdict } = useStyleAdvice(id, familyId);
  const { fit, note, wait } = verdict;
  const line = note ?? (needs ? `${summary} ${needs}` : summary);
  return (
    <TouchableCard
      label={`${name}: ${toSentences(FIT_MARKS[fit].label, wait && describeWait(wait.months))} ${line}`}
      onPress={() => openStyle(id, scanId)}
      style={styles.row}
    >
      <Row gap="md">
        <Column style={styles.portrait}>
          <CardPortrait card={card} familyId={familyId} />
        </Column>
        <Column fill gap="xs">
          <Text variant="heading">{name}</Text>
          <VerdictBadges {...verdict} />
          <Text variant="caption" color="secondary">
            {line}
          </Text>
        </Column>
      </Row>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({ row: { padding: space.md }, portrait: { width: '28%' } });
