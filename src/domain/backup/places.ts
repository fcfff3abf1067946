import { TABLE_NAMES, type TableName } from "../records";
import type { Flaw, RecordPlace } from "./format";

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null && !Array.isArray(value);

/** Short enough for a message, whatever the file holds. */
export function excerpt(text: string): string {
  const start = [...text.slice(0, 100)].slice(0, 50).join("");
  return start.length < text.length ? `${start}…` : text;
}

const NAMING_FIELDS = {
  groups: ["name"],
  semesters: ["term", "year", "label"],
  courses: ["code", "title"],
  scale: ["letter"],
};

export function placeOf(table: TableName, index: number, record: unknown): RecordPlace {
  const name = NAMING_FIELDS[table]
    .map((field) => (isObject(record) ? record[field] : undefined))
    .filter((part) => typeof part === "string" || typeof part === "number")
    .join(" ")
    .trim();
  return { table, index, name: excerpt(name) || undefined };
}

/** Names the record and the field at the path where validation failed. */
export function flawAt(file: Record<string, unknown>, path: readonly PropertyKey[]): Flaw {
  const [head, index, field] = path;
  const table = TABLE_NAMES.find((name) => name === head);
  const list = table && file[table];
  if (!table || !Array.isArray(list) || typeof index !== "number") {
    return { cause: "badValue", field: String(path.at(-1)) };
  }
  const record = placeOf(table, index, list[index]);
  return field === undefined
    ? { cause: "notARecord", record }
    : { cause: "badValue", field: String(field), record };
}
