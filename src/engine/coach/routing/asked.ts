import type { CoachMemory } from '@/types/coach';
import type { Aspect, Him } from '@/types/coachKnowledge';
import type { Draft } from '../answers/draft';
import { answerTopic } from '../answers/topic';
import type { TopicMatch } from '../match';
import type { Reading } from '../reading/read';
import { countFilled } from './thread';

export interface Asked {
  reading: Reading;
  him: Him;
  matches: readonly TopicMatch[];
  /** A written answer to words that no name or aspect accounts for. */
  detail: TopicMatch | undefined;
}

/** A question with the thread that came before it. */
export interface InThread {
  reading: Reading;
  memory: CoachMemory;
  him: Him;
}

export const CHOOSING: readonly Aspect[] = ['which', 'suit', 'else', 'avoid'];

export const written = (match: TopicMatch, { reading, him }: Asked): Draft => ({
  ...answerTopic(match.entry, him, reading.aspects),
  termsRead: countFilled(reading.rest, match),
});
