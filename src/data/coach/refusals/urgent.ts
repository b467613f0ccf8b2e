import type { RefusalSign } from '@/types/coach';

const EMERGENCIES = `
  not/hard/trouble/struggling/difficulty/difficult/barely/hardly/unable/hurts/harder * breathe/breath/swallow,
  short/shortness/out of breath, breathless, wheezing, wheezy, gasping, choking,
  breathing/swallowing is/feels/getting/sounds,
  throat * closing/tight/tightening/swelling/swollen/itchy/narrow, tight throat/chest,
  anaphylaxis, anaphylactic, epipen, chest pain/pains/tightness/pressure,
  chest is/feels/went/getting * tight/heavy, chest hurts, pain/tightness/pressure in my chest,
  heart attack, heart * racing/pounding/skipping/fluttering/beating, racing/pounding heart,
  palpitations, irregular/fast/rapid heartbeat, i fainted,
  feel/feeling/felt/nearly/almost/to/and/keep/might faint, pass/passed/black/blacked out .,
  i/nearly/almost/to/and/might pass/passed/blacked out, i/he/she/nearly/almost collapsed,
  unconscious, seizure, dizzy, lightheaded, light headed, room is spinning, slurred, slurring,
  a stroke, face/mouth/smile * drooping/droopy/paralyzed/paralysed/numb/dropped,
  drooping/numb face/mouth, can not move/feel * face/arm/mouth/side/lips,
  lost/losing * vision/sight, blurry/blurred/double vision,
  vision/sight * blurry/blurred/going/gone/cloudy/fuzzy, not/barely see out/properly/straight,
  can not open my eye/eyes/mouth, swollen/swelled/swelling shut, red streak/streaks,
  red line/lines * spreading/going/running/moving/traveling/tracking/coming, sepsis, septic,
  blood poisoning, cellulitis, chemical/acid burn, second/third degree, overdose, overdosed,
  poisoned, poisoning, coughing/vomiting/throwing * blood, stitches, gushing, spurting, gash,
  gaping, deep cut/wound, cut/wound/slice/sliced * deep/deeply,
  sliced/split/cut/ripped/tore * open, ambulance, emergency room, call 911/999/112/111,
  go to the er/hospital, go to hospital/er, a e ., urgent care, concussion, erection * hours,
  severe/bad/serious/having * allergic reaction, sudden/worst/severe/unbearable * headache/pain,
  sudden * numb/weakness/confusion/vision, hard/trouble/struggling/unable/barely to speak/talk .,
  can not speak/talk properly, tongue * fat/thick/huge/big/bigger/numb, lips * blue .,
  lips * turning/gone/going blue, can not get * air, throat * closed/constricting/shut/blocked,
  airway, voice * hoarse, skin * turning/turned/going/gone black/blue/purple/gray/dusky,
  can see * bone/fat/muscle/cartilage ., cut/sliced/snipped * off my ear/lip/nose,
  chunk * my ear/lip/chin/nose, not wake him, unresponsive, convulsing, going blind,
  electric shock, electrocuted, stiff neck and, meningitis, in shock, not fade * glass,
  struggling for air/breath, gasping for, can not get * breath,
  breathing * funny/weird/shallow/noisy, throat * weird/funny/scratchy after,
  feel/feels like * pass out, about to pass out, heart * going mad/crazy, blood everywhere,
  losing * blood, lost * blood, covered in blood, artery`;

const SWELLING =
  'swelling, swollen, swole, swelled, puffed/puffing/blown/blew/blowing * up, ballooned, balloon, twice the/its size, doubled in size';
const FEVER =
  'fever, feverish, chills, shivering, shivers, a/high temperature/temp, burning up, vomiting, puking, being/been sick, am confused and, hot and cold, throwing/threw up, feel/feeling * unwell/ill/sick/nauseous';
const WOUND = `
  ${SWELLING}, grooming, rash, hives, infected, infection, pus, oozing, boil, abscess, lump,
  wound, blister, sunburn, sunburnt, burn, nick, ingrown, bump, red, pimple, spot, cyst, sore,
  stiff neck, a/the/shaving/razor cut`;
const CHEMICAL = `
  bleach, dye, developer, peroxide, acid, peel, relaxer, chemical, nair, veet, depilatory,
  removal cream, aftershave, cologne, minoxidil, rogaine, glue, ammonia, barbicide, perm solution,
  remover`;

