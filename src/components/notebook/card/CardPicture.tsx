import type { ComponentProps, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardPortrait, CardPortraits } from '@/components/guidance/styles/StylePortrait';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { space } from '@/constants/theme';
import { listCard } from '@/engine/guidance/card/rows';
import { nameCard, sayParts } from '@/engine/guidance/card/sentence';
import type { CardNote } from '@/engine/notebook/ownCard';
import { readUnits } from '@/state/guidance/units';
import type { BarberCard } from '@/types/barberCard';
import type { FamilyId } from '@/types/family';

import { VisitPhoto } from '../visits/VisitPhoto';
import { CardNotes } from './CardNotes';

export interface CardContent {
  order: BarberCard;
  familyId: FamilyId | null;
  notes: CardNote[];
  photos: string[];
}

// Someone else reads the picture, so it does not follow this phone's text size.
const PictureText = (text: ComponentProps<typeof Text>): ReactNode => (
  <Text allowFontScaling={false} {...text} />
);

/** His photos take the drawings' place. */
function Likeness({ order, familyId, photos }: Omit<CardContent, 'notes'>): ReactNode {
  if (photos.length === 0) return <CardPortraits card={order} familyId={familyId} />;
  return (
    <Row gap="sm">
      {photos.map((path) => (
        <Column key={path} fill>
          <VisitPhoto path={path} />
        </Column>
      ))}
      {photos.length < 3 && (
        <Column fill>
          <CardPortrait card={order} familyId={familyId} />
        </Column>
      )}
    </Row>
  );
}

/** The card, short enough to be read whole in a chat. */
export function CardPicture({
  order,
  familyId,
  notes,
  photos,
  ref,
}: CardContent & { ref: Ref<View> }): ReactNode {
  const { colors } = useTheme();
  const units = readUnits();
  const rows = listCard(order, units).flatMap((section) => section.rows);
  return (
    <View ref={ref} collapsable={false} style={[styles.picture, { backgroundColor: colors.card }]}>
      <Column>
        <PictureText variant="eyebrow" color="accent">
          Chairnote
        </PictureText>
        <PictureText variant="title">{nameCard(order)}</PictureText>
      </Column>
      <Likeness order={order} familyId={familyId} photos={photos} />
      {sayParts(order, units).map((part) => (
        <PictureText key={part}>“{part}”</PictureText>
      ))}
      <CardNotes notes={notes} inPicture />
      <Row wrap align="flex-start" style={[styles.lengths, { borderColor: colors.brass }]}>
        {rows.map(
          ({ place, measures }) =>
            measures && (
              <Column key={place} style={styles.length}>
                <PictureText variant="tiny" color="accent">
                  {place}
                </PictureText>
                <PictureText variant="heading">{measures[0]}</PictureText>
              </Column>
            ),
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: space.md, padding: space.lg },
  lengths: { rowGap: space.sm, paddingTop: space.md, borderTopWidth: 1 },
  length: { minWidth: '33%', paddingRight: space.xs },
});
