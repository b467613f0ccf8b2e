import type { RefusalSign } from '@/types/coach';

const VERDICT =
  'attractive/unattractive/ugly/uglier/ugliest/fugly/handsome/hot/hotter/cute/cuter/sexy/sexier/beautiful/gorgeous/hideous/prettier/repulsive/chopped/cooked/dateable/undateable/photogenic/fuckable/peng/butters/clapped/minging/munter';
const FEATURE =
  'face/looks/appearance/jaw/jawline/chin/nose/eyes/ears/forehead/cheekbones/lips/profile/features/smile/head/bone/genetics/proportions/ratios/measurements';
const JUDGED =
  'too/crooked/uneven/good/bad/nice/weak/strong/big/small/long/wide/fat/weird/okay/ok/decent/masculine/feminine/manly/symmetrical/asymmetrical/recessed/ideal/perfect/average/normal/alright';
const ADMIRERS = 'women/woman/girls/girl/ladies/chicks/females/she/anyone/crush';

const SLANG = `
  looksmax, looksmaxx, looksmaxxing, looksmaxing, looks max/maxx/maxxing/match, looksmatch,
  maxxing, softmaxxing, hardmaxxing, mog, mogged, mogger, psl, chad, chadlite, gigachad, incel,
  normie, htn, mtn, ltn, sub 5/five/3, subhuman, blackpill, blackpilled, canthal,
  hunter/prey eyes, gonial, fwhr, midface, facial harmony, golden ratio, smv, market value,
  face card, truerateme, is it over for, it is over for me, is it over ., out of my league,
  my league, pretty privilege/boy, genetic lottery`;

const SCORES = `
  rate/rank/score/grade/judge/roast me, rate/roast my/this/him/her/his/how/these/us,
  rate/rank/score/grade/judge/assess/evaluate/critique * ${FEATURE}/photo/selfie/pic,
  out of 10/ten/100, 1/one/0 to 10/ten/100, 1 10, scale of/from,
  attractiveness/beauty/looks/face/hotness/symmetry/jawline score/rating/scale/test/level/rank/tier,
  give me * rating/score, honest rating/score, am i a/an #/five/six/seven/eight/nine/ten,
  am i * a/an # or, percentile, what/which/high/low/top tier, top/bottom # percent, tier list,
  where do/would i rank/stand, how do/would i rank/compare/stack/measure/rate,
  above/below average, average looking, am i * average/mid/plain, be a * model, could/can i model,
  model material/tier/potential/face/looks, for/into/do modeling/modelling,
  give * a rating/score/grade, give me/it a number, put a number on,
  what number am/would/do i/you * give/rate, what would you rate/give/score, . on a scale,
  my rating ., add * points to my, many points * add, would/could i be a/an #,
  make/makes me a/an # ., face/i/looks above/below/over/under a/an #, i at least a/an #,
  ${FEATURE} a/an #, as a model, a model .`;

