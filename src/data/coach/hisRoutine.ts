import type { StepFact } from '@/types/coach';
import type { Him } from '@/types/coachKnowledge';
import { counting, listWords } from '../phrases';
import { say } from './sentences';

const MOST_NAMED = 12;
const NO_STEPS =
  'You have no steps in your routine yet. A good start is to wash your face and put on sunscreen in the morning, then wash and moisturize at night.';

function nameAll(steps: readonly StepFact[]): string {
  const named = steps.slice(0, MOST_NAMED).map(({ title }) => `“${title}”`);
  return listWords(
    steps.length > MOST_NAMED ? [...named, `${steps.length - MOST_NAMED} more`] : named,
    'and',
  );
}

const stepsThatAre = ({ facts }: Him, ...states: StepFact['today'][]): StepFact[] =>
  (facts.routine?.steps ?? []).filter(({ today }) => states.includes(today));

export function tellProgress(him: Him): string {
  const { steps = [], nextStep } = him.facts.routine ?? {};
  const [done, left] = [stepsThatAre(him, 'done'), stepsThatAre(him, 'left')];
  const [upcoming] = stepsThatAre(him, 'notDue');
  if (steps.length === 0) return NO_STEPS;
  if (steps.every(({ today }) => today === 'paused'))
    return 'Your routine is paused. Open a step in Routine to resume it.';
  if (done.length + left.length === 0)
    return say(
      stepsThatAre(him, 'skipped').length > 0
        ? 'You have skipped today’s steps.'
        : 'Nothing is due today.',
      upcoming && `Next is “${upcoming.title},” due ${upcoming.nextDay}.`,
    );
  const later = left.filter(({ title }) => title !== nextStep);
  return say(
    `You have done ${done.length} of ${done.length + left.length} today.`,
    nextStep ? `Next up: “${nextStep}.”` : 'Nothing is left.',
    later.length > 0 && `Also left: ${nameAll(later)}.`,
  );
}

export function tellSteps(him: Him): string {
  const [active, paused] = [
    stepsThatAre(him, 'left', 'done', 'skipped', 'notDue'),
    stepsThatAre(him, 'paused'),
  ];
  return (
    say(
      active.length > 0 && `Your routine has ${nameAll(active)}.`,
      paused.length > 0 && `You have paused ${nameAll(paused)}.`,
    ) || NO_STEPS
  );
}

export function tellStreak({ facts: { routine } }: Him): string {
  const { streak = 0, bestStreak = 0 } = routine ?? {};
  return say(
    streak > 0 ? `You are on a ${streak}-day streak.` : 'You have no streak running.',
    bestStreak > streak && `Your best is ${counting(bestStreak, 'day')}.`,
  );
}

export function tellWeek(him: Him): string {
  const { routine } = him.facts;
  return routine?.steps.length
    ? `You have done ${Math.round(routine.completionRate7d * 100)}% of your steps in the last seven days. ${tellStreak(him)}`
    : NO_STEPS;
}
