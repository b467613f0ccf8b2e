import type { FamilyId } from '@/types/family';
import type { Advice, Pitfall } from '@/types/style';

export const haircutAdvice: Record<FamilyId, Advice> = {
  oval: {
    aim: 'Keep the balance: moderate length, with the forehead mostly clear.',
    avoid: [
      {
        name: 'A heavy, full fringe',
        reason: 'It hides the top third of your face and makes the rest look rounder.',
        silhouette: 'heavyFringe',
      },
      {
        name: 'A very tall, squared-off top',
        reason: 'That much height stretches an oval into a long face.',
        silhouette: 'boxyTop',
      },
    ],
  },
  round: {
    aim: 'Add height and corners, and keep the sides flat.',
    avoid: [
      {
        name: 'Width at the sides',
        reason: 'Hair over the ears adds to the widest part of your face.',
        silhouette: 'wideSides',
      },
      {
        name: 'A long, heavy fringe',
        reason: 'It takes away length, which is what you want more of.',
        silhouette: 'heavyFringe',
      },
      {
        name: 'A middle part',
        reason: 'Its two arcs repeat the curve of your cheeks.',
        silhouette: 'centerPart',
      },
    ],
  },
  square: {
    aim: 'Go short to show the jaw, or add soft texture to ease it.',
    avoid: [
      {
        name: 'A blunt fringe',
        reason: 'A second straight line above the jaw closes your face into a box.',
        silhouette: 'bluntFringe',
      },
      {
        name: 'A flat middle part',
        reason: 'It hangs in straight lines and widens the whole outline.',
        silhouette: 'centerPart',
      },
    ],
  },
  rectangle: {
    aim: 'Add no length: keep the top low and leave hair at the sides.',
    avoid: [
      {
        name: 'A tall top on skin sides',
        reason: 'Height above and nothing beside it stretches the face twice over.',
        silhouette: 'tallOnTight',
      },
      {
        name: 'Hair slicked straight back',
        reason: 'It bares the full length of your face and flattens the sides.',
        silhouette: 'sweptFlat',
      },
    ],
  },
  diamond: {
    aim: 'Add width at the forehead, and stay soft around the ears.',
    avoid: [
      {
        name: 'Very tight sides',
        reason: 'Bare temples leave your cheekbones and ears standing out alone.',
        silhouette: 'tightSides',
      },
      {
        name: 'Hair slicked flat',
        reason: 'It narrows the top of the head, where you want fullness.',
        silhouette: 'sweptFlat',
      },
    ],
  },
  heart: {
    aim: 'Keep the top soft and low, and let some hair cross the forehead.',
    avoid: [
      {
        name: 'A big top on tight sides',
        reason: 'It piles weight on the widest part and sharpens the taper below.',
        silhouette: 'tallOnTight',
      },
      {
        name: 'Hair slicked straight back',
        reason: 'It shows the whole width of your forehead, corner to corner.',
        silhouette: 'sweptFlat',
      },
    ],
  },
  triangle: {
    aim: 'Build volume on top and width at the temples, to match the jaw.',
    avoid: [
      {
        name: 'A high fade',
        reason: 'It strips the temples, so the head narrows to a peak above the jaw.',
        silhouette: 'highFade',
      },
      {
        name: 'Length that ends at the jaw',
        reason: 'It adds width where you already have the most.',
        silhouette: 'jawBulk',
      },
      {
        name: 'Hair pulled flat to the head',
        reason: 'It takes away the volume that balances your jaw.',
        silhouette: 'sweptFlat',
      },
    ],
  },
};

/** Takes the place of the family's advice, which is about hair that he does not have. */
export const baldAdvice: Advice = {
  aim: 'Keep what you have close and even. With a bare top, your beard does the shaping.',
  avoid: [
    { name: 'A comb-over', reason: 'Long strands draw the eye to exactly what they cover.' },
    {
      name: 'Grown-out sides',
      reason: 'Past half an inch they stand out, and the top looks barer.',
    },
  ],
};

export const recedingPitfall: Pitfall = {
  name: 'Growing it long to cover the corners',
  reason: 'Long hair splits where it is thinnest. Shorter, broken texture hides more.',
};
