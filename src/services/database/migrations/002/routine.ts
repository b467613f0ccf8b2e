export const routineChanges = '';
