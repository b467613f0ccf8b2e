export type Tier = 'free' | 'pro' | 'lapsed';

export type Feature =
  | 'scan'
  | 'guidance'
  | 'readHistory'
  | 'readNotebook'
  | 'editNotebook'
  | 'readRoutine'
  | 'editRoutine'
  | 'readCoach'
  | 'askCoach'
  | 'reminders'
  | 'widget';

interface Standing {
  tier: Tier;
  freeScanUsed: boolean;
  hasImported: boolean;
}

const READABLE_WHEN_LAPSED: readonly Feature[] = [
  'readHistory',
  'readNotebook',
  'readRoutine',
  'readCoach',
];

/** The one rule for who may do what. Export, deleting and Restore are open to everyone. */
export function allows({ tier, freeScanUsed, hasImported }: Standing, feature: Feature): boolean {
  if (tier === 'pro') return true;
  if (feature === 'scan') return !freeScanUsed;
  return (tier === 'lapsed' || hasImported) && READABLE_WHEN_LAPSED.includes(feature);
}
