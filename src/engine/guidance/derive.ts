import { palettes } from '@/data/palettes';
import {
  defaultStyleSettings,
  type EvidenceGap,
  type ScanGuidance,
  type Swatch,
  type Undertone,
} from '@/types/guidance';
import type { Still } from '@/types/observation';
import type { MeasuredScan } from '@/types/scan';

import { readColoring } from './coloring';
import { findSkinPatches, type SkinPatch } from './photo/patches';
import type { FacePhoto } from './photo/sample';
import { recommendBeards, recommendHaircuts } from './recommend';
import { readSkinAppearance } from './skinAppearance';

export interface GuidedScan extends Pick<MeasuredScan, 'confidenceBand' | 'familyId'> {
  readings: { front: { brightness: number } };
}

const SKIN_BRIGHTNESS = { least: 90, most: 180 };

function guideStyles({
  familyId,
  confidenceBand,
}: GuidedScan): Pick<ScanGuidance, 'haircut' | 'beard'> {
  if (!familyId || confidenceBand === 'low') {
    const failed = { gatePassed: false, gap: 'confidence' } as const;
    return { haircut: { ...failed, styleIds: [] }, beard: { ...failed, styleIds: [] } };
  }
  const anyHair = defaultStyleSettings.hairProfile;
  return {
    haircut: { gatePassed: true, styleIds: recommendHaircuts(familyId, anyHair).styleIds },
    beard: { gatePassed: true, styleIds: recommendBeards(familyId, anyHair).styleIds },
  };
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
  { pixels, landmarks }: Pick<Still, 'pixels' | 'landmarks'>,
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
