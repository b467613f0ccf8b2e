export const notebookChanges = '';
