import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { readBackup } from "../domain/backup/readBackup";
import { backupFileName, writeBackup } from "../domain/backup/writeBackup";
import type { Stored } from "../interfaces/repository";
import type { PlanStore } from "./planStore";
import { ReadBackError } from "./errors";

const REMIND_FROM = { courses: 10, days: 30 };

/** Whether enough work is in no backup to remind the student of it. */
export function isBackupDue({ plan, device }: Stored, now: number): boolean {
  if (plan.courses.length < REMIND_FROM.courses) return false;
  const { lastBackupAt } = plan.preferences;
  return (
    lastBackupAt === null ||
    (device.changedSinceBackup && differenceInCalendarDays(now, lastBackupAt) >= REMIND_FROM.days)
  );
}

/** A file that is written and checked, but not yet known to be anywhere safe. */
export interface PreparedBackup {
  name: string;
  share(): Promise<void>;
  /** Phones only. Whether the file was saved and read back: false on cancel. */
  saveToFolder?(): Promise<boolean>;
  /** Stamps the backup. Only for when it is known to be saved. */
  confirm(): Promise<void>;
}

export async function prepareBackup(store: PlanStore): Promise<PreparedBackup> {
  const { files, now } = store.services;
  const { plan } = store.getState();
  const exportedAt = now();
  const name = backupFileName(exportedAt);
  const text = writeBackup({ plan, exportedAt });

  async function readBack(path: string): Promise<string> {
    const found = await files.read(path);
    if (found !== text) throw new ReadBackError();
    return found;
  }

  async function saveToFolder(): Promise<boolean> {
    const saved = await files.saveToFolder?.(name, text);
    if (saved) await readBack(saved);
    return !!saved;
  }

  const path = await files.write(name, text);
  readBackup(await readBack(path));

  return {
    name,
    share: () => files.share(path),
    saveToFolder: files.saveToFolder && saveToFolder,
    confirm: () => store.markBackedUp(plan, exportedAt),
  };
}
