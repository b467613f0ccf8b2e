import type { ReactNode } from 'react';
import { create } from 'zustand';

import type { SchemeName } from '@/constants/theme';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  /** For news that he must see: a link does not close it, and it opens again over the next screen. */
  outlastsScreen?: boolean;
  children: ReactNode;
}

export interface OpenSheet extends SheetProps {
  id: string;
  scheme: SchemeName;
}

/** The mounted sheets, oldest first. The router's sheet route shows the last. */
export const useOpenSheets = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

export const hasSheet = (): boolean => useOpenSheets.getState().sheets.length > 0;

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

// These do not wait for React, so the very next line navigates from the screen beneath.

export function closeTopSheet(): void {
  const sheet = useOpenSheets.getState().sheets.at(-1);
  if (!sheet) return;
  removeSheet(sheet.id);
  sheet.onClose();
}

export function closeSheets(): void {
  const { sheets } = useOpenSheets.getState();
  if (sheets.length === 0) return;
  useOpenSheets.setState({ sheets: [] });
  for (const { outlastsScreen, onClose } of sheets) if (!outlastsScreen) onClose();
}
