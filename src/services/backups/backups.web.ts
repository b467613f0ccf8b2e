import type * as phone from './backups';

/** A browser backs up no site's storage, and may clear it unless asked to keep it. */
export const keepOnDevice: typeof phone.keepOnDevice = async () => {
  // Firefox asks the user, and launch must not wait for the answer.
  void navigator.storage.persist();
};
