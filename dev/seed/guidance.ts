import { changeHairProfile } from '@/state/guidance/hairProfile';
import { saveSettings } from '@/state/settings';
import type { Look } from '@/types/guidance';

export const givenHairProfile = changeHairProfile;

export const givenLook = (
  look: Look = { haircut: 'side-part', beard: 'short-boxed' },
): Promise<void> => saveSettings({ look });
