import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { hairQuestions, TOP_TODAY, type HairTopic } from '@/data/styles/hairQuestions';
import { measureLength } from '@/engine/guidance/lengths';
import { answerQuestion, useHairProfile } from '@/state/guidance/hairProfile';
import { readUnits } from '@/state/guidance/units';

import { AnswerPicture } from './AnswerPicture';

function measureAnswer(topic: HairTopic, value: string): string | null {
  const lengths: Partial<Record<string, number>> = topic === 'length' ? TOP_TODAY : {};
  const mm = lengths[value];
  return mm ? measureLength([{ mm }], readUnits())[0] : null;
}

/** A tap only ever chooses, so that a double tap cannot take the answer back. */
export function Answers({ topic }: { topic: HairTopic }): ReactNode {
  const { colors } = useTheme();
  const chosen = useHairProfile()[topic];
  const { title, answers } = hairQuestions[topic];
  const inRow = answers.length > 4 ? 3 : answers.length;
  return (
    <Row wrap gap="xs" align="stretch" role="radiogroup" aria-label={title}>
      {answers.map(({ value, label }) => {
        const isChosen = value === chosen;
        const measure = measureAnswer(topic, value);
        return (
          <Touchable
            key={value}
            role="radio"
            label={measure ? `${label}, about ${measure}` : label}
            aria-checked={isChosen}
            onPress={() => answerQuestion({ [topic]: value })}
            style={[
              styles.answer,
              { minWidth: `${100 / inRow - 2}%` },
              isChosen
                ? { borderColor: colors.accent, backgroundColor: colors.accentWash }
                : { borderColor: colors.hairline },
            ]}
          >
            <AnswerPicture topic={topic} value={value} size={answers.length > 3 ? 52 : 64} />
            <Column>
              <Text variant="label" align="center">
                {label}
              </Text>
              {measure && (
                <Text variant="caption" color="secondary" align="center">
                  {measure}
                </Text>
              )}
            </Column>
            {isChosen && (
              <View style={[styles.tick, { backgroundColor: colors.accent }]}>
                <Icon name="checkmark" size={14} color="onAccent" />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  tick: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: 2,
    borderRadius: radius.pill,
  },
});
