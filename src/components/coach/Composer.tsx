import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, View, type TextInputKeyPressEvent } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useFieldInk } from '@/components/ui/useFieldInk';
import { radius, space, typeScale } from '@/constants/theme';
import { checkQuestion, QUESTION_LIMIT, questionLength } from '@/engine/coach/question';
import { askCoach, editDraft, useComposer } from '@/state/coach/ask';

const COUNTER_FROM = QUESTION_LIMIT - 100;
const PLACEHOLDER = 'Ask the Coach';

const send = (): Promise<void> => askCoach(useComposer.getState().draft);

/** A browser ignores `submitBehavior`, and only its events have these two fields. */
function sendOnEnter(event: TextInputKeyPressEvent): void {
  const { key, shiftKey, isComposing }: Partial<KeyboardEvent> = event.nativeEvent;
  if (key !== 'Enter' || shiftKey !== false || isComposing) return;
  event.preventDefault();
  void send();
}

export function Composer(): ReactNode {
  const { colors, scheme } = useTheme();
  const { draft, fault, isAsking } = useComposer();
  const check = checkQuestion(draft);
  const length = questionLength(draft);
  const isTooLong = !check.ok && check.fault === 'tooLong';
  const problem = isTooLong ? check.message : fault;
  const ink = useFieldInk(isTooLong);
  useAnnouncement(problem);
  return (
    <>
      {(problem || length >= COUNTER_FROM) && (
        <Row gap="md" align="flex-end" justify="flex-end" style={styles.notes}>
          {problem && (
            <Text role="alert" variant="caption" color="bad" fill>
              {problem}
            </Text>
          )}
          {length >= COUNTER_FROM && (
            <Text variant="label" color={isTooLong ? 'bad' : 'muted'}>
              {length}/{QUESTION_LIMIT}
            </Text>
          )}
        </Row>
      )}
      <Row gap="sm" align="flex-end">
        <View style={styles.field}>
          {/* An unseen copy gives the field its height: a browser's own does not follow its text. */}
          <Text aria-hidden variant="field" style={[styles.words, styles.unseen]}>
            {`${draft.slice(0, QUESTION_LIMIT) || PLACEHOLDER} `}
          </Text>
          <TextInput
            multiline
            aria-label="Your question"
            placeholder={PLACEHOLDER}
            value={draft}
            onChangeText={editDraft}
            enterKeyHint="send"
            submitBehavior="blurAndSubmit"
            onSubmitEditing={send}
            onKeyPress={sendOnEnter}
            keyboardAppearance={scheme}
            placeholderTextColor={colors.muted}
            maxFontSizeMultiplier={2}
            style={[StyleSheet.absoluteFill, styles.words, { color: colors.text }, ink]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          color="onAccent"
          fill="accent"
          disabled={!check.ok || isAsking}
          onPress={() => {
            // On a small phone the keyboard would hide the answer.
            Keyboard.dismiss();
            void send();
          }}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: space.xs, paddingBottom: space.xs },
  field: { flex: 1 },
  words: {
    ...typeScale.field,
    lineHeight: typeScale.body.lineHeight,
    borderWidth: 1,
    borderRadius: radius.feature,
    paddingHorizontal: space.lg,
    // One line makes a field as tall as the button. iOS needs the two sides named.
    paddingTop: 10,
    paddingBottom: 10,
  },
  unseen: { opacity: 0, maxHeight: 132, overflow: 'hidden' },
});
