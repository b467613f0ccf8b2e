import type { Notes } from '@/types/coachKnowledge';

const PRODUCT: Notes = {
  'sleep/bed/overnight/pillow':
    'One night does no harm, but product ends up on your pillow and then your face, so rinse it out before bed when you can.',
  'wash/rinse/come/get out, remove':
    'Most products wash out with one shampoo. For wax or oil-based pomade, rub conditioner into dry hair first.',
  'damage, bad hair/scalp/daily':
    'Styling product doesn’t harm hair, even daily, so long as you wash it out.',
  'sweat/gym/rain':
    'A little matte clay or powder stands up best to sweat and rain. Gel and water-based pomade soften and run.',
  'look worse/thinner, show scalp':
    'Shiny products clump hair and show more scalp, so thin hair looks fuller with matte clay or powder.',
  'combine/layer/together, use top':
    'Layer them lightest first: spray or mousse in damp hair, then dry it, then clay or paste, and hairspray last.',
};

const CURLS: Notes = {
  'brush/comb':
    'Comb it only while it is wet, with conditioner in. Brushing it dry turns curls and waves to frizz.',
  'refresh/revive, next/second day/morning, fix morning':
    'In the morning, mist it with water, scrunch in a little leave-in or cream, and let it dry untouched.',
  'sleep/night/bed/bonnet/pillow':
    'At night, a satin bonnet, durag or pillowcase keeps moisture in and frizz down. Cotton dries it out.',
  'blowdry/diffuser':
    'A dryer is fine with a diffuser, on low heat and low speed. Stop when it is nearly dry.',
};

export const HAIR_NOTES = {
  clay: PRODUCT,
  paste: PRODUCT,
  pomade: PRODUCT,
  wax: PRODUCT,
  gel: PRODUCT,
  stylingCream: PRODUCT,
  powder: PRODUCT,
  mousse: PRODUCT,
  hairspray: PRODUCT,
  curlCream: CURLS,
  leaveIn: CURLS,
  saltSpray: {
    ...PRODUCT,
    'dry out, damage': 'Salt does dry hair a little, so use conditioner whenever you wash.',
  },
  blowDry: {
    'damage/bad':
      'Blow-drying does no harm on medium heat, kept moving about 6 inches (15 cm) away.',
    'heat/hot/setting/temperature, hot cold':
      'Use medium heat, then ten seconds of cool air to set it.',
    'brush/comb':
      'Fingers are enough for texture. A vent brush gives more lift, and a round one adds a bend.',
  },
  shampoo: {
    'hot/cold/warm water, hot cold, temperature':
      'Use warm water, since hot dries hair and scalp. A cold rinse is optional.',
    'water only/wash/rinse':
      'Plain water is fine on the days between, but it won’t lift oil or product for long.',
    'how dry, towel':
      'Blot it with a towel without rubbing, then air-dry, or use a dryer on medium.',
  },
  conditioner: {
    'scalp, conditioner/put roots':
      'Keep conditioner mostly off the scalp. In short hair that hardly matters: just rinse well.',
  },
  dye: {
    'fake/obvious/natural/notice':
      'It looks natural if you go a shade lighter than your own and leave some gray. Solid, dark color is what gives it away.',
  },
} satisfies Record<string, Notes>;
