import { readBackupText } from "../domain/backup/bytes";
import type { Backup } from "../domain/backup/format";
import { readBackup } from "../domain/backup/readBackup";
import { writeBackup } from "../domain/backup/writeBackup";
import { withPreferences } from "../domain/edits/preferences";
import { isEmptyPlan } from "../domain/newPlan";
import type { Plan } from "../domain/records";
import type { BackupFiles } from "../interfaces/files";
import type { KeptPlan } from "../interfaces/repository";
import { RefusedError } from "./errors";
import type { PlanState, PlanStore } from "./planStore";

/** Validates all of a backup, and gives its plan as a restore would store it. */
export function openBackup(text: string): Backup {
  const { plan, exportedAt } = readBackup(text);
  return { exportedAt, plan: withPreferences(plan, { lastBackupAt: exportedAt }) };
}

/** Lets the student choose a backup. Null on cancel. */
export async function pickBackup(files: BackupFiles): Promise<Backup | null> {
  const file = await files.pick();
  return file && openBackup(await readBackupText(file.size, file.bytes));
}

function keep({ plan, device }: PlanState, replacedAt: number): KeptPlan | undefined {
  if (isEmptyPlan(plan)) return undefined;
  return {
    replacedAt,
    backupText: writeBackup({ plan, exportedAt: replacedAt }),
    changedSinceBackup: device.changedSinceBackup,
  };
}

export const restore = (store: PlanStore, plan: Plan) =>
  store.replaceAll((current) => ({
    plan,
    changedSinceBackup: false,
    kept: keep(current, store.services.now()),
  }));

/** The plan that the last restore replaced, and the swap that brings it back. */
export async function prepareUndoRestore(store: PlanStore) {
  const kept = await store.readKept();
  if (!kept) throw new RefusedError({ refused: "gone" });
  const earlier = readBackup(kept.backupText);
  const swap = () =>
    store.replaceAll((current) => ({
      plan: earlier.plan,
      changedSinceBackup: kept.changedSinceBackup,
      kept: keep(current, store.services.now()) ?? null,
    }));
  return { earlier, swap };
}
