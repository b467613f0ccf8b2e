import type { TopicGroup } from '@/types/coach';
import type { FamilyId } from '@/types/family';
import { FADE_ADVICE } from '../familyAdvice';
import { forFace, say } from '../sentences';

interface NamedCut {
  name: string;
  /** The words that name it, as one slot of a phrase. */
  words: string;
  suits: string;
  tips: Partial<Record<FamilyId, string>>;
  order: string;
}

const ON_ITS_CARD = 'Open it from Haircut: its card has the exact words for the barber.';

const NAMED_CUTS: readonly NamedCut[] = [
  {
    name: 'a fade',
    words: 'fade/taper/skinfade',
    suits:
      'Some fade suits nearly everyone, if you can get back to the barber every 2 to 3 weeks. For a first try, start from a number 1 instead of skin. A taper is the subtler version, and lasts longer.',
    tips: FADE_ADVICE,
    order:
      'Give the height, the shortest length and the top: “A mid fade, from a number 1 (3 mm) at the bottom, with 2 inches (5 cm) left on top.” Say “from skin” to have it start bare, and bring a photo. It stays sharp for 2 to 3 weeks.',
  },
  {
    name: 'a buzz cut',
    words: 'buzz',
    suits:
      'A buzz cut shows your head and jaw as they are, and is kind to thinning hair. Start at a number 4 (13 mm), since you can always go shorter.',
    tips: {
      oval: 'it is a safe choice.',
      square: 'it is a classic.',
      round: 'keep the top two guards longer than the sides.',
      rectangle: 'keep one length all over.',
      diamond: 'keep the sides off the skin.',
      heart: 'add stubble to balance it.',
      triangle: 'leave length at the temples.',
    },
    order: ON_ITS_CARD,
  },
  {
    name: 'a crew cut',
    words: 'crew/ivy/military',
    suits:
      'A crew cut is short, a little longer at the front, and suits most hair, a receding hairline included. With enough length to part, it is an Ivy League.',
    tips: {
      square: 'it is a classic.',
      round: 'lift the front and keep the sides tight.',
      rectangle: 'keep the front low and the sides fuller.',
    },
    order: ON_ITS_CARD,
  },
  {
    name: 'a textured crop',
    words: 'crop/caesar/edgar',
    suits:
      'A textured or French crop is short, choppy and worn forward. It suits straight and wavy hair, softens a receding hairline and takes a minute to style.',
    tips: {
      rectangle: 'its fringe is a real help.',
      round: 'ask for lift on top and a higher fade.',
      square: 'keep the fringe broken, not blunt.',
    },
    order: ON_ITS_CARD,
  },
  {
    name: 'a fringe',
    words: 'fringe',
    suits:
      'A fringe shortens the face and covers the forehead. It needs fair density at the front, and a trim about every 4 weeks.',
    tips: {
      rectangle: 'it is one of the best choices.',
      diamond: 'a textured one adds useful width.',
      heart: 'wear it soft and to the side.',
      oval: 'keep it light.',
      round: 'sweep it at an angle.',
      square: 'keep it broken, not blunt.',
    },
    order: ON_ITS_CARD,
  },
  {
    name: 'a quiff',
    words: 'quiff',
    suits:
      'A quiff lifts the front up and loosely back, so it adds height. It needs 3 to 4 inches (8 to 10 cm) at the front and a few minutes with a dryer.',
    tips: {
      oval: 'it works well.',
      round: 'it is one of the best choices.',
      rectangle: 'keep it low, with fuller sides.',
      heart: 'keep it small.',
    },
    order: ON_ITS_CARD,
  },
  {
    name: 'a pompadour',
    words: 'pompadour',
    suits:
      'A pompadour is taller and smoother than a quiff. It wants medium or thick hair, a full hairline and about ten minutes each morning.',
    tips: {
      round: 'its height works in your favor.',
      rectangle: 'it adds length, so a side part is safer.',
      heart: 'a side sweep is easier to balance.',
    },
    order: ON_ITS_CARD,
  },
  {
    name: 'a side part',
    words: 'sidepart',
    suits:
      'A side part suits most faces and any occasion. It works best in straight or wavy hair with about 3 inches (8 cm) on top.',
    tips: {
      round: 'add some lift at the front.',
      square: 'it is a classic.',
      rectangle: 'keep it flat, with fuller sides.',
    },
    order: ON_ITS_CARD,
  },
  {
    name: 'curtains',
    words: 'curtains/flow',
    suits:
      'Curtains, a middle part or a longer flow need 4 to 6 inches (10 to 15 cm) of straight or wavy hair and a full hairline.',
    tips: {
      diamond: 'they soften the cheekbones.',
      heart: 'they narrow the forehead nicely.',
      rectangle: 'they add useful width.',
      round: 'part them off center.',
    },
    order: ON_ITS_CARD,
  },
  {
    name: 'a slick back',
    words: 'slick',
    suits:
      'A slick back shows the whole hairline, and needs about 5 inches (13 cm) of straight or wavy hair on top.',
    tips: {
      round: 'keep some height in it.',
      diamond: 'leave length at the sides.',
      triangle: 'keep the sides full.',
    },
    order: ON_ITS_CARD,
  },
  {
    name: 'an undercut',
    words: 'undercut',
    suits:
      'An undercut sets a long top over short sides with no blend. It is bold, handles thick hair well, and is slow to grow out.',
    tips: {
      round: 'the short sides help.',
      rectangle: 'tapered sides are a better choice.',
      diamond: 'tapered sides are a better choice.',
      heart: 'tapered sides are a better choice.',
      triangle: 'fuller sides are a better choice.',
    },
    order:
      'Say: “An undercut, with a number 2 (6 mm) all around the back and sides, disconnected from about 4 inches (10 cm) on top.” The sides need redoing every 3 weeks.',
  },
  {
    name: 'a mullet or mohawk',
    words: 'mullet/mohawk/wolf',
    suits:
      'A modern mullet, wolf cut or faux hawk looks best with some wave or curl. Start with a soft version, which is easy to cut back to something plainer.',
    tips: {
      round: 'the short sides help.',
      rectangle: 'add a fringe and keep the top low.',
      triangle: 'leave weight at the temples.',
    },
    order:
      'Say: “A modern mullet, with 2 to 3 textured inches on top, a burst fade around the ears and the back left to the collar.” For a mohawk, say how wide a strip to keep. Bring a photo, as versions vary.',
  },
];

const howToAskFor = (name: string): string => `How do I ask for ${name}?`;
export const WHO_A_CUT_SUITS: TopicGroup = {
  intent: 'haircut',
  topics: NAMED_CUTS.map(({ name, words, suits, tips }) => ({
    question: `Would ${name} suit me?`,
    asks: `
      ${words}, ${words} suit/good/work/get/try/best/okay, ${words} face/faceshape,
      pull off ${words}, ${words} look good,
      ${words} oval/round/square/rectangle/diamond/heart/triangle`,
    answer: (_, family) => say(suits, forFace(family, tips)),
    link: 'haircut',
    leadsTo: [howToAskFor(name)],
  })),
};

export const ORDERING_A_CUT: TopicGroup = {
  intent: 'barber_talk',
  topics: NAMED_CUTS.map(({ name, words, order }) => ({
    question: howToAskFor(name),
    asks: `
      ask/say/tell/describe/explain/order/define/words ${words},
      ask/say/tell/describe/explain barber ${words}`,
    answer: order,
    leadsTo: ['What do clipper guard numbers mean?', 'Should I bring a photo to the barber?'],
  })),
};
