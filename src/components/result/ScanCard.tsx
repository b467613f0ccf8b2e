import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { scanTitle } from '@/data/families';
import { scanMoment } from '@/state/result/moment';
import type { ScanSummary } from '@/types/scanRecord';

import { ConfidenceBadge } from './ConfidenceBadge';
import { ScanPhoto } from './ScanPhoto';

interface ScanCardProps {
  scan: ScanSummary;
  accessory?: ReactNode;
}

/** What tells one scan from another: its photo, family, time and confidence. */
export function ScanCard({ scan, accessory }: ScanCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <ScanPhoto imagePath={scan.frontImagePath} style={styles.photo} />
      <Column fill align="flex-start">
        <Text variant="heading">{scanTitle(scan)}</Text>
        <Text variant="caption" color="muted" style={styles.moment}>
          {scanMoment(scan)}
        </Text>
        <ConfidenceBadge band={scan.confidenceBand} />
      </Column>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  moment: { marginBottom: space.xs },
  photo: { width: 57, borderRadius: radius.card - space.sm },
});
