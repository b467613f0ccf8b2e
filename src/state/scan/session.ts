import type { Hold, LightHint } from '@/engine/scan/capture';
import { photos } from '@/services/photos/photos';
import {
  VIEW_NAMES,
  type AcceptedView,
  type GateFault,
  type Retake,
  type ScanWeakness,
  type ViewName,
} from '@/types/scan';

import { createStore } from '../createStore';
import type { Capture, Captures } from './measuring';

export type Stage =
  | { name: 'tips'; wasInterrupted: boolean }
  | { name: 'capturing' }
  | { name: 'processing' }
  | { name: 'refused'; retake: Retake }
  | { name: 'unsaved'; message: string }
  | { name: 'saved'; scanId: string };

export interface TakenView {
  capture: Capture;
  /** Null while it is being measured. */
  measured: AcceptedView | null;
}

interface Session {
  stage: Stage;
  views: Partial<Record<ViewName, TakenView>>;
  /** The view that he is taking again. Its earlier photo stays until the new one is in. */
  retaking: ViewName | null;
  /** Why Front must be retaken, which is known only once all three views are measured. */
  weakFront: ScanWeakness | null;
  measuring: Promise<void>[];
  /** Once all three views have been in, none is discarded without asking. */
  reachedReview: boolean;
  /** He has agreed to lose them. */
  isAbandoned: boolean;
  hold: Hold | null;
  stubbornFault: GateFault | null;
  lightHint: LightHint | null;
}

export const FRESH_VIEW = { hold: null, stubbornFault: null };
const FRESH_SCAN = {
  ...FRESH_VIEW,
  views: {},
  retaking: null,
  weakFront: null,
  measuring: [],
  reachedReview: false,
  isAbandoned: false,
  lightHint: null,
};

export const useSession = createStore<Session>({
  ...FRESH_SCAN,
  stage: { name: 'tips', wasInterrupted: false },
});

/** Undefined on Review. */
export const viewToCapture = ({ views, retaking }: Session): ViewName | undefined =>
  retaking ?? VIEW_NAMES.find((view) => !views[view]);

export function allCaptures({ views: { front, left, right } }: Session): Captures | null {
  if (!front || !left || !right) return null;
  return { front: front.capture, left: left.capture, right: right.capture };
}

export const isFinishing = ({ stage }: Session): boolean =>
  stage.name === 'processing' || stage.name === 'saved';

export function resumeCapturing(): void {
  useSession.setState({ ...FRESH_VIEW, stage: { name: 'capturing' } });
}

export function retake(view: ViewName): void {
  useSession.setState({ retaking: view });
  resumeCapturing();
}

/** He keeps the earlier photo. */
export function cancelRetake(): void {
  useSession.setState({ retaking: null });
  resumeCapturing();
}

/** Discards every frame and photo of the scan. */
function dropSession(wasInterrupted: boolean): void {
  const isSaving = useSession.getState().stage.name === 'processing';
  useSession.setState({ ...FRESH_SCAN, stage: { name: 'tips', wasInterrupted } });
  if (!isSaving) void photos.discardCaptures();
}

/** Views taken before and after he left the app would not be one sitting. */
export function interruptSession(): void {
  const session = useSession.getState();
  if (session.stage.name !== 'capturing') return;
  if (session.reachedReview) cancelRetake();
  else dropSession(true);
}

export const abandonScan = (): void => useSession.setState({ isAbandoned: true });

/** A browser's Back button leaves without asking, so a full set waits for his return. */
export function leaveSession(): void {
  const session = useSession.getState();
  const isOver = session.isAbandoned || isFinishing(session);
  if (allCaptures(session) && !isOver) cancelRetake();
  else dropSession(false);
}
