import { getDocumentAsync } from 'expo-document-picker';

import type * as phone from './pickFile';

export const pickFile: typeof phone.pickFile = async () =>
  (await getDocumentAsync({ base64: false })).assets?.[0];
