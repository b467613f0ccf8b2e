import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useSize } from '@/components/ui/useSize';
import { clamp } from '@/engine/clamp';
import { formatDate } from '@/engine/dates';
import { describeFailure } from '@/engine/failure';
import { chooseExport, type ChosenExport } from '@/state/transfer/importData';

import { TallyCard } from './TallyCard';
import { useJob } from './useJob';

type Outcome = ComponentProps<typeof Notice>;

const CANCELLED: Outcome = { message: 'The import was canceled. Nothing has changed.' };

const failure = (error: unknown): Outcome => ({
  tone: 'bad',
  title: 'This file was not imported',
  message: describeFailure(error),
});

const DRAWING = { least: 140, most: 260 };

function Introduction(): ReactNode {
  const [{ height }, onLayout] = useSize();
  return (
    <>
      <Column
        align="center"
        justify="center"
        style={{ flexGrow: 1, height: DRAWING.least }}
        onLayout={onLayout}
      >
        <SceneDrawing scene="import" size={clamp(height, DRAWING.least, DRAWING.most)} />
      </Column>
      <Card>
        <IconLine
          icon="share-outline"
          title="Export on your other phone"
          text="It is in Settings, under Your data. Send the ZIP to this one."
        />
        <IconLine
          icon="download-outline"
          title="Choose the ZIP here"
          text="You see what it holds first. Nothing of yours is replaced."
        />
      </Card>
    </>
  );
}

function Preview({ fileName, exportedAt, holds, absentPhotos }: ChosenExport): ReactNode {
  const absent = absentPhotos === 1 ? '1 photo was' : `${absentPhotos} photos were`;
  return (
    <>
      <Column>
        <Text variant="strong">{fileName}</Text>
        <Text color="secondary">{`Exported ${formatDate(exportedAt)}`}</Text>
      </Column>
      {holds.length > 0 ? (
        <TallyCard title="It holds" tally={holds} />
      ) : (
        <Notice message="Nothing had been saved yet when this export was made." />
      )}
      <Column gap="md">
        <IconLine
          icon="shield-checkmark-outline"
          text="Only what is new is added. Nothing of yours is replaced."
        />
        {absentPhotos > 0 && (
          <IconLine
            icon="image-outline"
            text={`${absent} left out. A drawing stands in until you import an export with photos.`}
          />
        )}
      </Column>
    </>
  );
}

/** He picks a file, sees what it holds, and imports it. */
export function ImportSteps({ onLeave }: { onLeave?: () => void }): ReactNode {
  const [chosen, setChosen] = useState<ChosenExport | null>(null);
  const [isReading, setReading] = useState(false);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const { start, progress } = useJob('Import');
  const page = useRef<ScrollView>(null);
  useEffect(() => void page.current?.scrollTo({ y: 0 }), [outcome, chosen]);

  const choose = async (): Promise<void> => {
    setOutcome(null);
    setReading(true);
    try {
      setChosen((await chooseExport()) ?? chosen);
    } catch (error) {
      setChosen(null);
      setOutcome(failure(error));
    }
    setReading(false);
  };
  const merge = async (file: ChosenExport): Promise<void> => {
    setOutcome(null);
    setOutcome(
      await start(file.merge).then((end) => (end === 'cancelled' ? CANCELLED : null), failure),
    );
  };

  const buttons = chosen ? (
    <>
      <Button
        label="Import"
        icon="download-outline"
        disabled={isReading}
        onPress={() => merge(chosen)}
      />
      <Button label="Choose another file" variant="quiet" busy={isReading} onPress={choose} />
    </>
  ) : (
    <Button label="Choose a file" icon="folder-open-outline" busy={isReading} onPress={choose} />
  );
  return (
    <Screen header={<TopBar onLeave={onLeave} />} footer={progress ?? buttons} scrollRef={page}>
      <Column gap="lg" style={{ flexGrow: 1 }}>
        <ScreenTitle eyebrow="Your data" title="Import" />
        {outcome && <Notice {...outcome} />}
        {chosen ? <Preview {...chosen} /> : <Introduction />}
      </Column>
    </Screen>
  );
}
