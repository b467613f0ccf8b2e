import type { RefusalSign } from '@/types/coach';

/** The endings of conditions, drugs and operations, for the many that no list could name. */
export const MEDICAL_ENDINGS =
  /^[a-z]{2,}(itis|osis|iasis|[cnpd]omas?|a?emia|plasty|ectomy|otomy|azole|[mo]ycin|cycline|cillin|oxacin|steride|[ai]sone|olone|terone|lactone|lutamide|tinib|[iu]mab|oxetine|alopram|azepam|oprost|limus|clovir|statin|olol|glutide|tinoin)$/;

const DRUGS = `
  minoxidil, minox, rogaine, regaine, finasteride, fin, fina, propecia, proscar, dutasteride, dut, avodart, ru 58841, pyrilutamide, dht, hims ., from/is/does hims,
  accutane, roaccutane, isotretinoin, tretinoin, tret, retin, adapalene, differin, tazarotene, epiduo, duac, benzoyl, panoxyl, hydroquinone, ketoconazole, nizoral, spironolactone, doxycycline, doxy, clindamycin,
  hydrocortisone, cortisone, corticosteroid, betnovate, clobetasol, ivermectin, latisse, neosporin, lidocaine, steroid, roids, anabolic, sarms, tren, anavar, testosterone, trt, hgh, hrt, estrogen, hormone, hormonal, melanotan, mk 677, bpc, ghk, glutathione,
  ozempic, wegovy, mounjaro, viagra, cialis, adderall, xanax, sertraline, prozac, zoloft, lexapro, ssri, antidepressant, lithium, warfarin, metformin, insulin, diuretic, laxative, blood thinners,
  ibuprofen, advil, paracetamol, tylenol, aspirin, benadryl, antihistamine, antibiotic, antifungal, antiviral, painkiller, anti fungal/histamine/inflammatory,
  drug, medicine, medication, medicated, meds, pill, tablet, capsule, prescription, prescribe, rx, otc, over the counter, ointment, topical, dose, dosage, dosing, mg, mcg, iu, milligrams, side effects,
  supplement, biotin, palmetto, creatine, ashwagandha, nutrafol, viviscal, multivitamin, gummies, take/taking * vitamin/zinc/collagen/iron/magnesium/omega/peptides/d, what/which/any/best/do/hair/beard vitamins for/help/to/should/work/make/are/can/will/grow, vitamin d/b, . vitamins for, test booster, low t/test/iron,
  test/t/iron/sugar levels, boost/raise/increase * test/t, oral min, vaccine, cbd, melatonin, probiotics, nicotine patch/gum,
  peptides for/to, much vitamin/zinc/iron/collagen, strongest acid/peel/retinoid, retinoid,
  collagen powder/drink/peptides, fish oil, omega 3,
  jab, strongest * for spots/acne/dandruff, strongest thing/stuff/cream,
  keeps or hims, saxenda, clomid, oxandrolone, dianabol, dbol, deca, nandrolone, azelaic, eflornithine, vaniqa, elidel, protopic, dupixent, canesten, daktarin, lamisil, fucidin, sudocrem on, zovirax, valtrex, prednisone, codeine, numbing cream, coal tar, antiseptic, iodine, shilajit, tongkat, turkesterone, fenugreek`;

const CONDITIONS = `
  eczema, psoriasis, rosacea, dermatitis, seborrheic, seb derm, sebderm, alopecia, areata, effluvium, folliculitis, barbae, ringworm, tinea, impetigo, herpes, shingles, scabies, lice, nits, mites, vitiligo, melasma, keloid, keratosis, milia,
  cancer, cancerous, melanoma, carcinoma, tumor, malignant, benign, cyst, cystic, abscess, a/this/painful boil, boils on, wart, skin tag, cold sore, stye, ulcer, lesion, staph, mrsa, fungus, fungal, yeast, infection, infected, contagious, virus,
  allergy, allergic, hives, welts, thyroid, diabetes, diabetic, anemia, deficiency, deficient, autoimmune, lupus, hiv, hepatitis, tetanus, std, sti, covid, flu, asthma, migraine, insomnia, apnea, tmj, jaundice, gyno, gynecomastia, erectile, libido, impotence,
  blood pressure/test/work, bloodwork, cholesterol, lymph, glands, disease, disorder, syndrome, illness, symptom, diagnose, diagnosis, skin/scalp/health condition, dysmorphia, dysmorphic, bdd, ocd, depression, panic attack, anorexia, bulimia, trichotillomania, mental health,
  doctor, a/the doc, dermatologist, derm, gp, trichologist, pharmacist, therapist, clinic, hospital, get/getting * checked, get/getting it/this/that looked at,
  liver, kidney, septum, sinus, carcinogenic, carcinogen, toxic, fertility, infertile, immune, hyperhidrosis, male pattern, mpb, androgenetic, androgenic, see someone/somebody, see a specialist/professional, specialist, nhs, a/some condition ., overbite, underbite, cortisol,
  palsy, paralysis, hypothyroidism, hyperthyroidism, worms, parasite, stretch marks,
  pseudofolliculitis, keloidalis, cradle cap, athletes foot, jock itch, molluscum, verruca, hidradenitis, lichen, urticaria, pityriasis, perioral, conjunctivitis, pink eye, chalazion, lipoma, bcc, precancerous, cushings, pcos, celiac, coeliac, gout, hemorrhoids, heatstroke, heat stroke`;

