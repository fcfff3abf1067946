import initSqlJs, { type Database, type SqlValue, type Statement } from "sql.js";

/** The native half of expo-sqlite, over real SQLite. */
export async function nativeSqlite() {
  const engine = await initSqlJs();
  const databases: Record<string, Database> = {};

  class NativeStatement {
    prepared!: Statement;
    rows: SqlValue[][] = [];

    async runAsync(_database: unknown, parameters: Record<number, SqlValue>) {
      this.prepared.bind(Object.values(parameters));
      for (this.rows = []; this.prepared.step();) this.rows.push(this.prepared.get());
      return { firstRowValues: this.rows.shift() ?? [] };
    }
    getAllAsync = async () => this.rows;
    getColumnNamesAsync = async () => this.prepared.getColumnNames();
    finalizeAsync = async () => this.prepared.free();
  }

  class NativeDatabase {
    file: Database;

    constructor(path: string) {
      this.file = databases[path] ??= new engine.Database();
    }
    initAsync = async () => undefined;
    execAsync = async (sql: string) => this.file.exec(sql);
    prepareAsync = async (statement: NativeStatement, sql: string) =>
      void (statement.prepared = this.file.prepare(sql));
  }

  return {
    databases,
    module: { defaultDatabaseDirectory: "/data", NativeDatabase, NativeStatement },
  };
}
