import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Job } from '@/engine/transfer/job';

// Drawing more often than this would only slow the work.
const SHOWN_EVERY_MS = 100;

interface JobControl {
  start<Result>(work: (job: Job) => Promise<Result>): Promise<Result | 'cancelled'>;
  /** The bar and its Cancel button. Null while no job runs. */
  progress: ReactNode;
}

/** Runs an export or import. Leaving the screen cancels it. */
export function useJob(name: 'Export' | 'Import'): JobControl {
  const [running, setRunning] = useState<AbortController | null>(null);
  const [share, setShare] = useState(0);
  useEffect(() => () => running?.abort(), [running]);

  const start: JobControl['start'] = async (work) => {
    const controller = new AbortController();
    let shownAt = Date.now();
    const onProgress = (next: number): void => {
      if (Date.now() - shownAt < SHOWN_EVERY_MS) return;
      shownAt = Date.now();
      setShare(next);
    };
    setRunning(controller);
    setShare(0);
    try {
      return await work({ signal: controller.signal, onProgress });
    } catch (error) {
      if (controller.signal.aborted) return 'cancelled';
      throw error;
    } finally {
      setRunning(null);
    }
  };

  const progress = running && (
    <Row gap="lg">
      <Column gap="sm" fill>
        <Text variant="strong">{`${name}ing… ${Math.round(share * 100)}%`}</Text>
        <ProgressBar label={`${name} progress`} share={share} />
      </Column>
      <Button label="Cancel" variant="secondary" compact onPress={() => running.abort()} />
    </Row>
  );
  return { start, progress };
}
