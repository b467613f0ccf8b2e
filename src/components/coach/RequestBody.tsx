import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { radius, space } from '@/constants/theme';
import type { CloudQuestion } from '@/types/cloud';

const MONOSPACE = process.env.EXPO_OS === 'ios' ? 'Menlo' : 'monospace';

export function RequestBody({ body }: { body: CloudQuestion }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.block, { backgroundColor: colors.inset }]}>
      <Text selectable variant="caption" color="secondary" style={styles.json}>
        {JSON.stringify(body, null, 1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.control, padding: space.md },
  json: { fontFamily: MONOSPACE },
});
