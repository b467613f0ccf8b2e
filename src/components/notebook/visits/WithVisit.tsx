import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { NotFound } from '@/components/shell/NotFound';
import { Loading } from '@/components/ui/Loading';
import { useVisit } from '@/state/notebook/visits';
import type { Visit } from '@/types/notebook';

/** Loads the visit that the route names. */
export function WithVisit({
  screen: Screen,
}: {
  screen: ComponentType<{ visit: Visit }>;
}): ReactNode {
  const visit = useVisit(String(useLocalSearchParams().visitId));
  if (visit === null)
    return <NotFound title="This haircut is not here" message="It may have been deleted." />;
  return visit ? <Screen key={visit.id} visit={visit} /> : <Loading />;
}
