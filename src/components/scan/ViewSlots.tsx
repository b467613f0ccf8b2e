import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { TurnDrawing } from '@/components/drawings/TurnDrawing';
import { photoStyles } from '@/components/result/ScanPhoto';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { VIEW_TITLES, WEAKNESS_WORDS } from '@/data/scanWords';
import { retake, useSession, viewToCapture } from '@/state/scan/session';
import { VIEW_NAMES, type ScanWeakness, type ViewName } from '@/types/scan';

interface SlotsProps {
  /** Where there is room, a weak view's mark has words. */
  namesWeakness?: boolean;
}

function WeakMark({ weakness, namesWeakness }: SlotsProps & { weakness: ScanWeakness }): ReactNode {
  const { colors } = useTheme();
  const { mark } = WEAKNESS_WORDS[weakness];
  return (
    <View style={[photoStyles.frame, styles.overPhoto]}>
      <View
        accessible
        role="img"
        aria-label={mark}
        style={[styles.mark, { backgroundColor: colors.caution }]}
      >
        {namesWeakness ? (
          <Text variant="tiny" color="onAccent" align="center">
            {mark}
          </Text>
        ) : (
          <Icon name="alert-circle" size={14} color="onAccent" />
        )}
      </View>
    </View>
  );
}

function Slot({ view, ...props }: SlotsProps & { view: ViewName }): ReactNode {
  const { colors } = useTheme();
  const taken = useSession(({ views }) => views[view]);
  const isCurrent = useSession(viewToCapture) === view;
  if (taken && !isCurrent) {
    const weakness = taken.measured?.weakness;
    return (
      <View style={styles.slot}>
        <Touchable label={`Retake ${view}`} onPress={() => retake(view)} style={{ gap: space.xs }}>
          <View aria-hidden style={photoStyles.frame}>
            <Image source={{ uri: taken.capture.still.uri }} style={photoStyles.mirrored} />
          </View>
          <Text variant="label" color="accent" style={styles.caption}>
            Retake
          </Text>
        </Touchable>
        {weakness && <WeakMark weakness={weakness} {...props} />}
      </View>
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

export function ViewSlots(props: SlotsProps): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      {VIEW_NAMES.map((view) => (
        <Slot key={view} view={view} {...props} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, gap: space.xs },
  overPhoto: {
    position: 'absolute',
    width: '100%',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  mark: { alignSelf: 'stretch', alignItems: 'center', paddingVertical: space.xs },
  // Large text may use the gaps between slots.
  caption: { textAlign: 'center', maxWidth: '200%', marginHorizontal: -space.lg },
});
