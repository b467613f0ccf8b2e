import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { radius, space } from '@/constants/theme';
import { describeOccasion, nameVisit } from '@/engine/notebook/ownCard';
import type { Visit } from '@/types/notebook';

import { openVisit } from '../links';
import { AgainBadge, describeAgain } from './AgainBadge';
import { DeleteVisitSheet } from './DeleteVisitSheet';
import { PhotoStrip } from './VisitPhoto';

/** A visit beside its stretch of the timeline. Rows are stacked with no gap, so the line joins up. */
export const TimelineRow = memo(function TimelineRow({ visit }: { visit: Visit }): ReactNode {
  const { colors } = useTheme();
  const [isDeleting, setDeleting] = useState(false);
  const [name, occasion] = [nameVisit(visit), describeOccasion(visit)];
  const note = visit.nextTime && `Next time: ${visit.nextTime}`;
  return (
    <Row gap="md" align="stretch">
      <Column align="center" gap="xs">
        <View style={[styles.dot, { backgroundColor: colors.brass }]} />
        <View style={[styles.line, { backgroundColor: colors.hairline }]} />
      </Column>
      <Column fill gap="sm" style={styles.entry}>
        <Text aria-hidden variant="label" color="secondary">
          {occasion}
        </Text>
        <SwipeRow
          label={[name, describeAgain(visit), note, occasion].filter(Boolean).join(', ')}
          onPress={() => openVisit(visit.id)}
          onDelete={() => setDeleting(true)}
        >
          <Card style={styles.card}>
            <Row gap="sm">
              <Row wrap fill gap="xs" justify="space-between">
                <Text variant="heading">{name}</Text>
                <AgainBadge visit={visit} />
              </Row>
              <Icon name="chevron-forward" size={18} color="muted" />
            </Row>
            <PhotoStrip paths={visit.photos} />
            {!!note && (
              <Text variant="caption" color="muted" numberOfLines={2}>
                {note}
              </Text>
            )}
          </Card>
        </SwipeRow>
      </Column>
      {isDeleting && <DeleteVisitSheet visit={visit} onClose={() => setDeleting(false)} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, marginTop: space.xs, borderRadius: radius.pill },
  line: { flex: 1, width: 2 },
  entry: { paddingBottom: space.lg },
  card: { gap: space.sm, padding: space.md },
});
