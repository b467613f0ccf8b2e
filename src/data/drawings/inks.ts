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

// Dark hair is combed with a light pen and light hair with a dark one. `root` is its darkest shade.
export const HAIR_INKS = {
  black: { hair: '#201A17', root: '#17120F', gloss: '#40362D', sheen: '#94826A' },
  brown: { hair: '#533420', root: '#2E1C11', gloss: '#6F4A2E', sheen: '#B98F62' },
  red: { hair: '#934626', root: '#55230E', gloss: '#AF5E34', sheen: '#E8A56C' },
  blond: { hair: '#C6A060', root: '#684719', gloss: '#E3C68C', sheen: '#866024' },
  graying: { hair: '#484442', root: '#252220', gloss: '#6B6764', sheen: '#DAD6D0' },
  gray: { hair: '#B3B0AC', root: '#4B4845', gloss: '#DEDCD8', sheen: '#6D6965' },
} satisfies Record<HairColor, Partial<Inks>>;

// Thinned hair needs its own ink: warm, or it turns gray on pale skin, and strong, or deep skin hides it.
const STUBBLE_INKS: Record<HairColor, { onPale: string; onDeep: string }> = {
  black: { onPale: '#3A2716', onDeep: '#050303' },
  brown: { onPale: '#4E311A', onDeep: '#1C1009' },
  red: { onPale: '#743A1B', onDeep: '#4A1B08' },
  blond: { onPale: '#805C28', onDeep: '#E3C68C' },
  graying: { onPale: '#47403A', onDeep: '#1F1D1C' },
  gray: { onPale: '#69645F', onDeep: '#DEDCD8' },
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
  stubble: STUBBLE_INKS[hairColor][['brown', 'deep'].includes(skinTone) ? 'onDeep' : 'onPale'],
  ...SETTING_INKS[scheme],
  ...SKIN_INKS[skinTone],
  ...HAIR_INKS[hairColor],
});
