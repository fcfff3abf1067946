import { readBackupText } from "../domain/backup/bytes";
import type { Backup } from "../domain/backup/format";
import { readBackup } from "../domain/backup/readBackup";
import { withPreferences } from "../domain/edits/preferences";
import type { Plan } from "../domain/records";
import type { BackupFiles } from "../interfaces/files";
import { KEPT_PLANS, keepCurrent } from "./earlierPlans";
import type { PlanKeeper } from "./planStore";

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

/** Works out a restore, so that the student is told all that it does before `commit` does it. */
export async function prepareRestore(keeper: PlanKeeper, plan: Plan) {
  const basis = await keeper.settled();
  const { keep, drop } = await keepCurrent(keeper, basis);
  const needsRoom = basis.kept.length + keep.length - drop.length > KEPT_PLANS;
  const leaving = needsRoom
    ? (basis.kept.find((entry) => entry.inBackup) ?? basis.kept[0])
    : undefined;
  const device = { ...basis.device, changedSinceBackup: false, undoRestoreId: keep[0]?.id ?? null };

  return {
    keepsCurrent: keep.length > 0,
    /** The earlier plan that makes room. */
    leaving,
    commit: () =>
      keeper.replaceAll({ plan, device, keep, drop: leaving ? [leaving.id] : drop }, basis),
  };
}
