import type { IconName } from '@/components/ui/Icon';
import type { GuidanceKind } from '@/types/guidance';

export const KINDS: Record<GuidanceKind, { title: string; offer: string; icon: IconName }> = {
  haircut: {
    title: 'Haircut',
    offer: 'Cuts for your hair, with the words for your barber',
    icon: 'cut-outline',
  },
  beard: {
    title: 'Beard',
    offer: 'Shapes and lengths, and where to draw the lines',
    icon: 'person-outline',
  },
  skin: {
    title: 'Skin appearance',
    offer: 'Shine and evenness, with steps for your routine',
    icon: 'water-outline',
  },
  color: {
    title: 'Colors',
    offer: 'Your undertone, and twelve colors to wear',
    icon: 'color-palette-outline',
  },
};
