import type { Schedule, TimeOfDay } from '@/types/routine';

export interface StarterStep {
  title: string;
  timeOfDay: TimeOfDay;
  /** Every day, when left out. */
  schedule?: Schedule;
  /** Shown in the guided run, for any step with this title. */
  tip: string;
}

export const starterSteps: readonly StarterStep[] = [
  {
    title: 'Wash face',
    timeOfDay: 'morning',
    tip: 'Lukewarm water and a gentle cleanser. Pat dry.',
  },
  {
    title: 'Moisturize',
    timeOfDay: 'morning',
    tip: 'A thin layer while your skin is still damp.',
  },
  {
    title: 'Apply sunscreen',
    timeOfDay: 'morning',
    tip: 'SPF 30 or higher. Cover your ears, neck and any bare scalp.',
  },
  {
    title: 'Shave',
    timeOfDay: 'morning',
    schedule: { kind: 'interval', days: 2 },
    tip: 'Soften the stubble with warm water, then go with the grain.',
  },
  {
    title: 'Wash hair',
    timeOfDay: 'morning',
    schedule: { kind: 'interval', days: 3 },
    tip: 'Work the shampoo into your scalp, and rinse longer than you think.',
  },
  {
    title: 'Style hair',
    timeOfDay: 'morning',
    tip: 'Warm a little product in your palms and start at the back.',
  },
  {
    title: 'Wash off the day',
    timeOfDay: 'evening',
    tip: 'Take off sunscreen and sweat, right up to the hairline.',
  },
  {
    title: 'Apply beard oil',
    timeOfDay: 'evening',
    tip: 'Work a few drops down to the skin, then comb through.',
  },
  {
    title: 'Trim beard',
    timeOfDay: 'any',
    schedule: { kind: 'weekdays', weekdays: [0] },
    tip: 'Trim it dry, and start one guard longer than you want.',
  },
];
