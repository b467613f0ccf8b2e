import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { IconLine } from '@/components/ui/IconLine';
import { Column } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { recommendStyles } from '@/engine/guidance/recommend';
import { useHairProfile } from '@/state/guidance/hairProfile';
import type { StyleKind } from '@/types/guidance';
import type { Face } from '@/types/style';

import { BrowseRow } from '../browse/BrowseRow';
import { ProfilePrompt } from '../profile/ProfilePrompt';
import { BeardLines } from './BeardLines';
import { StyleCard } from './StyleCard';

interface StylesTabProps {
  kind: StyleKind;
  face: Face;
  scanId: string;
}

export function StylesTab({ kind, face, scanId }: StylesTabProps): ReactNode {
  const { aim, styleIds, avoid } = recommendStyles(kind, face, useHairProfile());
  return (
    <>
      <ProfilePrompt kind={kind} />
      <Column gap="md">
        <Column gap="xs">
          <Text variant="eyebrow" color="accent">
            The aim
          </Text>
          <Text variant="heading">{aim}</Text>
        </Column>
        {styleIds.map((id) => (
          <FadeIn key={id}>
            <StyleCard id={id} face={face} scanId={scanId} />
          </FadeIn>
        ))}
        <ListGroup>
          <BrowseRow kind={kind} scanId={scanId} />
        </ListGroup>
      </Column>
      {kind === 'beard' && <BeardLines />}
      <Section title="Styles to avoid">
        <Card>
          {avoid.map(({ name, reason }) => (
            <IconLine key={name} icon="close-circle-outline" title={name} text={reason} />
          ))}
        </Card>
      </Section>
    </>
  );
}
