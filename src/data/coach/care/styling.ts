import type { Care, Him } from '@/types/coachKnowledge';
import { cue } from '../cue';
import { pick, say } from '../sentences';

const styling = { intent: 'hair_styling', zone: 'hair', needsHair: true } as const;

const forHisHair = ({ profile }: Him): string =>
  say(
    pick(profile.texture, {
      straight: 'For straight hair, start with a matte clay or paste.',
      wavy: 'For wavy hair, start with sea salt spray or a light cream.',
      curly: 'For curly hair, start with a curl cream on wet hair.',
      coily: 'For coily hair, start with a leave-in conditioner and a rich cream.',
    }) ??
      'A matte clay or paste is the best first buy for short, straight or wavy hair, and a cream for curls or longer hair.',
    pick(profile.density, {
      thin: 'In thin hair, use very little, or a texture powder, since shine and weight show the scalp.',
      thick: 'In thick hair, choose a strong hold.',
    }),
    'Keep pomade for combed, shiny styles.',
  );

const daily = {
  ...styling,
  elsewhere: { beard: 'beardBalm' },
  which: forHisHair,
  often: 'Every day is fine. Rinse or wash it out before bed, or at least every second day.',
};

const fromATin = {
  ...daily,
  amount: 'Start with a pea-sized amount, and add more only if you need it.',
  fails:
    'Blow-dry it into shape first, and use less: too much weighs hair down. Hairspray sets it.',
};

const rubIn = (product: string, hair: string): string =>
  `Rub the ${product} between your palms until it disappears, work it through ${hair} hair from back to front, then shape.`;

export const STYLING = {
  fibers: {
    ...styling,
    names: cue`
      (hair|keratin|thickening) (building )?fib(er|re)s|fib(er|re)s|toppik|(hair|scalp) concealer|
      concealer powder|fib(er|re) (sprinkle|spray|stuff|thing)s?( things?)?`,
    what: 'Hair fibers are tinted keratin dust that clings to your own hair. In a light layer and the right shade they look natural on a thin crown or part, but not on bare skin or along the hairline.',
    how: 'Shake fibers lightly over dry, styled hair, pat them in, and set them with hairspray. They stand up to wind and light rain, but not to swimming or heavy sweat.',
    often: 'Fibers last until your next shampoo, and daily use is fine.',
    amount: 'A few light shakes. Too much looks matte and dusty.',
    when: 'They go on last, on dry hair, before hairspray.',
    which: 'Match your roots, and go lighter if you are between two shades.',
  },
  clay: {
    ...fromATin,
    names: cue`(matte? )?clays?`,
    what: 'Clay gives a firm hold and a matte finish, and makes short hair look thicker and textured.',
    how: rubIn('clay', 'dry'),
    when: 'Clay goes into dry or barely damp hair, after blow-drying.',
  },
  paste: {
    ...fromATin,
    names: cue`(matte? )?(pastes?|putty)|fib(er|re)|mud`,
    what: 'Paste, like putty or fiber, gives a medium hold with little shine, and you can restyle it through the day.',
    how: rubIn('paste', 'dry'),
    when: 'Paste goes into dry or towel-dried hair.',
  },
  pomade: {
    ...fromATin,
    names: cue`pomades?|brylcreem`,
    what: 'Pomade gives shine and a slick hold, for combed styles.',
    how: rubIn('pomade', 'damp'),
    when: 'Pomade goes into damp hair for shine, or dry hair for more hold.',
    which: 'Start with a water-based pomade, which rinses out.',
  },
  wax: {
    ...fromATin,
    names: cue`(?<!(mustache|beard|i|to) )wax(?! (my|them|it|the))`,
    what: 'Wax gives definition, a pliable hold and a little shine.',
    how: rubIn('wax', 'dry'),
    when: 'Wax goes into dry hair.',
  },
  gel: {
    ...fromATin,
    names: cue`(?<!(shower|aloe) )gel(?! moisturizer)`,
    what: 'Gel sets hard, with a strong hold and a wet shine. It does hair no harm, but flakes if you comb it once set.',
    how: 'Spread a little gel through damp hair, comb it into place and leave it to set.',
    when: 'Gel goes into damp hair.',
  },
  curlCream: {
    ...daily,
    names: cue`curl(ing)? cream`,
    what: 'Curl cream defines curls and calms frizz, with a soft hold.',
    why: 'Curls frizz when they dry out or are pulled apart, and cream keeps each one together.',
    how: 'Scrunch curl cream into soaking-wet hair. Air-dry or use a diffuser on low, and keep your hands off until it is dry.',
    amount: 'A coin-sized amount, or a pea for short curls.',
    when: 'Curl cream goes into wet hair, after any leave-in.',
    which:
      'A light curl cream or mousse suits waves and loose curls, and a rich cream suits tight ones.',
  },
  stylingCream: {
    ...fromATin,
    names: cue`(styling|hair|grooming) cream`,
    what: 'Styling cream is the lightest hold, with a natural finish, for longer hair.',
    how: rubIn('cream', 'damp'),
    when: 'Cream goes into damp hair.',
  },
  saltSpray: {
    ...daily,
    names: cue`(sea )?salt spray|sea salt|texture spray`,
    what: 'Sea salt spray gives grit, volume and loose texture, with a light, matte hold.',
    how: 'Spray it into damp hair, scrunch, then air-dry or blow-dry.',
    often: 'Most days is fine. Salt is drying, so use conditioner when you wash.',
    amount: '4 to 6 sprays are enough.',
    when: 'Salt spray goes into damp hair first, before drying and before any clay.',
  },
  powder: {
    ...daily,
    names: cue`(texture |styling |volume |hair )?(?<!shav\w+ )powder`,
    what: 'Texture powder gives matte lift with no weight, so it is good for fine hair.',
    how: 'Tap a little onto the roots of dry hair and rub it in with your fingertips.',
    amount: '2 or 3 taps.',
    when: 'Powder goes into fully dry hair. Shampoo it out at night.',
  },
  mousse: {
    ...daily,
    names: cue`mousse|pre ?stylers?|tonic`,
    what: 'Mousse, like any pre-styler, gives soft volume and helps hair keep the shape that you dry in.',
    why: 'A pre-styler only helps if you blow-dry.',
    how: 'Comb it through damp hair from the roots, then blow-dry.',
    amount: 'An egg-sized puff.',
    when: 'It goes into damp hair, before drying.',
  },
  hairspray: {
    ...daily,
    names: cue`hair ?spray`,
    what: 'Hairspray locks a finished style in place without adding weight.',
    why: 'You need hairspray only for a tall style, wind or a long day.',
    how: 'Mist it on from about a foot (30 cm) away, and don’t touch it afterward.',
    amount: '2 or 3 short bursts.',
    when: 'Hairspray goes on last, on dry, styled hair.',
  },
  blowDry: {
    ...styling,
    names: cue`blow ?dry(er|ing)?|(hair ?)?dryer`,
    what: 'A dryer sets the shape, and product only holds it.',
    why: 'Hair keeps the shape that it dries in, so a dryer matters for volume and height. A short or loose style can simply air-dry.',
    how: 'Blot it with a towel first. Use medium heat about 6 inches (15 cm) away, keep the dryer moving, and push the hair where you want it. Finish on cool to set it.',
    often: 'Daily blow-drying does no harm on medium heat, with a heat protectant.',
    when: 'Blow-dry damp hair, after any spray or mousse and before clay or wax.',
    which: 'Any dryer with a nozzle and a cool button will do, with a vent brush for lift.',
    time: 'It takes 2 to 5 minutes.',
  },
} satisfies Record<string, Care>;
