import { CLOUD_TIMEOUT_MS, COACH_PATH, ID_HEADER, readCloudAnswer } from '@/engine/cloud/contract';
import { isSafeServerUrl } from '@/engine/cloud/serverUrl';

import type { CloudCoach } from './types';

export function cloudCoachAt(serverUrl: string): CloudCoach {
  return async (body, anonymousId, signal) => {
    const { default: axios } = await import('axios');
    const reply = await axios.post<unknown>(COACH_PATH, body, {
      baseURL: serverUrl,
      headers: { [ID_HEADER]: anonymousId },
      timeout: CLOUD_TIMEOUT_MS,
      // React Native sends cookies by default, and one could outlive the ID.
      withCredentials: false,
      signal,
    });
    return readCloudAnswer(reply.data);
  };
}

const url = process.env.EXPO_PUBLIC_COACH_URL?.trim();

export const cloudCoach = url && isSafeServerUrl(url) ? cloudCoachAt(url) : null;
