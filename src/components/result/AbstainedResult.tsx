import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { WEAKNESS_WORDS } from '@/data/scanWords';
import type { ScanRecord } from '@/types/scanRecord';

import { ResultBar } from './ResultBar';
import { ScanHeadline } from './ScanHeadline';
import { ViewPhotos } from './ViewPhotos';

export function AbstainedResult({ record: { scan, views } }: { record: ScanRecord }): ReactNode {
  const { cause, changes } = WEAKNESS_WORDS[scan.weakness ?? 'mismatch'];
  return (
    <Screen
      header={<ResultBar scan={scan} />}
      hero={
        <Hero>
          <ScanHeadline scan={scan} />
          <Text color="secondary">{cause} Chairnote would rather say so than guess.</Text>
        </Hero>
      }
      footer={
        <Button label="Scan again" icon="scan-outline" onPress={() => router.replace('/scan')} />
      }
    >
      {scan.isFreeScan && <Notice tone="good" message="This did not use your free scan." />}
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
