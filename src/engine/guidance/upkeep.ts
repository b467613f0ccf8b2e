import { haircuts } from '@/data/styles/haircuts';
import type { Answer, HairProfile } from '@/types/hairProfile';
import type { Style } from '@/types/style';
import type { StyleId } from '@/types/styleIds';

import { orderHaircut } from './card/orders';
import { isHaircut, styleOf } from './catalog';
import { isShorter } from './lengths';
import { shunsRazor, traitsOf } from './traits';
import { isAllShaved } from './verdict';

type Care = Pick<Style['upkeep'], 'daily' | 'product'>;

export interface Upkeep extends Care {
  /** Such as "Every 3 to 4 weeks." */
  trims: string;
  minutes: number;
}

export const MINUTES_A_DAY: Record<Answer<'effort'>, number> = { low: 1, medium: 5, high: 10 };

const TRIMMER_CARE: Care = {
  daily: 'Run a trimmer with the grain, without stretching the skin, then moisturize.',
  product: 'A close trimmer and a moisturizer with SPF 30.',
};

const COIL_CARE: Care = {
  daily: 'Mist it, work in a little cream, and brush or pick it into shape.',
  product: 'Leave-in conditioner or a light cream.',
};

/** The catalog's care is for the hair that usually wears a style. */
function findOwnCare(id: StyleId, profile: HairProfile): Care | null {
  if (isAllShaved(id)) return shunsRazor(traitsOf(profile)) ? TRIMMER_CARE : null;
  if (!isHaircut(id) || profile.texture !== 'coily') return null;
  const { textures, isStretched } = haircuts[id];
  const isCombed = !isStretched && isShorter({ guard: 3 }, orderHaircut(id, traitsOf(profile)).top);
  return isCombed && textures.includes('straight') ? COIL_CARE : null;
}

export function describeUpkeep(id: StyleId, profile: HairProfile): Upkeep {
  const { upkeep, effort } = styleOf(id);
  const { daily, product } = findOwnCare(id, profile) ?? upkeep;
  const every = upkeep.days.every((days) => days % 7 === 0)
    ? `${upkeep.days.map((days) => days / 7).join(' to ')} weeks`
    : `${upkeep.days.join(' to ')} days`;
  return { trims: `Every ${every}.`, daily, product, minutes: MINUTES_A_DAY[effort] };
}
