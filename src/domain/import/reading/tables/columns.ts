import { groupBy, shareOf } from "../counting";
import { COLUMN_WORDS, COLUMNS } from "../vocabulary";
import type { Word } from "../words/words";

export type Column = (typeof COLUMNS)[number][0];

/** For each kind of column, its cells' places in a row, the likeliest first. */
export type Header = Partial<Record<Column, number[]>>;

const LONGEST_NAME = 40;

const ALL_COLUMNS = [...COLUMNS, ...COLUMN_WORDS];

/** The entry of a list that a header's cell matches, or -1. */
function rankOf(cell: string, columns: readonly (typeof ALL_COLUMNS)[number][]): number {
  if (cell.length > LONGEST_NAME || /\d\d/.test(cell)) return -1;
  const name = cell
    .replace(/([a-z])([A-Z][a-z])/g, "$1 $2")
    .toLowerCase()
    .replace(/(.)\(.*\)/, "$1")
    .replace(/(.)#/, "$1 number")
    .replace(/[^a-z\d]+/g, " ")
    .trim();
  return name ? columns.findIndex(([, names]) => names.test(name)) : -1;
}

export const isColumnName = (text: string) => rankOf(text, COLUMNS) >= 0;

/** Whether a line of running text is mostly the names of columns. */
export const isHeader = (words: readonly Word[]) =>
  shareOf(words, (word) => isColumnName(word.key)) > 0.6;

const NAMING: readonly Column[] = ["code", "course", "title", "subject", "number", "transfer"];

function columnsNamedBy(cells: readonly string[]) {
  if (cells.length < 2 || cells.some((cell) => /^[\d.,]+$/.test(cell))) return [];
  const named = cells.flatMap((cell, at) => {
    const rank = rankOf(cell, ALL_COLUMNS);
    const column = ALL_COLUMNS[rank]?.[0];
    return column ? { at, rank, column } : [];
  });
  // A course's row may hold a column's word or two.
  const isMostlyNamed = named.length > Math.max(2, cells.filter(Boolean).length / 2);
  const has = (...columns: readonly Column[]) =>
    named.some(
      ({ column, rank }) => columns.includes(column) && (isMostlyNamed || rank < COLUMNS.length),
    );
  return has(...NAMING) && has("hours", "grade", "term") ? named : [];
}

/** Null for a row that is no header. */
export function headerOf(cells: readonly string[]): Header | null {
  const named = columnsNamedBy(cells).sort((a, b) => a.rank - b.rank);
  const header: Header = {};
  for (const { column, at } of named) (header[column] ??= []).push(at);
  return named.length > 0 ? header : null;
}

/** Where each run of a header's columns begins. */
export function repeatsInHeader(cells: readonly string[]): number[] {
  const alike = [
    ...groupBy(columnsNamedBy(cells), ({ rank, at }) =>
      rank < COLUMNS.length ? rank : cells[at],
    ).values(),
  ];
  const repeated = alike.find(
    (places, at) => places.length > 1 && places.length === alike[at + 1]?.length,
  );
  return repeated?.map(({ at }) => at) ?? [];
}
