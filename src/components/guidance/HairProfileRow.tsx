import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/List';
import { summarizeProfile } from '@/engine/guidance/profile';
import { useHairProfile } from '@/state/guidance/hairProfile';
import type { StyleKind } from '@/types/guidance';

import { openHairProfile } from './links';

/** With a kind, it names only the answers that choose that list. */
export function HairProfileRow({ kind }: { kind?: StyleKind }): ReactNode {
  const summary = summarizeProfile(kind ? [kind] : ['haircut', 'beard'], useHairProfile());
  return (
    <ListRow
      icon="options-outline"
      title="Hair profile"
      detail={summary || 'A few taps to fit the styles to your hair'}
      onPress={() => openHairProfile(kind)}
    />
  );
}
