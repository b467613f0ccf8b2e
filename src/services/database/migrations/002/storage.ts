// The device's own bookkeeping, which holds nothing of the user's and is not exported.
export const storageChanges = `
CREATE TABLE loosePhotos (path TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE owedFlags (name TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE spareCopy (id INTEGER PRIMARY KEY CHECK (id = 1), madeAt TEXT NOT NULL);
`;
