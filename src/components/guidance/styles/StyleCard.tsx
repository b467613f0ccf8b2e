import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { summarizeCard } from '@/engine/guidance/card/rows';
import { styleOf } from '@/engine/guidance/catalog';
import { describeWait } from '@/engine/guidance/growth';
import { explainStyle } from '@/engine/guidance/reason';
import { readUnits } from '@/state/guidance/units';
import { useIsOnCard } from '@/state/notebook/card';
import type { Face } from '@/types/style';
import type { StyleId } from '@/types/styleIds';

import { openBarberCard, openStyle } from '../links';
import { CardPortrait } from './StylePortrait';
import { useStyleAdvice } from './useStyleAdvice';
import { WaitBadge } from './VerdictBadges';

const KEPT = 'On your card';

interface StyleCardProps {
  id: StyleId;
  face: Face;
  scanId: string;
}

export function StyleCard({ id, face, scanId }: StyleCardProps): ReactNode {
  const { name } = styleOf(id);
  const { card, wait, needs } = useStyleAdvice(id, face.familyId);
  const why = explainStyle(id, face).line;
  const isKept = useIsOnCard(id);
  const label = [`${name}:`, why, needs, wait && describeWait(wait.months), isKept && KEPT];
  return (
    <ListGroup>
      <Touchable
        label={label.filter(Boolean).join(' ')}
        onPress={() => openStyle(id, scanId)}
        style={styles.main}
      >
        <Column style={styles.portrait}>
          <CardPortrait card={card} familyId={face.familyId} />
        </Column>
        <Column fill gap="xs" align="flex-start">
          <Row style={styles.title}>
            <Text variant="heading" fill>
              {name}
            </Text>
            <Icon name="chevron-forward" size={18} color="muted" />
          </Row>
          <Text color="secondary">{why}</Text>
          {needs && (
            <Text variant="caption" color="muted">
              {needs}
            </Text>
          )}
          {wait && <WaitBadge months={wait.months} />}
          {isKept && <Badge label={KEPT} tone="good" icon="bookmark" />}
        </Column>
      </Touchable>
      <Row wrap justify="space-between" style={styles.foot}>
        <Column style={styles.lengths}>
          {summarizeCard(card, readUnits()).map((line) => (
            <Text key={line} variant="caption" color="muted">
              {line}
            </Text>
          ))}
        </Column>
        <Button
          label="Barber card"
          aria-label={`Barber card: ${name}`}
          icon="reader-outline"
          variant="quiet"
          compact
          onPress={() => openBarberCard([id], face.familyId)}
        />
      </Row>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  main: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  portrait: { width: '36%' },
  title: { alignSelf: 'stretch' },
  foot: { padding: space.xs },
  lengths: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
