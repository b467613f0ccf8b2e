import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { scanTitle } from '@/data/families';
import { scanMoment } from '@/state/result/moment';
import type { ScanSummary } from '@/types/scanRecord';

import { ConfidenceBadge } from './ConfidenceBadge';
import { ScanPhoto } from './ScanPhoto';

/** What tells one scan from another: its photo, family, confidence and time. */
export function ScanCard({ scan }: { scan: ScanSummary }): ReactNode {
  return (
    <Card style={styles.card}>
      <ScanPhoto imagePath={scan.frontImagePath} style={styles.photo} />
      <Row fill wrap gap="xs" justify="space-between">
        <Column style={styles.words}>
          <Text variant="heading">{scanTitle(scan)}</Text>
          <Text variant="caption" color="muted">
            {scanMoment(scan)}
          </Text>
        </Column>
        <ConfidenceBadge band={scan.confidenceBand} short />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingRight: space.md },
  words: { maxWidth: '100%' },
  photo: { width: 51, borderRadius: radius.card - space.sm },
});
