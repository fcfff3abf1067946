import type { SQLiteDatabase } from "expo-sqlite";

/**
 * Runs one statement and gives its first row, if any. expo-sqlite's own shorthands are no use
 * here: finalizing a failed statement throws too, and in a browser that error hides the cause.
 */
export async function query<Row>(db: SQLiteDatabase, sql: string, ...parameters: string[]) {
  const statement = await db.prepareAsync(sql);
  try {
    // Not getFirstAsync, which would run a write for a second time.
    const rows = await (await statement.executeAsync<Row>(parameters)).getAllAsync();
    return rows[0] ?? null;
  } finally {
    await statement.finalizeAsync().catch(() => undefined);
  }
}
