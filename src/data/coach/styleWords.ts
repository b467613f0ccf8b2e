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
  [cue`ivy`, 'ivy-league'],
  [cue`short boxed`, 'short-boxed'],
  [cue`anchor`, 'balbo'],
  [cue`2 block`, 'two-block'],
  [cue`5 oclock shadow|3 day (beard|stubble)`, 'light-stubble'],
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
    (?<!(have|got|my) )(long|shoulder length) hair|
    (?<=(can|could|should) i )grow (it|my hair) long(er)?`,
    LONG_CUTS,
  ],
  [cue`mohawk|faux ?hawk|mohican`, ['burst-fade']],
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
