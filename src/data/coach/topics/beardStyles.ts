import type { TopicGroup } from '@/types/coachKnowledge';
import { cue } from '../cue';
import { SMART_BEARDS } from '../styleWords';

export const BEARD_STYLES: TopicGroup = {
  intent: 'beard_style',
  topics: [
    {
      question: 'Which beard suits me?',
      asks: `
        beard, beard suit/best/good/recommend/style/type/ideas/faceshape/face/get/go/shape,
        beard oval/round/square/rectangle/diamond/heart/triangle/long face, beard square jaw,
        howlong beard, best beard length`,
      answer: '',
      styles: 'beard',
    },
    {
      question: 'Which beards should I avoid?',
      asks: 'beard avoid/worst/skip, beard not suit, beard stay away',
      answer: '',
      styles: 'beard',
    },
    {
      question: 'Should I grow a beard or stay clean-shaven?',
      asks: `
        beard/stubble cleanshaven, cleanshaven suit/better, beard or no/not, keep beard shave off,
        pull off beard, lose/ditch beard, beard worth trying, with without beard`,
      answer:
        'Give a beard four weeks and see, since going back to clean-shaven takes ten minutes.',
      styles: 'beard',
      cue: cue`
        ^should i shave( (it|my beard) (all )?off| it all| too| as well| for (it|the \w+)| or not)?$|
        should i (even )?(grow|have) a beard$`,
    },
    {
      question: 'Which beard style works with patchy growth?',
      asks: `
        style/suit/options/best/work patchy/sparse/thin beard, not grow full beard,
        beard/mustache not connect, only grows chin/neck, cheeks bare/patchy style, not grow beard,
        style thin/weak/light mustache, weak/thin cheeks beard, gap mustache beard,
        wispy beard style, neckbeard only, thick chin nothing/hardly sides/cheeks, gaps side mouth,
        gaps cheeks, gap style`,
      answer:
        'With patchy or light growth, build on where it grows best, and keep it short: 2 to 3 mm evens out the gaps.',
      styles: 'beard',
    },
    {
      question: 'Can a beard define my jaw?',
      asks: `
        beard/stubble jaw, beard/hide double/weak/small/pointy/receding chin,
        beard sharper/stronger/defined jaw, beard chubby/fat/slimmer/thinner/longer face,
        beard hide/jowls/tougher/rugged/masculine/manly, beard no chin/jaw,
        beard chin stronger/bigger, beard cover/hide scars, jaw stand out,
        jaw sharper/stronger/defined/define, sharp jaw beard, beard balance forehead/nose`,
      answer:
        'To define your jaw and chin, keep the outline crisp and the neckline low, two fingers above the Adam’s apple. A line up on the jaw shows more softness under the chin.',
      styles: [
        'short-boxed',
        'faded-beard',
        'heavy-stubble',
        'natural-beard',
        'extended-goatee',
        'balbo',
        'light-stubble',
      ],
    },
    {
      question: 'Would a long beard suit me?',
      asks: `
        long/big beard suit, viking, beard short or long, long beard face,
        big bushy suit/face, yeard, keep beard short grow`,
      answer: 'A long beard needs dense growth and 6 to 12 months, and it lengthens the face.',
      styles: 'beard',
      more: {
        time: 'A beard grows about half an inch a month, so a big one takes 6 to 12 months.',
      },
    },
    {
      question: 'Which mustache suits me?',
      asks: 'type/style/best mustache, mustache options/ideas',
      answer:
        'A mustache should end at the corners of your mouth and stay clear of your lip. Give it 4 to 8 weeks.',
      styles: ['chevron-mustache', 'beardstache', 'short-mustache'],
      cue: cue`(which|what) (kind of |type of |style of )?mustache(?! wax)|mustache (\w+ ){0,3}(which|what) (kind|type|style)`,
    },
    {
      question: 'Should my beard be rounded, square or pointed?',
      asks: `
        beard rounded/pointed/pointy square/squared/boxy,
        beard squared/boxy/pointed/pointy/angular, beard bottom shape, shape curly/coily beard`,
      answer:
        'A square bottom adds width and corners, a rounded one softens a strong jaw, and a point adds length.',
      styles: 'beard',
    },
    {
      question: 'Which style suits a gray beard?',
      asks: 'gray/white/silver beard suit/style/older/age/short/keep, salt pepper beard',
      answer:
        'Short, with clean lines, makes a gray beard look deliberate. Gray hair is wirier, so a longer one needs daily balm.',
      styles: 'beard',
    },
    {
      question: 'Which beard goes with my haircut?',
      asks: `
        beard bald/buzz, beard shaved/bald head, beard match/goes/pair haircut/hair/glasses,
        beard haircut/hair combo, sideburn bald beard`,
      answer:
        'Match crisp hair with crisp beard lines, and loose hair with softer ones. With a bald or buzzed head, fade the beard to nothing at mid-ear, so there is no hard step.',
      styles: 'beard',
    },
    {
      question: 'Which beard looks professional?',
      asks: `
        beard/stubble/mustache professional/office/interview/corporate/job/wedding/unprofessional,
        beard older/younger/mature, beard baby face, beard less teenager/young/kid, beard law firm,
        beard for work`,
      answer:
        'Any short beard looks professional with a clean neckline, tidy cheeks and nothing over the lip. It also reads a few years older than a bare face.',
      styles: SMART_BEARDS,
    },
    {
      question: 'Do chin straps and mutton chops work?',
      asks: `
        chinstrap, chin strap, mutton chops, soul patch, beard without/no mustache, handlebar,
        horseshoe/walrus mustache`,
      answer:
        'They are bold, and need edging every other day. Mutton chops widen the face, a chin strap traces whatever jaw is there, and a handlebar takes 3 to 6 months and daily wax. None is in the catalog, so try one as a stop on the way when you shave off a beard.',
    },
  ],
};
