import type { TopicGroup } from '@/types/coachKnowledge';
import { tellBestColors, tellCarefulColors } from '../hisResult';
import { pick, say } from '../sentences';

export const COLORS: TopicGroup = {
  intent: 'color',
  more: {
    why: 'Colors near your face reflect onto it. Those that share your undertone make skin look even and awake, and those that fight it look draining.',
    avoid: tellCarefulColors,
    else: tellBestColors,
    which: tellBestColors,
  },
  topics: [
    {
      question: 'Which colors suit me?',
      asks: `
        color, palette, color suit/best/wear/good/shirt/clothes/undertone/complexion/buy,
        what wear, wear near face, shade suit/best/wear, color look healthy/better/younger/alive,
        go to color, wear warm/cool/neutral undertone, add/more color clothes`,
      answer: tellBestColors,
      link: 'color',
    },
    {
      question: 'Which colors should I wear with care?',
      asks: `
        color avoid/worst/careful/caution/drain, color not wear/suit, color stay away, washedout,
        color/shirt look tired/pale/sick/ill/dull, shade avoid/steer/away, color steer clear,
        use with care, not wear face, caution list, neon, not wear`,
      answer: tellCarefulColors,
      link: 'color',
    },
    {
      question: 'What is my undertone?',
      asks: `
        warm cool, define/mean/find/know undertone, warm/cool/neutral undertone/toned, veins,
        color season/analysis, autumn/winter/spring palette, tan/burn easily warm/cool,
        am warm/cool/neutral`,
      answer: ({ facts: { coloring } }) =>
        say(
          'Undertone is the hue of your skin, apart from how light or deep it is: golden is warm, pink is cool, and in between is neutral.',
          coloring
            ? `Yours reads as ${coloring.undertone}.`
            : 'A High-confidence scan in daylight reads yours. Or hold cream and then pure white under your chin: if cream looks better, you lean warm.',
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
      question: 'What colors work for an interview or a wedding?',
      asks: `
        color/wear/shirt interview/wedding/office/formal/work, color/navy/charcoal tie/blazer,
        navy charcoal/gray suit, wear/color funeral/prom`,
      answer: 'A dark suit with a pale shirt is right almost anywhere.',
      link: 'color',
      colors: 'navy, off white, white, light blue, charcoal, maroon',
      notes: {
        tie: 'Choose a plain tie, darker than your shirt, in one of your deeper colors.',
      },
    },
    {
      question: 'What color should I wear for a date or a photo?',
      asks: 'color/wear/shirt date/photo/headshot/camera/video/party, color eyes, bring out eyes',
      answer:
        'Wear one solid, fairly deep color near your face. Echoing your eye color makes it stand out.',
      link: 'color',
      colors: 'navy, green, teal, red',
    },
    {
      question: 'Which colors suit fair or deep skin?',
      asks: `
        color/wear/shirt/clothes pale/fair/light/dark/deep/brown/olive/tan skin,
        color/wear ginger/redhead/blond/pale, color/wear/clothes gray/red/dark hair, contrast,
        color go/suit gray/red/dark/blond hair`,
      answer:
        'Aim for contrast with your skin: deeper colors on fair skin, and light or rich, bright ones on deep skin. Shades close to your own skin wash you out.',
      link: 'color',
      colors: 'navy, teal, green, red',
    },
    {
      question: 'How do I put colors together?',
      asks: `
        color/clothes match/combine/together/pair,
        goes navy/olive/brown/gray/chinos/trousers/pants, capsule/neutral clothes, neutrals,
        goes with shirt, color clash/combos/combinations, pattern/stripes,
        mix navy/black/brown black/navy/brown, easy combos, what goes with what,
        colorblind/colourblind, goes trousers`,
      answer: 'Keep to three colors: two neutrals as a base, and one of your best near the face.',
      link: 'color',
      colors: 'navy, off white, gray, beige, tan',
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
        gold silver, jewelry, gold/silver/metal watch/chain/ring/necklace, color glasses/frames,
        tortoiseshell, black frames`,
      answer: ({ coloring }) =>
        say(
          pick(coloring?.undertone, {
            warm: 'With your warm undertone, choose gold, bronze or tortoiseshell.',
            cool: 'With your cool undertone, choose silver or steel.',
            neutral: 'With your neutral undertone, gold and silver both work.',
          }) ??
            'Gold, bronze and tortoiseshell suit a warm undertone, and silver and steel a cool one.',
          'The same goes for watches, chains and glasses.',
        ),
      link: 'color',
    },
  ],
};
