export const storageChanges = '';
