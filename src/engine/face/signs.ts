// The model puts landmarks on a mask or sunglasses without complaint, so the photo itself is read.
// Every sign compares him with his own skin, and the lower it reads, the more it suggests a cover.
import { between, centerOf, pointAt } from '@/engine/geometry';
import { steps, type FacePhoto } from '@/engine/guidance/photo/sample';
import { mean, median, quantile, spread } from '@/engine/scan/statistics';
import type { Point } from '@/types/scan';

import { readTones, type Tone } from './tones';

/** The picture's left and right. */
const SIDES = [-1, 1];
const SPOT = [-0.04, 0.04] as const;
const CHIN = 18;

const hueGap = (a: Tone, b: Tone): number => Math.hypot(a.red - b.red, a.yellow - b.yellow);

/** A change of hue shows more than the same change of light, which shading also makes. */
const toneGap = (a: Tone, b: Tone): number => Math.hypot(a.light - b.light, 3 * hueGap(a, b));

const eyeOn = ({ landmarks }: FacePhoto, side: number): Point =>
  centerOf(side < 0 ? landmarks.leftEye : landmarks.rightEye);

/** Between the brows, where neither a mask nor a lens reaches. */
const browOf = (photo: FacePhoto): Point[] =>
  readTones(photo).area(pointAt(photo.landmarks.noseBridge, 0), [-0.1, 0.1], [-0.3, -0.1]);

/** Below any glasses, and above any beard. */
const cheekOn = (photo: FacePhoto, side: number): Point[] =>
  readTones(photo).area(eyeOn(photo, side), [-0.15, 0.15], [0.4, 0.6]);

/** A point of the outline some steps up from the chin, moved a share of the way toward the nose. */
const alongJaw = ({ landmarks }: FacePhoto, side: number, step: number, inward = 0): Point =>
  between(pointAt(landmarks.oval, CHIN - side * step), pointAt(landmarks.noseBottom, 1), inward);

/**
 * Lips are about as red as skin and pinker than the chin, and their line ends at their corners.
 * Unlike a print, a jaw has the same hues on both sides.
 */
export function readMouthSigns(photo: FacePhoto): number[] {
  const { area, move, toneOf } = readTones(photo);
  const { upperLipBottom, lowerLipTop, lowerLipBottom } = photo.landmarks;
  const lip = toneOf(
    [2, 3, 4, 5, 6].flatMap((index) =>
      steps(0.2, 0.8, 5).map((share) =>
        between(pointAt(lowerLipTop, index), pointAt(lowerLipBottom, index), share),
      ),
    ),
    mean,
  );
  const brow = toneOf(browOf(photo));
  const chin = toneOf(area(pointAt(lowerLipBottom, 4), [-0.3, 0.3], [0.1, 0.3], 6), mean);
  const pinkness = ({ red, yellow }: Tone): number => red - yellow;

  const mouth = between(pointAt(upperLipBottom, 4), pointAt(lowerLipTop, 4), 0.5);
  const column = (from: number, to: number): number[] =>
    steps(-0.25, 0.35, 20).map(
      (y) => toneOf(area(mouth, [from, to], [y - 0.015, y + 0.015]), mean).light,
    );
  const middle = column(-0.25, 0.25);
  // A pleat or a stripe runs on past the corners, and so cancels out.
  const ownLines = SIDES.map((side) =>
    spread(column(side * 0.5, side * 0.7).map((light, row) => light - (middle[row] ?? 0))),
  );
  // Two lamps of different colors tint whole columns, so only changes down a column count.
  const lopsided = steps(0.1, 0.6, 5).map((x) => {
    const pairs = steps(-0.15, 0.5, 6).map((y) => {
      const toneAt = (across: number): Tone =>
        toneOf(area(move(mouth, across, y), SPOT, SPOT, 4), mean);
      return { left: toneAt(-x), right: toneAt(x) };
    });
    const change = (hue: keyof Tone): number =>
      spread(pairs.map(({ left, right }) => left[hue] - right[hue]));
    return Math.hypot(change('red'), change('yellow'));
  });
  return [
    -Math.abs(lip.red - brow.red - 0.2),
    Math.log(Math.max(0, pinkness(lip) - pinkness(chin)) + 0.01),
    Math.log(Math.min(...ownLines) / (spread(middle) + 0.05) + 0.01),
    -mean(lopsided) / (Math.abs(brow.red) + 0.3),
  ];
}

