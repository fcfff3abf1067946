import type { Plan } from "../../domain/records";
import { NEW_DEVICE, StorageError, type PlanStorage } from "../../interfaces/repository";
import { rethrowAsStorageError } from "./faults";
import { openGenerations, type Generation } from "./generations";
import { MIGRATIONS } from "./migrations";
import { askToPersist } from "./persistence";
import { readChecked, sqliteRepository } from "./sqliteRepository";
import { runSteps, stepsToFill } from "./writeSteps";

async function connect(generation: Generation, firstPlan: () => Plan) {
  const { db } = generation;
  const version = await generation.version;
  if (version > MIGRATIONS.length) throw new StorageError("newer", `Schema version ${version}`);
  if (version < 0) throw new StorageError("damaged", `Schema version ${version}`);

  if (version < MIGRATIONS.length) {
    // A damaged file is never written to.
    await readChecked(db);
    // One transaction, so that no database is ever half made or made without its plan.
    await db.withTransactionAsync(async () => {
      for (const migration of MIGRATIONS.slice(version)) await db.execAsync(migration);
      if (version === 0) await runSteps(db, stepsToFill(firstPlan(), NEW_DEVICE));
      await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  await db.execAsync("PRAGMA foreign_keys = ON");
  askToPersist();
  return sqliteRepository(db);
}

export const sqliteStorage: PlanStorage = {
  open: (firstPlan) =>
    openGenerations()
      .then(({ current }) => connect(current, firstPlan))
      .catch(rethrowAsStorageError),
  startOver: (plan) =>
    openGenerations()
      .then(({ next }) => connect(next, () => plan))
      .catch(rethrowAsStorageError),
};
