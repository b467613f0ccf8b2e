import { useEffect, useId, useLayoutEffect } from 'react';

import { putSheet, removeSheet, useOpenSheets, type SheetProps } from './sheets/openSheets';
import { useTheme } from './theme';

/** A bottom sheet, open for as long as it is mounted. Its content is drawn by the sheet route. */
export function Sheet(props: SheetProps): null {
  const id = useId();
  const { scheme } = useTheme();
  // Renders again, and so puts itself back, when a link has cleared the sheets.
  useOpenSheets(({ sheets }) => props.outlastsScreen && sheets.some((open) => open.id === id));
  // React runs these in an order that matters: a sheet that takes another's place arrives before
  // that one goes, so the route stays up, and the last goes before the router follows a link.
  useLayoutEffect(() => putSheet({ ...props, id, scheme }));
  useEffect(() => () => removeSheet(id), [id]);
  return null;
}
