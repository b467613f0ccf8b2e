import { VIEW_BOX } from '@/data/drawings/canvas';
import type { Inks } from '@/data/drawings/inks';
import type { Mark } from '@/engine/drawing/marks';
import { svgParts } from '@/engine/drawing/svg';
import { useId, type ReactElement, type SVGProps } from 'react';

interface Props extends SVGProps<SVGSVGElement> {
  marks: readonly Mark[];
  inks: Inks;
}

/** The app's marks as plain SVG, which sharp can rasterize. */
export function Plate({ marks, inks, ...frame }: Props): ReactElement {
  const { clips, gradients, groups } = svgParts(marks, inks, useId());
  return (
    <svg viewBox={VIEW_BOX} strokeLinecap="round" strokeLinejoin="round" {...frame}>
      {clips.map(({ id, d }) => (
        <clipPath key={id} id={id}>
          <path d={d} />
        </clipPath>
      ))}
      {gradients.map(({ id, stops, ...run }) => {
        const shared = {
          id,
          gradientUnits: 'userSpaceOnUse' as const,
          children: stops.map((stop, index) => <stop key={index} {...stop} />),
        };
        return 'ring' in run ? (
          <radialGradient key={id} {...shared} {...run.ring} />
        ) : (
          <linearGradient key={id} {...shared} {...run.line} />
        );
      })}
      {groups.map(({ transform, paths }, group) => (
        <g key={group} transform={transform}>
          {paths.map((path, index) => (
            <path key={index} {...path} />
          ))}
        </g>
      ))}
    </svg>
  );
}
