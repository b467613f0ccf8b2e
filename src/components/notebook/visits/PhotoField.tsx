import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { PHOTO_LIMIT } from '@/engine/notebook/typing';
import { changeVisit, useShrinking } from '@/state/notebook/drafts';
import {
  CAN_TAKE_PHOTOS,
  pickVisitPhotos,
  recoverVisitPhotos,
  type PickOutcome,
} from '@/state/notebook/picking';
import type { PhotoSource, VisitDraft } from '@/types/notebook';

import { PhotoPlaces, VisitPhoto } from './VisitPhoto';

const SOURCES = {
  camera: { label: 'Take a photo', icon: 'camera-outline' },
  library: { label: 'Choose photos', icon: 'images-outline' },
} as const;

export function PhotoField({ visitId, draft }: { visitId: string; draft: VisitDraft }): ReactNode {
  const { colors } = useTheme();
  const { photos } = draft;
  const { isShrinking } = useShrinking();
  const [outcome, setOutcome] = useState<PickOutcome | null>(null);
  const recover = useEffectEvent(() => recoverVisitPhotos(visitId, draft));
  useEffect(() => void recover().then(setOutcome), []);

  const sources: PhotoSource[] = CAN_TAKE_PHOTOS ? ['camera', 'library'] : ['library'];
  const hint = outcome?.wasCancelled
    ? 'No photo was added.'
    : `Up to ${PHOTO_LIMIT}. The side and the back help a barber most. They stay on this device.`;
  return (
    <Column gap="sm">
      <Text variant="label" color="secondary">
        Photos
      </Text>
      {photos.length > 0 && (
        <PhotoPlaces>
          {photos.map((photo, index) => (
            <View key={photo.path}>
              <VisitPhoto {...photo} />
              <Touchable
                label={`Remove photo ${index + 1}`}
                disabled={isShrinking}
                onPress={() =>
                  changeVisit(visitId, { photos: photos.filter((other) => other !== photo) })
                }
                style={styles.remove}
              >
                <View style={[styles.cross, { backgroundColor: colors.card }]}>
                  <Icon name="close" size={16} color="text" />
                </View>
              </Touchable>
            </View>
          ))}
        </PhotoPlaces>
      )}
      {photos.length < PHOTO_LIMIT && (
        <Row wrap gap="sm">
          {sources.map((source) => (
            <Button
              key={source}
              {...SOURCES[source]}
              variant="secondary"
              compact
              busy={isShrinking}
              style={styles.source}
              onPress={() => void pickVisitPhotos(visitId, draft, source).then(setOutcome)}
            />
          ))}
        </Row>
      )}
      {outcome?.problem ? (
        <Notice tone="bad" message={outcome.problem} />
      ) : (
        <Text aria-live="polite" variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  cross: { padding: space.xs, borderRadius: radius.pill },
  source: { flexGrow: 1 },
});
