import { Fragment, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import type { Exchange } from '@/types/coachMessage';

import { AddStep } from './AddStep';
import { AnswerLink } from './AnswerLink';
import { AnswerStyles } from './AnswerStyles';
import { Bubble } from './Bubble';
import { Contacts } from './Contacts';

/** A helpline's number must not break across lines. */
const withWholeNumbers = (text: string): string => text.replace(/(\d) (?=\d)/g, '$1\u00A0');

/** Says where an answer came from, when the question went to Cloud. */
function Source({ question, answer }: Exchange): ReactNode {
  if (answer.mode === 'cloud') return <Badge icon="cloud-outline" label="AI answer from Cloud" />;
  return question.status === 'failed' ? (
    <Badge
      tone="caution"
      icon="cloud-offline-outline"
      label="Cloud unavailable, answered locally"
    />
  ) : (
    <Badge icon="phone-portrait-outline" label="Answered on this device" />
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
      {question.mode === 'cloud' && (
        <Row>
          <Source {...exchange} />
        </Row>
      )}
      {answer.text.split(/\n\s*\n/).map((paragraph, index) => (
        <Fragment key={index}>
          <Text selectable>{withWholeNumbers(paragraph)}</Text>
          {answer.urgency && <Contacts words={paragraph} isFirst={index === 0} />}
        </Fragment>
      ))}
      {answer.step && <AddStep {...answer.step} />}
      {answer.styleIds.length > 0 && <AnswerStyles ids={answer.styleIds} />}
      {answer.link && <AnswerLink link={answer.link} />}
    </Bubble>
  );
}
