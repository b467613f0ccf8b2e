import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { NotFound } from '@/components/shell/NotFound';
import { Loading } from '@/components/ui/Loading';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { deleteScan, useScanRecord } from '@/state/scan/library';
import type { ScanRecord } from '@/types/scanRecord';

import { AbstainedResult } from './AbstainedResult';
import { FamilyResult } from './FamilyResult';
import { ResultBar } from './ResultBar';

function Result({ scanId }: { scanId: string }): ReactNode {
  const stored = useScanRecord(scanId);
  // A scan that he deletes here stays on show until the screen has gone.
  const [leaving, setLeaving] = useState<ScanRecord>();
  const record = leaving ?? stored;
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

  const deleteAndLeave = async (): Promise<void> => {
    setLeaving(record);
    await deleteScan(scanId);
    goBack();
  };
  const header = <ResultBar scan={record.scan} onDelete={deleteAndLeave} />;
  const { familyId } = record.scan;
  return familyId ? (
    <FamilyResult record={record} familyId={familyId} header={header} />
  ) : (
    <AbstainedResult record={record} header={header} />
  );
}

export function ResultScreen(): ReactNode {
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  return <Result key={scanId} scanId={scanId} />;
}
