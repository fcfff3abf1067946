import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";

const prepared = new WeakMap<SQLiteDatabase, Map<string, SQLiteStatement>>();

/**
 * Runs a statement and gives its first row, if any. The app's dozen statements stay prepared.
 * expo-sqlite's shorthands finalize after each run: that triples the calls, and in a browser
 * it swaps the cause of a failure for "Error finalizing statement".
 */
export async function query<Row>(db: SQLiteDatabase, sql: string, ...parameters: string[]) {
  const statements = prepared.get(db) ?? new Map<string, SQLiteStatement>();
  const statement = statements.get(sql) ?? (await db.prepareAsync(sql));
  prepared.set(db, statements.set(sql, statement));
  try {
    // Not getFirstAsync, which would run a write for a second time.
    const rows = await (await statement.executeAsync<Row>(parameters)).getAllAsync();
    return rows[0] ?? null;
  } catch (error) {
    // A statement that failed repeats its error when it is next reset or finalized.
    statements.delete(sql);
    await statement.finalizeAsync().catch(() => undefined);
    throw error;
  }
}
