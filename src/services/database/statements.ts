import { TABLE_NAMES } from "../../domain/records";
import { FIELDS, type FieldKinds } from "../../domain/storedFields";
import type { Device, KeptEntry, KeptPlan } from "../../interfaces/repository";

// Rows cross into and out of SQLite as one JSON text a statement. A call for each row, or a
// value at a time, costs far more than the SQL does. A student's text is only ever a parameter.

const KEPT_ENTRY: FieldKinds<KeptEntry> = { id: "plain", replacedAt: "plain", inBackup: "flag" };

const COLUMNS = {
  ...FIELDS,
  device: {
    appearance: "plain",
    changedSinceBackup: "flag",
    undoRestoreId: "plain",
  } satisfies FieldKinds<Device>,
  keptPlans: { ...KEPT_ENTRY, backupText: "plain" } satisfies FieldKinds<KeptPlan>,
};

export type SqlTable = keyof typeof COLUMNS;

/** A damaged flag or list reads as -1, which the plan's rules refuse. */
const AS_JSON = {
  plain: (column: string) => column,
  flag: (column: string) =>
    `json(CASE ${column} WHEN 1 THEN 'true' WHEN 0 THEN 'false' ELSE '-1' END)`,
  list: (column: string) => `json(iif(json_valid(${column}), ${column}, '-1'))`,
};

/** Takes a JSON list of records. */
export function saveRows(table: SqlTable): string {
  const columns = Object.keys(COLUMNS[table]);
  const values = columns.map((column) => `value ->> '${column}'`);
  const updates = columns
    .filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`);
  return `INSERT INTO "${table}" (${columns.join()})
    SELECT ${values.join()} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join()}`;
}

/** Takes a JSON list of ids. */
export const deleteRows = (table: SqlTable) =>
  `DELETE FROM "${table}" WHERE id IN (SELECT value FROM json_each(?))`;

export const emptyTable = (table: SqlTable) => `DELETE FROM "${table}"`;

type Columns = Record<string, keyof typeof AS_JSON>;

function asObject(columns: Columns): string {
  const pairs = Object.entries(columns).map(
    ([column, kind]) => `'${column}', ${AS_JSON[kind](column)}`,
  );
  return `json_object(${pairs.join()})`;
}

const oneRow = (table: SqlTable) =>
  `(SELECT ${asObject(COLUMNS[table])} FROM "${table}") AS "${table}"`;
const allRows = (table: SqlTable, columns: Columns = COLUMNS[table]) =>
  `(SELECT json_group_array(${asObject(columns)}) FROM "${table}") AS "${table}"`;

/** Each column is JSON, or null. */
export const READ_ALL = `SELECT
  (SELECT json_group_array(integrity_check) FROM pragma_integrity_check WHERE integrity_check != 'ok') AS findings,
  (SELECT json_quote(count(*)) FROM pragma_foreign_key_check) AS brokenReferences,
  ${TABLE_NAMES.map((table) => allRows(table)).join()}, ${allRows("keptPlans", KEPT_ENTRY)},
  ${oneRow("preferences")}, ${oneRow("device")}`;

export const READ_KEPT = "SELECT backupText FROM keptPlans WHERE id = ?";
