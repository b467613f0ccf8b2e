/** The word that the topics use, and what else men call it. The longest match wins. */
export const SYNONYMS: Readonly<Record<string, string>> = {
  haircut:
    'sick trim, fresh trim, me a trim, best trim, what trim, hair cut, hairstyle, hairdo, hair styles',
  hair: 'barnet',
  barber: 'hairdresser, stylist, barbershop, hairstylist',
  buzz: 'buzzcut, buzz cut, induction cut, skinhead',
  crew: 'crewcut, crew cut, high and tight',
  'skinfade fade': 'skin fade, bald fade, zero fade, skinfade',
  sidepart: 'side part, comb over, combover, side sweep, side swept',
  curtains: 'middle part, center part, centre part, eboy',
  slick: 'slickback',
  pompadour: 'pomp',
  mohawk: 'faux hawk, fauxhawk, mohican',
  fringe: 'bangs',
  lineup: 'line up, shape up, edge up, shapeup',
  bun: 'manbun, top knot, topknot',
  locs: 'dreads, dreadlocks',
  braids: 'cornrows',
  coily: 'kinky',
  curl: 'curly',
  texturizing: 'texturize, texturise, texturising, texturized',
  'pull off': 'rock, carry off, get away with',
  shaver: 'oneblade',
  cream: 'creme',
  healthy: 'healthier',
  smell: 'pong, whiff, stink, reek, smelly',
  puffy: 'poofy',
  crunchy: 'crispy, crunch',
  flakes: 'flaky',
  'dandruff shampoo': 'head and shoulders',
  bald: 'balding, baldness',
  thin: 'thinning',
  frizz: 'frizzy',
  cowlick: 'cow lick, cows lick',
  blowdry: 'blow dry, blow dryer, blow drying, hair dryer, hairdryer, blowdryer, dryer',
  leavein: 'leave in conditioner, a leave in',
  dryshampoo: 'dry shampoo',
  hairspray: 'hair spray',
  dye: 'die, dying, dyeing, dieing',
  number: 'grade',
  '1': 'one',
  '2': 'two',
  '3': 'three',
  '4': 'four',
  mm: 'millimeters, millimetres',
  beard: 'facial hair, whiskers, face fuzz, beard hair',
  stubble: 'scruff, oclock shadow, o clock shadow',
  mustache: 'mo, movember, mustache hair',
  cleanshaven: 'clean shaven, shaven',
  neckline: 'neck line',
  cheekline: 'cheek line',
  jaw: 'jawline, jaw line',
  conditioner: 'condition',
  spiky: 'spike',
  itch: 'itchy, itchiness',
  ingrown: 'ingrown hair, in grown, ingrowing hair, ingrowing',
  nosehair: 'nose hair, ear hair, nostril hair, nasal hair',
  eyebrows: 'brows, eye brows',
  unibrow: 'monobrow',
  cleanser: 'face wash, facewash, cleanse',
  bodywash: 'body wash, shower gel',
  sunscreen:
    'spf, factor 15, factor 30, factor 50, suncream, sun cream, sunblock, sun block, sun screen',
  minute: 'min',
  oily: 'look dirty, chip pan, oil slick, greasy, grease, oiliness',
  pimple: 'zit, breakout, break out, whitehead, blemish',
  blackheads: 'black heads',
  tzone: 't zone',
  undertone: 'skin tone, skintone, under tone, skin color',
  washedout: 'wash me out, look washed out, less washed out',
  shirt: 't shirt, tshirt, tee, jumper, sweater, hoodie, polo, jacket, coat, scarf, knitwear',
  // Listed here as well, so that a typo in a British spelling is mended.
  color: 'colour, colours',
  clothes: 'outfit, wardrobe',
  glasses: 'frames, sunglasses, specs, spectacles, eyeglasses',
  cologne: 'perfume, scent',
  'app say': 'it says, it said, it gave me, it told me, it thinks',
  'kept look': 'what is my look, my chosen look',
  todo: 'have to do, need to do, left to do, supposed to do',
  faceshape: 'face shape, shaped face, face type, shape of my face, shape is my face, facial shape',
  rectangle: 'oblong, rectangular',
  triangle: 'triangular, pear',
  rescan: 're scan',
  scan: 'scanner',
  reminder: 'notification, notify, nudge, ping',
  routine: 'regimen, regime',
  step: 'task',
  photo: 'selfie, picture, pic, screenshot',
  suit: 'flatter, suitable, complement',
  recommend: 'suggest, recommendation, recs',
  big: 'enormous, large, huge, massive, giant',
  okay: 'ok, alright',
  again: 'go back',
  often: 'frequently, frequency, regularly, how many times',
  allday: 'all day, all night',
  daily: 'every day, each day, every single day',
  howlong: 'how long',
  howmuch: 'how much',
  define: 'what is a, what is an, what exactly is, what even is, definition',
  damage: 'harm, harmful, fry',
  'shave head': 'bic my head, bicing my head, bicking my head',
  head: 'dome, noggin',
  advice: 'any tips, some tips, got tips',
  thick: 'dense',
  professional: 'respectable, promoted, promotion, client facing',
  bored: 'boring, stuck in',
  chubby: 'rounder, plump, put on weight',
  shiny: 'glisten, glazed, gleaming',
  wrinkles: 'creases',
  flat: 'pancake',
  order: 'sequence',
  grain: 'the growth',
  sticks: 'pokes, juts',
  beginner: 'first timer, newbie, novice',
  wedding: 'best man, groomsman, shaadi',
  travel: 'abroad, camping',
  'air dry': 'i dry',
  look: 'looks, looking',
};

/** They help to tell two topics apart, but turn up in questions about anything. */
export const WEAK_WORDS = `
  how why when where who not no get got make go goes use need good best better bad look work up
  out off just too all more keep take put try know think help new time day way right well never
  always only now you first same many much okay 1 2 3 4 5`;

export const STOP_WORDS = `
  a an the i me my mine am is are was were be been being it this that these those there here to of
  for in on at by as with from into about and or but so if then than do does did have has had can
  could should would will shall may might must what which some any he him his she her they them
  their we our your really very quite pretty bit lot kind sort thing something stuff please bro
  mate dude man guys lol tbh ngl honestly actually basically literally ever also still want
  wondering like because since though anyway`;

/** They may stand beside a style or a product without asking anything more about it. */
export const PLAIN_WORDS = `
  hair haircut cut beard style face faceshape shape barber skin color suit one versus difference
  different differ compare between pick choose say tell ask exactly even instead else maybe guess
  mean sure give list top result option idea type actually other each both either again usually
  getting going done like love nice sounds interesting curious question quick yes thanks apply
  someone guy men person myself wear hey hello before after less least most enough now currently
  advice wise wrong properly redone thoughts reckon shout yay nay damn decent probably hit through`;
