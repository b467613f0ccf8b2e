import type { TopicGroup } from '@/types/coachKnowledge';
import { telling } from '../care';
import { cue } from '../cue';

export const HAIR_TECHNIQUE: TopicGroup = {
  intent: 'hair_styling',
  needsHair: true,
  about: 'paste',
  topics: [
    {
      question: 'How do I style my hair?',
      asks: `
        how style hair/haircut, styling tips, quick/fast style hair morning,
        comb/brush hair/fingers`,
      answer:
        'Dampen it, dry it in the direction you want it to sit, then work in a pea-sized amount of product from back to front. Use fingers for texture, a comb for a neat finish and a vent brush for lift.',
    },
    {
      question: 'How do I recreate my barber’s finish at home?',
      asks: `
        recreate/replicate/copy hair/barber/style, hair after first wash,
        look like shop/barber left, great/good leave barber, barber next day, never like barber`,
      answer:
        'The difference is nearly always the dryer. Dry it into shape first, and use product only to finish. Next visit, ask your barber to talk you through it, and note which product they use and how much.',
      about: 'blowDry',
    },
    {
      question: 'How do I get more volume?',
      asks: `
        volume, hair flat/limp/lifeless/lift/height/fluffy,
        make thin/fine hair look thicker/fuller, hair look thicker/fuller,
        how style thin/fine hair, hair lies flat head, lift roots, floppy hair, height front`,
      answer:
        'Put mousse or sea salt spray in damp hair and blow-dry the roots upward, against the way they lie. Finish with powder or a little matte clay. Oils and heavy pomade flatten hair and show more scalp.',
      about: 'powder',
    },
    {
      question: 'How do I blow-dry my hair?',
      asks: `
        blowdry, blowdry hair/heat/setting/cold/direction/order, heat protectant, round/vent brush,
        cool shot`,
      ...telling('blowDry', 'how', 'often'),
    },
    {
      question: 'Can I let my hair air-dry?',
      asks: 'air dry, air dry blowdry, dry naturally',
      answer:
        'Air-drying suits short, wavy and curly hair. Blot it with a towel or T-shirt without rubbing, scrunch in any product, and keep your hands off until it is dry. For curls, a diffuser on low is quicker. Only height, or a set direction, needs a blow-dryer.',
      cue: cue`air ?dry(ing)?|(how (do|should) i|how to|way to) dry (\w+ ){0,2}(hair|curls)`,
    },
    {
      question: 'How do I get a messy, textured look?',
      asks: `
        messy/tousled/piecey/spiky, get/add texture hair, style/product crop/fringe,
        fringe splits/separates/forward/gaps/clumps, effortless/undone/choppy/bedhead look,
        separation`,
      answer:
        'Rough-dry it forward with your fingers, over sea salt spray if you have it. Rub a little matte clay through dry hair, then pinch and twist small pieces in different directions. Leave the comb alone.',
      about: 'clay',
    },
    {
      question: 'How do I style a fringe?',
      asks: 'fringe splits/separates/gaps/drops/style/eyes, style/push/go forward, fringe not sit',
      answer:
        'Wet it, then blow-dry it forward while brushing it left and right, which takes out the split. Finish with a little clay or texture powder on the ends only, since product at the roots makes it stringy.',
      about: 'clay',
    },
    {
      question: 'How do I find my natural part?',
      asks: `
        find/where/natural part, side part hair, part hair, side should part, parting falls/open,
        parts wrong place`,
      answer:
        'Comb wet hair straight back, then nudge it forward with your palm and see where it splits. If it isn’t clear, check your crown: hair that swirls clockwise usually parts best on the left.',
    },
    {
      question: 'How do I train my hair to go one way?',
      asks: `
        train hair/back/backwards/side/part, push/sweep/swept back/side/over stay, falls forward,
        swoop front, teach hair, only goes forward, wet look`,
      answer:
        'Comb it that way while damp, blow-dry it in place and finish on cool, then hold it with a little pomade or cream. Do the same each day, and it settles in 2 to 4 weeks. If it still falls, it needs more length.',
      about: 'blowDry',
    },
    {
      question: 'How do I tame a cowlick?',
      asks: `
        cowlick, double crown, hair/crown/sides sticks/stands/poof/puff up/out,
        hair lie/lay flat/down, bed head/hair, bedhead, flatten, sticky up, tuft,
        hair pokes/spikes out, wake up hair, crown swirl, back sticks up, springs back,
        back stands up`,
      answer:
        'Wet it at the root, since that is where the bend is. Blow-dry it left, then right, then the way you want it, and hold it down under cool air. The same resets bed hair. For a stubborn one, ask your barber to leave it longer, for weight, or to cut it very short.',
      about: 'clay',
      more: {
        why: 'The hair there grows out at another angle, so only water and heat at the root, or weight, will move it.',
        fails:
          'Ask your barber to leave it longer, so that its weight holds it down, or to take it to a number 3 or less.',
      },
    },
    {
      question: 'How do I deal with hat or helmet hair?',
      asks: `
        hat/helmet hair, hat/helmet/cap/beanie flat/flatten/sweaty/squashed,
        beanie/hat/cap flatten/ruin/quiff, hard hat flat/sweaty`,
      answer:
        'Let your hair dry before the hat goes on, and wear little or no product under it. Afterward, dampen the roots and ruffle them with your fingers. If you wear one all day, a short, textured cut recovers best.',
      about: 'powder',
    },
    {
      question: 'How do I stop the sides from sticking out?',
      asks: `
        sides stick/puff/poke/poof out, sides puffy/bulky/mushroom, flatten sides,
        hair sticks out sides, sides stick straight out`,
      answer:
        'Blow-dry the sides downward from damp, pressing with your palm, and finish with cool air and a little firm paste. If they lift again within a week or two of a cut, ask for them shorter, or grow them long enough to lie down.',
    },
    {
      question: 'How do I control frizz?',
      asks: `
        frizz, flyaways, hair humid/rain/mushroom/helmet/triangle/bushy,
        tame/control/puffy/unruly/wild hair, fringe/hair curl rain/damp, humidity,
        dries puffy/fluffy/frizz, puffy after shower/wash, static, poof/puff up,
        hair turns triangle/mushroom, look like helmet`,
      answer:
        'Blot with a T-shirt instead of rubbing with a towel, put a leave-in conditioner or cream on damp hair, and don’t touch it while it dries. On humid days, smooth a drop of hair oil over the top.',
      about: 'leaveIn',
    },
    {
      question: 'How do I style curly or wavy hair?',
      asks: `
        style/product/defined/enhance curly/wavy, curl cream, diffuser, scrunch,
        curls pop/clump/crunchy/gel/mousse/bounce/limp/flat, waves/curls defined/define,
        refresh/revive curls, second day curls, bring out waves/curls, plopping, curls wet dry,
        waves show, fix curls morning`,
      answer:
        'Scrunch curl cream into soaking-wet hair, or a light mousse for waves. Air-dry or use a diffuser on low, and keep your hands off until it is dry. Never brush it dry. Revive it the next morning with a little water.',
      about: 'curlCream',
    },
    {
      question: 'How do I get 360 waves or sponge coils?',
      asks: `
        360/get waves, durag, sponge, twists/coils how, wolfing, wave brush/cap, twist out,
        afro pick/shape, finger coils, lay edges`,
      answer:
        'For waves, brush short, moisturized hair out from the crown for ten minutes a day and sleep in a durag. Expect 4 to 8 weeks. For coils, add cream to 1 to 2 inches of damp hair and circle a sponge lightly, one way only.',
      about: 'leaveIn',
    },
    {
      question: 'How do I wear long hair neatly?',
      asks: `
        style long/longer/medium hair, tie hair/bun/ponytail/back/up, hair out of face/eyes,
        headband, how bun/ponytail, hair tie/band, tuck ears, hair falling face`,
      answer:
        'Work a light cream through damp hair, push it back and let it dry behind your ears. Tie it loosely with a fabric band and move the spot around, since daily tight pulling strains the hairline.',
      about: 'stylingCream',
      more: { often: 'Have the ends trimmed every 10 to 12 weeks.' },
      cue: cue`tie (\w+ ){1,3}(up|back)`,
    },
    {
      question: 'Should I straighten or perm my hair?',
      asks: 'perm, straighten, flat iron, keratin/relaxer',
      answer:
        'Try the washable version first: a dryer and brush to straighten, or salt spray for wave. Use a flat iron only on dry hair, on low, with a protectant. Perms and relaxers last about 3 months on short hair and are a job for a salon.',
      more: {
        lasts: 'A perm or relaxer lasts about 3 months on short hair.',
        length: 'A perm needs at least 3 inches (8 cm).',
        diy: 'Leave perms and relaxers to a salon: the chemicals can burn the scalp.',
      },
    },
  ],
};
