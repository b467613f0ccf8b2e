import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FamilyDrawing } from '@/components/drawings/FamilyDrawing';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAccess, useTier } from '@/state/access';

export function Invitation(): ReactNode {
  const mayScan = useAccess('scan');
  const price = mayScan ? ' Your first scan is free.' : ' Further scans are part of Pro.';
  return (
    <>
      <Row gap="md">
        <Text role="heading" variant="display" fill>
          Find your styling family
        </Text>
        <View style={{ width: '44%' }}>
          <FamilyDrawing familyId="oval" measured />
        </View>
      </Row>
      <Text color="secondary">
        Three views, measured on this device in under a minute.{useTier() !== 'pro' && price}
      </Text>
      <Button
        label={mayScan ? 'Start scan' : 'New scan'}
        icon="scan-outline"
        onPress={() => router.navigate('/scan')}
      />
    </>
  );
}
