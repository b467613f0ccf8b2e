import { useEffect, useImperativeHandle, useMemo, useState, type ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { CameraChoice, CameraPreviewProps, ScanCamera } from '@/services/camera/types';
import { useSession, viewToCapture } from '@/state/scan/session';
import type { CameraFault } from '@/types/camera';

import { FRAME } from './head';
import { patchColor, patchPath } from './portrait';
import { exposeFrame, VIEW_YAWS } from './sensor';
import { useSitter } from './sitter';
import { takeStill } from './still';

const FRAME_MS = 100;
const DEGREES_PER_FRAME = 5;

const failToLoad = (): Promise<never> => Promise.reject(new Error('The face model did not load.'));

/** A drawn man who turns as the scan asks. */
function Preview({ ref, onObservation }: CameraPreviewProps): ReactNode {
  const { shape, light, wears, trouble } = useSitter();
  const view = useSession(viewToCapture) ?? 'front';
  const wantedYaw = trouble === 'staysFacingFront' ? 0 : VIEW_YAWS[view];
  const [yaw, setYaw] = useState(0);
  const frame = useMemo(() => exposeFrame(shape, yaw, light, wears), [shape, yaw, light, wears]);

  useEffect(() => {
    const timer = setInterval(() => {
      onObservation(frame.observation);
      setYaw(yaw + Math.sign(wantedYaw - yaw) * DEGREES_PER_FRAME);
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [frame, yaw, wantedYaw, onObservation]);

  useImperativeHandle(ref, () => ({
    async capture() {
      const still = takeStill(frame);
      if (trouble === 'modelFails') return { ...still, trace: failToLoad };
      return trouble === 'leavesThePhoto' && view === 'right'
        ? { ...still, trace: async () => null }
        : still;
    },
  }));

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}>
      <G transform={`translate(${FRAME.width} 0) scale(-1 1)`}>
        {frame.patches.map((patch, index) => (
          <Path key={index} d={patchPath(patch)} fill={patchColor(patch)} />
        ))}
      </G>
    </Svg>
  );
}

function accessFault(): CameraFault | null {
  const { trouble } = useSitter.getState();
  return trouble === 'denied' || trouble === 'busy' ? trouble : null;
}

const camera: ScanCamera = {
  requestAccess: async () => accessFault(),
  isAllowed: async () => accessFault() !== 'denied',
  openSettings: null,
  async warmUp() {
    if (useSitter.getState().trouble === 'modelFails') await failToLoad();
  },
  Preview,
};

export const practiceCamera: CameraChoice = { name: 'practice camera', load: async () => camera };
