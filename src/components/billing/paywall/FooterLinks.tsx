import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Layout';
import { space } from '@/constants/theme';

import { RestoreButton } from '../RestoreButton';
import { SmallLink } from './SmallLink';

export function FooterLinks({ withRestore = true }: { withRestore?: boolean }): ReactNode {
  return (
    <Row wrap justify={withRestore ? 'space-between' : 'center'}>
      {withRestore && <RestoreButton style={{ paddingHorizontal: space.xs }} />}
      <Row gap="sm">
        <SmallLink label="Terms" onPress={() => router.navigate('/terms')} />
        <SmallLink label="Privacy" onPress={() => router.navigate('/privacy')} />
      </Row>
    </Row>
  );
}
