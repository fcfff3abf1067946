import type { SQLiteDatabase } from "expo-sqlite";
import type { PlanChanges } from "../../domain/changes";
import { TABLE_NAMES } from "../../domain/records";
import type { Device, Replacement } from "../../interfaces/repository";
import { query } from "./query";
import { deleteRows, emptyTable, saveRows, type SqlTable } from "./statements";

export type Step = [sql: string, ...parameters: string[]];

/** Courses leave before the groups and semesters that they point to. */
const DELETING_ORDER = [...TABLE_NAMES].reverse();

const forRows = (sql: string, rows: readonly unknown[] = []): Step[] =>
  rows.length > 0 ? [[sql, JSON.stringify(rows)]] : [];

const saveRow = (table: SqlTable, row?: object) => forRows(saveRows(table), row && [row]);

const empty = (table: SqlTable): Step => [emptyTable(table)];

export const stepsToChange = (changes: Partial<PlanChanges>, device?: Device): Step[] => [
  ...TABLE_NAMES.flatMap((table) => forRows(saveRows(table), changes[table]?.save)),
  ...DELETING_ORDER.flatMap((table) => forRows(deleteRows(table), changes[table]?.delete)),
  ...saveRow("preferences", changes.preferences),
  ...saveRow("device", device),
];

/** For empty tables. */
export const stepsToFill = ({ plan, device, keep }: Replacement): Step[] => [
  ...TABLE_NAMES.flatMap((table) => forRows(saveRows(table), plan[table])),
  ...stepsToChange({ preferences: plan.preferences }, device),
  ...forRows(saveRows("keptPlans"), keep),
];

export const stepsToReplace = (replacement: Replacement): Step[] => [
  ...DELETING_ORDER.map(empty),
  ...forRows(deleteRows("keptPlans"), replacement.drop),
  ...stepsToFill(replacement),
];

export async function runSteps(db: SQLiteDatabase, steps: Step[]): Promise<void> {
  for (const step of steps) await query(db, ...step);
}
