import { schemes, type SchemeName } from '@/constants/theme';

import type { Ink } from './types';

export type Inks = Record<Ink, string>;

// The dark set dims the paper and keeps the ink dark, so hair never turns into a negative.
// Its disc is what parts dark hair from a dark card.
export const INKS: Record<SchemeName, Inks> = {
  light: {
    line: '#28221D',
    hair: '#28221D',
    stubble: '#6E4C28',
    gloss: '#483C31',
    sheen: '#9A866B',
    skin: '#FAEFDD',
    shade: '#E6D0AF',
    paper: '#FFFDF8',
    brass: schemes.light.brass,
    guide: '#96661C',
    accent: schemes.light.accent,
    disc: '#E9DCC4',
  },
  dark: {
    line: '#17120F',
    hair: '#17120F',
    stubble: '#5C3E1F',
    gloss: '#3A3028',
    sheen: '#9C876A',
    skin: '#E9D8BC',
    shade: '#CFB58F',
    paper: schemes.dark.text,
    brass: schemes.dark.brass,
    guide: '#875A16',
    accent: '#E6CFA5',
    disc: '#766144',
  },
};
