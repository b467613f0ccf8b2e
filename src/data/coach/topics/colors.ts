import type { CoachFacts, TopicGroup } from '@/types/coach';
import { inWords, pick, say } from '../sentences';

/** The advice for his undertone, or for both when he has no palette. */
function shades(warm: string, cool: string): (facts: CoachFacts) => string {
  return ({ palette }) =>
    pick(palette?.undertone, {
      warm: `With your warm undertone, choose ${warm}.`,
      cool: `With your cool undertone, choose ${cool}.`,
      neutral: `With your neutral undertone you can go either way: ${warm} on the warm side, and ${cool} on the cool.`,
    }) ?? `With a warm undertone, choose ${warm}. With a cool one, choose ${cool}.`;
}

function advice(opening: string, warm: string, cool: string): (facts: CoachFacts) => string {
  return (facts) => say(opening, shades(warm, cool)(facts));
}

const WEAR = 'wear/suit/shirt/look/color/good/work/pull';

export const COLORS: TopicGroup = {
  intent: 'color',
  topics: [
    {
      question: 'Which colors suit me?',
      asks: `
        color, palette, color suit/best/wear/good, color shirt/clothes,
        color undertone/complexion, what wear, wear near face, shade suit/best/wear,
        color look healthy/better/younger/alive, best colors, color buy, go to color,
        wear warm/cool/neutral undertone`,
      answer: ({ palette }) =>
        palette?.bestColors.length
          ? `Your undertone reads as ${palette.undertone}. Start with ${inWords(palette.bestColors.slice(0, 5)).toLowerCase()}. They count most near your face, in shirts, knits and jackets.`
          : 'Navy, teal, soft white and mid gray work on nearly everyone. For a palette of your own, take a scan in even daylight: it needs High confidence and neutral light.',
      link: 'color',
    },
    {
      question: 'Which colors should I wear with care?',
      asks: `
        color avoid/worst/careful/care/caution, color not wear/suit, color stay away, washedout,
        color/shirt look tired/pale/sick/ill/dull, shade avoid/steer/away, color steer clear,
        use with care, not wear face, color drain, caution list`,
      answer: ({ palette }) =>
        say(
          pick(palette?.undertone, {
            warm: 'With your warm undertone, icy pastels, stark white and blue-grays can look draining.',
            cool: 'With your cool undertone, orange, mustard and yellow-browns can look draining.',
          }) ??
            'Neons, and shades very close to your own skin, are the ones most likely to wash you out.',
          'Nothing is banned: wear them below the waist, or with a better color at the collar.',
        ),
      link: 'color',
    },
    {
      question: 'What is my undertone?',
      asks: `
        undertone, warm cool, define/mean/find/know undertone, warm/cool/neutral undertone/toned,
        veins, color season/analysis, autumn/winter/spring palette, tan/burn easily warm/cool,
        warm/cool toned, am warm/cool/neutral`,
      answer: ({ palette }) =>
        say(
          'Undertone is the hue of your skin, apart from how light or deep it is: golden is warm, pink is cool, and in between is neutral.',
          palette
            ? `Yours reads as ${palette.undertone}.`
            : 'To check, hold cream and then pure white under your chin in daylight. If cream looks better, you lean warm.',
        ),
      link: 'color',
    },
    {
      question: 'How do I test a color against my face?',
      asks: `
        swatch, test/compare/check/try color, color panel/mirror, use palette, hold color face`,
      answer:
        'Open Colors and tap a swatch to fill the screen. Hold the phone under your chin at a mirror in daylight, and swipe between shades. Watch your face: a good color makes skin look even and shadows softer.',
      link: 'color',
    },
    {
      question: 'Can I wear black?',
      asks: `black ${WEAR}, black navy/charcoal, all black, black harsh, own/only/everything black`,
      answer: advice(
        'Black is easiest with dark hair or deep skin, and can look hard on fair, soft coloring.',
        'espresso or deep olive as a softer dark',
        'charcoal or navy as a softer dark',
      ),
      link: 'color',
    },
    {
      question: 'Is white or cream better on me?',
      asks: `white/ivory/ecru ${WEAR}, white cream, cream shirt, off white`,
      answer: advice('Everyone has a white that works.', 'cream or ecru', 'pure white'),
      link: 'color',
    },
    {
      question: 'Which blues and grays suit me?',
      asks: `
        navy, blue/navy/gray/charcoal/teal/denim ${WEAR}, shade blue/gray,
        gray/blue too dull/boring/dark`,
      answer: advice(
        'Navy suits nearly everyone.',
        'teal, petrol blue or warm gray',
        'cobalt, sky blue or charcoal',
      ),
      link: 'color',
    },
    {
      question: 'Do greens and earth tones suit me?',
      asks: `
        green/olive/brown/beige/khaki/camel/tan ${WEAR}, earth/earthy tones, shade green/brown,
        sage/khaki/camel/beige, khaki/beige/camel skin`,
      answer: advice(
        'Keep them clearly lighter or darker than your skin.',
        'olive, moss or camel',
        'pine, emerald or taupe',
      ),
      link: 'color',
    },
    {
      question: 'Can I wear red, pink or purple?',
      asks: `
        red/pink/purple/burgundy/maroon/lavender ${WEAR}, shade red/pink,
        red/pink/purple/burgundy palette, red/pink/purple undertone,
        lilac/plum/salmon/violet/burgundy/maroon`,
      answer: advice(
        'Red, pink and purple all work in the right shade.',
        'brick, salmon or aubergine',
        'burgundy, pale pink or lavender',
      ),
      link: 'color',
    },
    {
      question: 'Can I wear brights and pastels?',
      asks: `
        bright/bold/pastel/neon/yellow/orange/mustard/rust ${WEAR}, add/more color clothes,
        orange/yellow/mustard, coral/peach/mint/turquoise, muted bright`,
      answer: advice(
        'Wear one at a time, with neutrals around it.',
        'mustard, coral or peach',
        'cobalt, lemon or ice blue',
      ),
      link: 'color',
    },
    {
      question: 'What colors work for an interview or a wedding?',
      asks: `
        color/wear/shirt interview/wedding/office/formal/work, color/navy/charcoal tie/blazer,
        navy charcoal/gray suit`,
      answer: advice(
        'A navy suit with a pale shirt is right almost anywhere.',
        'an ivory shirt and a rust or forest tie',
        'a white or pale blue shirt and a burgundy tie',
      ),
      link: 'color',
    },
    {
      question: 'What color should I wear for a date or a photo?',
      asks: 'color/wear/shirt date/photo/headshot/camera/video/party, color eyes, bring out eyes',
      answer: advice(
        'Wear one solid, fairly deep color near your face. Echoing your eye color makes it stand out.',
        'olive, rust or teal',
        'navy, burgundy or pine',
      ),
      link: 'color',
    },
    {
      question: 'Which colors suit fair or deep skin?',
      asks: `
        color/wear/shirt/clothes pale/fair/light/dark/deep/brown/olive/tan skin,
        color/wear ginger/redhead/blond/blonde/pale, color/wear/clothes gray/red/dark hair,
        contrast, color go/suit gray/red/dark/blond hair`,
      answer:
        'Aim for contrast with your skin. Fair skin gains from navy, forest and burgundy, and medium or olive skin from teal, cream and rust. Deep skin carries white and rich, bright colors well. Green flatters red hair, and clear blues flatter gray.',
      link: 'color',
    },
    {
      question: 'How do I put colors together?',
      asks: `
        color/clothes match/combine/together/pair, goes navy/olive/brown/gray,
        capsule/basic/neutral clothes, neutrals, goes with shirt, color clash, pattern/stripes,
        mix navy/black/brown black/navy/brown, goes chinos/trousers/pants`,
      answer: advice(
        'Keep to three colors: two neutrals, and one of your best near the face.',
        'navy, olive and cream as your base',
        'navy, gray and white as your base',
      ),
      link: 'color',
    },
    {
      question: 'Which shoes and belt go with my clothes?',
      asks: `
        brown/black/tan shoes/boots/belt/strap, belt match shoes, shoes trousers/pants/chinos`,
      answer:
        'Brown or tan leather goes with navy, olive, denim and mid gray. Black goes with charcoal, black and anything formal. Keep your belt and watch strap close to the color of your shoes.',
    },
    {
      question: 'Does gold or silver suit me?',
      asks: `
        gold silver, jewelry, gold/silver/metal watch/chain/ring/necklace, color glasses/frames`,
      answer: advice(
        'The same rule covers watches, chains and glasses.',
        'gold, bronze or tortoiseshell',
        'silver, steel or black',
      ),
      link: 'color',
    },
  ],
};
