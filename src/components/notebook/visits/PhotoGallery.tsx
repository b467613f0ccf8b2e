import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import type { Visit } from '@/types/notebook';

import { VisitPhoto } from './VisitPhoto';

/** A visit's photos. Each opens large and uncropped, for the barber. */
export function PhotoGallery({ visit: { photos } }: { visit: Visit }): ReactNode {
  const [opened, setOpened] = useState(-1);
  const name = (index: number): string => `Photo ${index + 1} of ${photos.length}`;
  const openPath = photos[opened];
  const next = photos.length > 1 && (
    <Button
      label="Next photo"
      variant="secondary"
      repeats
      onPress={() => setOpened((opened + 1) % photos.length)}
    />
  );
  return (
    <Row wrap gap="sm">
      {photos.map((path, index) => (
        <Touchable
          key={path}
          label={name(index)}
          onPress={() => setOpened(index)}
          style={photos.length === 3 ? styles.third : styles.half}
        >
          <VisitPhoto path={path} />
        </Touchable>
      ))}
      {openPath && (
        <Sheet title={name(opened)} onClose={() => setOpened(-1)} footer={next}>
          <VisitPhoto key={openPath} path={openPath} whole />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '45%' },
  third: { flexGrow: 1, flexBasis: '30%' },
});
