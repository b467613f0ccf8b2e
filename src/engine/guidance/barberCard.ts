import { beards } from '@/data/styles/beards';
import { haircuts } from '@/data/styles/haircuts';
import type { HairProfile } from '@/types/guidance';
import type { Cutting } from '@/types/style';

import { isHaircut, styleOf, type StyleId } from './catalog';
import { describeLength } from './lengths';

export interface Instruction {
  part: string;
  /** In each unit, led by the one it is asked for in. */
  length?: [string, ...string[]];
  how: string;
}

function listCuttings(id: StyleId): [string, Cutting][] {
  if (isHaircut(id)) return Object.entries({ Top: haircuts[id].top, Sides: haircuts[id].sides });
  const { cheeks, chin, mustache } = beards[id];
  return Object.entries({ Cheeks: cheeks, Chin: chin, Mustache: mustache });
}

/** The lengths at a glance, such as "Top 3–4 in". */
export function summarizeLengths(id: StyleId): string[] {
  const grown = listCuttings(id).filter(([, { length }]) => length !== 'shaved');
  if (grown.length === 0) return ['Shaved smooth'];
  return grown
    .slice(0, 2)
    .map(([part, { length }]) => `${part} ${describeLength(length)[0].toLowerCase()}`);
}

/** What a barber would add on seeing his hair. */
function listTips(
  id: StyleId,
  { texture, density, hairline, beardGrowth }: HairProfile,
): Instruction[] {
  const tips: Partial<Record<string, string>> = isHaircut(id) ? haircuts[id].tips : beards[id].tips;
  return [texture, density, hairline, beardGrowth].flatMap((answer) => {
    const how = answer && tips[answer];
    return how ? [{ part: `If ${answer}`, how }] : [];
  });
}

export function listInstructions(id: StyleId, profile: HairProfile): Instruction[] {
  const { neckline, finish } = styleOf(id);
  return [
    ...listCuttings(id).map(([part, { length, how }]) => ({
      part,
      length: describeLength(length),
      how,
    })),
    { part: 'Neckline', how: neckline },
    ...(isHaircut(id) ? [{ part: 'Sideburns', how: haircuts[id].sideburns }] : []),
    { part: 'Finish', how: finish },
    ...listTips(id, profile),
  ];
}

export function writeBarberCard(ids: readonly StyleId[], profile: HairProfile): string {
  const write = (id: StyleId): string =>
    [
      styleOf(id).name,
      `“${styleOf(id).say}”`,
      '',
      ...listInstructions(id, profile).map(({ part, length, how }) =>
        length ? `${part}: ${length.join(' / ')}. ${how}` : `${part}: ${how}`,
      ),
    ].join('\n');
  return ids.map(write).join('\n\n');
}
