import type * as phone from './backups';

// A browser does not back up a site's storage.
export const excludeFromBackups: typeof phone.excludeFromBackups = () => Promise.resolve();
