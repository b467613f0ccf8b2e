export interface ThemeColors {
  page: string;
  card: string;
  inset: string;
  bar: string;
  text: string;
  secondary: string;
  muted: string;
  accent: string;
  /** Text and icons on an accent, good or bad fill. */
  onAccent: string;
  good: string;
  caution: string;
  bad: string;
  edge: string;
  hairline: string;
  /** Decoration only: too faint for text on a light ground. */
  brass: string;
  accentWash: string;
  goodWash: string;
  cautionWash: string;
  badWash: string;
  heroTop: string;
  heroBottom: string;
  scrim: string;
}

export type ColorName = keyof ThemeColors;
export type SchemeName = 'light' | 'dark';

export const schemes: Record<SchemeName, ThemeColors> = {
  light: {
    page: '#F7F3EC',
    card: '#FFFFFF',
    inset: '#EFE9DF',
    bar: '#FBF8F2',
    text: '#2B2722',
    secondary: '#57514A',
    muted: '#6B645B',
    accent: '#6F5A3E',
    onAccent: '#FFFFFF',
    good: '#2F6B4C',
    caution: '#85590F',
    bad: '#A63D2B',
    edge: '#8C8478',
    hairline: '#E5DED2',
    brass: '#B79B6E',
    accentWash: '#EFE6D6',
    goodWash: '#E3EFE6',
    cautionWash: '#F8ECD3',
    badWash: '#F9E6E0',
    heroTop: '#F5EDDE',
    heroBottom: '#E6D5B7',
    scrim: '#14110E99',
  },
  dark: {
    page: '#1A1714',
    card: '#241F1A',
    inset: '#2E2823',
    bar: '#1F1B17',
    text: '#F2EDE3',
    secondary: '#C4BCAF',
    muted: '#A39B8E',
    accent: '#CDB48C',
    onAccent: '#1A1714',
    good: '#7FC79E',
    caution: '#E0B568',
    bad: '#EC9480',
    edge: '#7D7467',
    hairline: '#38312A',
    brass: '#B79B6E',
    accentWash: '#372E23',
    goodWash: '#1F3027',
    cautionWash: '#382C17',
    badWash: '#3B231D',
    heroTop: '#241E18',
    heroBottom: '#433522',
    scrim: '#0A0807B3',
  },
};

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  section: 40,
  hero: 56,
} as const;
export type SpaceName = keyof typeof space;

export const radius = { control: 14, row: 16, card: 18, feature: 22, hero: 32, pill: 999 } as const;

export const TOUCH_TARGET = 44;
/** On a wide window the app sits in a centered column of this width. */
export const COLUMN_WIDTH = 480;
export const CARD_SHADOW = '0px 2px 10px rgba(43, 39, 34, 0.06)';

export const motion = {
  quick: 200,
  entrance: 360,
  pressedScale: 0.97,
  pressedOpacity: 0.82,
} as const;

export const serif = {
  upright: 'Newsreader_500Medium',
  italic: 'Newsreader_400Regular_Italic',
} as const;

export const typeScale = {
  display: { fontFamily: serif.upright, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: serif.upright, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: serif.upright, fontSize: 20, lineHeight: 26 },
  quote: { fontFamily: serif.italic, fontSize: 20, lineHeight: 28 },
  eyebrow: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 2.4,
    textTransform: 'uppercase',
  },
  body: { fontSize: 15, lineHeight: 22 },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  control: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  // Below 16, mobile Safari zooms the page when a field takes focus.
  field: { fontSize: 16 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;
export type TypeName = keyof typeof typeScale;

/** Text grows to 200% with the system's setting. Titles stop sooner, so their words stay whole. */
export const largestTextScale = (fontSize: number): number => Math.min(2, 44 / fontSize);
