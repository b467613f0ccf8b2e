import { loadAsync } from 'expo-font';

import { faces } from './faces';

export const loadFonts = (): Promise<void> => loadAsync(faces);
