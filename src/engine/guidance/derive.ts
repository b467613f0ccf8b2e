import { palettes } from '@/data/palettes';
import { placeProportions } from '@/engine/scan/proportions';
import {
  type EvidenceGap,
  type ScanGuidance,
  type StyleKind,
  type Swatch,
  type Undertone,
} from '@/types/guidance';
import { UNANSWERED } from '@/types/hairProfile';
import type { FaceLandmarks, RgbaImage } from '@/types/observation';
import type { MeasuredScan, Measurement } from '@/types/scan';

import { readColoring } from './coloring';
import { typicalFace } from './face';
import { findSkinPatches, type SkinPatch } from './photo/patches';
import type { FacePhoto } from './photo/sample';
import { recommendStyles } from './recommend';
import { readSkinAppearance } from './skinAppearance';

export interface GuidedScan extends Pick<MeasuredScan, 'confidenceBand' | 'familyId'> {
  readings: { front: { brightness: number } };
  /** Without it, the styles are those of the family's typical man. */
  measurement?: Measurement;
}

const SKIN_BRIGHTNESS = { least: 90, most: 180 };

function guideStyles({
  familyId,
  confidenceBand,
  measurement,
}: GuidedScan): Pick<ScanGuidance, 'haircut' | 'beard'> {
  if (!familyId || confidenceBand === 'low') {
    const failed = { gatePassed: false, gap: 'confidence' } as const;
    return { haircut: { ...failed, styleIds: [] }, beard: { ...failed, styleIds: [] } };
  }
  const face = measurement
    ? { familyId, proportions: placeProportions(measurement) }
    : typicalFace(familyId);
  const guide = (kind: StyleKind): ScanGuidance[StyleKind] => ({
    gatePassed: true,
    styleIds: recommendStyles(kind, face, UNANSWERED).styleIds,
  });
  return { haircut: guide('haircut'), beard: guide('beard') };
}

function guideSkin(brightness: number, patches: SkinPatch[]): ScanGuidance['skin'] {
  if (brightness < SKIN_BRIGHTNESS.least) return { gatePassed: false, gap: 'dim' };
  if (brightness > SKIN_BRIGHTNESS.most) return { gatePassed: false, gap: 'bright' };
  return { gatePassed: true, ...readSkinAppearance(patches) };
}

function guideColor(
  photo: FacePhoto,
  patches: SkinPatch[],
  earlier: Undertone | null,
): ScanGuidance['color'] {
  const coloring = readColoring(photo, patches, earlier);
  if (!coloring) return { gatePassed: false, gap: 'tintedLight', undertone: null };
  const { best, caution } = palettes[coloring.undertone][coloring.depth];
  const hexOf = ({ hex }: Swatch): string => hex;
  return { gatePassed: true, ...coloring, best: best.map(hexOf), caution: caution.map(hexOf) };
}

/** Applies the four gates. It runs for every scan, so that upgrading needs no rescan. */
export function deriveGuidance(
  scan: GuidedScan,
  { pixels, landmarks }: { pixels: RgbaImage; landmarks: FaceLandmarks | null },
  earlierUndertone: Undertone | null = null,
): ScanGuidance {
  const styles = guideStyles(scan);
  const withoutPhoto = (gap: EvidenceGap): ScanGuidance => ({
    ...styles,
    skin: { gatePassed: false, gap },
    color: { gatePassed: false, gap, undertone: null },
  });
  if (scan.confidenceBand !== 'high') return withoutPhoto('confidence');

  const photo = landmarks && { pixels, landmarks };
  const patches = photo && findSkinPatches(photo);
  if (!photo || !patches) return withoutPhoto('skinHidden');
  return {
    ...styles,
    skin: guideSkin(scan.readings.front.brightness, patches),
    color: guideColor(photo, patches, earlierUndertone),
  };
}
