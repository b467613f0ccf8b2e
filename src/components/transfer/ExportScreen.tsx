import { useState, type ComponentProps, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useBottomEdge } from '@/components/ui/useBottomEdge';
import { space } from '@/constants/theme';
import { describeFailure } from '@/engine/failure';
import { useVisitList } from '@/state/notebook/visits';
import { useScanList } from '@/state/scan/library';
import { exportData } from '@/state/transfer/exportData';

import { ScanChoice, TickCard } from './ExportChoices';
import { useJob } from './useJob';

type Outcome = ComponentProps<typeof Notice>;

// To SQLite, a negative limit is none.
const EVERY_SCAN = -1;
// Each scan has a tick, under its ID. The haircuts share this one.
const HAIRCUTS = 'all haircuts';

function describeExport(missingPhotos: number | 'cancelled'): Outcome {
  if (missingPhotos === 'cancelled') return { message: 'The export was canceled.' };
  if (missingPhotos === 0) return { tone: 'good', message: 'Your export was created.' };
  const count = missingPhotos === 1 ? '1 photo that is' : `${missingPhotos} photos that are`;
  return {
    tone: 'caution',
    message: `Your export was created without ${count} no longer on this device.`,
  };
}

export function ExportScreen(): ReactNode {
  const [withPhotos, setWithPhotos] = useState(false);
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const { start, progress } = useJob('Export');
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const bottomEdge = useBottomEdge();
  const scans = useScanList(withPhotos ? EVERY_SCAN : 0) ?? [];
  const hasHaircuts = !!useVisitList(withPhotos ? 1 : 0)?.length;
  const ticks = new Set([...scans.map(({ id }) => id), ...(hasHaircuts ? [HAIRCUTS] : [])]);
  const wantsPhotosOf = (owner: string): boolean =>
    withPhotos && !unticked.has(ticks.has(owner) ? owner : HAIRCUTS);

  const toggle = (id: string): void => {
    const next = new Set(unticked);
    if (!next.delete(id)) next.add(id);
    setUnticked(next);
  };
  const run = (): void => {
    setOutcome(null);
    void start((job) => exportData(wantsPhotosOf, job))
      .then(describeExport, (error: unknown): Outcome => ({
        tone: 'bad',
        message: `The export could not be created. ${describeFailure(error)}`,
      }))
      .then(setOutcome);
  };

  const introduction = (
    <Column gap="lg">
      <ScreenTitle eyebrow="Your data" title="Export" />
      <Text color="secondary">
        One ZIP file of your data. Keep it safe, or import it on a new phone.
      </Text>
      <Card>
        <IconLine icon="scan-outline" text="Scans and their guidance" />
        <IconLine icon="cut-outline" text="Your card and haircut log" />
        <IconLine icon="checkmark-circle-outline" text="Routine steps and history" />
        <IconLine icon="chatbubble-outline" text="Your Coach conversation" />
        <IconLine icon="options-outline" text="Hair profile and settings" />
      </Card>
      <TickCard
        title="Include photos"
        detail="Of scans and haircuts. Anyone with the file will see your face."
        isTicked={withPhotos}
        onPress={() => setWithPhotos(!withPhotos)}
      />
      {ticks.size > 0 && (
        <Row>
          <Text role="heading" variant="eyebrow" color="muted" fill>
            Photos from
          </Text>
          <Button
            label={unticked.size > 0 ? 'Select all' : 'Select none'}
            variant="quiet"
            compact
            onPress={() => setUnticked(new Set(unticked.size > 0 ? [] : ticks))}
          />
        </Row>
      )}
      {hasHaircuts && (
        <TickCard
          title="Haircuts"
          detail="Every photo in your log"
          isTicked={!unticked.has(HAIRCUTS)}
          onPress={() => toggle(HAIRCUTS)}
        />
      )}
    </Column>
  );
  const footer = (
    <Column gap="sm">
      {outcome && <Notice {...outcome} />}
      {progress ?? <Button label="Create export" icon="share-outline" onPress={run} />}
    </Column>
  );
  return (
    <Screen scroll={false} header={<TopBar />} footer={footer}>
      <FlatList
        data={scans}
        extraData={unticked}
        windowSize={3}
        ListHeaderComponent={introduction}
        renderItem={({ item }) => (
          <ScanChoice
            scan={item}
            isTicked={!unticked.has(item.id)}
            onPress={() => toggle(item.id)}
          />
        )}
        contentContainerStyle={styles.list}
        {...bottomEdge}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.xl },
});
