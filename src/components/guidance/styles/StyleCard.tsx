import { router } from 'expo-router';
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
import { makeCard } from '@/engine/guidance/card/make';
import { summarizeCard } from '@/engine/guidance/card/rows';
import { readUnits } from '@/state/guidance/units';
import { placeProportions } from '@/engine/scan/proportions';
import type { StyleId } from '@/types/styleIds';

import { describeFit, isHaircut, styleOf } from '@/engine/guidance/catalog';
import { explainStyle } from '@/engine/guidance/reason';
import { useHairProfile } from '@/state/guidance/hairProfile';
import { useIsKept } from '@/state/guidance/look';
import type { FamilyId } from '@/types/family';
import type { ScanRecord } from '@/types/scanRecord';

import { openBarberCard } from '../links';
import { StylePortrait } from './StylePortrait';

const KEPT = 'Your look';

interface StyleCardProps {
  id: StyleId;
  familyId: FamilyId;
  record: ScanRecord;
}

export function StyleCard({ id, familyId, record }: StyleCardProps): ReactNode {
  const { name } = styleOf(id);
  const why = explainStyle(id, {
    familyId,
    proportions: placeProportions(record.measurement),
  }).line;
  const profile = useHairProfile();
  const { texture, beardGrowth } = profile;
  const isFitKnown = isHaircut(id) ? texture : beardGrowth;
  const fit = isFitKnown ? null : describeFit(id);
  const isKept = useIsKept(id);
  return (
    <ListGroup>
      <Touchable
        label={[`${name}:`, why, fit, isKept && KEPT].filter(Boolean).join(' ')}
        onPress={() => router.navigate(`/style/${id}?scanId=${record.scan.id}`)}
        style={styles.main}
      >
        <Column style={styles.portrait}>
          <StylePortrait
            styleIds={[id]}
            familyId={familyId}
            view={isHaircut(id) ? 'side' : 'front'}
          />
        </Column>
        <Column fill gap="xs">
          <Row>
            <Text variant="heading" fill>
              {name}
            </Text>
            <Icon name="chevron-forward" size={18} color="muted" />
          </Row>
          <Text color="secondary">{why}</Text>
          {fit && (
            <Text variant="caption" color="muted">
              {fit}
            </Text>
          )}
          {isKept && (
            <Row>
              <Badge label={KEPT} tone="good" icon="bookmark" />
            </Row>
          )}
        </Column>
      </Touchable>
      <Row wrap justify="space-between" style={styles.foot}>
        <Column style={styles.lengths}>
          {summarizeCard(makeCard([id], profile, familyId), readUnits()).map((line) => (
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
          onPress={() => openBarberCard([id], familyId)}
        />
      </Row>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  main: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  portrait: { width: '36%' },
  foot: { padding: space.xs },
  lengths: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
