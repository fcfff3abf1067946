import { TABLE_NAMES, type Plan, type Preferences, type TableName, type Tables } from "./records";

interface TableChanges<T> {
  save: readonly T[];
  delete: readonly string[];
}

export type PlanChanges = { [Name in TableName]: TableChanges<Tables[Name]> } & {
  preferences?: Preferences;
};

function tableChanges<T extends { id: string }>(
  before: readonly T[],
  after: readonly T[],
): TableChanges<T> {
  if (before === after) return { save: [], delete: [] };
  const unseen = new Map<string, T>();
  for (const record of before) unseen.set(record.id, record);
  const save: T[] = [];
  for (const record of after) {
    if (unseen.get(record.id) !== record) save.push(record);
    unseen.delete(record.id);
  }
  return { save, delete: [...unseen.keys()] };
}

/** The rows to write. Plans are immutable, so an unchanged record is the same object. */
export const changesBetween = (before: Plan, after: Plan): PlanChanges => ({
  groups: tableChanges(before.groups, after.groups),
  semesters: tableChanges(before.semesters, after.semesters),
  courses: tableChanges(before.courses, after.courses),
  scale: tableChanges(before.scale, after.scale),
  preferences: before.preferences === after.preferences ? undefined : after.preferences,
});

export const touchesRecords = (changes: PlanChanges) =>
  TABLE_NAMES.some((name) => changes[name].save.length + changes[name].delete.length > 0);

/** The preferences that are none of the student's work. Any other, a new one too, is. */
export const incidentals = ({ preferences: { hideTaken, lastBackupAt } }: Plan) => ({
  hideTaken,
  lastBackupAt,
});

/** Whether the plans differ in anything that a figure, a backup or an Undo depends on. */
export function workDiffers(
  before: Plan,
  after: Plan,
  changes = changesBetween(before, after),
): boolean {
  const preferences = { ...after.preferences, ...incidentals(before) };
  const fields = Object.keys(preferences) as (keyof Preferences)[];
  return (
    touchesRecords(changes) ||
    fields.some((field) => preferences[field] !== before.preferences[field])
  );
}
