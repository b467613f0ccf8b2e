import type { ReactNode } from 'react';

import { GuidanceTabs } from '@/components/guidance/GuidanceTabs';
import { FadeIn } from '@/components/ui/FadeIn';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { families } from '@/data/families';
import { WEAKNESS_WORDS } from '@/data/scanWords';
import type { FamilyId } from '@/types/family';
import type { ScanRecord } from '@/types/scanRecord';

import { ScanHeadline } from './ScanHeadline';
import { WhyThisFamily } from './WhyThisFamily';

interface FamilyResultProps {
  record: ScanRecord;
  familyId: FamilyId;
  header: ReactNode;
}

export function FamilyResult({ record, familyId, header }: FamilyResultProps): ReactNode {
  const { scan } = record;
  return (
    <Screen
      header={header}
      hero={
        <Hero>
          <FadeIn style={{ gap: space.sm }}>
            <ScanHeadline scan={scan} />
            <Text color="secondary">{families[familyId].description}</Text>
          </FadeIn>
        </Hero>
      }
    >
      <WhyThisFamily record={record} familyId={familyId} />
      <GuidanceTabs record={record} />
      {scan.weakness && (
        <Notice
          tone="caution"
          icon="contrast"
          title="For High confidence next time"
          message={WEAKNESS_WORDS[scan.weakness].changes.join(' ')}
        />
      )}
    </Screen>
  );
}
