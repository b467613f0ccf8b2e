import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { radius, space } from '@/constants/theme';

import { Draggable } from './Draggable';
import type { DragHandlers } from './gestures';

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

interface MoveHandleProps extends DragHandlers {
  title: string;
  position: number;
  count: number;
  onMove: (to: number) => void;
}

/** Drags its step. A tap, or a screen reader's actions, offer the same moves without dragging. */
export function MoveHandle({
  title,
  position,
  count,
  onMove,
  ...drag
}: MoveHandleProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const moves = movesFrom(position, count);

  const make = ({ to }: Move): void => {
    setIsChoosing(false);
    onMove(to);
    AccessibilityInfo.announceForAccessibility(`${title}, ${to + 1} of ${count}`);
  };
  return (
    <>
      <Draggable
        {...drag}
        axis="Y"
        label={`Reorder ${title}`}
        disabled={count === 1}
        accessibilityActions={moves.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moves.filter(({ label }) => label === nativeEvent.actionName).forEach(make)
        }
        onPress={() => setIsChoosing(true)}
        style={[styles.handle, count === 1 && styles.idle]}
      >
        <Icon name="reorder-two-outline" size={24} color="muted" />
      </Draggable>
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
    </>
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
