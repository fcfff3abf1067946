import type { SQLiteDatabase } from "expo-sqlite";
import { inOrder } from "../../domain/order";
import type { Plan, Preferences } from "../../domain/records";
import {
  StorageError,
  type Device,
  type KeptPlan,
  type PlanRepository,
  type Stored,
} from "../../interfaces/repository";
import { rethrowAsStorageError } from "./faults";
import { query } from "./query";
import { READ_ALL, READ_CHECK, READ_KEPT } from "./statements";
import { runSteps, stepsToChange, stepsToReplace, type Step } from "./writeSteps";

async function read<T>(db: SQLiteDatabase, statement: string): Promise<T> {
  const row = await query<Record<string, string | null>>(db, statement);
  const columns = Object.entries(row ?? {});
  return Object.fromEntries(columns.map(([name, json]) => [name, JSON.parse(json ?? "null")])) as T;
}

/** Rejects unless SQLite finds the whole file sound. `statement` starts as READ_CHECK does. */
export async function readChecked<T>(db: SQLiteDatabase, statement = READ_CHECK): Promise<T> {
  const row = await read<T & { check: string }>(db, statement);
  if (row.check !== "ok") throw new StorageError("damaged", row.check);
  return row;
}

interface Contents extends Omit<Plan, "preferences"> {
  preferences: Preferences | null;
  device: Device | null;
  keptAt: number | null;
}

async function list(db: SQLiteDatabase): Promise<Stored> {
  const contents = await readChecked<Contents>(db, READ_ALL);
  const { preferences, device, keptAt } = contents;
  if (!preferences || !device || contents.scale.length === 0) {
    throw new StorageError("damaged", "Rows that every plan has are missing");
  }
  return { plan: inOrder({ ...contents, preferences }), device, keptAt };
}

export function sqliteRepository(db: SQLiteDatabase): PlanRepository {
  // SQLite makes a lone statement a transaction of its own, in one call where BEGIN takes three.
  const atomically = (steps: Step[]) =>
    (steps.length > 1
      ? db.withTransactionAsync(() => runSteps(db, steps))
      : runSteps(db, steps)
    ).catch(rethrowAsStorageError);

  return {
    list: () => list(db).catch(rethrowAsStorageError),
    readKept: () =>
      read<{ keptPlan: KeptPlan | null }>(db, READ_KEPT).then(
        (row) => row.keptPlan,
        rethrowAsStorageError,
      ),
    write: (changes, device) => atomically(stepsToChange(changes, device)),
    replaceAll: (plan, device, kept) => atomically(stepsToReplace(plan, device, kept)),
  };
}
