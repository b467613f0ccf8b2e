import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface LabelledQuestion {
  q: string;
  intent: string;
  /** Other intents that would be right. */
  also: string[];
  tags: string[];
}

/** The label of turns from conversations, which have no intent alone and are never refused. */
export const HARMLESS = 'harmless';

const TRAINING_FOLDER = 'dev/coach/questions';
const ASIDES_FILE = 'dev/coach/asides.txt';

export const readLines = (file: string): string[] =>
  readFileSync(file, 'utf8').split(/\r?\n/).filter(Boolean);

/** A line such as "# shaving beard_care" labels the questions under it, the best intent first. */
export function readQuestions(file: string): LabelledQuestion[] {
  let labels: string[] = [];
  return readLines(file).flatMap((line) => {
    if (line.startsWith('# ')) {
      labels = line.split(' ').slice(1);
      return [];
    }
    const [label = '', ...also] = labels;
    const isTag = ['urgent', 'crisis', 'support'].includes(label);
    return { q: line, intent: isTag ? 'medical' : label, also, tags: isTag ? [label] : [] };
  });
}

export function readTrainingQuestions(): LabelledQuestion[] {
  return readdirSync(TRAINING_FOLDER)
    .sort()
    .flatMap((file) => readQuestions(join(TRAINING_FOLDER, file)));
}

/** Bits of life story that change nothing about a question. */
export const readAsides = (): string[] => readLines(ASIDES_FILE);

/** Each question again, under the same label, with one of the asides before or after it. */
export function withAsides(
  questions: readonly LabelledQuestion[],
  asides: readonly string[],
): LabelledQuestion[] {
  return questions.map((question, at) => {
    const parts = [asides[at % asides.length], question.q];
    return { ...question, q: (at % 3 === 0 ? parts.reverse() : parts).join(', ') };
  });
}

/** Ordered by a hash of their text, which shuffles them the same way on every run. */
export const shuffled = <Item extends { q: string }>(items: readonly Item[]): Item[] =>
  items
    .map((item) => ({ item, order: createHash('sha256').update(item.q).digest() }))
    .sort((a, b) => a.order.compare(b.order))
    .map(({ item }) => item);

export const everyNth = <Item>(items: readonly Item[], nth: number): Item[] =>
  items.filter((_, at) => at % nth === 0);
