import { GUIDANCE_KINDS } from '../guidance';
import { hairProfileSchema, UNANSWERED } from '../hairProfile';
import { BEARD_IDS, HAIRCUT_IDS } from '../styleIds';
import { id, type StoredFeature, type Table } from './declare';
import * as v from './valibot';

const undertone = v.picklist(['warm', 'cool', 'neutral']);
const colors = v.array(v.pipe(v.string(), v.regex(/^#[\dA-Fa-f]{6}$/)));
const gap = v.picklist(['confidence', 'dim', 'bright', 'skinHidden', 'tintedLight']);
const noStyles = v.strictObject({ gap, styleIds: v.strictTuple([]) });

/** What each kind of guidance holds when its gate passed, and when it did not. */
export const payloads = {
  haircut: {
    found: v.strictObject({ styleIds: v.array(v.picklist(HAIRCUT_IDS)) }),
    missing: noStyles,
  },
  beard: { found: v.strictObject({ styleIds: v.array(v.picklist(BEARD_IDS)) }), missing: noStyles },
  skin: {
    found: v.strictObject({
      shine: v.picklist(['matte', 'sheen', 'shiny']),
      /** Where the shine shows. Empty when matte. */
      shineZones: v.array(v.picklist(['forehead', 'nose', 'cheeks'])),
      evenness: v.picklist(['even', 'mostlyEven', 'varied']),
    }),
    missing: v.strictObject({ gap }),
  },
  color: {
    found: v.strictObject({
      undertone,
      depth: v.picklist(['light', 'medium', 'deep']),
      best: colors,
      caution: colors,
    }),
    missing: v.strictObject({ gap, undertone: v.null_() }),
  },
};

export const guidanceTable = {
  name: 'guidance',
  columns: {
    id,
    scanId: id,
    kind: v.picklist(GUIDANCE_KINDS),
    gatePassed: v.boolean(),
    payload: v.union(Object.values(payloads).flatMap(({ found, missing }) => [found, missing])),
  },
} satisfies Table;

export const palettesTable = {
  name: 'palettes',
  columns: { scanId: id, undertone, best: colors, caution: colors },
} satisfies Table;

export const storedGuidance = {
  tables: [guidanceTable, palettesTable],
  importedSettings: {
    hairProfile: hairProfileSchema,
    /** Profile questions that he has passed over, which Result does not ask again. */
    skippedQuestions: v.array(v.picklist(Object.keys(UNANSWERED))),
    /** A cut and beard kept in the first release. It is read as his card until he has one. */
    look: v.object({
      haircut: v.nullable(v.picklist(HAIRCUT_IDS)),
      beard: v.nullable(v.picklist(BEARD_IDS)),
    }),
  },
  isWhole(rowsOf) {
    const rows = rowsOf(guidanceTable);
    const present = new Set(rows.map(({ scanId, kind }) => `${scanId} ${kind}`));
    return rows.every(
      ({ scanId, kind, gatePassed, payload }) =>
        v.safeParse(payloads[kind][gatePassed ? 'found' : 'missing'], payload).success &&
        GUIDANCE_KINDS.every((other) => present.has(`${scanId} ${other}`)),
    );
  },
} satisfies StoredFeature;
