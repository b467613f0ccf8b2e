import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import type { WidgetCard } from '@/types/widget';

import { Bar, Line, Paper } from './Sketch';

interface WidgetSketchProps {
  card: WidgetCard;
  isWide?: boolean;
}

function Progress({ card }: WidgetSketchProps): ReactNode {
  return (
    <Column justify="space-between" style={styles.main}>
      <View>
        <Line variant="eyebrow" color="accent">
          Today
        </Line>
        <Line variant="display">{`${card.done}/${card.total}`}</Line>
        <Bar done={card.done} total={card.total} />
      </View>
      <View>
        <Line variant="strong" numberOfLines={2}>
          {card.title}
        </Line>
        <Line variant="caption" color="secondary">
          {card.detail}
        </Line>
      </View>
    </Column>
  );
}

function StepList({ card }: WidgetSketchProps): ReactNode {
  return (
    <Column gap="sm" style={styles.list}>
      {card.steps.map(({ title, isDone }, place) => (
        <Row key={place} gap="sm">
          <Icon
            name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
            color={isDone ? 'good' : 'edge'}
            size={21}
          />
          <Line fill color={isDone ? 'secondary' : 'text'}>
            {title}
          </Line>
        </Row>
      ))}
    </Column>
  );
}

function Emblem({ size }: { size: number }): ReactNode {
  return (
    <Image source={require('../../assets/emblem.png')} style={{ width: size, height: size }} />
  );
}

function Message({ card, isWide }: WidgetSketchProps): ReactNode {
  return (
    <Column justify="space-between" style={styles.main}>
      {isWide ? (
        <Line variant="eyebrow" color="accent">
          Chairnote
        </Line>
      ) : (
        <Emblem size={44} />
      )}
      <View>
        <Line variant={isWide ? 'title' : 'heading'} numberOfLines={2}>
          {card.title}
        </Line>
        <Line variant="caption" color="secondary" numberOfLines={3}>
          {card.detail}
        </Line>
      </View>
    </Column>
  );
}

/** The layout of the SwiftUI and Android widgets, redrawn where a browser can show it. */
export function WidgetSketch({ card, isWide }: WidgetSketchProps): ReactNode {
  const hasSteps = card.total > 0;
  return (
    <Paper label={card.summary} style={isWide ? styles.wide : styles.small}>
      <Row gap="xl" style={styles.content}>
        {hasSteps ? <Progress card={card} /> : <Message card={card} isWide={isWide} />}
        {isWide && (hasSteps ? <StepList card={card} /> : <Emblem size={104} />)}
      </Row>
    </Paper>
  );
}

const styles = StyleSheet.create({
  small: { width: 164, minHeight: 164 },
  wide: { maxWidth: 350, minHeight: 164 },
  content: { flexGrow: 1 },
  main: { flex: 4, alignSelf: 'stretch' },
  list: { flex: 5 },
});
