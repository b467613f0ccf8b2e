import type { ReactElement } from 'react';

import { schemes, type SchemeName } from '@/constants/theme';
import { inksFor } from '@/data/drawings/inks';

import { Plate } from './Plate';
import { rasterize, savePng } from './raster';
import { SECTIONS } from './sections';

const WIDTH = 1640;
const MARGIN = 12;
const DRAWING = 100;
const PITCH = DRAWING + 2;
const ROW = DRAWING + 34;
const TITLE = 50;

function sheet(scheme: SchemeName): ReactElement {
  const { page, text } = schemes[scheme];
  const parts: ReactElement[] = [];
  let top = 0;
  for (const { title, columns, entries } of SECTIONS) {
    top += TITLE;
    parts.push(
      <text key={parts.length} x={WIDTH / 2} y={top - 16} fontSize={22}>
        {title}
      </text>,
    );
    entries.forEach(([caption, drawings], index) => {
      const middle = MARGIN + (((index % columns) + 0.5) * (WIDTH - 2 * MARGIN)) / columns;
      const left = Math.round(middle - (drawings.length * PITCH) / 2);
      const y = top + Math.floor(index / columns) * ROW;
      parts.push(
        <g key={parts.length}>
          {drawings.map(({ marks, sitter }, place) => (
            <Plate
              key={place}
              marks={marks}
              inks={inksFor(scheme, sitter)}
              x={left + place * PITCH}
              y={y}
              width={DRAWING}
              height={DRAWING}
            />
          ))}
          <text x={middle} y={y + DRAWING + 18} fontSize={13}>
            {caption}
          </text>
        </g>,
      );
    });
    top += Math.ceil(entries.length / columns) * ROW;
  }
  return (
    <svg width={WIDTH} height={top} fill={text} fontFamily="serif" textAnchor="middle">
      <rect width={WIDTH} height={top} fill={page} />
      {parts}
    </svg>
  );
}

export async function writeContactSheet(scheme: SchemeName): Promise<void> {
  await savePng(rasterize(sheet(scheme)), `docs/images/contact-sheet-${scheme}.png`);
}
