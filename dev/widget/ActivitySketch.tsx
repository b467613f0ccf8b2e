import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import type { RunActivity } from '@/types/widget';

import { Bar, Line, Paper } from './Sketch';

/** The live activity's Lock Screen layout, which the expanded Dynamic Island shares. */
export function ActivitySketch({ done, total, title, detail }: RunActivity): ReactNode {
  return (
    <Paper label={`Guided run, ${done} of ${total} done. ${title}. ${detail}.`} style={styles.card}>
      <Column gap="sm">
        <View>
          <Row justify="space-between">
            <Line variant="eyebrow" color="accent">
              Routine
            </Line>
            <Line variant="heading" color="accent">{`${done}/${total}`}</Line>
          </Row>
          <Line variant="title">{title}</Line>
          <Line variant="caption" color="secondary">
            {detail}
          </Line>
        </View>
        <Bar done={done} total={total} />
      </Column>
    </Paper>
  );
}

const styles = StyleSheet.create({ card: { maxWidth: 350 } });
