import type { ReactNode } from 'react';

import { GuidanceTabs } from '@/components/guidance/GuidanceTabs';
import { FadeIn } from '@/components/ui/FadeIn';
import { Hero } from '@/components/ui/Hero';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { families } from '@/data/families';
import type { FamilyId } from '@/types/family';
import type { ScanRecord } from '@/types/scanRecord';

import { ScanHeadline } from './ScanHeadline';
import { WhyThisFamily } from './WhyThisFamily';

// The first card laps over the hero, which leaves room for guidance on the first screenful.
const HERO_OVERLAP = space.hero;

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
          <Column gap="sm" style={{ paddingBottom: HERO_OVERLAP - space.sm }}>
            <FadeIn entrance="reveal">
              <ScanHeadline scan={scan} />
            </FadeIn>
            <Text color="secondary">{families[familyId].description}</Text>
          </Column>
        </Hero>
      }
    >
      <Column style={{ marginTop: -space.xl - HERO_OVERLAP }}>
        <WhyThisFamily record={record} familyId={familyId} />
      </Column>
      <GuidanceTabs record={record} />
    </Screen>
  );
}
