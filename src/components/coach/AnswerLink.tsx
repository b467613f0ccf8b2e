import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useLatestGuidance } from '@/state/guidance/guidance';
import { useScans } from '@/state/scan/library';
import type { CoachLink } from '@/types/coach';

const labels: Record<CoachLink, string> = {
  haircut: 'See your haircuts',
  beard: 'See your beard styles',
  skin: 'See your skin notes',
  color: 'See your colors',
  result: 'See your result',
  routine: 'Open your routine',
  hairProfile: 'Open your hair profile',
  scan: 'Start a scan',
  card: 'Open your card',
  history: 'Open History',
};

const screens: Partial<Record<CoachLink, Href>> = {
  routine: '/routine',
  hairProfile: '/hair-profile',
  scan: '/scan',
  card: '/card',
  history: '/history',
};

/** Guidance belongs to a scan. Without one, the way there is to scan. */
function destinationOf(link: CoachLink, scanId: string | undefined): { label: string; href: Href } {
  const screen = screens[link];
  if (screen) return { label: labels[link], href: screen };
  if (!scanId) return destinationOf('scan', scanId);
  const params = link === 'result' ? { scanId } : { scanId, tab: link };
  return { label: labels[link], href: { pathname: '/result/[scanId]', params } };
}

export function AnswerLink({ link }: { link: CoachLink }): ReactNode {
  const { colors } = useTheme();
  const latestId = useScans(({ latest }) => latest?.id);
  const guidance = useLatestGuidance();
  const scanId = (link === 'skin' || link === 'color' ? guidance?.[link].scanId : null) ?? latestId;
  const { label, href } = destinationOf(link, scanId);
  return (
    <Touchable
      label={label}
      onPress={() => router.navigate(href)}
      style={[styles.link, { borderColor: colors.hairline }]}
    >
      <Text variant="strong" color="accent">
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    borderTopWidth: 1,
    paddingVertical: space.md,
    // The touch target takes the place of the bubble's own padding.
    marginBottom: -space.md,
  },
});
