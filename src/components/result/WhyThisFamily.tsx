import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { WEAKNESS_WORDS } from '@/data/scanWords';
import { percent } from '@/engine/guidance/standing';
import { placeProportions } from '@/engine/scan/proportions';
import type { ScanRecord } from '@/types/scanRecord';

import { MeasuredPhoto } from './MeasuredPhoto';
import { ProportionScale } from './ProportionScale';

export function WhyThisFamily({
  record: {
    scan,
    views: [front],
    measurement,
    overlay,
  },
}: {
  record: ScanRecord;
}): ReactNode {
  const { length, jaw, forehead, chin } = placeProportions(measurement);
  return (
    <Section title="Why this family">
      <Card style={{ gap: space.lg }}>
        {front && <MeasuredPhoto imagePath={front.imagePath} overlay={overlay} />}
        <ProportionScale
          title="Length"
          words={['Shorter', 'Mid-range', 'Longer']}
          standing={length}
          figure={`${measurement.lengthToWidth.toFixed(2)} times the width of your cheeks`}
        />
        <ProportionScale
          title="Jaw"
          words={['Narrower', 'Mid-range', 'Wider']}
          standing={jaw}
          figure={`${percent(measurement.jawToCheek)} of the width of your cheeks`}
        />
        <ProportionScale
          title="Forehead"
          words={['Narrower', 'Mid-range', 'Wider']}
          standing={forehead}
          figure={`${percent(measurement.foreheadToJaw)} of the width of your jaw`}
        />
        <ProportionScale
          title="Chin"
          words={['More tapered', 'Mid-range', 'Broader']}
          standing={chin}
          figure={`Meets at ${Math.round(measurement.chinAngle)}°`}
        />
      </Card>
      {scan.weakness && (
        <Notice
          tone="caution"
          icon="contrast"
          title="For High confidence next time"
          message={WEAKNESS_WORDS[scan.weakness].changes.join(' ')}
        />
      )}
      <Text variant="caption" color="muted">
        A family is an estimate for choosing looks, and no place on a scale is better than another.
        A full beard is measured as part of the jaw.
      </Text>
    </Section>
  );
}
