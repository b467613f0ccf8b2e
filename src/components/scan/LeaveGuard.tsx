import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { abandonScan, cancelRetake, hasAllViews, useSession } from '@/state/scan/session';

/** Cancel or Back ends a retake and nothing more, and asks before it discards all three views. */
export function LeaveGuard(): ReactNode {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const isRetaking = useSession(({ retaking }) => retaking !== null);
  usePreventRemove(useSession(hasAllViews) || isRetaking, ({ data }) =>
    isRetaking ? cancelRetake() : setExit(data.action),
  );
  return (
    exit && (
      <ConfirmSheet
        title="Discard this scan?"
        message="Your three views will be deleted, and the scan will not count."
        confirmLabel="Discard"
        cancelLabel="Keep my views"
        onConfirm={() => {
          abandonScan();
          navigation.dispatch(exit);
        }}
        onClose={() => setExit(null)}
      />
    )
  );
}
