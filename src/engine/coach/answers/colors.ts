import { COMPARING } from '@/data/coach/asking';
import { PAIRING, WANTS_OTHER_COLORS } from '@/data/coach/colorWords';
import { paragraphs, say } from '@/data/coach/sentences';
import { palettes } from '@/data/palettes';
import { swatches } from '@/data/palettes/swatches';
import { capitalize, listWords, uncapitalize } from '@/data/phrases';
import type { Him } from '@/types/coachKnowledge';
import type { Palette, Swatch } from '@/types/guidance';
import { COLORS } from '../reading/colors';
import type { Draft } from './draft';

const MOST = 4;
const NEUTRALS = 'navy, off white, white, gray, beige, tan';
const STAPLES = 'navy, teal, green, gray, off white';

const paletteOf = ({ coloring }: Him): Palette | null =>
  coloring && palettes[coloring.undertone][coloring.depth];

const swatchesFor = (word: string): Swatch[] => (COLORS.get(word) ?? []).map((id) => swatches[id]);

const within = (list: readonly Swatch[], word: string): Swatch[] =>
  swatchesFor(word).flatMap(({ name }) => list.find((one) => one.name === name) ?? []);

const nameAll = (list: readonly Swatch[], last: 'and' | 'or' = 'and'): string =>
  listWords(
    [...new Set(list)].slice(0, MOST).map(({ name }) => name.toLowerCase()),
    last,
  );

function distance({ hex: a }: Swatch, { hex: b }: Swatch): number {
  const channel = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
  return Math.hypot(...[1, 3, 5].map((at) => channel(a, at) - channel(b, at)));
}

function judgeForHim(word: string, { best, caution }: Palette): string {
  const [good, careful] = [within(best, word), within(caution, word)];
  const name = capitalize(word);
  const [first] = good;
  if (first) {
    const isItself = good.length === 1 && first.name === name;
    return say(
      isItself
        ? `${name} suits you: it is in your palette.`
        : `${name} can suit you: your palette has ${nameAll(good)}.`,
      `One way to wear it: ${uncapitalize(first.wearAs).replace(/^t-/, 'T-')}.`,
      careful.length > 0 && `Go carefully with ${nameAll(careful)}.`,
    );
  }
  const [typical] = swatchesFor(word);
  const nearest = typical
    ? [...best].sort((a, b) => distance(a, typical) - distance(b, typical))
    : [];
  const instead = `Near your face, ${nameAll(nearest.slice(0, 2), 'or')} from your palette is the closest.`;
  return careful[0]
    ? say(
        `Your result has ${nameAll(careful)} among the colors to use with care.`,
        careful[0].wearAs,
        instead,
      )
    : say(
        `Your palette doesn’t list ${word}, and doesn’t warn against it, so you can wear it.`,
        instead,
      );
}

function judgeForAnyone(word: string): string {
  const undertonesWith = (side: 'best' | 'caution'): string[] =>
    Object.entries(palettes)
      .filter(([, byDepth]) =>
        Object.values(byDepth).some((one) => within(one[side], word).length > 0),
      )
      .map(([undertone]) => undertone);
  const suited = undertonesWith('best');
  const wary = undertonesWith('caution').filter((undertone) => !suited.includes(undertone));
  if (suited.length === Object.keys(palettes).length)
    return `In the right shade, ${word} can work with any undertone.`;
  return say(
    `${capitalize(word)} would work best with a ${listWords(suited, 'or')} undertone.`,
    wary.length > 0 && `With a ${listWords(wary, 'or')} one, wear it away from your face.`,
  );
}

/** Those of some color words that he can wear. Without a palette, the middle one stands in. */
export function suggestColors(words: string, him: Him): string {
  const own = paletteOf(him);
  const { best } = own ?? palettes.neutral.medium;
  const found = words.split(', ').flatMap((word) => within(best, word).slice(0, 1));
  return `${own ? 'From your palette' : 'Safe on nearly anyone'}: ${nameAll(found)}.`;
}

/** Of two colors, the one that his palette favors, or else that most palettes do. */
function chooseColor(words: readonly string[], palette: Palette | null): string | false {
  const judges = palette ? [palette] : Object.values(palettes).flatMap(Object.values<Palette>);
  const favor = (word: string): number =>
    judges.filter(({ best }) => within(best, word).length > 0).length;
  const [first = '', second = ''] = [...words].sort((a, b) => favor(b) - favor(a));
  return favor(first) > favor(second) && `I’d choose ${first}.`;
}

export function answerColors(words: readonly string[], line: string, him: Him): Draft {
  const palette = paletteOf(him);
  const isPairing = PAIRING.test(line);
  const partners = NEUTRALS.split(', ').filter((word) => !words.includes(word));
  const verdicts = words
    .slice(0, 3)
    .map((word) => (palette ? judgeForHim(word, palette) : judgeForAnyone(word)));
  return {
    intent: 'color',
    text: paragraphs(
      isPairing &&
        say(
          `Wear ${listWords(words, 'and')} with plain neutrals.`,
          suggestColors(partners.join(', '), him),
        ),
      !isPairing && words.length > 1 && COMPARING.test(line) && chooseColor(words, palette),
      ...verdicts,
      words.length === 1 && WANTS_OTHER_COLORS.test(line) && suggestColors(STAPLES, him),
      !palette &&
        !isPairing &&
        'You have no palette yet, so hold it under your chin at a mirror in daylight. A High-confidence scan in neutral light gives you your own colors.',
    ),
    link: 'color',
    followUps: [
      'Which colors suit me?',
      'Which colors should I wear with care?',
      'How do I put colors together?',
    ],
    subject: { kind: 'color', ids: [...words] },
    topic: 'Which colors suit me?',
  };
}
