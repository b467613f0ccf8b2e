import type { HairProfile } from '@/types/hairProfile';

import { saveSettings, useSettings } from '../settings';
import { reportFailure } from '../toast';

export const useHairProfile = (): HairProfile => useSettings(({ hairProfile }) => hairProfile);

export const changeHairProfile = (changes: Partial<HairProfile>): Promise<void> =>
  saveSettings({ hairProfile: { ...useSettings.getState().hairProfile, ...changes } });

export const answerQuestion = (answers: Partial<HairProfile>): void =>
  reportFailure(changeHairProfile(answers), 'Your answer could not be saved.');

export const useSkippedQuestions = (): string[] =>
  useSettings(({ skippedQuestions }) => skippedQuestions);

export function skipQuestions(topics: readonly (keyof HairProfile)[]): void {
  const skippedQuestions = [...new Set([...useSettings.getState().skippedQuestions, ...topics])];
  reportFailure(saveSettings({ skippedQuestions }), 'That could not be saved.');
}
