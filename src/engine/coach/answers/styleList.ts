import type { Leaning } from '@/data/coach/asking';
import { aFace, paragraphs, pick, say } from '@/data/coach/sentences';
import { SMART_BEARDS, SMART_CUTS } from '@/data/coach/styleWords';
import { capitalize, listWords, uncapitalize } from '@/data/phrases';
import { kindOf, styleOf } from '@/engine/guidance/catalog';
import { millimetersOf } from '@/engine/guidance/lengths';
import { adviseOn, findPitfall } from '@/engine/guidance/outline';
import { rankStyles, recommendStyles } from '@/engine/guidance/recommend';
import { traitsOf } from '@/engine/guidance/traits';
import { describeUpkeep } from '@/engine/guidance/upkeep';
import { mean } from '@/engine/scan/statistics';
import type { Aspect, Him } from '@/types/coachKnowledge';
import type { StyleKind } from '@/types/guidance';
import type { Advice, Silhouette } from '@/types/style';
import type { StyleId } from '@/types/styleIds';
import { pictureHim } from '../him';
import type { Draft } from './draft';
import {
  cardFor,
  isRuledOut,
  STYLE_FACTS,
  tellFit,
  tellMinutes,
  tellReason,
  tellTrims,
  theStyle,
  verdictOn,
} from './styleFacts';

export const FEW = 3;

const SMART: readonly StyleId[] = [...SMART_CUTS, ...SMART_BEARDS];
export const isSmart = (id: StyleId): boolean => SMART.includes(id);

export const nameAll = (ids: readonly StyleId[]): string =>
  listWords(
    ids.map((id) => styleOf(id).name),
    'and',
  );

/** The list on his result. */
export const hisPicks = (kind: StyleKind, { face, profile }: Him): StyleId[] =>
  recommendStyles(kind, face, profile).styleIds;

/** All that he can wear, best first. */
export const hisRanking = (kind: StyleKind, { face, profile }: Him): StyleId[] =>
  rankStyles(kind, face, profile);

const adviceFor = (kind: StyleKind, { face, profile }: Him): Advice =>
  adviseOn(kind, face.familyId, traitsOf(profile));

/** What his avoid list says against any of these outlines. */
export function findWarning(outlines: readonly Silhouette[], him: Him): string | undefined {
  const pitfall =
    findPitfall(outlines, adviceFor('haircut', him)) ??
    findPitfall(outlines, adviceFor('beard', him));
  return him.family && pitfall
    ? `With ${aFace(him.family)}, avoid ${uncapitalize(pitfall.name)}. ${pitfall.reason}`
    : undefined;
}

export function tellAim(kind: StyleKind, him: Him): string | undefined {
  const { aim } = adviceFor(kind, him);
  if (kind === 'haircut' && him.profile.hairline === 'bald') return aim;
  return him.family ? `For ${aFace(him.family)}, ${uncapitalize(aim)}` : undefined;
}

function describeHair(kind: StyleKind, { profile }: Him): string {
  const { density, texture, hairline, crown, beardGrowth } = profile;
  if (kind === 'beard') return beardGrowth ? `${beardGrowth} growth` : '';
  if (hairline === 'bald') return '';
  const hair = [density !== 'medium' && density, texture].filter(Boolean).join(', ');
  const parts = [
    hair && `${hair} hair`,
    pick(hairline, { receding: 'a receding hairline' }),
    pick(crown, { thinning: 'a thinning crown' }),
  ];
  return listWords(
    parts.flatMap((part) => part || []),
    'and',
  );
}

export function showStyles(kind: StyleKind, ids: readonly StyleId[], text: string): Draft {
  const [first] = ids;
  return {
    intent: kind === 'beard' ? 'beard_style' : 'haircut',
    text,
    link: kind,
    styleIds: ids,
    listed: ids,
    followUps: first
      ? [`How do I ask for ${theStyle(first)}?`, `Why would ${theStyle(first)} suit me?`]
      : [],
    subject: { kind: 'style', ids: [...ids] },
  };
}

export function answerPicks(kind: StyleKind, him: Him, advice = tellAim(kind, him)): Draft {
  const ids = hisPicks(kind, him);
  const hair = describeHair(kind, him);
  const isOnResult =
    him.face === him.facts.face && hisPicks(kind, pictureHim(him.facts)).join() === ids.join();
  const opening = isOnResult
    ? 'your result lists these, best first'
    : 'these are good places to start';
  const list = `${hair ? `With ${hair}, ${opening}` : capitalize(opening)}: ${nameAll(ids)}.`;
  const isProfileBehind = him.face === him.facts.face && !isOnResult;
  const text = paragraphs(
    advice,
    say(
      list,
      !him.family && 'Take a scan and I can rank them for your face shape.',
      isProfileBehind &&
        'If that is your hair, put it in your hair profile and your result will follow.',
    ),
  );
  return { ...showStyles(kind, ids, text), ...(isProfileBehind && { link: 'hairProfile' }) };
}

export function answerAvoid(kind: StyleKind, him: Him): Draft {
  const isBare = kind === 'haircut' && him.profile.hairline === 'bald';
  const whose = isBare ? 'a bare top' : him.family && aFace(him.family);
  const pitfalls = adviceFor(kind, him).avoid.map(({ name, reason }) => `${name}. ${reason}`);
  const text = whose
    ? paragraphs(`With ${whose}, avoid these:`, ...pitfalls)
    : 'Avoid whatever repeats what your face already has plenty of, such as length on a long face or width on a round one, and any style that depends on hair you don’t grow. Take a scan and I can name them.';
  return {
    ...showStyles(kind, [], text),
    listed: undefined,
    followUps: [`Which ${kind} suits me?`],
    subject: { kind: 'style', ids: hisPicks(kind, him) },
    aspect: 'avoid',
  };
}

