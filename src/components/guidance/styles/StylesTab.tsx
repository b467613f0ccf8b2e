import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { recommendStyles } from '@/engine/guidance/recommend';
import { placeProportions } from '@/engine/scan/proportions';
import { useHairProfile } from '@/state/guidance/hairProfile';
import type { FamilyId } from '@/types/family';
import type { StyleKind } from '@/types/guidance';
import type { ScanRecord } from '@/types/scanRecord';

import { HairProfileRow } from '../HairProfileRow';
import { BeardLines } from './BeardLines';
import { StyleCard } from './StyleCard';

interface StylesTabProps {
  kind: StyleKind;
  familyId: FamilyId;
  record: ScanRecord;
}

export function StylesTab({ kind, familyId, record }: StylesTabProps): ReactNode {
  const { aim, styleIds, avoid } = recommendStyles(
    kind,
    { familyId, proportions: placeProportions(record.measurement) },
    useHairProfile(),
  );
  return (
    <>
      <Column gap="md">
        <Column gap="xs">
          <Text variant="eyebrow" color="accent">
            The aim
          </Text>
          <Text variant="heading">{aim}</Text>
        </Column>
        <ListGroup>
          <HairProfileRow />
        </ListGroup>
        {styleIds.map((id) => (
          <StyleCard key={id} id={id} familyId={familyId} record={record} />
        ))}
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
