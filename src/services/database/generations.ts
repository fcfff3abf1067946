import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { toStorageError } from "./faults";
import { query } from "./query";

// A damaged database is never deleted or overwritten. Its successor takes the next number,
// and the highest number that was ever filled is the student's.

export interface Generation {
  db: SQLiteDatabase;
  /** Of its schema. It is read while the next generation opens, and rejects if this one is damaged. */
  version: Promise<number>;
}

/** A file that has tables and no version lost it, and must not pass for an empty one. */
const READ_VERSION = `SELECT iif(user_version = 0 AND EXISTS (SELECT 1 FROM sqlite_schema), -1, user_version)
  AS version FROM pragma_user_version`;

async function openGeneration(number: number): Promise<Generation> {
  const db = await openDatabaseAsync(`pennant-${number}.db`, { useNewConnection: true });
  const version = query<{ version: number }>(db, READ_VERSION).then((row) => row?.version ?? 0);
  // Nothing awaits the version of one that has a successor.
  version.catch(() => undefined);
  return { db, version };
}

async function wasFilled({ version }: Generation): Promise<boolean> {
  try {
    return (await version) !== 0;
  } catch (error) {
    if (toStorageError(error).fault === "damaged") return true;
    throw error;
  }
}

/** The student's database, and the empty one that would succeed it. */
export async function openGenerations() {
  let current = await openGeneration(1);
  for (let number = 2; ; number++) {
    const next = await openGeneration(number);
    if (!(await wasFilled(next))) return { current, next };
    current = next;
  }
}
