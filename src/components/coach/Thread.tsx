import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { useTheme } from '@/components/ui/theme';
import { space } from '@/constants/theme';
import { keyboard } from '@/components/ui/hardwareKeyboard/keyboard';
import { loadNextPage } from '@/state/coach/thread';
import type { Exchange } from '@/types/coachMessage';

import { AnswerBubble } from './AnswerBubble';
import { QuestionBubble } from './Bubble';
import { DayMark } from './DayMark';
import { EarlierMessages } from './EarlierMessages';
import { Suggestions } from './Suggestions';

interface ThreadProps {
  /** Newest first. */
  exchanges: Exchange[];
  canAsk: boolean;
}

export function Thread({ exchanges, canAsk }: ThreadProps): ReactNode {
  const { colors } = useTheme();
  const list = useRef<FlatList<Exchange>>(null);
  const listHeight = useRef(Infinity);
  const [newestHeight, setNewestHeight] = useState(0);
  const [newest] = exchanges;

  // A long answer is shown from its start, not its end.
  useEffect(() => {
    const offset = Math.max(0, newestHeight - listHeight.current);
    list.current?.scrollToOffset({ offset, animated: false });
  }, [newest, newestHeight]);

  return (
    <FlatList
      ref={list}
      inverted
      {...keyboard.invertedListProps}
      role="log"
      aria-label="Conversation"
      tabIndex={0}
      data={exchanges}
      keyExtractor={({ question }) => question.id}
      initialNumToRender={4}
      windowSize={7}
      onEndReached={loadNextPage}
      ListFooterComponent={EarlierMessages}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => (listHeight.current = nativeEvent.layout.height)}
      style={[styles.list, { borderColor: colors.hairline }]}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <Column
          gap="md"
          style={styles.exchange}
          onLayout={({ nativeEvent }) =>
            item === newest && setNewestHeight(nativeEvent.layout.height)
          }
        >
          <DayMark
            createdAt={item.question.createdAt}
            previous={exchanges[index + 1]?.question.createdAt}
          />
          <QuestionBubble text={item.question.text} />
          <AnswerBubble exchange={item} />
          {item === newest && canAsk && <FollowUps exchange={item} />}
        </Column>
      )}
    />
  );
}

function FollowUps({ exchange: { answer } }: { exchange: Exchange }): ReactNode {
  if (answer.status === 'pending' || answer.followUps.length === 0) return null;
  return (
    <Column style={styles.followUps}>
      <Section minor title="Ask next">
        <Suggestions questions={answer.followUps} />
      </Section>
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { borderTopWidth: 1, borderBottomWidth: 1 },
  // The list is upside down, so this holds a short conversation at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  exchange: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  followUps: { paddingTop: space.sm },
});
