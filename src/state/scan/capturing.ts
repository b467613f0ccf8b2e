import { describeFailure } from '@/engine/failure';
import {
  advanceHold,
  advanceLightHint,
  findStubbornFault,
  isHeld,
  type Hold,
} from '@/engine/scan/capture';
import { services } from '@/services/chosen';
import { haptics } from '@/services/haptics/haptics';
import { photos } from '@/services/photos/photos';
import type { CameraHandle } from '@/types/camera';
import type { Observation } from '@/types/observation';
import { VIEW_NAMES, type Retake, type ViewName } from '@/types/scan';

import { requireAccess } from '../access';
import { reportCameraFault } from './camera';
import { checkView, findRetake, type Capture, type Captures } from './measuring';
import { measureAndSave } from './save';
import {
  allCaptures,
  FRESH_VIEW,
  isFinishing,
  useSession,
  viewToCapture,
  type Stage,
  type TakenView,
} from './session';

function setView(view: ViewName, taken: TakenView | undefined): void {
  useSession.setState(({ views }) => ({ views: { ...views, [view]: taken }, weakFront: null }));
}

/** Gives up a photo that cannot be measured. One that it was to replace is his again. */
function takeBack(view: ViewName, earlier: TakenView | undefined, next: Stage): void {
  setView(view, earlier);
  useSession.setState(({ stage }) => ({
    ...FRESH_VIEW,
    retaking: earlier ? view : null,
    // Of several refusals in a row, he reads the first.
    stage: stage.name === 'refused' ? stage : next,
  }));
}

function askFor(needed: Retake, earlier?: TakenView): void {
  if (needed.fault === 'weakFront')
    useSession.setState(({ stage }) => ({
      weakFront: needed.weakness,
      stage: stage.name === 'processing' ? { name: 'capturing' } : stage,
    }));
  else takeBack(needed.view, earlier, { name: 'refused', retake: needed });
}

async function judgeTogether(): Promise<void> {
  const session = useSession.getState();
  const captures = allCaptures(session);
  if (!captures || VIEW_NAMES.some((view) => !session.views[view]?.measured)) return;
  const needed = await findRetake(captures);
  if (needed && useSession.getState().views === session.views) askFor(needed);
}

/** Runs while he turns to the next view. */
async function keepAndMeasure(view: ViewName, capture: Capture): Promise<void> {
  const replaced = useSession.getState().views[view];
  const earlier = replaced?.measured ? replaced : undefined;
  const isKept = (): boolean => useSession.getState().views[view]?.capture === capture;
  setView(view, { capture, measured: null });
  useSession.setState((session) => ({
    ...FRESH_VIEW,
    retaking: null,
    reachedReview: session.reachedReview || allCaptures(session) !== null,
  }));

  try {
    const check = await checkView(view, capture);
    if (!isKept()) return;
    if (check.status === 'measured') setView(view, { capture, measured: check });
    else askFor(check, earlier);
    await judgeTogether();
  } catch {
    if (!isKept()) return;
    takeBack(view, earlier, { name: 'capturing' });
    reportCameraFault('detectorFailed');
  }
}

async function takeStill(camera: CameraHandle, view: ViewName, hold: Hold): Promise<void> {
  const still = await camera.capture().catch(() => null);
  const session = useSession.getState();
  if (session.hold !== hold) {
    // He cancelled while the photo was being written.
    if (session.stage.name === 'tips') await photos.discardCaptures();
  } else if (still) {
    haptics.success();
    const measuring = keepAndMeasure(view, { frames: hold.frames, still });
    useSession.setState({ measuring: [...session.measuring, measuring] });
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

  const now = performance.now();
  const hold = advanceHold(session.hold, observation, view, now);
  useSession.setState({
    hold,
    stubbornFault: findStubbornFault(hold),
    lightHint: advanceLightHint(session.lightHint, observation, view, now),
  });
  if (isHeld(hold)) void takeStill(camera, view, hold);
}

async function saveCaptures(captures: Captures): Promise<Stage | Retake> {
  try {
    requireAccess('scan');
    const outcome = await measureAndSave(captures, services.clock.now());
    return 'scan' in outcome ? { name: 'saved', scanId: outcome.scan.id } : outcome;
  } catch (error) {
    return { name: 'unsaved', message: describeFailure(error) };
  }
}

export async function finishScan(): Promise<void> {
  const session = useSession.getState();
  const captures = allCaptures(session);
  if (!captures || isFinishing(session)) return;

  const processing: Stage = { name: 'processing' };
  const isStillWanted = (): boolean => useSession.getState().stage === processing;
  useSession.setState({ stage: processing });
  // The pause lets Processing be drawn before the measuring takes the thread.
  await Promise.all([...session.measuring, new Promise((resolve) => setTimeout(resolve))]);

  const outcome = isStillWanted() ? await saveCaptures(captures) : null;
  if (useSession.getState().stage.name === 'tips') await photos.discardCaptures();
  if (!outcome || !isStillWanted()) return;
  if ('fault' in outcome) askFor(outcome);
  else useSession.setState({ stage: outcome });
}
