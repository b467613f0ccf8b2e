import type { ReactNode } from 'react';
import { create } from 'zustand';

import type { SchemeName } from '@/constants/theme';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export interface OpenSheet extends SheetProps {
  id: string;
  scheme: SchemeName;
}

/** The mounted sheets, oldest first. The router's sheet route shows the last. */
export const useOpenSheets = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

export function putSheet(sheet: OpenSheet): void {
  useOpenSheets.setState(({ sheets }) => ({
    sheets: sheets.some(({ id }) => id === sheet.id)
      ? sheets.map((open) => (open.id === sheet.id ? sheet : open))
      : [...sheets, sheet],
  }));
}

export function removeSheet(id: string): void {
  useOpenSheets.setState(({ sheets }) => ({ sheets: sheets.filter((open) => open.id !== id) }));
}

function close({ id, onClose }: OpenSheet): void {
  removeSheet(id);
  onClose();
}

/** These do not wait for React, so the very next line navigates from the screen beneath. */
export const closeSheets = (): void => useOpenSheets.getState().sheets.forEach(close);
export const closeTopSheet = (): void => useOpenSheets.getState().sheets.slice(-1).forEach(close);
