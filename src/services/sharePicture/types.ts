import type { View } from 'react-native';

/** Draws a view as a PNG, and says how it left: through the share sheet, or as a download. */
export type SharePicture = (view: View, fileName: string) => Promise<'shared' | 'downloaded'>;
