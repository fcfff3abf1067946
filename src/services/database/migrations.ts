/**
 * Entry n takes the schema from version n to version n + 1.
 * A released entry never changes: add another (see docs/storage.md).
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE "groups" (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    requiredHours REAL,
    sortIndex INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE semesters (
    id TEXT PRIMARY KEY,
    term TEXT NOT NULL CHECK (term IN ('winter', 'spring', 'summer', 'fall', 'other')),
    year INTEGER NOT NULL,
    label TEXT,
    sortKey INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE courses (
    id TEXT PRIMARY KEY,
    groupId TEXT REFERENCES "groups" (id),
    semesterId TEXT REFERENCES semesters (id),
    code TEXT,
    title TEXT NOT NULL,
    creditHours REAL NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('planned', 'in_progress', 'completed')),
    grade TEXT CHECK (grade IS NULL OR status = 'completed'),
    excludeFromGpa INTEGER NOT NULL,
    isTransfer INTEGER NOT NULL,
    notes TEXT,
    isReplaced INTEGER NOT NULL,
    sortIndex INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX coursesByGroup ON courses (groupId);
  CREATE INDEX coursesBySemester ON courses (semesterId);

  CREATE TABLE scale (
    id TEXT PRIMARY KEY,
    letter TEXT NOT NULL,
    points REAL NOT NULL,
    sortIndex INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE preferences (
    id INT PRIMARY KEY DEFAULT 1 CHECK (id = 1),
    hideTaken INTEGER NOT NULL,
    scaleVersion INTEGER NOT NULL,
    lastBackupAt INTEGER
  ) STRICT;

  CREATE TABLE device (
    id INT PRIMARY KEY DEFAULT 1 CHECK (id = 1),
    appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
    changedSinceBackup INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE keptPlan (
    id INT PRIMARY KEY DEFAULT 1 CHECK (id = 1),
    replacedAt INTEGER NOT NULL,
    changedSinceBackup INTEGER NOT NULL,
    backupText TEXT NOT NULL
  ) STRICT;
  `,
  // No query reads them, and each write, restore and check paid for them.
  `
  DROP INDEX coursesByGroup;
  DROP INDEX coursesBySemester;
  `,
  `
  ALTER TABLE "groups" ADD isMenu INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE courses ADD alsoGroupIds TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE preferences ADD degreeHours REAL;
  ALTER TABLE preferences ADD gpaDecimals INTEGER NOT NULL DEFAULT 2;
  ALTER TABLE preferences ADD gpaRounding TEXT NOT NULL DEFAULT 'round';
  ALTER TABLE preferences ADD goalGpa REAL;

  CREATE TABLE keptPlans (
    id INTEGER PRIMARY KEY,
    replacedAt INTEGER NOT NULL,
    inBackup INTEGER NOT NULL,
    backupText TEXT NOT NULL
  ) STRICT;
  INSERT INTO keptPlans SELECT id, replacedAt, NOT changedSinceBackup, backupText FROM keptPlan;
  DROP TABLE keptPlan;
  ALTER TABLE device ADD undoRestoreId INTEGER;
  UPDATE device SET undoRestoreId = (SELECT id FROM keptPlans);
  `,
];
