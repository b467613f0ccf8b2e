import type { BarberCard, Length, Units } from '@/types/barberCard';

import { settleCard } from '../guidance/card/settle';
import { GUARD_LENGTHS, guardOf, measureLength, millimetersOf } from '../guidance/lengths';

export interface Choice {
  label: string;
  /** Enough beneath its group's title, such as "2" for a guard. */
  short?: string;
  isChosen: boolean;
  /** The card with this chosen, and with whatever it rules out changed to fit. */
  apply: () => BarberCard;
}

export interface CardField {
  place: string;
  value: string;
  groups: { title?: string; choices: Choice[] }[];
}

// These read cleanly in both millimeters and inches.
const MILLIMETERS = [
  1, 2, 3, 5, 7, 10, 13, 20, 25, 30, 40, 50, 65, 75, 90, 100, 125, 150, 200, 250, 300,
];
const SHORTEST_SCISSORED = 10;
const LONGEST_BEARD = 100;

export function choiceField<Option>(
  place: string,
  current: Option,
  options: readonly Option[],
  labelOf: (option: Option) => string,
  choose: (option: Option) => BarberCard,
): CardField {
  const choices = options.map((option) => ({
    label: labelOf(option),
    isChosen: option === current,
    apply: () => settleCard(choose(option)),
  }));
  return { place, value: labelOf(current), groups: [{ choices }] };
}

interface LengthOptions {
  fits?: (length: Length) => boolean;
  isBeard?: boolean;
  /** For a place that can go without a length of its own. */
  unset?: { label: string; card: BarberCard };
}

export function lengthField(
  place: string,
  current: Length | null,
  units: Units,
  choose: (length: Length) => BarberCard,
  { fits = () => true, isBeard, unset }: LengthOptions = {},
): CardField {
  const labelOf = (length: Length): string => measureLength([length], units)[0];
  const value = current ? labelOf(current) : (unset?.label ?? '');
  const choicesOf = (lengths: readonly Length[]): Choice[] =>
    lengths.filter(fits).map((length) => ({
      label: labelOf(length),
      short: guardOf(length)?.toString(),
      isChosen: labelOf(length) === value,
      apply: () => settleCard(choose(length)),
    }));

  const steps = MILLIMETERS.filter((mm) =>
    isBeard ? mm <= LONGEST_BEARD : mm >= SHORTEST_SCISSORED,
  );
  // A style's own length may lie between the steps.
  const own = current && current !== 'shaved' && 'mm' in current ? [current] : [];
  const ruled = [...steps.map((mm) => ({ mm })).filter((step) => labelOf(step) !== value), ...own];
  const groups = [
    {
      choices: unset ? [{ ...unset, isChosen: !current, apply: () => settleCard(unset.card) }] : [],
    },
    {
      title: units === 'uk' ? 'Clipper grade' : 'Clipper guard',
      choices: choicesOf(['shaved', ...GUARD_LENGTHS]),
    },
    {
      title: 'By length',
      choices: choicesOf(ruled.sort((a, b) => millimetersOf(a) - millimetersOf(b))),
    },
  ];
  return { place, value, groups: groups.filter(({ choices }) => choices.length > 0) };
}
