import type { Sharp } from 'sharp';

import { schemes } from '@/constants/theme';
import { inksFor, type Inks } from '@/data/drawings/inks';
import { styleMarks } from '@/engine/drawing/styleMarks';

import { Plate } from './Plate';
import { rasterize, savePng } from './raster';

const CAMEO = styleMarks({
  familyId: 'oval',
  view: 'side',
  haircutId: 'quiff',
  beardId: 'short-boxed',
});
const ON_BRASS: Inks = {
  ...inksFor('light', { skinTone: 'light', hairColor: 'black' }),
  disc: schemes.light.brass,
  brass: schemes.light.accent,
};

// As a mask, white shows and black cuts away: a disc with the hair, beard and lines cut out.
const STENCIL: Inks = {
  line: '#000',
  hair: '#000',
  sore: '#000',
  stubble: '#000',
  root: '#000',
  gloss: '#000',
  brass: '#000',
  guide: '#000',
  accent: '#000',
  sheen: '#FFF',
  skin: '#FFF',
  shade: '#FFF',
  paper: '#FFF',
  disc: '#FFF',
};

interface Icon {
  size: number;
  /** The share of the width that the cameo takes. */
  share: number;
  ground?: string;
  stencil?: boolean;
}

// Android may crop an adaptive icon to the middle 66 of its 108 dp.
const SAFE_ZONE = 66 / 108;

const ICONS: Record<string, Icon> = {
  icon: { size: 1024, share: 0.88, ground: schemes.dark.page },
  'adaptive-icon': { size: 1024, share: SAFE_ZONE },
  'monochrome-icon': { size: 1024, share: SAFE_ZONE, stencil: true },
  'splash-icon': { size: 768, share: 1 },
  'notification-icon': { size: 96, share: 0.94, stencil: true },
  // For the widget, which refuses large images.
  emblem: { size: 312, share: 1 },
  favicon: { size: 96, share: 1 },
};

function drawIcon({ size, share, ground, stencil }: Icon): Sharp {
  const margin = (size * (1 - share)) / 2;
  const cameo = (
    <Plate
      marks={CAMEO}
      inks={stencil ? STENCIL : ON_BRASS}
      x={margin}
      y={margin}
      width={size * share}
      height={size * share}
    />
  );
  const image = rasterize(
    <svg width={size} height={size}>
      {stencil ? <mask id="stencil">{cameo}</mask> : cameo}
      {stencil && <rect width={size} height={size} fill="#FFF" mask="url(#stencil)" />}
    </svg>,
  );
  return ground ? image.flatten({ background: ground }) : image;
}

export async function writeIcons(): Promise<void> {
  for (const [name, icon] of Object.entries(ICONS))
    await savePng(drawIcon(icon), `assets/${name}.png`);
}
