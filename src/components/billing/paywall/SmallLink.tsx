import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';

import type { PlanAction } from '../planActions';

export function SmallLink({ label, onPress }: PlanAction): ReactNode {
  return (
    <Touchable role="link" label={label} onPress={onPress} style={styles.link}>
      <Text variant="caption" color="secondary" style={styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center', paddingHorizontal: space.xs },
  underlined: { textDecorationLine: 'underline' },
});
