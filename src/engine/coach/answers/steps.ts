import { CARE, type CareId } from '@/data/coach/care';
import { ADDING, CHECKING } from '@/data/coach/recordCues';
import { paragraphs, say, wordFor } from '@/data/coach/sentences';
import { capitalize } from '@/data/phrases';
import { findTitleFault } from '@/engine/routine/steps';
import type { OfferedStep, StepFact } from '@/types/coach';
import type { Him } from '@/types/coachKnowledge';
import type { Reading } from '../reading/read';
import { termsOf } from '../terms';
import { stepsFor } from './care';
import type { Draft } from './draft';

const TODAY: Record<StepFact['today'], string> = {
  done: 'is done for today',
  left: 'is not done yet today',
  skipped: 'is skipped for today',
  notDue: 'is not due today',
  paused: 'is paused',
};

const MORNING = /\b(in the |every |each )?mornings?\b/;
const EVENING = /\b(in the |every |each |at |before )?(evenings?|nights?|bed|bedtime)\b/;
const NO_TITLE =
  /^((it|that|this|them|those)( to .*)?|one|something|anything|(a |an |another )?(new )?steps?\b.*)$/;

const tellStep = ({ title, today, schedule, nextDay }: StepFact): string =>
  say(
    `“${title}” is in your routine, and ${TODAY[today]}.`,
    nextDay && `It is next due ${nextDay}.`,
    `Repeats: ${schedule}.`,
  );

function findSteps({ line }: Reading, careId: CareId | undefined, him: Him): StepFact[] {
  const asked = termsOf(line);
  const byTitle = (him.facts.routine?.steps ?? []).filter(({ title }) => {
    const terms = termsOf(title);
    return terms.filter((term) => asked.includes(term)).length > terms.length / 2;
  });
  return byTitle.length > 0 || !careId ? byTitle : stepsFor(careId, him);
}

function proposeStep(words: string, { line }: Reading, careId?: CareId): OfferedStep | undefined {
  const title = capitalize(words.replace(MORNING, '').replace(EVENING, '').trim());
  const isTitle = !NO_TITLE.test(words) && !findTitleFault(title);
  const own = isTitle ? ({ title, timeOfDay: 'any', everyDays: 1 } as const) : undefined;
  const step = (careId && CARE[careId].step) ?? own;
  const named = MORNING.test(line) ? 'morning' : EVENING.test(line) ? 'evening' : undefined;
  return step && { ...step, timeOfDay: named ?? step.timeOfDay };
}

/** Adding a step, or asking after one of his own. `meant` is the care that "it" stands for. */
export function answerSteps(reading: Reading, meant: CareId | undefined, him: Him): Draft | null {
  const { line, careIds, zone } = reading;
  const toAdd = ADDING.exec(line)?.slice(1).find(Boolean);
  if (!toAdd && !CHECKING.test(line)) return null;
  const careId = careIds[0] ?? (reading.pointsBack ? meant : undefined);
  const reply = (text: string, step?: OfferedStep): Draft => ({
    intent: 'routine',
    text,
    step,
    link: 'routine',
    followUps: ['What is left in my routine today?', 'How do I set reminders?'],
    subject: careId && { kind: 'care', ids: [careId] },
    isPrivate: true,
  });

  const his = findSteps(reading, careId, him);
  if (his.length > 0) return reply(paragraphs(...his.slice(0, 3).map(tellStep)));
  if (!toAdd) {
    const step = careId && reading.rest.length === 0 && CARE[careId].step;
    return step
      ? reply(
          `“${step.title}” is not a step in your routine, so I have no record of it. You can add it here.`,
          step,
        )
      : null;
  }
  const step = proposeStep(toAdd, reading, careId);
  if (!step || !(careId || /\b(routine|step)\b/.test(line) || (zone && line.includes('remind'))))
    return null;
  return reply(
    say(
      `Tap below to add “${step.title}” to your routine.`,
      careId && wordFor(CARE[careId].often, him),
      'In Routine you can change its days, or give it a time for a reminder.',
    ),
    step,
  );
}
