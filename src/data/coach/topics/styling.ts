import type { TopicGroup } from '@/types/coach';
import { pick, say } from '../sentences';

export const HAIR_PRODUCTS: TopicGroup = {
  intent: 'hair_styling',
  topics: [
    {
      question: 'Which hair product should I use?',
      asks: `
        product, hair/styling product, product use/best/recommend/buy, put in hair,
        product thick/straight/short/fine hair, product haircut/buzz/crew, hair brand,
        stuff for hair, product beginner`,
      answer: ({ hairProfile }) =>
        say(
          pick(hairProfile?.texture, {
            straight: 'For your straight hair, start with a matte clay or paste.',
            wavy: 'For your wavy hair, start with sea salt spray or a light cream.',
            curly: 'For your curly hair, start with a curl cream on wet hair.',
            coily: 'For your coily hair, start with a leave-in conditioner and a rich cream.',
          }) ??
            'A matte paste is the best first buy for short, straight or wavy hair, and a cream for curls or longer hair.',
          pick(hairProfile?.density, {
            thin: 'As it is thin, use very little and avoid shine.',
            thick: 'As it is thick, choose a strong hold.',
          }),
          'Keep pomade for combed, shiny styles.',
        ),
      link: 'hairProfile',
    },
    {
      question: 'How do clay, wax, paste and pomade differ?',
      asks: `
        clay/wax/paste/pomade/gel/putty/fiber, clay/wax/paste pomade/gel, clay wax/paste,
        difference/versus/define clay/wax/paste/pomade/gel, styling/hair cream,
        mud/putty/fibre/gum hair, brylcreem`,
      answer:
        'Clay is a firm hold with no shine. Paste is a medium hold that you can restyle. Wax adds definition and a little shine. Pomade is slick, for combed styles. Gel sets hard and wet-looking, and cream is the lightest, for longer hair.',
    },
    {
      question: 'How do I apply hair product?',
      asks: `
        apply/howmuch product/clay/wax/paste/pomade/gel,
        product/clay/wax/pomade/gel wet/damp dry hair, style wet dry,
        clay/wax/paste drags/clumps/clumpy, before after drying, too much product, emulsify,
        work product in`,
      answer:
        'Rub a pea-sized amount between your palms until it disappears. Work it in from back to front and down to the roots, then shape. Clay, wax and paste go into dry hair, and pomade, gel and cream into damp.',
    },
    {
      question: 'How do I get hold without shine?',
      asks: `
        matte, hold without/no shine,
        product/gel/wax/pomade oily/shiny/crunchy/stiff/sticky/flakes, natural finish,
        gel/product white bits/flakes/residue`,
      answer:
        'Use matte clay or texture powder on fully dry hair. If it looks greasy, stiff or flaky, there is too much in it: halve the amount, and don’t comb it once it has set.',
    },
    {
      question: 'How do I make my style last all day?',
      asks: `
        hair/style hold/last/stay all day, hair/quiff/style falls/drops/collapses/flops,
        stay place/up, hairspray, hair wind/windy/sweat, strong hold,
        hair ruined/wrecked/mess commute/cycle/walk/afternoon/lunch,
        pomade/wax/clay/gel/product stops/loses/not hold, hold hours, front not stay up,
        loses shape, hair by lunch/lunchtime/midday/noon, hour collapses/drops/flops,
        quiff/pompadour/style dies/collapses/drops, best/strong hold`,
      answer:
        'Hold comes from drying it into shape. Blow-dry it where you want it, set it with ten seconds of cool air, then add a little product. Finish with hairspray from a foot away. More wax only weighs it down.',
    },
    {
      question: 'How do I use sea salt spray?',
      asks: 'salt spray, beach/beachy/surfer hair',
      answer:
        'Spray 4 to 6 times into damp hair, scrunch, then air-dry or blow-dry for grit and wave. Salt is drying, so use conditioner when you wash.',
    },
    {
      question: 'Do I need mousse or a pre-styler?',
      asks: 'prestyler, pre styler, mousse, tonic',
      answer:
        'A pre-styler only helps if you blow-dry. It goes into damp hair first and helps it keep the shape you dry in. An egg-sized puff of mousse gives soft volume, salt spray gives grit, and a tonic gives light control.',
    },
    {
      question: 'How do I use texture powder?',
      asks: 'powder, texture/styling/volume/hair powder/dust',
      answer:
        'Tap a little onto the roots of dry hair and rub it in with your fingertips. It gives matte lift with no weight, so it is good for fine hair. Shampoo it out at night.',
    },
    {
      question: 'Is water-based or oil-based pomade better?',
      asks: 'water/oil based, water/oil based pomade',
      answer:
        'Water-based rinses out and sets firmer, so start there. Oil-based stays combable all day and shines more, but takes several washes to remove and can clog skin along the hairline.',
    },
    {
      question: 'Can I style my hair without product?',
      asks: `
        style/hair without/no product, hate product hair, style/hold without gel/wax,
        no product look`,
      answer:
        'Without product, brush it into place while damp, blow-dry it in that direction and finish on cool. Tell your barber that you use nothing, so the cut follows the way your hair falls.',
    },
  ],
};

