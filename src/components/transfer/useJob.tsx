import { useEffect, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Job } from '@/engine/transfer/job';

interface Running {
  name: 'Export' | 'Import';
  controller: AbortController;
  /** A store, so that progress draws the bar again and not the whole screen. */
  percent: StoreApi<number>;
}

interface JobControl {
  start<Result>(work: (job: Job) => Promise<Result>): Promise<Result | 'cancelled'>;
  /** The bar and its Cancel button. Null while no job runs. */
  progress: ReactNode;
}

function Progress({ name, controller, percent }: Running): ReactNode {
  const done = useStore(percent);
  return (
    <Row gap="lg">
      <Column gap="sm" fill>
        <Text variant="strong">{`${name}ing… ${done}%`}</Text>
        <ProgressBar label={`${name} progress`} share={done / 100} />
      </Column>
      <Button label="Cancel" variant="secondary" compact onPress={() => controller.abort()} />
    </Row>
  );
}

/** Runs an export or import. Leaving the screen cancels it. */
export function useJob(name: Running['name']): JobControl {
  const [running, setRunning] = useState<Running | null>(null);
  useEffect(() => () => running?.controller.abort(), [running]);

  const start: JobControl['start'] = async (work) => {
    const controller = new AbortController();
    const percent = createStore(() => 0);
    const onProgress = (share: number): void => percent.setState(Math.round(share * 100));
    setRunning({ name, controller, percent });
    try {
      return await work({ signal: controller.signal, onProgress });
    } catch (error) {
      if (controller.signal.aborted) return 'cancelled';
      throw error;
    } finally {
      setRunning(null);
    }
  };
  return { start, progress: running && <Progress {...running} /> };
}
