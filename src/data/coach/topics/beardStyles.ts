import type { TopicGroup } from '@/types/coach';
import { aimFor, whatSuits, whatToSkip } from '../familyAdvice';
import { forFace, pick, say } from '../sentences';

export const BEARD_STYLES: TopicGroup = {
  intent: 'beard_style',
  topics: [
    {
      question: 'Which beard suits me?',
      asks: `
        beard, beard suit/best/good/recommend, beard style/type/kind/ideas, beard faceshape/face,
        beard style/shape/length suit,
        beard oval/round/square/rectangle/diamond/heart/triangle/long face, beard get/go,
        shape beard suit/best, beard shape, beard square jaw`,
      answer: (facts, family) =>
        family
          ? whatSuits('beards', facts, family)
          : 'Heavy stubble or a short boxed beard suits most men. Length at the chin makes a face look longer, and fullness at the cheeks makes it wider. Take a scan and I can be more specific.',
      link: 'beard',
    },
    {
      question: 'Which beards should I avoid?',
      asks: 'beard avoid/worst/skip, beard style avoid, beard not suit, beard stay away',
      answer: (_, family) =>
        family
          ? whatToSkip('beards', family)
          : 'Skip a long chin on a long face, full cheeks on a round one, and any style that depends on hair you don’t grow. A neckline shaved up onto the jaw suits nobody.',
      link: 'beard',
    },
    {
      question: 'Should I grow a beard or stay clean-shaven?',
      asks: `
        beard/stubble cleanshaven, cleanshaven suit/better, beard or no/not, keep beard shave off,
        better without beard, pull off beard, should grow beard, lose/ditch beard,
        beard worth trying, with without beard`,
      answer: ({ hairProfile }) =>
        say(
          'Give it four weeks and see, since shaving it off takes ten minutes.',
          pick(hairProfile?.beardGrowth, {
            light: 'With your light growth, clean-shaven or light stubble will look sharpest.',
            patchy: 'With your patchy growth, stubble or a goatee will look fullest.',
            full: 'With your full growth, every option is open.',
          }) ?? 'If the cheeks stay sparse, stubble is the easy middle way.',
        ),
      link: 'beard',
    },
    {
      question: 'Which beard style works with patchy growth?',
      asks: `
        style/suit/options/best/work patchy/sparse/thin beard, not grow full beard,
        beard/mustache not connect, only grows chin/neck, cheeks bare/patchy style,
        not grow beard, style thin/weak/light mustache, weak/thin cheeks beard,
        gap mustache beard, wispy beard style`,
      answer:
        'Build on where it grows best. Stubble at 2 to 3 mm evens out gaps, and a goatee or mustache skips the cheeks altogether. If the mustache doesn’t connect, a Van Dyke or Balbo makes the gap part of the design.',
      link: 'hairProfile',
    },
    {
      question: 'Can a beard define my jaw?',
      asks: `
        beard/stubble jaw, beard/hide double/weak/small/pointy/receding chin,
        beard sharper/stronger/defined jaw, beard chubby/fat/slimmer/thinner/longer face,
        beard hide, beard balance forehead/nose/face, beard no chin/jaw,
        beard chin stronger/bigger, beard jowls`,
      answer:
        'To define your jaw, keep the cheeks short, leave the chin a guard or two longer, and square off the bottom. Keep the neckline low, two fingers above the Adam’s apple: a line up on the jaw shows more softness under the chin.',
    },
    {
      question: 'Would stubble suit me?',
      asks: `
        stubble suit/good/look/best, stubble full beard, heavy/light/designer stubble,
        stubble faceshape/face, stubble versus beard`,
      answer: (_, family) =>
        say(
          'Stubble suits nearly every face, because it shades the jaw without changing its shape as a full beard does. Light stubble is 1 to 2 mm and heavy is 3 to 5 mm.',
          forFace(family, {
            round: 'leave the chin a little longer.',
            heart: 'go heavy, or on to a full beard.',
            triangle: 'it is one of the best choices.',
            square: 'it is one of the best choices.',
          }),
        ),
      link: 'beard',
    },
    {
      question: 'Would a goatee suit me?',
      asks: `
        goatee, goatee suit/good/face/faceshape, circle beard, van dyke, balbo, anchor beard,
        goatee full beard`,
      answer: (_, family) =>
        say(
          'A goatee lengthens the chin and needs no cheek growth. Joined to the mustache it is a circle beard. With a gap it is a Van Dyke, or a Balbo when wider.',
          forFace(family, {
            round: 'it works well.',
            square: 'a circle beard softens the jaw.',
            rectangle: 'keep it short.',
            heart: 'a fuller jaw is a better choice.',
            diamond: 'keep it wide and not pointed.',
          }),
        ),
      link: 'beard',
    },
    {
      question: 'Would a mustache suit me?',
      asks: `
        mustache, mustache suit/good/style/face/faceshape, pull off mustache, just/only mustache,
        chevron/handlebar/beardstache`,
      answer: (_, family) =>
        say(
          'The safe way to find out is to grow everything for a month, then take the rest down to stubble. That is a beardstache, and easier to wear than a mustache alone. A natural chevron is the classic shape.',
          forFace(family, {
            rectangle: 'it breaks up the length well.',
            triangle: 'it draws the eye up from the jaw.',
          }),
        ),
      link: 'beard',
    },
    {
      question: 'Would a full beard suit me?',
      asks: `
        full/long/big/short/boxed beard suit, boxed beard, ducktail/viking/garibaldi/lumberjack,
        beard short or long, howlong beard, best beard length, long beard face,
        big bushy suit/face, yeard, keep beard short grow`,
      answer: (_, family) =>
        say(
          'A full beard needs good cheek growth. Start with a short boxed one, 10 to 15 mm with clean lines, and go longer from there.',
          family && aimFor('beards', family),
        ),
      link: 'beard',
    },
    {
      question: 'Should my beard be rounded, square or pointed?',
      asks: `
        beard rounded/pointed/pointy square/squared/boxy,
        beard squared/boxy/pointed/pointy/angular, beard bottom shape, shape curly/coily beard`,
      answer: (_, family) =>
        say(
          'A square bottom adds width and corners, a rounded one softens a strong jaw, and a point adds length. Dense curls hold any of them well.',
          family && aimFor('beards', family),
        ),
      link: 'beard',
    },
    {
      question: 'Which style suits a gray beard?',
      asks: 'gray/white/silver beard suit/style/older/age/short/keep, salt pepper beard',
      answer:
        'Short and sharp. Heavy stubble or a boxed beard of 8 to 12 mm with clean lines makes gray look deliberate. Gray hair is wirier, so a longer beard needs daily balm to stay tidy.',
    },
    {
      question: 'Which beard goes with a shaved head?',
      asks: 'beard bald/buzz, beard shaved/bald head, beard match/goes/pair haircut/hair/glasses',
      answer:
        'Heavy stubble or a short full beard, faded to nothing at the middle of the ear so there is no hard step. The same goes for any cut: match crisp hair with crisp beard lines, and loose hair with softer ones.',
    },
    {
      question: 'Which beard looks professional?',
      asks: `
        beard/stubble/mustache professional/office/interview/corporate/job/wedding/unprofessional,
        beard older/younger/mature, beard baby face`,
      answer:
        'A short boxed beard of about 10 mm, with a shaved neck, tidy cheeks and the mustache clear of the lip. It also reads a few years older than a clean shave. Stubble works too, if its edges are clean.',
    },
    {
      question: 'Do chin straps and mutton chops work?',
      asks: 'chinstrap, chin strap, mutton chops, soul patch, beard without/no mustache',
      answer:
        'They are bold, and need edging every other day. Mutton chops widen the face, a chin strap traces whatever jaw is there, and a soul patch looks best with a mustache. Try one as a stop on the way when you shave off a beard.',
    },
  ],
};
