import type { TopicGroup } from '@/types/coachKnowledge';
import { cue } from '../cue';

export const CUTS_BY_HAIR: TopicGroup = {
  intent: 'haircut',
  needsHair: true,
  topics: [
    {
      question: 'Which haircut works for thinning hair?',
      asks: `
        haircut/cut thinning/fine/losing/loss hair, style thinning, wear hair thinning,
        thinning/balding/losing top, hide/disguise/cover thinning/balding, haircut/cut balding,
        scalp showing through, hair getting thin/thinner, thinning front/cut/sidepart/quiff/fringe,
        wispy/sparse hair/top, long thin, fade/cut/haircut make thin hair look thicker/fuller`,
      answer:
        'With thinning hair, go shorter, and keep the sides shorter than the top so that it looks fuller beside them. Ask for no thinning shears, and use a matte product.',
      styles: 'haircut',
    },
    {
      question: 'Which haircut works with a receding hairline?',
      asks: `
        receding, haircut/cut/style/hide receding hairline, widows peak,
        high/uneven/bad/mature/haircut/cut hairline, haircut/cut temples/norwood,
        m shaped hairline, norwood, corners/temples creeping/going/moving back,
        hairline buzz/fringe/hide, hairline, corners/temples going/thin`,
      answer:
        'Work with a receding hairline. Short, broken texture softens the corners, while long hair pulled across or back shows more.',
      styles: 'haircut',
    },
    {
      question: 'Which haircut hides a thin crown?',
      asks: `
        thin/balding/haircut/cut/style crown, hide/cover/haircut/cut bald spot/patch,
        bald spot/patch back head, crown see through, crown shows`,
      answer:
        'While the spot is small, keep 1 to 2 inches (3 to 5 cm) of texture around the crown, with a short back to cut the contrast. Once it is wider than your palm, clippers all over look cleaner than covering it.',
      styles: 'haircut',
      notes: {
        'grow/keep/leave longer, sidepart':
          'Growing it longer to cover tends to backfire: long, thin hair separates and shows more scalp. Shorter looks fuller.',
      },
    },
    {
      question: 'Is it time to shave my head?',
      asks: `
        shave/buzz all off, bald suit/look, shaved head suit/look, pull off bald, embrace/go bald,
        balding/thinning/receding shave off/head, horseshoe, time give up buzz/shave,
        wispy/thin take all off, not much/little/nothing left top, take clippers, just shave head,
        give up buzz`,
      answer:
        'If you are tempted to take it all off, step down: a buzz cut at a number 3 or 2 for two weeks, then a 1, and only then a shaved head. It grows back half an inch a month. If you spend your mornings arranging it to cover, it is time to try.',
      styles: ['buzz-cut', 'shadow-shave', 'clean-shave'],
      cue: cue`
        (cut|chop|shav|buzz|tak|clip)\w* (it|my hair|everything) all off|
        (cut|shav|buzz)\w* all (of )?my hair|(time to|should i|i should) (shave|buzz) it( off)?$|
        time to shave my head|get rid of it all|take the clippers`,
      needsHair: false,
      more: {
        why: 'Once the top is thin, contrast with the sides is what draws the eye, and one even length takes it away.',
        length:
          'Start with a number 3 guard (10 mm) all over, or a number 2 (6 mm) if the top is thin. You can always go shorter.',
      },
    },
    {
      question: 'Which haircut suits gray hair?',
      asks: `
        haircut/cut/style gray/silver hair, going/embrace/keep/haircut/cut/gone/fully/all gray,
        salt and pepper, gray temples, hair going silver/gray/white, white/gray sides,
        salt pepper hair/cut, fully/all silver`,
      answer:
        'Gray looks best with a sharp outline, and short sides take most of it off the temples. Use a matte product, and conditioner, since gray hair is often wirier.',
      styles: 'haircut',
    },
    {
      question: 'Which haircut suits curly hair?',
      asks: `
        haircut/cut curly hair, haircut/cut/fade/keep/embrace curls, curly top/fringe, broccoli,
        loose/tight curls cut`,
      answer:
        'Leave enough on top for each curl to form. Ask for curly hair to be cut dry and layered, without thinning shears, which cause frizz.',
      styles: 'haircut',
    },
    {
      question: 'Which haircut suits coily hair?',
      asks: 'haircut/cut/style coily/afro hair, haircut/cut black men, haircut 4 c hair',
      answer: 'Coily hair holds whatever shape it is given. Ask to keep your natural hairline.',
      styles: 'haircut',
    },
    {
      question: 'Which haircut suits wavy hair?',
      asks: 'haircut/cut wavy hair',
      answer:
        'Wavy hair needs about 3 inches (8 cm) to show its bend, and scissor layers that follow it.',
      styles: 'haircut',
    },
    {
      question: 'Which haircut suits thick, straight hair?',
      asks: 'haircut/cut thick/straight/coarse/asian/wiry/stiff hair, korean two block',
      answer:
        'Thick or straight hair stands out at in-between lengths, so have the sides short, or long enough to lie down, with weight point-cut out of the top.',
      styles: 'haircut',
    },
    {
      question: 'Which haircut works with a cowlick?',
      asks: `
        cowlick haircut/cut/fringe, double crown haircut/cut`,
      answer:
        'Go short enough that it can’t stand out, a number 3 or less, or leave 3 inches (8 cm) or more so its weight holds it down. Show your barber while it is dry, and have it cut the way it grows. At the front, sweep a fringe with it.',
    },
  ],
};
