import type { TopicGroup } from '@/types/coachKnowledge';
import { FRINGES } from '../styleWords';

export const CUTS_BY_FACE: TopicGroup = {
  intent: 'haircut',
  needsHair: true,
  topics: [
    {
      question: 'Which haircut makes a full face look slimmer?',
      asks: `
        haircut/cut/hair face slimmer/thinner/leaner/longer,
        haircut/cut/hair chubby/fat/wide face/cheeks, haircut/cut double/weak chin,
        haircut/cut sharper/defined jaw, haircut look taller,
        haircut/cut heavier/bigger/overweight/heavy/fat/jaw, face look slimmer/thinner/longer,
        slim face, less round/chubby face`,
      answer:
        'Short sides, square corners and some height on top make a face look slimmer. Bulk over the ears does the opposite.',
      styles: [
        'quiff',
        'brush-up',
        'mid-skin-fade',
        'pompadour',
        'high-and-tight',
        'crew-cut',
        'buzz-fade',
        'curly-top-fade',
        'sponge-coils',
        'flat-top',
      ],
      makes: ['tallOnTight', 'tightSides'],
    },
    {
      question: 'Which haircut makes a narrow face look wider?',
      asks: `
        narrow/skinny face/head haircut/cut, haircut/cut face/jaw wider/fuller`,
      answer:
        'Keep some width at the sides and little height on top. Tight sides under a tall top make a face look narrower.',
      styles: [
        'scissor-taper',
        'side-sweep',
        'textured-fringe',
        'curtains',
        'low-taper',
        'wavy-shag',
        'curly-fringe',
        'tapered-afro',
        'caesar',
      ],
      makes: ['wideSides'],
    },
    {
      question: 'Which haircut suits a high forehead?',
      asks: `
        big/high/tall/wide/haircut/cut/hide/cover forehead, fivehead, forehead fringe/cover,
        haircut small/low/narrow forehead, five head`,
      answer:
        'Bring a little hair forward to break up the forehead, and ask for the edge to be point-cut so that it looks light and not blunt. Hair pushed up or back shows more of it.',
      styles: FRINGES,
    },
    {
      question: 'Which haircut works with ears that stick out?',
      asks: `
        ears stick out, big/prominent/protruding/haircut/cut/hide/cover/jug ears,
        ears fade/buzz/look, ears short sides`,
      answer:
        'Leave a little weight at the sides, about a number 4 (13 mm), and keep any fade low. That fills the gap between ear and head, while bare sides draw the eye to the ears.',
      styles: [
        'low-taper',
        'scissor-taper',
        'side-sweep',
        'textured-fringe',
        'wavy-shag',
        'layered-flow',
        'curly-fringe',
        'tapered-afro',
        'short-back-and-sides',
        'caesar',
      ],
    },
    {
      question: 'Can a haircut balance my head shape?',
      asks: `
        haircut/cut big/small/flat/bumpy/pointy/egg head, flat back head,
        haircut/cut/hair scar/birthmark, haircut/cut big nose, haircut/cut long/short neck,
        big/small/flat/wide head, head shape, scar fade/head/buzz, lumpy/bumpy head/skull`,
      answer:
        'A barber leaves weight where the head is flat or scarred and goes closer where it is full. A number 4 (13 mm) or longer covers most scars and bumps. Point out what you have in mind, and keep any fade below it.',
    },
    {
      question: 'Which haircut works with glasses?',
      asks: 'haircut/cut/hair/fringe with glasses, glasses sides/sideburns, wear glasses',
      answer:
        'Glasses work with any cut. Keep the sides neat where the arms sit, and any fringe above the frames. Bring them to the barber, so that you can check the sideburns with them on.',
      styles: 'haircut',
    },
  ],
};
