import { GUARDS, type Length, type Units } from '@/types/barberCard';

const MM_PER_INCH = 25.4;
const BARE_BLADE_MM = 0.8;
export const STUBBLE_MM = 5;
const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

export const GUARD_LENGTHS: readonly Length[] = GUARDS.map((guard) => ({ guard }));

/** A guard step is an eighth of an inch. */
export function millimetersOf(length: Length): number {
  if (length === 'shaved') return 0;
  return 'mm' in length ? length.mm : (length.guard * MM_PER_INCH) / 8 || BARE_BLADE_MM;
}

export const isShorter = (length: Length, than: Length): boolean =>
  Math.round(millimetersOf(length)) < Math.round(millimetersOf(than));

export const isSameLength = (a: Length, b: Length): boolean => !isShorter(a, b) && !isShorter(b, a);

/** How many times one length is the other, as a logarithm. Stubble is added to both, so skin is near it. */
export const lengthGap = (mm: number, otherMm: number): number =>
  Math.abs(Math.log((mm + STUBBLE_MM) / (otherMm + STUBBLE_MM)));

export const guardOf = (length: Length): number | null =>
  length !== 'shaved' && 'guard' in length ? length.guard : null;

/** As a ruler would be read: the longer the hair, the coarser the step. */
function toInches(mm: number): string {
  const inches = mm / MM_PER_INCH;
  const sixteenths = Math.round(inches * 16);
  if (inches < 0.05) return '1/32';
  if (sixteenths === 1 || sixteenths === 3) return `${sixteenths}/16`;
  const step = inches > 3 ? 4 : inches > 1 ? 2 : 1;
  const eighths = Math.round((inches * 8) / step) * step;
  return `${Math.floor(eighths / 8) || ''}${EIGHTHS[eighths % 8]}`;
}

function inMetric(millimeters: number[], between: string): string {
  if (Math.max(...millimeters) >= 30)
    return `${millimeters.map((mm) => Math.round(mm / 5) / 2 || 0.1).join(between)} cm`;
  const rounded = millimeters.map((mm) => (mm < 2 ? Math.round(mm * 2) / 2 : Math.round(mm)));
  return `${rounded.join(between)} mm`;
}

/** One length, or the two ends of a range. */
export type Span = readonly [Length] | readonly [Length, Length];

function guardsOf(span: Span): number[] | null {
  const guards = span.map(guardOf).filter((guard) => guard !== null);
  return guards.length === span.length ? guards : null;
}

/** For a row: the guard if it has one, then his own units, then the others. */
export function measureLength(span: Span, units: Units): [string, ...string[]] {
  if (span.every((length) => length === 'shaved')) return ['Skin'];
  const millimeters = span.map(millimetersOf);
  const metric = inMetric(millimeters, '–');
  const inches = `${millimeters.map(toInches).join('–')} in`;
  const ruled: [string, string] = units === 'metric' ? [metric, inches] : [inches, metric];
  const guards = guardsOf(span);
  return guards ? [`${units === 'uk' ? 'Grade' : 'Guard'} ${guards.join('–')}`, ...ruled] : ruled;
}

/** For a sentence: "a number 2", "3 to 4 inches" or "skin". */
export function sayLength(span: Span, units: Units): string {
  if (span.every((length) => length === 'shaved')) return 'skin';
  const guards = guardsOf(span)?.join(' to ');
  if (guards === '0') return 'a zero';
  if (guards) return `a ${units === 'uk' ? 'grade' : 'number'} ${guards}`;
  const millimeters = span.map(millimetersOf);
  const metric = inMetric(millimeters, ' to ');
  if (units === 'metric') return metric;
  const longest = Math.max(...millimeters);
  const inches = `${millimeters.map(toInches).join(' to ')} ${longest > 28 ? 'inches' : 'inch'}`;
  // Stubble trimmers are marked in millimeters in every country.
  return longest <= STUBBLE_MM ? `${inches} (${metric})` : inches;
}
