import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { hairQuestions } from '@/data/styles/hairQuestions';
import { topicsFor } from '@/engine/guidance/profile';
import { answerQuestion, useHairProfile } from '@/state/guidance/hairProfile';
import type { StyleKind } from '@/types/guidance';

import { Answers } from './Answers';
import { FigureChooser } from './FigureChooser';
import { Question } from './Question';

function Questions({ kind }: { kind: StyleKind }): ReactNode {
  const profile = useHairProfile();
  return (
    <Section minor title={kind === 'haircut' ? 'Your hair' : 'Your beard'}>
      {topicsFor(kind, profile).map((topic) => {
        const { title, hint } = hairQuestions[topic];
        const clear = { label: 'Clear', onPress: () => answerQuestion({ [topic]: null }) };
        return (
          <Card key={topic}>
            <Question title={title} hint={hint} action={profile[topic] && clear}>
              <Answers topic={topic} />
            </Question>
          </Card>
        );
      })}
    </Section>
  );
}

export function HairProfileScreen(): ReactNode {
  const { kind } = useLocalSearchParams();
  const kinds: StyleKind[] = kind === 'beard' ? ['beard', 'haircut'] : ['haircut', 'beard'];
  return (
    <Screen header={<TopBar />} footer={<Button label="Done" onPress={goBack} />}>
      <Column gap="xs">
        <Text role="heading" variant="display">
          Hair profile
        </Text>
        <Text color="secondary">
          Your answers choose your styles and stay on this device. Skip any that you like.
        </Text>
      </Column>
      {kinds.map((asked) => (
        <Questions key={asked} kind={asked} />
      ))}
      <Section minor title="Your figure">
        <Card>
          <FigureChooser />
        </Card>
      </Section>
    </Screen>
  );
}
