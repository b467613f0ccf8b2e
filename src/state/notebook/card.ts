import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { TOP_TODAY } from '@/data/styles/hairQuestions';
import { Refusal } from '@/engine/failure';
import { makeCard, withStyle } from '@/engine/guidance/card/make';
import { beardOn, haircutOn } from '@/engine/guidance/card/orders';
import { settleCard } from '@/engine/guidance/card/settle';
import { styleOf } from '@/engine/guidance/catalog';
import { sayMeanwhile } from '@/engine/guidance/growth';
import { growthToward, type Growth } from '@/engine/notebook/growingOut';
import { cardAgain, notesOn, ownCardOf, type CardNote } from '@/engine/notebook/ownCard';
import { findTextFault, tidyNote } from '@/engine/notebook/typing';
import { replaceSettings } from '@/services/database/settings';
import { deleteForGood } from '@/services/photos/owners';
import type { FamilyId } from '@/types/family';
import type { HairProfile } from '@/types/hairProfile';
import type { OwnCard, Visit } from '@/types/notebook';
import { defaultSettings } from '@/types/settings';
import type { StyleId } from '@/types/styleIds';

import { requireAccess, useAccess } from '../access';
import { createStore } from '../createStore';
import { useHairProfile } from '../guidance/hairProfile';
import { readUnits } from '../guidance/units';
import { useScans } from '../scan/library';
import { saveSettings, useSettings } from '../settings';
import { reportFailure, showToast } from '../toast';
import { dateToday, useNotebook } from './notebook';

/** Unsaved changes. They outlive the editor, but not the card that they were made to. */
export const useCardDraft = createStore<{ draft: OwnCard | null }>({ draft: null });

export const forgetCardDraft = (): void => useCardDraft.setState({ draft: null });

export const readOwnCard = (): OwnCard | null => ownCardOf(useSettings.getState());

export function useOwnCard(): OwnCard | null {
  const stored = useSettings(
    useShallow(({ card, look, hairProfile }) => ({ card, look, hairProfile })),
  );
  const canRead = useAccess('readNotebook');
  return useMemo(() => (canRead ? ownCardOf(stored) : null), [canRead, stored]);
}

/** The head that his card is drawn on. */
export const useOwnFamily = (): FamilyId | null =>
  useScans(({ latest }) => latest?.familyId ?? null);

/** False again once he has changed it into something else. */
export function useIsOnCard(...ids: StyleId[]): boolean {
  const order = useOwnCard()?.order;
  const worn = order ? [haircutOn(order), beardOn(order)] : [];
  return ids.every((id) => worn.some((style) => style === styleOf(id)));
}

export function useCardNotes(): CardNote[] {
  const { lastHaircut, lastBeardTrim } = useNotebook();
  const card = useOwnCard();
  const notes = notesOn(card, lastHaircut, lastBeardTrim);
  const goal = useGrowth()?.monthsLeft ? card?.order.haircut : null;
  if (!goal) return notes;
  return [{ title: 'Until it is long enough', text: sayMeanwhile(goal, readUnits()) }, ...notes];
}

export function useGrowth(): Growth | null {
  const start = useSettings(({ growthStart }) => growthStart);
  const today = useNotebook((notebook) => notebook.today) || dateToday();
  return growthToward(useOwnCard()?.order.haircut, start, useHairProfile(), today);
}

export async function saveCard({ order, ownLine }: OwnCard): Promise<void> {
  requireAccess('editNotebook');
  const fault =
    order.haircut || order.beard
      ? findTextFault('ownLine', ownLine)
      : 'Choose a haircut, a beard or both.';
  if (fault) throw new Refusal(fault);
  const { growthStart, hairProfile } = useSettings.getState();
  const date = dateToday();
  // What he has grown so far counts toward the new cut too.
  const isGrowing = growthToward(readOwnCard()?.order.haircut, growthStart, hairProfile, date);
  await saveSettings({
    card: { order: settleCard(order), ownLine: tidyNote(ownLine) },
    growthStart: isGrowing ? growthStart : { date, length: hairProfile.length },
  });
  forgetCardDraft();
}

/** One tap replaces lengths that he may have set by hand, so it can be undone. */
async function replaceCard(next: OwnCard, message: string): Promise<void> {
  const { card, growthStart } = useSettings.getState();
  await saveCard(next);
  showToast(message, {
    label: 'Undo',
    onPress: () => reportFailure(saveSettings({ card, growthStart }), 'That could not be undone.'),
  });
}

/** Each style takes the place of his cut or his beard. The other, and his own line, stay. */
export function putOnCard(ids: readonly StyleId[], familyId: FamilyId | null): Promise<void> {
  const { hairProfile } = useSettings.getState();
  const card = readOwnCard() ?? { order: makeCard([], hairProfile, null), ownLine: '' };
  const order = ids.reduce((his, id) => withStyle(his, id, hairProfile, familyId), card.order);
  return replaceCard({ ...card, order }, 'It is on your card, on Home.');
}

export async function makeCardAgain({ card, kind }: Visit): Promise<void> {
  if (card) await replaceCard(cardAgain(card, kind, readOwnCard()), 'This is your card again.');
}

/** A first answer about his length, or a shorter one, starts the count again. */
export async function followLength(before: HairProfile['length']): Promise<void> {
  const {
    card,
    hairProfile: { length },
  } = useSettings.getState();
  const isNewStart = length && (!before || TOP_TODAY[length] < TOP_TODAY[before]);
  if (card && isNewStart) await saveSettings({ growthStart: { date: dateToday(), length } });
}

export async function deleteCard(): Promise<void> {
  const cleared = { card: null, growthStart: null, look: defaultSettings.look };
  await deleteForGood((db) => replaceSettings(db, cleared));
  useSettings.setState(cleared);
  forgetCardDraft();
}
