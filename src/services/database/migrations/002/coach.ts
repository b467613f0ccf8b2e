export const coachChanges = '';
