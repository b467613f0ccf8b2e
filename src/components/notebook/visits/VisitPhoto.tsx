import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PhotoStandIn, photoStyles } from '@/components/result/ScanPhoto';
import { Column, Row } from '@/components/ui/Layout';
import { useTheme } from '@/components/ui/theme';
import { usePhotoUri } from '@/state/scan/library';
import type { DraftPhoto } from '@/types/notebook';
import { PHOTO_POSITIONS } from '@/types/stored/notebook';

interface VisitPhotoProps extends DraftPhoto {
  /** Shows all of it, where it would otherwise be cropped to fill the frame. */
  whole?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function VisitPhoto({ path, uri: unsaved, whole, style }: VisitPhotoProps): ReactNode {
  const { colors } = useTheme();
  const saved = usePhotoUri(path);
  const uri = unsaved ?? saved;
  return (
    <View aria-hidden style={[photoStyles.frame, { backgroundColor: colors.inset }, style]}>
      {uri === null && <PhotoStandIn />}
      {!!uri && (
        <Image
          source={{ uri }}
          resizeMode={whole ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Four places, so that a photo is the same size however many there are. */
export function PhotoPlaces({ children }: { children: ReactNode[] }): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      {PHOTO_POSITIONS.map((position) => (
        <Column key={position} fill>
          {children[position]}
        </Column>
      ))}
    </Row>
  );
}

export const PhotoStrip = ({ paths }: { paths: readonly string[] }): ReactNode =>
  paths.length > 0 && (
    <PhotoPlaces>
      {paths.map((path) => (
        <VisitPhoto key={path} path={path} />
      ))}
    </PhotoPlaces>
  );
