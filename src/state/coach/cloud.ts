import { buildCloudQuestion } from '@/engine/cloud/contract';
import { Refusal } from '@/engine/failure';
import { services } from '@/services/chosen';
import { deleteAnonymousId, ensureAnonymousId } from '@/services/cloud/anonymousId';
import type { CoachMode } from '@/types/coachMessage';
import type { Settings } from '@/types/settings';

import { requireAccess } from '../access';
import { useRoutine } from '../routine/routine';
import { saveSettings, useSettings } from '../settings';
import { cloudRequests } from './inFlight';

export const NOT_IN_BUILD = 'Cloud is not available in this version of Chairnote.';

export const isCloudInBuild = (): boolean => services.cloudCoach !== null;

export const modeOf = ({ cloudEnabled, cloudConsentAt }: Settings): CoachMode =>
  cloudEnabled && cloudConsentAt && isCloudInBuild() ? 'cloud' : 'local';

async function enableCloud(cloudConsentAt: string | null): Promise<void> {
  requireAccess('askCoach');
  if (!isCloudInBuild()) throw new Refusal(NOT_IN_BUILD);
  if (!cloudConsentAt) throw new Refusal('It needs your consent first.');
  const request = cloudRequests.signal();
  await ensureAnonymousId();
  if (request.aborted) return;
  try {
    await saveSettings({ cloudConsentAt, cloudEnabled: true });
  } catch (error) {
    await deleteAnonymousId();
    throw error;
  }
}

export const consentToCloud = (): Promise<void> => enableCloud(services.clock.now().toISOString());

/** For someone who has consented before. */
export const turnCloudOn = (): Promise<void> => enableCloud(useSettings.getState().cloudConsentAt);

export async function turnCloudOff(): Promise<void> {
  cloudRequests.drop();
  await Promise.all([saveSettings({ cloudEnabled: false }), deleteAnonymousId()]);
}

/** Null when Cloud gives no answer, whatever the cause. */
export async function askCloud(question: string, request: AbortSignal): Promise<string | null> {
  // Checked first, or a question asked just as Cloud went off would bring the ID back.
  if (request.aborted || !services.cloudCoach) return null;
  try {
    const body = buildCloudQuestion(question, useRoutine.getState());
    const answer = await services.cloudCoach(body, await ensureAnonymousId(), request);
    return request.aborted ? null : answer;
  } catch {
    return null;
  }
}
