import { makeCard } from '@/engine/guidance/card/make';
import { describeFit, isHaircut } from '@/engine/guidance/catalog';
import { judgeStyle, type Verdict } from '@/engine/guidance/verdict';
import { useHairProfile } from '@/state/guidance/hairProfile';
import { readUnits } from '@/state/guidance/units';
import type { BarberCard } from '@/types/barberCard';
import type { FamilyId } from '@/types/family';
import type { StyleId } from '@/types/styleIds';

interface StyleAdvice extends Verdict {
  card: BarberCard;
  /** The hair that it takes, while he has not said what his is like. */
  needs: string | null;
}

export function useStyleAdvice(id: StyleId, familyId: FamilyId | null): StyleAdvice {
  const profile = useHairProfile();
  const isKnown = isHaircut(id) ? profile.texture && profile.hairline : profile.beardGrowth;
  return {
    ...judgeStyle(id, profile, familyId, readUnits()),
    card: makeCard([id], profile, familyId),
    needs: isKnown ? null : describeFit(id),
  };
}
