import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { openPaywall } from '@/components/billing/paywallLink';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { WEAKNESS_WORDS } from '@/data/scanWords';
import { useAccess, useTier } from '@/state/access';
import type { ScanRecord } from '@/types/scanRecord';

import { ScanHeadline } from './ScanHeadline';
import { ViewPhotos } from './ViewPhotos';

export function AbstainedResult({
  record: { scan, views },
  header,
}: {
  record: ScanRecord;
  header: ReactNode;
}): ReactNode {
  const { cause, changes } = WEAKNESS_WORDS[scan.weakness ?? 'mismatch'];
  const mayScan = useAccess('scan');
  const hasFreeScan = useTier() !== 'pro' && mayScan;
  return (
    <Screen
      header={header}
      hero={
        <Hero>
          <ScanHeadline scan={scan} />
          <Text color="secondary">{cause} Chairnote would rather say so than guess.</Text>
        </Hero>
      }
      footer={
        <Button
          label="Scan again"
          icon={mayScan ? 'scan-outline' : 'lock-closed-outline'}
          onPress={() => (mayScan ? router.replace('/scan') : openPaywall('scan', '/scan'))}
        />
      }
    >
      {hasFreeScan && <Notice tone="good" message="This did not use your free scan." />}
      <Section title="What to change">
        <Card>
          {changes.map((change) => (
            <IconLine key={change} icon="arrow-forward-circle-outline" text={change} />
          ))}
        </Card>
      </Section>
      <ViewPhotos views={views} />
    </Screen>
  );
}
