import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { hairQuestions } from '@/data/styles/hairQuestions';
import { topicsFor } from '@/engine/guidance/profile';
import { skipQuestions, useHairProfile, useSkippedQuestions } from '@/state/guidance/hairProfile';
import type { StyleKind } from '@/types/guidance';

import { HairProfileRow } from '../HairProfileRow';
import { openHairProfile } from '../links';
import { Answers } from './Answers';
import { FIGURE_QUESTION, FigureFaces } from './FigureChooser';
import { Question } from './Question';

/** Asks one question at a time above the list, then folds into a row of his answers. */
export function ProfilePrompt({ kind }: { kind: StyleKind }): ReactNode {
  const profile = useHairProfile();
  const skipped = useSkippedQuestions();
  const topics = [
    ...topicsFor(kind, profile),
    ...(kind === 'haircut' ? (['skinTone'] as const) : []),
  ];
  const open = topics.filter((topic) => !profile[topic] && !skipped.includes(topic));
  const [topic] = open;
  if (!topic)
    return (
      <ListGroup>
        <HairProfileRow kind={kind} />
      </ListGroup>
    );

  const { title, hint } = topic === 'skinTone' ? FIGURE_QUESTION : hairQuestions[topic];
  const done = topics.length - open.length;
  return (
    <Card style={styles.card}>
      <FadeIn key={topic}>
        <Question
          title={title}
          hint={hint}
          action={{ label: 'Skip', onPress: () => skipQuestions([topic]) }}
        >
          {topic === 'skinTone' ? <FigureFaces /> : <Answers topic={topic} />}
        </Question>
      </FadeIn>
      <Row wrap justify="flex-end" style={styles.foot}>
        <Text role="status" variant="caption" color="muted" style={styles.count}>
          {done + 1} of {topics.length}
        </Text>
        {done > 0 && (
          <Button
            label="Edit"
            aria-label="Edit your answers"
            variant="quiet"
            compact
            onPress={() => openHairProfile(kind)}
          />
        )}
        {open.length > 1 && (
          <Button
            label={done > 0 ? 'Skip the rest' : 'Skip all'}
            variant="quiet"
            compact
            onPress={() => skipQuestions(open)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  foot: { marginRight: -space.md, marginBottom: -space.lg },
  count: { flexGrow: 1 },
});
