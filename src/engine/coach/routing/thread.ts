import { ASPECT_CUES } from '@/data/coach/aspects';
import { CARE, isCare, type CareId } from '@/data/coach/care';
import { isBeard, isStyle } from '@/engine/guidance/catalog';
import type { AnsweredIntent, CoachMemory } from '@/types/coach';
import type { Aspect, Zone } from '@/types/coachKnowledge';
import type { StyleKind } from '@/types/guidance';
import type { StyleId } from '@/types/styleIds';
import { findTopicOn, rankTopics } from '../choose';
import type { TopicMatch } from '../match';
import { TOPICS_BY_QUESTION, type PlacedTopic } from '../topicIndex';

type SubjectKind = NonNullable<CoachMemory['subject']>['kind'];

export const KIND_OF_ZONE: Partial<Record<Zone, StyleKind>> = { hair: 'haircut', beard: 'beard' };

export const ZONE_OF_INTENT: Partial<Record<AnsweredIntent, Zone>> = {
  haircut: 'hair',
  barber_talk: 'hair',
  hair_styling: 'hair',
  hair_care: 'hair',
  beard_style: 'beard',
  beard_care: 'beard',
  shaving: 'shave',
  skin_care: 'skin',
  color: 'color',
};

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
  (Object.keys(ASPECT_CUES) as Aspect[]).filter((one) => one === aspect);

function intentOf(memory: CoachMemory): AnsweredIntent | undefined {
  const [[style], [care]] = [stylesOf(memory), careOf(memory)];
  if (style) return isBeard(style) ? 'beard_style' : 'haircut';
  return (
    topicOf(memory)?.group.intent ??
    (care ? CARE[care].intent : memory.subject ? 'barber_talk' : undefined)
  );
}

export const zoneOf = (memory: CoachMemory): Zone | null =>
  ZONE_OF_INTENT[intentOf(memory) ?? 'out_of_scope'] ?? null;

const unsaidIn = (memory: CoachMemory): string => UNSAID[intentOf(memory) ?? 'out_of_scope'] ?? '';

/** A written answer on these terms of a follow-up, once its unsaid words are put back. */
export function findDetail(
  line: string,
  terms: readonly string[],
  memory: CoachMemory,
): TopicMatch | undefined {
  return terms.length > 0
    ? findTopicOn(terms, rankTopics(`${line} ${unsaidIn(memory)}`))
    : undefined;
}
