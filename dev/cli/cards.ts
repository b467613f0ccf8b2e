// Prints barber cards as text: npm run cards -- [STYLE…] [--units us] [--family oval] [--texture coily]
import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { makeCard } from '@/engine/guidance/card/make';
import { writeCard } from '@/engine/guidance/card/rows';
import { describeFit, styleOf } from '@/engine/guidance/catalog';
import { describeWait } from '@/engine/guidance/growth';
import { describeUpkeep } from '@/engine/guidance/upkeep';
import { judgeStyle } from '@/engine/guidance/verdict';
import { FAMILY_IDS } from '@/types/family';
import { hairProfileSchema } from '@/types/hairProfile';
import { BEARD_IDS, HAIRCUT_IDS, type StyleId } from '@/types/styleIds';

const ALL_STYLES = [...HAIRCUT_IDS, ...BEARD_IDS];

const optionsSchema = v.object({
  ...hairProfileSchema.entries,
  family: v.nullish(v.picklist(FAMILY_IDS), null),
  units: v.optional(v.picklist(['metric', 'us', 'uk']), 'metric'),
});

function writeEntry(
  id: StyleId,
  { family, units, ...profile }: v.InferOutput<typeof optionsSchema>,
): string {
  const { summary, otherNames } = styleOf(id);
  const { fit, note, wait } = judgeStyle(id, profile, family, units);
  const { trims, daily, product } = describeUpkeep(id, profile);
  return [
    `=== ${id} (${otherNames.join(', ')})`,
    `${summary} ${describeFit(id)}`,
    `Verdict: ${fit}. ${note ?? ''}`.trim(),
    ...(wait ? [`${describeWait(wait.months)}. Meanwhile: “${wait.meanwhile}”`] : []),
    `Upkeep: ${trims} ${daily} ${product}`,
    '',
    writeCard(makeCard([id], profile, family), units),
  ].join('\n');
}

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(optionsSchema.entries).map((name) => [name, { type: 'string' } as const]),
    ),
  });
  const options = v.parse(optionsSchema, values);
  const asked = v.parse(v.array(v.picklist(ALL_STYLES)), positionals);
  console.log(
    (asked.length ? asked : ALL_STYLES).map((id) => writeEntry(id, options)).join('\n\n'),
  );
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 2;
}
