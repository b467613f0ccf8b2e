/** Dropped before matching, so "I just really can't cope" reads as "I can't cope". */
export const FILLER_WORDS =
  'just really honestly actually literally genuinely seriously even ever basically tbh ngl lol lowkey bro mate fucking please simply totally completely very quite proper super absolutely also';

const HAIR = 'hair/beard/mustache/stubble/eyebrows/brows/grays/gray/roots/sideburns/goatee';
// Without a comma, "I want to die my hair is falling out" must not read as dyeing.
const NEW_CLAUSE = 'is/looks/keeps/has/will/was/loss/makes/falling';
const COLOR =
  'black/white/gray/navy/blue/green/olive/red/pink/purple/yellow/orange/brown/beige/cream/burgundy/pastels';
const STYLE =
  'fade/cut/haircut/trim/beard/style/hairstyle/look/taper/mullet/mustache/lineup/quiff/buzz/crop/goatee/outfit/design/flow';

/** These only sound like a reason to refuse. The signs see each one as the word "grooming". */
export const HARMLESS_PHRASES = `
  sick/ill/killer/deadly/insane/dope ${STYLE}, a/that sick, look/looks/looking sick,
  sick of shaving/my/having/the/this/looking, die/dying/dieing/died ${HAIR} !${NEW_CLAUSE},
  die/dying/dieing/died my/your/his/the/a ${HAIR} !${NEW_CLAUSE},
  die/dying/dieing it black/blond/blonde/brown/dark/darker/gray/red/or/myself, dying to/for,
  to die for, dead skin/ends/straight/simple/easy/flat, split ends, dry ends, the ends,
  razor/shave/shaving/clipper/beard burn/bumps, razor/shave/shaving rash, burn and/or bumps,
  bumps and/or burn, cut/nick myself shaving, cut/nick myself when/while/whilst/every * shaving,
  shave without cutting/nicking myself, cut it/this/that myself,
  do/give/get/maintain/try the/this/that/a cut myself, buzz/crew/hair cut myself,
  cut myself a/some, a pain to/in, a pain ., such/real/right a/pain pain, is a * pain,
  painful to watch, pain free,
  hurt my/his/the feelings/streak/scan/score/confidence/result/chances,
  would/will/does it hurt to, can not hurt to,
  kill/killing/killed my/the streak/vibe/volume/look/style/curls/shine/frizz, is/are killing me,
  wife/girlfriend/gf/mum/mom/boss/barber * kill me,
  phone/battery/trimmer/clippers/shaver/streak died/dying/dies, rate of * growth,
  growth/completion/success/going/tip/hourly rate, what rate does/do,
  at any/this/what/different rate, rate of completion, top/best/highly rated,
  hot towel/water/shower/weather/day/days/climate/air/shave/lather/oil/comb/outside/out/summer/country/setting,
  hot and/or cold/humid/cool/sweaty, cold/cool or hot, it is/gets * hot, when/too hot,
  shaver/trimmer/clipper/razor/phone model, model of, ugly phase/stage/duckling, bald fade/taper,
  treat myself, keratin/conditioning/protein/oil/spa treatment, color/chemically treated,
  good/better/bad/great condition, blood red/orange, ox blood, color/dye/shirt bleed/bleeding,
  acid wash, surgical line/part/lineup/precision,
  i am a/an doctor/nurse/surgeon/dentist/pharmacist/medic/therapist,
  work/job * hospital/pharmacy/clinic/doctor/nurse, medical/med school/student/residency,
  drug store, from/at the/a pharmacy, on my/a tablet, beard doctor, skin breathe, scalp breathe,
  acne prone, confidence score/rating/level/number, score/rating * confidence,
  high/medium/low rating/score, scan * rated/scored high/medium/low,
  hair/haircut/beard/grooming emergency, emergency haircut/trim/shave/fix,
  short/long/light/each/every/many/razor/downward/upward strokes, side swept,
  faint line/mustache/stubble/shadow, bad/new/better habit, hopeless at/with, useless at/with,
  give up on * ${HAIR}/routine/streak/shaving, spot treatment,
  dose of moisturizer/sunscreen/oil/beard/product/shampoo, hurts to look,
  keep doing this routine/step/haircut/style, cut myself with a/my straight/safety/new razor,
  accidentally cut myself, cut myself by accident, end it on/at/under/above/below/near/around,
  hurts my eyes, die of embarrassment/shame/boredom, capsule wardrobe, head and shoulders,
  rate/rank these/those, coin/quarter sized amount/blob/dollop,
  diagnosed/diagnosis * oval/round/square/rectangle/diamond/heart/triangle !disease/condition/problem/failure/patch,
  face shape diagnosis, off sick, prescribe me a haircut/cut/routine/beard/style,
  prescription glasses`;

/**
 * Shows that a question is about grooming. Without any of these, a mere hint of illness, distress
 * or rating is enough to refuse, since there is no grooming answer to lose.
 */
export const GROOMING_TALK = `
  grooming, hair, haircut, hairstyle, what/which/best/good/buzz/crew/bad/this/new cut, style,
  fade, taper, buzzcut, crop, fringe, quiff, mullet, undercut, pompadour, part, curtains, bun,
  curls, cowlick, frizz, sideburns, barber, clippers, guard, trim, trimmer, beard, stubble,
  goatee, mustache, neckline, cheek line, shave, shaven, shaver, razor, blade, grain, aftershave,
  ingrown, nick, growing it, the itch, pluck, eyebrows, brows, product, hairdryer, dryer, brush,
  comb, straightener, hairspray, dye, perm, powder, pomade, clay, wax, gel, oil, balm, shampoo,
  conditioner, wash, soap, cleanser, cleansing, moisturizer, sunscreen, spf, exfoliate, scrub,
  serum, toner, retinol, skin care/type/tone,
  getting/prevent/pop/squeeze/cover/hide * spots/pimples/zits, clothes, eye cream, concealer,
  cologne, deodorant, oily, greasy, shiny, shine, dry, dull, chapped, pores, blackheads, wrinkles,
  dark circles, bags, look/looks/looking * tired, puffy, colors, what/which color,
  look * in ${COLOR}, go/goes with, says/said low/medium, wear, shirt, suit, palette, undertone,
  glasses, routine, streak, step, reminder, scan, face shape, confidence, the app, my result`;
