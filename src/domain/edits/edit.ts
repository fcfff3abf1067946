import { LIMITS } from "../limits";
import type { Course, Plan, Stamped, TableName } from "../records";
import { isSameValue } from "../storedFields";

export interface EditContext {
  now: number;
  newId: () => string;
}

export type Refusal =
  | { refused: "full"; table: TableName }
  | { refused: "lettersInUse"; letters: string[]; courses: Course[] }
  | { refused: "gone" | "repeatedSemester" | "repeatedLetter" | "lastLetter" | "undoExpired" };

/** Turns a plan into the next plan, or says why it can't. */
export type Edit = (plan: Plan, context: EditContext) => Plan | Refusal;

export const isRefusal = (result: Plan | Refusal): result is Refusal => "refused" in result;

/** One edit made of several. The first refusal ends it. */
export const inTurn =
  (...edits: Edit[]): Edit =>
  (plan, context) =>
    edits.reduce<Plan | Refusal>(
      (last, edit) => (isRefusal(last) ? last : edit(last, context)),
      plan,
    );

export const GONE: Refusal = { refused: "gone" };

/** Refuses a new record (no id) in a full table, and a change to one that is no longer there. */
export function checkRoom(plan: Plan, table: TableName, id?: string): Refusal | undefined {
  if (id !== undefined) return plan[table].some((record) => record.id === id) ? undefined : GONE;
  return plan[table].length >= LIMITS[table] ? { refused: "full", table } : undefined;
}

export const newStamp = ({ now, newId }: EditContext): Stamped => ({
  id: newId(),
  createdAt: now,
  updatedAt: now,
});

/** The same object where nothing differs, so that an idle save writes nothing. */
export function revise<T extends Stamped>(record: T, fields: NoInfer<Partial<T>>, now: number): T {
  const differs = (Object.keys(fields) as (keyof T)[]).some(
    (key) => !isSameValue(fields[key], record[key]),
  );
  return differs ? { ...record, ...fields, updatedAt: now } : record;
}

/** `records` with `saved` added, or put in the place of the records with their ids. */
export function withSaved<T extends { id: string }>(
  records: readonly T[],
  saved: readonly T[],
  order: (a: T, b: T) => number,
): T[] {
  const byId = new Map(saved.map((record) => [record.id, record]));
  return [...records.filter((record) => !byId.has(record.id)), ...byId.values()].sort(order);
}

let previewedRecords = 0;

/** What `edit` would give. Whatever it makes is newer than all else, and is never stored. */
export function preview(plan: Plan, edit: Edit): Plan | Refusal {
  return edit(plan, { now: Number.MAX_SAFE_INTEGER, newId: () => `preview ${++previewedRecords}` });
}
