import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { radius, space } from '@/constants/theme';
import type { CardNote } from '@/engine/notebook/ownCard';

/** What he wrote himself, set apart from the card's own words. */
export function CardNotes({
  notes,
  inPicture,
}: {
  notes: CardNote[];
  inPicture?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  if (notes.length === 0) return null;
  return (
    <Column
      gap={inPicture ? 'sm' : 'md'}
      style={[styles.notes, inPicture && styles.inPicture, { backgroundColor: colors.accentWash }]}
    >
      {notes.map(({ title, text }) => (
        <Column key={title}>
          <Text allowFontScaling={!inPicture} variant={inPicture ? 'tiny' : 'label'} color="accent">
            {title}
          </Text>
          <Text allowFontScaling={!inPicture} variant={inPicture ? 'body' : 'heading'}>
            {text}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  notes: { padding: space.lg, borderRadius: radius.row },
  inPicture: { padding: space.md, borderRadius: radius.control },
});
