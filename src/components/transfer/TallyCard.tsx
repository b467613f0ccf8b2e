import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Tally } from '@/engine/transfer/tally';

export function TallyCard({ title, tally }: { title: string; tally: Tally }): ReactNode {
  return (
    <Section minor title={title}>
      <ListGroup>
        {tally.map(({ count, noun }) => (
          <Row key={noun} accessible align="baseline" gap="md" style={styles.row}>
            <Text variant="heading" color="accent" align="right" style={styles.count}>
              {count.toLocaleString('en-US')}
            </Text>
            <Text fill>{noun}</Text>
          </Row>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.sm, paddingVertical: space.sm },
  count: { minWidth: space.hero },
});
