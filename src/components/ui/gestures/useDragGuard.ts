import { useState } from 'react';

export interface DragGuard {
  start: () => void;
  end: () => void;
  isDragging: () => boolean;
}

/** Letting go of a mouse after a drag also clicks, which must not count as a tap. */
export function useDragGuard(): DragGuard {
  return useState(() => {
    const drag = { isOn: false };
    return {
      start: () => void (drag.isOn = true),
      end: () => void setTimeout(() => (drag.isOn = false)),
      isDragging: () => drag.isOn,
    };
  })[0];
}
