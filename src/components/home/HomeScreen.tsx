import { router, useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { openPaywall } from '@/components/billing/paywallLink';
import { PlanNotice } from '@/components/billing/PlanNotice';
import { HomeGuidance } from '@/components/guidance/HomeGuidance';
import { HomeNotebook } from '@/components/notebook/home/HomeNotebook';
import { ScanHeadline } from '@/components/result/ScanHeadline';
import { TodayCard } from '@/components/routine/TodayCard';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { formatDate } from '@/engine/dates';
import { useAccess } from '@/state/access';
import { useScans } from '@/state/scan/library';
import type { ScanSummary } from '@/types/scanRecord';

import { FamilyGallery } from './FamilyGallery';
import { Invitation } from './Invitation';

function LatestScan({ scan }: { scan: ScanSummary }): ReactNode {
  const mayScan = useAccess('scan');
  return (
    <>
      <ScanHeadline scan={scan} />
      <Row wrap gap="sm">
        <Button
          label="View result"
          compact
          style={{ flexGrow: 1 }}
          onPress={() => router.navigate(`/result/${scan.id}`)}
        />
        <Button
          label="New scan"
          variant="secondary"
          compact
          icon={mayScan ? 'scan-outline' : 'lock-closed-outline'}
          style={{ flexGrow: 1 }}
          onPress={() => (mayScan ? router.navigate('/scan') : openPaywall('scan', '/scan'))}
        />
      </Row>
    </>
  );
}

export function HomeScreen(): ReactNode {
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  const latest = useScans((scans) => scans.latest);
  return (
    <Screen
      scrollRef={page}
      hero={
        <Hero>
          <Row wrap justify="space-between" style={{ paddingTop: space.lg }}>
            <Text variant="heading">Chairnote</Text>
            {latest && (
              <Text variant="caption" color="secondary">
                Scanned {formatDate(latest.createdAt)}
              </Text>
            )}
          </Row>
          {latest ? <LatestScan scan={latest} /> : <Invitation />}
        </Hero>
      }
    >
      <PlanNotice />
      <HomeNotebook />
      {!latest && <FamilyGallery />}
      <TodayCard />
      {latest && <HomeGuidance scan={latest} />}
    </Screen>
  );
}
