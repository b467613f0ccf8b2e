import { describeFailure } from '@/engine/failure';
import { advanceHold, findStubbornFault, isHeld, type Hold } from '@/engine/scan/capture';
import type { CameraHandle } from '@/services/camera/types';
import { services } from '@/services/chosen';
import { haptics } from '@/services/haptics/haptics';
import { photos } from '@/services/photos/photos';
import type { Observation } from '@/types/observation';
import { VIEW_NAMES, type FailedScan, type GateFault, type ViewName } from '@/types/scan';

import { requireAccess } from '../access';
import { createStore } from '../createStore';
import { reportCameraFault } from './camera';
import { measureAndSave, type Captures } from './save';

type Stage =
  | { name: 'tips'; wasInterrupted: boolean }
  | { name: 'capturing' }
  | { name: 'processing' }
  | { name: 'unmeasured'; failure: FailedScan }
  | { name: 'unsaved'; message: string }
  | { name: 'saved'; scanId: string };

interface Session {
  stage: Stage;
  captures: Partial<Captures>;
  hold: Hold | null;
  stubbornFault: GateFault | null;
}

const FRESH_VIEW = { hold: null, stubbornFault: null };

export const useSession = createStore<Session>({
  ...FRESH_VIEW,
  stage: { name: 'tips', wasInterrupted: false },
  captures: {},
});

/** Undefined once all three are captured. */
export const viewToCapture = ({ captures }: Session): ViewName | undefined =>
  VIEW_NAMES.find((view) => !captures[view]);

export function resumeCapturing(): void {
  useSession.setState({ ...FRESH_VIEW, stage: { name: 'capturing' } });
}

export function retake(view: ViewName): void {
  useSession.setState(({ captures }) => ({ captures: { ...captures, [view]: undefined } }));
  resumeCapturing();
}

/** Discards every frame and photo of the scan. */
export function dropSession(wasInterrupted = false): void {
  const isSaving = useSession.getState().stage.name === 'processing';
  useSession.setState({ ...FRESH_VIEW, stage: { name: 'tips', wasInterrupted }, captures: {} });
  if (!isSaving) void photos.discardCaptures();
}

/** Views taken before and after he left the app would not be one sitting. */
export function interruptSession(): void {
  const session = useSession.getState();
  if (session.stage.name === 'capturing' && viewToCapture(session)) dropSession(true);
}

async function takeStill(camera: CameraHandle, view: ViewName, hold: Hold): Promise<void> {
  const still = await camera.capture().catch(() => null);
  const session = useSession.getState();
  if (session.hold !== hold) {
    // He cancelled while the photo was being written.
    if (session.stage.name === 'tips') await photos.discardCaptures();
  } else if (still) {
    haptics.success();
    useSession.setState({
      ...FRESH_VIEW,
      captures: { ...session.captures, [view]: { frames: hold.frames, still } },
    });
  } else {
    useSession.setState(FRESH_VIEW);
    reportCameraFault('photoFailed');
  }
}

export function observe(observation: Observation, camera: CameraHandle): void {
  const session = useSession.getState();
  const view = viewToCapture(session);
  if (session.stage.name !== 'capturing' || !view || session.stubbornFault || isHeld(session.hold))
    return;

  const hold = advanceHold(session.hold, observation, view, performance.now());
  useSession.setState({ hold, stubbornFault: findStubbornFault(hold) });
  if (isHeld(hold)) void takeStill(camera, view, hold);
}

async function processCaptures(captures: Captures): Promise<Stage> {
  try {
    requireAccess('scan');
    const outcome = await measureAndSave(captures, services.clock.now());
    return 'scan' in outcome
      ? { name: 'saved', scanId: outcome.scan.id }
      : { name: 'unmeasured', failure: outcome };
  } catch (error) {
    return { name: 'unsaved', message: describeFailure(error) };
  }
}

export async function finishScan(): Promise<void> {
  const { stage, captures } = useSession.getState();
  const { front, left, right } = captures;
  if (!front || !left || !right || stage.name === 'processing' || stage.name === 'saved') return;

  const processing: Stage = { name: 'processing' };
  useSession.setState({ stage: processing });
  // Lets Processing be drawn before the measuring takes the thread.
  await new Promise((resolve) => setTimeout(resolve));
  const next = await processCaptures({ front, left, right });
  if (useSession.getState().stage === processing) useSession.setState({ stage: next });
  else await photos.discardCaptures();
}
