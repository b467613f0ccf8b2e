import type { FamilyId } from './family';
import type { HairProfile, Undertone } from './guidance';
import type { ConfidenceBand, ScanWeakness } from './scan';

export type GroomingIntent =
  | 'haircut'
  | 'barber_talk'
  | 'hair_styling'
  | 'hair_care'
  | 'beard_style'
  | 'beard_care'
  | 'shaving'
  | 'skin_care'
  | 'color'
  | 'routine'
  | 'scan_result';
export type RefusedIntent = 'medical' | 'attractiveness';
export type CoachIntent = GroomingIntent | RefusedIntent | 'out_of_scope';

/** "Urgent" needs care today. "Crisis" is self-harm or severe distress. */
export type Urgency = 'urgent' | 'crisis';

export type CoachLink =
  'haircut' | 'beard' | 'skin' | 'color' | 'routine' | 'result' | 'scan' | 'hairProfile';

export interface RoutineFacts {
  /** The titles of today's steps, in order. */
  steps: readonly string[];
  doneToday: number;
  nextStep: string | null;
  streak: number;
}

/** What the local Coach knows about him. Every answer makes sense with any part missing. */
export interface CoachFacts {
  /** The family, near family and band of his latest scan that gave a family. */
  familyId?: FamilyId | null;
  nearFamilyId?: FamilyId | null;
  confidenceBand?: ConfidenceBand | null;
  /** Set only when his very last scan abstained. */
  abstained?: { weakness: ScanWeakness | null } | null;
  /** The names of his recommended styles, best first. */
  haircuts?: readonly string[] | null;
  beards?: readonly string[] | null;
  savedLook?: { name: string; barberWords: string } | null;
  hairProfile?: HairProfile | null;
  palette?: { undertone: Undertone; bestColors: readonly string[] } | null;
  routine?: RoutineFacts | null;
}

export interface Refusal {
  intent: RefusedIntent;
  urgency: Urgency | null;
  answer: string;
}

export interface CoachReply {
  intent: CoachIntent;
  urgency: Urgency | null;
  answer: string;
  /** Questions to offer next. Each one leads to an answer of its own. */
  followUps: string[];
  link: CoachLink | null;
}

export interface CoachTopic {
  /** The question as it is offered for a tap. */
  question: string;
  /** The key words of other ways to ask it, between commas. `a/b` is either word. */
  asks: string;
  /** `family` is the one that the question names, or else his own. */
  answer: string | ((facts: CoachFacts, family: FamilyId | null) => string);
  link?: CoachLink;
  /** Questions of other groups to offer before this topic's neighbors. */
  leadsTo?: readonly string[];
}

/** Topics that follow on from one another, so each can offer its neighbors. */
export interface TopicGroup {
  intent: GroomingIntent | 'out_of_scope';
  topics: readonly CoachTopic[];
}

/**
 * Words that mean much the same to the Coach, so what it learns of one holds for the rest. Each
 * list has words and phrases between commas, matched by stem. `a/b` is either word.
 */
export type Concepts = Readonly<Record<string, string>>;

/** For each label, its features grouped under their weight in tenths, with spaces between them. */
export type Weights<Label extends string> = Readonly<
  Record<Label, Readonly<Record<string, string>>>
>;
