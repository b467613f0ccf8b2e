import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Layout';
import { useSize } from '@/components/ui/useSize';

/** The height of all that must be in view with the offers, the drawing aside. */
const OFFERS_HEIGHT = 662;
const SMALLEST_DRAWING = 88;
const LARGEST_SHARE_OF_WIDTH = 0.4;

const DrawingRoom = createContext<number | null>(null);

/** How large the hero's drawing can be with every plan in view. Null on a short screen. */
export const useDrawingRoom = (): number | null => use(DrawingRoom);

export function Room({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [measured, onLayout] = useSize();
  const frame = useSafeAreaFrame();
  const { width, height } = measured.height > 0 ? measured : frame;
  const { fontScale } = useWindowDimensions();
  const spare = height - top - bottom - OFFERS_HEIGHT * Math.max(fontScale, 1);
  const size = Math.min(spare, width * LARGEST_SHARE_OF_WIDTH);
  return (
    <Column fill onLayout={onLayout}>
      <DrawingRoom value={size < SMALLEST_DRAWING ? null : size}>{children}</DrawingRoom>
    </Column>
  );
}
