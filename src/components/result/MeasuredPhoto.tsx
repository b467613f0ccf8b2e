import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { schemes } from '@/constants/theme';
import { clamp } from '@/engine/clamp';
import { boundsOf } from '@/engine/geometry';
import { usePhotoUri } from '@/state/scan/library';
import type { FaceOverlay, Point } from '@/types/scan';

import { photoStyles } from './ScanPhoto';

const SIZE = 100;
const FACE_SHARE = 0.72;
const { text: chalk, page: shade, accent: brass, inset: slate } = schemes.dark;

/** A square crop of the front photo around his face, with the measured lines on it. */
export function MeasuredPhoto({
  imagePath,
  overlay,
}: {
  imagePath: string;
  overlay: FaceOverlay;
}): ReactNode {
  const uri = usePhotoUri(imagePath);
  const face = boundsOf([...overlay.outline, ...overlay.length]);
  const height = Math.max((SIZE * FACE_SHARE) / face.height, SIZE, SIZE / overlay.aspectRatio);
  const width = height * overlay.aspectRatio;
  const centered = (middle: number, extent: number): number =>
    clamp(SIZE / 2 - middle * extent, SIZE - extent, 0);
  const left = centered(face.left + face.width / 2, width);
  const top = centered(face.top + face.height / 2, height);

  const place = ({ x, y }: Point): Point => ({ x: left + x * width, y: top + y * height });
  const toPath = (points: Point[]): string =>
    `M${points
      .map(place)
      .map(({ x, y }) => `${x} ${y}`)
      .join('L')}`;
  const spans = [overlay.length, overlay.forehead, overlay.cheek, overlay.jaw];
  const lines = [...spans, overlay.chin].map(toPath).join('');
  return (
    <View
      accessible
      role="img"
      aria-label="Your front view, with lines for length, forehead, cheeks, jaw and chin"
      style={[photoStyles.frame, { aspectRatio: 1, backgroundColor: slate }]}
    >
      <View style={photoStyles.mirrored}>
        {!!uri && (
          <Image
            source={{ uri }}
            style={{
              position: 'absolute',
              left: `${left}%`,
              top: `${top}%`,
              width: `${width}%`,
              height: `${height}%`,
            }}
          />
        )}
        <Svg viewBox={`0 0 ${SIZE} ${SIZE}`} style={StyleSheet.absoluteFill}>
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={`M0 0H${SIZE}V${SIZE}H0z`} fill={shade} opacity={0.16} />
            <Path
              d={`${toPath(overlay.outline)}z`}
              stroke={chalk}
              strokeWidth={0.7}
              strokeDasharray={[0.01, 1.8]}
            />
            <Path d={lines} stroke={shade} strokeWidth={1} opacity={0.3} />
            <Path d={lines} stroke={chalk} strokeWidth={0.45} />
          </G>
          {spans
            .flat()
            .map(place)
            .map(({ x, y }, index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={1.1}
                fill={brass}
                stroke={shade}
                strokeWidth={0.3}
              />
            ))}
        </Svg>
      </View>
    </View>
  );
}
