import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScanPhoto } from '@/components/result/ScanPhoto';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { spokenLabel } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { scanTitle } from '@/data/families';
import { scanMoment } from '@/state/result/moment';
import type { ScanSummary } from '@/types/scanRecord';

interface Tick {
  isTicked: boolean;
  onPress: () => void;
}

interface TickCardProps extends Tick {
  title: string;
  detail: string;
  picture?: ReactNode;
}

export function TickCard({ title, detail, picture, isTicked, onPress }: TickCardProps): ReactNode {
  return (
    <TouchableCard
      role="checkbox"
      aria-checked={isTicked}
      label={spokenLabel({ title, detail })}
      onPress={onPress}
      style={styles.card}
    >
      {picture}
      <Column fill>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Column>
      <Icon
        name={isTicked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isTicked ? 'accent' : 'edge'}
      />
    </TouchableCard>
  );
}

export function ScanChoice({ scan, ...tick }: Tick & { scan: ScanSummary }): ReactNode {
  return (
    <TickCard
      title={scanMoment(scan)}
      detail={scanTitle(scan)}
      picture={<ScanPhoto imagePath={scan.frontImagePath} style={styles.photo} />}
      {...tick}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  photo: { width: TOUCH_TARGET, aspectRatio: 1 },
});
