import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { TurnDrawing } from '@/components/drawings/TurnDrawing';
import { photoStyles } from '@/components/result/ScanPhoto';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { VIEW_TITLES } from '@/data/scanWords';
import { retake, useSession, viewToCapture } from '@/state/scan/session';
import { VIEW_NAMES, type ViewName } from '@/types/scan';

function Slot({ view }: { view: ViewName }): ReactNode {
  const { colors } = useTheme();
  const uri = useSession(({ captures }) => captures[view]?.still.uri);
  const isCurrent = useSession(viewToCapture) === view;
  if (uri) {
    return (
      <Touchable label={`Retake ${view}`} onPress={() => retake(view)} style={styles.slot}>
        <View aria-hidden style={photoStyles.frame}>
          <Image source={{ uri }} style={photoStyles.mirrored} />
        </View>
        <Text variant="label" color="accent" style={styles.caption}>
          Retake
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={styles.slot}>
      <View
        style={[
          photoStyles.frame,
          {
            backgroundColor: colors.card,
            borderWidth: isCurrent ? 2 : 1,
            borderColor: isCurrent ? colors.accent : colors.hairline,
            opacity: isCurrent ? 1 : 0.55,
          },
        ]}
      >
        <TurnDrawing view={view} />
      </View>
      <Text variant="label" color={isCurrent ? 'text' : 'muted'} style={styles.caption}>
        {VIEW_TITLES[view]}
      </Text>
    </View>
  );
}

export function ViewSlots(): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      {VIEW_NAMES.map((view) => (
        <Slot key={view} view={view} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, gap: space.xs },
  // Large text may use the gaps between slots.
  caption: { textAlign: 'center', maxWidth: '200%', marginHorizontal: -space.lg },
});
