export const scanTables = `
CREATE TABLE scans (
  id TEXT PRIMARY KEY NOT NULL,
  createdAt TEXT NOT NULL,
  status TEXT NOT NULL
    CHECK (status IN ('capturing', 'processing', 'complete', 'abstained', 'failed')),
  confidence REAL NOT NULL CHECK (confidence BETWEEN 0 AND 1),
  confidenceBand TEXT NOT NULL CHECK (confidenceBand IN ('high', 'medium', 'low')),
  familyId TEXT CHECK ((familyId IS NOT NULL) = (status = 'complete')),
  nearFamilyId TEXT,
  weakness TEXT,
  isFreeScan INTEGER NOT NULL,
  overlay TEXT NOT NULL
);
CREATE INDEX scansByDate ON scans (createdAt);
CREATE INDEX scansByStatus ON scans (status, createdAt, isFreeScan);

CREATE TABLE scanViews (
  id TEXT PRIMARY KEY NOT NULL,
  scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
  view TEXT NOT NULL CHECK (view IN ('front', 'left', 'right')),
  imagePath TEXT NOT NULL,
  yaw REAL NOT NULL,
  brightness REAL NOT NULL,
  sharpness REAL NOT NULL,
  faceBoxRatio REAL NOT NULL,
  UNIQUE (scanId, view)
);

CREATE TABLE measurements (
  scanId TEXT PRIMARY KEY NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
  faceLength REAL NOT NULL,
  cheekWidth REAL NOT NULL,
  jawWidth REAL NOT NULL,
  foreheadWidth REAL NOT NULL,
  chinAngle REAL NOT NULL,
  lengthToWidth REAL NOT NULL,
  jawToCheek REAL NOT NULL,
  foreheadToJaw REAL NOT NULL
);
`;
