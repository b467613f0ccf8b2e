export const notebookChanges = `
CREATE TABLE haircuts (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  date TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  card TEXT,
  barber TEXT NOT NULL,
  wouldHaveAgain INTEGER,
  nextTime TEXT NOT NULL
);

CREATE INDEX haircutsByDate ON haircuts (date, createdAt);

CREATE TABLE haircutPhotos (
  haircutId TEXT NOT NULL REFERENCES haircuts (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  path TEXT NOT NULL UNIQUE,
  PRIMARY KEY (haircutId, position)
) WITHOUT ROWID;
`;
