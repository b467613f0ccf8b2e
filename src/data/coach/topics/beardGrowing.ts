import type { TopicGroup } from '@/types/coachKnowledge';
import { telling } from '../care';

export const BEARD_GROWING: TopicGroup = {
  intent: 'beard_care',
  topics: [
    {
      question: 'How long does it take to grow a beard?',
      asks: `
        howlong grow beard/mustache, howlong take/until/till/til/before beard,
        beard grow/growth faster/fast/slow/quicker/rate, how/start/first growing beard,
        beard awkward/ugly stage/phase, beard growth oil/kit, howlong get/grow full beard,
        shaved off beard look/regret, tramp/scruffy/homeless stage/phase, get/make beard grow`,
      answer:
        'A beard grows about half an inch (1 cm or so) a month: heavy stubble in 10 days, a short beard in 4 to 6 weeks and a full one in 2 to 4 months. No oil speeds it up. A clean neckline gets you through the scruffy weeks.',
      more: {
        fails: 'Give it 3 months before you judge. If it stays sparse, keep it as stubble.',
        often: 'Leave the length alone for the first month, and tidy just the neck every week.',
        meanwhile: 'Keep the neckline and cheeks tidy, and use a little oil for the itch.',
        why: 'How fast and how thick it grows is inherited, and no oil or shaving changes it.',
      },
      about: 'beardOil',
    },
    {
      question: 'What do I need for a new beard?',
      asks: 'beard need/buy/kit/essentials beginner/new/start/growing, beard products/kit',
      answer:
        'Very little: a trimmer for the neckline, beard oil for the itch, a gentle wash and a comb. Balm can wait until it passes an inch.',
      about: 'beardOil',
    },
    {
      question: 'How do I stop a new beard from itching?',
      asks: `
        beard/stubble/mustache/weeks/growing itch, new/growing beard itch, scratching beard, itch,
        scratchy stage/phase`,
      answer:
        'The itch comes from sharp, shaved ends and dry skin, and usually passes by week 3 or 4. Wash with a gentle cleanser, then rub a few drops of beard oil or moisturizer down to the skin every day.',
      about: 'beardOil',
      more: {
        time: 'The itch usually passes by week 3 or 4, and oil eases it within a few days.',
        why: 'Shaving leaves sharp ends that scratch as they grow, and the new hair dries the skin under it.',
        fails:
          'Add conditioner in the shower and brush it daily. If the skin is red or sore, or it itches past 6 weeks, ask a pharmacist or doctor.',
      },
    },
    {
      question: 'How do I use beard oil?',
      asks: `
        beard/drops oil, apply/howmuch/often/need/when beard oil,
        jojoba/coconut/argan/castor beard`,
      ...telling('beardOil', 'amount', 'how', 'often', 'what'),
    },
    {
      question: 'Do I need beard oil or balm?',
      asks: 'oil balm, difference oil balm, beard balm/butter/wax',
      ...telling('beardBalm', 'why', 'what', 'when'),
    },
    {
      question: 'How do I wash my beard?',
      asks: `
        wash/shampoo/clean/soap/cleanser/care/treat beard, often wash beard, beard smells/routine`,
      ...telling('beardWash', 'often', 'which', 'how'),
    },
    {
      question: 'How do I soften a wiry beard?',
      asks: `
        beard/stubble soft/softer/soften/wiry/coarse/rough/scratchy/prickly/dry/brittle,
        beard conditioner/brillo/wire/sandpaper/steel/straw/burn/winter/healthy/scratches, kissing,
        make softer, soften length, spiky/prickly/scratchy kiss,
        stubble/beard scratches girlfriend/wife/partner/gf,
        girlfriend/wife/partner/gf hates/complains stubble, wiry`,
      answer:
        'Leave conditioner in it for two minutes in the shower, then add beard oil while it is damp and brush it daily. It is sharpest just after a trim, and feels softer past about 10 mm.',
      about: 'beardOil',
      more: { length: 'Stubble is the scratchiest length. A beard feels softer past about 10 mm.' },
    },
    {
      question: 'What helps flakes under my beard?',
      asks: 'beard flakes/dandruff, beardruff, dry skin under beard, moisturize under beard',
      answer:
        'Brush it before you shower to lift the flakes, wash gently with lukewarm water and rinse well. Then work moisturizer down to the skin. If the skin is red or sore, or it goes on for weeks, ask a pharmacist or doctor.',
      about: 'beardWash',
    },
    {
      question: 'Should I shave sparse facial hair?',
      asks: 'fluff/fuzz/bumfluff/wispy shave/keep/lip/chin, few hairs chin/lip shave',
      answer:
        'Yes, for now: a few soft hairs look tidier shaved, or trimmed to 1 mm, about once or twice a week. Shaving or plucking makes it neither thicker nor thinner. Facial hair often keeps filling in through your twenties, so try growing it again in a year.',
      about: 'shave',
    },
    {
      question: 'Will my patchy beard fill in?',
      asks: `
        patchy beard/thicken/weeks, beard fill/gaps/patches, beard/mustache thicker/fuller/denser,
        growing gaps, gaps wait, bald spots beard, thin cheeks fill, give up growing, join up,
        fill in, connect, come in later, bumfluff, fill out older/age, mustache connect,
        keep patchy`,
      answer:
        'A patchy beard often fills in with length. Give it 8 to 12 weeks, so longer hairs can cover the gaps, and brush them that way with a little balm. Beards can keep thickening into your thirties. Sharp edges make any beard look denser.',
      more: {
        meanwhile: 'Until then, keep it as short, even stubble with clean edges.',
        time: 'Give it 8 to 12 weeks before you judge it.',
        fails: 'Then keep it short: 2 to 3 mm of stubble evens out the gaps.',
        why: 'Where a beard grows is mostly inherited, and the cheeks are the last to fill in. Oil and shaving don’t change that.',
      },
      notes: {
        'look fuller/thicker/denser':
          'Brush it over the gaps with a little balm, keep the edges sharp, and trim the dense parts to match the thin ones.',
      },
    },
    {
      question: 'How do I tame a bushy beard?',
      asks: `
        beard bushy/curly/frizz/wild/unruly/puffy/scruffy/messy/flyaways/brush/comb/directions,
        tame/straighten/blowdry beard, boar bristle/brush, beard sticks out,
        beard pubes/scraggly/straggly/bush, dry/blowdry beard fluffy,
        beard curls/flicks ends/under, beard lie flat/down, pubes, beard splits chin,
        stray hairs poking/sticking beard, beard grows sideways, beard every direction,
        way dry beard, beard grows outwards`,
      answer:
        'Comb it damp, then blow-dry it downward on low heat and smooth on some balm. A bristle brush suits a short beard and a wide comb a long one. Snip only the hairs that still stand out.',
      about: 'beardBalm',
      more: {
        time: 'Daily brushing trains it in 2 to 4 weeks.',
      },
    },
    {
      question: 'Should I brush or comb my beard?',
      asks: 'brush comb beard, boar/bristle',
      answer:
        'A bristle brush suits a short beard, and a wide-tooth comb a long or curly one. Once a day is enough: after any oil, go gently down from the cheeks to the chin. A few loose hairs in the brush are normal, and brushing neatens a beard but doesn’t make it grow.',
    },
    {
      question: 'How do I get knots out of my beard?',
      asks: `
        beard knots/tangles/matted/detangle/overnight/sleep/morning/pillow,
        beard flat/dent/wave sleep`,
      answer:
        'Add oil or conditioner, then work from the tips upward with a wide comb, holding the hair above the knot. Comb it through before bed and let it dry first. In the morning, dampen any dents and brush them out.',
      about: 'beardBrush',
    },
    {
      question: 'How do I even out a lopsided beard?',
      asks: `
        beard uneven/lopsided/wonky/asymmetrical, one side beard,
        one side beard sticks/shorter/longer/fuller/thicker, both sides level/even,
        one cheek thinner, left/right side beard`,
      answer:
        'The two sides usually grow in different directions, so train before you trim: brush both down damp and dry them that way. Then face the mirror squarely and take a little from the fuller side. Judge by the outline, not by length.',
      about: 'beardTrim',
    },
    {
      question: 'How do I fix a trimming mistake?',
      asks: `
        slipped/chunk/hole/messed/mistake/ruined beard/mustache, trimmed beard too short,
        neckline too high fix`,
      answer:
        'Take the rest down a guard or two, so that it blends, or go to even stubble. Then leave it alone: a beard grows about half an inch a month, so most slips are gone in 1 to 2 weeks.',
      about: 'beardTrim',
      more: {
        time: 'Most slips are gone in 1 to 2 weeks. Until then, even stubble with clean edges looks meant.',
      },
    },
    {
      question: 'Should I dye my beard?',
      asks: `
        dye/color/darken beard/mustache, gray/white/ginger/red beard,
        mustache lighter/darker/blond, beard dye leave/own, beard going white/gray`,
      answer:
        'Gray or red in a beard is common, and looks deliberate with a neat trim. If you do dye it, use one made for beards, a shade lighter than your hair, and do the box’s patch test 48 hours before. Roots show in 1 to 2 weeks.',
      more: {
        often: 'Roots show in 1 to 2 weeks, so expect to redo it that often.',
        which: 'Use a dye made for beards, a shade lighter than your hair.',
      },
      notes: {
        'wiry/coarse':
          'Gray hair is wirier. Conditioner, beard oil and a daily brush with a little balm will calm it.',
      },
    },
  ],
};
