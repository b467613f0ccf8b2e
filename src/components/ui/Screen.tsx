import { createContext, use, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/theme';

import { Column } from './Layout';
import { AboveKeyboard, KeyboardPage } from './moving/keyboardViews';
import { useTheme } from './theme';
import { useBottomEdge } from './useBottomEdge';

/** True inside the tabs, whose bar already keeps content clear of the home bar. */
export const AboveTabBar = createContext(false);

/** The Screen's own scroll view, for a drag that has to scroll it. */
export const ScrollingPage = createContext<ScrollView | null>(null);

interface ScreenProps {
  /** Stays in view above the content: a TopBar, or a ScreenTitle over a list. */
  header?: ReactNode;
  /** Scrolls with the content, edge to edge: a Hero. */
  hero?: ReactNode;
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  /** Off for a screen that brings its own list, which then sets its own gutter. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  hero,
  footer,
  scroll = true,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isInTabs = use(AboveTabBar);
  const bottom = isInTabs ? 0 : insets.bottom;
  const contentBottom = footer ? 0 : bottom;
  const [isScrolled, setScrolled] = useState(false);
  const bottomEdge = useBottomEdge();
  const [page, setPage] = useState<ScrollView | null>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(scrollRef, () => page, [page]);

  const dock = footer && (
    <Column
      gap="xs"
      style={[styles.footer, { backgroundColor: colors.page, paddingBottom: bottom + space.md }]}
    >
      {footer}
    </Column>
  );
  const scrolling: ScrollViewProps = {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0),
    contentContainerStyle: styles.grow,
    ...(!!footer && bottomEdge),
    children: (
      <>
        {hero}
        <View
          style={[
            styles.content,
            !!hero && styles.belowHero,
            { paddingBottom: contentBottom + space.xl },
          ]}
        >
          <ScrollingPage value={page}>{children}</ScrollingPage>
        </View>
      </>
    ),
  };
  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <View
        style={[
          styles.header,
          { paddingTop: insets.top },
          !!hero && { backgroundColor: colors.heroTop },
        ]}
      >
        {header}
        {scroll && isScrolled && !!header && (
          <View style={[styles.edge, { backgroundColor: colors.hairline }]} />
        )}
      </View>
      {/* A riding footer rises by the keyboard's whole height, which over the tab bar is too far. */}
      {scroll && !(isInTabs && footer) ? (
        <KeyboardPage ref={setPage} footer={dock} homeBar={bottom} {...scrolling} />
      ) : (
        <AboveKeyboard style={styles.screen}>
          {scroll ? (
            <ScrollView ref={setPage} {...scrolling} />
          ) : (
            <View style={[styles.screen, { paddingBottom: contentBottom }]}>{children}</View>
          )}
          {dock}
        </AboveKeyboard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  grow: { flexGrow: 1 },
  header: { paddingHorizontal: space.gutter },
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.gutter, gap: space.xl },
  belowHero: { paddingTop: space.xl },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
