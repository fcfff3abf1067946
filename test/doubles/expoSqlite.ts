import { readFileSync } from "node:fs";
import initSqlJs, { type Database } from "sql.js";

// The part of expo-sqlite that the app calls, over real SQLite.

const engine = initSqlJs({
  wasmBinary: readFileSync(require.resolve("sql.js/dist/sql-wasm.wasm")),
});
const files = new Map<string, Database>();
let failure: { statementsAway: number; message: string } | undefined;

export const disk = {
  /** Every statement that has run. */
  log: [] as { name: string; sql: string }[],

  wipe() {
    for (const file of files.values()) file.close();
    files.clear();
    failure = undefined;
    disk.log = [];
  },
  put: async (name: string, bytes: Uint8Array) =>
    files.set(name, new (await engine).Database(Uint8Array.from(bytes))),
  bytes: (name: string) => files.get(name)!.export(),

  /** Lets `statementsAway` statements run, and fails the next. */
  failAt(statementsAway: number, message = "database or disk is full") {
    failure = { statementsAway, message };
  },
  mend: () => (failure = undefined),
};

function admit(name: string, sql: string) {
  disk.log.push({ name, sql });
  if (failure && failure.statementsAway-- === 0) throw new Error(failure.message);
}

export async function openDatabaseAsync(name: string) {
  if (!files.has(name)) await disk.put(name, new Uint8Array());
  const file = files.get(name)!;

  const db = {
    async execAsync(sql: string) {
      admit(name, sql);
      file.exec(sql);
    },

    async prepareAsync(sql: string) {
      const statement = file.prepare(sql);

      return {
        async executeAsync(parameters: string[]) {
          admit(name, sql);
          statement.bind(parameters);
          const rows: object[] = [];
          while (statement.step()) rows.push(statement.getAsObject());

          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => void statement.free(),
      };
    },

    /** Like the library's, it rolls back even where BEGIN itself failed. */
    withTransactionAsync: (task: () => Promise<void>) =>
      db
        .execAsync("BEGIN")
        .then(task)
        .then(() => db.execAsync("COMMIT"))
        .catch((error) => db.execAsync("ROLLBACK").then(() => Promise.reject(error))),
  };
  return db;
}
