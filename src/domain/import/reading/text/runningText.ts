import { lineOf, type Entry, type Line } from "../entries";
import { LINKS, SECTIONS, TERM_REMARK } from "../vocabulary";
import { couldBeHours, only, type Token } from "../words/tokens";
import { keysOf, splitBefore, startsLine } from "../words/words";
import { habitsOf } from "./habits";
import { withHoursLast } from "./leadingHours";
import { hasMixedColumns, termsByColumn } from "./mixedColumns";
import { withoutPageHeaders } from "./pageHeaders";
import { rowOf } from "./rows";
import { stackTerms } from "./sides";
import { cutIntoSpans } from "./spans";
import { gatherTitles, unwrap, withoutSlots } from "./strayTitles";

/** Where line breaks were lost, puts them back around what could be a heading. */
function restoreLines(tokens: readonly Token[]): Line[] {
  const startsHeading = (token: Token, at: number) => {
    const before = tokens.slice(Math.max(0, at - 2), at);
    if (LINKS.has(before.at(-1)?.key ?? "")) return false;
    if (token.kind === "term" || token.kind === "period") return !TERM_REMARK.test(keysOf(before));
    const words = `${keysOf(tokens.slice(at, at + 4))} `;
    return (
      before.at(-1)?.kind === "term" ||
      Object.values(SECTIONS).some((section) => section.test(words))
    );
  };
  return splitBefore(tokens, startsHeading).map((line) => lineOf(line));
}

/** Reads text as a stream, in which a row may take several lines, or a line hold many rows. */
export function readRunningText(tokens: readonly Token[]): Entry[] {
  const lines = splitBefore(tokens, startsLine);
  const pieces = withoutSlots(cutIntoSpans(stackTerms(withHoursLast(withoutPageHeaders(lines)))));
  const spans = pieces.filter((piece) => piece.kind === "span");
  const between = pieces.map((piece) =>
    keysOf(piece.kind === "line" ? piece.tokens : [...piece.lead, ...piece.trail]),
  );
  const isUnbroken =
    !tokens.slice(1).some(startsLine) ||
    spans.some((span) => span.side > 2 && span.figures.some(couldBeHours));
  const areTermsMixed = !isUnbroken && hasMixedColumns(spans) && only(tokens, "term").length > 1;
  const mixedTerms = termsByColumn(areTermsMixed ? lines : []);
  gatherTitles(pieces);
  const habits = habitsOf(spans, between.join(" "));

  return pieces.flatMap((piece, at): Entry[] => {
    if (piece.kind === "line") return piece.tokens.length > 0 ? [piece] : [];
    if (!piece.code && habits.areFiguresOnOneLine && startsLine(piece.figures[0])) {
      return [lineOf(piece.title), lineOf(piece.figures)];
    }
    if (isUnbroken) {
      const row = rowOf({ ...piece, lead: [], trail: [], side: 0 }, habits);
      return [...restoreLines(piece.lead), row, ...restoreLines(piece.trail)];
    }
    const heading = only(piece.lead, "word").length > 2 ? [] : only(piece.lead, "term", "period");
    const row = unwrap(rowOf(piece, habits), piece, pieces[at + 1]);
    if (areTermsMixed) row.doubts.push("unsureTerm");
    row.when = (piece.code && mixedTerms.get(piece.code)) ?? row.when;
    const isHeaded =
      only(heading, "term").length > 0 ||
      (heading.length > 0 && only(piece.lead, "word").length === 0);
    return isHeaded ? [lineOf(heading), row] : [row];
  });
}
