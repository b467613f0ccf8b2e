import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';

import { Badge } from './Badge';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

/** A card of rows with a hairline between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && { borderTopWidth: 1, borderColor: colors.hairline }}>{row}</View>
      ))}
    </Card>
  );
}

interface RowContent {
  icon?: IconName;
  title: string;
  detail?: string;
  tone?: 'accent' | 'bad';
}

export const spokenLabel = ({ title, detail }: RowContent): string =>
  detail ? `${title}: ${detail}` : title;

function RowLabel({ icon, title, detail, tone = 'accent' }: RowContent): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: colors[`${tone}Wash`] }]}>
          <Icon name={icon} size={18} color={tone} />
        </View>
      )}
      <Column fill>
        <Text variant="strong" color={tone === 'bad' ? 'bad' : 'text'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContent {
  onPress?: () => void;
  /** Shown at the end, in place of the chevron. */
  accessory?: ReactNode;
  /** The row leads to something that needs Pro. */
  locked?: boolean;
  disabled?: boolean;
}

export function ListRow({
  onPress,
  accessory,
  locked,
  disabled,
  ...content
}: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowLabel {...content} />
        {accessory}
      </View>
    );
  }
  const mark = locked ? <Badge label="Pro" icon="lock-closed" /> : accessory;
  return (
    <Touchable
      label={locked ? `${spokenLabel(content)} (Pro)` : spokenLabel(content)}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <RowLabel {...content} />
      {mark ?? <Icon name="chevron-forward" size={18} color="muted" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so the track is only drawn: a native one would be a second control. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const track = value
    ? ({
        backgroundColor: colors.accent,
        borderColor: colors.accent,
        alignItems: 'flex-end',
      } as const)
    : { backgroundColor: colors.inset, borderColor: colors.edge };
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={spokenLabel(content)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel {...content} />
      <View style={[styles.track, track, disabled && styles.disabled]}>
        <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.edge }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0 },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  iconTile: { padding: space.sm, borderRadius: 10 },
  track: { width: 50, padding: 3, borderWidth: 1, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
  disabled: { opacity: 0.45 },
});
