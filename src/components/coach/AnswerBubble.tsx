import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import type { Exchange } from '@/types/coachMessage';

import { AnswerLink } from './AnswerLink';
import { Bubble } from './Bubble';

/** Says where an answer came from, when the question went to Cloud. */
function Source({ hasFailed }: { hasFailed: boolean }): ReactNode {
  return (
    <Row>
      {hasFailed ? (
        <Badge
          tone="caution"
          icon="cloud-offline-outline"
          label="Cloud unavailable, answered locally"
        />
      ) : (
        <Badge icon="cloud-outline" label="AI answer from Cloud" />
      )}
    </Row>
  );
}

export function AnswerBubble({ exchange }: { exchange: Exchange }): ReactNode {
  const { colors } = useTheme();
  const { question, answer } = exchange;
  if (answer.status === 'pending') {
    return (
      <Bubble from="coach" fill="card" edge="hairline">
        <Row gap="md">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text color="muted">Asking Cloud…</Text>
        </Row>
      </Bubble>
    );
  }
  return (
    <Bubble
      from="coach"
      fill={answer.urgency ? 'cautionWash' : 'card'}
      edge={answer.urgency ? 'caution' : 'hairline'}
    >
      {question.mode === 'cloud' && <Source hasFailed={question.status === 'failed'} />}
      {answer.text.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
      {answer.link && <AnswerLink link={answer.link} />}
    </Bubble>
  );
}
