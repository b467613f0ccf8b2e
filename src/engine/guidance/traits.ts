import { HAIR_TRAITS, type HairProfile, type HairTrait } from '@/types/hairProfile';

export function traitsOf(profile: HairProfile): HairTrait[] {
  const { texture, density, hairline, crown, gray, beardGrowth, neck } = profile;
  const found: unknown[] = [texture, density, hairline, beardGrowth, neck];
  if (crown === 'thinning' && hairline !== 'bald') found.push('crown');
  if (gray && gray !== 'none') found.push('gray');
  return HAIR_TRAITS.filter((trait) => found.includes(trait));
}

/** Coils that are cut below the skin grow back into it. */
export const shunsRazor = (traits: readonly HairTrait[]): boolean =>
  traits.includes('coily') || traits.includes('bumps');
