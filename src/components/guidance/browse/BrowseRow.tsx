import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/List';
import type { StyleKind } from '@/types/guidance';
import { BEARD_IDS, HAIRCUT_IDS } from '@/types/styleIds';

const COUNTS = { haircut: `${HAIRCUT_IDS.length} haircuts`, beard: `${BEARD_IDS.length} beards` };

export function BrowseRow(params: { kind?: StyleKind; scanId?: string }): ReactNode {
  return (
    <ListRow
      icon="search-outline"
      title={params.kind ? `Browse all ${COUNTS[params.kind]}` : 'Browse every style'}
      detail="Look one up, and see if it suits you"
      onPress={() => router.navigate({ pathname: '/styles', params: { ...params } })}
    />
  );
}
