// `sequence` is the order in which scans were made, which a wrong clock cannot upset.
export const scanChanges = `
ALTER TABLE measurements ADD COLUMN ruler INTEGER NOT NULL DEFAULT 1;
ALTER TABLE scans ADD COLUMN keptEarlierFamily INTEGER NOT NULL DEFAULT 0;
ALTER TABLE scans ADD COLUMN hasFullBeard INTEGER NOT NULL DEFAULT 0;

ALTER TABLE scans ADD COLUMN sequence INTEGER NOT NULL DEFAULT 0;
UPDATE scans SET sequence = rowid;
CREATE INDEX scansBySequence ON scans (sequence);
DROP INDEX scansByStatus;
CREATE INDEX scansByStatus ON scans (status, sequence, isFreeScan);
`;
