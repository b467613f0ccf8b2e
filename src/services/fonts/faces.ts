import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';

import { serif } from '@/constants/theme';

export const faces = {
  [serif.upright]: Newsreader_500Medium,
  [serif.italic]: Newsreader_400Regular_Italic,
};
