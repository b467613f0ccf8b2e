import type { Notes } from '@/types/coachKnowledge';

export const SKIN_NOTES = {
  sunscreen: {
    'indoors/inside/office/desk':
      'Wear sunscreen on any day you go outside or sit by a window. On a day indoors, one layer in the morning is plenty.',
    'winter/cloudy/cloud/rain':
      'Sunscreen is still worth wearing in winter and under cloud, since the rays that age skin get through all year.',
    'white/cast/marks/chalky/stubble/beard':
      'A clear gel or fluid sunscreen leaves no white marks, even in stubble or on deep skin.',
    'oily/shiny/sticky/pimple':
      'Choose a matte, oil-free gel or fluid, and skip moisturizer under it.',
    'head, scalp':
      'A bare or clipped scalp burns fast, so give it SPF 30 or a hat whenever you are out.',
  },
  moisturizer: {
    'make/feel/look oily/shiny/pimple':
      'A light, oil-free gel won’t leave you greasy or clog pores. Use a pea-sized amount.',
  },
  cleanser: {
    'soap/bodywash/shampoo':
      'Soap and body wash strip the face and leave it tight, so a gentle cleanser is worth having.',
    'hot/cold/warm water, hot cold':
      'Lukewarm is best. Hot water dries the skin, and cold doesn’t close pores.',
    'water morning/only/enough/okay':
      'Plain water is fine in the morning. Use the cleanser at night.',
  },
  exfoliate: {
    shave: 'Exfoliate before a shave, and never right after one.',
  },
  retinol: {
    shave: 'Shave in the morning and use retinol at night, and skip it while your skin feels raw.',
  },
  salicylic: {
    strips:
      'Pore strips work for a few days, and then the pores refill. Salicylic acid keeps them clearer.',
  },
  brows: {
    'barber/threading/threaded':
      'Most barbers will trim brows in a minute if you ask. Say “just tidy them, don’t shape them.”',
    'shave/razor': 'Pluck between the brows. Shaving leaves stubble within days.',
  },
} satisfies Record<string, Notes>;
