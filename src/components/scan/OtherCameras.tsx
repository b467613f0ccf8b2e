import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { openCamera, useOtherCameras } from '@/state/scan/camera';

export function OtherCameras(): ReactNode {
  return useOtherCameras().map((choice) => (
    <Button
      key={choice.name}
      label={`Use the ${choice.name}`}
      variant="quiet"
      compact
      onPress={() => void openCamera(choice)}
    />
  ));
}
