import type { FailureReason } from '@/types/billing';

const failures: Record<FailureReason, string> = {
  offline: 'Loses the connection',
  storeUnavailable: 'Store unavailable',
  notAllowed: 'Not allowed',
  productUnavailable: 'Product unavailable',
  declined: 'Declined',
  unverified: 'Unverified',
  unknown: 'Unknown failure',
};

/** Each way the practice store can be set to behave, with its label in the panel. */
export const choices = {
  account: { first: 'first@example.com', second: 'second@example.com' },
  storefront: { USD: 'US dollars', EUR: 'Euros', JPY: 'Yen' },
  connection: { online: 'Online', offline: 'Offline', hanging: 'Hanging' },
  catalog: { all: 'All three', some: 'No Yearly', none: 'None' },
  purchase: {
    succeeds: 'Goes through',
    pending: 'Needs approval',
    hangs: 'Hangs',
    chargesButCancels: 'Charges, says canceled',
    killsApp: 'Charges, kills the app',
    replaysExpired: 'Returns an expired plan',
    throws: 'Throws',
    ...failures,
  },
  restore: { succeeds: 'Signs in', cancelled: 'Sign-in is canceled', throws: 'Restore throws' },
  /** Applies to one call of `current()`, then returns to "truthful". */
  nextCheck: {
    truthful: 'Truthful',
    empty: 'Wrongly empty',
    slow: 'Arrives late',
    throws: 'Check throws',
  },
};

export type ChoiceName = keyof typeof choices;
export type SwitchName = 'givesDates' | 'reportsPending' | 'syncsByItself';

export type Conditions = { [Name in ChoiceName]: keyof (typeof choices)[Name] } & Record<
  SwitchName,
  boolean
>;

export const NO_FAULTS = {
  connection: 'online',
  catalog: 'all',
  purchase: 'succeeds',
  restore: 'succeeds',
  nextCheck: 'truthful',
} satisfies Partial<Conditions>;

export const USUAL_CONDITIONS: Conditions = {
  ...NO_FAULTS,
  account: 'first',
  storefront: 'USD',
  givesDates: true,
  reportsPending: true,
  syncsByItself: false,
};
