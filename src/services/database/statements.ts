import { TABLE_NAMES } from "../../domain/records";
import { FIELDS, type FieldKinds } from "../../domain/storedFields";
import type { Device, KeptPlan } from "../../interfaces/repository";

// Rows cross into and out of SQLite as one JSON text a statement. A call for each row, or a
// value at a time, costs far more than the SQL does. A student's text is only ever a parameter.

const COLUMNS = {
  ...FIELDS,
  device: { appearance: "plain", changedSinceBackup: "flag" } satisfies FieldKinds<Device>,
  keptPlan: {
    replacedAt: "plain",
    changedSinceBackup: "flag",
    backupText: "plain",
  } satisfies FieldKinds<KeptPlan>,
};

export type SqlTable = keyof typeof COLUMNS;

const AS_JSON = {
  plain: (column: string) => column,
  flag: (column: string) => `json(iif(${column}, 'true', 'false'))`,
  list: (column: string) => `json(${column})`,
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

function asObject(table: SqlTable): string {
  const pairs = Object.entries<keyof typeof AS_JSON>(COLUMNS[table]).map(
    ([column, kind]) => `'${column}', ${AS_JSON[kind](column)}`,
  );
  return `json_object(${pairs.join()})`;
}

const oneRow = (table: SqlTable) => `(SELECT ${asObject(table)} FROM "${table}") AS "${table}"`;
const allRows = (table: SqlTable) =>
  `(SELECT json_group_array(${asObject(table)}) FROM "${table}") AS "${table}"`;

// Each column of these is JSON, or null.

export const READ_CHECK = `SELECT
  (SELECT json_quote(quick_check) FROM pragma_quick_check LIMIT 1) AS "check"`;

export const READ_KEPT = `SELECT ${oneRow("keptPlan")}`;

export const READ_ALL = `${READ_CHECK},
  ${TABLE_NAMES.map(allRows).join()}, ${oneRow("preferences")}, ${oneRow("device")},
  (SELECT json_quote(replacedAt) FROM keptPlan) AS keptAt`;
