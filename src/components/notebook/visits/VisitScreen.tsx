import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openPaywall } from '@/components/billing/paywallLink';
import { CardName } from '@/components/guidance/styles/CardName';
import { CardView } from '@/components/guidance/styles/CardView';
import { CardPortraits } from '@/components/guidance/styles/StylePortrait';
import { Button, IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { goBackOr } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import {
  describeOccasion,
  KIND_NAMES,
  nameVisit,
  notesOn,
  orderAt,
} from '@/engine/notebook/ownCard';
import { useAccess } from '@/state/access';
import { makeCardAgain, useOwnFamily } from '@/state/notebook/card';
import { reportFailure } from '@/state/toast';
import type { Visit } from '@/types/notebook';

import { CardNotes } from '../card/CardNotes';
import { openVisitEditor } from '../links';
import { NotebookRoute } from '../NotebookRoute';
import { AgainBadge } from './AgainBadge';
import { DeleteVisitSheet } from './DeleteVisitSheet';
import { PhotoGallery } from './PhotoGallery';
import { WithVisit } from './WithVisit';

const leave = (): void => goBackOr('/history');

function VisitDetails({ visit }: { visit: Visit }): ReactNode {
  const canEdit = useAccess('editNotebook');
  const familyId = useOwnFamily();
  const [isDeleting, setDeleting] = useState(false);
  const order = orderAt(visit);
  const trash = (
    <IconButton
      icon="trash-outline"
      label="Delete"
      color="secondary"
      onPress={() => setDeleting(true)}
    />
  );
  const footer = (
    <Row wrap gap="sm">
      <Button
        label="Edit"
        variant="secondary"
        style={styles.action}
        onPress={() => openVisitEditor(visit.id)}
      />
      {order && (
        <Button
          label="Make it my card"
          icon={canEdit ? 'bookmark-outline' : 'lock-closed-outline'}
          style={styles.action}
          onPress={() =>
            canEdit
              ? reportFailure(makeCardAgain(visit), 'Your card could not be saved.')
              : openPaywall('notebook')
          }
        />
      )}
    </Row>
  );
  return (
    <Screen
      header={<TopBar title={KIND_NAMES[visit.kind]} onLeave={leave} action={trash} />}
      footer={footer}
    >
      <Column gap="sm" align="flex-start">
        <CardName role="heading" variant="display" name={nameVisit(visit)} />
        <Text color="secondary">{describeOccasion(visit)}</Text>
        <AgainBadge visit={visit} />
      </Column>
      {visit.photos.length > 0 && <PhotoGallery visit={visit} />}
      {!!visit.nextTime && <CardNotes notes={[{ title: 'Next time', text: visit.nextTime }]} />}
      {order ? (
        <Section title="Your card that day">
          <CardPortraits card={order} familyId={familyId} />
          <CardView card={order}>
            <CardNotes notes={notesOn(visit.card, null, null)} />
          </CardView>
        </Section>
      ) : (
        <Text color="muted">No card was saved with this visit.</Text>
      )}
      {isDeleting && (
        <DeleteVisitSheet visit={visit} onConfirm={leave} onClose={() => setDeleting(false)} />
      )}
    </Screen>
  );
}

export const VisitScreen = (): ReactNode => (
  <NotebookRoute>
    <WithVisit screen={VisitDetails} />
  </NotebookRoute>
);

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
