import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { LockedState } from '@/components/billing/LockedState';
import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { space } from '@/constants/theme';
import { useAccess } from '@/state/access';
import { onNewAnswer, useExchanges } from '@/state/coach/thread';

import { Composer } from './Composer';
import { EarlierMessages } from './EarlierMessages';
import { ModeChip } from './ModeChip';
import { Starters } from './Starters';
import { Thread } from './Thread';

const title = { eyebrow: 'Grooming', title: 'Coach' };

function LockedCoach(): ReactNode {
  return (
    <Screen>
      <ScreenTitle {...title} />
      <LockedState
        reason="coach"
        drawing={<SceneDrawing scene="coach" size={168} />}
        title="Answers that fit you"
        message="Ask about haircuts, beards, shaving, skin and color. The Coach draws on your scan and your routine, and runs on this device."
      />
    </Screen>
  );
}

export function CoachScreen(): ReactNode {
  const canRead = useAccess('readCoach');
  const canAsk = useAccess('askCoach');
  const exchanges = useExchanges();
  const isEmpty = exchanges?.length === 0;
  // A screen reader's focus stays in the composer, so each answer is read out.
  useEffect(() => onNewAnswer((text) => AccessibilityInfo.announceForAccessibility(text)), []);
  if (!canRead || (isEmpty && !canAsk)) return <LockedCoach />;

  const footer = canAsk ? (
    <Composer />
  ) : (
    <ReadOnlyNotice reason="coach" message="You can still read this conversation." />
  );
  return (
    <Screen
      scroll={isEmpty}
      header={
        <View style={styles.header}>
          <ScreenTitle {...title} accessory={canAsk && <ModeChip />} />
        </View>
      }
      footer={exchanges && footer}
    >
      {!exchanges && <EarlierMessages />}
      {exchanges && (isEmpty ? <Starters /> : <Thread exchanges={exchanges} canAsk={canAsk} />)}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
