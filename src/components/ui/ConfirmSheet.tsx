import type { ReactNode } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { closeTopSheet } from './sheets/openSheets';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Shows what the question is about, above the message. */
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const confirm = (): void => {
    closeTopSheet();
    onConfirm();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={confirmLabel} variant="danger" onPress={confirm} />
          <Button label={cancelLabel} variant="quiet" onPress={onClose} />
        </>
      }
    >
      {children}
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}
