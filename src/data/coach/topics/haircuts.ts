import type { TopicGroup } from '@/types/coach';
import { FADE_ADVICE, whatSuits, whatToSkip } from '../familyAdvice';
import { firstPicks, forFace, say } from '../sentences';

export const CHOOSING_A_CUT: TopicGroup = {
  intent: 'haircut',
  topics: [
    {
      question: 'Which haircut suits me?',
      asks: `
        haircut, haircut/cut/style suit/best/good/recommend, haircut/cut/style/hair faceshape/face,
        haircut/cut/style/hair oval/round/square/rectangle/diamond/heart/triangle face,
        haircut/cut get, haircut/cut/style suit faceshape, haircut/cut ideas,
        haircut/cut based scan/result, haircut long face, haircut square/wide/strong jaw,
        next cut/haircut, haircut/cut fit, cut/haircut go for, wear hair, hair face,
        haircuts app pick/recommend`,
      answer: (facts, family) =>
        family
          ? whatSuits('haircuts', facts, family)
          : 'A short taper with about 2 inches (5 cm) of texture on top suits most men and grows out well. Take a scan and I can narrow it down to your face shape.',
      link: 'haircut',
      leadsTo: ['What do I say to my barber?'],
    },
    {
      question: 'Which haircuts should I avoid?',
      asks: `
        haircut/cut/style avoid/worst/skip, haircut/cut/style stay away, haircut/cut not suit,
        haircut/cut avoid faceshape/face, haircut/cut/style steer clear`,
      answer: (_, family) =>
        family
          ? whatToSkip('haircuts', family)
          : 'Skip cuts that repeat what your face already has plenty of: height on a long face, or width on a round one. Skip any that need more styling than you will really do.',
      link: 'haircut',
    },
    {
      question: 'What is a low-maintenance haircut?',
      asks: `
        low maintenance/effort, easy/easiest/lazy/simple/practical haircut/cut,
        haircut/cut no/zero/without/not styling/product/effort, haircut/cut wash and go,
        haircut/cut gym/sport/helmet/summer/running, haircut/cut grows out well,
        haircut/cut hot weather, least upkeep, not want style, not bothered styling,
        haircut/cut hat/helmet/cap, haircut/cut leave/last months/longest, hard hat, trim helmet,
        towel dry leave/go, roll out bed haircut, no fuss/faff, fuss free, haircut/cut swimming`,
      answer:
        'A buzz cut needs no styling but a trim every 2 to 3 weeks. A crew cut or short crop with a low taper takes a minute in the morning and lasts 4 to 5. Skin fades and tall tops are the most work.',
      link: 'hairProfile',
    },
    {
      question: 'Which haircut works for the office?',
      asks: `
        haircut/cut/hair professional/office/corporate/business/smart/formal/conservative/classic,
        haircut/cut job interview, haircut/cut for work/lawyer/bank, work going out, tidy new job`,
      answer:
        'A side part, Ivy League or crew cut with a low taper fits any workplace. Tidy edges count for more than length, so keep the neckline and ears clean and use a matte product.',
      link: 'haircut',
    },
    {
      question: 'How do I try a new look without regretting it?',
      asks: `
        new/different/fresh look/haircut/style, bored/tired/sick same haircut/hair,
        change/switch haircut/hair, trendy/popular/modern/trending/cool haircut/cut,
        haircut/cut for wedding/date/prom, fancy/need/time change,
        same haircut/cut/sides years/school, haircut/cut more attractive/handsome, hate hair,
        hottest/latest haircut, haircut right now, different look, bowl cut,
        sick/bored/tired quiff/fade/buzz/crop/fringe next, always had same, time change,
        never had anything, makeover`,
      answer: (facts) =>
        say(
          'Change one thing at a time: the height of the taper, the direction of the front, or an inch on top. Hair grows about half an inch a month, so go longer than you think on the first try.',
          firstPicks(facts.haircuts),
        ),
      link: 'haircut',
    },
    {
      question: 'Which haircut suits my age?',
      asks: `
        haircut/cut/hair age/older/younger/mature/teenager/teen,
        haircut/cut man/guy 30/40/45/50/60/forties/fifties, haircut/cut year old,
        too old haircut/fade/hair, haircut baby face, haircut/cut 20/30/40/50/60 s,
        haircut/cut dad/grandad/student/school/college, middle aged`,
      answer:
        'Choose by the hair you have today and not by your age. A part and a neat taper read as more mature, while texture and a fringe read as younger. As hair gets finer, shorter usually looks fuller.',
    },
    {
      question: 'Which haircut makes a full face look slimmer?',
      asks: `
        haircut/cut/hair face slimmer/thinner/leaner/longer,
        haircut/cut/hair chubby/fat/wide face/cheeks, haircut/cut double/weak chin,
        haircut/cut sharper/defined jaw, haircut/cut less round, haircut look taller,
        haircut/cut heavier/bigger/overweight/heavy/fat, haircut/cut jaw`,
      answer:
        'Short sides and some height. Ask for a mid fade from a number 1 or 2, the corners kept square, and 2 to 3 inches (5 to 8 cm) on top to wear up. A flat fringe or bulk over the ears does the opposite.',
    },
    {
      question: 'Which haircut makes a narrow face look wider?',
      asks: `
        narrow/skinny face/head haircut/cut, haircut/cut face/jaw wider/fuller`,
      answer:
        'Keep some width at the sides, with a scissor cut or low taper, and little height on top. A fringe, curtains or a side part all help. High fades and tall quiffs make a face look narrower.',
    },
    {
      question: 'Which haircut suits a high forehead?',
      asks: `
        big/high/tall/wide forehead, haircut/cut/hide/cover forehead, fivehead,
        forehead fringe/cover, haircut small/low/narrow forehead`,
      answer:
        'Bring some hair forward with a textured crop, a loose fringe or a side sweep. Ask for the edge to be point-cut so it looks broken and not blunt. Slick backs and tall quiffs show more forehead.',
    },
    {
      question: 'Which haircut works with ears that stick out?',
      asks: `
        ears stick out, big/prominent/protruding ears, haircut/cut/hide/cover ears, jug ears,
        ears fade/buzz`,
      answer:
        'Leave some weight at the sides, a number 4 (13 mm) or scissor length, with a low taper. That fills the gap between ear and head. High skin fades draw the eye to the ears.',
    },
    {
      question: 'Can a haircut balance my head shape?',
      asks: `
        haircut/cut big/small/flat/bumpy/pointy/egg head, flat back head,
        haircut/cut/hair scar/birthmark, haircut/cut big nose, haircut/cut long/short neck,
        big/small/flat/wide head, head shape`,
      answer:
        'A barber leaves weight where the head is flat or scarred and goes closer where it is full. Some volume at the front balances a strong nose. Point out what you have in mind, and keep any fade below it.',
    },
    {
      question: 'Which fade height suits my face?',
      asks: `
        low/mid/high fade suit/best/better/get, low/mid/high fade face/faceshape,
        low high fade suit/best/better/face, keep/leave length sides,
        sides longer/fuller/shorter suit`,
      answer: (_, family) =>
        say(
          'A low fade keeps width and looks classic, a high one adds height and looks sharper, and mid is the safe first try.',
          forFace(family, FADE_ADVICE),
        ),
      link: 'haircut',
    },
    {
      question: 'Should I go short or long?',
      asks: `
        hair short or long, long/longer/medium/short/shorter hair suit, pull off long hair,
        shoulder/medium length hair/haircut, keep hair short grow, cut hair short, go shorter,
        bun/ponytail suit, long hair look good, long/longer hair work, bun,
        bun dead/outdated/still, keep short let longer/grow, chop off, long hair worth`,
      answer: ({ hairProfile }, family) =>
        say(
          'Short hair is quicker each morning but needs more visits. Long hair works best with medium or thick density, and needs layers.',
          hairProfile?.density === 'thin' && 'With thin hair, shorter will look fuller.',
          forFace(family, {
            round: 'long hair should fall past the jaw.',
            rectangle: 'ear to jaw length adds useful width.',
          }),
        ),
    },
    {
      question: 'How do I grow my hair out?',
      asks: `
        grow/growing hair out/long/longer, hair awkward/ugly stage/phase/length,
        growing out buzz/fade/undercut/fringe/haircut, between stage, cut while/wait long/grow,
        let grow buzz, hair transition, growing out buzz/fade/undercut, grow out shaved head,
        awkward stage/phase buzz/hair`,
      answer:
        'Let the top grow, and have only the neck and ears tidied every 8 to 10 weeks so the back doesn’t run ahead. Tell your barber the goal. Months 3 to 8 are the awkward part: push it back with a light cream.',
    },
  ],
};