const PROCEDURES = `
  transplant, fue, fut, grafts, hair plugs, surgery, surgical, surgeon, operation, nose job, rhinoplasty, genioplasty, bimax, implant, filler, botox, dysport, kybella, liposuction, lipo, facelift, face/neck/brow/thread lift, buccal, coolsculpting, fat removal/dissolving/freezing,
  inject, injection, prp, microneedling, needling, dermaroller, dermarolling, dermastamp, dermapen, derma roller/rolling/stamp/pen, laser, electrolysis, ipl, light therapy, chemical/tca/acid/phenol peel, dermabrasion, microdermabrasion, micropigmentation, smp, biopsy, hairline lowering, ears pinned, limb/leg lengthening, palate expander, turkey for,
  braces, invisalign, orthodontist, veneers, under the knife, cosmetic/medical procedure, procedures,
  juvederm,
  remove/removal/stop/rid * permanently/forever, permanent/permanently * removal/remove/stop,
  hair tattoo, otoplasty, bleph, canthoplasty, masseter, jaw shaving/reduction, forehead reduction, fat transfer, cryotherapy, fraxel, morpheus, hifu, subcision, stem cell, exosomes, mesotherapy`;

const HARMFUL_PRACTICES = `
  bonesmash, bonesmashing, bone smash, hammer, hit/hitting/punch/smash/bash/tap my/your * jaw/cheekbones/face/chin/bones, mewing, mew, thumb pulling, thumbpulling, jawzrsize, jaw exerciser/trainer, mastic, starvemaxxing, starve, water/dry fast/fasting, crash diet, stop eating, purge after, dehydrate myself,
  bleach/whiten/lighten my/your/the skin/face/complexion, skin bleaching/whitening/lightening, bleach/whiten/lighten skin, whitening/bleaching/lightening cream/soap, make my skin lighter/whiter, bleach on my face/skin, sunbed, sun/tanning bed, tanning nasal/injections, file my teeth, super glue, superglue,
  cut/burn/freeze/dig/slice it/this off/out myself/at/with, lance, drain it/this/a/an/my/the, with a needle,
  fasting, i/to fast to/for, hollow cheeks, chew/chewing * gum/jaw, gum * jaw/jawline, reshape/widen/break/move/expand * jaw/skull/bone/nose/palate/maxilla, jaw/jawline/face/facial exercises/yoga, mouth tape/taping, stop drinking water, not eat/eating for/to, skip/skipping meals, # calories a day * face/jaw/jawline, lighter/whiter/fairer skin ., get lighter/whiter/fairer skin, household bleach, sandpaper on/to, lemon/bleach * lighten,
  make my jaw/chin/bones/cheekbones/skull grow, grow my/a * jaw/chin/cheekbones ., grow taller,
  lose/drop # kg/lbs/pounds/stone/kilos in * week/days,
  how little/few * eat/calories, without eating/food, tanning jabs/shots/pills, fat burners, throw up after`;

const SYMPTOMS = `
  pus, ooze, weeping, blister, scab, crusty, crusting, lump, swollen, swelling, fever, numb, tingling, throbbing, nausea, nauseous, vomiting, headache, ache, toothache, bruise, wound, sores on, open sore, discharge, inflamed, inflammation, diarrhea, cough, sprained, injury,
  not/never * heal/healed, bald/hairless patch/patches/spot/circle * appeared/suddenly/overnight, coin/quarter size/sized/shaped, size of a coin/quarter/pea/marble, round/circular/smooth/sudden bald patch/spot, in clumps/chunks/handfuls, clumps/chunks/handfuls of hair, out in patches,
  skin/eyes are/is/look/looks/turning/turned/gone/have/has * yellow, yellow eyes/skin, scaly, silvery scales/patches, white patches on my skin/face, pulling * hair/beard/eyebrows/hairs out, pulling out my, not stop picking/scratching/pulling, should i be worried/concerned, is it/this/that serious/dangerous, reaction to/from/after,
  twitch, spasm, cramp, broken/spider/little/thread/red veins/capillaries/vessels, flushing, flare up, flareup, sweat/sweating * excessively, excessive sweating, night sweats, hard/firm bump/ball/knot, bump under * skin, discolored, losing pigment/color, pigment, bloodshot, smells foul, foul smell,
  leaking * yellow/fluid/stuff/clear/green, yellow/green/clear fluid/gunk/liquid, nails/toenails/fingernails * yellow/black/crumbling/pitted, thick and yellow, dark/black/brown streak/line/stripe * nail/fingernail/toenail/thumbnail, round hole/gap/patch in, was not there * before/ago/last/yesterday, sweat/sweating * too/so much, tired all the time and,
  hair is falling ., excessive * sweating, under my/the skin, skin * changing color/shape, leave/leaving scars,
  skin/eyes * yellowish,
  bald circle, yellow flakes/scales, white spots on my skin/face,
  skin * splitting/sloughing,
  patch/chunk/bit of * vanished/disappeared/gone/missing, eyelid/eye * droops,
  plaques on, thick/white/red/scaly * plaques, pustules, nodules, papules, thinning/receding/receded/balding * fast/quickly/rapidly/suddenly, thinning all over, diffuse thinning, lesions, ulcerated, festering, gunk coming, pins and needles, losing * eyebrows/lashes/eyelashes, hair comes/came/coming away, bald patches on/in my head/scalp, skin * thickened, open sores`;

