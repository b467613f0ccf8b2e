import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { captureFolder } from '../photos/folders';
import type { SharePicture } from './types';

export const sharePicture: SharePicture = async (view, fileName) => {
  // The other app may read it after the sheet has closed, so the next launch deletes it.
  const file = new File(captureFolder(), fileName);
  file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  return 'shared';
};
