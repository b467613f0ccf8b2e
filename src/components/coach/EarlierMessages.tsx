import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { loadNextPage, useThread } from '@/state/coach/thread';

/** Stands where the messages that are not read yet will be. */
export function EarlierMessages(): ReactNode {
  const { hasEarlier, loadFault } = useThread();
  if (!loadFault) return hasEarlier && <Loading label="Loading messages" />;
  return (
    <View style={{ padding: space.gutter }}>
      <Notice
        tone="bad"
        message={loadFault}
        action={{ label: 'Try again', onPress: loadNextPage }}
      />
    </View>
  );
}
