import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/theme';
import { hairQuestions, TOPICS_OF, type HairTopic } from '@/data/styles/hairQuestions';
import { changeHairProfile, useHairProfile } from '@/state/guidance/hairProfile';
import { reportFailure } from '@/state/toast';

function Question({ topic }: { topic: HairTopic }): ReactNode {
  const chosen = useHairProfile()[topic];
  const { title, hint, answers } = hairQuestions[topic];
  const choose = (value: typeof chosen): void =>
    reportFailure(
      changeHairProfile({ [topic]: value === chosen ? null : value }),
      'Your answer could not be saved.',
    );
  return (
    <Column gap="sm">
      <Column>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </Column>
      <Row wrap gap="sm" role="radiogroup" aria-label={title}>
        {answers.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === chosen}
            style={styles.answer}
            onPress={() => choose(value)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function HairProfileScreen(): ReactNode {
  return (
    <Screen header={<TopBar title="Your hair" />} footer={<Button label="Done" onPress={goBack} />}>
      <Column gap="xs">
        <Text role="heading" variant="display">
          Hair profile
        </Text>
        <Text color="secondary">
          Your answers choose your styles and stay on this device. Skip any, or tap one again to
          clear it.
        </Text>
      </Column>
      {[...TOPICS_OF.haircut, ...TOPICS_OF.beard].map((topic) => (
        <Question key={topic} topic={topic} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1, paddingHorizontal: space.sm } });
