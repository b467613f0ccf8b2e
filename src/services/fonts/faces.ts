import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';

import { serif } from '@/constants/theme';

export const faces = {
  [serif.upright]: Newsreader_500Medium,
  [serif.italic]: require('../../../assets/quote-italic.ttf'),
};
