import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';

import { useRestore } from './useRestore';

export function RestoreButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return <Button {...useRestore()} variant="quiet" compact style={style} />;
}
