import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { abandonScan, cancelRetake, useSession } from '@/state/scan/session';

/** Cancel or Back ends a retake and nothing more, and asks before it discards a finished set. */
export function LeaveGuard(): ReactNode {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const isRetaking = useSession(({ retaking }) => retaking !== null);
  const reachedReview = useSession((session) => session.reachedReview);
  usePreventRemove(reachedReview || isRetaking, ({ data }) =>
    isRetaking ? cancelRetake() : setExit(data.action),
  );
  return (
    exit && (
      <ConfirmSheet
        title="Discard this scan?"
        message="Your photos will be deleted, and the scan will not count."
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
