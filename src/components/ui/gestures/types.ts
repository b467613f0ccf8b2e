import type { ReactNode } from 'react';

import type { TouchableProps } from '../Touchable';

export interface Titled {
  id: string;
  title: string;
}

export interface ReorderableListProps<Item extends Titled> {
  items: Item[];
  /** The row places the handle, or leaves it out while the order is locked. */
  renderRow: (item: Item, handle: ReactNode) => ReactNode;
  /** If this fails, the row goes back and a message says why. */
  onMove: (id: string, to: number) => Promise<unknown>;
}

export interface SwipeRowProps extends TouchableProps {
  /** The row slides back at once, so this can ask first. */
  onDelete: () => void;
}
