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

function stack(band: Cells[], starts: number[]): Cells[] {
  // A lone heading at the end, such as "Second Year", is over the next band.
  const end =
    band.findLastIndex((cells) => cells.filter(Boolean).length > 1 || /\d{3}/.test(cells.join())) +
    1;
  const sides = starts.flatMap((start, side) =>
    band.slice(0, end).map((cells) => cells.slice(side === 0 ? 0 : start, starts[side + 1])),
  );
  return [...sides, ...band.slice(end)].filter((cells) => cells.some(Boolean));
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
  return bands.length > 1 ? bands.flatMap((band) => stack(band.rows, band.starts)) : null;
}
