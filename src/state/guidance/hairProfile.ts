import type { HairProfile } from '@/types/guidance';

import { saveSettings, useSettings } from '../settings';

export const useHairProfile = (): HairProfile => useSettings(({ hairProfile }) => hairProfile);

export const changeHairProfile = (changes: Partial<HairProfile>): Promise<void> =>
  saveSettings({ hairProfile: { ...useSettings.getState().hairProfile, ...changes } });
