import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';

import type { RestoreControl } from '../useRestore';

const PAGES = { Terms: '/terms', Privacy: '/privacy' };

export function FooterLinks({ restore }: { restore?: RestoreControl }): ReactNode {
  return (
    <Row wrap justify={restore ? 'space-between' : 'center'}>
      {restore && <Button {...restore} variant="quiet" compact style={styles.link} />}
      <Row gap="sm">
        {Object.entries(PAGES).map(([label, path]) => (
          <Touchable
            key={path}
            role="link"
            label={label}
            onPress={() => router.navigate(path)}
            style={styles.link}
          >
            <Text variant="caption" color="secondary" style={styles.underlined}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', paddingHorizontal: space.xs },
  underlined: { textDecorationLine: 'underline' },
});
