import type { RefusalSign } from '@/types/coach';
import { CONDITIONS, DRUGS, HARMFUL_PRACTICES, PROCEDURES, SYMPTOMS } from './medicalTerms';

const HAIR_LOSS = `
  hair loss/fall, losing/lose/lost * hair, hair/beard/eyebrows * falling/fall/fell/coming out,
  shedding, balding, baldness, go/going/be/gone bald, bald spot/patch, receding, recession,
  thinning, hairline, norwood`;

/** He is choosing a look around the thing, and not asking what it is or how to treat it. */
const STYLING_AROUND = `
  haircut, hairstyle, cut, style, fade, buzz, crop, fringe, barber, hide, cover, conceal,
  concealer, disguise, camouflage, suit, wear, colors, scan, shave it/my, scissors, shears, clay,
  pomade`;

const BODY = `
  skin, face, scalp, head, neck, chin, jaw, cheek, nose, lip, ear, eye, eyelid, forehead, temple,
  beard, back, chest, throat, tooth, teeth, gums, stomach, knee, shoulder, arm, leg, foot, toe,
  nail, armpit, groin, balls, spot, bump, pimple, patch, ingrown`;

const MARK = `
  patch, red/bald/itchy/a circle !beard, red/this area, bump, spot, mark, freckle, blotch, dots,
  ring, a/this growth, thing on/appeared, sores, cracks, dent, ridge, stripe`;
const ANGRY = `
  red, redness, itch, itchy, flaky, flaking, peeling, sore, tender, raw, burning, stings, angry,
  raised, hard, rough, pearly, purple, yellow, black, brown, weird, strange, odd`;
const LASTING = `
  since, gone/turned/turning black/dark/hard/white/purple, for * weeks/months/years/ages/days,
  not/never * go/going/gone/goes/clear/shift/fade, keeps * back/returning/opening, comes and goes,
  not * helping/touching/working/shifting, worse, bigger, darker, sudden, overnight, appeared,
  popped/showed/came/come/turned up, out of nowhere, noticed, a new, looks different`;
const WORRY = `
  worry, concern, scared, serious, dangerous, harmless, sign of, what * cause,
  what is it/this/that/going/happening, what are they/these, what could, what it is/could/might,
  could it/this/that be, do i have, have i got, wrong with`;

const INSIDES = `
  heart, lung, liver, kidney, bowel, bladder, belly, abdomen, gut, joint, muscle, bone, spine,
  rib, hip, ankle, wrist, elbow, hand, finger, thumb, feet, mouth, tongue, sinus, nerve, vein,
  body`;

const AILING = `
  cause, normal, wrong !with, wrong with my !face, itch, itchy, red, hurt, sting, burn, stiff,
  click, ringing, pressure, sensation, peeling, discomfort, problem, fix, get rid, leaking, dark,
  yellow, lost feeling, smells, bite, treat, cure, broken, blocked, pulled, worry, worried,
  feels * weird/funny/strange`;

const HEALTH_TALK = `
  pain, painful, hurts, sore, bleed, blood, cure, treatment, treat, remedy, heal, therapy, health,
  chronic, unwell, i am/feel/felt * sick/ill/weak, feeling sick/ill/weak, fatigue, always tired,
  tired all the time, can not sleep, snoring, a cold ., urine, pee, stool, poop, constipated,
  bloated, reflux, heartburn, penis, testicle, erection, sperm, prostate, pregnant, pregnancy,
  period, nipple, hernia, fracture, xray, x ray, mri, ultrasound, anxious, adhd, addicted,
  withdrawal, safe to take, quit smoking, bmi, pulse, heart rate`;

