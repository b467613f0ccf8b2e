import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { modeOf } from '@/state/coach/cloud';
import { useSettings } from '@/state/settings';
import type { CoachMode } from '@/types/coachMessage';

import { useCloudSwitch } from './useCloudSwitch';

const choices: { mode: CoachMode; label: string; icon: IconName }[] = [
  { mode: 'local', label: 'Local', icon: 'phone-portrait-outline' },
  { mode: 'cloud', label: 'Cloud', icon: 'cloud-outline' },
];

export function ModeChip(): ReactNode {
  const { colors } = useTheme();
  const current = useSettings(modeOf);
  const { switchCloud, consentSheet } = useCloudSwitch();
  return (
    <>
      <Row
        role="radiogroup"
        aria-label="Coach mode"
        style={[styles.chip, { backgroundColor: colors.inset }]}
      >
        {choices.map(({ mode, label, icon }) => {
          const isCurrent = mode === current;
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-checked={isCurrent}
              label={label}
              onPress={() => isCurrent || switchCloud(mode === 'cloud')}
              style={[
                styles.choice,
                isCurrent && styles.current,
                isCurrent && { backgroundColor: colors.accent, borderColor: colors.inset },
              ]}
            >
              {isCurrent && <Icon name={icon} size={14} color="onAccent" />}
              {/* It shares a line with the title, so it grows less than other text. */}
              <Text
                variant="label"
                color={isCurrent ? 'onAccent' : 'secondary'}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {consentSheet}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radius.pill },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.pill,
    paddingHorizontal: space.md,
  },
  current: { borderWidth: space.xs, paddingHorizontal: space.sm + 2 },
});
