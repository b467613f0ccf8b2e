import { palettes } from '@/data/palettes';
import { makeCard } from '@/engine/guidance/card/make';
import { sayCard } from '@/engine/guidance/card/sentence';
import { nameStyles, styleOf, stylesIn } from '@/engine/guidance/catalog';
import { typicalFace } from '@/engine/guidance/face';
import { recommendStyles } from '@/engine/guidance/recommend';
import { readGuidance } from '@/services/database/guidance';
import type { CoachFacts } from '@/types/coach';
import type { StyleId } from '@/types/styleIds';

import { useScans } from '../scan/library';
import { useSettings } from '../settings';
import { readUnits } from './units';

type GuidanceFacts = Pick<
  CoachFacts,
  'haircuts' | 'beards' | 'savedLook' | 'hairProfile' | 'palette'
>;

async function readPalette(scanId: string): Promise<GuidanceFacts['palette']> {
  const color = (await readGuidance(scanId))?.color;
  if (!color?.gatePassed) return null;
  const { best } = palettes[color.undertone][color.depth];
  return { undertone: color.undertone, bestColors: best.map(({ name }) => name) };
}

/** What the local Coach may say of his guidance: the same as his latest result shows. */
export async function readGuidanceFacts(): Promise<GuidanceFacts> {
  const { hairProfile, look } = useSettings.getState();
  const { latest } = useScans.getState();
  const familyId = latest?.familyId;
  const nameOf = (id: StyleId): string => styleOf(id).name;
  const barberWords = sayCard(makeCard(stylesIn(look), hairProfile, familyId ?? null), readUnits());
  return {
    hairProfile,
    haircuts:
      familyId &&
      recommendStyles('haircut', typicalFace(familyId), hairProfile).styleIds.map(nameOf),
    beards:
      familyId && recommendStyles('beard', typicalFace(familyId), hairProfile).styleIds.map(nameOf),
    savedLook: barberWords ? { name: nameStyles(stylesIn(look)), barberWords } : null,
    palette: latest && (await readPalette(latest.id)),
  };
}
