import type * as phone from './leftovers';

// The browser holds a download, and reads a chosen file where it lies.
export const discardLeftovers: typeof phone.discardLeftovers = () => Promise.resolve();
