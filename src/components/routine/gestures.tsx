import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable, type TouchableProps } from '@/components/ui/Touchable';

export { GestureHandlerRootView } from 'react-native-gesture-handler';

/** Less than a scroll needs, so a drag on a handle wins over the page. */
const VERTICAL_START = 4;
const SIDEWAYS_START = 14;

export interface DragHandlers {
  onDrag: (distance: number) => void;
  /** The distance is zero when the system took the touch away. */
  onDrop: (distance: number) => void;
}

export interface DraggableProps extends TouchableProps, DragHandlers {
  axis: 'X' | 'Y';
}

export function PanTouchable({
  axis,
  onDrag,
  onDrop,
  onPress,
  ...rest
}: DraggableProps): ReactNode {
  const [isDragging, setIsDragging] = useState(false);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(!rest.disabled)
    .onStart(() => setIsDragging(true))
    .onUpdate((event) => onDrag(event[`translation${axis}`]))
    .onEnd((event, isReleased) => {
      onDrop(isReleased ? event[`translation${axis}`] : 0);
      // Letting go of a mouse also clicks, which must not count as a tap.
      setTimeout(() => setIsDragging(false));
    });
  if (axis === 'Y') pan.activeOffsetY([-VERTICAL_START, VERTICAL_START]);
  else pan.activeOffsetX(-SIDEWAYS_START).failOffsetY([-SIDEWAYS_START, SIDEWAYS_START]);

  return (
    <GestureDetector gesture={pan} touchAction={axis === 'X' ? 'pan-y' : 'none'}>
      <View collapsable={false}>
        <Touchable onPress={() => isDragging || onPress()} {...rest} />
      </View>
    </GestureDetector>
  );
}
