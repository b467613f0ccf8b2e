import { id, moment, wholeNumber, type StoredFeature, type Table } from './declare';
import * as v from './valibot';

export const coachMessagesTable = {
  name: 'coachMessages',
  noun: ['Coach message', 'Coach messages'],
  columns: {
    position: wholeNumber,
    id,
    role: v.picklist(['user', 'coach']),
    /** Where a question was sent, or where an answer came from. */
    mode: v.picklist(['local', 'cloud']),
    text: v.string(),
    createdAt: moment,
    status: v.picklist(['sent', 'pending', 'failed']),
    urgency: v.nullable(v.picklist(['urgent', 'crisis'])),
    link: v.nullable(
      v.picklist(['haircut', 'beard', 'skin', 'color', 'routine', 'result', 'scan', 'hairProfile']),
    ),
    followUps: v.array(v.string()),
  },
} satisfies Table;

export const storedCoach = {
  tables: [coachMessagesTable],
  deviceSettings: { cloudConsentAt: v.nullable(moment), cloudEnabled: v.boolean() },
} satisfies StoredFeature;
