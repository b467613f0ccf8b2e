export const scanChanges = '';
