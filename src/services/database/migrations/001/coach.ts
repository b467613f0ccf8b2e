export const coachTables = `
CREATE TABLE coachMessages (
  position INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  role TEXT NOT NULL CHECK (role IN ('user', 'coach')),
  mode TEXT NOT NULL CHECK (mode IN ('local', 'cloud')),
  text TEXT NOT NULL CHECK (role = 'coach' OR length(text) <= 500),
  createdAt TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('sent', 'pending', 'failed')),
  urgency TEXT,
  link TEXT,
  followUps TEXT NOT NULL DEFAULT '[]'
);
CREATE INDEX pendingCoachMessages ON coachMessages (status) WHERE status = 'pending';
`;
