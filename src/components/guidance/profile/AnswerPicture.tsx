import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { StyleDrawing } from '@/components/drawings/StyleDrawing';
import { useTheme } from '@/components/ui/theme';
import type { HairTopic } from '@/data/styles/hairQuestions';

export function AnswerPicture({
  size,
}: {
  topic: HairTopic;
  value: string;
  size: number;
}): ReactNode {
  const { colors } = useTheme();
  return <StyleDrawing familyId="oval" view="front" size={size} />;
}
