import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openPaywall } from '@/components/billing/paywallLink';
import { FadeIn } from '@/components/ui/FadeIn';
import { Column } from '@/components/ui/Layout';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { WEAKNESS_WORDS } from '@/data/scanWords';
import { faceOf } from '@/engine/guidance/face';
import { useAccess } from '@/state/access';
import { useGuidance } from '@/state/guidance/guidance';
import { GUIDANCE_KINDS, type GuidanceKind, type ScanGuidance } from '@/types/guidance';
import type { ScanRecord } from '@/types/scanRecord';

import { ColorsTab } from './colors/ColorsTab';
import { KINDS } from './kinds';
import { LockedCards } from './LockedCards';
import { NotEnoughEvidence } from './NotEnoughEvidence';
import { SkinFooter, SkinTab } from './skin/SkinTab';
import { StylesTab } from './styles/StylesTab';
import { TabStrip } from './TabStrip';

const chooseTab = (tab: GuidanceKind): void => router.setParams({ tab });

// The tab is chosen first, so that a purchase comes back to it.
function unlockTab(tab: GuidanceKind): void {
  chooseTab(tab);
  openPaywall(tab);
}

interface TabProps {
  kind: GuidanceKind;
  guidance: ScanGuidance;
  record: ScanRecord;
}

function TabContent({ kind, guidance, record }: TabProps): ReactNode {
  const { id, familyId, weakness } = record.scan;
  const found = guidance[kind];
  if (!found.gatePassed) return <NotEnoughEvidence gap={found.gap} weakness={weakness} />;
  if ('shine' in found) return familyId && <SkinTab skin={found} familyId={familyId} />;
  if ('undertone' in found) return <ColorsTab scanId={id} coloring={found} />;
  const face = faceOf(record);
  return face && <StylesTab kind={kind === 'beard' ? kind : 'haircut'} face={face} scanId={id} />;
}

function OpenTab(tab: TabProps): ReactNode {
  const { kind, guidance } = tab;
  const failed = GUIDANCE_KINDS.filter((other) => !guidance[other].gatePassed);
  return (
    <>
      <TabStrip current={kind} failed={failed} onChoose={chooseTab} />
      {failed.length > 0 && !failed.includes(kind) && (
        <Text variant="caption" color="muted" align="center">
          Not enough evidence for {failed.map((other) => KINDS[other].title).join(' or ')}.
        </Text>
      )}
      <FadeIn key={kind} style={styles.panel}>
        <TabContent {...tab} />
        {kind === 'skin' && <SkinFooter />}
      </FadeIn>
    </>
  );
}

export function GuidanceTabs({ record }: { record: ScanRecord }): ReactNode {
  const { tab } = useLocalSearchParams();
  const kind = GUIDANCE_KINDS.find((known) => known === tab) ?? 'haircut';
  const { id, confidenceBand, weakness } = record.scan;
  const guidance = useGuidance(id);
  const isOpen = useAccess('guidance');
  const tabSaysWhatToChange = isOpen && guidance && !guidance[kind].gatePassed;
  return (
    <>
      {isOpen ? (
        <Column gap="md">
          {guidance ? <OpenTab kind={kind} guidance={guidance} record={record} /> : <Loading />}
        </Column>
      ) : (
        <LockedCards band={confidenceBand} onOpen={unlockTab} />
      )}
      {weakness && !tabSaysWhatToChange && (
        <Notice
          tone="caution"
          icon="contrast"
          title="For High confidence next time"
          message={WEAKNESS_WORDS[weakness].changes.join(' ')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.xl, paddingTop: space.xs } });
