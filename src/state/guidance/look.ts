import { writeCard } from '@/engine/guidance/card/rows';
import { kindOf } from '@/engine/guidance/catalog';
import { shareText } from '@/services/shareText/shareText';
import type { BarberCard } from '@/types/barberCard';
import type { Look } from '@/types/guidance';
import type { StyleId } from '@/types/styleIds';

import { requireAccess } from '../access';
import { saveSettings, useSettings } from '../settings';
import { showToast } from '../toast';
import { readUnits } from './units';

export const useLook = (): Look => useSettings(({ look }) => look);

export const useIsKept = (id: StyleId): boolean =>
  useSettings(({ look }) => look.haircut === id || look.beard === id);

/** A look is one cut and one beard, so keeping a style replaces the last of its kind. */
export async function toggleKept(id: StyleId): Promise<void> {
  requireAccess('guidance');
  const { look } = useSettings.getState();
  const kind = kindOf(id);
  const kept = look[kind] === id ? null : id;
  await saveSettings({ look: { ...look, [kind]: kept } });
  showToast(kept ? 'Kept. Your look is on Home.' : 'Removed from your look.');
}

export async function shareBarberCard(card: BarberCard): Promise<void> {
  requireAccess('guidance');
  const outcome = await shareText(writeCard(card, readUnits()));
  if (outcome === 'copied') showToast('Copied. Paste it into a message.');
}
