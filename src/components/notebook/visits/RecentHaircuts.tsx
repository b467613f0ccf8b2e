import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { space } from '@/constants/theme';
import { useAccess } from '@/state/access';
import { useVisitList } from '@/state/notebook/visits';

import { openNewVisit } from '../links';
import { TimelineRow } from './TimelineRow';

const SHOWN = 3;

/** The start of the timeline, in History. */
export function RecentHaircuts(): ReactNode {
  const canEdit = useAccess('editNotebook');
  const visits = useVisitList(SHOWN + 1);
  if (!visits) return null;
  const seeAll = visits.length > SHOWN && (
    <Button
      label="See all"
      aria-label="See all haircuts"
      variant="quiet"
      compact
      style={{ marginVertical: -space.sm, marginRight: -space.md }}
      onPress={() => router.navigate('/haircuts')}
    />
  );
  return (
    <Section title="Haircuts" accessory={seeAll}>
      {visits.length > 0 ? (
        <Column style={{ marginBottom: -space.lg }}>
          {visits.slice(0, SHOWN).map((visit) => (
            <TimelineRow key={visit.id} visit={visit} />
          ))}
        </Column>
      ) : (
        <ListGroup>
          <ListRow
            icon="cut-outline"
            title="Log your first haircut"
            detail="With photos and a note"
            locked={!canEdit}
            onPress={openNewVisit}
          />
        </ListGroup>
      )}
    </Section>
  );
}
