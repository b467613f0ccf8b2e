import type { StyleId } from '@/types/styleIds';
import { cue } from './cue';

/** Ways to name one style that a search box would not need. */
export const ROUNDABOUT_NAMES: readonly (readonly [RegExp, StyleId])[] = [
  [
    cue`
    (?<=(i|to|of|about) )(shave|shaving|bic) (my|the) (whole )?head|(?<=(i|to) )go bald|
    (?<=look (\w+ )?)bald`,
    'clean-shave',
  ],
  [cue`slick(ing)? (it|my hair) back|slicked`, 'slick-back'],
  [cue`bic it`, 'clean-shave'],
  [cue`mohawk|faux ?hawk|mohican`, 'burst-fade'],
  [cue`goatee with (a )?mustache`, 'circle-beard'],
  [cue`short (on the )?sides (and )?long(er)? on top`, 'short-back-and-sides'],
  [cue`(tom )?selleck|ted lasso|freddie mercury`, 'chevron-mustache'],
  [cue`^light(?= or heavy$)|(?<=^heavy or )light$`, 'light-stubble'],
  [cue`(?<=or )heavy$|^heavy(?= or)`, 'heavy-stubble'],
  [cue`tapered fro`, 'tapered-afro'],
  [cue`(edged|lined|shaped) up(?! (my|the) beard)(?<!beard \w+ up)`, 'line-up'],
  [cue`ivy`, 'ivy-league'],
  [cue`short boxed`, 'short-boxed'],
  [cue`anchor|tony stark( beard)?|iron man beard`, 'balbo'],
  [cue`(walter white|heisenberg)( beard)?|french (cut )?beard`, 'circle-beard'],
  [cue`(normal|regular|standard|ordinary) beard(?! (oil|balm|wash|trim\w*))`, 'natural-beard'],
  [cue`curl(y|s) on top (\w+ ){0,3}faded?( sides)?`, 'curly-top-fade'],
  [cue`(?<=bald (\w+ ){0,3})shave it (to the skin|smooth)`, 'clean-shave'],
  [cue`leave (\w+ ){0,3}shadow`, 'shadow-shave'],
  [cue`2 block|korean (one|cut|haircut|style)`, 'two-block'],
  [cue`5 oclock shadow|(3|three) day (beard|stubble|look|growth)`, 'light-stubble'],
  [cue`middle parting|centre part(ing)?`, 'curtains'],
];

export const FADES = ['mid-skin-fade', 'low-taper', 'buzz-fade', 'burst-fade', 'line-up'] as const;
export const FRINGES = [
  'textured-fringe',
  'curly-fringe',
  'side-sweep',
  'french-crop',
  'textured-crop',
  'caesar',
  'two-strand-twists',
] as const;
export const LONG_CUTS = [
  'layered-flow',
  'wavy-shag',
  'curly-layers',
  'tied-back',
  'curtains',
  'locs',
  'slick-back',
] as const;

/** Words for a whole class of styles. Each stands for the first of them that he can wear. */
export const LOOSE_NAMES: readonly (readonly [RegExp, readonly StyleId[]])[] = [
  [cue`(?<!(i|to) )fades?`, FADES],
  [cue`(?<!(i|to) )taper`, ['low-taper', 'scissor-taper']],
  [cue`fringe|bangs`, FRINGES],
  [
    cue`
    (?<!(have|had|got|my|with|tie|for) )(long|shoulder length) hair|
    (?<=(can|could|should) i )grow (it|my hair) long(er)?`,
    LONG_CUTS,
  ],
];

/** At home in any workplace. */
// prettier-ignore
export const SMART_CUTS = [
  'side-part', 'ivy-league', 'crew-cut', 'short-back-and-sides', 'scissor-taper', 'low-taper',
  'textured-crop', 'french-crop', 'caesar', 'slick-back', 'side-sweep', 'line-up', 'waves',
  'tapered-afro', 'buzz-cut', 'buzz-fade', 'mid-skin-fade', 'high-and-tight', 'quiff', 'brush-up',
  'clean-shave', 'shadow-shave', 'close-horseshoe',
] as const;

// prettier-ignore
export const SMART_BEARDS = [
  'clean-shaven', 'short-boxed', 'light-stubble', 'heavy-stubble', 'circle-beard', 'natural-beard',
  'faded-beard', 'short-mustache',
] as const;

/** Names that keep their capital in the middle of a sentence. */
export const PROPER_NAME = /^(Caesar|Ivy|French|Van|Balbo)/;

/** A style's name that means something else here. */
export const NOT_A_NAME = cue`
  line up (my|the|a) (own )?(beard|neck)|long hair back|horseshoe mustache|(?<=(my|the) )mustache(?! and stubble)|
  (?<=(my|natural|make) )waves|spikes? (it|my)|
  (?<=(to|i) )buzz (my own|the)`;

export const WHY_SO_OFTEN =
  'Hair grows about half an inch (1.25 cm) a month, and the shorter or crisper a style is, the sooner that blurs its shape.';

export const TO_ADJUST =
  'Then name your change, such as “half an inch longer on top” or “one guard shorter on the sides.”';

/** Names that are also everyday words for hair, and so may be said only in passing. */
export const EVERYDAY_NAME =
  /^(mustache|stubble|scruff|waves|braids|(full|short|big) beard|(bald|shaved) head)$/;
