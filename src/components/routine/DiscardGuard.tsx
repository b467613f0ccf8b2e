import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Asks before any way out of the screen, the back gesture included, loses what he typed. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setWayOut(data.action));
  return (
    wayOut && (
      <ConfirmSheet
        title="Discard your changes?"
        message="This step has changes that are not saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(wayOut)}
        onClose={() => setWayOut(null)}
      />
    )
  );
}
