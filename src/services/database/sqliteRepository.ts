import type { SQLiteDatabase } from "expo-sqlite";
import type { PlanChanges } from "../../domain/changes";
import { inOrder } from "../../domain/order";
import { TABLE_NAMES, type Plan, type Preferences } from "../../domain/records";
import {
  StorageError,
  type Device,
  type KeptPlan,
  type PlanRepository,
  type Stored,
} from "../../interfaces/repository";
import { rethrowAsStorageError } from "./faults";
import { query } from "./query";
import {
  DELETE_KEPT,
  DELETE_PLAN,
  deleteRows,
  READ_ALL,
  READ_KEPT,
  saveRows,
  type SqlTable,
} from "./statements";

async function save(db: SQLiteDatabase, table: SqlTable, rows: readonly object[] = []) {
  if (rows.length > 0) await query(db, saveRows(table), JSON.stringify(rows));
}

async function read<T>(db: SQLiteDatabase, statement: string): Promise<T> {
  const row = await query<Record<string, string | null>>(db, statement);
  const columns = Object.entries(row ?? {});
  return Object.fromEntries(columns.map(([name, json]) => [name, JSON.parse(json ?? "null")])) as T;
}

interface Contents extends Omit<Plan, "preferences"> {
  check: string;
  preferences: Preferences | null;
  device: Device | null;
  keptAt: number | null;
}

async function list(db: SQLiteDatabase): Promise<Stored> {
  const contents = await read<Contents>(db, READ_ALL);
  if (contents.check !== "ok") throw new StorageError("damaged", contents.check);
  const { preferences, device, keptAt } = contents;
  if (!preferences || !device || contents.scale.length === 0) {
    throw new StorageError("damaged", "Rows that every plan has are missing");
  }
  return { plan: inOrder({ ...contents, preferences }), device, keptAt };
}

async function write(db: SQLiteDatabase, changes: Partial<PlanChanges>, device?: Device) {
  for (const table of TABLE_NAMES) await save(db, table, changes[table]?.save);
  for (const table of [...TABLE_NAMES].reverse()) {
    const ids = changes[table]?.delete ?? [];
    if (ids.length > 0) await query(db, deleteRows(table), JSON.stringify(ids));
  }
  if (changes.preferences) await save(db, "preferences", [changes.preferences]);
  if (device) await save(db, "device", [device]);
}

/** Writes a whole plan into empty tables, inside the caller's transaction. */
export async function insertPlan(db: SQLiteDatabase, plan: Plan, device: Device) {
  for (const table of TABLE_NAMES) await save(db, table, plan[table]);
  await write(db, { preferences: plan.preferences }, device);
}

export function sqliteRepository(db: SQLiteDatabase): PlanRepository {
  const atomically = (work: () => Promise<void>) =>
    db.withTransactionAsync(work).catch(rethrowAsStorageError);

  return {
    list: () => list(db).catch(rethrowAsStorageError),
    readKept: () =>
      read<{ keptPlan: KeptPlan | null }>(db, READ_KEPT).then(
        (row) => row.keptPlan,
        rethrowAsStorageError,
      ),
    write: (changes, device) => atomically(() => write(db, changes, device)),
    replaceAll: (plan, device, kept) =>
      atomically(async () => {
        await db.execAsync(DELETE_PLAN);
        await insertPlan(db, plan, device);
        if (kept === null) await db.execAsync(DELETE_KEPT);
        else if (kept) await save(db, "keptPlan", [kept]);
      }),
  };
}
