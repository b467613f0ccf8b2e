import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { nameStyles, styleOf, stylesIn } from '@/engine/guidance/catalog';
import { useLook } from '@/state/guidance/look';
import type { FamilyId } from '@/types/family';

import { openBarberCard } from '../links';
import { StylePortrait } from './StylePortrait';

/** His kept cut and beard, one tap from their barber card. */
export function LookCard({ familyId }: { familyId: FamilyId }): ReactNode {
  const styleIds = stylesIn(useLook());
  if (styleIds.length === 0) return null;
  return (
    <TouchableCard
      label={`Your look: ${nameStyles(styleIds)}. Open the barber card`}
      onPress={() => openBarberCard(styleIds, familyId)}
      style={styles.card}
    >
      <StylePortrait styleIds={styleIds} familyId={familyId} view="side" size={96} />
      <Column fill gap="xs">
        <Text variant="eyebrow" color="accent">
          Your look
        </Text>
        <Column>
          {styleIds.map((id) => (
            <Text key={id} variant="heading">
              {styleOf(id).name}
            </Text>
          ))}
        </Column>
        <Text variant="caption" color="muted">
          Open the barber card
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="muted" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
});
