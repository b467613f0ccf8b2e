import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  onDiscard: () => void;
}

/** Asks before Cancel, the back gesture or Android's back button loses what he typed. */
export function DiscardGuard({ hasChanges, onDiscard }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setWayOut(data.action));
  return (
    wayOut && (
      <ConfirmSheet
        title="Discard your changes?"
        message="What you changed here is not saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          onDiscard();
          navigation.dispatch(wayOut);
        }}
        onClose={() => setWayOut(null)}
      />
    )
  );
}