export const HAIR_TECHNIQUE: TopicGroup = {
  intent: 'hair_styling',
  topics: [
    {
      question: 'How do I style my hair?',
      asks: `
        how style hair/haircut, styling tips/basics, quick/fast style hair morning,
        comb/brush hair, comb/brush fingers`,
      answer:
        'Dampen it, dry it in the direction you want it to sit, then work in a pea-sized amount of product from back to front. Use fingers for texture, a comb for a neat finish and a vent brush for lift.',
    },
    {
      question: 'How do I recreate my barber’s finish at home?',
      asks: `
        recreate/replicate/copy hair/barber/style, never look same barber, hair home barber,
        hair after first wash`,
      answer:
        'The difference is nearly always the dryer. Dry it into shape first, and use product only to finish. Next visit, ask your barber to talk you through it, and note which product they use and how much.',
    },
    {
      question: 'How do I get more volume?',
      asks: `
        volume, hair flat/limp/lifeless, hair lift/height/fluffy,
        make thin/fine hair look thicker/fuller, hair look thicker/fuller,
        how style thin/fine hair, hair lies flat head, lift roots, floppy hair`,
      answer:
        'Put mousse or sea salt spray in damp hair and blow-dry the roots upward, against the way they lie. Finish with powder or a little matte clay. Oils and heavy pomade flatten hair and show more scalp.',
    },
    {
      question: 'How do I blow-dry my hair?',
      asks: `
        blowdry, blowdry hair, air dry, heat protectant, round/vent brush,
        blowdry heat/setting/cold/direction, cool shot, blowdry order`,
      answer:
        'Blot it with a towel first. Use medium heat about 6 inches (15 cm) away, keep the dryer moving, and push the hair where you want it with a brush or fingers. Finish on cool to set it. If you do it daily, use a heat protectant.',
    },
    {
      question: 'How do I get a messy, textured look?',
      asks: `
        messy/tousled/piecey/spiky, get/add texture hair, style/product crop/fringe,
        style textured crop/fringe, fringe splits/separates/forward,
        effortless/undone/choppy look, separation, bedhead look, fringe gaps/clumps`,
      answer:
        'Rough-dry it forward with your fingers, over sea salt spray if you have it. Rub a little matte clay through dry hair, then pinch and twist small pieces in different directions. Leave the comb alone.',
    },
    {
      question: 'How do I style a quiff or pompadour?',
      asks: `
        style/product/make/blowdry quiff/pompadour, brush up, front stand up, how quiff/pompadour,
        quiff/pompadour home, make hair stand up, swoop front`,
      answer:
        'Blow-dry the damp front up and back with a brush, then hold it there under cool air. For a quiff, finger in matte clay. For a pompadour, comb in pomade and push the front gently forward to round it.',
    },
    {
      question: 'How do I slick my hair back?',
      asks: `
        how slick hair, style/product/keep slick/undercut, comb/push hair back, wet look,
        train back/backwards`,
      answer:
        'Comb damp hair straight back and dry it that way. Work in pomade for shine or cream for a softer finish, then comb again. If the front falls forward, it needs more length: about 5 inches (13 cm).',
    },
    {
      question: 'How do I style a side part or curtains?',
      asks: `
        style/train/keep/product sidepart/curtains, sweep side, sidepart/curtains stay/fall/flat`,
      answer:
        'For a side part, comb damp hair away from the line, dry it in place and finish with a little pomade or cream. For curtains, dry each side up and away from your face, then scrunch in a light cream.',
    },
    {
      question: 'How do I style a fringe?',
      asks: `
        fringe splits/separates/gaps/drops/style, style/push/go forward`,
      answer:
        'Wet it, then blow-dry it forward while brushing it left and right, which takes out the split. Finish with a little clay or texture powder on the ends only, since product at the roots makes it stringy.',
    },
    {
      question: 'How do I find my natural part?',
      asks: 'find/where/natural part, side part hair, part hair, side should part',
      answer:
        'Comb wet hair straight back, then nudge it forward with your palm and see where it splits. If it isn’t clear, check your crown: hair that swirls clockwise usually parts best on the left.',
    },
    {
      question: 'How do I tame a cowlick?',
      asks: `
        cowlick, double crown, hair/crown/sides sticks/sticking/stands/poof/puff up/out,
        hair lie/lay flat/down, bed head/hair, bedhead, hat/helmet hair, flatten, sticky up, tuft,
        hair pokes/spikes out, wake up hair, crown swirl, sides stick/poke out`,
      answer:
        'Wet it at the root, since that is where the bend is. Blow-dry it left, then right, then the way you want it, and hold it down under cool air. The same resets bed or hat hair. For a stubborn one, have it left longer or cut very short.',
    },
    {
      question: 'How do I stop the sides from sticking out?',
      asks: `
        sides stick/puff/poke/poof out, sides puffy/bulky/mushroom, flatten sides`,
      answer:
        'Blow-dry them downward from damp, pressing with your palm, and finish with cool air and a little firm paste. If they lift again within a week or two of a cut, ask for them shorter, or grow them long enough to lie down.',
    },
    {
      question: 'How do I control frizz?',
      asks: `
        frizz, flyaways, hair humid/humidity/rain, tame/control hair,
        puffy/poofy/unruly/wild hair, fringe/hair curl rain/damp,
        hair mushroom/helmet/triangle/bushy, humidity, poof humidity, dries puffy/fluffy/frizz,
        puffy after shower/wash, static, poof/puff up`,
      answer:
        'Blot with a T-shirt instead of rubbing with a towel, put a leave-in conditioner or cream on damp hair, and don’t touch it while it dries. On humid days, smooth a drop of hair oil over the top.',
    },
    {
      question: 'How do I style curly or wavy hair?',
      asks: `
        style/product/defined/enhance curly/wavy, style/product curly/wavy hair, curl cream,
        diffuser, scrunch, curls pop, waves/curls defined/define, refresh/revive curls,
        curls clump/crunchy/gel/mousse, second day curls, bring out waves/curls, plopping,
        curls wet dry`,
      answer:
        'Scrunch curl cream into soaking-wet hair, or a light mousse for waves. Air-dry or use a diffuser on low, and keep your hands off until it is dry. Never brush it dry. Revive it the next morning with a little water.',
    },
    {
      question: 'How do I get 360 waves or sponge coils?',
      asks: `
        360 waves, get waves, durag, sponge, twists/coils how, pick afro, wolfing, wave brush/cap,
        twist out, afro pick/shape, finger coils, lay edges`,
      answer:
        'For waves, brush short, moisturized hair out from the crown for ten minutes a day and sleep in a durag. Expect 4 to 8 weeks. For coils, add cream to 1 to 2 inches of damp hair and circle a sponge lightly, one way only.',
    },
    {
      question: 'How do I wear long hair neatly?',
      asks: `
        style long/longer/medium hair, tie hair/bun/ponytail, hair out of face/eyes, headband,
        how bun/ponytail, hair tie/band, tuck ears`,
      answer:
        'Work a light cream through damp hair, push it back and let it dry behind your ears. Tie it loosely with a fabric band and move the spot around, since daily tight pulling strains the hairline.',
    },
    {
      question: 'Should I straighten or perm my hair?',
      asks: 'perm, straighten/straightener, flat iron, keratin/relaxer',
      answer:
        'Try the washable version first: a dryer and brush to straighten, or salt spray for wave. Use a flat iron only on dry hair, on low, with a protectant. Perms and relaxers last about 3 months on short hair and are a job for a salon.',
    },
  ],
};
