import { schemes, type SchemeName } from '@/constants/theme';
import type { Figure, HairColor, SkinTone } from '@/types/figure';

import type { Ink } from './types';

export type Inks = Record<Ink, string>;

export const SKIN_INKS = {
  fair: { skin: '#FAE7D3', shade: '#EAC8AB', guide: '#875A16' },
  light: { skin: '#F3D6B5', shade: '#DFB68E', guide: '#7A4F12' },
  medium: { skin: '#E0B388', shade: '#C79569', guide: '#5F3C0C' },
  tan: { skin: '#C79364', shade: '#AA764A', guide: '#4A2D08' },
  brown: { skin: '#A06B45', shade: '#845333', guide: '#FFF3DA' },
  deep: { skin: '#7B4E34', shade: '#5F3924', guide: '#FBE7BF' },
} satisfies Record<SkinTone, Partial<Inks>>;

// Dark hair is combed with a light pen and light hair with a dark one. `root` is its darkest shade, and
// `stubble` is for thinned hair, which would otherwise turn gray on skin.
export const HAIR_INKS = {
  black: {
    hair: '#201A17',
    root: '#17120F',
    stubble: '#3A2716',
    gloss: '#40362D',
    sheen: '#94826A',
  },
  brown: {
    hair: '#533420',
    root: '#2E1C11',
    stubble: '#4E311A',
    gloss: '#6F4A2E',
    sheen: '#B98F62',
  },
  red: { hair: '#934626', root: '#55230E', stubble: '#743A1B', gloss: '#AF5E34', sheen: '#E8A56C' },
  blond: {
    hair: '#C6A060',
    root: '#684719',
    stubble: '#805C28',
    gloss: '#E3C68C',
    sheen: '#866024',
  },
  graying: {
    hair: '#484442',
    root: '#252220',
    stubble: '#47403A',
    gloss: '#6B6764',
    sheen: '#DAD6D0',
  },
  gray: {
    hair: '#A6A6A7',
    root: '#4B4845',
    stubble: '#69645F',
    gloss: '#DEDCD8',
    sheen: '#6D6965',
  },
} satisfies Record<HairColor, Partial<Inks>>;

type Retouching = Partial<Record<HairColor, Partial<Inks>>>;

const ON_DEEP_SKIN: Retouching = {
  black: { hair: '#181311', stubble: '#050303' },
  brown: { hair: '#2F1B10', root: '#1C1009', stubble: '#1C1009', gloss: '#553622' },
  red: { hair: '#45140A', root: '#2A0C05', stubble: '#3A1006', gloss: '#7E3418' },
  blond: { stubble: '#E3C68C' },
  graying: { hair: '#383534', stubble: '#1F1D1C' },
  gray: { stubble: '#DEDCD8' },
};

/** Hair that is too near the skin's own color moves a shade away from it. */
const RETOUCHED: Partial<Record<SkinTone, Retouching>> = {
  medium: { blond: { hair: '#AA7836', gloss: '#DDB872' } },
  tan: { blond: { hair: '#E5C371', stubble: '#F3E4BE', gloss: '#F7E6B8' } },
  brown: ON_DEEP_SKIN,
  deep: ON_DEEP_SKIN,
};

// A man keeps his colors in the dark theme. The disc is what parts him from a dark card.
const SETTING_INKS = {
  light: {
    line: '#28221D',
    paper: '#FFFDF8',
    brass: schemes.light.brass,
    accent: schemes.light.accent,
    disc: '#E9DCC4',
  },
  dark: {
    line: '#17120F',
    paper: schemes.dark.text,
    brass: schemes.dark.brass,
    accent: '#F0DDB9',
    disc: '#857860',
  },
} satisfies Record<SchemeName, Partial<Inks>>;

export const inksFor = (scheme: SchemeName, { skinTone, hairColor }: Figure): Inks => ({
  sore: '#C4523F',
  ...SETTING_INKS[scheme],
  ...SKIN_INKS[skinTone],
  ...HAIR_INKS[hairColor],
  ...RETOUCHED[skinTone]?.[hairColor],
});
