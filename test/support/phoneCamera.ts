import { onUninstall } from './device';

const fresh = () => ({
  permission: 'not-determined',
  /** What he answers when the system asks. */
  answer: 'authorized',
  timesAsked: 0,
  hasFrontCamera: true,
  isHeldByAnotherApp: false,
  detectorFault: null,
  /** What the lens sees, upright and unmirrored: `{width, height, colorAt(x, y), faces}`. */
  scene: null,
  sessions: [],
  frameOptions: null,
  /** Frames, photos and images that have not been disposed. */
  held: new Set(),
  lastEncoded: null,
});

/** The pretend phone's camera, behind the fakes of Vision Camera and its face detector. */
export const phoneCamera = fresh();

onUninstall(() => Object.assign(phoneCamera, fresh()));

export const runningSession = () => phoneCamera.sessions.find(({ isRunning }) => isRunning);

function held(thing) {
  const owned = { ...thing, dispose: () => void phoneCamera.held.delete(owned) };
  phoneCamera.held.add(owned);
  return owned;
}

/** The scene enlarged by `scale` and moved by `left` and `top`, in a picture of another size. */
export function placeScene(scene, { width, height, scale = 1, left = 0, top = 0 }) {
  const move = (points) => points.map(({ x, y }) => ({ x: x * scale + left, y: y * scale + top }));
  return {
    width,
    height,
    colorAt: (x, y) => scene.colorAt(Math.floor((x - left) / scale), Math.floor((y - top) / scale)),
    faces: scene.faces.map((face) => ({
      ...face,
      contours: Object.fromEntries(
        Object.entries(face.contours).map(([name, points]) => [name, move(points)]),
      ),
    })),
  };
}

/** A YUV frame of the scene, whose rows are padded as a real one's are. */
export function makeFrame(scene, extra = {}) {
  const { width, height } = scene;
  const bytesPerRow = width + 24;
  scene.luma ??= Uint8Array.from({ length: bytesPerRow * height }, (_, at) =>
    at % bytesPerRow < width ? scene.colorAt(at % bytesPerRow, Math.floor(at / bytesPerRow))[1] : 0,
  );
  const plane = { bytesPerRow, getPixelBuffer: () => scene.luma.buffer };
  return held({ width, height, scene, getPlanes: () => [plane], ...extra });
}

const segment = (marker, text) => [0xff, marker, 0, text.length + 2, ...Buffer.from(text)];
const JPEG = [
  0xff,
  0xd8,
  ...segment(0xe0, 'JFIF'),
  ...segment(0xe1, 'Exif'),
  ...segment(0xda, 'picture'),
];

/** An image as iOS has it: BGRA, and with its pixels sideways until it is drawn. */
function makeImage(scene, isDrawn) {
  const { width, height } = scene;
  return held({
    width,
    height,
    resizeAsync: async (newWidth, newHeight) =>
      makeImage(
        placeScene(scene, { width: newWidth, height: newHeight, scale: newWidth / width }),
        true,
      ),
    async cropAsync(left, top, right, bottom) {
      if (!isDrawn) throw new Error('This would crop sideways pixels.');
      const window = { width: right - left, height: bottom - top, left: -left, top: -top };
      return makeImage(placeScene(scene, window), true);
    },
    async toRawPixelDataAsync() {
      const words = Uint32Array.from({ length: width * height }, (_, at) => {
        const color = scene.colorAt(at % width, Math.floor(at / width));
        return 0xff000000 + (color[0] << 16) + (color[1] << 8) + color[2];
      });
      return { buffer: words.buffer, width, height, pixelFormat: 'BGRA' };
    },
    async toEncodedImageDataAsync() {
      phoneCamera.lastEncoded = scene;
      return { buffer: Uint8Array.from(JPEG).buffer };
    },
  });
}

export const makePhoto = (scene) => held({ toImageAsync: async () => makeImage(scene, false) });
