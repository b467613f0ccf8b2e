import { useEffect, useImperativeHandle, useMemo, useState, type ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { CameraChoice, CameraPreviewProps, ScanCamera } from '@/services/camera/types';
import { useSession, viewToCapture } from '@/state/scan/session';
import type { CameraFault } from '@/types/camera';

import { FRAME } from './head';
import { patchColor, patchPath } from './portrait';
import { exposeFrame, takeStill, VIEW_YAWS } from './sensor';
import { useSitter } from './sitter';

const FRAME_MS = 100;
const DEGREES_PER_FRAME = 5;

/** A drawn man who turns as the scan asks. */
function Preview({ ref, onObservation }: CameraPreviewProps): ReactNode {
  const { shape, light, trouble } = useSitter();
  const view = useSession(viewToCapture) ?? 'front';
  const wantedYaw = trouble === 'staysFacingFront' ? 0 : VIEW_YAWS[view];
  const [yaw, setYaw] = useState(0);
  const frame = useMemo(() => exposeFrame(shape, yaw, light), [shape, yaw, light]);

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
      return trouble === 'leavesThePhoto' && view === 'right'
        ? { ...still, landmarks: null }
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
  warmUp: async () => undefined,
  Preview,
};

export const practiceCamera: CameraChoice = { name: 'practice camera', load: async () => camera };
