import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { describeFailure } from '@/engine/failure';
import { DAY_START, EVENING_START } from '@/engine/routine/localTime';
import { EVERY_DAY } from '@/engine/routine/schedule';
import { findTitleFault, TITLE_LIMIT } from '@/engine/routine/steps';
import { tidyLength } from '@/engine/typedText';
import { useAccess } from '@/state/access';
import { forgetDraft, keepDraft, useDrafts, type StepDraft } from '@/state/routine/drafts';
import { useWillRemind } from '@/state/routine/reminders';
import { addStep, editStep } from '@/state/routine/steps';
import type { ClockTime, RoutineStep, TimeOfDay } from '@/types/routine';

import { DiscardGuard } from './DiscardGuard';
import { backToRoutine, NEW_STEP } from './links';
import { ScheduleField } from './ScheduleField';
import { TileChoice } from './TileChoice';
import { TimeField, UNFINISHED_TIME } from './TimeField';
import { timeOfDayLooks } from './timesOfDay';

const NEW_DRAFT: StepDraft = {
  title: '',
  timeOfDay: 'morning',
  reminderTime: null,
  schedule: EVERY_DAY,
};

const draftOf = ({
  title,
  timeOfDay,
  reminderTime,
  schedule,
}: StepDraft = NEW_DRAFT): StepDraft => ({ title, timeOfDay, reminderTime, schedule });

function describeTime(time: ClockTime | null, willRemind: boolean): string {
  if (!time) return willRemind ? 'Optional. Add one to be reminded.' : 'Optional.';
  if (time < DAY_START) return 'After midnight. It counts for the day that is ending.';
  return willRemind ? 'Reminds you on the days it is due.' : 'Shown beside the step.';
}

/** The part of the day that a time belongs in, when it plainly is not the one that he chose. */
function findFittingPart({ timeOfDay, reminderTime: time }: StepDraft): TimeOfDay | null {
  if (!time) return null;
  if (timeOfDay === 'morning' && time >= EVENING_START) return 'evening';
  if (timeOfDay !== 'evening' || time < DAY_START || time >= '15:00') return null;
  return time < '12:00' ? 'morning' : 'any';
}

/** Edits a step, or writes a new one. */
export function StepForm({ step }: { step?: RoutineStep }): ReactNode {
  const canEdit = useAccess('editRoutine');
  const willRemind = useWillRemind();
  const [original] = useState(() => draftOf(step));
  const stepId = step?.id ?? NEW_STEP;
  const [draft, setDraft] = useState(() => useDrafts.getState()[stepId] ?? original);
  const [phase, setPhase] = useState<'typing' | 'refused' | 'saving' | 'saved'>('typing');
  const [failure, setFailure] = useState<string | null>(null);
  const titleField = useRef<TextInput>(null);

  // Leaves after a render, by when the guard knows that there is nothing to lose.
  useEffect(() => {
    if (phase === 'saved') backToRoutine();
  }, [phase]);

  const fittingPart = findFittingPart(draft);
  const titleFault = findTitleFault(draft.title);
  const timeFault = draft.reminderTime === '' ? UNFINISHED_TIME : null;
  const showsFaults = phase === 'refused';
  const isBusy = phase === 'saving' || phase === 'saved';

  const change = (changes: Partial<StepDraft>): void => {
    const changed = { ...draft, ...changes };
    setDraft(changed);
    setFailure(null);
    keepDraft(stepId, changed);
  };

  const save = async (): Promise<void> => {
    if (isBusy) return;
    // On a small screen the time is below the fold.
    setFailure(timeFault && !titleFault ? `This step was not saved. ${timeFault}` : null);
    if (titleFault) titleField.current?.focus();
    if (titleFault || timeFault) return setPhase('refused');
    setPhase('saving');
    try {
      await (step ? editStep(step.id, draft) : addStep(draft));
      forgetDraft(stepId);
      setPhase('saved');
    } catch (error) {
      setPhase('typing');
      setFailure(`This step was not saved. ${describeFailure(error)}`);
    }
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
        error={showsFaults || tidyLength(draft.title) > TITLE_LIMIT ? titleFault : null}
        onChangeText={(title) => change({ title })}
        onSubmitEditing={save}
      />
      <TileChoice
        label="When"
        looks={timeOfDayLooks}
        value={draft.timeOfDay}
        disabled={!canEdit}
        onChange={(timeOfDay) => change({ timeOfDay })}
      />
      <ScheduleField
        value={draft.schedule}
        disabled={!canEdit}
        onChange={(schedule) => change({ schedule })}
      />
      <TimeField
        isOptional
        timeOfDay={draft.timeOfDay}
        disabled={!canEdit}
        value={draft.reminderTime}
        hint={describeTime(draft.reminderTime, willRemind)}
        error={showsFaults ? timeFault : null}
        onChange={(reminderTime) => change({ reminderTime })}
      />
      {canEdit && fittingPart && (
        <Notice
          message={`That time is in the ${fittingPart === 'any' ? 'middle of the day' : fittingPart}, but the step is listed under ${timeOfDayLooks[draft.timeOfDay].name}.`}
          action={{
            label: `Move to ${timeOfDayLooks[fittingPart].name}`,
            onPress: () => change({ timeOfDay: fittingPart }),
          }}
        />
      )}
      <DiscardGuard
        hasChanges={phase !== 'saved' && JSON.stringify(draft) !== JSON.stringify(original)}
        onDiscard={() => forgetDraft(stepId)}
      />
    </Screen>
  );
}
