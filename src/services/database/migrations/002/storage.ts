// These hold nothing of the user's, and are not exported.
export const storageChanges = `
CREATE TABLE loosePhotos (path TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE stamps (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
`;