function lengthOf(id: StyleId, him: Him): number {
  const { haircut, beard } = cardFor([id], him);
  const lengths = haircut ? [haircut.top] : beard ? [beard.chin, beard.mustache] : [];
  return Math.max(...lengths.map(millimetersOf));
}

/** For each leaning, a figure that is higher the more a style has of it. */
const MEASURES: Record<Leaning, (id: StyleId, him: Him) => number> = {
  // Between two that take as long each morning, the one with rarer trims is easier.
  easier: (id, { profile }) =>
    -describeUpkeep(id, profile).minutes - 1 / styleOf(id).upkeep.days[1],
  shorter: (id, him) => -lengthOf(id, him),
  longer: lengthOf,
  smarter: (id) => Number(isSmart(id)),
  bolder: (id) => Number(!isSmart(id)),
};

const LEANING_WORDS: Record<Leaning, [more: string, most: string]> = {
  easier: ['Low maintenance', 'takes the least upkeep'],
  shorter: ['Shorter', 'is the shortest'],
  longer: ['Longer', 'is the longest'],
  smarter: ['Smart enough for any office', 'is the safest for work'],
  bolder: ['Bolder', 'is the boldest'],
};

/** Others that he can wear, beyond the ones just talked of. */
export function answerOthers(
  kind: StyleKind,
  seen: readonly StyleId[],
  leaning: Leaning | null,
  him: Him,
): Draft {
  const ranking = hisRanking(kind, him);
  const leans = (id: StyleId, toward: Leaning): boolean => {
    if (toward === 'easier')
      return styleOf(id).effort === 'low' && (seen.length > 1 || id !== seen[0]);
    if (toward === 'smarter' || toward === 'bolder') return MEASURES[toward](id, him) > 0;
    const usual = (seen.length > 0 ? seen : hisPicks(kind, him)).map((one) =>
      MEASURES[toward](one, him),
    );
    return MEASURES[toward](id, him) > mean(usual);
  };
  const ids = ranking
    .filter((id) => (leaning ? leans(id, leaning) : !seen.includes(id)))
    .slice(0, FEW);
  const [first] = ids;
  if (!first) return answerPicks(kind, him, 'I have no others like that which would suit you.');
  const opening = leaning
    ? `${LEANING_WORDS[leaning][0]}, and right for you`
    : 'These would also suit you';
  const detail =
    leaning === 'easier'
      ? say(tellTrims(first, him), tellMinutes(first, him))
      : ids.map((id) => `${styleOf(id).name}: ${uncapitalize(styleOf(id).summary)}`).join('\n');
  return showStyles(kind, ids, paragraphs(`${opening}: ${nameAll(ids)}.`, detail));
}

/** This or that. It goes by his ranking, unless he asks for the easiest or the shortest. */
export function answerChoice(
  ids: readonly StyleId[],
  leaning: Leaning | null,
  him: Him,
): Draft | null {
  const [first] = ids;
  if (!first) return null;
  const kind = kindOf(first);
  const ranking = hisRanking(kind, him);
  const placeOf = (id: StyleId): number =>
    ranking.includes(id) ? ranking.indexOf(id) : ranking.length;
  const measure = (id: StyleId): number => (leaning ? MEASURES[leaning](id, him) : 0);
  const [best] = ids
    .filter((id) => !isRuledOut(id, him))
    .sort((a, b) => measure(b) - measure(a) || placeOf(a) - placeOf(b));
  if (!best) return answerPicks(kind, him, paragraphs(...ids.map((id) => tellFit(id, him))));

  const choice = leaning
    ? say(`Of those, ${theStyle(best)} ${LEANING_WORDS[leaning][1]}.`, tellMinutes(best, him))
    : say(
        `I’d pick ${theStyle(best)} for ${him.family ? aFace(him.family) : 'you'}.`,
        tellReason(best, him),
      );
  const sketch = (id: StyleId): string =>
    say(
      `${styleOf(id).name}: ${uncapitalize(styleOf(id).summary)}`,
      verdictOn(id, him).fit === 'suits'
        ? `A trim ${uncapitalize(describeUpkeep(id, him.profile).trims)}`
        : tellFit(id, him),
    );
  const shown = ids.length > FEW ? [best] : ids;
  return {
    ...showStyles(kind, [best], paragraphs(choice, ...shown.map(sketch))),
    styleIds: shown,
    listed: ids,
    link: undefined,
  };
}

/** One question about a whole list, such as "why?" after it. */
export function answerEach(ids: readonly StyleId[], aspect: Aspect, him: Him): Draft | null {
  const [first] = ids;
  const tell = STYLE_FACTS[aspect];
  if (!first || !tell) return null;
  const kind = kindOf(first);
  const lines = ids.slice(0, FEW).map((id) => {
    const { name, summary } = styleOf(id);
    if (aspect === 'why') return `${name}: ${uncapitalize(tellReason(id, him))}`;
    return aspect === 'what' ? `${name}: ${uncapitalize(summary)}` : tell(id, him);
  });
  const text = paragraphs(aspect === 'why' && tellAim(kind, him), ...lines);
  return { ...showStyles(kind, ids, text), styleIds: ids.slice(0, FEW), aspect };
}
