import { onUninstall } from './device';

const fresh = () => ({
  permission: 'not-determined',
  /** What he answers when the system asks. */
  answer: 'authorized',
  wasPromptClosed: false,
  timesAsked: 0,
  hasFrontCamera: true,
  isHeldByAnotherApp: false,
  detectorFault: null,
  /** What the lens sees, upright and unmirrored: `{width, height, colorAt(x, y), faces}`. */
  scene: null,
  sessions: [],
  onFrame: null,
  /** How a photo's pixels lie in memory. These are an iPhone's. */
  photo: { pixelFormat: 'BGRA', quarterTurns: 1 },
  isModelBroken: false,
  /** Runs the landmark model, for tests that measure. */
  runModel: null,
  /** Frames, photos and images that have not been disposed. */
  held: new Set(),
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

function turnScene(scene, quarterTurns) {
  if (quarterTurns === 0) return scene;
  const { width, height, colorAt } = scene;
  const turned = {
    width: height,
    height: width,
    colorAt: (x, y) => colorAt(y, height - 1 - x),
    faces: [],
  };
  return turnScene(turned, quarterTurns - 1);
}

/** An image whose pixels lie as the sensor took them, until a resize draws them upright. */
function makeImage(scene, isDrawn) {
  const { width, height } = scene;
  const { pixelFormat, quarterTurns } = phoneCamera.photo;
  const stored = turnScene(scene, isDrawn ? 0 : quarterTurns);
  return held({
    width,
    height,
    resizeAsync: async (newWidth, newHeight) =>
      makeImage(
        placeScene(scene, { width: newWidth, height: newHeight, scale: newWidth / width }),
        true,
      ),
    async cropAsync(left, top, right, bottom) {
      const window = { width: right - left, height: bottom - top, left: -left, top: -top };
      return makeImage(placeScene(stored, window), true);
    },
    async toRawPixelDataAsync() {
      const [red, blue] = pixelFormat === 'BGRA' ? [16, 0] : [0, 16];
      const words = new Uint32Array(width * height).map((_, at) => {
        const color = stored.colorAt(at % stored.width, Math.floor(at / stored.width));
        return 0xff000000 + (color[0] << red) + (color[1] << 8) + (color[2] << blue);
      });
      return { buffer: words.buffer, width: stored.width, height: stored.height, pixelFormat };
    },
    toEncodedImageDataAsync: async () => ({ buffer: Uint8Array.from(JPEG).buffer }),
  });
}

export const makePhoto = (scene) => held({ toImageAsync: async () => makeImage(scene, false) });
