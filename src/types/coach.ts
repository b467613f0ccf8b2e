import type { Units } from './barberCard';
import type { FamilyId } from './family';
import type { Coloring, EvidenceGap, SkinAppearance } from './guidance';
import type { HairProfile } from './hairProfile';
import type { ConfidenceBand, ScanWeakness } from './scan';
import type { coachMessagesTable } from './stored/coach';
import type { RowOf } from './stored/declare';
import type { Face } from './style';
import type { BeardId, HaircutId, StyleId } from './styleIds';

type Stored = RowOf<typeof coachMessagesTable>;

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
export type AnsweredIntent = GroomingIntent | 'out_of_scope';
export type CoachIntent = AnsweredIntent | RefusedIntent;

/** "Urgent" needs care today. "Crisis" is self-harm or distress. */
export type Urgency = NonNullable<Stored['urgency']>;
export type CoachLink = NonNullable<Stored['link']>;
export type OfferedStep = NonNullable<Stored['step']>;
export type CoachMemory = NonNullable<Stored['memory']>;
export type Concern = NonNullable<CoachMemory['concern']>;

export interface StepFact {
  title: string;
  today: 'left' | 'done' | 'skipped' | 'notDue' | 'paused';
  /** As the Routine screen words it. */
  schedule: string;
  /** Such as "tomorrow", for a step that is not due today. */
  nextDay: string | null;
}

export interface RoutineFacts {
  steps: readonly StepFact[];
  nextStep: string | null;
  streak: number;
  bestStreak: number;
  completionRate7d: number;
}

interface CardFacts {
  name: string;
  haircutId: HaircutId | null;
  beardId: BeardId | null;
  words: string;
}

export interface VisitFacts {
  /** The date, in words. */
  on: string;
  daysAgo: number;
  card: CardFacts | null;
  barber: string | null;
  wouldHaveAgain: boolean | null;
  nextTime: string | null;
}

export interface NotebookFacts {
  card: CardFacts | null;
  lastHaircut: VisitFacts | null;
  lastBeardTrim: VisitFacts | null;
  /** `inDays` is negative when it is overdue. */
  nextCut: { on: string; inDays: number } | null;
}

/** What the local Coach knows about him. Every answer makes sense with any part missing. */
export interface CoachFacts {
  /** From his latest scan that gave a family. */
  face?: Face | null;
  whyFamily?: string | null;
  nearFamilyId?: FamilyId | null;
  confidenceBand?: ConfidenceBand | null;
  /** Why that scan's Skin or Colors tab has no result. */
  gaps?: Partial<Record<'skin' | 'color', EvidenceGap>> | null;
  /** Set only when his very last scan abstained. */
  abstained?: { weakness: ScanWeakness | null } | null;
  /** Each from the latest scan that passed its gate, as on Home. */
  skin?: SkinAppearance | null;
  coloring?: Coloring | null;
  hairProfile?: HairProfile | null;
  routine?: RoutineFacts | null;
  notebook?: NotebookFacts | null;
  units?: Units | null;
  /** Of the phone's locale, such as "GB". */
  region?: string | null;
}

export interface CoachRefusal {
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
  styleIds: StyleId[];
  step: OfferedStep | null;
  /** A refusal, or a question that needs the thread or his records. It is never sent to Cloud. */
  staysLocal: boolean;
  memory: CoachMemory;
}
