import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_SHADOW, radius, space } from '@/constants/theme';
import type { Product } from '@/types/billing';

import { PLAN_NAMES } from '../planWords';
import { useSpareRoom } from './Room';

interface PlanRowProps {
  product: Product;
  badge: string | null;
  isSelected: boolean;
  /** The plan that he already has. */
  isHeld: boolean;
  isBusy: boolean;
  onSelect: () => void;
}

export function PlanRow({
  product,
  badge,
  isSelected,
  isHeld,
  isBusy,
  onSelect,
}: PlanRowProps): ReactNode {
  const { colors } = useTheme();
  const isShort = useSpareRoom().drawing === null;
  const name = PLAN_NAMES[product.id];
  const cadence = product.period ? `a ${product.period}` : 'once';
  const mark = isSelected ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[name, badge, `${product.priceText} ${cadence}`].filter(Boolean).join(', ')}
      disabled={isHeld || isBusy}
      onPress={onSelect}
      style={[
        styles.row,
        isShort && styles.short,
        {
          backgroundColor: isHeld ? colors.page : colors.card,
          borderColor: isSelected ? colors.accent : colors.hairline,
        },
        isSelected && styles.selected,
      ]}
    >
      <Icon
        name={isHeld ? 'ribbon-outline' : mark}
        size={24}
        color={isSelected ? 'accent' : 'edge'}
      />
      <Row fill wrap style={styles.name}>
        <Text variant="control">{name}</Text>
        {badge !== null && <Badge label={badge} tone={isHeld ? 'accent' : 'good'} />}
      </Row>
      <Column align="flex-end" style={styles.price}>
        <Text variant="heading" align="right">
          {product.priceText}
        </Text>
        <Text variant="caption" color="muted">
          {cadence}
        </Text>
      </Column>
    </Touchable>
  );
}

/** Holds a row's place while the prices load. */
export function BlankPlanRow(): ReactNode {
  const { colors } = useTheme();
  const filler = [styles.filler, { backgroundColor: colors.inset }];
  return (
    <View style={[styles.row, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
      <Icon name="ellipse" size={24} color="inset" />
      <Row fill justify="space-between">
        <View style={[filler, { width: '36%' }]} />
        <View style={[filler, { width: '20%' }]} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.row,
  },
  short: { minHeight: 56 },
  selected: { boxShadow: CARD_SHADOW },
  name: { columnGap: space.sm },
  price: { maxWidth: '50%' },
  filler: { height: space.lg, borderRadius: radius.pill },
});
