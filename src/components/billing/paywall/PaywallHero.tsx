import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StyleDrawing } from '@/components/drawings/StyleDrawing';
import { FadeIn } from '@/components/ui/FadeIn';
import { Hero } from '@/components/ui/Hero';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

import type { Words } from '../outcomeWords';
import type { PaywallReason } from '../paywallLink';
import { Medallion } from './Medallion';
import { ReasonDrawing, useDrawnFamily } from './ReasonDrawing';

const SIZES = { lead: 116, flank: 92, short: 72 };

/** Two profiles, turned toward the thing he tapped. */
function Triptych({ reason }: { reason: PaywallReason }): ReactNode {
  const profile = { familyId: useDrawnFamily(), view: 'side', size: SIZES.flank } as const;
  return (
    <FadeIn style={styles.triptych}>
      <StyleDrawing {...profile} haircutId="curly-top-fade" beardId="faded-beard" />
      <Medallion size={SIZES.lead} style={styles.lead}>
        <ReasonDrawing reason={reason} />
      </Medallion>
      <View style={styles.mirrored}>
        <StyleDrawing {...profile} haircutId="pompadour" beardId="light-stubble" />
      </View>
    </FadeIn>
  );
}

interface PaywallHeroProps extends Words {
  reason: PaywallReason;
  /** Leaves a short screen room for the plans. */
  isShort: boolean;
}

export function PaywallHero({ reason, isShort, title, message }: PaywallHeroProps): ReactNode {
  if (isShort) {
    return (
      <Hero>
        <Row gap="md">
          <Column fill gap="xs">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text variant="caption" color="secondary">
              {message}
            </Text>
          </Column>
          <ReasonDrawing reason={reason} size={SIZES.short} />
        </Row>
      </Hero>
    );
  }
  return (
    <Hero>
      <Triptych reason={reason} />
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  triptych: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  lead: { zIndex: 1, marginHorizontal: -space.md },
  mirrored: { transform: [{ scaleX: -1 }] },
});
