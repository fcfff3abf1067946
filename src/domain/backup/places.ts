import type { TableName } from "../records";
import type { RecordPlace } from "./format";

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
    .replaceAll("\0", "")
    .trim();
  const points = isObject(record) && typeof record.points === "number" ? record.points : undefined;
  return { table, index, name: excerpt(name) || undefined, points };
}
