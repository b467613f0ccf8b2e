import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { services } from '@/services/chosen';
import { openCamera, useCamera } from '@/state/scan/camera';

export function OtherCameras(): ReactNode {
  const current = useCamera(({ choice }) => choice ?? services.cameras[0]);
  return services.cameras
    .filter((choice) => choice !== current)
    .map((choice) => (
      <Button
        key={choice.name}
        label={`Use the ${choice.name}`}
        variant="quiet"
        compact
        onPress={() => void openCamera(choice)}
      />
    ));
}
