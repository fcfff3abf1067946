import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { toStorageError } from "./faults";
import { query } from "./query";

// A damaged database is never deleted or overwritten. Its successor takes the next number,
// and the highest number that was ever filled is the student's.

export const openGeneration = (generation: number) =>
  openDatabaseAsync(`pennant-${generation}.db`, { useNewConnection: true });

export async function schemaVersion(db: SQLiteDatabase): Promise<number> {
  const row = await query<{ user_version: number }>(db, "PRAGMA user_version");
  return row?.user_version ?? 0;
}

async function wasFilled(generation: number): Promise<boolean> {
  const db = await openGeneration(generation);
  try {
    return (await schemaVersion(db)) !== 0;
  } catch (error) {
    if (toStorageError(error).fault === "damaged") return true;
    throw error;
  }
}

export async function currentGeneration(): Promise<number> {
  let generation = 1;
  while (await wasFilled(generation + 1)) generation += 1;
  return generation;
}
