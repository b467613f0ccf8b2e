import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { shallow } from 'zustand/shallow';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { describeFailure } from '@/engine/failure';
import { formatTime } from '@/engine/routine/clockTime';
import { draftOf, draftTime, type StepDraft } from '@/engine/routine/draft';
import { findTitleFault, TITLE_LIMIT, titleLength } from '@/engine/routine/steps';
import { useAccess } from '@/state/access';
import { forgetDraft, keepDraft, useDrafts } from '@/state/routine/drafts';
import { useWillRemind } from '@/state/routine/reminders';
import { addStep, deleteStep, editStep, restoreStep } from '@/state/routine/steps';
import { useRoutine } from '@/state/routine/routine';
import { reportFailure, showToast } from '@/state/toast';
import type { ClockTime, RoutineStep, TimeOfDay } from '@/types/routine';

import { DiscardGuard } from './DiscardGuard';
import { backToRoutine, NEW_STEP } from './links';
import { TimeField, UNREADABLE_TIME } from './TimeField';
import { TimeOfDayPicker } from './TimeOfDayPicker';
import { timeOfDayLooks } from './timesOfDay';

async function deleteWithUndo(step: RoutineStep): Promise<void> {
  await deleteStep(step.id);
  showToast(`Deleted “${step.title}”`, {
    label: 'Undo',
    onPress: () => reportFailure(restoreStep(step), 'The step could not be restored.'),
  });
}

function describeTime(time: string | null, willRemind: boolean): string {
  if (!time)
    return willRemind ? 'Optional. Add one to be reminded.' : 'Optional. Type one, or tap below.';
  return willRemind ? `Reminds you every day at ${time}.` : `Every day at ${time}.`;
}

/** The other half of the day, when the time that he typed plainly belongs there. */
function findFittingPart(chosen: TimeOfDay, time: ClockTime | null): TimeOfDay | null {
  if (!time) return null;
  if (chosen === 'morning' && time >= '17:00') return 'evening';
  return chosen === 'evening' && time >= '05:00' && time < '12:00' ? 'morning' : null;
}

/** Edits a step, or writes a new one. */
export function StepForm({ step }: { step?: RoutineStep }): ReactNode {
  const canEdit = useAccess('editRoutine');
  const willRemind = useWillRemind();
  const uses24Hours = useRoutine((routine) => routine.uses24Hours);
  const [original] = useState(() => draftOf(step, uses24Hours));
  const stepId = step?.id ?? NEW_STEP;
  const [draft, setDraft] = useState(() => useDrafts.getState()[stepId] ?? original);
  const [phase, setPhase] = useState<'typing' | 'refused' | 'saving' | 'saved'>('typing');
  const [failure, setFailure] = useState<string | null>(null);
  const titleField = useRef<TextInput>(null);
  const timeField = useRef<TextInput>(null);

  // Leaves after a render, by when the guard knows that there is nothing to lose.
  useEffect(() => {
    if (phase === 'saved') backToRoutine();
  }, [phase]);

  const reminderTime = draftTime(draft, uses24Hours);
  const fittingPart = findFittingPart(draft.timeOfDay, reminderTime);
  const titleFault = findTitleFault(draft.title);
  const timeFault = !reminderTime && draft.time.trim() ? UNREADABLE_TIME : null;
  const showsFaults = phase === 'refused';
  const isBusy = phase === 'saving' || phase === 'saved';

  const change = (changes: Partial<StepDraft>): void => {
    const changed = { ...draft, ...changes };
    setDraft(changed);
    keepDraft(stepId, changed);
  };

  const finish = async (work: Promise<void>, whatFailed: string): Promise<void> => {
    setPhase('saving');
    setFailure(null);
    try {
      await work;
      forgetDraft(stepId);
      setPhase('saved');
    } catch (error) {
      setPhase('typing');
      setFailure(`${whatFailed} ${describeFailure(error)}`);
    }
  };

  const save = (): void => {
    if (isBusy) return;
    if (titleFault || timeFault) {
      setPhase('refused');
      (titleFault ? titleField : timeField).current?.focus();
      return;
    }
    const { title, timeOfDay, active } = draft;
    const details = { title, timeOfDay, reminderTime };
    const work = step ? editStep(step.id, { ...details, active }) : addStep(details);
    void finish(work, 'This step was not saved.');
  };

  return (
    <Screen
      header={<TopBar title="Routine" leave="Cancel" onLeave={backToRoutine} />}
      footer={
        <Column gap="sm">
          {failure !== null && <Notice tone="bad" message={failure} />}
          <Button label="Save step" busy={isBusy} disabled={!canEdit} onPress={save} />
        </Column>
      }
    >
      <Text role="heading" variant="display">
        {step ? 'Edit step' : 'New step'}
      </Text>
      {!canEdit && (
        <ReadOnlyNotice reason="routine" message="Saving needs Pro. What you typed stays here." />
      )}
      <TextField
        ref={titleField}
        label="Title"
        placeholder="What will you do?"
        autoFocus={!step}
        returnKeyType="done"
        readOnly={!canEdit}
        value={draft.title}
        error={showsFaults || titleLength(draft.title) > TITLE_LIMIT ? titleFault : null}
        onChangeText={(title) => change({ title })}
        onSubmitEditing={save}
      />
      <TimeOfDayPicker
        value={draft.timeOfDay}
        disabled={!canEdit}
        onChange={(timeOfDay) => change({ timeOfDay })}
      />
      <TimeField
        ref={timeField}
        label="Time"
        placeholder="No set time"
        suggestions={timeOfDayLooks[draft.timeOfDay].usualTimes}
        readOnly={!canEdit}
        value={draft.time}
        hint={describeTime(reminderTime && formatTime(reminderTime, uses24Hours), willRemind)}
        error={showsFaults ? timeFault : null}
        onChangeText={(time) => change({ time })}
        onSubmitEditing={save}
      />
      {canEdit && fittingPart && (
        <Notice
          message={`That time is in the ${fittingPart}, but the step is listed under ${timeOfDayLooks[draft.timeOfDay].name}.`}
          action={{
            label: `Move to ${timeOfDayLooks[fittingPart].name}`,
            onPress: () => change({ timeOfDay: fittingPart }),
          }}
        />
      )}
      {step && canEdit && (
        <ListGroup>
          <SwitchRow
            icon="pause"
            title="Pause this step"
            detail="Not due, and no reminder"
            value={!draft.active}
            onChange={(isPaused) => change({ active: !isPaused })}
          />
          <ListRow
            icon="trash-outline"
            tone="bad"
            title="Delete step"
            accessory={false}
            disabled={isBusy}
            onPress={() => void finish(deleteWithUndo(step), 'This step was not deleted.')}
          />
        </ListGroup>
      )}
      <DiscardGuard
        hasChanges={phase !== 'saved' && !shallow(draft, original)}
        onDiscard={() => forgetDraft(stepId)}
      />
    </Screen>
  );
}
