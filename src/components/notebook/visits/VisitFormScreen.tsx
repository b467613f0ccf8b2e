import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup, SwitchRow } from '@/components/ui/List';
import { PickerField } from '@/components/ui/PickerField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { formatDate } from '@/engine/dates';
import { nameVisit, orderAt } from '@/engine/notebook/ownCard';
import { EARLIEST_DATE, findVisitFaults } from '@/engine/notebook/typing';
import { momentOf } from '@/engine/routine/calendar';
import {
  changeVisit,
  forgetVisitChanges,
  NEW_VISIT,
  startDraft,
  useVisitChanges,
} from '@/state/notebook/drafts';
import { dateToday } from '@/state/notebook/notebook';
import { logVisit, saveVisit } from '@/state/notebook/visits';
import type { Visit, VisitDraft, VisitKind } from '@/types/notebook';
import { VISIT_KINDS } from '@/types/stored/notebook';

import { ChipGroup } from '../ChipGroup';
import { FormLock } from '../FormLock';
import { NotebookRoute } from '../NotebookRoute';
import { SaveFooter } from '../SaveFooter';
import { PhotoField } from './PhotoField';
import { WithVisit } from './WithVisit';

const KIND_LABELS: Record<VisitKind, string> = {
  haircut: 'Haircut',
  beard: 'Beard trim',
  both: 'Both',
};

function VisitForm({ visit }: { visit?: Visit }): ReactNode {
  const visitId = visit?.id ?? NEW_VISIT;
  const [original] = useState(() => startDraft(visit));
  const draft = { ...original, ...useVisitChanges((changes) => changes[visitId]) };
  const change = (changes: Partial<VisitDraft>): void => changeVisit(visitId, changes);
  const today = dateToday();
  const faults = findVisitFaults(draft, today);
  const footer = (
    <SaveFooter
      label="Save"
      draft={draft}
      original={original}
      onSave={() => (visit ? saveVisit(draft) : logVisit(draft))}
      onFinish={() => forgetVisitChanges(visitId)}
    />
  );
  return (
    <Screen header={<TopBar title="Notebook" leave="Cancel" />} footer={footer}>
      <Text role="heading" variant="display">
        {visit ? 'Edit this visit' : 'Log a haircut'}
      </Text>
      <FormLock />
      <ChipGroup
        label="What was cut"
        value={draft.kind}
        options={VISIT_KINDS}
        labelOf={(kind) => KIND_LABELS[kind]}
        onChange={(kind) => change({ kind })}
      />
      {orderAt(draft) && (
        <ListGroup>
          <SwitchRow
            icon="bookmark-outline"
            title="As on my card"
            detail={nameVisit(draft)}
            value={draft.followedCard}
            onChange={(followedCard) => change({ followedCard })}
          />
        </ListGroup>
      )}
      <PickerField
        mode="date"
        label="Date"
        value={draft.date}
        shown={faults.date ? draft.date : formatDate(momentOf(draft.date))}
        startsAt={today}
        min={EARLIEST_DATE}
        max={today}
        error={faults.date}
        onChange={(date) => change({ date: date ?? '' })}
      />
      <PhotoField visitId={visitId} draft={draft} />
      <ChipGroup
        label="Would you have it again?"
        value={draft.wouldHaveAgain}
        options={[true, false, null]}
        labelOf={(would) => (would === null ? 'Not sure' : would ? 'Yes' : 'No')}
        onChange={(wouldHaveAgain) => change({ wouldHaveAgain })}
      />
      <TextField
        label="Next time"
        placeholder="A little longer on top."
        hint="It appears on your card until your next visit."
        multiline
        value={draft.nextTime}
        error={faults.nextTime}
        style={styles.note}
        onChangeText={(nextTime) => change({ nextTime })}
      />
      <TextField
        label="Barber"
        placeholder="A name or a shop"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        value={draft.barber}
        error={faults.barber}
        onChangeText={(barber) => change({ barber })}
      />
    </Screen>
  );
}

export function VisitFormScreen(): ReactNode {
  const { visitId = NEW_VISIT } = useLocalSearchParams();
  return (
    <NotebookRoute>
      {visitId === NEW_VISIT ? <VisitForm /> : <WithVisit screen={VisitForm} />}
    </NotebookRoute>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 88, textAlignVertical: 'top' } });
