import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { describeComparison, readScales } from '@/engine/result/scales';
import type { ScanRecord } from '@/types/scanRecord';

import { MeasuredPhoto } from './MeasuredPhoto';
import { ProportionScale } from './ProportionScale';
import { ScanPhoto } from './ScanPhoto';

export function MeasurementsSheet({
  record: { views, measurement, overlay },
  onClose,
}: {
  record: ScanRecord;
  onClose: () => void;
}): ReactNode {
  const [front, ...sides] = views;
  return (
    <Sheet title="Your proportions" onClose={onClose}>
      <Row gap="sm" align="stretch">
        <Column style={styles.front}>
          {front && <MeasuredPhoto imagePath={front.imagePath} overlay={overlay} />}
        </Column>
        <Column fill gap="sm">
          {sides.map(({ view, imagePath }) => (
            <ScanPhoto
              key={view}
              imagePath={imagePath}
              label={`Your ${view} view`}
              style={styles.side}
            />
          ))}
        </Column>
      </Row>
      <Card>
        {readScales(measurement).map((scale) => (
          <ProportionScale key={scale.name} scale={scale} />
        ))}
      </Card>
      <Text variant="caption" color="muted">
        {describeComparison(measurement)} A family is an estimate for choosing looks, and no place
        on a scale is better than another.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  front: { flex: 2.4 },
  side: { flex: 1, aspectRatio: 'auto' },
});