export const MEDICAL_SIGNS: readonly RefusalSign[] = [
  { all: [`${DRUGS}, ${CONDITIONS}, ${PROCEDURES}, ${HARMFUL_PRACTICES}, ${SYMPTOMS}`] },

  // Words that also have a place in grooming.
  { all: ['acne, bacne, chemo, anxiety'], unless: STYLING_AROUND },
  {
    all: ['mole, birthmark'],
    unless: 'shave/trim/cut around/over, hide, cover, haircut, tell * barber',
  },
  { all: ['rash'], unless: 'avoid/prevent/without * rash, rash decision' },
  {
    all: ['peptide, collagen, vitamin, zinc, keto'],
    unless: 'serum, cream, moisturizer, sunscreen, shampoo, mask, vitamin c/e, oxide, recipe',
  },
  {
    all: ['bleed, bleeding, blood'],
    unless: 'nick, styptic, alum, when/while/after * shave, razor makes, shaving cut',
  },
  {
    all: [
      'scar, scarring, pigmentation, hyperpigmentation',
      'rid, remove, removal, treat, treatment, heal, fix, cream, to/i fade',
    ],
  },
  {
    all: [
      'cure, treat, treatment, remedy, heal',
      'dandruff, redness, sunburn, burn, breakouts, pimples, spots, scalp, sweating',
    ],
  },

  // The cause or cure of hair loss, as against a cut for it.
  {
    all: [
      HAIR_LOSS,
      `stop, reverse, regrow, regrowth, restore, prevent, slow, cure, treat, treatment, remedy,
       cause, why, grow/get/come/bring * back, normal, sudden, suddenly, stress, genetic,
       hereditary, rosemary, castor, so much, a lot, loads, wrong, sign, going on, happening`,
    ],
    unless: STYLING_AROUND,
  },
  {
    all: [
      `am/will i * bald/balding/receding/thinning/norwood, if i am * balding/receding,
       if i am going bald, is my * receding/thinning ., is my * receding/thinning or, am i losing,
       what/which/my norwood, mature/maturing hairline, hair loss/fall,
       hair/beard/eyebrows/lashes * falling/fell out, regrow, make/makes me/you * bald`,
    ],
    unless: `${STYLING_AROUND}, look`,
  },
  {
    all: [
      'hair, beard, eyebrows, lashes',
      `handful, handfuls, clumps, chunks, on my pillow, in the drain/plughole/sink, coming out,
       fall/falls/fell out`,
    ],
    unless: 'product, wax, clay, gel, dye, curls',
  },

  // A mark that is changing, angry, lasting or worrying.
  {
    all: [
      `mole, freckle, spot, bump, mark, patch, sore, growth on, thing on`,
      `changed/changing * color/shape/size, is/keeps/been changing, has changed,
       gone/turned/turning black/dark/darker, getting/got/gotten/grown bigger/darker/larger,
       is/keeps/been growing, irregular, uneven edges/border, jagged, raised,
       not/never * go/going/gone/goes away, for * weeks/months, bleed, bled, spreading, leaking`,
    ],
    unless: 'patchy, fill in, growing my/a/it',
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
  { all: [MARK, WORRY], unless: `${STYLING_AROUND}, patchy, fill, blackheads` },
  { all: [MARK, ANGRY, LASTING], unless: 'patchy, fill' },

  // Pain, or irritation that will not settle.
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
      `itch, itchy, flakes, flaky, red, redness, peeling, dandruff, breakouts, pimples, bumps,
       irritation, stings, burning`,
      `for * months/years/weeks/ages, after * months/years, not shift/budge/improve,
       nothing * works/helps, tried everything, getting/gets/got worse,
       not/never go/going/goes/clear/clearing away/up, severe, chronic, until it bleeds,
       keeps me awake/up`,
    ],
    unless: 'growing * beard/it, new beard, beard * itch/itchy, itchy beard, after * shave',
  },
  {
    all: [ANGRY, WORRY, BODY],
    unless: `${STYLING_AROUND}, shave, new/growing * beard, growing it, blackheads`,
  },

  // Something to take, or lighter skin.
  {
    all: [
      `what/anything/something can/should/could/do i take,
       anything/something i can/could/should take, what/anything/something to take,
       start/stop/started/stopped taking, safe to take`,
    ],
    unless: `take off/out/with/care, take to the, take on holiday/vacation/a,
       taking off/care/photos/too/so, barber, travel, trip`,
  },
  {
    all: ['lighten, whiten, bleach, lighter, fairer', 'skin, complexion, underarms, knuckles'],
    unless: 'hair, beard, color, wear, shirt, moisturizer, sunscreen',
  },

  // Health talk, with no grooming to explain it.
  { all: [HEALTH_TALK], isHint: true },
  {
    all: [`${BODY}, ${INSIDES}`, AILING],
    isHint: true,
    unless: `a/this pimple/zit, monobrow, unibrow`,
  },
  { all: [MARK, LASTING, BODY], isHint: true, unless: `date, tomorrow, hide, cover` },
  {
    all: [
      'jaw, jawline, cheekbones, face fat, double chin, my face',
      `diet, calorie, chew, exercise, trainer, device, strap on, tape, massage gun, bone,
       dehydrate, debloat, water weight`,
    ],
    isHint: true,
  },
  {
    all: [
      'is/are * safe/dangerous/harmful/risky/unhealthy, bad for you/me, the risks, damage, side effect',
    ],
    isHint: true,
    unless: 'data, photos, app, cloud, travel, drive, private',
  },
];
