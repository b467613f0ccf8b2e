export const coachTables = `
CREATE TABLE coachMessages (
  id TEXT PRIMARY KEY NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('user', 'coach')),
  mode TEXT NOT NULL CHECK (mode IN ('local', 'cloud')),
  text TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('sent', 'pending', 'failed'))
);
`;