export const CUTS_BY_HAIR: TopicGroup = {
  intent: 'haircut',
  topics: [
    {
      question: 'Which haircut works for thinning hair?',
      asks: `
        haircut/cut thinning/thin/fine hair, style thinning, wear hair thinning,
        thinning/thin/balding top, hide/disguise/cover thinning/balding, haircut/cut balding,
        haircut/cut losing/loss hair, scalp showing through, hair getting thin/thinner,
        thinning front, wispy/sparse hair/top, thinning cut, thinning sidepart/quiff/fringe`,
      answer:
        'Go shorter, and take the sides shorter still so the top looks fuller beside them. A textured crop, crew cut or buzz cut all work. Ask for no thinning shears on top, and skip long comb-overs and wet-look gel.',
      link: 'hairProfile',
    },
    {
      question: 'Which haircut works with a receding hairline?',
      asks: `
        receding, haircut/cut/style/hide receding hairline, widows peak,
        high/uneven/bad/mature hairline, hairline going/moving back, haircut/cut temples,
        m shaped hairline, norwood, haircut/cut norwood, haircut/cut hairline,
        corners/temples creeping/going/moving back, hairline buzz/fringe/hide, hairline,
        hair receding`,
      answer:
        'Work with it. A textured crop or Caesar worn forward softens the corners, and a crew cut or buzz with faded sides makes them look intended. Long hair pulled across or slicked back shows more.',
      link: 'hairProfile',
    },
    {
      question: 'Which haircut hides a thin crown?',
      asks: `
        thin/thinning/balding crown, hide/cover/haircut/cut bald spot/patch,
        bald spot/patch back head, crown see through, haircut/cut/style crown`,
      answer:
        'While the spot is small, keep 1 to 2 inches (3 to 5 cm) of texture around it and fade the back fairly high to cut the contrast. Once it is wider than your palm, a number 1 or 2 all over looks cleaner than covering it.',
    },
    {
      question: 'Is it time to shave my head?',
      asks: `
        time shave head, shave/buzz all off, bald suit/look, shaved head suit/look, pull off bald,
        embrace/go bald, balding/thinning/receding shave off/head, just shave head, horseshoe,
        time give up buzz/shave, wispy/thin take all off, not much/little/nothing left top`,
      answer:
        'If you spend your mornings arranging it to cover, it is worth a try. Step down: a number 2 all over for two weeks, then a 1, then the razor. Stubble or a short beard gives a shaved head a frame.',
    },
    {
      question: 'Which haircut suits gray hair?',
      asks: `
        haircut/cut/style gray/graying/silver hair, going gray, salt and pepper,
        embrace/keep gray, gray temples, gray hair look good, haircut/cut gray,
        hair going silver/gray/white, gone/fully/all gray, white/gray sides, salt pepper hair/cut`,
      answer:
        'Gray looks best with a sharp outline: a crew cut, side part or textured crop. A taper takes most of the gray off the temples. Use a matte product, and conditioner, since gray hair is often wirier.',
    },
    {
      question: 'Which haircut suits curly hair?',
      asks: `
        haircut/cut curly hair, haircut/cut/fade curls, curly top/fringe, broccoli,
        keep/embrace curls, loose/tight curls cut`,
      answer:
        'Keep 2 to 4 inches (5 to 10 cm) on top so each curl can form, with a taper or fade below. Ask for it to be cut dry and layered, without thinning shears, which cause frizz. Curls spring up shorter than they look wet.',
      link: 'hairProfile',
    },
    {
      question: 'Which haircut suits coily hair?',
      asks: `
        haircut/cut/style coily/afro hair, haircut/cut black men/guy,
        afro/locs/twists/braids suit/get, high top, haircut 4 c hair, flat top, pull off flat top`,
      answer:
        'Coily hair holds whatever shape it is given: waves or a line-up with a fade when short, sponge coils at 1 to 2 inches, and a tapered afro, twists or locs beyond that. Ask to keep your natural hairline.',
      link: 'hairProfile',
    },
    {
      question: 'Which haircut suits wavy hair?',
      asks: 'haircut/cut wavy hair',
      answer:
        'Waves need about 3 inches (8 cm) to show. A side sweep, textured fringe or layered flow uses them well. Ask for scissor layers that follow the bend, with a low taper.',
      link: 'hairProfile',
    },
    {
      question: 'Which haircut suits thick, straight hair?',
      asks: 'haircut/cut thick/straight/coarse/asian/wiry/stiff hair, korean two block',
      answer:
        'Thick, straight hair stands out at in-between lengths, so take the sides to a number 2 or less, or leave them long enough to lie down. A textured crop, brush-up or two-block works well, with weight point-cut out of the top.',
      link: 'hairProfile',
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
