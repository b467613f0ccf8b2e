import { paragraphs, say } from '@/data/coach/sentences';
import { capitalize, counting } from '@/data/phrases';
import { MM_PER_MONTH } from '@/engine/guidance/growth';
import {
  GUARD_LENGTHS,
  guardOf,
  measureLength,
  millimetersOf,
  sayLength,
} from '@/engine/guidance/lengths';
import type { Length } from '@/types/barberCard';
import type { Him } from '@/types/coachKnowledge';
import type { Draft } from './draft';

const LONGEST_GUARD_MM = 27;

/** How a length looks, up to so many millimeters. */
const LOOKS: readonly { upTo: number; hair: string; beard: string }[] = [
  {
    upTo: 2,
    hair: 'That is only a shadow, with the scalp in full view.',
    beard: 'On a beard, that is light stubble.',
  },
  {
    upTo: 5,
    hair: 'That is very short, and the scalp shows clearly.',
    beard: 'On a beard, that is heavy stubble.',
  },
  {
    upTo: 8,
    hair: 'That is short, and a little scalp shows, more so in fine or fair hair.',
    beard: 'That is a very short beard, just past stubble.',
  },
  {
    upTo: 14,
    hair: 'That is short, but covers the scalp in most hair.',
    beard: 'That is a short, neat beard.',
  },
  {
    upTo: LONGEST_GUARD_MM,
    hair: 'That covers the scalp, and is just long enough to brush.',
    beard: 'That is a full, medium beard.',
  },
];

function describe(length: Length, isBeard: boolean, { units }: Him): string {
  const mm = millimetersOf(length);
  const look = LOOKS.find(({ upTo }) => mm <= upTo)?.[isBeard ? 'beard' : 'hair'];
  const [metric, inches] = measureLength([length], 'metric').slice(-2);
  if (guardOf(length) !== null)
    return say(`${capitalize(sayLength([length], units))} leaves ${metric} (${inches}).`, look);
  if (mm > LONGEST_GUARD_MM)
    return `${metric} (${inches}) is past the longest guard, so it is cut with scissors. It is about ${counting(Math.round(mm / MM_PER_MONTH), 'month')} of growth.`;
  const gap = (guard: Length): number => Math.abs(millimetersOf(guard) - mm);
  const nearest = GUARD_LENGTHS.reduce((best, guard) => (gap(guard) < gap(best) ? guard : best));
  return say(`For ${metric} (${inches}), ask for ${sayLength([nearest], units)} guard.`, look);
}

/** What guards and lengths come to, and how they look. */
export function answerLengths(
  lengths: readonly Length[],
  isBeard: boolean,
  isChoosing: boolean,
  him: Him,
): Draft {
  const longest = lengths.reduce((a, b) => (millimetersOf(b) > millimetersOf(a) ? b : a));
  return {
    intent: isBeard ? 'beard_care' : 'barber_talk',
    text: paragraphs(
      isChoosing &&
        lengths.length > 1 &&
        lengths.every(guardOf) &&
        'The lower the number, the shorter the hair.',
      ...lengths.slice(0, 3).map((length) => describe(length, isBeard, him)),
      isChoosing &&
        lengths.length > 1 &&
        `If you are unsure, start with ${sayLength([longest], him.units)}, the longer one. You can always go shorter.`,
    ),
    followUps: ['What do clipper guard numbers mean?', 'What do I say to my barber?'],
    subject: { kind: 'guard', ids: lengths.map((length) => sayLength([length], 'metric')) },
  };
}
