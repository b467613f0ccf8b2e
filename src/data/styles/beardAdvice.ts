import type { FamilyId } from '@/types/family';
import type { Advice, Pitfall } from '@/types/style';

export const beardAdvice: Record<FamilyId, Advice> = {
  oval: {
    aim: 'Follow the jaw at one length. It needs no reshaping.',
    avoid: [
      {
        name: 'A long, pointed beard',
        reason: 'It pulls an even face long and narrow.',
        silhouette: 'pointedChin',
      },
      {
        name: 'A big, squared-off beard',
        reason: 'It makes the lower half heavier than the upper.',
        silhouette: 'boxyBeard',
      },
    ],
  },
  round: {
    aim: 'Keep the cheeks short and let the chin run longer.',
    avoid: [
      {
        name: 'A rounded full beard',
        reason: 'It redraws the same curve, one size larger.',
        silhouette: 'roundedBeard',
      },
      {
        name: 'Bushy sideburns and cheeks',
        reason: 'They widen the face at its fullest point.',
        silhouette: 'jawBulk',
      },
    ],
  },
  square: {
    aim: 'Stay close at the jaw’s corners, and round the chin.',
    avoid: [
      {
        name: 'A wide, boxy beard',
        reason: 'It turns a strong jaw into a heavy one.',
        silhouette: 'boxyBeard',
      },
      {
        name: 'A sharp point at the chin',
        reason: 'It adds a third corner that fights the two you have.',
        silhouette: 'pointedChin',
      },
    ],
  },
  rectangle: {
    aim: 'Keep the cheeks fuller and the chin short. A mustache helps.',
    avoid: [
      {
        name: 'A long goatee',
        reason: 'It draws a vertical line down a face that is already long.',
        silhouette: 'narrowGoatee',
      },
      {
        name: 'Length below the chin',
        reason: 'Every inch of it reads as more face.',
        silhouette: 'longBeard',
      },
    ],
  },
  diamond: {
    aim: 'Fill out the chin, and keep the cheeks trim.',
    avoid: [
      {
        name: 'A pointed chin',
        reason: 'It sharpens the taper that a beard could be filling.',
        silhouette: 'pointedChin',
      },
      {
        name: 'Full, rounded cheeks',
        reason: 'They add to your cheekbones, which are the widest part already.',
        silhouette: 'roundedBeard',
      },
    ],
  },
  heart: {
    aim: 'Add weight along the jaw and across the chin.',
    avoid: [
      {
        name: 'A narrow goatee',
        reason: 'It marks how slim the chin is and leaves the jaw bare.',
        silhouette: 'narrowGoatee',
      },
      {
        name: 'A beard trimmed to a point',
        reason: 'It carries the taper of your face even farther.',
        silhouette: 'pointedChin',
      },
    ],
  },
  triangle: {
    aim: 'Keep the jaw close, and put any weight in the mustache.',
    avoid: [
      {
        name: 'Bulk at the jaw’s corners',
        reason: 'It widens what is already your widest line.',
        silhouette: 'jawBulk',
      },
      {
        name: 'A long full beard',
        reason: 'It drags all the weight to the bottom of the face.',
        silhouette: 'longBeard',
      },
    ],
  },
};

export const sparseBeardPitfall: Pitfall = {
  name: 'Long hair on thin cheeks',
  reason: 'The dense parts outgrow the rest, so the gaps show more.',
};

export const beardLines = {
  cheek:
    'Picture a line from the bottom of your sideburn to the corner of your mouth. Clear only what grows above it.',
  neck: 'Lay two fingers above your Adam’s apple. From there, curve up behind each corner of the jaw, and clear what grows below.',
};
