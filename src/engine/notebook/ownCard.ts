import type { BarberCard, Units } from '@/types/barberCard';
import type { OwnCard, Visit, VisitKind } from '@/types/notebook';
import type { Settings } from '@/types/settings';

import { formatDate } from '../dates';
import { makeCard } from '../guidance/card/make';
import { nearestStyles } from '../guidance/card/nearest';
import { writeCard } from '../guidance/card/rows';
import { nameCard } from '../guidance/card/sentence';
import { settleCard } from '../guidance/card/settle';
import { styleOf } from '../guidance/catalog';
import { lengthGap, millimetersOf } from '../guidance/lengths';
import { traitsOf } from '../guidance/traits';
import { momentOf } from '../routine/calendar';

const USUAL_UPKEEP_DAYS = 28;

export const KIND_NAMES: Record<VisitKind, string> = {
  haircut: 'Haircut',
  beard: 'Beard trim',
  both: 'Haircut and beard',
};

/** A look kept in release 1.0.0 is his card until he saves another. Tips follow his hair today. */
export function ownCardOf({
  card,
  look,
  hairProfile,
}: Pick<Settings, 'card' | 'look' | 'hairProfile'>): OwnCard | null {
  if (card) return { ...card, order: { ...card.order, traits: traitsOf(hairProfile) } };
  const kept = [look.haircut, look.beard].filter((id) => id !== null);
  return kept.length > 0 ? { order: makeCard(kept, hairProfile, null), ownLine: '' } : null;
}

/** The part of the day's card that was cut. */
export function orderAt({ card, kind }: Pick<Visit, 'card' | 'kind'>): BarberCard | null {
  if (!card) return null;
  const haircut = kind === 'beard' ? null : card.order.haircut;
  const beard = kind === 'haircut' ? null : card.order.beard;
  return haircut || beard ? settleCard({ ...card.order, haircut, beard }) : null;
}

export function nameVisit(visit: Pick<Visit, 'card' | 'kind'>): string {
  const order = orderAt(visit);
  return order ? nameCard(order) : KIND_NAMES[visit.kind];
}

export const describeOccasion = ({ date, barber }: Visit): string =>
  [formatDate(momentOf(date)), barber].filter(Boolean).join(' · ');

/** A visit's card, brought back. The part that was not cut that day stays as it is now. */
export function cardAgain(then: OwnCard, kind: VisitKind, now: OwnCard | null): OwnCard {
  if (!now || kind === 'both') return then;
  const [forHair, forBeard] = kind === 'haircut' ? [then, now] : [now, then];
  return { ...forHair, order: settleCard({ ...forHair.order, beard: forBeard.order.beard }) };
}

/** The longest that a cut keeps its shape. One of his own goes by the style most like it. */
export function upkeepDaysOf(card: OwnCard | null): number {
  const haircutId = card && nearestStyles(card.order).haircutId;
  return haircutId ? styleOf(haircutId).upkeep.days[1] : USUAL_UPKEEP_DAYS;
}

/** A cut keeps its style's ID however far he changes it, so the lengths are compared too. */
export function isOtherCut({ card }: Visit, order: BarberCard | undefined): boolean {
  const [then, now] = [card?.order.haircut?.top, order?.haircut?.top];
  return !!then && !!now && lengthGap(millimetersOf(then), millimetersOf(now)) > Math.LN2;
}

export interface CardNote {
  title: string;
  text: string;
}

/** His own line, and "next time" from the last cut and the last trim. The next visit uses that up. */
export function notesOn(
  card: OwnCard | null,
  lastHaircut: Visit | null,
  lastBeardTrim: Visit | null,
): CardNote[] {
  const ownTrim = lastBeardTrim?.kind === 'beard' ? lastBeardTrim : null;
  return [
    { title: 'In my words', text: card?.ownLine ?? '' },
    { title: 'Noted after my last cut', text: lastHaircut?.nextTime ?? '' },
    { title: 'Noted after my last trim', text: ownTrim?.nextTime ?? '' },
  ].filter(({ text }) => text);
}

export const writeOwnCard = (order: BarberCard, notes: CardNote[], units: Units): string =>
  [writeCard(order, units), ...notes.map(({ title, text }) => `${title}\n${text}`)].join('\n\n');
