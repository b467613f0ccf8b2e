import { cue } from '@/data/coach/cue';
import { TOP_TODAY } from '@/data/styles/hairQuestions';
import { haircuts } from '@/data/styles/haircuts';
import { isHaircut } from '@/engine/guidance/catalog';
import { millimetersOf } from '@/engine/guidance/lengths';
import { GUARDS, type Length } from '@/types/barberCard';
import type { StyleId } from '@/types/styleIds';
import type { Marker } from './marker';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');
const N = String.raw`(?:\d+(?:\.\d+)?|half|${NUMBER_WORDS.join('|')})(?: and a half)?`;
const MORE = `(?: (?:or|and|versus|to|than|into) (?:an? )?(?:number |grade )?${N})*`;
const PLACE =
  '(on (the |my )?(sides?|top|back|beard)|all over|all round|(back and )?sides|guards?|buzz|clipper)';

const RULED = cue`(${N}|half an?|an)${MORE} ?(mm|millimet\w+|cm|centimet\w+|inch(?:es)?)`;
const GUARDED = cue`
  (number|grade|guard|no|size|clipper)s? ${N}${MORE}|${N}${MORE}(?= ${PLACE})|
  an? ${N}${MORE}(?=$| (too|shorter|longer|be|look|show|on|in|for|fade|is|mean|leave|good|ok|instead|what))|
  ${N} (shorter|longer) than (an? )?${N}|between (an? )?${N} and (an? )?${N}$`;
/** Once the talk is of guards, a bare figure is one. */
const BARE = cue`\d(\.5)?|zero`;

function figuresIn(words: string): number[] {
  return (words.match(new RegExp(String.raw`\b(${N}|^an)\b`, 'g')) ?? []).map((figure) => {
    const [whole = '', ...andAHalf] = figure.split(' ');
    const named = { half: 0.5, an: 1 }[whole] ?? NUMBER_WORDS.indexOf(whole);
    return (named < 0 ? Number(whole) : named) + (andAHalf.length > 0 ? 0.5 : 0);
  });
}

const toGuard = (figure: number): Length[] =>
  GUARDS.flatMap((guard) => (guard === figure ? { guard } : []));

/** Lengths by a ruler, then by guard or grade. */
export function takeLengths(marker: Marker, isOfGuards: boolean): Length[] {
  const ruled = marker.take(RULED).flatMap(([words, , unit = '']) => {
    const scale = { m: 1, c: 10 }[unit.charAt(0)] ?? 25.4;
    return figuresIn(words).map((figure) => ({ mm: figure * scale }));
  });
  const guards = [...marker.take(GUARDED), ...(isOfGuards ? marker.take(BARE) : [])];
  return [
    ...ruled.filter(({ mm }) => mm > 0 && mm <= 1000),
    ...guards.flatMap(([words]) => figuresIn(words.replace(/^an /, '')).flatMap(toGuard)),
  ];
}

const HAS_TODAY = cue`
  ((my hair|mine|top|it) is( at)?|my hairs|i am at) (about |around |like |only )?(${N}|an inch)|
  i (only )?(have|have got|got) (about |around |like |only )?(${N}|an) (inch(es)?|cm)|
  (cm|inch(es)?) (long |on top )?(now|right now|currently)|from (about )?${N}`;

/** The hair profile's nearest answer, when he says how long his hair is or which cut he has. */
export function tellLength(
  line: string,
  [said]: readonly Length[],
  worn: StyleId | null,
): string[] {
  const top = isHaircut(worn) ? haircuts[worn].order.top : HAS_TODAY.test(line) && said;
  if (!top) return [];
  const gap = (mm: number): number => Math.abs(mm - millimetersOf(top));
  const [nearest] = Object.entries(TOP_TODAY).sort(([, a], [, b]) => gap(a) - gap(b));
  return nearest ? [`length:${nearest[0]}`] : [];
}
