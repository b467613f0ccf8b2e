import type { ReactElement } from 'react';

import { schemes, type SchemeName } from '@/constants/theme';
import { inksFor } from '@/data/drawings/inks';
import { SCENES, type SceneName } from '@/data/drawings/scenes';
import { GUIDE_SITTER } from '@/data/drawings/sitters';
import { families } from '@/data/families';
import { beards } from '@/data/styles/beards';
import { haircuts } from '@/data/styles/haircuts';
import { familyMarks } from '@/engine/drawing/familyMarks';
import type { Mark } from '@/engine/drawing/marks';
import { sceneMarks } from '@/engine/drawing/sceneMarks';
import { beardLinesMarks, styleMarks, type StyleSitting } from '@/engine/drawing/styleMarks';
import { turnMarks } from '@/engine/drawing/turnMarks';
import { welcomeMarks } from '@/engine/drawing/welcomeMarks';
import { FAMILY_IDS } from '@/types/family';
import { BEARD_IDS, HAIRCUT_IDS } from '@/types/styleIds';

import { Plate } from './Plate';
import { rasterize, savePng } from './raster';

interface Entry {
  caption: string;
  drawings: Mark[][];
}

const VIEWS = ['front', 'side'] as const;
const bothViews = (style: Partial<StyleSitting>): Mark[][] =>
  VIEWS.map((view) => styleMarks({ familyId: 'oval', view, ...style }));

const SECTIONS: { title: string; columns: number; entries: Entry[] }[] = [
  {
    title: 'Styling families',
    columns: 7,
    entries: FAMILY_IDS.map((id) => ({ caption: families[id].name, drawings: [familyMarks(id)] })),
  },
  {
    title: 'Haircuts',
    columns: 5,
    entries: HAIRCUT_IDS.map((id) => ({
      caption: haircuts[id].name,
      drawings: bothViews({ haircutId: id }),
    })),
  },
  {
    title: 'Beards',
    columns: 5,
    entries: BEARD_IDS.map((id) => ({
      caption: beards[id].name,
      drawings: bothViews({ beardId: id }),
    })),
  },
  {
    title: 'Guides',
    columns: 3,
    entries: [
      {
        caption: 'Onboarding',
        drawings: (['measure', 'private', 'honest'] as const).map(welcomeMarks),
      },
      { caption: 'Cheek line and neckline', drawings: VIEWS.map((view) => beardLinesMarks(view)) },
      {
        caption: 'The three views',
        drawings: (['left', 'front', 'right'] as const).map((view) => turnMarks(view)),
      },
    ],
  },
  {
    title: 'Scenes',
    columns: 7,
    entries: (Object.keys(SCENES) as SceneName[]).map((name) => ({
      caption: name,
      drawings: [sceneMarks(name)],
    })),
  },
];

const WIDTH = 2140;
const MARGIN = 30;
const DRAWING = 192;
const PITCH = DRAWING + 2;
const ROW = DRAWING + 58;
const TITLE = 84;

function sheet(scheme: SchemeName): ReactElement {
  const { page, text } = schemes[scheme];
  const parts: ReactElement[] = [];
  let top = 0;
  for (const { title, columns, entries } of SECTIONS) {
    top += TITLE;
    parts.push(
      <text key={parts.length} x={WIDTH / 2} y={top - 26} fontSize={34}>
        {title}
      </text>,
    );
    entries.forEach(({ caption, drawings }, index) => {
      const middle = MARGIN + (((index % columns) + 0.5) * (WIDTH - 2 * MARGIN)) / columns;
      const left = Math.round(middle - (drawings.length * PITCH) / 2);
      const y = top + Math.floor(index / columns) * ROW;
      parts.push(
        <g key={parts.length}>
          {drawings.map((marks, place) => (
            <Plate
              key={place}
              marks={marks}
              inks={inksFor(scheme, GUIDE_SITTER)}
              x={left + place * PITCH}
              y={y}
              width={DRAWING}
              height={DRAWING}
            />
          ))}
          <text x={middle} y={y + DRAWING + 28} fontSize={20}>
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
