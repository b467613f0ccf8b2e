import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { describeOccasion } from '@/engine/notebook/ownCard';
import { deleteCard, useCardNotes, useOwnCard, useOwnFamily } from '@/state/notebook/card';
import { useReferences } from '@/state/notebook/visits';
import { reportFailure } from '@/state/toast';
import type { Visit } from '@/types/notebook';

import { openCardEditor } from '../links';
import { LogButton } from '../LogButton';
import { NotebookRoute } from '../NotebookRoute';
import { PhotoGallery } from '../visits/PhotoGallery';
import { CardNotes } from './CardNotes';
import { CardPage } from './CardPage';

function Reference({ visit }: { visit: Visit }): ReactNode {
  const noun = visit.kind === 'beard' ? 'trim' : 'cut';
  return (
    <Section minor title={visit.wouldHaveAgain ? `A ${noun} I liked` : `An earlier ${noun}`}>
      <PhotoGallery visit={visit} />
      <Text variant="caption" color="muted">
        {describeOccasion(visit)}
      </Text>
    </Section>
  );
}

function DeleteCardButton(): ReactNode {
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <Button label="Delete this card" variant="quietDanger" onPress={() => setConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Delete your card?"
          message="Your logged haircuts stay, each with the card as it was that day."
          confirmLabel="Delete card"
          cancelLabel="Keep it"
          onConfirm={() => reportFailure(deleteCard(), 'Your card could not be deleted.')}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

function OwnCard(): ReactNode {
  const card = useOwnCard();
  const familyId = useOwnFamily();
  const notes = useCardNotes();
  const references = useReferences(card?.order);
  const photos = references.map((visit) => <Reference key={visit.id} visit={visit} />);
  if (!card)
    return (
      <Screen header={<TopBar title="Your card" leave="Close" />}>
        <EmptyState
          drawing={<SceneDrawing scene="notebook" size={150} />}
          title="No card yet"
          message="Set your guards and lengths once. Your card puts them into words for any barber."
        >
          <Button label="Start from a style" onPress={() => router.navigate('/styles')} />
          <Button label="Start from nothing" variant="secondary" onPress={openCardEditor} />
        </EmptyState>
        <CardNotes notes={notes} />
        {photos}
      </Screen>
    );
  return (
    <CardPage
      title="Your card"
      order={card.order}
      familyId={familyId}
      notes={notes}
      photos={references[0]?.photos ?? []}
      after={<DeleteCardButton />}
      footer={
        <Row wrap gap="sm">
          <Button
            label="Edit"
            aria-label="Edit card"
            variant="secondary"
            style={styles.edit}
            onPress={openCardEditor}
          />
          <LogButton style={styles.log} />
        </Row>
      }
    >
      {photos}
    </CardPage>
  );
}

export const OwnCardScreen = (): ReactNode => (
  <NotebookRoute>
    <OwnCard />
  </NotebookRoute>
);

const styles = StyleSheet.create({ edit: { flexGrow: 1 }, log: { flexGrow: 2 } });
