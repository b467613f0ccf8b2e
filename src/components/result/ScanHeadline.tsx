import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FamilyDrawing } from '@/components/drawings/FamilyDrawing';
import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { families, scanTitle } from '@/data/families';
import type { Scan } from '@/types/scan';

import { ConfidenceBadge } from './ConfidenceBadge';

export function ScanHeadline({ scan }: { scan: Scan }): ReactNode {
  const { familyId } = scan;
  return (
    <Row gap="lg" justify="space-between">
      <Column gap="sm" align="flex-start" style={styles.words}>
        <Column gap="xs" style={styles.words}>
          <Text variant="eyebrow" color="secondary">
            {familyId ? 'Styling family' : 'No family given'}
          </Text>
          <Text role="heading" variant="display">
            {scanTitle(scan)}
          </Text>
          {scan.nearFamilyId && (
            <Text color="secondary">close to {families[scan.nearFamilyId].name}</Text>
          )}
        </Column>
        <ConfidenceBadge band={scan.confidenceBand} />
      </Column>
      <View style={styles.drawing}>
        {familyId ? <FamilyDrawing familyId={familyId} /> : <SceneDrawing scene="light" />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1, maxWidth: '100%' },
  // It takes only the room that the words leave, so large text shrinks it.
  drawing: { flex: 1, maxWidth: '40%' },
});
