import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FamilyDrawing } from '@/components/drawings/FamilyDrawing';
import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { families } from '@/data/families';
import type { Scan } from '@/types/scan';

import { ConfidenceBadge } from './ConfidenceBadge';

export function ScanHeadline({ scan }: { scan: Scan }): ReactNode {
  const { familyId } = scan;
  return (
    <Row>
      <Column fill gap="sm" align="flex-start">
        <Text variant="eyebrow" color="secondary">
          {familyId ? 'Styling family' : 'No family given'}
        </Text>
        <Column>
          <Text role="heading" variant="display">
            {familyId ? families[familyId].name : 'Abstained'}
          </Text>
          {scan.nearFamilyId && (
            <Text color="secondary">close to {families[scan.nearFamilyId].name}</Text>
          )}
        </Column>
        <ConfidenceBadge band={scan.confidenceBand} />
      </Column>
      <View style={{ width: '44%' }}>
        {familyId ? <FamilyDrawing familyId={familyId} /> : <SceneDrawing scene="light" />}
      </View>
    </Row>
  );
}
