import { barberCardSchema } from '../barberCard';
import { hairProfileSchema } from '../hairProfile';
import {
  dateKey,
  id,
  moment,
  photoPath,
  wholeNumber,
  type StoredFeature,
  type Table,
} from './declare';
import * as v from './valibot';

export const VISIT_KINDS = ['haircut', 'beard', 'both'] as const;
export const PHOTO_POSITIONS = [0, 1, 2, 3] as const;
export const LONGEST_CUT_INTERVAL = 182;

const ownCard = v.object({ order: barberCardSchema, ownLine: v.string() });

export const visitsTable = {
  name: 'haircuts',
  since: 2,
  noun: ['haircut', 'haircuts'],
  orderBy: 'date, createdAt, id',
  columns: {
    id,
    kind: v.picklist(VISIT_KINDS),
    date: dateKey,
    createdAt: moment,
    /** His card as it was that day. */
    card: v.nullable(ownCard),
    barber: v.string(),
    wouldHaveAgain: v.nullable(v.boolean()),
    nextTime: v.string(),
  },
} satisfies Table;

export const visitPhotosTable = {
  name: 'haircutPhotos',
  since: 2,
  orderBy: 'haircutId, position',
  photo: { path: 'path', owner: 'haircutId' },
  columns: { haircutId: id, position: v.picklist(PHOTO_POSITIONS), path: photoPath },
} satisfies Table;

export const storedNotebook = {
  tables: [visitsTable, visitPhotosTable],
  importedSettings: {
    card: v.nullable(ownCard),
    /** When he chose the cut on his card, and how long he then said his hair was. */
    growthStart: v.nullable(v.object({ date: dateKey, length: hairProfileSchema.entries.length })),
    /** Null leaves it to the style, and later to his own rhythm. */
    daysBetweenCuts: v.nullable(
      v.pipe(wholeNumber, v.minValue(1), v.maxValue(LONGEST_CUT_INTERVAL)),
    ),
  },
  linkedSettings: ['card', 'look', 'growthStart'],
} satisfies StoredFeature;
