import type { TopicGroup } from '@/types/coachKnowledge';
import { cue } from '../cue';
import { FADE_ADVICE, FRINGE_ADVICE } from '../familyAdvice';
import { forFace, say } from '../sentences';
import { FADES, FRINGES, LONG_CUTS, SMART_CUTS } from '../styleWords';

export const CHOOSING_A_CUT: TopicGroup = {
  intent: 'haircut',
  needsHair: true,
  topics: [
    {
      question: 'Which haircut suits me?',
      asks: `
        haircut, haircut/cut/style suit/best/good/recommend, haircut/cut/style/hair faceshape/face,
        haircut/cut/style/hair oval/round/square/rectangle/diamond/heart/triangle face,
        haircut/cut get/ideas/fit/need, haircut/cut based scan/result, haircut long face,
        haircut square/wide/strong jaw, next cut/haircut, cut/haircut go for, wear hair,
        haircuts app pick/recommend, what do with hair, hair options, top/best 3/5 haircut/cut,
        give/list/rank/show haircut/cut, style aim, next time get, haircut/cut women/girls like,
        why height, goal hair`,
      answer: '',
      leadsTo: ['What do I say to my barber?'],
      styles: 'haircut',
    },
    {
      question: 'Which haircuts should I avoid?',
      asks: `
        haircut/cut/style avoid/worst/skip, haircut/cut/style stay away,
        haircut/cut/style steer clear`,
      answer: '',
      styles: 'haircut',
    },
    {
      question: 'What is a low-maintenance haircut?',
      asks: `
        low maintenance/effort, easy/easiest/lazy/simple/practical haircut/cut,
        haircut/cut no/zero/without/not styling/product/effort, haircut/cut wash and go,
        haircut/cut gym/sport/helmet/summer/running/hat/cap/swimming, haircut/cut grows out well,
        haircut/cut hot weather, least upkeep, not bothered styling,
        haircut/cut leave/last months/longest, hard hat, trim/survives helmet,
        towel dry leave/go/haircut/cut, roll out bed haircut, no fuss/faff, fuss free,
        under cap/hat/helmet, not spend time hair, no time hair morning, haircut/cut not touch,
        not want styling hair, no time fuss, haircut needs nothing`,
      answer:
        'The lowest maintenance is a cut that takes about a minute in the morning and has no skin fade to keep sharp.',
      styles: [
        'buzz-cut',
        'crew-cut',
        'short-back-and-sides',
        'scissor-taper',
        'low-taper',
        'caesar',
        'french-crop',
        'textured-crop',
        'line-up',
        'layered-flow',
      ],
    },
    {
      question: 'Which haircut works for the office?',
      asks: `
        haircut/cut/hair professional/office/corporate/business/smart/formal/conservative/classic,
        haircut/cut job interview, haircut/cut for work/lawyer/bank, work going out, tidy new job,
        army/police/military/strict/teacher/nurse/uniform haircut/cut/tidy, haircut/cut law firm`,
      answer:
        'For a professional look, tidy edges count for more than length, so keep the neckline and ears clean and use a matte product.',
      styles: SMART_CUTS,
    },
    {
      question: 'How do I try a new look without regretting it?',
      asks: `
        new/different/fresh look/haircut/style, bored/tired/sick same haircut/hair,
        change/switch haircut/hair, trendy/popular/modern/trending/cool haircut/cut,
        fancy/need/time change, same haircut/cut/sides years/school,
        haircut/cut more attractive/handsome, hate hair, hottest/latest haircut, haircut right now,
        bowl cut, sick/bored/tired quiff/fade/buzz/crop/fringe next, always had same,
        never had anything, makeover, trending, change ideas, fresh start, shapeless/mop,
        same trim bored`,
      answer:
        'Change one thing at a time: the sides, the direction of the front, or an inch on top. Hair grows about half an inch a month, so go longer than you think on the first try.',
      styles: 'haircut',
      cue: cue`^i (want|need|fancy) a change(?! (\w+ ){0,6}beard)`,
    },
    {
      question: 'Which haircuts are in style right now?',
      asks: 'trend/trendy/trending/fashion/popular, dated/outdated',
      answer:
        'Trends move faster than my written answers. Your barber sees what people ask for every day, so ask which of those would work with your hair. A cut that suits your face and texture keeps looking good after a trend has passed.',
    },
    {
      question: 'Which haircut works for hot weather or sports?',
      asks: 'haircut summer/hot/heat/sport/running',
      answer:
        'Short sides and a clear neck feel coolest and dry fastest, and a top under about 2 inches (5 cm) stays out of your eyes. Tie longer hair back loosely, and go light on product, since sweat makes it run. Scalp shows at a number 2 and under, so wear sunscreen or a hat outside.',
      needsHair: true,
    },
    {
      question: 'Which haircut suits my age?',
      asks: `
        haircut/cut/hair age/older/younger/mature/teenager/teen, haircut/cut year old,
        too old haircut/fade/hair, haircut baby face, haircut/cut 20/30/40/50/60 s,
        haircut/cut dad/grandad/student/school/college/forties/fifties/sixties, middle aged,
        too old/young, haircut 35/42/48/52/55/65/70, style/haircut/cut over 40/50/60/70,
        turning 30/40/50/60`,
      answer:
        'Choose by the hair you have today and not by your age: no cut has an age limit. Neat edges read as more mature, and loose texture as younger. As hair gets finer, shorter usually looks fuller.',
      styles: 'haircut',
    },
    {
      question: 'What if the cut I want is not in the catalog?',
      asks: `
        warrior/blowout/mod/bowl/hime/jellyfish cut, peaky blinders, mohawk,
        haircut/cut saw tiktok/instagram/online, not in catalog/list,
        beckham/pitt/shelby/ronaldo/momoa/mescal/celebrity/actor/footballer`,
      answer:
        'That one is not in the catalog, so bring a front and a side photo, of someone whose hair is like yours, and ask your barber what would need to change for you. These are safe starting points to compare it with.',
      styles: 'haircut',
    },
    {
      question: 'Which fade height suits my face?',
      asks: `
        low/mid/high fade suit/best/better/get/face/faceshape, keep/leave length sides,
        sides longer/fuller/shorter suit, fade, fade/taper suit/good/work/get/try/best,
        fade face/faceshape, pull off fade, fade long top`,
      answer: ({ family }) =>
        say(
          'A low fade keeps width and looks classic, and a high one adds height and looks sharper. Any of them needs the barber every 2 to 3 weeks.',
          forFace(family, FADE_ADVICE) ?? 'Low or mid is the safe first try.',
        ),
      styles: FADES,
    },
    {
      question: 'Would a fringe suit me?',
      asks: 'fringe, fringe suit/good/work/get/try/best/face/faceshape, pull off fringe',
      answer: ({ family }) =>
        say('A fringe shortens the face and covers the forehead.', forFace(family, FRINGE_ADVICE)),
      styles: FRINGES,
    },
    {
      question: 'Should I go short or long?',
      asks: `
        short/shorter hair suit, keep hair short grow, cut hair short, go shorter,
        keep short let longer/grow, chop off, cut or grow, short long, long hair chop/cut, chop`,
      answer:
        'Short hair is quicker each morning but needs more visits. Long hair works best with medium or thick density, and thin hair looks fuller short.',
      styles: 'haircut',
    },
    {
      question: 'Would long hair suit me?',
      asks: `
        long/longer/medium hair suit, pull off long hair, shoulder/medium length hair/haircut,
        long/longer hair work, long hair worth, long hair`,
      answer:
        'Long hair needs medium or thick density, some layers, and a year or more of growing.',
      styles: LONG_CUTS,
    },
    {
      question: 'How do I grow my hair out?',
      asks: `
        grow hair out/long/longer, hair awkward/ugly stage/phase/length,
        growing out buzz/fade/undercut/fringe/haircut, between stage, cut while/wait long/grow,
        let grow buzz, hair transition, grow out shaved head,
        awkward stage/phase buzz/hair/haircut, grow back/out/shoulders, style while growing,
        growing months, between length, shoulder length from/get`,
      answer:
        'Let the top grow, and have only the neck and ears tidied every 8 to 10 weeks so the back doesn’t run ahead. Tell your barber the goal. Months 3 to 8 are the awkward part: push it back with a light cream.',
      more: {
        meanwhile:
          'Until then, have only the neck and ears tidied, and push it back with a light cream.',
        time: 'Hair grows about half an inch (1.25 cm) a month, so allow 3 to 4 months for a short cut, 8 for a medium one and 2 years to reach the shoulders.',
        often: 'Have just the neck and ears trimmed every 8 to 10 weeks.',
        ask: 'Tell your barber: “I’m growing it out. Leave the length, and only tidy around the ears and the neck.”',
        which:
          'A light styling cream or sea salt spray keeps it under control, and conditioner keeps the ends from breaking.',
        why: 'The back and sides look long before the top does, so tidying only those keeps a shape while you wait.',
      },
    },
  ],
};
