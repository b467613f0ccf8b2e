import type { BeardOrder, Fade, Front, Neckline, Sideburns } from '@/types/barberCard';
import type { HairTrait } from '@/types/hairProfile';

/** `label` names a choice, and `say` is how he asks for it. */
interface Words {
  label: string;
  say: string;
}

/** Fronts of one group can stand in for each other without making it another cut. */
// prettier-ignore
export const FRONT_WORDS: Record<Front, Words & { group: string }> = {
  natural:     { group: 'edge',   label: 'Natural hairline', say: 'with the hairline left natural' },
  linedUp:     { group: 'edge',   label: 'Lined up',         say: 'lined up on my natural hairline' },
  bluntFringe: { group: 'fringe', label: 'Blunt fringe',     say: 'with a short, blunt fringe' },
  lightFringe: { group: 'fringe', label: 'Light fringe',     say: 'with a light, broken fringe well above the brows' },
  longFringe:  { group: 'fringe', label: 'Long fringe',      say: 'with a fringe to just above the brows' },
  lifted:      { group: 'up',     label: 'Styled up',        say: 'styled up' },
  aside:       { group: 'part',   label: 'Pushed aside',     say: 'pushed to one side with no set part' },
  sidePart:    { group: 'part',   label: 'Side part',        say: 'swept across from my natural part' },
  offCenter:   { group: 'part',   label: 'Off-center part',  say: 'parted off center' },
  middlePart:  { group: 'part',   label: 'Middle part',      say: 'parted in the middle' },
  pushedBack:  { group: 'back',   label: 'Pushed back',      say: 'pushed loosely back' },
  slicked:     { group: 'back',   label: 'Straight back',    say: 'taken straight back' },
};

export const FADE_NAMES: Record<Fade['kind'], string> = {
  taper: 'taper',
  fade: 'fade',
  drop: 'drop fade',
  burst: 'burst fade',
  temple: 'temple taper',
};

export const FADE_PATHS: Record<Fade['kind'], string> = {
  taper: 'only in front of the ears and at the nape',
  fade: 'all the way around',
  drop: 'dipping behind the ears',
  burst: 'in a half circle around each ear',
  temple: 'only in front of the ears',
};

/** A fade that goes all the way around is named by where its shortest part ends. */
export const FADE_ENDS: Record<Fade['height'], string> = {
  low: 'just above the ear',
  mid: 'at the temple',
  high: 'near the corner of the crown',
};

export const NECKLINE_WORDS: Record<Neckline, Words> = {
  tapered: { label: 'Tapered', say: 'taper the neckline' },
  blocked: { label: 'Blocked', say: 'block the neckline' },
  rounded: { label: 'Rounded', say: 'round the neckline' },
  natural: { label: 'Natural', say: 'leave the neckline natural' },
};

export const SIDEBURN_WORDS: Record<Sideburns, Words> = {
  midEar: { label: 'Mid-ear', say: 'end the sideburns at mid-ear' },
  short: { label: 'Short', say: 'keep the sideburns short' },
  long: { label: 'To the earlobe', say: 'end the sideburns at the earlobe' },
  natural: { label: 'Natural', say: 'just tidy the sideburns' },
  fadedOut: { label: 'Faded out', say: 'fade the sideburns out' },
  none: { label: 'None', say: 'take the sideburns off' },
  intoBeard: { label: 'Blended into the beard', say: 'blend the sideburns into the beard' },
  fadedIntoBeard: { label: 'Faded into the beard', say: 'fade the sideburns into the beard' },
};

export const CHEEK_LINE_WORDS: Record<BeardOrder['cheekLine'], Words> = {
  natural: { label: 'Natural', say: 'natural, with only the strays cleared' },
  crisp: { label: 'Crisp', say: 'crisp, from the ear toward the corner of the mouth' },
};

/** `brief` is what the sentence says of the neck. */
export const BEARD_NECKLINE_WORDS: Record<BeardOrder['neckline'], Words & { brief: string }> = {
  defined: {
    label: 'Defined',
    brief: 'cleared to two fingers above the Adam’s apple',
    say: 'two fingers above the Adam’s apple, curving up behind the jaw',
  },
  faded: {
    label: 'Faded',
    brief: 'faded out',
    say: 'faded out toward the Adam’s apple, with no hard line',
  },
  natural: { label: 'Natural', brief: 'left alone', say: 'left as it grows' },
};

export const NO_RAZOR =
  'Trimmer only, with the grain. No razor or foil shaver, above all on the neck.';

interface TraitWords {
  label: string;
  /** For the barber, where the style has no tip of its own. */
  tip?: string;
  /** Why a style's lengths change for it. */
  because?: string;
}

export const TRAIT_WORDS: Record<HairTrait, TraitWords> = {
  straight: { label: 'Straight' },
  wavy: { label: 'Wavy', because: 'Any longer, and the wave bends it over.' },
  curly: {
    label: 'Curly',
    tip: 'Lengths are as the curl sits, so check them dry.',
    because: 'The curl needs room to turn.',
  },
  coily: {
    label: 'Coily',
    tip: 'Pick it out first, and shape it freehand. Lengths are as it stands.',
    because: 'Coils are cut to a shape, not combed into one.',
  },
  thick: {
    label: 'Thick',
    because: 'Dense sides make a bare top stand out.',
  },
  thin: {
    label: 'Thin',
    tip: 'No thinning shears: blunt ends look denser. Finish it matte.',
    because: 'Thin hair looks denser when it is shorter.',
  },
  receding: {
    label: 'Receding',
    tip: 'Follow the hairline as it is, and do not cut it back at the temples.',
    because: 'A shorter front keeps the corners from standing out.',
  },
  crown: {
    label: 'Crown',
    tip: 'It is thinning, so no thinning shears there. Blend below it.',
    because: 'A thinning crown shows less when the hair around it is short.',
  },
  bald: { label: 'Bare top', because: 'One close length leaves no ledge beside a bare top.' },
  gray: { label: 'Gray', tip: 'Gray hairs are wiry and spring up, so check the cut dry.' },
  patchy: { label: 'Patchy', because: 'Gaps read as shadow when it is shorter.' },
  light: { label: 'Light growth', because: 'Fine growth looks even when it is short.' },
  bumps: { label: 'Bumps', because: 'A nape taken to skin invites bumps.' },
};
