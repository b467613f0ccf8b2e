export const HAIR =
  'hair fringe curl wavy coily afro quiff pompadour cowlick crown part slick locs braids bun curtains sidepart waves';
export const CUTS =
  'haircut fade taper buzz crop crew mullet undercut mohawk caesar lineup hairline bald receding sideburns';
export const BEARD = 'beard stubble goatee mustache beardstache';

/** Subjects that borrow grooming's words: a workout routine, a tax cut, paint colors. */
export const OTHER_SUBJECTS = `
  workout gym exercise bench squat abs muscle biceps cardio marathon calories protein diet bulking
  weight recipe cook bake dinner lunch steak pizza pasta chicken onion coffee beer wine restaurant
  waiter taxi uber delivery car tire tyre engine lawn grass hedge tree paint wall kitchen bedroom
  sofa carpet laundry dishes shoes sneakers trainers boots jeans dog cat puppy pet tax crypto
  bitcoin invest mortgage salary resume cv essay homework math code python javascript laptop
  printer wifi qr document weather football soccer nba game movie film song music guitar poem joke
  story president election capital translate flight hotel study stain sky raise girl rain boxing
  bank credit rice fridge oven dice battery speaker tv netflix dumbbell deadlift pushups
  stretching yoga runner mango cake bread cheese roast fruit vegetables knife video premiere
  photoshop excel spreadsheet email password pc console fortnite minecraft xbox playstation garden
  plant fence wood tile rug furniture house rent loan budget bills insurance boss exam`;

/** Subjects that mean other things too, so one alone does not make a question about grooming. */
export const LOOSE_SUBJECTS = `
  ask tip tick black cut head sides part crown bun curtains waves slick crop crew buzz guard mm
  scissors product spray powder paste clay volume texture nick foam foil grain blade cartridge
  itch eyes nose face forehead color wear clothes navy olive pink gold tie shade charcoal shirt
  routine step habit checklist scan family result confidence measurement evidence diamond triangle
  rectangle`;

/** Sets choosing a look apart from looking after one: "which mustache?" from "my mustache tickles". */
export const CHOOSING_CUES = `
  haircut, hairstyle, cut, buzz, suit, flatter, best, good, better, recommend, suggest, options,
  ideas, avoid, face, jaw, jawline, forehead, which,
  what * style/beard/mustache/kind/length/shape, what is a/an, would,
  should/shall/can i * get/go/grow/try/keep/shave/do, pull off, for/on me, or, versus, work, hide,
  cover, balance, okay, ok, too old/much, outdated, professional, thinking of/about, time to,
  look, looks, grow * out/long/longer, receding, thinning, thin, balding, hairline, gray,
  not grow, only grow, connect, ears, change`;

/** Subjects that outweigh the rest: "hair conditioner in my beard" is about the beard. */
export const LEADING_SUBJECTS = 'beard mustache scan streak reminder';