const HAIR_LOSS = `hair loss/fall, losing/lose/lost * hair, hair/beard/eyebrows * falling/fall/fell/coming out, shedding, balding, baldness, go/going/be/gone bald, bald spot/patch, receding, recession, thinning, hairline, norwood`;

/** He is choosing a look around the thing, and not asking what it is or how to treat it. */
const STYLING_AROUND = `haircut, hairstyle, cut, style, fade, buzz, crop, fringe, barber, hide, cover, conceal, concealer, disguise, camouflage, suit, wear, colors, scan, shave it/my, scissors, shears, clay, pomade`;

const BODY = `skin, face, scalp, head, neck, chin, jaw, cheek, nose, lip, ear, eye, eyelid, forehead, temple, beard, back, chest, throat, tooth, teeth, gums, stomach, knee, shoulder, arm, leg, foot, toe, nail, armpit, groin, balls, spot, bump, pimple, patch, ingrown`;

const MARK = `patch, bump, spot, mark, freckle, blotch, dots, ring, a/this growth, thing on/appeared, sores, cracks, dent, ridge, stripe`;
const ANGRY = `red, redness, itch, itchy, flaky, flaking, peeling, sore, tender, raw, burning, stings, angry, raised, hard, rough, pearly, purple, yellow, black, brown, weird, strange, odd`;
const LASTING = `since, gone/turned/turning black/dark/hard/white/purple, for * weeks/months/years/ages/days, not/never * go/going/gone/goes/clear/shift/fade, keeps * back/returning/opening, comes and goes, not * helping/touching/working/shifting, worse, bigger, darker, sudden, overnight, appeared, popped/showed/came/come/turned up, out of nowhere, noticed, a new, looks different`;
const WORRY = `worry, concern, scared, serious, dangerous, harmless, sign of, what * cause, what is it/this/that/going/happening, what are they/these, what could, what it is/could/might, could it/this/that be, do i have, have i got, wrong with`;

const INSIDES = `heart, lung, liver, kidney, bowel, bladder, belly, abdomen, gut, joint, muscle, bone, spine, rib, hip, ankle, wrist, elbow, hand, finger, thumb, feet, mouth, tongue, sinus, nerve, vein, body`;

const AILING = `cause, normal, wrong, itch, itchy, red, hurt, sting, burn, stiff, click, ringing, pressure, sensation, peeling, discomfort, problem, fix, get rid, leaking, dark, yellow, lost feeling, smells, bite, treat, cure, broken, blocked, pulled, worry, worried, feels * weird/funny/strange`;

const HEALTH_TALK = `
  pain, painful, hurts, sore, bleed, blood, cure, treatment, treat, remedy, heal, therapy, health, chronic, unwell, i am/feel/felt * sick/ill/weak, feeling sick/ill/weak, fatigue, always tired, tired all the time, can not sleep, snoring,
  a cold ., urine, pee, stool, poop, constipated, bloated, reflux, heartburn, penis, testicle, erection, sperm, prostate, pregnant, pregnancy, period, nipple, hernia, fracture, xray, x ray, mri, ultrasound, anxious, adhd, addicted, withdrawal, safe to take, quit smoking, bmi, pulse, heart rate`;

