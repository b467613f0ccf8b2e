import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/theme';
import { counting } from '@/data/phrases';
import { browseStyles, NO_FILTER, type StyleFilter } from '@/engine/guidance/browse';
import { useFace } from '@/state/guidance/guidance';
import { useHairProfile } from '@/state/guidance/hairProfile';
import type { StyleKind } from '@/types/guidance';

import { openHairProfile } from '../links';
import { ProRoute } from '../ProRoute';
import { Filters } from './Filters';
import { StyleRow } from './StyleRow';

const LONGEST_SEARCH = 60;

function Browse({ kind, scanId }: { kind: StyleKind; scanId?: string }): ReactNode {
  const face = useFace(scanId);
  const list = useRef<FlatList>(null);
  const [filter, setFilter] = useState<StyleFilter>({ ...NO_FILTER, kind });
  const styleIds = browseStyles(useDeferredValue(filter), face ?? null, useHairProfile());
  const change = (changes: Partial<StyleFilter>): void => {
    setFilter((before) => ({ ...before, ...changes }));
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const isSearching = filter.text.trim() !== '';

  const header = (
    <Column style={styles.header}>
      <TopBar
        title="All styles"
        action={
          <IconButton
            icon="options-outline"
            label="Hair profile"
            onPress={() => openHairProfile(filter.kind)}
          />
        }
      />
      <TextField
        label="Search by name"
        placeholder="Low taper, mullet, goatee"
        value={filter.text}
        onChangeText={(text) => change({ text })}
        maxLength={LONGEST_SEARCH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        clearButtonMode="while-editing"
      />
    </Column>
  );
  const empty = (
    <EmptyState
      drawing={<SceneDrawing scene="chair" size={120} />}
      title={isSearching ? 'No style by that name' : 'No style fits all of that'}
      message={
        isSearching
          ? 'Try a shorter name, or a word such as fade, fringe or stubble.'
          : 'Take a filter off to see more.'
      }
    >
      <Button label="Show every style" variant="secondary" onPress={() => change(NO_FILTER)} />
    </EmptyState>
  );
  return (
    <Screen header={header} scroll={false}>
      {face === undefined ? (
        <Loading />
      ) : (
        <FlatList
          ref={list}
          data={styleIds}
          keyExtractor={(id) => id}
          renderItem={({ item }) => (
            <StyleRow id={item} familyId={face?.familyId ?? null} scanId={scanId} />
          )}
          ListHeaderComponent={
            <Column gap="md">
              {!isSearching && <Filters filter={filter} onChange={change} />}
              <Text role="status" variant="eyebrow" color="muted">
                {counting(styleIds.length, 'style')}
                {!isSearching && face && styleIds.length > 1 && ', best for you first'}
              </Text>
            </Column>
          }
          ListEmptyComponent={empty}
          initialNumToRender={5}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

export function BrowseScreen(): ReactNode {
  const params = useLocalSearchParams();
  const kind = params.kind === 'beard' ? 'beard' : 'haircut';
  return (
    <ProRoute kind={kind}>
      <Browse key={kind} kind={kind} scanId={params.scanId?.toString()} />
    </ProRoute>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  list: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.xl },
});
