import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GuidanceTabs } from '@/components/guidance/GuidanceTabs';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { Hero } from '@/components/ui/Hero';
import { useReducedMotion } from '@/components/ui/motion';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { families } from '@/data/families';
import type { FamilyId } from '@/types/family';
import type { ScanRecord } from '@/types/scanRecord';

import { ScanHeadline } from './ScanHeadline';
import { ResultBar } from './ResultBar';
import { useScrollTarget } from './useScrollTarget';
import { ViewPhotos } from './ViewPhotos';
import { WhyThisFamily } from './WhyThisFamily';

export function FamilyResult({
  record,
  familyId,
}: {
  record: ScanRecord;
  familyId: FamilyId;
}): ReactNode {
  const { tab } = useLocalSearchParams();
  const isStill = useReducedMotion();
  const { scrollRef, scrollToTarget, onHeroLayout, onTargetLayout } = useScrollTarget(
    tab !== undefined,
  );
  return (
    <Screen
      scrollRef={scrollRef}
      header={<ResultBar scan={record.scan} />}
      hero={
        <View onLayout={onHeroLayout}>
          <Hero>
            <FadeIn>
              <ScanHeadline scan={record.scan} />
            </FadeIn>
            <Text color="secondary">{families[familyId].description}</Text>
            <Button
              label="See what suits you"
              variant="secondary"
              compact
              icon="arrow-down"
              onPress={() => scrollToTarget(!isStill)}
            />
          </Hero>
        </View>
      }
    >
      <ViewPhotos views={record.views} />
      <WhyThisFamily record={record} />
      <View onLayout={onTargetLayout}>
        <GuidanceTabs record={record} />
      </View>
    </Screen>
  );
}
