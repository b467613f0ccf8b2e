import { useSession } from '@/state/scan/session';

/** Holds the open scan at a stage that otherwise passes too quickly, or needs a fault. */
export const givenScanStage = (stage: ReturnType<typeof useSession.getState>['stage']): void =>
  useSession.setState({ stage });
