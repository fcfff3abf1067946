import Papa from "papaparse";
import { commonest, shareOf } from "../counting";
import { lineOf, rowsOf, type Entry, type Row } from "../entries";
import type { Tokenizer } from "../words/tokens";
import { splitBefore } from "../words/words";
import { readCells } from "./cells";
import { headerOf } from "./columns";
import { stackSides } from "./sideBySide";

export interface Table {
  /** As a spreadsheet saves it, and not as a page is copied. */
  isSaved: boolean;
  rows: string[][];
  hasHeader: boolean;
}

const DELIMITERS = ["\t", ";", "|", ","];
const SAVED_WITH = [";", ","];
const TOP_ROWS = 5;
const MOST_COLUMNS = 100;

function parse(text: string, delimiter: string): Table {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  // A stray quote would swallow the rows after it.
  const split =
    errors.length > 0
      ? Papa.parse<string[]>(text, { delimiter, newline: "\n", fastMode: true }).data
      : data;
  const rows = split
    .map((cells) =>
      cells.slice(0, MOST_COLUMNS).map((cell) =>
        cell
          .replace(/\s+/g, " ")
          .trim()
          .replace(/^"(.*)"$/, "$1"),
      ),
    )
    .filter((cells) => cells.some(Boolean));
  const headerAt = rows.findIndex(headerOf);
  // A sentence that lists the columns of running text looks like a header too.
  const below = rows.slice(headerAt + 1).filter((cells) => /\d/.test(cells.join()));
  return {
    isSaved: SAVED_WITH.includes(delimiter),
    rows,
    hasHeader: headerAt >= 0 && shareOf(below, (cells) => cells.length === 1) < 0.5,
  };
}

function isRegular({ rows }: Table): boolean {
  const width = commonest(rows.map((cells) => cells.length)) ?? 0;
  const isRow = (cells: string[]) =>
    cells.length > 1 && cells.some((cell) => /^\d\d?(?:[.,]\d+)?(?: [a-z]{2,7})?$/i.test(cell));
  // Decimal commas in running text cut it into cells too, but in the middle of its figures.
  const isCutFigure = (cells: string[]) =>
    cells.some(
      (cell, at) =>
        /\d$/.test(cells[at - 1] ?? "") && /^(?:[05]0+\b|\d\d? (?:[A-F]\b|\d))/.test(cell),
    );
  return width > 1 && shareOf(rows, isRow) >= 0.5 && shareOf(rows, isCutFigure) < 0.3;
}

/** The text as a table, if it has a header, rows of one shape, or terms across its top. */
export function findTable(text: string, tokenize: Tokenizer): Table | null {
  const lines = text.split("\n").filter((line) => line.trim());
  // A page's table is only a part of it, but a saved one fills its file.
  const isFrequent = (one: string) =>
    shareOf(lines, (line) => line.includes(one)) > (SAVED_WITH.includes(one) ? 0.3 : 0);
  const tables = DELIMITERS.filter(isFrequent).map((one) => parse(text, one));
  return (
    tables.find((table) => table.hasHeader) ??
    tables.find(
      (table) => isRegular(table) || stackSides(table.rows.slice(0, TOP_ROWS), tokenize),
    ) ??
    null
  );
}

/** Merged cells are saved with their text in the first row only. */
function fillTermsDown(rows: readonly Row[]): void {
  const terms = rows.flatMap((row) => (row.when ? JSON.stringify(row.when) : []));
  if (!rows[0]?.when || new Set(terms).size < terms.length) return;
  rows.forEach((row, at) => (row.when ??= rows[at - 1]?.when ?? null));
}

/** Reads the rows under each header by its columns. */
export function readTable(rows: readonly string[][], tokenize: Tokenizer): Entry[] {
  const tables = splitBefore(rows, (cells) => !!headerOf(cells));
  return tables.flatMap(([first = [], ...rest], at) => {
    const asLine = (cells: string[]) => lineOf(tokenize(cells.join("\t")));
    // A header may take two rows.
    const above = tables[at - 1]?.at(-1) ?? [];
    const header =
      headerOf(first.map((cell, column) => cell || (above[column] ?? ""))) ?? headerOf(first);
    if (!header) return [first, ...rest].map(asLine);
    const entries = rest.map((cells) => {
      const entry = readCells(cells, header, tokenize);
      // An unquoted delimiter has pushed its cells along.
      if (entry.kind === "row" && cells.slice(first.length).some(Boolean))
        entry.doubts.push("unsureHours");
      return entry;
    });
    if (header.term?.some((at) => at <= 1)) fillTermsDown(rowsOf(entries));
    return [asLine(first), ...entries];
  });
}
