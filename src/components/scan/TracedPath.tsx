import { useEffect, useState, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

interface TracedPathProps {
  d: string;
  length: number;
  duration: number;
  stroke: string;
  strokeWidth: number;
}

/** A stroke that draws itself once, from the moment it is mounted. */
export function TracedPath({ length, duration, ...path }: TracedPathProps): ReactNode {
  const [share, setShare] = useState(0);
  useEffect(() => {
    const startedAt = performance.now();
    const timer = setInterval(
      () => setShare(Math.min(1, (performance.now() - startedAt) / duration)),
      1000 / 30,
    );
    return () => clearInterval(timer);
  }, [duration]);

  return (
    <Path
      {...path}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={[share * length, length]}
    />
  );
}
