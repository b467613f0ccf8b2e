import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFound } from '@/components/shell/NotFound';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useScanRecord } from '@/state/scan/library';

import { AbstainedResult } from './AbstainedResult';
import { FamilyResult } from './FamilyResult';

export function ResultScreen(): ReactNode {
  const record = useScanRecord(useLocalSearchParams<{ scanId: string }>().scanId);
  if (record === undefined)
    return (
      <Screen header={<TopBar />}>
        <Loading />
      </Screen>
    );
  if (record === null)
    return (
      <NotFound
        title="This scan is not here"
        message="It may have been deleted from this device."
      />
    );
  const { familyId } = record.scan;
  return familyId ? (
    <FamilyResult record={record} familyId={familyId} />
  ) : (
    <AbstainedResult record={record} />
  );
}
