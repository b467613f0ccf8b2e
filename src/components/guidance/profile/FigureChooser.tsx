import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StyleDrawing } from '@/components/drawings/StyleDrawing';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import { HAIR_INKS, SKIN_INKS } from '@/data/drawings/inks';
import { capitalize } from '@/data/phrases';
import { answerQuestion, useHairProfile } from '@/state/guidance/hairProfile';
import { HAIR_COLORS, SKIN_TONES, type Figure } from '@/types/figure';

import { Question } from './Question';

export const FIGURE_QUESTION = {
  title: 'Who should we draw?',
  hint: 'A figure like you. It changes only the drawings.',
};

const PARTS = {
  skinTone: {
    title: 'Skin',
    options: SKIN_TONES.map((value) => ({ value, color: SKIN_INKS[value].skin })),
  },
  hairColor: {
    title: 'Hair',
    options: HAIR_COLORS.map((value) => ({ value, color: HAIR_INKS[value].hair })),
  },
};

const nameOption = (part: keyof Figure, value: string): string =>
  capitalize(`${value} ${PARTS[part].title.toLowerCase()}`);

function Swatches({ part }: { part: keyof Figure }): ReactNode {
  const { colors } = useTheme();
  const chosen = useHairProfile()[part];
  const { title, options } = PARTS[part];
  return (
    <Column>
      <Text variant="label" color="secondary">
        {chosen ? nameOption(part, chosen) : title}
      </Text>
      <Row justify="space-between" role="radiogroup" aria-label={title} style={styles.swatches}>
        {options.map(({ value, color }) => (
          <Touchable
            key={value}
            role="radio"
            label={nameOption(part, value)}
            aria-checked={value === chosen}
            onPress={() => answerQuestion({ [part]: value })}
            style={[styles.ring, { borderColor: value === chosen ? colors.accent : colors.card }]}
          >
            <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.edge }]} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

/** The one-tap form, for the questions above the list. */
export function FigureFaces(): ReactNode {
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={FIGURE_QUESTION.title}>
      {SKIN_TONES.map((skinTone) => (
        <Touchable
          key={skinTone}
          role="radio"
          label={nameOption('skinTone', skinTone)}
          aria-checked={false}
          onPress={() => answerQuestion({ skinTone })}
          style={styles.face}
        >
          <StyleDrawing familyId="oval" view="front" figure={{ skinTone }} size={72} />
        </Touchable>
      ))}
    </Row>
  );
}

export function FigureChooser(): ReactNode {
  const { skinTone, hairColor } = useHairProfile();
  const clear = {
    label: 'Clear',
    onPress: () => answerQuestion({ skinTone: null, hairColor: null }),
  };
  return (
    <Question {...FIGURE_QUESTION} action={skinTone || hairColor ? clear : null}>
      <Row justify="center" gap="md">
        <StyleDrawing familyId="oval" view="front" size={104} label="Your figure" />
        <StyleDrawing familyId="oval" view="side" size={104} />
      </Row>
      <Swatches part="skinTone" />
      <Swatches part="hairColor" />
    </Question>
  );
}

const styles = StyleSheet.create({
  // Six thumb-sized targets take a little more than a small phone's card holds.
  swatches: { marginHorizontal: -9 },
  ring: { padding: 3, borderWidth: 2, borderRadius: radius.pill },
  swatch: { flex: 1, borderWidth: StyleSheet.hairlineWidth, borderRadius: radius.pill },
  face: { flexGrow: 1, flexBasis: '30%', alignItems: 'center' },
});
