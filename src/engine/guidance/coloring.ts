import { toDegrees } from '@/engine/geometry';
import { mean } from '@/engine/scan/statistics';
import type { Coloring, Depth, Undertone } from '@/types/guidance';

import { blend, hueAngle, luminance, removeTint, toLab, type Rgb } from './photo/color';
import { readEyeWhite } from './photo/eyeWhite';
import type { SkinPatch } from './photo/patches';
import { topShare, type FacePhoto } from './photo/sample';
import { findNeutralLight } from './photo/whiteBalance';

/**
 * The usual neutral band, 55° to 60°, calls nearly every photographed face cool. This one holds the
 * middle of men in studio photographs, and is several times wider than the measuring error.
 */
const NEUTRAL_HUE = { from: 42, to: 53 };
/** How far the hue moves between two photos of one man. */
const HUE_ERROR = 3;
/** Below this the picture is nearly black and white, and its hue means nothing. */
const LEAST_CHROMA = 4;
/** The luminance of the white of an eye in a well-exposed photo. */
const WELL_LIT_EYE = 0.4;

function findUndertone(hue: number): Undertone {
  if (hue < NEUTRAL_HUE.from) return 'cool';
  return hue > NEUTRAL_HUE.to ? 'warm' : 'neutral';
}

/** By the individual typology angle. His eyes keep a dim photo of light skin from reading deep. */
function findDepth(skin: Rgb, eyeWhite: Rgb | null): Depth {
  // His brows may shade his eyes, so they correct the exposure only half way.
  const gain = eyeWhite ? Math.min(2, Math.sqrt(WELL_LIT_EYE / luminance(eyeWhite))) : 1;
  const { l, b } = toLab({ r: skin.r * gain, g: skin.g * gain, b: skin.b * gain });
  const angle = toDegrees(Math.atan2(l - 50, b));
  if (angle > 41) return 'light';
  return angle > 10 ? 'medium' : 'deep';
}

/** Null when the light is not neutral. An earlier undertone holds while within measuring error. */
export function readColoring(
  photo: FacePhoto,
  patches: readonly SkinPatch[],
  earlier: Undertone | null,
): Coloring | null {
  const colors = patches.map(({ color }) => color);
  const withoutHighlights = topShare(colors, 0.8, (color) => -luminance(color));
  const skin = blend(withoutHighlights, mean);
  const eyeWhite = readEyeWhite(photo);
  const light = findNeutralLight(photo, skin, eyeWhite);
  if (!light) return null;

  const balanced = removeTint(skin, light);
  const lab = toLab(balanced);
  if (Math.hypot(lab.a, lab.b) < LEAST_CHROMA) return null;
  const hue = hueAngle(lab);
  const inReach = [hue - HUE_ERROR, hue + HUE_ERROR].map(findUndertone);
  const undertone = earlier && inReach.includes(earlier) ? earlier : findUndertone(hue);
  return { undertone, depth: findDepth(balanced, eyeWhite) };
}
