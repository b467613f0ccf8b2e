import type { ReactNode } from 'react';

import { TurnDrawing } from '@/components/drawings/TurnDrawing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { VIEW_TITLES } from '@/data/scanWords';
import { resumeCapturing } from '@/state/scan/session';
import { VIEW_NAMES } from '@/types/scan';

import { OtherCameras } from './OtherCameras';

export function Tips({
  isReady,
  wasInterrupted,
}: {
  isReady: boolean;
  wasInterrupted: boolean;
}): ReactNode {
  return (
    <Screen
      header={<TopBar leave="Cancel" title="Before you start" />}
      footer={
        <>
          <Button
            label={isReady ? 'Begin' : 'Waiting for the camera'}
            busy={!isReady}
            onPress={resumeCapturing}
          />
          <OtherCameras />
        </>
      }
    >
      {wasInterrupted && (
        <Notice
          tone="caution"
          title="The scan stopped when you left"
          message="Its photos were discarded, and it did not count."
        />
      )}
      <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
        <Row gap="md">
          {VIEW_NAMES.map((view) => (
            <Column key={view} fill gap="sm">
              <TurnDrawing view={view} />
              <Text variant="eyebrow" color="secondary" align="center">
                {VIEW_TITLES[view]}
              </Text>
            </Column>
          ))}
        </Row>
        <Column gap="xs">
          <Text role="heading" variant="title" align="center">
            Three quick views
          </Text>
          <Text color="secondary" align="center">
            Keep one relaxed expression for all three.
          </Text>
        </Column>
        <Card>
          <IconLine icon="glasses-outline" text="Push hair back, and take glasses off." />
          <IconLine icon="sunny-outline" text="Face a window or a bright light." />
          <IconLine icon="phone-portrait-outline" text="Hold the camera at eye level." />
        </Card>
      </Column>
    </Screen>
  );
}