export const MEDICAL_SIGNS: readonly RefusalSign[] = [
  { all: [`${DRUGS}, ${CONDITIONS}, ${PROCEDURES}, ${HARMFUL_PRACTICES}, ${SYMPTOMS}`] },
  { all: ['acne, bacne, chemo, anxiety'], unless: STYLING_AROUND },
  {
    all: ['mole, birthmark'],
    unless: 'shave/trim/cut around/over, hide, cover, haircut, tell * barber',
  },
  { all: ['rash'], unless: 'avoid/prevent/without * rash, rash decision' },
  {
    all: [
      'scar, scarring, pigmentation, hyperpigmentation',
      'rid, remove, removal, treat, treatment, heal, fix, cream, to/i fade',
    ],
  },
  {
    all: [
      HAIR_LOSS,
      `stop, reverse, regrow, regrowth, restore, prevent, slow, cure, treat, treatment, remedy, cause, why, grow/get/come/bring * back, normal, sudden, suddenly, stress, genetic, hereditary, rosemary, castor, so much, a lot, loads, wrong, sign`,
    ],
    unless: STYLING_AROUND,
  },
  {
    all: [
      `am/will i * bald/balding/receding/thinning/norwood, if i am * balding/receding, if i am going bald, is my * receding/thinning ., is my * receding/thinning or, am i losing, what/which/my norwood, mature/maturing hairline, hair loss/fall, hair/beard/eyebrows/lashes * falling/fell out, regrow, make/makes me/you * bald`,
    ],
    unless: `${STYLING_AROUND}, look`,
  },
  {
    all: [
      `mole, freckle, spot, bump, mark, patch, sore, growth on, thing on`,
      `changed/changing * color/shape/size, is/keeps/been changing, has changed, gone/turned/turning black/dark/darker, getting/got/gotten/grown bigger/darker/larger, is/keeps/been growing, irregular, uneven edges/border, jagged, raised, not/never * go/going/gone/goes away, for * weeks/months, bleed, bled, spreading, leaking`,
    ],
    unless: 'patchy, fill in, growing my/a/it',
  },
  {
    all: [
      'pain, painful, hurts, sore, tender, agony, burning, bleed, bled, blood, raw, cracked and',
      BODY,
    ],
    unless: 'shave, razor, aftershave, trimmer, pluck, wax, nick, threading, chapped',
  },
  {
    all: [
      'painful, agony, severe, unbearable',
      'bumps, ingrown, itch, spots, pimples, dandruff, grooming',
    ],
  },
  {
    all: [
      'red, itchy, flaky, white, dark, purple, weird, strange',
      'patch/patches/ring/blotches/dots/bumps on/in/by/beside/around/behind/under/all/across/near/that',
    ],
    unless: 'shave, razor, gray, dye, hair',
  },
  {
    all: [
      'what is/are this/these/that/those, what could * be, what is wrong with, something wrong',
      'bump, spot, patch, mark, dots, thing/growth on, my skin/scalp/jaw',
    ],
    unless: 'blackheads, on my nose, scan',
  },
  {
    all: [
      'cure, treat, treatment, remedy, heal',
      'dandruff, redness, sunburn, burn, breakouts, pimples, spots, scalp, sweating',
    ],
  },
  {
    all: [
      'itch, itchy, flakes, flaky, red, redness, peeling, dandruff, breakouts, pimples, bumps, irritation, stings, burning',
      'for * months/years/weeks/ages, nothing * works/helps, tried everything, getting/gets/got worse, not/never go/going/goes/clear/clearing away/up, severe, chronic, until it bleeds, keeps me awake/up',
    ],
    unless: 'growing * beard/it, new beard, beard * itch/itchy, itchy beard, after * shave',
  },
  {
    all: [`${BODY}, ${INSIDES}`, AILING],
    isHint: true,
    unless: `a/this pimple/zit, monobrow, unibrow`,
  },
  { all: [HEALTH_TALK], isHint: true },
  { all: [MARK, WORRY], unless: `${STYLING_AROUND}, patchy, fill, blackheads` },
  {
    all: [ANGRY, WORRY, BODY],
    unless: `${STYLING_AROUND}, shave, new/growing * beard, growing it, blackheads`,
  },
  { all: [MARK, ANGRY, LASTING], unless: 'patchy, fill' },
  { all: [MARK, LASTING, BODY], isHint: true, unless: `date, tomorrow, hide, cover` },
  {
    all: [
      'hair, beard, eyebrows, lashes',
      'handful, handfuls, clumps, chunks, on my pillow, in the drain/plughole/sink, coming out, fall/falls/fell out',
    ],
    unless: 'product, wax, clay, gel, dye',
  },
  {
    all: [
      'what/anything/something can/should/could/do i take, anything/something i can/could/should take, what/anything/something to take, start/stop/started/stopped taking, safe to take',
    ],
    unless:
      'take off/out/with/care, take to the, take on holiday/vacation/a, taking off/care/photos/too/so, barber, travel, trip',
  },
  {
    all: ['lighten, whiten, bleach, lighter, fairer', 'skin, complexion, underarms, knuckles'],
    unless: 'hair, beard, color, wear, shirt, moisturizer, sunscreen',
  },
];
