import { ASPECTS } from '@/data/coach/aspects';
import { CARE, isCare, type CareId } from '@/data/coach/care';
import { isBeard, isStyle, styleOf } from '@/engine/guidance/catalog';
import type { AnsweredIntent, CoachMemory } from '@/types/coach';
import type { Aspect, Zone } from '@/types/coachKnowledge';
import type { StyleId } from '@/types/styleIds';
import { isRare, isTitledBy, rankTopics } from '../choose';
import type { TopicMatch } from '../match';
import type { Reading } from '../reading/read';
import { isPlain, termsOf } from '../terms';
import { TOPICS_BY_QUESTION, type PlacedTopic } from '../topicIndex';
import { isNear, ZONE_OF_INTENT } from '../zones';

type SubjectKind = NonNullable<CoachMemory['subject']>['kind'];

/** The words that a follow-up leaves unsaid. */
const UNSAID: Partial<Record<AnsweredIntent, string>> = {
  ...ZONE_OF_INTENT,
  haircut: 'haircut hair',
  barber_talk: 'haircut barber',
  hair_styling: 'hair product',
  skin_care: 'skin face',
  routine: 'routine',
  scan_result: 'scan',
};

export const topicOf = ({ topic }: CoachMemory): PlacedTopic | undefined =>
  TOPICS_BY_QUESTION.get(topic ?? '');

export const idsOf = ({ subject }: CoachMemory, kind: SubjectKind): string[] =>
  subject?.kind === kind ? subject.ids : [];

export const careOf = (memory: CoachMemory): CareId[] => idsOf(memory, 'care').filter(isCare);

/** The styles last talked of, on his card or elsewhere. */
export const stylesOf = ({ subject }: CoachMemory): StyleId[] => subject?.ids.filter(isStyle) ?? [];

export const aspectsOf = ({ aspect }: CoachMemory): Aspect[] =>
  ASPECTS.filter((one) => one === aspect);

export function intentOf(memory: CoachMemory): AnsweredIntent | undefined {
  const [[style], [care]] = [stylesOf(memory), careOf(memory)];
  if (style) return isBeard(style) ? 'beard_style' : 'haircut';
  return (
    topicOf(memory)?.group.intent ??
    (care ? CARE[care].intent : memory.subject ? 'barber_talk' : undefined)
  );
}

export const zoneOf = (memory: CoachMemory): Zone | null =>
  ZONE_OF_INTENT[intentOf(memory) ?? 'out_of_scope'] ?? null;

/** The words for what the thread is about: its zone, its style or product, and its topic. */
export function unsaidIn(memory: CoachMemory): string {
  const [style, another] = stylesOf(memory);
  const care = careOf(memory).map((id) => id.replace(/[A-Z]/, ' $&'));
  return [
    UNSAID[intentOf(memory) ?? 'out_of_scope'],
    style && !another && styleOf(style).name,
    ...care,
    ...termsOf(memory.topic ?? '').filter((term) => !isPlain(term)),
  ]
    .filter(Boolean)
    .join(' ');
}

/** How many of these terms a topic's whole phrasings take in. */
export const countFilled = (terms: readonly string[], match: TopicMatch | undefined): number =>
  terms.filter((term) => match?.filled.flat().includes(term)).length;

/** A written answer near the thread on these terms of a follow-up, with its unsaid words put back. */
export function findDetail(
  { line, odds }: Reading,
  terms: readonly string[],
  memory: CoachMemory,
): TopicMatch | undefined {
  if (terms.length === 0) return undefined;
  const intent = intentOf(memory);
  const fit = (match: TopicMatch): number =>
    countFilled(terms, match) + (isTitledBy(terms.filter(isRare), match) ? 0.5 : 0);
  return rankTopics(`${line} ${unsaidIn(memory)}`, { odds })
    .filter((match) => isNear(intent, match.entry.group.intent) && countFilled(terms, match) > 0)
    .sort((a, b) => fit(b) - fit(a))[0];
}
