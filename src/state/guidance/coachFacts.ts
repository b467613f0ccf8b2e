import { palettes } from '@/data/palettes';
import { nameStyles, styleOf, stylesIn, type StyleId } from '@/engine/guidance/catalog';
import { recommendBeards, recommendHaircuts } from '@/engine/guidance/recommend';
import { readGuidance } from '@/services/database/guidance';
import type { CoachFacts } from '@/types/coach';

import { useScans } from '../scan/library';
import { useSettings } from '../settings';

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
  const barberWords = stylesIn(look)
    .map((id) => styleOf(id).say)
    .join(' ');
  return {
    hairProfile,
    haircuts: familyId && recommendHaircuts(familyId, hairProfile).styleIds.map(nameOf),
    beards: familyId && recommendBeards(familyId, hairProfile).styleIds.map(nameOf),
    savedLook: barberWords ? { name: nameStyles(stylesIn(look)), barberWords } : null,
    palette: latest && (await readPalette(latest.id)),
  };
}
