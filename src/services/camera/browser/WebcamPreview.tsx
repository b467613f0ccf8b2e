import { useEffect, useImperativeHandle, useRef, type CSSProperties, type ReactNode } from 'react';

import type { CameraPreviewProps } from '../types';
import { toJpegUrl } from './canvas';
import type { SeenFrame } from './faceDetector';
import { watchWebcam } from './watch';

const MIRROR: CSSProperties = {
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};

export function WebcamPreview({ ref, onObservation, onFault }: CameraPreviewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const lastSeen = useRef<SeenFrame>(null);

  useImperativeHandle(ref, () => ({
    // The still is the very frame that passed the gates, so its landmarks are already known.
    async capture() {
      if (!lastSeen.current) throw new Error('The camera has not shown a picture yet.');
      const { pixels, observation } = lastSeen.current;
      return { uri: toJpegUrl(pixels), pixels, landmarks: observation.face?.landmarks ?? null };
    },
  }));

  useEffect(() => {
    if (!video.current) return;
    const watching = new AbortController();
    void watchWebcam(video.current, {
      signal: watching.signal,
      onFault,
      onFrame(frame) {
        lastSeen.current = frame;
        onObservation(frame.observation);
      },
    });
    return () => watching.abort();
  }, [onFault, onObservation]);

  return <video ref={video} autoPlay muted playsInline aria-hidden style={MIRROR} />;
}
