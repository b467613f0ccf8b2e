import { useMemo } from 'react';

import type { Sitter } from '@/data/drawings/sitters';
import { resembling, type Likeness } from '@/engine/drawing/likeness';
import { useHairProfile } from '@/state/guidance/hairProfile';

const GRAYS = { none: null, some: 'graying', mostly: 'gray' } as const;

/** A drawing's own sitter, changed by the user's profile and then by `shown`. */
export function useSitter(own: Sitter, shown: Likeness = {}): Sitter {
  const profile = useHairProfile();
  const skinTone = shown.skinTone ?? profile.skinTone;
  const hairColor = shown.hairColor ?? profile.hairColor ?? GRAYS[profile.gray ?? 'none'];
  const texture = shown.texture ?? profile.texture;
  const bald = profile.hairline === 'bald';
  return useMemo(
    () => ({ ...resembling(own, { skinTone, hairColor, texture }), bald }),
    [own, skinTone, hairColor, texture, bald],
  );
}
