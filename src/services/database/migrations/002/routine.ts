export const routineChanges = `
ALTER TABLE routineSteps ADD COLUMN schedule TEXT NOT NULL DEFAULT '{"kind":"daily"}';

ALTER TABLE routineLogs ADD COLUMN skipped INTEGER NOT NULL DEFAULT 0;
CREATE INDEX routineTicksByStep ON routineLogs (stepId, date) WHERE done;

ALTER TABLE routineDays ADD COLUMN dueIds TEXT;
ALTER TABLE routineDays ADD COLUMN excuse TEXT CHECK (excuse IN ('lapse', 'travel', 'edit'));
ALTER TABLE routineDays ADD COLUMN utcOffset INTEGER;
`;
