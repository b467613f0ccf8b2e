import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';

export function AboutScreen(): ReactNode {
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle
        eyebrow={`Version ${Constants.expoConfig?.version}`}
        title="Limits and about"
        accessory={<SceneDrawing scene="chair" size={88} />}
      />
      <Section title="What a scan can tell you">
        <Card>
          <IconLine
            icon="shapes-outline"
            title="A family is an estimate"
            text="It is a barber’s shorthand for choosing looks, not an anatomical or medical finding. Many men sit between two, and your result says so."
          />
          <IconLine
            icon="contrast-outline"
            title="Confidence is about the scan"
            text="It reflects the light, the sharpness and how well the three views agree. When it is low, Chairnote gives no family."
          />
          <IconLine
            icon="repeat-outline"
            title="A rescan is measured afresh"
            text="An earlier scan settles only a close call, and your result says when it did."
          />
          <IconLine
            icon="glasses-outline"
            title="Hair hides the outline"
            text="A fringe covers the forehead, and a full beard is measured as part of the jaw."
          />
        </Card>
      </Section>
      <Section title="What Chairnote does not do">
        <Card>
          <IconLine icon="medkit-outline" text="Diagnose skin or health conditions" />
          <IconLine icon="star-outline" text="Rate attractiveness" />
          <IconLine icon="color-wand-outline" text="Put hairstyles on your photo" />
          <IconLine icon="calendar-outline" text="Book barbers or guarantee results" />
          <IconLine icon="eye-off-outline" text="Show ads or track you across apps" />
        </Card>
      </Section>
      <Text variant="caption" color="muted">
        Faces are measured on the device by MediaPipe’s face models, run by LiteRT (both Apache
        License 2.0). On a phone, Google’s ML Kit guides the camera. Titles are set in Newsreader
        (SIL Open Font License), and the icons are Ionicons (MIT License).
      </Text>
    </Screen>
  );
}
