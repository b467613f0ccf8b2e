// A log names its step without a foreign key: deleting a step leaves its past ticks as they were.
export const routineTables = `
CREATE TABLE routineSteps (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
  timeOfDay TEXT NOT NULL CHECK (timeOfDay IN ('morning', 'evening', 'any')),
  "order" INTEGER NOT NULL,
  reminderTime TEXT CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]' AND reminderTime < '24'),
  active INTEGER NOT NULL
);

CREATE TABLE routineLogs (
  id TEXT PRIMARY KEY NOT NULL,
  stepId TEXT NOT NULL,
  date TEXT NOT NULL,
  done INTEGER NOT NULL,
  UNIQUE (date, stepId)
);

CREATE TABLE routineDays (
  date TEXT PRIMARY KEY NOT NULL,
  done INTEGER NOT NULL,
  total INTEGER NOT NULL,
  streak INTEGER NOT NULL
);
CREATE INDEX routineDaysByStreak ON routineDays (streak);

CREATE TABLE routineRuns (
  startedAt TEXT NOT NULL,
  date TEXT NOT NULL,
  stepIds TEXT NOT NULL,
  skippedIds TEXT NOT NULL
);
`;
