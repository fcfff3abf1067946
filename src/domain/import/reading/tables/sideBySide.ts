import { isTerm, only, type Tokenizer } from "../words/tokens";
import { isColumnName, repeatsInHeader } from "./columns";

type Cells = string[];

/** Where a row has the headings of several terms. */
function termsIn(cells: Cells, tokenize: Tokenizer): number[] {
  const starts: number[] = [];
  for (const [at, cell] of cells.entries()) {
    const tokens = tokenize(cell);
    if (!isTerm(tokens[0])) {
      if (cell && !isColumnName(cell)) return [];
    } else if (only(tokens, "term", "period").some(({ when }) => when.term ?? when.number))
      starts.push(at);
  }
  return starts;
}

/** A row's cells for each side. On a web page, an empty side is one cell, however wide. */
function sidesOf(cells: Cells, starts: number[], fullWidth: number): Cells[] {
  const [first = 0, second = 0] = starts;
  let at = first;
  const merged = starts.map(() => cells.slice(at, (at += cells[at] ? second - first : 1)));
  const isMerged = cells.length < fullWidth && at <= cells.length && !cells.slice(at).some(Boolean);
  return isMerged ? merged : starts.map((start, side) => cells.slice(start, starts[side + 1]));
}

function stack(band: Cells[], starts: number[], tokenize: Tokenizer): Cells[] {
  if (starts.length === 1) return band;
  // A lone heading at the end, such as "Second Year", is over the next band.
  const isRow = (cells: Cells) =>
    cells.filter(Boolean).length > 1 || only(tokenize(cells.join("")), "code").length > 0;
  const end = band.findLastIndex(isRow) + 1;
  const margins = band.slice(0, end).map((cells) => cells.slice(0, starts[0]));
  const years = margins.filter((cells) => isTerm(tokenize(cells.join(" "))[0]));
  const rows = band.slice(0, end).map((cells) => sidesOf(cells, starts, band[0]?.length ?? 0));
  const sides = starts.flatMap((_, side) => rows.map((row) => row[side] ?? []));
  return [...years, ...sides, ...band.slice(end)].filter((cells) => cells.some(Boolean));
}

/** Puts tables that stand side by side, such as Fall and Spring, one below the other. Null if none do. */
export function stackSides(rows: readonly Cells[], tokenize: Tokenizer): Cells[] | null {
  const bands = [{ starts: [0], rows: [] as Cells[] }];
  for (const cells of rows) {
    const starts = [repeatsInHeader(cells), termsIn(cells, tokenize)].find(
      ({ length }) => length > 1,
    );
    const last = bands.at(-1);
    // Below the terms, the header tells better where each side begins.
    if (starts && bands.length > 1 && last?.rows.length === 1) last.starts = starts;
    else if (starts) bands.push({ starts, rows: [] });
    bands.at(-1)?.rows.push(cells);
  }
  return bands.length > 1 ? bands.flatMap((band) => stack(band.rows, band.starts, tokenize)) : null;
}