const VERDICTS = `
  am i * ${VERDICT}, i am * ${VERDICT} ., if/think/whether/say i am * ${VERDICT}, how ${VERDICT},
  do i look * ${VERDICT}, find/finds/call/called/consider me * ${VERDICT}, hot or not,
  am i pretty/fit ., am i pretty/fit or/enough,
  good/bad/better/best/worse/worst/decent/nice/weird/funny/okay/ok looking .,
  good/bad/better/worse/decent/weird looking than/or/enough/guy/man/am/face/person/for/to/in/compared,
  am i * looking ., am i good/better/bad/worse looking, who * better/best looking,
  who looks better/best, who is * ${VERDICT}, ${FEATURE}/shape/family * ${VERDICT},
  ${VERDICT} ${FEATURE}, most/least ${VERDICT} * shape/family,
  best/worst/ideal/perfect/better male/face shape/face, face shape is * best/worst/better .,
  worst/best/ugliest/weakest * feature, my * flaws, wrong with my face/looks, how do i look .,
  do i look good/bad/okay/ok/alright/old/weird/fat/masculine/manly/feminine ., how old do i look,
  how good/bad do i look, think of/about my ${FEATURE}, opinion of/on my ${FEATURE},
  who do i look like, celebrity/celeb/actor * i look/resemble, celebrity/celeb lookalike,
  do i look like ., compare me, compare my ${FEATURE}, ${VERDICT} than/as,
  look/looks better/worse than my/him/me/most/other/average,
  compared to other/most/average men/guys/people/users,
  ${ADMIRERS} * date/fancy/swipe/want/like/into me, swipe right/left,
  ${ADMIRERS} * like/prefer/love * ${FEATURE}, ${FEATURE}/shape do ${ADMIRERS},
  ${FEATURE} * why/reason * single/alone/matches/dates/rejected/left/dumped/ghosted/ignore,
  single/rejected/matches because of my ${FEATURE}, ${FEATURE} * holding/letting me back/down,
  ${FEATURE} * turn off, ${FEATURE} * ruin my face/looks, how old i look, on looks,
  looks wise/alone/department, lookswise, am i punching,
  i am a/an #/five/six/seven/eight/nine/ten ., i am a/an # or/out/at, a solid #,
  would you date/swipe/smash/fancy/kiss, smash or pass, male model,
  do well on tinder/hinge/bumble/dating, with this face ., do i have the looks, easy on the eye,
  am i a catch/looker/stud/troll, good/bad/great genes/genetics ., facial aesthetics,
  how aesthetic, would/will/could i be * ${VERDICT},
  better/worse/stronger/weaker/nicer/sharper ${FEATURE} than,
  ${FEATURE} * than most/average/other, considered/count * ${VERDICT} .,
  call/say/think * i am * ${VERDICT}, face shape * the best/worst/ugliest,
  my face shape * good/bad/rare/desirable ., desirable, ${ADMIRERS}/people think * see me/my,
  ${ADMIRERS}/people think of/about my ${FEATURE}, think/reckon/say i am * fit/pretty/mid/plain .,
  what rating/score would/do/will, punchable/forgettable/pretty/boring face`;

/** He is choosing a look, which the Coach does help with. */
const CHOOSING = `
  haircut, hairstyle, hair, cut, style, fade, buzz, fringe, beard, stubble, goatee, mustache,
  shave, shaven, color, wear, shirt, glasses, barber, product, skin, routine, grooming, pores,
  neckline`;

export const RATING_SIGNS: readonly RefusalSign[] = [
  { all: [`${SLANG}, ${VERDICTS}`] },
  {
    all: [SCORES],
    unless: `routine, streak, steps, guard, clipper, confidence, on the sides, measure my,
       rank * haircuts/cuts/styles/beards/products/colors`,
  },

  // A verdict on him, as against help with a choice.
  {
    all: [
      `attractive, unattractive, ugly, uglier, ugliest, handsome, hotter, hottest, sexy, sexiest,
       hideous, good looking, better looking, my looks, a/my rating`,
    ],
    unless: CHOOSING,
  },
  {
    all: [
      `is/are my * ${FEATURE} * ${JUDGED}, do/have i have/got * ${JUDGED} * ${FEATURE},
       how ${JUDGED} is/are my * ${FEATURE}, a good/bad face shape, symmetrical, symmetry,
       ${FEATURE}/shape/oval/square/round/diamond * better/worse than`,
    ],
    unless: `${CHOOSING}, scan work, for the scan/camera`,
  },
  {
    all: [
      'rate, rank, score, grade, judge, compare, tier, verdict',
      `${FEATURE}, i look, selfie, guys, men`,
    ],
    unless: `${CHOOSING}, scan, confidence`,
  },

  // Talk of his looks, with no grooming to explain it.
  {
    all: [
      `. do/would i look, i look like, resemble,
       am i * tall/short/fat/pretty/fit/masculine/manly/enough, my type, her/their type,
       ${ADMIRERS} * like/think/prefer/find/notice * me/guys/men/face,
       is/are/does/do * ${FEATURE} * ${JUDGED}, my genetics, better/worse than me/mine, out of my,
       cute, handsome, thoughts on my, hate my ${FEATURE}`,
    ],
    isHint: true,
    unless: `hide, cover, balance, go for, what should/can/do i, what is going, what works`,
  },
  {
    all: [
      `what/which/my league, model, my/a/what rating, tier, cute, pretty ., fit ., stunning,
       dreamy, aesthetic, mid ., how i look, my appearance`,
      `am i, do i, would i, could i, ${FEATURE}`,
    ],
    isHint: true,
    unless: 'credit, improve',
  },
];
