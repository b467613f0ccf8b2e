import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StylePortrait } from '@/components/guidance/styles/StylePortrait';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { isHaircut, styleOf } from '@/engine/guidance/catalog';
import { useScans } from '@/state/scan/library';
import type { StyleId } from '@/types/styleIds';

const INSIDE = 'Lengths, upkeep and words';
const PORTRAIT = { alone: 88, listed: 60 };

/** The styles that an answer is about. Each opens its own page. */
export function AnswerStyles({ ids }: { ids: readonly StyleId[] }): ReactNode {
  const { colors } = useTheme();
  const familyId = useScans(({ latest }) => latest?.familyId) ?? 'oval';
  const isAlone = ids.length === 1;
  return (
    <View>
      {ids.map((id) => (
        <Touchable
          key={id}
          label={`${styleOf(id).name}: ${INSIDE}`}
          onPress={() => router.navigate(`/style/${id}`)}
          style={[styles.row, isAlone && styles.alone, { borderColor: colors.hairline }]}
        >
          <StylePortrait
            styleIds={[id]}
            familyId={familyId}
            view={isHaircut(id) ? 'side' : 'front'}
            size={isAlone ? PORTRAIT.alone : PORTRAIT.listed}
          />
          <Column fill>
            <Text variant="strong">{styleOf(id).name}</Text>
            {isAlone && (
              <Text variant="caption" color="muted">
                {INSIDE}
              </Text>
            )}
          </Column>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderTopWidth: 1,
    paddingVertical: space.xs,
  },
  alone: { paddingTop: space.md },
});
