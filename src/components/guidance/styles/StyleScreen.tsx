import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFound } from '@/components/shell/NotFound';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { beards } from '@/data/styles/beards';
import { describeFit, isBeard, isStyle, kindOf, styleOf } from '@/engine/guidance/catalog';
import { explainStyle, type Reason } from '@/engine/guidance/reason';
import { placeProportions } from '@/engine/scan/proportions';
import type { StyleId } from '@/types/styleIds';
import { makeCard } from '@/engine/guidance/card/make';
import { describeUpkeep } from '@/engine/guidance/upkeep';
import { useHairProfile } from '@/state/guidance/hairProfile';
import { useScanRecord } from '@/state/scan/library';
import type { FamilyId } from '@/types/family';

import { KINDS } from '../kinds';
import { openBarberCard } from '../links';
import { ProRoute } from '../ProRoute';
import { BeardLines } from './BeardLines';
import { CardView } from './CardView';
import { KeepButton } from './KeepButton';
import { CardPortraits } from './StylePortrait';

interface StyleDetailProps {
  id: StyleId;
  familyId: FamilyId;
  reason: Reason | null;
}

function StyleDetail({ id, familyId, reason }: StyleDetailProps): ReactNode {
  const { name, summary } = styleOf(id);
  const profile = useHairProfile();
  const upkeep = describeUpkeep(id, profile);
  const beard = isBeard(id) ? beards[id] : null;
  const hero = (
    <Hero>
      <CardPortraits card={makeCard([id], profile, familyId)} familyId={familyId} />
      <Column gap="xs">
        <Text role="heading" variant="display">
          {name}
        </Text>
        <Text color="secondary">
          {summary} {describeFit(id)}
        </Text>
      </Column>
    </Hero>
  );
  const footer = (
    <Row wrap gap="sm">
      <KeepButton brief id={id} />
      <Button
        label="Barber card"
        icon="reader-outline"
        style={{ flexGrow: 1 }}
        onPress={() => openBarberCard([id], familyId)}
      />
    </Row>
  );
  return (
    <Screen header={<TopBar title={KINDS[kindOf(id)].title} />} hero={hero} footer={footer}>
      {reason && (
        <Section minor title="Why it suits you">
          <Column gap="xs">
            <Text variant="heading">{reason.line}</Text>
            <Text variant="caption" color="muted">
              {reason.evidence}
            </Text>
          </Column>
        </Section>
      )}
      <Section minor title="What to ask the barber">
        <CardView card={makeCard([id], profile, familyId)} />
      </Section>
      <Section title="Upkeep">
        <Card>
          {beard?.growIn && (
            <IconLine icon="hourglass-outline" title="To grow it" text={`${beard.growIn}.`} />
          )}
          <IconLine icon="calendar-outline" title="Trims" text={upkeep.trims} />
          <IconLine icon="sunny-outline" title="Day to day" text={upkeep.daily} />
          <IconLine icon="flask-outline" title="What to use" text={upkeep.product} />
        </Card>
      </Section>
      {beard?.needs === 'full' && <BeardLines />}
    </Screen>
  );
}

function StyleOfScan({ id, scanId }: { id: StyleId; scanId: string }): ReactNode {
  const record = useScanRecord(scanId);
  if (record === undefined) return <Loading />;
  const familyId = record?.scan.familyId;
  if (!record || !familyId)
    return <NotFound title="This style needs a scan" message="Open it from one of your results." />;
  return (
    <StyleDetail
      id={id}
      familyId={familyId}
      reason={explainStyle(id, { familyId, proportions: placeProportions(record.measurement) })}
    />
  );
}

export function StyleScreen(): ReactNode {
  const { styleId, scanId } = useLocalSearchParams();
  if (!isStyle(styleId))
    return (
      <NotFound
        title="This style is not here"
        message="Your result lists the ones that suit you."
      />
    );
  return (
    <ProRoute kind={kindOf(styleId)}>
      <StyleOfScan id={styleId} scanId={String(scanId)} />
    </ProRoute>
  );
}
