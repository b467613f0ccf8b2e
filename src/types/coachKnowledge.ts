import type { Units } from './barberCard';
import type { AnsweredIntent, CoachFacts, CoachLink, OfferedStep } from './coach';
import type { FamilyId } from './family';
import type { Coloring, StyleKind } from './guidance';
import type { HairProfile } from './hairProfile';
import type { Face, Silhouette } from './style';
import type { StyleId } from './styleIds';

/** The man whom an answer is for: his facts, with what he has said in the conversation. */
export interface Him {
  facts: CoachFacts;
  profile: HairProfile;
  /** The one that he names, or else his own. */
  family: FamilyId | null;
  /** A middling one when he has no family. */
  face: Face;
  coloring: Coloring | null;
  shunsRazor: boolean;
  units: Units;
}

/** What a question wants to know about its subject. The cues for each are in data/coach/aspects. */
export type Aspect =
  | 'meanwhile'
  | 'ask'
  | 'fails'
  | 'else'
  | 'avoid'
  | 'diy'
  | 'cost'
  | 'lasts'
  | 'often'
  | 'effort'
  | 'time'
  | 'length'
  | 'amount'
  | 'why'
  | 'need'
  | 'when'
  | 'which'
  | 'suit'
  | 'how'
  | 'what';

/** Where on him a question is about. */
export type Zone = 'hair' | 'beard' | 'shave' | 'skin' | 'color';

export type Words = string | ((him: Him) => string | undefined);
export type Facets = Partial<Record<Aspect, Words>>;
/** Short answers on the details of a subject, each under key words as in a topic's `asks`. */
export type Notes = Readonly<Record<string, Words>>;

/** A product or a habit. */
export interface Care extends Facets {
  intent: AnsweredIntent;
  zone: Zone;
  names: RegExp;
  /** Words that name it only when the talk is of its zone: "oil", for a beard. */
  inZone?: RegExp;
  /** The ID of what does the same job in another zone. */
  elsewhere?: Partial<Record<Zone, string>>;
  needsHair?: boolean;
  step?: OfferedStep;
}

/** A group sets these for each of its topics that does not. */
interface TopicTraits {
  /** The ID of the care that "it" means afterward. */
  about?: string;
  /** It is no advice for a man with a bare top. */
  needsHair?: boolean;
  /** Answers to the short questions that may follow. */
  more?: Facets;
}

export interface CoachTopic extends TopicTraits {
  /** The question as it is offered for a tap. */
  question: string;
  /** The key words of other ways to ask it, between commas. `a/b` is either word. */
  asks: string;
  /** Wording that can mean nothing else. */
  cue?: RegExp;
  notes?: Notes;
  /** It names no style or color to wear: `styles` and `colors` do, as far as his result allows. */
  answer: Words;
  /** His whole list of a kind, or those of these that he can wear. */
  styles?: StyleKind | readonly StyleId[];
  /** The outlines that its advice leads to, which his avoid list may overrule. */
  makes?: readonly Silhouette[];
  /** Color words, between commas. Those that are in his palette follow the answer. */
  colors?: string;
  link?: CoachLink;
  /** Questions of other groups to offer before this topic's neighbors. */
  leadsTo?: readonly string[];
}

/** Topics that follow on from one another, so each can offer its neighbors. */
export interface TopicGroup extends TopicTraits {
  intent: AnsweredIntent;
  topics: readonly CoachTopic[];
}

/**
 * Words that mean much the same to the Coach, so what it learns of one holds for the rest. Each
 * list has words and phrases between commas, matched by stem. `a/b` is either word.
 */
export type Concepts = Readonly<Record<string, string>>;

/** For each label, groups between spaces: a weight in tenths, "!", and the codes of its features. */
export type Weights<Label extends string> = Readonly<Record<Label, string>>;
