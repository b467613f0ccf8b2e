import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { VIEW_TITLES } from '@/data/scanWords';
import type { ScanView } from '@/types/scan';

import { ScanPhoto } from './ScanPhoto';

export function ViewPhotos({ views }: { views: ScanView[] }): ReactNode {
  return (
    <Row gap="md">
      {views.map(({ view, imagePath }) => (
        <Column key={view} fill gap="xs">
          <ScanPhoto
            imagePath={imagePath}
            label={`Your ${view} view`}
            style={{ aspectRatio: 5 / 6 }}
          />
          <Text aria-hidden variant="caption" color="muted" align="center">
            {VIEW_TITLES[view]}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
