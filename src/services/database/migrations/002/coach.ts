export const coachChanges = `
ALTER TABLE coachMessages ADD COLUMN styleIds TEXT NOT NULL DEFAULT '[]';
ALTER TABLE coachMessages ADD COLUMN step TEXT;
ALTER TABLE coachMessages ADD COLUMN memory TEXT;
`;
