import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/List';
import { hairQuestions, TOPICS_OF } from '@/data/styles/hairQuestions';
import { useHairProfile } from '@/state/guidance/hairProfile';

import { openHairProfile } from './links';

export function HairProfileRow(): ReactNode {
  const profile = useHairProfile();
  const summary = [...TOPICS_OF.haircut, ...TOPICS_OF.beard]
    .flatMap(
      (topic) =>
        hairQuestions[topic].answers.find(({ value }) => value === profile[topic])?.summary ?? [],
    )
    .join(', ');
  return (
    <ListRow
      icon="options-outline"
      title="Hair profile"
      detail={
        summary.replace(/^./, (first) => first.toUpperCase()) ||
        'A few taps to fit the styles to your hair'
      }
      onPress={openHairProfile}
    />
  );
}
