import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { useTheme } from '@/components/ui/theme';
import { radius } from '@/constants/theme';
import { usePhotoUri } from '@/state/scan/library';

interface ScanPhotoProps {
  imagePath: string;
  /** Without one, the photo is hidden from screen readers. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Fills the frame of a photo that is not on this device. */
export const PhotoStandIn = (): ReactNode => (
  <View style={photoStyles.standIn}>
    <SceneDrawing scene="photo" />
  </View>
);

/** A saved photo in a 3:4 frame. */
export function ScanPhoto({ imagePath, label, style }: ScanPhotoProps): ReactNode {
  const { colors } = useTheme();
  const uri = usePhotoUri(imagePath);
  return (
    <View
      accessible={!!label}
      role="img"
      aria-label={label && uri === null ? `${label}, not on this device` : label}
      aria-hidden={!label}
      style={[photoStyles.frame, { backgroundColor: colors.inset }, style]}
    >
      {uri === null && <PhotoStandIn />}
      {!!uri && <Image source={{ uri }} style={photoStyles.mirrored} />}
    </View>
  );
}

export const photoStyles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  // The drawing's disc reaches past the frame's corners.
  standIn: { position: 'absolute', width: '176%' },
  // Photos are stored as the camera saw him, and shown as a mirror would.
  mirrored: { position: 'absolute', width: '100%', height: '100%', transform: [{ scaleX: -1 }] },
});
