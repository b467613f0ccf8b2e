import type { Care } from '@/types/coachKnowledge';
import { cue } from '../cue';

const beard = { intent: 'beard_care', zone: 'beard' } as const;
const shaving = { intent: 'shaving', zone: 'shave' } as const;

export const BEARD_CARE = {
  beardOil: {
    ...beard,
    names: cue`beard oils?`,
    inZone: cue`oils?|oiling`,
    elsewhere: { hair: 'hairOil', skin: 'moisturizer' },
    what: 'Beard oil softens the hair and keeps the skin under it from drying and itching. It doesn’t make hair grow.',
    why: 'A beard draws oil away from the skin, so beard oil helps with itch, flakes and softness once you are past stubble. Until then, moisturizer does the job.',
    how: 'Warm the oil in your palms, rub it down into the skin, then comb it through.',
    often: 'Use beard oil once a day, or twice if it feels dry.',
    amount:
      'Use 2 or 3 drops for a short beard, and about 6 for a long one. If it looks greasy, use less.',
    when: 'Put oil on after a shower, morning or night, while the beard is barely damp, and before any balm.',
    which: 'Choose a light, unscented beard oil based on jojoba or argan.',
    time: 'Itch eases within a few days, and it feels softer in 1 to 2 weeks.',
    step: { title: 'Apply beard oil', timeOfDay: 'morning', everyDays: 1 },
  },
  beardBalm: {
    ...beard,
    names: cue`beard (balm|butter|wax)`,
    inZone: cue`(?<!(lip|aftershave) )balm|butter`,
    what: 'Beard balm has wax in it, so it conditions and also holds strays down.',
    why: 'You need balm only once the beard passes an inch. Oil is all that a short one needs.',
    how: 'Melt the balm between your palms, smooth it over the beard and brush it down.',
    often: 'Use balm once a day, when you want it neat.',
    amount: 'A thumbnail of balm, about the size of a pea.',
    when: 'Balm goes on in the morning. If you use both, oil goes first.',
    which: 'Look for beeswax and shea butter.',
  },
  beardWash: {
    ...beard,
    names: cue`beard (wash|shampoo|soap)`,
    inZone: cue`wash(ing|ed)?|shampoo|soap`,
    elsewhere: { hair: 'shampoo', skin: 'cleanser' },
    what: 'Beard wash is a shampoo that is mild enough for the face.',
    why: 'Head shampoo and soap strip the face’s oil, which leaves the beard dry and the skin itchy.',
    how: 'Work it down to the skin with lukewarm water, rinse well, pat it dry and add a few drops of oil.',
    often: 'Rinse your beard daily, and wash it 2 or 3 times a week.',
    which: 'Use a beard wash or a gentle face cleanser. Head shampoo can dry the face.',
    step: { title: 'Wash beard', timeOfDay: 'any', everyDays: 3 },
  },
  beardBrush: {
    ...beard,
    names: cue`beard (brush|comb)|boar( bristle)? brush`,
    inZone: cue`brush|brushing|comb|combing`,
    what: 'Brushing spreads oil, lifts flakes and trains a beard to lie one way.',
    how: 'Brush it dry, down and toward the chin, after oil.',
    often: 'Brush it once a day.',
    which: 'A boar bristle brush suits a short beard, and a wide comb a long one.',
    step: { title: 'Brush beard', timeOfDay: 'morning', everyDays: 1 },
  },
  beardLines: {
    ...beard,
    names: cue`beard lines`,
    what: 'The neckline and cheek line are the edges of a beard.',
    why: 'Clean edges make any beard look meant and denser. A neckline up on the jaw shows more softness under the chin.',
    how: 'Set the line with a bare trimmer, head level, working from the middle outward on each side in turn. Then clear what is outside it.',
    often: 'Tidy the lines every 3 or 4 days, or about twice a week.',
    which:
      'A trimmer with no guard is enough. A razor with clear gel is crisper, if your skin never gets bumps.',
    time: 'A line that you took too far grows back in about 2 weeks.',
    fails:
      'If you took it too far, leave it for about 2 weeks, or take the whole beard shorter so that it blends. A barber can set a line for you to follow.',
    step: { title: 'Tidy beard lines', timeOfDay: 'any', everyDays: 4 },
  },
  beardTrim: {
    ...beard,
    names: cue`beard trims?`,
    inZone: cue`trim|trims|trimming|trimmed`,
    what: 'Trimming keeps a beard’s outline, and doesn’t change how it grows.',
    why: 'Hairs grow at different speeds, so the outline blurs. Wet hair hangs longer, which is why you trim it dry.',
    how: 'Trim it clean, dry and combed. Start with a longer guard than you need and step down. Take the cheeks one guard shorter than the chin, then do the neckline and snip strays with scissors.',
    often:
      'Trim stubble every 2 to 3 days, a short beard every week and a long one every 3 to 4 weeks. Leave a new beard’s length alone for the first month.',
    length:
      'Use 1 to 2 mm for light stubble, 3 to 5 mm for heavy, and a number 3 or 4 guard (10 to 13 mm) for a short beard.',
    when: 'Trim it dry, after washing, since wet hair hangs longer and you would take too much.',
    which: 'Use a trimmer with rigid guards in 1 mm steps, and small scissors for strays.',
    step: { title: 'Trim beard', timeOfDay: 'any', everyDays: 7 },
  },
  aftershave: {
    ...shaving,
    names: cue`after ?shave( balm| splash)?|post shave( balm)?`,
    inZone: cue`(?<=(on|it|use|what) )after(wards?)?$`,
    what: 'Aftershave balm calms and moisturizes freshly shaved skin. A splash is mostly alcohol and scent.',
    why: 'A blade takes off a little skin too, so it needs moisture afterward. The sting of a splash is alcohol, which dries it more.',
    how: 'Rinse with cool water, pat dry and smooth on the balm.',
    often: 'Use it after every shave.',
    amount: 'A pea-sized amount or two.',
    when: 'Balm goes on straight after the shave, and before sunscreen.',
    which: 'Choose an alcohol-free, unscented balm, or a plain moisturizer.',
  },
  shaveCream: {
    ...shaving,
    names: cue`shav(e|ing) (cream|gel|foam|soap)|lather`,
    what: 'Shaving cream keeps the hair wet and lets the blade glide.',
    how: 'Work it into wet stubble, and let it sit for a minute. With a brush, soak it, load it well, and add water a little at a time until the lather is glossy.',
    amount: 'An almond-sized amount, with fresh lather for each pass.',
    which:
      'Any of them works if it stays slick and wet. Cream is the easiest, clear gel lets you see beard lines, and soap with a brush lasts longest.',
  },
  blade: {
    ...shaving,
    names: cue`
      (change|changing|replace|swap|new) (\w+ ){0,2}(blades?|razors?|cartridges?)|(razor )?blades?|
      cartridges`,
    what: 'A sharp blade cuts without pressure, which is most of a comfortable shave.',
    why: 'A dull blade tugs, so you press harder and get burn, nicks and bumps.',
    how: 'Rinse the blade from the back, shake it off and keep it somewhere dry. Don’t wipe or knock the edge.',
    often: 'Change the blade every 5 to 7 shaves, or as soon as it tugs.',
    which:
      'One or two blades are gentler than five. For a safety razor, try a sample pack, since blades differ.',
    step: { title: 'Change razor blade', timeOfDay: 'any', everyDays: 14 },
  },
  shave: {
    ...shaving,
    names: cue`shave|shaving`,
    what: 'A good shave is soft stubble, a sharp blade and no pressure.',
    why: 'Pressure, extra passes and going against the grain scrape the skin and cut hairs below it, which is what causes burn and bumps.',
    how: ({ shunsRazor }) =>
      shunsRazor
        ? 'A razor invites bumps on hair or skin like yours, so use a close trimmer, with the grain, without stretching the skin. If you do use a blade, soften the hair with warm water, lather, and make one light pass with the grain. Finish with a balm.'
        : 'Soften the hair with warm water for a few minutes, then lather. Shave with the grain in short, light strokes, rinsing the blade often. For closer, lather again and go across the grain. Finish with cool water and a balm.',
    often:
      'Shaving daily is fine if your skin is comfortable, and every 2 or 3 days is kinder if it isn’t.',
    when: 'Shave after a shower, when the hair is soft. Mornings look freshest, while shaving at night gives any redness time to settle.',
    which: ({ shunsRazor }) =>
      shunsRazor
        ? 'An electric trimmer that leaves about 1 mm is kindest to you, and after that a single-blade safety razor. Finish with an alcohol-free balm.'
        : 'Use a sharp razor, a slick shaving cream or gel, and an alcohol-free balm. A cartridge is the easiest, a single-blade safety razor causes fewer bumps, and an electric shaver is gentlest but less close.',
    time: 'Redness from a shave usually settles in a day or two, and bumps in 1 to 2 weeks of leaving them alone.',
    fails:
      'Rest your skin for a few days, then switch to an electric trimmer that leaves about 1 mm. If it stays sore or bumpy, ask a pharmacist or doctor.',
    step: { title: 'Shave', timeOfDay: 'morning', everyDays: 2 },
  },
} satisfies Record<string, Care>;
