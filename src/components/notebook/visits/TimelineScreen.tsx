import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { goBackOr } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useBottomEdge } from '@/components/ui/useBottomEdge';
import { space } from '@/constants/theme';
import { useVisitList } from '@/state/notebook/visits';

import { LogButton } from '../LogButton';
import { NotebookRoute } from '../NotebookRoute';
import { TimelineRow } from './TimelineRow';

/** A tall phone's worth, so that years of haircuts open as quickly as a few. */
const FIRST_PAGE = 5;
const NEXT_PAGE = 20;

const NoVisits = (): ReactNode => (
  <EmptyState
    drawing={<SceneDrawing scene="notebook" size={150} />}
    title="No haircuts yet"
    message="Log each one, and you will always know what you asked for."
  />
);

function Timeline(): ReactNode {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const visits = useVisitList(limit);
  const bottomEdge = useBottomEdge();
  return (
    <Screen
      scroll={false}
      header={<TopBar title="Notebook" onLeave={() => goBackOr('/history')} />}
      footer={<LogButton />}
    >
      <FlatList
        data={visits}
        renderItem={({ item }) => <TimelineRow visit={item} />}
        ListHeaderComponent={
          <Text role="heading" variant="display" style={styles.title}>
            Your haircuts
          </Text>
        }
        ListEmptyComponent={visits ? NoVisits : Loading}
        onEndReached={() => visits?.length === limit && setLimit(limit + NEXT_PAGE)}
        onEndReachedThreshold={0.25}
        windowSize={5}
        contentContainerStyle={styles.list}
        {...bottomEdge}
      />
    </Screen>
  );
}

export const TimelineScreen = (): ReactNode => (
  <NotebookRoute>
    <Timeline />
  </NotebookRoute>
);

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.gutter },
  title: { marginBottom: space.lg },
});
