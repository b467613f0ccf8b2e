import type { FamilyId } from './family';
import type { ConfidenceBand, ScanWeakness } from './scan';

interface HairProfile {
  texture: 'straight' | 'wavy' | 'curly' | 'coily' | null;
  density: 'thin' | 'medium' | 'thick' | null;
  hairline: 'full' | 'receding' | 'bald' | null;
  beardGrowth: 'light' | 'patchy' | 'full' | null;
  effort: 'low' | 'medium' | 'high' | null;
}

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
  palette?: { undertone: 'warm' | 'cool' | 'neutral'; bestColors: readonly string[] } | null;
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
  /** Other ways to ask it, separated by commas. */
  asks: string;
  answer: string | ((facts: CoachFacts) => string);
  link?: CoachLink;
}

/** Topics that follow on from one another, so each can offer its neighbors. */
export interface TopicGroup {
  intent: GroomingIntent | 'out_of_scope';
  topics: readonly CoachTopic[];
}
