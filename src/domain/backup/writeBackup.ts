import { lightFormat } from "date-fns/lightFormat";
import { FIELDS, isSameValue, UNUSED, type FieldKinds } from "../storedFields";
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from "./format";

/** With the student's local date. */
export const backupFileName = (exportedAt: number) =>
  `degree-plan-${lightFormat(exportedAt, "yyyy-MM-dd")}.json`;

/** Keys in a fixed order, so that the same plan always gives the same text. */
function laidOut<T>(record: T, fields: FieldKinds<T>): Partial<T> {
  const written: Partial<T> = {};
  for (const field of Object.keys(fields) as (keyof T)[]) {
    if (!isSameValue(record[field], UNUSED[field as keyof typeof UNUSED]))
      written[field] = record[field];
  }
  return written;
}

export function writeBackup({ plan, exportedAt }: Backup): string {
  const file = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    groups: plan.groups.map((group) => laidOut(group, FIELDS.groups)),
    semesters: plan.semesters.map((semester) => laidOut(semester, FIELDS.semesters)),
    courses: plan.courses.map((course) => laidOut(course, FIELDS.courses)),
    scale: plan.scale.map((entry) => laidOut(entry, FIELDS.scale)),
    preferences: laidOut(plan.preferences, FIELDS.preferences),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

// A student's text can't begin a line, since JSON escapes its line breaks.
const INCIDENTAL_LINES = /\n *"(exportedAt|hideTaken|lastBackupAt)": .*/g;

/** A written backup less what is none of the student's work. Equal plans give equal text. */
export const workIn = (backupText: string) => backupText.replace(INCIDENTAL_LINES, "");
