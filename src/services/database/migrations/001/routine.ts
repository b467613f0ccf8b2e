export const routineTables = `
CREATE TABLE routineSteps (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
  timeOfDay TEXT NOT NULL CHECK (timeOfDay IN ('morning', 'evening', 'any')),
  "order" INTEGER NOT NULL,
  reminderTime TEXT,
  active INTEGER NOT NULL
);

CREATE TABLE routineLogs (
  id TEXT PRIMARY KEY NOT NULL,
  stepId TEXT NOT NULL REFERENCES routineSteps (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  done INTEGER NOT NULL,
  UNIQUE (date, stepId)
);
`;
