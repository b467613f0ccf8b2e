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
    weakness: v.nullable(v.picklist(['dim', 'glare', 'blur', 'distance', 'pose', 'mismatch'])),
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
