import { create } from 'zustand';

import { cloudCoachAt } from '@/services/cloud/cloudCoach';
import type { CloudCoach } from '@/services/cloud/types';
import type { CloudQuestion } from '@/types/cloud';

interface LoggedRequest {
  number: number;
  anonymousId: string;
  body: CloudQuestion;
  outcome: string;
}

interface PracticeCloud {
  /** `npm start` gives the address of the server that it runs. A static export has none. */
  serverUrl: string | undefined;
  isOffline: boolean;
  /** Newest first. */
  requests: LoggedRequest[];
}

const REQUESTS_KEPT = 20;

export const usePracticeCloud = create<PracticeCloud>(() => ({
  serverUrl: process.env.EXPO_PUBLIC_COACH_URL,
  isOffline: false,
  requests: [],
}));

/** Gives a function that notes how the request ended. */
function logRequest(anonymousId: string, body: CloudQuestion): (outcome: string) => void {
  const earlier = usePracticeCloud.getState().requests;
  const request = { number: (earlier[0]?.number ?? 0) + 1, anonymousId, body, outcome: 'Waiting' };
  usePracticeCloud.setState({ requests: [request, ...earlier].slice(0, REQUESTS_KEPT) });
  return (outcome) =>
    usePracticeCloud.setState(({ requests }) => ({
      requests: requests.map((logged) => (logged === request ? { ...request, outcome } : logged)),
    }));
}

/** The app's own client, behind an offline switch and a log. */
export const practiceCloudCoach: CloudCoach = async (body, anonymousId, signal) => {
  const { serverUrl, isOffline } = usePracticeCloud.getState();
  const noteOutcome = logRequest(anonymousId, body);
  try {
    if (isOffline) throw new Error('Not sent: offline');
    if (!serverUrl) throw new Error('Not sent: this build names no server');
    const answer = await cloudCoachAt(serverUrl)(body, anonymousId, signal);
    noteOutcome('Answered');
    return answer;
  } catch (error) {
    noteOutcome((error as Error).message);
    throw error;
  }
};
