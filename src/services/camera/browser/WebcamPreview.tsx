import { useEffect, useImperativeHandle, useRef, type CSSProperties, type ReactNode } from 'react';

import type { CameraPreviewProps } from '../types';
import { takeStill } from './still';
import { watchWebcam } from './watch';

const MIRROR: CSSProperties = {
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};

export function WebcamPreview({ ref, onObservation, onFault }: CameraPreviewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!video.current) throw new Error('The camera has closed.');
      return takeStill(video.current);
    },
  }));

  useEffect(() => {
    if (!video.current) return;
    const watching = new AbortController();
    void watchWebcam(video.current, { signal: watching.signal, onFault, onObservation });
    return () => watching.abort();
  }, [onFault, onObservation]);

  return <video ref={video} autoPlay muted playsInline aria-hidden style={MIRROR} />;
}
