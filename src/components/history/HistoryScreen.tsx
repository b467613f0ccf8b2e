import { router, useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { RecentHaircuts } from '@/components/notebook/visits/RecentHaircuts';
import { DeleteScanSheet } from '@/components/result/DeleteScanSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { useOnLeave } from '@/components/ui/useOnLeave';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { useAccess } from '@/state/access';
import { useRoutineLoaded } from '@/state/routine/routine';
import { useScanList } from '@/state/scan/library';

import { LockedStreakCard } from './LockedStreakCard';
import { ScanRow } from './ScanRow';
import { StreakCard } from './StreakCard';

/** A little more than a tall phone shows, so a long history opens as quickly as a short one. */
const FIRST_PAGE = 7;
const NEXT_PAGE = 30;

function NoScans(): ReactNode {
  return (
    <EmptyState
      drawing={<SceneDrawing scene="history" size={136} />}
      title="No scans yet"
      message="Each scan is kept here, on this device only."
    >
      <Button label="New scan" icon="scan-outline" onPress={() => router.navigate('/scan')} />
    </EmptyState>
  );
}

export function HistoryScreen(): ReactNode {
  const hasChart = useAccess('readHistory');
  const hasNotebook = useAccess('readNotebook');
  const isRoutineLoaded = useRoutineLoaded();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const scans = useScanList(limit);
  const [isEditing, setIsEditing] = useState(false);
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const list = useRef<FlatList>(null);
  useScrollToTop(list);
  useOnLeave(() => setIsEditing(false));

  const header = (
    <Column gap="xl">
      <ScreenTitle eyebrow="Your record" title="History" />
      {isRoutineLoaded && hasChart && <StreakCard />}
      {hasNotebook && <RecentHaircuts />}
      {scans && (hasNotebook || scans.length > 0) && (
        <Row style={styles.heading}>
          <Text role="heading" variant="heading" fill>
            Scans
          </Text>
          {scans.length > 0 && (
            <Button
              label={isEditing ? 'Done' : 'Edit'}
              variant="quiet"
              compact
              onPress={() => setIsEditing(!isEditing)}
            />
          )}
        </Row>
      )}
    </Column>
  );
  return (
    <Screen scroll={false}>
      <FlatList
        ref={list}
        data={scans}
        renderItem={({ item }) => (
          <ScanRow scan={item} showsDelete={isEditing} onDelete={setDeletingId} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={scans ? <NoScans /> : <Loading />}
        ListFooterComponent={
          isRoutineLoaded && !hasChart && scans?.length ? (
            <Column gap="xl">
              {!hasNotebook && <RecentHaircuts />}
              <LockedStreakCard />
            </Column>
          ) : null
        }
        ListFooterComponentStyle={styles.footer}
        onEndReached={() => scans?.length === limit && setLimit(limit + NEXT_PAGE)}
        onEndReachedThreshold={0.25}
        contentContainerStyle={styles.list}
      />
      {deletingId !== null && (
        <DeleteScanSheet scanId={deletingId} onClose={() => setDeletingId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.xl },
  // The button's word, not its touch target, lines up with the gutter.
  heading: { minHeight: TOUCH_TARGET, marginTop: -space.sm, marginRight: -space.md },
  footer: { marginTop: space.lg },
});
