import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/navigation';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { GATE_WORDS } from '@/data/scanWords';
import { resumeCapturing, useSession } from '@/state/scan/session';

export function StuckSheet(): ReactNode {
  const fault = useSession(({ stubbornFault }) => stubbornFault);
  if (!fault) return null;
  return (
    <Sheet
      title={GATE_WORDS[fault].problem}
      onClose={resumeCapturing}
      footer={
        <>
          <Button label="Keep trying" onPress={resumeCapturing} />
          <Button label="Scan later" variant="quiet" onPress={goBack} />
        </>
      }
    >
      <Text color="secondary">{GATE_WORDS[fault].remedy}</Text>
    </Sheet>
  );
}
