import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StyleDrawing } from '@/components/drawings/StyleDrawing';
import { FadeIn } from '@/components/ui/FadeIn';
import { Hero } from '@/components/ui/Hero';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

import type { Words } from '../outcomeWords';
import type { PaywallReason } from '../paywallLink';
import { Medallion } from './Medallion';
import { ReasonDrawing, useDrawnFamily } from './ReasonDrawing';
import { useDrawingRoom } from './Room';

const PROFILE_SHARE = 0.68;
const SHORT_DRAWING = 72;

/** Two profiles, turned toward the thing he tapped. */
function Triptych({ reason, size }: { reason: PaywallReason; size: number }): ReactNode {
  const profile = { familyId: useDrawnFamily(), view: 'side', size: size * PROFILE_SHARE } as const;
  return (
    <FadeIn style={styles.triptych}>
      <StyleDrawing {...profile} haircutId="curly-top-fade" beardId="faded-beard" />
      <Medallion
        size={size}
        style={{ zIndex: 1, marginHorizontal: -size / 15 }}
        draw={(inner) => <ReasonDrawing reason={reason} size={inner} />}
      />
      <View style={styles.mirrored}>
        <StyleDrawing {...profile} haircutId="pompadour" beardId="light-stubble" />
      </View>
    </FadeIn>
  );
}

interface PaywallHeroProps extends Words {
  reason: PaywallReason;
}

export function PaywallHero({ reason, title, message }: PaywallHeroProps): ReactNode {
  const room = useDrawingRoom();
  if (room === null) {
    return (
      <Hero>
        <Row gap="md">
          <Column fill gap="xs">
            <Text role="heading" aria-level={1} variant="heading">
              {title}
            </Text>
            <Text variant="caption" color="secondary">
              {message}
            </Text>
          </Column>
          <ReasonDrawing reason={reason} size={SHORT_DRAWING} />
        </Row>
      </Hero>
    );
  }
  return (
    <Hero>
      <Triptych reason={reason} size={room} />
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  triptych: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  message: { alignSelf: 'center', maxWidth: 320 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
