import { SHORT_BOXED } from '@/data/drawings/beards/shortBoxed';
import { BACKDROP, RIM } from '@/data/drawings/canvas';
import { FRONT_HEAD } from '@/data/drawings/frontHead';
import { NEUTRAL_CUT } from '@/data/drawings/haircuts/neutral';
import { QUIFF } from '@/data/drawings/haircuts/quiff';
import { SIDE_HEAD } from '@/data/drawings/sideHead';
import { WELCOME_SITTERS } from '@/data/drawings/sitters';
import { DIAL, NOTE_CARD, PADLOCK, PHONE, type WelcomePanel } from '@/data/drawings/welcome';

import { measuringLines } from './familyMarks';
import { dressed } from './hair';
import { placed, toMarks, type Mark } from './marks';
import { portrait } from './portrait';

export function welcomeMarks(panel: WelcomePanel): Mark[] {
  const { texture } = WELCOME_SITTERS[panel];
  switch (panel) {
    case 'measure':
      return [
        ...portrait({ head: FRONT_HEAD, hair: dressed(NEUTRAL_CUT, 'front', texture) }),
        ...toMarks([DIAL, ...measuringLines()]),
      ];
    case 'private':
      return [
        ...toMarks([BACKDROP, RIM, ...PHONE]),
        ...placed(
          portrait({
            head: FRONT_HEAD,
            hair: dressed(QUIFF, 'front', texture),
            beard: SHORT_BOXED.front,
          }),
          'translate(0 42) scale(0.38)',
        ),
        ...toMarks(PADLOCK),
      ];
    case 'honest':
      return [
        ...portrait({
          head: SIDE_HEAD,
          hair: dressed(QUIFF, 'side', texture),
          beard: SHORT_BOXED.side,
        }),
        ...placed(toMarks(NOTE_CARD), 'translate(-68 158) rotate(-9) scale(0.92)'),
      ];
  }
}
