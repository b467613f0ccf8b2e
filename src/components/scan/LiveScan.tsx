import { useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenAwake } from '@/components/guidance/useScreenAwake';
import { useTheme } from '@/components/ui/theme';
import { TopBar } from '@/components/ui/TopBar';
import { useSize } from '@/components/ui/useSize';
import { space } from '@/constants/theme';
import { VIEW_TITLES } from '@/data/scanWords';
import { FRAME_ASPECT } from '@/engine/scan/framing';
import { GUIDE_FACE_RATIO } from '@/engine/scan/gates';
import { reportCameraFault, useCamera } from '@/state/scan/camera';
import { observe } from '@/state/scan/capturing';
import type { CameraHandle } from '@/types/camera';
import type { Observation } from '@/types/observation';
import { VIEW_NAMES, type ViewName } from '@/types/scan';

import { Hint } from './Hint';
import { LightHint } from './LightHint';
import { OvalGuide } from './OvalGuide';
import { StuckSheet } from './StuckSheet';
import { ViewSlots } from './ViewSlots';

export function LiveScan({ view }: { view: ViewName }): ReactNode {
  const camera = useCamera((state) => state.camera);
  useScreenAwake();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [stage, onLayout] = useSize();
  const handle = useRef<CameraHandle>(null);
  const onObservation = useCallback((observation: Observation) => {
    if (handle.current) observe(observation, handle.current);
  }, []);

  const frameWidth = Math.max(stage.width, stage.height * FRAME_ASPECT);
  return (
    <View style={[styles.screen, { backgroundColor: colors.page, paddingBottom: insets.bottom }]}>
      <View onLayout={onLayout} style={styles.stage}>
        <View
          style={{ position: 'absolute', width: frameWidth, height: frameWidth / FRAME_ASPECT }}
        >
          {camera && (
            <camera.Preview
              ref={handle}
              onObservation={onObservation}
              onFault={reportCameraFault}
            />
          )}
        </View>
        <OvalGuide stage={stage} ovalWidth={frameWidth * GUIDE_FACE_RATIO} />
        <View style={[StyleSheet.absoluteFill, styles.controls, { paddingTop: insets.top }]}>
          <View>
            <TopBar
              leave="Cancel"
              title={`${VIEW_TITLES[view]} · ${VIEW_NAMES.indexOf(view) + 1} of ${VIEW_NAMES.length}`}
            />
            <LightHint />
          </View>
          <Hint view={view} />
        </View>
      </View>
      <View style={styles.slots}>
        <ViewSlots />
      </View>
      <StuckSheet view={view} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  controls: {
    justifyContent: 'space-between',
    paddingHorizontal: space.gutter,
    paddingBottom: '7%',
  },
  slots: { alignSelf: 'center', width: '62%', paddingVertical: space.md },
});
