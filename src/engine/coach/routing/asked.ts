import type { Aspect, Him } from '@/types/coachKnowledge';
import type { Draft } from '../answers/draft';
import { answerTopic } from '../answers/topic';
import type { TopicMatch } from '../match';
import type { Reading } from '../reading/read';

export interface Asked {
  reading: Reading;
  him: Him;
  matches: readonly TopicMatch[];
  /** A written answer to words that no name or aspect accounts for. */
  detail: TopicMatch | undefined;
}

export const CHOOSING: readonly Aspect[] = ['which', 'suit', 'else', 'avoid'];

export const written = ({ entry }: TopicMatch, { reading, him }: Asked): Draft =>
  answerTopic(entry, him, reading.aspects);
