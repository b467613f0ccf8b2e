import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import type { SheetProps } from './openSheets';

/** Keeps the focus inside the sheet, and closes it on Escape. */
export function Dialog({ title, onClose, children }: SheetProps): ReactNode {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
