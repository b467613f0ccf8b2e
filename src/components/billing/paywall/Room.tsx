import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Layout';
import { useSize } from '@/components/ui/useSize';

/** The height of all that must be in view with the offers, the drawing and checklist aside. */
const OFFERS_HEIGHT = 628;
const CHECKLIST_HEIGHT = 80;
const SMALLEST_DRAWING = 88;
const LARGEST_SHARE_OF_WIDTH = 0.4;

interface Spare {
  /** How large the hero's drawing can be. Null on a short screen. */
  drawing: number | null;
  fitsChecklist: boolean;
}

const SpareRoom = createContext<Spare>({ drawing: null, fitsChecklist: false });

/** What else fits with every plan in view. */
export const useSpareRoom = (): Spare => use(SpareRoom);

export function Room({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [measured, onLayout] = useSize();
  const frame = useSafeAreaFrame();
  const { width, height } = measured.height > 0 ? measured : frame;
  const { fontScale } = useWindowDimensions();
  const spare = height - top - bottom - OFFERS_HEIGHT * Math.max(fontScale, 1);
  const fitsChecklist = spare >= SMALLEST_DRAWING + CHECKLIST_HEIGHT;
  const size = Math.min(
    spare - (fitsChecklist ? CHECKLIST_HEIGHT : 0),
    width * LARGEST_SHARE_OF_WIDTH,
  );
  const drawing = size < SMALLEST_DRAWING ? null : size;
  return (
    <Column fill onLayout={onLayout}>
      <SpareRoom value={{ drawing, fitsChecklist }}>{children}</SpareRoom>
    </Column>
  );
}
