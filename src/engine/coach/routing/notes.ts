import { CARE, isCare } from '@/data/coach/care';
import { CARE_NOTES } from '@/data/coach/notes';
import { STYLE_NOTES } from '@/data/coach/notes/styles';
import { paragraphs } from '@/data/coach/sentences';
import { isStyle, kindOf } from '@/engine/guidance/catalog';
import { isAllShaved } from '@/engine/guidance/verdict';
import type { Him, Notes } from '@/types/coachKnowledge';
import type { Draft } from '../answers/draft';
import { findNote } from '../answers/lookUp';
import { answerStyle } from '../answers/style';
import { asksAny, careIn, isNaming } from '../reading/read';
import { isPlain } from '../terms';
import { TOPICS_BY_QUESTION } from '../topicIndex';
import type { InThread } from './asked';
import { careNamedIn, MEASURED, repeat } from './followTopic';
import type { Rule } from './rules';
import { OF_THE_STYLE } from './styles';
import { stylesOf, zoneOf } from './thread';

/** With more terms than this that a note does not know, he has moved on. */
const MOST_OTHER_TERMS = 2;

/** The notes of a topic, of products and of a style, in that order. */
function notesOn(topic: string | null | undefined, ids: readonly string[], him: Him): Notes[] {
  const hasHair = him.profile.hairline !== 'bald';
  const [style] = ids.filter(isStyle);
  const kind = style && !isAllShaved(style) && kindOf(style);
  return [
    TOPICS_BY_QUESTION.get(topic ?? '')?.topic.notes,
    kind && (hasHair || kind === 'beard') && STYLE_NOTES[kind],
    ...ids.filter(isCare).map((id) => (hasHair || !CARE[id].needsHair) && CARE_NOTES[id]),
  ].flatMap((notes): Notes[] => (notes ? [notes] : []));
}

/** A detail of the last subject that has a note of its own: "can I sleep in it?" */
export const noted: Rule<InThread> = (asked) => {
  const { reading, memory, him } = asked;
  const { line, rest, zone, styleIds, careIds, places, pointsBack } = reading;
  const own = memory.subject?.ids ?? [];
  // A product that the last answer only named needs more of his words to be meant.
  const aside = zone || isNaming(reading) ? [] : careNamedIn(asked);
  const faint = findNote(notesOn(null, aside, him), line, him);
  const note =
    findNote(notesOn(memory.topic, own, him), line, him) ??
    (faint && faint.terms.length > rest.length / 2 ? faint : undefined);
  if (!note || places.length > 0) return null;
  const [style] = stylesOf(memory);
  const names =
    [...styleIds, ...careIds].some((id) => !own.includes(id)) ||
    (zone ?? zoneOf(memory)) !== zoneOf(memory);
  // A name is no new subject when it is what the note is about: "before or after shaving?"
  const isExplained = note.terms.some(
    (term) => !rest.includes(term) && (reading.carriesOn || !isPlain(term)),
  );
  const hasMovedOn =
    (names && !pointsBack && !isExplained) ||
    rest.filter((term) => !note.terms.includes(term)).length > MOST_OTHER_TERMS ||
    (style !== undefined && !memory.topic && asksAny(reading, OF_THE_STYLE)) ||
    (asksAny(reading, MEASURED) && !note.terms.some((term) => rest.includes(term)));
  const last = hasMovedOn ? null : (repeat(asked) ?? (style && answerStyle(style, [], him)));
  return last
    ? { ...last, text: note.text, subject: memory.subject, listed: undefined, isPrivate: true }
    : null;
};

/** Puts first a note on what he asks, when the subject of the answer has one. */
export function leadWithNote(draft: Draft, { reading, him }: InThread): Draft {
  const { subject = null, topic = null } = draft;
  const isOfStyle = subject?.kind === 'style';
  // A topic leaves a product for "it" to mean, even one that it is not about.
  const isOfCare = (id: string): boolean =>
    !topic || [...reading.careIds, ...careIn(topic)].some((one) => one === id);
  const ids = subject?.ids.filter((id) => isOfStyle || isOfCare(id)) ?? [];
  const notes = notesOn(topic, ids, him);
  const note = findNote(notes, isOfStyle ? reading.asking : reading.line, him);
  const isAsked =
    note && !(isOfStyle && (subject.ids.length > 1 || asksAny(reading, OF_THE_STYLE)));
  return isAsked && !draft.isGuess ? { ...draft, text: paragraphs(note.text, draft.text) } : draft;
}
