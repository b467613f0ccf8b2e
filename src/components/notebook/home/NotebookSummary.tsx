import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardName } from '@/components/guidance/styles/CardName';
import { CardPortrait } from '@/components/guidance/styles/StylePortrait';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { summarizeCard } from '@/engine/guidance/card/rows';
import { nameCard } from '@/engine/guidance/card/sentence';
import { useAccess } from '@/state/access';
import { readUnits } from '@/state/guidance/units';
import { useGrowth, useOwnCard, useOwnFamily } from '@/state/notebook/card';
import { useNextCut } from '@/state/notebook/notebook';
import type { BarberCard } from '@/types/barberCard';

import { GrowthBar } from '../card/GrowthBar';
import { openNewVisit, openOwnCard } from '../links';
import { LogButton } from '../LogButton';
import { CardInvitation } from './CardInvitation';
import { NextCutRow } from './NextCutRow';

function CardRow({ order }: { order: BarberCard }): ReactNode {
  const name = nameCard(order);
  const lengths = summarizeCard(order, readUnits());
  return (
    <Touchable
      label={`Your card: ${[name, ...lengths].join(', ')}`}
      onPress={openOwnCard}
      style={styles.card}
    >
      <Column style={styles.portrait}>
        <CardPortrait card={order} familyId={useOwnFamily()} />
      </Column>
      <Column fill>
        <Row>
          <Text variant="eyebrow" color="accent" fill>
            Your card
          </Text>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
        <CardName variant="heading" name={name} />
        <Text variant="caption" color="muted">
          {lengths.map((length) => length.replaceAll(' ', '\u00A0')).join(' · ')}
        </Text>
      </Column>
    </Touchable>
  );
}

/** His card, when the next cut is due, and the way to log one. */
export function NotebookSummary(): ReactNode {
  const canEdit = useAccess('editNotebook');
  const card = useOwnCard();
  const nextCut = useNextCut();
  const growth = useGrowth();
  return (
    <ListGroup>
      {card ? <CardRow order={card.order} /> : <CardInvitation />}
      {growth && (
        <Column style={styles.growth}>
          <GrowthBar growth={growth} />
        </Column>
      )}
      {nextCut && <NextCutRow nextCut={nextCut} />}
      {nextCut && <LogButton variant="quiet" />}
      {!nextCut && canEdit && (
        <ListRow
          icon="cut-outline"
          title="Log a haircut"
          detail="Then see when your next cut is due"
          onPress={openNewVisit}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.lg,
  },
  portrait: { width: '27%' },
  growth: { padding: space.lg, paddingTop: space.md },
});
