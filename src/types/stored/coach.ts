import { BEARD_IDS, HAIRCUT_IDS } from '../styleIds';
import { id, moment, wholeNumber, type StoredFeature, type Table } from './declare';
import * as v from './valibot';

const styleIds = v.array(v.picklist([...HAIRCUT_IDS, ...BEARD_IDS]));

const offeredStep = v.object({
  title: v.string(),
  timeOfDay: v.picklist(['morning', 'evening', 'any']),
  everyDays: wholeNumber,
});

/** What an answer leaves for the next question. A name that the Coach no longer knows is ignored. */
const coachMemory = v.object({
  /** A refusal that still stands. */
  concern: v.nullable(v.picklist(['crisis', 'urgent', 'support', 'medical', 'rating'])),
  wasInDistress: v.boolean(),
  /** What "it" means. */
  subject: v.nullable(
    v.object({
      kind: v.picklist(['style', 'fade', 'care', 'color', 'guard', 'step', 'notebook']),
      ids: v.array(v.string()),
    }),
  ),
  /** The question of the written answer that was given. */
  topic: v.nullable(v.string()),
  /** What was asked about the subject, such as "often". */
  aspect: v.nullable(v.string()),
  /** What "the second one" counts in. */
  listed: styleIds,
  /** What he has said of himself, such as "texture:curly". */
  told: v.array(v.string()),
  /** The same, for what holds only while the subject lasts. */
  supposed: v.array(v.string()),
});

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
      v.picklist([
        'haircut',
        'beard',
        'skin',
        'color',
        'routine',
        'result',
        'scan',
        'hairProfile',
        'card',
        'history',
      ]),
    ),
    followUps: v.array(v.string()),
    /** The styles that an answer shows. */
    styleIds: v.optional(styleIds, () => []),
    step: v.optional(v.nullable(offeredStep), null),
    memory: v.optional(v.nullable(coachMemory), null),
  },
} satisfies Table;

export const storedCoach = {
  tables: [coachMessagesTable],
  deviceSettings: { cloudConsentAt: v.nullable(moment), cloudEnabled: v.boolean() },
} satisfies StoredFeature;
