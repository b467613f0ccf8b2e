import type { Notes } from '@/types/coachKnowledge';

/** Details that hold for any style of a kind. */
export const STYLE_NOTES = {
  haircut: {
    'no/without/not blowdry':
      'Without a dryer, push it into shape while damp and let it dry before you add product. You get less height, but the same shape.',
    'cut wet dry':
      'Curls and coils are best cut dry, since they shrink. Straight hair is usually cut damp and checked dry.',
    'when get/book done/cut, far ahead/advance':
      'For an event, have it cut about a week before, or 2 to 3 days for a fade.',
    'shave/razor/cut line, hard part':
      'A shaved line, or hard part, looks sharp but needs redoing every 1 to 2 weeks and grows out awkwardly. A natural part is softer.',
    cowlick:
      'Wet a cowlick at the root and blow-dry it into place first. Show it to your barber, who can leave weight there or part it the way it grows.',
  },
  beard: {
    'barber first/start/shape/job, go barber':
      'A barber is worth it once, to set the outline. After that you can follow the lines at home.',
  },
} satisfies Record<string, Notes>;
