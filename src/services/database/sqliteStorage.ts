import type { SQLiteDatabase } from "expo-sqlite";
import {
  NEW_DEVICE,
  StorageError,
  type PlanStorage,
  type Replacement,
} from "../../interfaces/repository";
import { rethrowAsStorageError } from "./faults";
import { openGenerations, type Generation } from "./generations";
import { MIGRATIONS } from "./migrations";
import { askToPersist } from "./persistence";
import { query } from "./query";
import { sqliteRepository } from "./sqliteRepository";
import { runSteps, stepsToFill } from "./writeSteps";

async function migrate(db: SQLiteDatabase, version: number, first: () => Replacement) {
  // A ruined file is never written to. One with a bad value goes on, for the student to mend.
  await db.execAsync("PRAGMA ignore_check_constraints = ON");
  const check = await query<{ quick_check: string }>(db, "PRAGMA quick_check");
  if (check?.quick_check !== "ok") throw new StorageError("damaged", String(check?.quick_check));
  // One transaction, so that no database is ever half made or made without its plan.
  await db.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(version)) await db.execAsync(migration);
    if (version === 0) await runSteps(db, stepsToFill(first()));
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
  await db.execAsync("PRAGMA ignore_check_constraints = OFF");
}

async function connect(generation: Generation, first: () => Replacement) {
  const { db } = generation;
  const version = await generation.version;
  if (version > MIGRATIONS.length) throw new StorageError("newer", `Schema version ${version}`);
  if (version < 0) throw new StorageError("damaged", `Schema version ${version}`);

  if (version < MIGRATIONS.length) await migrate(db, version, first);
  await db.execAsync("PRAGMA foreign_keys = ON");
  askToPersist();
  return sqliteRepository(db);
}

export const sqliteStorage: PlanStorage = {
  open: (firstPlan) =>
    openGenerations()
      .then(({ current }) => connect(current, () => ({ plan: firstPlan(), device: NEW_DEVICE })))
      .catch(rethrowAsStorageError),
  startOver: (contents) =>
    openGenerations()
      .then(({ next }) => connect(next, () => contents))
      .catch(rethrowAsStorageError),
};
