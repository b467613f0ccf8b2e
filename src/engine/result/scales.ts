import { capitalize } from '@/data/phrases';
import { POPULATIONS } from '@/data/scan/calibration';
import { sideOf, type Side } from '@/engine/guidance/standing';
import {
  placeProportions,
  PROPORTION_FIGURES,
  type ProportionName,
} from '@/engine/scan/proportions';
import type { Measurement } from '@/types/scan';

/** One of his proportions beside other men's. Every word about it on Result comes from here. */
export interface Scale {
  name: ProportionName;
  title: string;
  /** In standard deviations from the average man. */
  standing: number;
  side: Side;
  /** "Wider than most" */
  verdict: string;
  /** "91.2% of your cheek width" */
  figure: string;
  /** "89.4%" */
  average: string;
  /** "your jaw is wider" */
  claim: string;
}

interface ScaleWords {
  title: string;
  subject: string;
  low: string;
  high: string;
  amount: (value: number) => string;
  unit: string;
}

// Jaws differ so little that in whole percents a narrower one could print as the average.
const percent = (ratio: number): string => `${(ratio * 100).toFixed(1)}%`;
const times = (ratio: number): string => ratio.toFixed(2);
const degrees = (angle: number): string => `${Math.round(angle)}°`;

// prettier-ignore
const WORDS: Record<ProportionName, ScaleWords> = {
  length:   { title: 'Length',   subject: 'face',     low: 'shorter',      high: 'longer',  amount: times,   unit: 'times your cheek width' },
  jaw:      { title: 'Jaw',      subject: 'jaw',      low: 'narrower',     high: 'wider',   amount: percent, unit: 'of your cheek width' },
  forehead: { title: 'Forehead', subject: 'forehead', low: 'narrower',     high: 'wider',   amount: percent, unit: 'of your jaw width' },
  chin:     { title: 'Chin',     subject: 'chin',     low: 'more tapered', high: 'broader', amount: degrees, unit: 'at the tip' },
};

export const PROPORTION_NAMES = ['length', 'jaw', 'forehead', 'chin'] as const;

const wordSide = (name: ProportionName, side: Side): string =>
  ({ [-1]: WORDS[name].low, 0: 'mid-range', 1: WORDS[name].high })[side];

export function readScale(name: ProportionName, measurement: Measurement): Scale {
  const { title, subject, amount, unit } = WORDS[name];
  const standing = placeProportions(measurement)[name];
  const side = sideOf(standing);
  const word = wordSide(name, side);
  return {
    name,
    title,
    standing,
    side,
    verdict: capitalize(side === 0 ? word : `${word} than most`),
    figure: `${amount(measurement[PROPORTION_FIGURES[name]])} ${unit}`,
    average: amount(POPULATIONS[measurement.ruler][name].mean),
    claim: side === 0 ? `you are ${word} in ${name}` : `your ${subject} is ${word}`,
  };
}

export const readScales = (measurement: Measurement): Scale[] =>
  PROPORTION_NAMES.map((name) => readScale(name, measurement));

/** "a wider jaw" */
export const nameTrait = (name: ProportionName, side: Side): string =>
  `a ${wordSide(name, side)} ${WORDS[name].subject}`;

/** Who he is compared with. */
export function describeComparison({ ruler }: Measurement): string {
  const comparison = `The dot is you, beside ${POPULATIONS[ruler].men} men measured the same way. The band is their mid-range.`;
  return ruler === 1
    ? `${comparison} An earlier version of Chairnote made this scan, so it keeps that version’s scales, and a new scan may read differently.`
    : comparison;
}
