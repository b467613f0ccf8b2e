import { capitalize } from '@/data/phrases';
import { hairQuestions, TOP_TOPICS, TOPICS_OF, type HairTopic } from '@/data/styles/hairQuestions';
import type { StyleKind } from '@/types/guidance';
import type { HairProfile } from '@/types/hairProfile';

export const topicsFor = (kind: StyleKind, { hairline }: HairProfile): HairTopic[] =>
  TOPICS_OF[kind].filter((topic) => hairline !== 'bald' || !TOP_TOPICS.includes(topic));

/** His answers in a line, such as "Wavy, receding, going shorter". */
export function summarizeProfile(kinds: readonly StyleKind[], profile: HairProfile): string {
  const summaries = kinds
    .flatMap((kind) => topicsFor(kind, profile))
    .flatMap(
      (topic) =>
        hairQuestions[topic].answers.find(({ value }) => value === profile[topic])?.summary ?? [],
    );
  return capitalize(summaries.join(', '));
}
