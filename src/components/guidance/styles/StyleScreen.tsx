import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MakeCardButton } from '@/components/notebook/card/MakeCardButton';
import { NotFound } from '@/components/shell/NotFound';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/theme';
import { beards } from '@/data/styles/beards';
import { isBeard, isStyle, kindOf, styleOf } from '@/engine/guidance/catalog';
import { describeWait } from '@/engine/guidance/growth';
import { explainStyle } from '@/engine/guidance/reason';
import { rankStyles } from '@/engine/guidance/recommend';
import { describeUpkeep } from '@/engine/guidance/upkeep';
import { useFace } from '@/state/guidance/guidance';
import { useHairProfile } from '@/state/guidance/hairProfile';
import type { Face } from '@/types/style';
import type { StyleId } from '@/types/styleIds';

import { KINDS } from '../kinds';
import { openBarberCard } from '../links';
import { ProRoute } from '../ProRoute';
import { BeardLines } from './BeardLines';
import { CardView } from './CardView';
import { CardPortraits } from './StylePortrait';
import { useStyleAdvice } from './useStyleAdvice';
import { FIT_MARKS } from './VerdictBadges';

function Why({ id, face }: { id: StyleId; face: Face }): ReactNode {
  // A reason describes the usual cut, not one that was changed to get it off his avoid list.
  if (!rankStyles(kindOf(id), face, useHairProfile()).includes(id)) return null;
  const { line, evidence } = explainStyle(id, face);
  return (
    <Section minor title="Why it suits you">
      <Column gap="xs">
        <Text variant="heading">{line}</Text>
        <Text variant="caption" color="muted">
          {evidence}
        </Text>
      </Column>
    </Section>
  );
}

function Upkeep({ id }: { id: StyleId }): ReactNode {
  const { trims, daily, product, minutes } = describeUpkeep(id, useHairProfile());
  const growIn = isBeard(id) && beards[id].growIn;
  return (
    <Section title="Upkeep">
      <Card>
        {growIn && <IconLine icon="hourglass-outline" title="To grow it" text={`${growIn}.`} />}
        <IconLine icon="calendar-outline" title="Trims" text={trims} />
        <IconLine icon="sunny-outline" title={`About ${minutes} min a day`} text={daily} />
        <IconLine icon="flask-outline" title="What to use" text={product} />
      </Card>
    </Section>
  );
}

function StyleDetail({ id, face }: { id: StyleId; face: Face | null }): ReactNode {
  const { name, otherNames, summary } = styleOf(id);
  const familyId = face?.familyId ?? null;
  const { card, fit, note, wait, needs } = useStyleAdvice(id, familyId);
  const hero = (
    <Hero>
      <CardPortraits card={card} familyId={familyId} />
      <Column gap="xs">
        <Text role="heading" variant="display">
          {name}
        </Text>
        <Text color="secondary">{needs ? `${summary} ${needs}` : summary}</Text>
        <Text variant="caption" color="secondary">
          Also: {otherNames.join(' · ')}
        </Text>
      </Column>
    </Hero>
  );
  const footer = (
    <Row wrap gap="sm">
      <Button
        label="Barber card"
        variant="secondary"
        style={{ flexGrow: 1, paddingHorizontal: space.sm }}
        onPress={() => openBarberCard([id], familyId)}
      />
      <MakeCardButton styleIds={[id]} familyId={familyId} />
    </Row>
  );
  const { label, ...mark } = FIT_MARKS[fit];
  return (
    <Screen header={<TopBar title={KINDS[kindOf(id)].title} />} hero={hero} footer={footer}>
      {face && <Why id={id} face={face} />}
      {(note || wait) && (
        <Column gap="sm">
          {note && <Notice {...mark} title={label} message={note} />}
          {wait && (
            <Notice
              icon="hourglass-outline"
              title={describeWait(wait.months)}
              message={`Until then, say: “${wait.meanwhile}”`}
            />
          )}
        </Column>
      )}
      <Section minor title="What to ask the barber">
        <CardView card={card} />
      </Section>
      <Upkeep id={id} />
      {isBeard(id) && beards[id].needs === 'full' && <BeardLines />}
    </Screen>
  );
}

function StyleOfScan({ id, scanId }: { id: StyleId; scanId?: string }): ReactNode {
  const face = useFace(scanId);
  return face === undefined ? <Loading /> : <StyleDetail id={id} face={face} />;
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
      <StyleOfScan id={styleId} scanId={scanId?.toString()} />
    </ProRoute>
  );
}
