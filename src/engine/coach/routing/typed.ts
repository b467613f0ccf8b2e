import {
  AMONG_THEM,
  IN_PASSING,
  OF_A_PART,
  OF_PRODUCTS,
  WHAT_THEN,
  WHICH_STYLE,
} from '@/data/coach/asking';
import type { Draft } from '../answers/draft';
import { findMention, textsOf } from '../answers/lookUp';
import { readClauses } from '../reading/clauses';
import { asksAny, isNaming, readQuestion } from '../reading/read';
import { isNear, ZONE_OF_INTENT } from '../zones';
import { answerAlone } from './alone';
import type { InThread } from './asked';
import { besideCare, facetsIn, lastText } from './followTopic';
import { answerFollowUp, isProductFor, tellsHisLength } from './followUp';
import { leadWithNote } from './notes';
import type { Rule } from './rules';
import { OF_THE_STYLE } from './styles';
import { countFilled, findDetail, intentOf, stylesOf, zoneOf } from './thread';

// Decides whether a question in his own words goes on from the thread, or stands by itself.

/** With more unexplained terms than this, a question has a subject of its own. */
const MOST_LOOSE_TERMS = 2;

/** How many of his terms make sense of the last subject, as "the awkward stage" does of growing hair. */
function countInThread(asked: InThread): number {
  const { rest } = asked.reading;
  const known = [lastText(asked), ...textsOf(facetsIn(asked))];
  return Math.max(
    countFilled(rest, findDetail(asked.reading, rest, asked.memory)),
    findMention(known, rest, asked.him)?.terms.length ?? 0,
  );
}

/** "Can it remind me?" says "it", and has moved on all the same. One stray word has not. */
function hasMovedOn({ reading, memory }: InThread, { termsRead = 0, intent }: Draft): boolean {
  const isElsewhere =
    (ZONE_OF_INTENT[intent] ?? !zoneOf(memory)) && !isNear(intentOf(memory), intent);
  const isSettled = reading.places.length > 0 || asksAny(reading, OF_THE_STYLE);
  return (
    !isSettled &&
    termsRead > (isElsewhere ? 1 : 0) &&
    !(isElsewhere && /^(it|they) /.test(reading.line))
  );
}

function leansOnThread({ reading, memory }: InThread): boolean {
  const { zone, aspects, rest, told, line, carriesOn, leaning } = reading;
  if (reading.places.length > 0) return true;
  if (!memory.subject && !memory.topic) return false;
  if (WHICH_STYLE.test(line) && memory.subject?.kind !== 'style') return false;
  if (zone === 'color' && told.length > 0) return false;
  if (memory.aspect === 'length' && OF_A_PART.test(line) && !isNaming(reading)) return true;
  if (reading.pointsBack || (memory.subject?.kind === 'guard' && /\bscalp\b/.test(line)))
    return true;
  if (isNaming(reading))
    return (
      reading.isNamedByZone ||
      tellsHisLength(reading) ||
      (!zone && isProductFor(reading, memory)) ||
      (aspects.length === 0 && (carriesOn || rest.length === 0))
    );
  if (!zone)
    return (
      carriesOn ||
      leaning !== null ||
      WHAT_THEN.test(line) ||
      AMONG_THEM.test(line) ||
      (rest.length === 0 && aspects.length + told.length > 0)
    );
  if (rest.length > 0) return carriesOn && aspects.length === 0;

  const isSameZone = zone === zoneOf(memory);
  if (aspects.length === 0)
    return carriesOn || (told.length > 0 && (isSameZone || !IN_PASSING.test(line)));
  if (memory.subject?.kind === 'care')
    return isSameZone && (IN_PASSING.test(line) || asksAny(reading, ['when', 'amount']));
  // "How often do I need a haircut?" is about the cut that was just named.
  const isOfIt =
    stylesOf(memory).length === 1 && (asksAny(reading, OF_THE_STYLE) || OF_PRODUCTS.test(line));
  return isSameZone && (isOfIt || aspects.includes('else'));
}

/** When the whole of a message gets no sure answer, one of its clauses may. */
function answerClause({ reading, him }: InThread): Draft | undefined {
  const clauses = readClauses(reading.question);
  return clauses
    .filter(() => clauses.length > 1)
    .sort((a, b) => Number(a.isStory) - Number(b.isStory))
    .map(({ text }) => readQuestion(text))
    .filter((clause) => isNaming(clause) || clause.rest.length > 1)
    .flatMap((clause) => answerAlone(clause, him) ?? [])
    .filter(({ isGuess, intent }) => !isGuess && intent !== 'out_of_scope')
    .map((draft) => ({ ...draft, isGuess: true, isOfOneClause: true }))[0];
}

function answerAfresh(asked: InThread): Draft | null {
  const whole = answerAlone(asked.reading, asked.him);
  return whole && !whole.isGuess ? leadWithNote(whole, asked) : (answerClause(asked) ?? whole);
}

/** The thread is tried first for a question that leans on it, and last for a short one that does not. */
export const typed: Rule<InThread> = (asked) => {
  const { reading, memory } = asked;
  const follow = (rule = answerFollowUp): Draft | null => {
    const draft = rule(asked);
    return draft && { ...draft, isPrivate: true };
  };
  const beside = follow(besideCare);
  if (beside) return beside;
  const first = leansOnThread(asked) ? follow() : null;
  const followed = first && isNaming(reading) ? leadWithNote(first, asked) : first;
  const isOpenChoice = !reading.pointsBack && asksAny(reading, ['avoid', 'suit', 'which']);
  if (followed && reading.rest.length === 0 && !(followed.isGuess && isOpenChoice)) return followed;

  // Whichever accounts for more of his words has the question.
  const alone = answerAfresh(asked);
  const isSure = alone !== null && (!alone.isGuess || alone.isOfOneClause);
  const isOpen = !followed && !isNaming(reading) && !reading.isForeign;
  const inThread = followed || (isOpen && intentOf(memory)) ? countInThread(asked) : 0;
  const isBetterAlone = isSure && (alone.termsRead ?? 0) > inThread;
  if (followed && !followed.isGuess)
    return isBetterAlone && hasMovedOn(asked, alone) ? alone : followed;

  const isInZone = reading.zone ? reading.zone === zoneOf(memory) && !isSure : true;
  const isLoose = reading.rest.length - inThread > MOST_LOOSE_TERMS;
  const near = isOpen && isInZone && inThread > 0 && !isLoose && !isBetterAlone && follow();
  const isTied = isSure && alone.termsRead === inThread && isNear(intentOf(memory), alone.intent);
  if (near && !near.isGuess && !isTied && near.topic !== alone?.topic) return near;
  if (isSure && (!followed || !reading.pointsBack || reading.zone || hasMovedOn(asked, alone)))
    return isOpen && !reading.zone && inThread > 0 ? { ...alone, isPrivate: true } : alone;
  if (followed || reading.zone || reading.rest.length > MOST_LOOSE_TERMS) return followed ?? alone;
  const late = reading.isForeign ? null : follow();
  return late && !late.isGuess && (alone || reading.aspects.length > 0) ? late : alone;
};
