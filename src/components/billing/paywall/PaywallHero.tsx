import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StyleDrawing } from '@/components/drawings/StyleDrawing';
import { openExampleCard } from '@/components/guidance/links';
import { FadeIn } from '@/components/ui/FadeIn';
import { Hero } from '@/components/ui/Hero';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAccess } from '@/state/access';

import type { Words } from '../outcomeWords';
import type { PaywallReason } from '../paywallLink';
import { Medallion } from './Medallion';
import { ReasonDrawing, useDrawnFamily } from './ReasonDrawing';
import { useSpareRoom } from './Room';
import { SmallLink } from './SmallLink';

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

function ExampleLink({ justify }: { justify: 'center' | 'flex-start' }): ReactNode {
  if (useAccess('guidance')) return null;
  return (
    <Row justify={justify} style={styles.example}>
      <SmallLink label="See an example card" onPress={() => openExampleCard('paywall')} />
    </Row>
  );
}

interface PaywallHeroProps extends Words {
  reason: PaywallReason;
}

export function PaywallHero({ reason, title, message }: PaywallHeroProps): ReactNode {
  const room = useSpareRoom().drawing;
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
            <ExampleLink justify="flex-start" />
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
        <ExampleLink justify="center" />
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  triptych: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  message: { alignSelf: 'center', maxWidth: 320 },
  // The link's words, not its touch target, set the spacing.
  example: { marginTop: -space.md, marginBottom: -space.lg, marginHorizontal: -space.xs },
  mirrored: { transform: [{ scaleX: -1 }] },
});
