import type { TopicGroup } from '@/types/coachKnowledge';
import { telling } from '../care';
import { cue } from '../cue';

export const HAIR_CARE: TopicGroup = {
  intent: 'hair_care',
  topics: [
    {
      question: 'How often should I wash my hair?',
      asks: `
        often/daily wash/shampoo hair, often/daily shampoo, wash hair too much,
        often wash curly/coily hair, overwash, wash every other day, wash hair twice,
        howlong without washing hair, wash less, shampoo twice, twice/once week washing,
        shower twice hair`,
      ...telling('shampoo', 'often', 'when'),
    },
    {
      question: 'Do I need conditioner?',
      asks: `
        conditioner, need/use/often conditioner, condition hair, howlong leave conditioner,
        conditioner short hair, conditioner scalp/roots/point/necessary`,
      ...telling('conditioner', 'why', 'often', 'how'),
    },
    {
      question: 'Which shampoo should I use?',
      asks: `
        shampoo, best/good/choose/cheap/expensive/switch/change/thickening/volumizing shampoo,
        sulfate/sulphate/silicones/parabens, 2/3 in 1, soap/bodywash hair, shampoo bar`,
      answer:
        'Choose for your scalp: a light daily shampoo if it is oily, and a moisturizing or sulfate-free one if it is dry or your hair is curly or dyed. A 2-in-1 is fine on very short hair, and longer hair does better with a separate conditioner. Bar soap and body wash leave it rough.',
      about: 'shampoo',
    },
    {
      question: 'What is the right way to wash my hair?',
      asks: `
        how/properly wash hair, shampoo conditioner first/order/before/after,
        hot/cold water/shower hair, hair care routine, healthy hair/scalp,
        scalp massage/scrub/care, towel dry hair, rinse cold water,
        rubbing/microfibre/microfiber towel`,
      ...telling('shampoo', 'how', 'amount', 'when'),
    },
    {
      question: 'What helps greasy hair?',
      asks: `
        oily hair/scalp/roots, hair oily fast/quickly/day, oily roots dry ends, lank,
        oily by evening`,
      answer:
        'Wash it as often as it needs, daily if you like, with a light shampoo. Keep conditioner off the roots, switch to clay or powder, and touch it less.',
      about: 'shampoo',
      more: {
        often: 'Wash greasy hair every day or every other day. Washing doesn’t make it oilier.',
        which:
          'Use a light daily shampoo, and a clarifying one every week or two. Style with matte clay or powder.',
        why: 'Some scalps simply make more oil, and fine, straight hair shows it soonest. Heavy product and touching add to it.',
      },
    },
    {
      question: 'How do I use dry shampoo?',
      asks: 'dryshampoo, dryshampoo bad/okay/daily',
      ...telling('dryShampoo', 'what', 'how', 'often'),
    },
    {
      question: 'What helps dry, rough hair?',
      asks: `
        dry/rough/brittle/damaged/straw/dull hair,
        hair soft/softer/moisturize/mask/oil/hay/frazzled/fried/crispy/coarse/breaking/snapping,
        split ends, argan/coconut oil hair, breakage, deep conditioner, heat/brushing damage,
        ends dry, hair shiny/shinier healthy, hair feels dead/thirsty, hot oil, protein moisture,
        healthy growing, dry bleaching`,
      answer:
        'Shampoo less often, condition every time, and turn down the heat of the shower and dryer. Add a weekly mask, or a leave-in or two drops of oil on damp ends. Split ends can’t be mended, only trimmed.',
      about: 'conditioner',
    },
    {
      question: 'How do I detangle my hair?',
      asks: 'detangle, hair knots/tangles/matted/snaps, wide tooth comb, matted',
      answer:
        'Do it with conditioner in, using your fingers and then a wide-tooth comb. Start at the ends and work up, holding the hair above each knot so that it doesn’t pull.',
      about: 'conditioner',
    },
    {
      question: 'What can I do about flakes in my hair?',
      asks: `
        dandruff, flakes hair/scalp/shoulders/shirt/clothes/collar, dry/itchy scalp,
        dandruff shampoo, flakes, stop flakes, snow/snowy shoulders`,
      answer:
        'Light flakes are often dried product or too few washes. Wash regularly, rinse well, and try an everyday dandruff shampoo as its label says. If your scalp is red or sore, or it lasts a month, ask a pharmacist or doctor.',
      about: 'dandruffShampoo',
    },
    {
      question: 'How do I wash out product buildup?',
      asks: `
        buildup/residue, build up, wash/rinse/remove/get product/pomade/wax/clay/gel out,
        clarifying shampoo, hard water, sleep/bed/overnight product hair, hair waxy/coated/gunky,
        wash stuff out`,
      answer:
        'Rub conditioner into dry hair to loosen wax or clay, rinse, then shampoo. Try to get heavy product out before bed. A clarifying shampoo every week or two clears what is left, and a chelating one helps with hard water.',
    },
    {
      question: 'Does my scalp need a scrub or oil?',
      asks: `
        scalp scrub/oil/exfoliate/massager/brush/care`,
      answer:
        'Most scalps need only a minute of fingertips with shampoo. A gentle scrub every week or two can lift heavy product. Keep oil for the ends, since on the scalp it can make flakes worse.',
    },
    {
      question: 'Should I wash my hair after the gym or pool?',
      asks: `
        wash/shampoo/rinse hair gym/workout/sweat/exercise/running, chlorine,
        hair swimming/pool/ocean/smells/sea/beach/sun, protect hair sea/sun/pool,
        gym wash every time, sweaty hair, gym shampoo daily/time,
        gym/workout/train morning/daily hair`,
      answer:
        'After a workout, a good rinse is enough on most days. Before swimming, soak your hair in fresh water so it takes up less chlorine or salt, then shampoo and condition afterward.',
      about: 'shampoo',
    },
    {
      question: 'How do I care for curls and coils?',
      asks: `
        care/moisturize/wash/hydrate curly/coily/afro/locs/braids, cowash, co wash, no poo,
        water only hair, stop using shampoo, detangle/tangles/knots, 4 c dry/moisture,
        keep moisture, look after/maintain twists/locs/braids/afro/curls,
        care/wash/moisturize twists, never/not use shampoo, skip shampoo, porosity,
        wash/shampoo twists/locs/braids, afro/locs/twists dry`,
      answer:
        'Keep them moist. Shampoo about weekly, since water or conditioner alone won’t clean the scalp for long. Detangle with conditioner in and a wide comb, add a leave-in while wet, and let it dry before sleeping on satin.',
      about: 'leaveIn',
    },
    {
      question: 'How do I look after braids, twists or locs?',
      asks: 'wash/clean/care/fuzzy/lint/sleep braids/twists/locs',
      answer:
        'You can wash them every 1 to 2 weeks: work diluted shampoo into the scalp, squeeze it through without rubbing, rinse well and let them dry right through. Mist them with water and a little leave-in between washes. A satin durag or bonnet at night keeps off frizz and lint.',
      needsHair: true,
    },
    {
      question: 'What does leave-in conditioner do?',
      asks: 'leavein conditioner, hair oil/serum use',
      ...telling('leaveIn', 'what', 'why', 'how', 'amount'),
    },
    {
      question: 'Is it bad to sleep with wet hair?',
      asks: `
        sleep/bed wet/damp hair, satin/silk/bonnet/pillowcase, wash hair night morning,
        protect hair night/sleep, sleep curls/waves`,
      answer:
        'Sleeping on wet hair now and then does no harm, but it breaks more easily and dries into whatever shape the pillow gives it. Get it mostly dry first. Curls and coils keep better on a satin pillowcase or under a durag.',
    },
    {
      question: 'Are hats bad for my hair?',
      asks: `
        hat/cap/beanie bad/damage hair, wearing hat/cap daily hair,
        wearing hat/cap/beanie ruin/damage hair`,
      answer:
        'A hat that fits doesn’t harm hair, and it shields your scalp from the sun. Let your hair dry before you put it on, and wash the hat now and then, since sweat and oil build up in the band.',
    },
    {
      question: 'Which hair type do I have?',
      asks: 'tell/know hair type/texture, hair fine coarse',
      answer:
        'Wash it, let it dry with nothing in it, and look: straight hair has no bend, wavy makes an S, curly forms loops, and coily makes tight springs or zigzags. A strand that you can barely feel between your fingers is fine, and one like thread is coarse. Density is separate: the more scalp you see on dry hair, the lower it is.',
      needsHair: true,
    },
    {
      question: 'How fast does hair grow?',
      asks: `
        fast/faster/quickly/quicker/howlong hair grow, rate/speed hair growth, rate growth,
        hair grow month/year, cutting hair grow faster/thicker`,
      answer:
        'About half an inch (1.25 cm) a month, or 6 inches a year. Trims and shampoos don’t speed that up. You can keep more of the length by conditioning and going easy on heat.',
      cue: cue`
        (how long|will it|how fast|how quickly) (\w+ ){0,6}grows? back(?! (thicker|darker|faster))`,
    },
    {
      question: 'Should I dye my hair?',
      asks: `
        dye/bleach hair, dye/cover/hide/pluck gray, highlights, go blond/platinum, box dye,
        dye black/brown/darker, blonde/platinum`,
      answer:
        'For gray, a demi-permanent blend a shade lighter than your own looks most natural and fades without a line. Do the box’s patch test 48 hours before. Leave bleach and highlights to a salon.',
      about: 'dye',
    },
    {
      question: 'How do I look after gray or colored hair?',
      asks: `
        care/shampoo/conditioner gray/dyed/bleached hair, look after gray/dyed/bleached hair,
        purple/silver shampoo, hair yellow/brassy, dye last/fade/dark, orange after bleaching,
        gray yellow`,
      answer:
        'Gray and colored hair tend to be drier, so use a gentle shampoo, condition every time and keep the water lukewarm. If gray or blond turns yellow, use a purple shampoo once a week. More often can tint it lilac.',
    },
    {
      question: 'How do I look after a shaved head?',
      asks: `
        care/wash/shampoo/use/put bald/shaved head, shampoo bald/buzz, put on scalp/head,
        care shaved head`,
      answer:
        'Treat it like your face: a gentle wash, a light moisturizer, and SPF 30 or a hat whenever you are outside. A matte sunscreen keeps the shine down.',
      about: 'sunscreen',
    },
  ],
};
