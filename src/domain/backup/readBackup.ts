import { LIMITS } from "../limits";
import { TABLE_NAMES } from "../records";
import { checkPlan, linkPlan, type UncheckedPlan } from "./checkPlan";
import { BACKUP_FORMAT, BACKUP_VERSION, refuse, type Backup } from "./format";
import { parseJson } from "./json";
import { isObject } from "./places";
import { exportTime } from "./schema";

/** The checks that need no look at a record, so that a wrong or oversized file fails at once. */
export function readOutline(text: string): { exportedAt: number; plan: UncheckedPlan } {
  const file = parseJson(text);
  if (!isObject(file) || file.format !== BACKUP_FORMAT) refuse({ cause: "otherFormat" });
  if (file.version !== BACKUP_VERSION) {
    const newer = typeof file.version === "number" && file.version > BACKUP_VERSION;
    refuse({ cause: newer ? "newerVersion" : "badVersion" });
  }
  for (const table of TABLE_NAMES) {
    const list = file[table];
    if (!Array.isArray(list)) refuse({ cause: "missingList", table });
    if (list.length > LIMITS[table]) refuse({ cause: "tooMany", table });
    if (table === "scale" && list.length === 0) refuse({ cause: "noLetters" });
  }
  if (!isObject(file.preferences)) refuse({ cause: "noPreferences" });
  const exportedAt = exportTime.safeParse(file.exportedAt).data ?? refuse({ cause: "badDate" });
  return { exportedAt, plan: file as UncheckedPlan };
}

/** Validates all of a backup. Throws InvalidBackupError with the first flaw. */
export function readBackup(text: string): Backup {
  const { exportedAt, plan } = readOutline(text);
  return { exportedAt, plan: linkPlan(checkPlan(plan, refuse)) };
}
