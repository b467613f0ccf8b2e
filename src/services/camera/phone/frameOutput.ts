import { VisionCamera, type Frame } from 'react-native-vision-camera';
import { provider } from 'react-native-vision-camera-worklets';

// The library's useFrameOutput makes a thread and a worklet runtime at each mount, and the runtime
// can then be freed while a closing session still holds its callback. These last as long as the app.
export const frameOutput = VisionCamera.createFrameOutput({
  // ML Kit rounds its points to whole pixels, so a face needs several hundred of them.
  targetResolution: { width: 960, height: 1280 },
  pixelFormat: 'yuv',
  // On a sideways frame ML Kit answers in the buffer's axes on iOS and upright on Android.
  // Turning the pixels themselves gives both platforms, and the luma plane, the same axes.
  enablePhysicalBufferRotation: true,
  enableCameraMatrixDelivery: true,
  enablePreviewSizedOutputBuffers: false,
  allowDeferredStart: true,
  dropFramesWhileBusy: true,
});

const runtime = provider.createRuntimeForThread(frameOutput.thread);

export function setFrameWorklet(onFrame: ((frame: Frame) => void) | undefined): void {
  runtime.setOnFrameCallback(frameOutput, onFrame);
}
