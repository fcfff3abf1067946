import { LIMITS } from "../../../limits";
import { shareOf } from "../counting";
import { lineOf, rowsOf, type Entry, type Row } from "../entries";
import { isHeader } from "../tables/columns";
import { GROUP, INCOMING, MENTION, OPEN_SLOT } from "../vocabulary";
import { only } from "../words/tokens";
import { keysOf } from "../words/words";
import { requiredHoursIn } from "./groupHeadings";
import { termsHeadedBy } from "./termHeadings";

const isSentence = ({ tokens, title }: Row) =>
  /^[a-z]/.test(title ?? "") && (tokens.length > 9 || /[.?!]$/.test(tokens.at(-1)?.text ?? ""));

/** Turns back into lines the rows that, beside the others, are headings, totals or remarks. */
export function weedRows(entries: readonly Entry[]): Entry[] {
  const rows = rowsOf(entries);
  const coded = rows.filter((row) => row.code);
  const hasHours = coded.some((row) => row.hours !== null);
  const isTranscript = shareOf(coded, (row) => row.grade) > 0.3;
  let isUnderTerm = false;

  function isCourse(row: Row, above: Entry | undefined, below: Entry | undefined): boolean {
    if (above?.kind === "line" && INCOMING.test(keysOf(above.tokens))) return false;
    if (row.code) {
      if (row.isTabular || row.grade) return true;
      return (
        !isSentence(row) &&
        (row.hours !== null ||
          !hasHours ||
          /[a-z]{3}/i.test(row.title?.replace(/\band\b/gi, "") ?? ""))
      );
    }
    if (row.isTabular && (row.grade || row.when || row.groups.length > 0)) return true;
    const words = only(row.tokens, "word");
    const keys = keysOf(row.tokens);
    if (isHeader(words) || MENTION.test(keys) || requiredHoursIn(row.tokens)) return false;
    if (row.grade)
      return !isTranscript || (!/:/.test(row.title ?? "") && only(row.tokens, "mark").length > 0);
    if (isTranscript && !row.isTabular) return false;
    const isSlot = OPEN_SLOT.test(keys);
    if (isUnderTerm) return isSlot || !((row.hours ?? 0) > LIMITS.creditHours);
    const headsRows = below?.kind === "row" && !!below.code && below.hours !== null;
    if (headsRows && (row.hours ?? Infinity) > (below.hours ?? 0) + 1) return false;
    if ((row.hours ?? 0) > LIMITS.creditHours) return false;
    return (
      isSlot ||
      row.isTabular ||
      (coded.length === 0
        ? rows.length > entries.length / 2 && !/[.?!]$/.test(row.tokens.at(-1)?.text ?? "")
        : !GROUP.test(keys) && above?.kind === "row")
    );
  }

  return entries.map((entry, at) => {
    const [above, below] = [entries[at - 1], entries[at + 1]];
    if (entry.kind === "row" && isCourse(entry, above, below)) return entry;
    const line = lineOf(entry.tokens, entry.side);
    isUnderTerm ||= termsHeadedBy(line, above).length > 0;
    return line;
  });
}
