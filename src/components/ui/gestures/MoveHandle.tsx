import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { radius, space } from '@/constants/theme';

import { Icon, type IconName } from '../Icon';
import { ListGroup, ListRow } from '../List';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

interface Move {
  label: string;
  icon: IconName;
  to: number;
}

function movesFrom(position: number, count: number): Move[] {
  const moves: (Move | false)[] = [
    position > 1 && { label: 'Move to top', icon: 'caret-up', to: 0 },
    position > 0 && { label: 'Move up', icon: 'arrow-up', to: position - 1 },
    position < count - 1 && { label: 'Move down', icon: 'arrow-down', to: position + 1 },
    position < count - 2 && { label: 'Move to bottom', icon: 'caret-down', to: count - 1 },
  ];
  return moves.filter((move) => move !== false);
}

/** On a phone the drag takes the touch from the button. A browser clicks it all the same. */
const DRAG_TAKES_TAPS = process.env.EXPO_OS !== 'web';

interface MoveHandleProps {
  title: string;
  position: number;
  count: number;
  isDragging: () => boolean;
  onMove: (to: number) => void;
}

/** Drags its row. A tap, or a screen reader's actions, offer the same moves without dragging. */
export function MoveHandle({
  title,
  position,
  count,
  isDragging,
  onMove,
}: MoveHandleProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const moves = movesFrom(position, count);
  const isAlone = count === 1;

  const choose = (): void => setIsChoosing(!isAlone && !isDragging());
  const make = ({ to }: Move): void => {
    setIsChoosing(false);
    onMove(to);
    AccessibilityInfo.announceForAccessibility(`${title}, ${to + 1} of ${count}`);
  };
  return (
    <Sortable.Handle mode={isAlone ? 'non-draggable' : 'draggable'}>
      <Sortable.Touchable onTap={DRAG_TAKES_TAPS ? choose : undefined}>
        <Touchable
          label={`Reorder ${title}`}
          disabled={isAlone}
          accessibilityActions={moves.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            moves.filter(({ label }) => label === nativeEvent.actionName).forEach(make)
          }
          onPress={choose}
          style={[styles.handle, isAlone && styles.idle]}
        >
          <Icon name="reorder-two-outline" size={24} color="muted" />
        </Touchable>
      </Sortable.Touchable>
      {isChoosing && (
        <Sheet title={title} onClose={() => setIsChoosing(false)}>
          <ListGroup>
            {moves.map((move) => (
              <ListRow
                key={move.label}
                icon={move.icon}
                title={move.label}
                accessory={false}
                onPress={() => make(move)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: space.xs,
    borderRadius: radius.pill,
  },
  idle: { opacity: 0.35 },
});