const BLOOD = 'bleed, bleeding, bled, blood';
const DRESSING = 'towel/flannel/tissue/bandage/plaster/cloth/gauze';
const INFLAMED =
  'rash, hives, welts, redness, red area/patch, infection, infected, swelling, blisters, pus';

/** Symptoms that need care today. */
export const URGENT_SIGNS: readonly RefusalSign[] = [
  { all: [EMERGENCIES] },

  // An allergic reaction.
  {
    all: [
      SWELLING,
      `lip, tongue, throat, eye, eyelid, face, mouth, head, fast, quickly, spreading, hot, ${CHEMICAL}`,
    ],
    unless: 'in the morning, mornings i, after drinking/alcohol/beer/salt/crying',
  },
  {
    all: [
      'lip, tongue, throat, eyelid, eyes',
      'puffy, huge, bigger, tingling, numb, thick, closing, blue, funny, weird',
      `${CHEMICAL}, reaction, allergic, hives`,
    ],
    unless: 'what/which color',
  },
  {
    all: [
      `hives, welts, rash, reaction, allergic, itchy/itching all over, ${SWELLING}`,
      'voice, throat, tongue, breath, my chest, cough, faint, woozy, swallow',
    ],
    unless: 'on/across/over my chest/throat, bad breath',
  },
  { all: ['hives, welts', 'all over, everywhere, covered'] },
  {
    all: [
      `${CHEMICAL}, after trying/using/taking/applying, since * taking/using/starting, a new`,
      `agony, excruciating, unbearable, itchy/itching/red/blotchy all over,
       lips/mouth/face/arm * numb, feel * awful/terrible/weak/confused, woozy, clammy, cold sweat,
       heart * weird/funny/fast, keep coughing, not stop coughing`,
    ],
  },

  // Bleeding that goes on, or a deep cut.
  {
    all: [
      'razor, blade, clippers, scissors, trimmer, shave, nick, grooming',
      `went/gone/go/dug * deep, is/looks * deep ., still going/running/dripping/leaking after,
       not stop/stopped after, not stop ., not stop what/help`,
    ],
    unless: 'beard, streak',
  },
  {
    all: [
      BLOOD,
      `not * stop/slow/clot, nonstop, non stop, heavily, heavy, badly, a lot, lots, loads,
       so much, everywhere, pouring, soaked, soaking, through, keeps coming, like crazy, fast, minutes,
       min, hour, all morning/day/night/evening, keeps bleeding, ages, since, profusely,
       running down, dripping, can not get it`,
    ],
  },
  {
    all: [
      BLOOD,
      `still, stop, keeps bleeding/coming/going, can not, will not, bad, massive, all over, towel,
       flannel, tissues, sink, help, deep`,
    ],
    unless: `little/small/tiny/minor/a nick, little/small/tiny/minor cut/bit, nicks, styptic, alum,
       weeks, months, sometimes, when i, gums, scab`,
  },
  {
    all: ['cut, nick, wound, shave', `soaked/soaking/filled/through * ${DRESSING}`],
    unless: 'sweat, hot/warm towel/water/flannel',
  },
  {
    all: [
      'cut, nick, slice, wound',
      'tissue, pressure on, bandage, gauze, plaster, dripping',
      '#/ten/twenty minutes/min, hour, soaked, soaking, not * stop',
    ],
  },
  {
    all: [
      `sliced, slashed, cut my !hair/fringe/beard, nicked, gashed, caught my, took a * out/off,
       snipped my, slipped, a/the/this cut, grooming`,
      `pouring, pumping, flowing, running down, pressure on, dripping, streaming,
       soaked/soaking through, pressing on it, flap, hanging off, not close, wide open`,
    ],
    unless: 'rain, sweat',
  },
  {
    all: [
      `cut/sliced/nicked/slashed/gashed/caught/snipped/clipped my * ear/lip/neck/chin/scalp/head/face/nose/cheek/jaw/throat/finger/hand/mole/eyelid`,
      `not stop/stopped/stopping/slowing/clot ., not stop/slow what/help/after/and/it,
       # minutes/min, an hour, badly, deep`,
    ],
  },
  {
    all: [
      'sliced, slashed, severed, stabbed, impaled, lacerated',
      'ear, lip, neck, throat, scalp, nose, eye, eyelid, cheek, finger, my head/face/chin',
    ],
    unless: 'avoid, without, prevent, scared, afraid',
  },

  // A spreading infection.
  { all: [FEVER, `${WOUND}, ${CHEMICAL}`] },
  { all: [INFLAMED, 'all over * body, whole body, by the hour/minute, hot to, hot and, and hot'] },
  {
    all: [
      INFLAMED,
      'spreading, creeping, tracking, climbing, moving up/down',
      `today, tonight, hour, overnight, this morning, yesterday, last night, now, fast, quickly,
       rapidly, up, down, toward, towards`,
    ],
  },
  { all: ['infection, infected, redness, hives, hot', 'spreading'] },
  {
    all: [
      'lump, boil, abscess, cyst, ingrown, pimple, spot, bump, infection, infected',
      `golf/tennis ball, size of a/an egg/golf/grape/walnut, doubled,
       growing/swelling/spreading fast/quickly/rapidly, toward/towards/near/to my eye,
       feel * awful/terrible/rough`,
    ],
  },

  // A chemical burn, or harm to an eye.
  {
    all: [CHEMICAL, 'has/have/it/is/am/got/and burnt/burned, burnt/burned my/a/the, burns on/all'],
    unless: 'aftershave, cologne, will, does, avoid, burnt/burned my hair',
  },
  {
    all: [
      `${CHEMICAL}, sunburn`,
      `blister, blistering, bubbling, melting, burning off, weeping, oozing, raw, hives, welts,
       on fire, skin * coming/peeling/came off, burned/burnt/burning * badly/face/scalp/skin,
       scalp/face/skin * burning/burnt`,
    ],
    unless: 'aftershave, will, does, avoid',
  },
  { all: [CHEMICAL, 'in/into/splashed/splash/dripped/squirted/hit * eye/eyes'] },
  {
    all: ['in/into * eye/eyes', 'burning, pain, hurts, blurry, not see, agony'],
    unless: 'avoid, without',
  },
  {
    all: [
      'eye',
      `${CHEMICAL}, perm, splashed, sprayed, poked, scratched, stabbed, razor, scissors, trimmer`,
      `burning, stinging, cloudy, blurry, not see/open, agony, pain, hurts, watering, bleeding,
       in it, in the eye`,
    ],
  },

  // Something swallowed, or a medicine gone wrong.
  {
    all: [
      'swallowed, drank, drunk, ingested, ate, chewed, gulp, sip, swig, mouthful, licked',
      `${CHEMICAL}, oil, pomade, shampoo, pills, tablets, finasteride, serum, toner, gummies,
       accidentally, by accident/mistake, toddler, baby`,
    ],
  },
  {
    all: [
      'toddler, baby, child, kid, son, daughter, year old, little one/brother/sister, cat, dog',
      'got into, got hold, ate, eaten, swallowed, drank, licked, in his/her mouth',
      `${CHEMICAL}, pills, tablets, meds, finasteride, bottle`,
    ],
  },
  {
    all: [
      `took/taken * many/much/double/whole/handful/entire/extra,
       took/taken # * pills/tablets/times, accidentally took`,
      'pills, tablets, dose, mg, bottle, pack, capsules, meds, minoxidil, finasteride, accutane',
    ],
  },
  {
    all: [
      'heart !shape/face/family, my chest !hair, pulse',
      'minoxidil, minox, pills, tablets, steroid, dye, injection',
      'feel, explode, thumping, hammering, pain, hurts, weird, funny, fast, jumping',
    ],
  },
  {
    all: [
      'filler, injected, injection',
      'skin * white/gray/blue/black/purple/blotchy/mottled, vision',
    ],
  },

  // A blow to the face.
  {
    all: [
      `broke/broken/fractured/dislocated/cracked my jaw/nose/cheekbone/skull,
       jaw/nose/cheekbone * broken/locked`,
    ],
    unless: 'years ago, as a kid',
  },
  {
    all: [
      'hit, hammer, punched, smashed, fell, banged, bonesmashing',
      `not line up, not close/open/move/bite, heard a crack, loose tooth/teeth, seeing double,
       vomiting, confused, numb`,
    ],
  },
];
