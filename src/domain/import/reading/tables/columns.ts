import { shareOf } from "../counting";
import { COLUMNS } from "../vocabulary";
import type { Word } from "../words/words";

export type Column = (typeof COLUMNS)[number][0];

/** A table's columns, or those of one of several that stand side by side. */
export interface Block {
  from: number;
  to: number;
  /** For each kind, its cells' places in a row, the likeliest first. */
  columns: Partial<Record<Column, number[]>>;
}

const LONGEST_NAME = 40;

/** The entry of COLUMNS that a header's cell matches, or -1. */
function rankOf(cell: string): number {
  if (cell.length > LONGEST_NAME || /\d\d/.test(cell)) return -1;
  const name = cell
    .replace(/([a-z])([A-Z][a-z])/g, "$1 $2")
    .toLowerCase()
    .replace(/(.)\(.*\)/, "$1")
    .replace(/(.)#/, "$1 number")
    .replace(/[^a-z\d]+/g, " ")
    .trim();
  return name ? COLUMNS.findIndex(([, names]) => names.test(name)) : -1;
}

export const isColumnName = (text: string) => rankOf(text) >= 0;

/** Whether a line of running text is mostly the names of columns. */
export const isHeader = (words: readonly Word[]) =>
  shareOf(words, (word) => isColumnName(word.key)) > 0.6;

const NAMING: readonly Column[] = ["code", "course", "title", "subject", "number", "transfer"];

/** The blocks that a row names, if it is a header. */
export function headerOf(cells: readonly string[]): Block[] | null {
  if (cells.some((cell) => /^[\d.,]+$/.test(cell))) return null;
  const named = cells.flatMap((cell, at) => {
    const rank = rankOf(cell);
    const column = COLUMNS[rank]?.[0];
    return column ? { at, rank, column } : [];
  });
  const has = (...columns: readonly Column[]) =>
    named.some(({ column }) => columns.includes(column));
  if (!has(...NAMING) || !has("hours", "grade", "term")) return null;

  const starts = named.filter(({ rank }) => rank === named[0]?.rank).map(({ at }) => at);
  const isRepeated = named.filter(({ rank }) => rank === named[1]?.rank).length === starts.length;
  return (isRepeated ? starts : [0]).map((start, side, all) => {
    const block: Block = {
      from: side === 0 ? 0 : start,
      to: all[side + 1] ?? Infinity,
      columns: {},
    };
    const own = named.filter(({ at }) => at >= block.from && at < block.to);
    for (const { column, at } of own.sort((a, b) => a.rank - b.rank))
      (block.columns[column] ??= []).push(at);
    return block;
  });
}
