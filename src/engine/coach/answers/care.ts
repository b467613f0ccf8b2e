import { CARE, type CareId } from '@/data/coach/care';
import { BARE_TOP, CHEAP_IS_FINE } from '@/data/coach/fallbacks';
import { paragraphs, say, wordFor } from '@/data/coach/sentences';
import { TOPIC_GROUPS } from '@/data/coach/topics';
import type { OfferedStep, StepFact } from '@/types/coach';
import type { Aspect, Facets, Him } from '@/types/coachKnowledge';
import { careIn } from '../reading/read';
import type { Draft } from './draft';
import { chooseAspects } from './style';

/** What is told for each aspect: the answer itself, then what he would ask next. */
const TELLS: Partial<Record<Aspect, readonly Aspect[]>> = {
  what: ['what', 'why', 'how', 'often'],
  how: ['how', 'amount', 'often'],
  need: ['why', 'often'],
  suit: ['why', 'which', 'often'],
  amount: ['amount', 'how'],
};

/** What will do when the aspect that he asks has no words of its own. */
const STAND_INS: Partial<Record<Aspect, readonly Aspect[]>> = {
  why: ['what'],
  need: ['what'],
  suit: ['what'],
  which: ['what'],
  diy: ['how'],
  effort: ['often'],
  when: ['often'],
  time: ['often'],
  length: ['time'],
  lasts: ['time', 'often'],
  else: ['fails', 'which'],
  fails: ['which'],
};

export function tellFacets(facets: Facets, asked: readonly Aspect[], him: Him): string {
  const tell = (aspect: Aspect): readonly Aspect[] => {
    const [first = aspect, ...next] = TELLS[aspect] ?? [];
    return facets[first]
      ? [first, ...next]
      : (STAND_INS[aspect] ?? []).filter((one) => facets[one]);
  };
  const told = chooseAspects(asked, (aspect) => tell(aspect).length).flatMap(tell);
  return say(...[...new Set(told)].map((aspect) => wordFor(facets[aspect], him)));
}

export const facetsOf = (id: CareId): Facets => ({
  cost: (him) => say(CHEAP_IS_FINE, wordFor(CARE[id].which, him)),
  ...CARE[id],
});

/** His own steps for a product or habit, whatever he has called them. */
export const stepsFor = (id: CareId, { facts }: Him): StepFact[] =>
  (facts.routine?.steps ?? []).filter(({ title }) => careIn(title).includes(id));

export const offerStep = (id: CareId, him: Him): OfferedStep | undefined =>
  CARE[id].step && stepsFor(id, him).length === 0 ? CARE[id].step : undefined;

export function answerCare(
  ids: readonly CareId[],
  asked: readonly Aspect[],
  him: Him,
): Draft | null {
  const [id] = ids;
  if (!id) return null;
  const { intent, needsHair } = CARE[id];
  const isChoice =
    ids.length > 1 && asked.every((one) => ['what', 'which', 'suit', 'why', 'need'].includes(one));
  const tell = (one: CareId): string =>
    isChoice
      ? say(wordFor(CARE[one].what, him), wordFor(CARE[one].why, him))
      : tellFacets(facetsOf(one), asked, him) || tellFacets(CARE[one], ['what'], him);
  return {
    intent,
    text:
      needsHair && him.profile.hairline === 'bald'
        ? BARE_TOP
        : paragraphs(
            ...ids.slice(0, 3).map(tell),
            isChoice &&
              intent === 'hair_styling' &&
              (him.profile.texture ?? him.profile.density) &&
              wordFor(CARE.paste.which, him),
          ),
    step: offerStep(id, him),
    followUps: TOPIC_GROUPS.filter((group) => group.intent === intent && intent !== 'out_of_scope')
      .flatMap(({ topics }) => topics)
      .flatMap(({ about, question }) => (about === id ? [] : question)),
    subject: { kind: 'care', ids: [...ids] },
    aspect: asked[0],
  };
}