/** Bare eyes have contrast, and the skin around them is about as light and warm as the rest. */
export function readEyeSigns(photo: FacePhoto): number[] {
  const { area, toneOf } = readTones(photo);
  const nose = toneOf(area(pointAt(photo.landmarks.noseBridge, 1), [-0.12, 0.12], [-0.12, 0.08]));
  const brow = toneOf(browOf(photo));
  const [left = [], right = []] = SIDES.map((side) => {
    const eye = eyeOn(photo, side);
    const skins = [brow, nose, toneOf(area(eye, [-0.15, 0.15], [0.55, 0.7]))];
    const light = median(skins.map((skin) => skin.light));
    const socket = area(eye, [-0.25, 0.25], [-0.15, 0.2], 16);
    const levels = socket.map((point) => Math.exp(toneOf([point], mean).light - light));
    const [around, lid] = [toneOf(socket), toneOf(area(eye, [-0.18, 0.18], [0.1, 0.22]))];
    return [
      Math.log(quantile(levels, 0.75) - quantile(levels, 0.03) + 0.01),
      lid.light - light,
      around.light - light,
      -Math.min(...skins.map((skin) => hueGap(around, skin))),
    ];
  });
  // A glint or a shadow can take one eye. Sunglasses take both.
  return left.map((sign, index) => Math.max(sign, right[index] ?? sign));
}

/** A hand puts skin beside the jaw but not beside the temple, and hides that side's edge alone. */
export function readHandSigns(photo: FacePhoto): number[] {
  const { area, move, toneOf } = readTones(photo);
  const readSide = (side: number): { beside: number; edges: number[] } => {
    const skin = toneOf(cheekOn(photo, side));
    const fromSkin = (point: Point): number => toneGap(toneOf(area(point, SPOT, SPOT, 3)), skin);
    const skinBeside = (jawSteps: number[]): number =>
      mean(
        jawSteps.flatMap((step) =>
          steps(0.12, 0.3, 4).map((out) =>
            Number(fromSkin(move(alongJaw(photo, side, step), side * out, 0)) < 0.33),
          ),
        ),
      );
    return {
      beside: Math.max(0, skinBeside([5, 6, 7]) - skinBeside([12, 13, 14])),
      edges: [3, 4, 5, 6, 7, 8].map((step) =>
        Math.max(
          0.01,
          ...steps(-0.2, 0.2, 5).map((inward) => fromSkin(alongJaw(photo, side, step, inward))),
        ),
      ),
    };
  };
  const [left, right] = [readSide(-1), readSide(1)];
  const [suspect, other] = left.beside > right.beside ? [left, right] : [right, left];
  const edgesKept = suspect.edges.map((edge, index) => edge / (other.edges[index] ?? edge));
  return [other.beside - suspect.beside, quantile(edgesKept, 0.2)];
}

/** A full beard is rougher than his cheek along both sides of the jaw, and most are darker. */
export function readBeardSigns(photo: FacePhoto): number[] {
  const { area, move, toneOf } = readTones(photo);
  const lightAt = (point: Point): number => toneOf([point], mean).light;
  const roughness = (points: Point[]): number =>
    median(points.map((point) => Math.abs(lightAt(point) - lightAt(move(point, 0.02, 0)))));
  const growth = SIDES.map((side) => {
    const cheek = cheekOn(photo, side);
    const jaw = [3, 4, 5, 6, 7].flatMap((step) =>
      area(alongJaw(photo, side, step, 0.17), [-0.08, 0.08], [-0.08, 0.08]),
    );
    const darkness = Math.max(0, toneOf(cheek).light - toneOf(jaw).light);
    // A shaded jaw shows the sensor's grain more, by as much as it is darker.
    return (roughness(jaw) - roughness(cheek) * Math.exp(Math.min(darkness, 0.5))) * (1 + darkness);
  });
  return [-Math.min(...growth)];
}
