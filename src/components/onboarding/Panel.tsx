import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { WelcomeDrawing } from '@/components/drawings/WelcomeDrawing';
import { Text } from '@/components/ui/Text';
import type { Size } from '@/components/ui/useSize';
import { COLUMN_WIDTH, space } from '@/constants/theme';

export const PANELS = [
  {
    id: 'measure',
    eyebrow: 'What it does',
    title: 'Know what to ask for in the chair',
    text: 'A three-view scan finds your face-shape styling family, the starting point for cuts and beards.',
  },
  {
    id: 'private',
    eyebrow: 'Where it happens',
    title: 'Your face stays on your phone',
    text: 'Scans are measured and kept on this device. No account, no uploads, no ads.',
  },
  {
    id: 'honest',
    eyebrow: 'What it will not do',
    title: 'An estimate, never a verdict',
    text: 'No ratings, no diagnoses, no promises. When a scan is unclear, Chairnote says so.',
  },
] as const;

const ROOM_FOR_WORDS = 224;

interface PanelProps {
  panel: (typeof PANELS)[number];
  size: Size;
  isShown: boolean;
}

export function Panel({ panel, size, isShown }: PanelProps): ReactNode {
  // The words are in place in the first frame, before the pager has been measured.
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const columnWidth = Math.min(windowWidth, COLUMN_WIDTH);
  const width = size.width || columnWidth;
  const drawingSize = Math.min(width - 2 * space.gutter, size.height - ROOM_FOR_WORDS * fontScale);
  // The panels out of sight are drawn after the one that he sees.
  const hadRoom = useDeferredValue(drawingSize > 0);
  return (
    <ScrollView
      aria-hidden={!isShown}
      tabIndex={isShown ? 0 : -1}
      style={{ width, height: size.height || undefined }}
      contentContainerStyle={styles.panel}
    >
      <View style={styles.drawing}>
        {drawingSize > 0 && (isShown || hadRoom) && (
          <WelcomeDrawing panel={panel.id} size={drawingSize} />
        )}
      </View>
      <Text variant="eyebrow" color="accent">
        {panel.eyebrow}
      </Text>
      <Text role="heading" variant="display">
        {panel.title}
      </Text>
      <Text color="secondary">{panel.text}</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.md },
  drawing: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
