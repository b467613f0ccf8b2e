import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { photoStyles } from '@/components/result/ScanPhoto';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Stroke } from '@/components/ui/moving/Stroke';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/components/ui/theme';
import { motion, radius } from '@/constants/theme';
import { boundsOf } from '@/engine/geometry';
import { useSession } from '@/state/scan/session';
import type { Still } from '@/types/observation';

function TracedPhoto({ still: { uri, pixels } }: { still: Still }): ReactNode {
  const outline = useSession(({ views }) => views.front?.measured?.outline);
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[photoStyles.frame, styles.photo, { aspectRatio: pixels.width / pixels.height }]}
    >
      <View style={photoStyles.mirrored}>
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
        {outline && (
          <Svg viewBox={`0 0 ${pixels.width} ${pixels.height}`} style={StyleSheet.absoluteFill}>
            <Stroke
              from={0}
              share={1}
              d={`M${outline.map(({ x, y }) => `${x * pixels.width} ${y * pixels.height}`).join('L')}z`}
              length={Math.PI * boundsOf(outline).height * pixels.height}
              duration={motion.entrance}
              stroke={colors.text}
              strokeWidth={pixels.width / 120}
            />
          </Svg>
        )}
      </View>
    </View>
  );
}

export function Processing(): ReactNode {
  const still = useSession(({ views }) => views.front?.capture.still);
  return (
    <Screen>
      <EmptyState
        drawing={still && <TracedPhoto still={still} />}
        title="Measuring"
        message="On this device. Nothing is uploaded."
      >
        <Loading label="Measuring your scan" />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { width: '68%', borderRadius: radius.hero } });
