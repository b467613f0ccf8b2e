export const guidanceTables = `
CREATE TABLE guidance (
  id TEXT PRIMARY KEY NOT NULL,
  scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('haircut', 'beard', 'skin', 'color')),
  gatePassed INTEGER NOT NULL,
  payload TEXT NOT NULL,
  UNIQUE (scanId, kind)
);

CREATE TABLE palettes (
  scanId TEXT PRIMARY KEY NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
  undertone TEXT NOT NULL CHECK (undertone IN ('warm', 'cool', 'neutral')),
  best TEXT NOT NULL,
  caution TEXT NOT NULL
);
`;
