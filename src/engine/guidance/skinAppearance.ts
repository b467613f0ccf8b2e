import { distance } from '@/engine/geometry';
import { mean, median } from '@/engine/scan/statistics';
import type { Evenness, Shine, SkinAppearance, SkinZone } from '@/types/guidance';

import { clamp } from '../clamp';
import { blend, luminance, toLab, type Rgb } from './photo/color';
import type { SkinPatch } from './photo/patches';
import { topShare } from './photo/sample';

const ZONES: readonly SkinZone[] = ['forehead', 'nose', 'cheeks'];
/** CIELAB lightness that a reflection adds to his own skin. */
const SHINE = { sheen: 5, shiny: 10 };
/** How far a patch differs from the skin around it, in percent. */
const UNEVENNESS = { mostlyEven: 3, varied: 4.5 };
const NEIGHBORHOOD = 0.25;

const meanOfHighest = (values: number[], share: number): number =>
  mean(topShare(values, share, (value) => value));

/** A reflection is both brighter and whiter than his skin. A well-lit cheek is only brighter. */
function measureShine(color: Rgb, own: Rgb): number {
  const ownRatio = Math.min(own.b / own.r, 0.9);
  const whiter = (color.b - color.r * ownRatio) / (1 - ownRatio);
  const added = clamp(luminance(color) - luminance(own), 0, whiter);
  return toLab({ r: own.r + added, g: own.g + added, b: own.b + added }).l - toLab(own).l;
}

/** Redness counts most, because the face's own curves change lightness and yellowness. */
function measureUnevenness(patches: readonly SkinPatch[], own: Rgb): number {
  const differences = patches.map((patch) => {
    const nearby = patches.filter((other) => distance(patch, other) < NEIGHBORHOOD);
    const around = toLab(
      blend(
        nearby.map(({ color }) => color),
        median,
      ),
    );
    const { l, a, b } = toLab(patch.color);
    return Math.hypot((l - around.l) / 8, a - around.a, (b - around.b) / 3);
  });
  // CIELAB differences shrink with L + 16, which would hide the same spot on darker skin.
  return (100 * meanOfHighest(differences, 0.2)) / (toLab(own).l + 16);
}

function nameShine(amount: number): Shine {
  if (amount > SHINE.shiny) return 'shiny';
  return amount > SHINE.sheen ? 'sheen' : 'matte';
}

function nameEvenness(amount: number): Evenness {
  if (amount > UNEVENNESS.varied) return 'varied';
  return amount > UNEVENNESS.mostlyEven ? 'mostlyEven' : 'even';
}

export function readSkinAppearance(patches: readonly SkinPatch[]): SkinAppearance {
  const own = blend(
    patches.map(({ color }) => color),
    median,
  );
  const lit = patches.map((patch) => ({ ...patch, shine: measureShine(patch.color, own) }));
  const shine = nameShine(
    meanOfHighest(
      lit.map((patch) => patch.shine),
      0.1,
    ),
  );
  const shines = (zone: SkinZone): boolean =>
    lit.some((patch) => patch.zone === zone && patch.shine > SHINE.sheen);
  const flatAndMatte = lit.filter((patch) => patch.zone !== 'nose' && patch.shine <= SHINE.sheen);
  return {
    shine,
    shineZones: shine === 'matte' ? [] : ZONES.filter(shines),
    evenness: nameEvenness(measureUnevenness(flatAndMatte, own)),
  };
}
