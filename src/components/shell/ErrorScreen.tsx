import type { ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { describeFailure, Refusal } from '@/engine/failure';

// A browser lets one tab hold the database.
const HELD_BY_ANOTHER_TAB = /NoModificationAllowedError|Access Handle|Invalid VFS state/i;

export function ErrorScreen({ error, retry }: { error: unknown; retry: () => unknown }): ReactNode {
  const words = HELD_BY_ANOTHER_TAB.test(String(error))
    ? {
        title: 'Chairnote is open in another tab',
        message: 'Your notes open in one tab at a time. Close the other one, then try again.',
      }
    : {
        title: 'Something went wrong',
        message:
          error instanceof Refusal
            ? error.message
            : `Your scans and notes are untouched. ${describeFailure(error)}`,
      };
  return (
    <Screen footer={<Button label="Try again" onPress={retry} />}>
      <EmptyState drawing={<SceneDrawing scene="error" size={150} />} {...words} />
    </Screen>
  );
}
