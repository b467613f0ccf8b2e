import type { Care } from '@/types/coachKnowledge';
import { cue } from '../cue';
import { pick } from '../sentences';

const hair = { intent: 'hair_care', zone: 'hair', needsHair: true } as const;

export const HAIR_WASHING = {
  dryShampoo: {
    ...hair,
    names: cue`dry shampoo`,
    what: 'Dry shampoo soaks up oil and buys you a day, but it doesn’t clean.',
    how: 'Spray it at the roots of dry hair from about 8 inches (20 cm) away, wait a minute, then rub it in.',
    often: 'Use dry shampoo once or twice a week, and wash after two uses at most.',
    amount: '3 or 4 short bursts.',
    when: 'It works best on dry hair, put in the night before.',
  },
  dandruffShampoo: {
    ...hair,
    names: cue`(anti ?)?dandruff shampoo|head and shoulders`,
    what: 'An everyday dandruff shampoo helps with light flakes.',
    why: 'Light flakes are often dried product, a dry scalp or too few washes.',
    how: 'Rub dandruff shampoo into the scalp, and leave it for a few minutes before you rinse.',
    often: 'Use it as its label says, which is usually 2 or 3 times a week.',
    which: 'Any everyday anti-dandruff shampoo will do to start.',
    time: 'Give it 2 to 4 weeks.',
    fails: 'If the flakes last a month, or your scalp is red or sore, ask a pharmacist or doctor.',
  },
  leaveIn: {
    ...hair,
    names: cue`leave in conditioner|(a|use|much|the|is|of|need) leave in|^leave in`,
    what: 'Leave-in is a light conditioner that you don’t rinse out, so it keeps hair soft and less frizzy all day.',
    why: 'Leave-in helps most with curly, coily, long or bleached hair, which dries out between washes.',
    how: 'Work leave-in through damp lengths, clear of the roots.',
    often: 'Use it after every wash, and daily on coils.',
    amount: 'A pea-sized amount for short hair, and a coin for long or coily hair.',
    when: 'It goes into damp hair after washing, before any styling product.',
    which: 'A spray suits fine or wavy hair, and a cream suits curls and coils.',
  },
  conditioner: {
    ...hair,
    names: cue`conditioners?|conditioning|condition (it|my|every)`,
    elsewhere: { beard: 'beardOil', skin: 'moisturizer' },
    what: 'Conditioner smooths and softens hair after shampoo.',
    why: 'Shampoo strips some oil, so conditioner helps once your hair is longer than about an inch: it is softer, less frizzy and easier to style.',
    how: 'Work conditioner through the lengths and ends more than the scalp. Leave it for a minute or two, then rinse.',
    often: 'Use conditioner after every shampoo. Curls can have it on the days between, too.',
    amount: 'A pea-sized amount for short or fine hair, and a coin for longer hair.',
    when: 'Conditioner comes after shampoo, on wet hair.',
    which:
      'Choose a light conditioner for fine or straight hair, and a rich one for thick, curly or coily hair.',
    time: 'Leave it in for 1 to 2 minutes. Hair feels softer after the first use.',
    step: { title: 'Condition hair', timeOfDay: 'any', everyDays: 3 },
  },
  shampoo: {
    ...hair,
    names: cue`shampoos?|shampooing`,
    inZone: cue`(?<!face |without |every )wash(ing)?(?! (\w+ ){0,2}out)`,
    elsewhere: { beard: 'beardWash', skin: 'cleanser' },
    what: 'Shampoo is for the scalp: it takes off oil, sweat and product.',
    why: 'Washing too often strips the oil that keeps hair soft, and too seldom lets oil and product build up. Oil travels slowly down curls, so they need it less.',
    how: 'Soak your hair with warm water, massage shampoo into the scalp with your fingertips, rinse well and blot it dry.',
    often: ({ profile }) =>
      pick(profile.texture, {
        straight: 'Your straight hair shows oil soonest, so wash it every 1 to 2 days.',
        wavy: 'Washing every 2 to 3 days suits your wavy hair.',
        curly: 'Washing once or twice a week suits your curly hair.',
        coily: 'Washing about once a week suits your coily hair.',
      }) ??
      'Washing every 2 to 3 days suits most hair. Daily is fine for fine or oily hair, and once a week is often enough for curls and coils.',
    amount: 'A coin-sized amount of shampoo is enough.',
    when: 'Shampoo first, then conditioner. Morning or night is up to you, and a plain rinse will do on the days between.',
    which:
      'Choose shampoo for your scalp: a light daily one if it is oily, and a moisturizing or sulfate-free one if it is dry or your hair is curly or dyed.',
    step: { title: 'Wash hair', timeOfDay: 'any', everyDays: 3 },
  },
  hairOil: {
    ...hair,
    names: cue`hair (oil|serum)|argan( oil)?`,
    inZone: cue`(use|need|put|an|much|which|what|coconut|apply) oil`,
    what: 'Hair oil smooths frizz and adds a little shine. It doesn’t make hair grow.',
    how: 'Warm it between your palms and run it over the ends, clear of the scalp.',
    often: 'Use it after each wash, or daily on dry curls.',
    amount: '2 or 3 drops.',
    when: 'It goes on last, on damp or dry hair.',
    which: 'Argan and jojoba are light. Coconut and castor suit only thick or coily hair.',
  },
  dye: {
    ...hair,
    names: cue`(hair|box) dye`,
    inZone: cue`dye|dyeing`,
    what: 'Blending gray looks more natural than covering it.',
    why: 'Solid, dark dye looks flat and shows a line at the roots, while a lighter demi-permanent fades evenly.',
    how: 'Do the box’s patch test 48 hours before, put petroleum jelly along the hairline, and rinse at the shortest time given.',
    diy: 'A gray blend or a darker shade is fine at home, after the box’s patch test. Leave bleach and highlights to a salon.',
    often: 'Dye needs redoing every 4 to 6 weeks.',
    when: 'Dye it just after a haircut, and at least a week before any event.',
    which: 'Choose a demi-permanent, a shade lighter than your own hair.',
    fails:
      'If it came out too dark, a few washes with clarifying shampoo will soften it. For more than that, see a colorist.',
  },
} satisfies Record<string, Care>;
