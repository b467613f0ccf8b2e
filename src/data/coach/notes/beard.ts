import type { Notes } from '@/types/coachKnowledge';

const BLADES: Notes = {
  '3/4/5/multi/more/many blades':
    'More blades mean more scraping with each stroke, so they can make burn and bumps worse. Try a single blade, or a trimmer.',
};

export const BEARD_NOTES = {
  beardOil: {
    'coconut/olive/baby/kitchen/jojoba/argan':
      'Plain jojoba or argan works as well as any beard oil. Coconut and olive oil are heavier, and can clog pores.',
    'oily/pillow/shiny':
      'If it feels greasy, halve the drops, and put it on in the morning instead of at night.',
    'moisturizer/sunscreen':
      'Moisturizer and sunscreen go on the bare skin first, and oil goes into the beard last.',
    conditioner:
      'Conditioner does soften a beard. Leave it in for two minutes, and rinse it well off your skin.',
  },
  beardLines: {
    'too high/low/far':
      'Leave it for about 2 weeks to grow back, or take the whole beard shorter so that it blends. Then set the neckline two fingers above your Adam’s apple.',
    'even/symmetrical/level/match':
      'Mark the middle first, then work outward a little on each side in turn, facing the mirror squarely.',
  },
  beardTrim: {
    'grain/direction/upward/downward':
      'Go with the grain to take off a little, and against it for an even length at the guard’s setting.',
  },
  blade: BLADES,
  shave: {
    'alum/styptic':
      'An alum block or a styptic pencil stops small nicks. Wet it, hold it on for a few seconds, then rinse.',
    ...BLADES,
    'hot/cold/warm water, hot cold':
      'Use warm water before and during a shave, to soften the hair, and cool water after.',
    'know/find/tell way/direction/grain, way/direction grows, map grain':
      'Let it grow for a day or two, then rub it in each direction. The smooth way is the grain, and on the neck it often runs up or sideways.',
  },
} satisfies Record<string, Notes>;
