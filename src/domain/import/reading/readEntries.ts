import { rowsOf, type Entry } from "./entries";
import { weedRows } from "./outline/weedRows";
import { stackSides } from "./tables/sideBySide";
import { findTable, readTable } from "./tables/tables";
import { readRunningText } from "./text/runningText";
import { unreadIn } from "./unread";
import type { Token, Tokenizer } from "./words/tokens";

const countWhole = (entries: readonly Entry[]) =>
  rowsOf(entries).filter((row) => row.hours !== null && row.doubts.length === 0).length;

/** Most of a table's cells hold the same few hours, grades and terms. */
function remembering(tokenize: Tokenizer): Tokenizer {
  const known = new Map<string, Token[]>();
  return (text) => {
    const tokens = known.get(text) ?? tokenize(text);
    known.set(text, tokens);
    return tokens;
  };
}

/** Reads a text with the reader that suits it. */
export function readEntries(text: string, tokenize: Tokenizer): Entry[] {
  const tokenizeCell = remembering(tokenize);
  const table = findTable(text, tokenizeCell);
  const isSaved = table?.isSaved;
  const stacked = table && stackSides(table.rows, tokenizeCell);
  const rows = stacked ?? table?.rows ?? [];
  const asRunningText = () => {
    const lines = isSaved || stacked ? rows.map((cells) => cells.join("\t")).join("\n") : text;
    return weedRows(readRunningText(tokenize(lines)), isSaved);
  };
  if (!table?.hasHeader) return asRunningText();

  const byColumns = weedRows(readTable(rows, tokenizeCell));
  const [read, whole] = [rowsOf(byColumns).length, countWhole(byColumns)];
  if (read > 0 && ((isSaved && whole > 0) || (whole === read && unreadIn(byColumns).length === 0)))
    return byColumns;
  // A table that is copied from a page may keep its header and lose its cells.
  const running = asRunningText();
  return read === 0 || countWhole(running) > whole ? running : byColumns;
}
