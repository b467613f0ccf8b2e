import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { explainFamily, listCaveats } from '@/engine/result/why';
import type { FamilyId } from '@/types/family';
import type { ScanRecord } from '@/types/scanRecord';

import { MeasurementsSheet } from './MeasurementsSheet';
import { ScanPhoto } from './ScanPhoto';

const TITLE = 'Why this family';

export function WhyThisFamily({
  record,
  familyId,
}: {
  record: ScanRecord;
  familyId: FamilyId;
}): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const why = explainFamily(familyId, record.measurement);
  const caveats = listCaveats(record.scan);
  return (
    <>
      <TouchableCard
        label={[`${TITLE}:`, why, ...caveats].join(' ')}
        accessibilityHint="Opens your photos and measurements"
        onPress={() => setOpen(true)}
        style={styles.card}
      >
        <Row gap="xs">
          <Text variant="heading" fill>
            {TITLE}
          </Text>
          {record.views.map(({ view, imagePath }) => (
            <ScanPhoto
              key={view}
              imagePath={imagePath}
              label={`Your ${view} view`}
              style={styles.thumbnail}
            />
          ))}
        </Row>
        <Row gap="xs">
          <Text color="secondary" fill>
            {why}
          </Text>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
        {caveats.map((caveat) => (
          <Text key={caveat} variant="caption" color="accent">
            {caveat}
          </Text>
        ))}
      </TouchableCard>
      {isOpen && <MeasurementsSheet record={record} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  thumbnail: { width: 32, borderRadius: space.sm },
});
