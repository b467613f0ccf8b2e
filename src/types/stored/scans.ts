import { FAMILY_IDS } from '../family';
import { VIEW_NAMES } from '../scan';
import { figure, id, moment, photoPath, type StoredFeature, type Table } from './declare';
import * as v from './valibot';

const familyId = v.nullable(v.picklist(FAMILY_IDS));
const point = v.object({ x: figure, y: figure });
const line = v.strictTuple([point, point]);

export const scansTable = {
  name: 'scans',
  noun: ['scan', 'scans'],
  deviceColumns: ['sequence'],
  orderBy: 'sequence',
  columns: {
    id,
    createdAt: moment,
    status: v.picklist(['capturing', 'processing', 'complete', 'abstained', 'failed']),
    confidence: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
    confidenceBand: v.picklist(['high', 'medium', 'low']),
    familyId,
    /** Set when he sits between two families: "Oval, close to Square". */
    nearFamilyId: familyId,
    /** What cost the scan the most confidence. Null for a High scan. */
    weakness: v.nullable(
      v.picklist(['dim', 'glare', 'sideLight', 'blur', 'distance', 'pose', 'mismatch']),
    ),
    /** An earlier scan settled a close call. Today's figures alone gave `nearFamilyId`. */
    keptEarlierFamily: v.optional(v.boolean(), false),
    /** The outline that was measured is his beard's. */
    hasFullBeard: v.optional(v.boolean(), false),
    isFreeScan: v.boolean(),
    /** The measured lines on the front photo, as shares of its width and height. */
    overlay: v.object({
      /** The photo's width over its height. */
      aspectRatio: figure,
      outline: v.array(point),
      length: line,
      forehead: line,
      cheek: line,
      jaw: line,
      chin: v.strictTuple([point, point, point]),
    }),
  },
} satisfies Table;

export const scanViewsTable = {
  name: 'scanViews',
  photo: { path: 'imagePath', owner: 'scanId' },
  columns: {
    id,
    scanId: id,
    view: v.picklist(VIEW_NAMES),
    imagePath: photoPath,
    yaw: figure,
    brightness: figure,
    sharpness: figure,
    faceBoxRatio: figure,
  },
} satisfies Table;

/** Lengths are in interpupillary distances, and the chin angle is in degrees. */
export const measurementsTable = {
  name: 'measurements',
  columns: {
    scanId: id,
    faceLength: figure,
    cheekWidth: figure,
    jawWidth: figure,
    foreheadWidth: figure,
    chinAngle: figure,
    lengthToWidth: figure,
    jawToCheek: figure,
    foreheadToJaw: figure,
    ruler: v.optional(v.picklist([1, 2]), 1),
  },
} satisfies Table;

export const storedScans = {
  tables: [scansTable, scanViewsTable, measurementsTable],
  isWhole(rowsOf) {
    const measured = new Set(rowsOf(measurementsTable).map(({ scanId }) => scanId));
    const views = new Set(rowsOf(scanViewsTable).map(({ scanId, view }) => `${scanId} ${view}`));
    return rowsOf(scansTable).every(
      (scan) =>
        measured.has(scan.id) && VIEW_NAMES.every((view) => views.has(`${scan.id} ${view}`)),
    );
  },
} satisfies StoredFeature;
