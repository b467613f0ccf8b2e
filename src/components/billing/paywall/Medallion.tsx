import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import type { Tone } from '@/components/ui/tone';
import { radius, space } from '@/constants/theme';

const RIM = 4;

export interface Seal {
  icon: IconName;
  tone: Tone;
}

interface MedallionProps {
  size: number;
  seal?: Seal;
  style?: StyleProp<ViewStyle>;
  draw: (size: number) => ReactNode;
}

/** A drawing in a brass ring. */
export function Medallion({ size, seal, style, draw }: MedallionProps): ReactNode {
  const { colors } = useTheme();
  const ring = { backgroundColor: colors.heroTop, borderColor: colors.brass };
  return (
    <View style={[styles.ring, ring, style]}>
      {draw(size - 2 * RIM)}
      {seal && (
        <View
          style={[styles.seal, { backgroundColor: colors[seal.tone], borderColor: colors.page }]}
        >
          <Icon name={seal.icon} color="onAccent" size={size / 8} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: RIM - 1, borderWidth: 1, borderRadius: radius.pill },
  seal: {
    position: 'absolute',
    right: '2%',
    bottom: '2%',
    padding: space.sm,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
});
