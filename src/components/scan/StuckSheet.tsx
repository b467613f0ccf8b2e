import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/navigation';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { wordFault } from '@/engine/result/faultWords';
import { cancelRetake, resumeCapturing, useSession } from '@/state/scan/session';
import type { ViewName } from '@/types/scan';

export function StuckSheet({ view }: { view: ViewName }): ReactNode {
  const fault = useSession(({ stubbornFault }) => stubbornFault);
  const isRetaking = useSession(({ retaking }) => retaking !== null);
  if (!fault) return null;
  const { problem, remedy } = wordFault(fault, view);
  return (
    <Sheet
      title={problem}
      onClose={resumeCapturing}
      footer={
        <>
          <Button label="Keep trying" onPress={resumeCapturing} />
          {isRetaking ? (
            <Button label="Keep the earlier photo" variant="quiet" onPress={cancelRetake} />
          ) : (
            <Button label="Scan later" variant="quiet" onPress={goBack} />
          )}
        </>
      }
    >
      <Text color="secondary">{remedy}</Text>
    </Sheet>
  );
}
