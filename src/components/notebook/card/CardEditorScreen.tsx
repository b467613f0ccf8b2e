import { useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CardPortraits } from '@/components/guidance/styles/StylePortrait';
import { ListGroup } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useTheme } from '@/components/ui/theme';
import { TopBar } from '@/components/ui/TopBar';
import { useSize } from '@/components/ui/useSize';
import { space } from '@/constants/theme';
import { makeCard, PLAIN_HAIRCUT } from '@/engine/guidance/card/make';
import { sayCard } from '@/engine/guidance/card/sentence';
import { listFields } from '@/engine/notebook/cardFields';
import { findTextFault } from '@/engine/notebook/typing';
import { useHairProfile } from '@/state/guidance/hairProfile';
import { readUnits } from '@/state/guidance/units';
import {
  forgetCardDraft,
  saveCard,
  useCardDraft,
  useOwnCard,
  useOwnFamily,
} from '@/state/notebook/card';
import type { OwnCard } from '@/types/notebook';

import { FormLock } from '../FormLock';
import { NotebookRoute } from '../NotebookRoute';
import { SaveFooter } from '../SaveFooter';
import { FieldRow } from './FieldRow';

/** The most of the screen that the sentence takes before it scrolls. */
const SENTENCE_SHARE = 0.23;
/** No room for both the sentence and the keyboard. */
const SMALL_PHONE_HEIGHT = 700;

interface SentenceProps {
  text: string;
  maxHeight: number;
  ref: Ref<ScrollView>;
}

function Sentence({ text, maxHeight, ref }: SentenceProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      style={[styles.sentence, { maxHeight, borderColor: colors.brass }]}
    >
      <Text aria-live="polite" color={text ? 'text' : 'muted'}>
        {text ? `“${text}”` : 'Choose a haircut, a beard or both.'}
      </Text>
    </ScrollView>
  );
}

function CardEditor(): ReactNode {
  const wearer = { profile: useHairProfile(), familyId: useOwnFamily(), units: readUnits() };
  const [{ height }, onLayout] = useSize();
  const [isTyping, setTyping] = useState(false);
  const original = useOwnCard() ?? {
    order: { ...makeCard([], wearer.profile, null), haircut: PLAIN_HAIRCUT },
    ownLine: '',
  };
  const card = useCardDraft(({ draft }) => draft) ?? original;
  const change = (changes: Partial<OwnCard>): void =>
    useCardDraft.setState({ draft: { ...card, ...changes } });
  const sentence = sayCard(card.order, wearer.units);
  const sentenceView = useRef<ScrollView>(null);
  // Where the sentence does not fit, the part that he changed comes into view. The beard's is last.
  const changeOrder = (order: OwnCard['order'], group: number): void => {
    change({ order });
    if (group === 0) sentenceView.current?.scrollTo({ y: 0 });
    else sentenceView.current?.scrollToEnd();
  };

  const header = (
    <>
      <TopBar title="Edit your card" leave="Cancel" />
      {(!isTyping || height > SMALL_PHONE_HEIGHT) && (
        <Sentence ref={sentenceView} text={sentence} maxHeight={height * SENTENCE_SHARE} />
      )}
    </>
  );
  const footer = (
    <SaveFooter
      label="Save card"
      draft={card}
      original={original}
      onSave={() => saveCard(card)}
      onFinish={forgetCardDraft}
    />
  );
  return (
    <View style={styles.screen} onLayout={onLayout}>
      <Screen header={header} footer={footer}>
        <FormLock />
        {!!sentence && <CardPortraits card={card.order} familyId={wearer.familyId} />}
        {listFields(card.order, wearer).map((fields, group) => (
          <ListGroup key={group}>
            {fields.map((field) => (
              <FieldRow
                key={field.place}
                field={field}
                onChange={(order) => changeOrder(order, group)}
              />
            ))}
          </ListGroup>
        ))}
        <TextField
          label="In my words"
          placeholder="Mind the cowlick at the crown."
          hint="Optional. It appears on your card as you write it."
          multiline
          value={card.ownLine}
          error={findTextFault('ownLine', card.ownLine)}
          onChangeText={(ownLine) => change({ ownLine })}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
        />
      </Screen>
    </View>
  );
}

export const CardEditorScreen = (): ReactNode => (
  <NotebookRoute>
    <CardEditor />
  </NotebookRoute>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sentence: { flexGrow: 0, marginBottom: space.lg, paddingLeft: space.md, borderLeftWidth: 2 },
});
