import { isCare } from '@/data/coach/care';
import { BARE_TOP } from '@/data/coach/fallbacks';
import { paragraphs, say, wordFor } from '@/data/coach/sentences';
import { SMALL_TALK } from '@/data/coach/topics/other';
import { kindOf } from '@/engine/guidance/catalog';
import type { Aspect, CoachTopic, Him } from '@/types/coachKnowledge';
import type { StyleKind } from '@/types/guidance';
import type { PlacedTopic } from '../topicIndex';
import { offerStep } from './care';
import { suggestColors } from './colors';
import type { Draft } from './draft';
import {
  answerAvoid,
  answerPicks,
  FEW,
  findWarning,
  hisRanking,
  nameAll,
  showStyles,
  tellAim,
} from './styleList';

const POINTED: readonly Aspect[] = [
  'ask',
  'often',
  'lasts',
  'time',
  'length',
  'why',
  'which',
  'suit',
];

/** What a topic has foreseen on one of these aspects. */
export function tellMore(
  topic: CoachTopic | undefined,
  asked: readonly Aspect[],
  him: Him,
): string | undefined {
  const more = { lasts: topic?.more?.time ?? topic?.more?.often, ...topic?.more };
  return wordFor(asked.map((aspect) => more[aspect]).find(Boolean), him);
}

function nextQuestions({ topic, group }: PlacedTopic): string[] {
  if (group === SMALL_TALK) return [];
  const at = group.topics.indexOf(topic);
  const neighbors = [...group.topics.slice(at + 1), ...group.topics.slice(0, at)];
  return [...(topic.leadsTo ?? []), ...neighbors.map(({ question }) => question)];
}

export const kindListedBy = ({ styles }: CoachTopic): StyleKind | undefined =>
  typeof styles === 'string' ? styles : styles?.[0] && kindOf(styles[0]);

/** The topic's advice with the styles that follow it, unless his result says otherwise. */
function adviseOnStyles(
  topic: CoachTopic,
  kind: StyleKind,
  advice: string | undefined,
  him: Him,
): Draft {
  const { styles = kind, makes = [] } = topic;
  const warning = findWarning(makes, him);
  if (warning)
    return answerPicks(
      kind,
      him,
      say('The usual advice for that goes against your result.', warning, tellAim(kind, him)),
    );
  if (typeof styles === 'string') return answerPicks(kind, him, advice);
  const wearable = hisRanking(kind, him).filter((id) => styles.includes(id));
  // A topic that names only a few has put them in order.
  const ids =
    styles.length > FEW ? wearable.slice(0, FEW) : styles.filter((id) => wearable.includes(id));
  return ids.length > 0
    ? showStyles(kind, ids, paragraphs(advice, `For you: ${nameAll(ids)}.`))
    : answerPicks(
        kind,
        him,
        say('The usual styles for that are not ones that would suit you.', tellAim(kind, him)),
      );
}

/** `asked` puts first whatever the topic holds on those aspects. */
export function answerTopic(placed: PlacedTopic, him: Him, asked: readonly Aspect[] = []): Draft {
  const { topic, group } = placed;
  const { about = '', needsHair } = { ...group, ...topic };
  const isMoot = needsHair && him.profile.hairline === 'bald';
  const words = paragraphs(
    tellMore(
      topic,
      asked.filter((aspect) => POINTED.includes(aspect)),
      him,
    ),
    say(wordFor(topic.answer, him), topic.colors && suggestColors(topic.colors, him)),
  );
  const kind = kindListedBy(topic);
  if (kind && !words && asked.includes('avoid')) return answerAvoid(kind, him);
  const shown =
    kind &&
    (isMoot ? answerPicks(kind, him) : adviseOnStyles(topic, kind, words || undefined, him));
  return {
    text: isMoot ? BARE_TOP : words,
    link: topic.link,
    ...(isCare(about) &&
      !isMoot && {
        subject: { kind: 'care', ids: [about] },
        step: topic.about ? offerStep(about, him) : undefined,
      }),
    ...shown,
    intent: group.intent,
    followUps: [...(shown?.followUps ?? []), ...nextQuestions(placed)],
    topic: topic.question,
  };
}
