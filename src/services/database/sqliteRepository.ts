import type { SQLiteDatabase } from "expo-sqlite";
import type { Plan, Preferences } from "../../domain/records";
import {
  APPEARANCES,
  NEW_DEVICE,
  StorageError,
  type Device,
  type KeptEntry,
  type KeptPlan,
  type Listed,
  type PlanRepository,
} from "../../interfaces/repository";
import { rethrowAsStorageError } from "./faults";
import { query } from "./query";
import { READ_ALL, READ_KEPT } from "./statements";
import { runSteps, stepsToChange, stepsToReplace, type Step } from "./writeSteps";

interface Contents extends Omit<Plan, "preferences"> {
  /** What SQLite's own check found wrong. */
  findings: string[];
  brokenReferences: number;
  preferences: Preferences | null;
  device: Device | null;
  keptPlans: KeptEntry[];
}

async function readAll(db: SQLiteDatabase): Promise<Contents> {
  const row = await query<Record<string, string | null>>(db, READ_ALL);
  const columns = Object.entries(row ?? {});
  return Object.fromEntries(
    columns.map(([name, json]) => [name, JSON.parse(json ?? "null")]),
  ) as Contents;
}

// Findings that leave every row readable. The plan's own rules then name a bad value's record.
const BAD_VALUE = /^(CHECK constraint failed|\S+ value) in /;
const STALE_INDEX = /^(row \d+ missing from|non-unique entry in) index /;

async function list(db: SQLiteDatabase): Promise<Listed> {
  const { findings, brokenReferences, preferences, device, keptPlans, ...tables } =
    await readAll(db);
  const ruin = findings.find((finding) => !BAD_VALUE.test(finding) && !STALE_INDEX.test(finding));
  if (ruin) throw new StorageError("damaged", ruin);
  if (!preferences || !device || tables.scale.length === 0) {
    throw new StorageError("damaged", "Rows that every plan has are missing");
  }
  return {
    ...(findings.length + brokenReferences > 0 && { isUnsound: true }),
    plan: { ...tables, preferences },
    // A damaged mark is taken to mean "in no backup", which loses nothing.
    device: {
      ...device,
      appearance: APPEARANCES.includes(device.appearance)
        ? device.appearance
        : NEW_DEVICE.appearance,
      changedSinceBackup: device.changedSinceBackup !== false,
    },
    kept: keptPlans.map((entry) => ({ ...entry, inBackup: entry.inBackup === true })),
  };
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
    readKept: (id) =>
      query<Pick<KeptPlan, "backupText">>(db, READ_KEPT, String(id)).then(
        (row) => row?.backupText ?? "",
        rethrowAsStorageError,
      ),
    write: (changes, device) => atomically(stepsToChange(changes, device)),
    replaceAll: (replacement) => atomically(stepsToReplace(replacement)),
  };
}
