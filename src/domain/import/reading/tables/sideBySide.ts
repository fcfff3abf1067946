import { commonest, shareOf } from "../counting";
import { isTerm, only, termIn, type Tokenizer } from "../words/tokens";
import { splitBefore } from "../words/words";
import { isColumnName, repeatsInHeader } from "./columns";

type Cells = string[];

/** Rows under the headings of several terms, or under a header that repeats. */
interface Band {
  /** Each heading's cells, and where each side begins among them. */
  headings: { cells: Cells; starts: number[] }[];
  rows: Cells[];
}

/** Where a row has the headings of several terms. */
function termsIn(cells: Cells, tokenize: Tokenizer): number[] {
  const starts = new Map<string, number>();
  for (const [at, cell] of cells.entries()) {
    const tokens = tokenize(cell);
    const when = isTerm(tokens[0]) ? termIn(tokens) : null;
    // Notes may stand to the right of the last side.
    if (!when && cell && !isColumnName(cell)) {
      if (cells.slice(Math.max(0, ...starts.values()), at).includes("")) break;
      return [];
    }
    // "Fall Semester" and "Fall Hours" are one side.
    const key = JSON.stringify(when);
    if ((when?.term ?? when?.number) && !starts.has(key)) starts.set(key, at);
  }
  return [...starts.values()];
}

/** The last side is as wide as the one before it. */
const cutAt = (cells: Cells, starts: number[]) =>
  starts.map((start, side) =>
    cells.slice(start, starts[side + 1] ?? 2 * start - (starts[side - 1] ?? 0)),
  );

const isNumber = (cell: string) => /^\d[\d .,-]*$/.test(cell);

const isBareTotal = (cells: Cells) => cells.length > 1 && !cells[0] && isNumber(cells.join(""));

/** Gives the function that cuts a band's rows into their sides. */
function cutterFor({ headings, rows }: Band): (cells: Cells) => Cells[] {
  const { cells: heading = [], starts: headed = [] } = headings.at(-1) ?? {};
  const numbered = rows.filter((cells) => cells.some(isNumber));
  const width = commonest(numbered.map((cells) => cells.length).sort((a, b) => b - a)) ?? 0;

  // One list of courses may have a column of hours for each term.
  const columnOf = (cells: Cells) => cells.findIndex(isNumber) + headed.length - cells.length;
  const isInColumn = (cells: Cells) => columnOf(cells) >= 0 && cells.length > headed.length;
  if (shareOf(numbered, isInColumn) > 0.8) {
    let column = 0;
    return (cells) => {
      if (cells.some(isNumber) && isInColumn(cells)) column = columnOf(cells);
      return headed.map((_, side) => (side === column ? cells : []));
    };
  }

  // On a web page, a merged cell is one cell, however wide: a heading, or an empty side.
  const step = Math.ceil(width / headed.length);
  // In a spreadsheet, it may stand over the titles, with the codes to their left.
  const codesAt =
    commonest(numbered.map((cells) => cells.findIndex((cell) => /^[A-Z]{2,}\W?\d\d/.test(cell)))) ??
    -1;
  const shift = codesAt >= 0 && codesAt + 1 === headed[0] ? 1 : 0;
  const starts = headed.map((start, side) =>
    width > heading.length ? side * step : start - shift,
  );
  const [first = 0, second = 0] = starts;
  return (cells) => {
    let at = first;
    const merged = starts.map(() => {
      const side = cells.slice(at, at + second - first);
      const isHoursLast = isNumber(numbered[0]?.at(-1) ?? "") && side.some(isNumber);
      const length = !side[0] ? 1 : isHoursLast ? side.findLastIndex(isNumber) + 1 : side.length;
      return cells.slice(at, (at += length));
    });
    const isShort = cells.length < Math.max(width, heading.length);
    return isShort && !cells.slice(at).some(Boolean) ? merged : cutAt(cells, starts);
  };
}

function stack(band: Band, tokenize: Tokenizer): Cells[] {
  const headings = band.headings.map(({ cells, starts }) => cutAt(cells, starts));
  const cut = cutterFor(band);
  // A year of study, in the margin or on a row of its own, is over all the sides.
  const isYear = (cell: string) => {
    const tokens = tokenize(cell);
    const when = termIn(tokens);
    return !!when && !when.term && !when.number && only(tokens, "word", "code").length === 0;
  };
  const yearIn = (cells: Cells = []) => cells.filter(isYear).slice(0, 1);
  const years = splitBefore(band.rows, (cells) => cells.some(isYear)).flatMap((rows) => {
    const sides = rows.map((cells) =>
      cut(cells).map((side) => (side.some(isYear) || isBareTotal(side) ? [] : side)),
    );
    const stacked = headings.at(-1)?.flatMap((_, side) => {
      const own = sides.map((row) => row[side] ?? []);
      return own.flat().some(Boolean) ? [...headings.map((row) => row[side] ?? []), ...own] : [];
    });
    return [yearIn(rows[0]), ...(stacked ?? [])];
  });
  return [...band.headings.map(({ cells }) => yearIn(cells)), ...years];
}

/** Puts tables that stand side by side, such as Fall and Spring, one below the other. Null if none do. */
export function stackSides(rows: readonly Cells[], tokenize: Tokenizer): Cells[] | null {
  const above: Cells[] = [];
  const bands: Band[] = [];
  for (const cells of rows) {
    const [repeats, terms] = [repeatsInHeader(cells), termsIn(cells, tokenize)];
    const starts = terms.length > 1 ? terms : repeats;
    const last = bands.at(-1);
    if (starts.length < 2) (last?.rows ?? above).push(cells);
    else if (last?.rows.length === 0 && last.headings.length === 1)
      last.headings.push({ cells, starts });
    else bands.push({ headings: [{ cells, starts }], rows: [] });
  }
  const stacked = [...above, ...bands.flatMap((band) => stack(band, tokenize))];
  return bands.length > 0 ? stacked.filter((cells) => cells.some(Boolean)) : null;
}
