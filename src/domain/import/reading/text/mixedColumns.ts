import { shareOf } from "../counting";
import { NO_TERM, termOrder } from "../outline/termHeadings";
import { PAGE_MARK, SUMMARY, TERM_REMARK } from "../vocabulary";
import type { PrintedTerm } from "../words/terms";
import { couldBeHours, only, type Token } from "../words/tokens";
import { keysOf, splitBefore } from "../words/words";
import type { Span } from "./spans";

const [LEFT, RIGHT] = [0, 1];

/** Whether a page's two columns were copied line by line across both, which mixes their terms. */
export function hasMixedColumns(spans: readonly Span[]): boolean {
  const paired = shareOf(spans, (span) => span.side > 0 && span.figures.some(couldBeHours));
  const dated = shareOf(
    spans,
    (span) => only([...span.lead, ...span.figures, ...span.trail], "term").length,
  );
  return dated <= 0.5 && paired > (dated > 0 ? 0 : 0.1);
}

const codesAndTerms = (line: readonly Token[]) =>
  line.filter((token, at) =>
    token.kind === "term"
      ? !TERM_REMARK.test(keysOf(line.slice(Math.max(0, at - 2), at)))
      : token.kind === "code",
  );

const orderOf = (when: PrintedTerm | undefined) => termOrder({ ...NO_TERM, ...when }) ?? Infinity;

/** Terms run down the left column and then the right, so one that is later than a term below it is on the right. */
function termsOnRight(page: readonly Token[][]): Set<Token> {
  const headings = only(page.flatMap(codesAndTerms), "term");
  const firsts = new Set(page.map((line) => line[0]));
  const earliest = headings
    .filter(
      (heading, at) =>
        !firsts.has(heading) || orderOf(heading.when) > orderOf(headings[at + 1]?.when),
    )
    .reduce((least, { when }) => Math.min(least, orderOf(when)), Infinity);
  return new Set(headings.filter(({ when }) => orderOf(when) >= earliest));
}

/** The likeliest term of each code in mixed columns: the last that its column named. */
export function termsByColumn(lines: readonly Token[][]): Map<Token, PrintedTerm | undefined> {
  const termOf = new Map<Token, PrintedTerm | undefined>();
  let carried: PrintedTerm | undefined;
  for (const page of splitBefore(lines, (line) => PAGE_MARK.test(keysOf(line)))) {
    const onRight = termsOnRight(page);
    const rightEnd = page.findLastIndex((line) =>
      codesAndTerms(line).some((part) => part !== line[0]),
    );
    const terms = [carried, undefined];
    const runningOver: Token[] = [];
    let column = LEFT;
    for (const [at, line] of page.entries()) {
      const parts = codesAndTerms(line);
      // A row that is alone on its line stays in the column of what is above it.
      const isAlone =
        at < rightEnd &&
        parts.length === 1 &&
        line.at(-1)?.kind !== "filler" &&
        !SUMMARY.test(keysOf(line));
      for (const token of parts) {
        if (token.kind === "term") {
          column = onRight.has(token) ? RIGHT : LEFT;
          terms[column] = token.when;
          continue;
        }
        if (token !== line[0]) column = RIGHT;
        else if (!isAlone) column = LEFT;
        if (column === RIGHT && !terms[RIGHT]) runningOver.push(token);
        else termOf.set(token, terms[column]);
      }
    }
    for (const code of runningOver) termOf.set(code, terms[LEFT]);
    carried = terms[RIGHT] ?? terms[LEFT];
  }
  return termOf;
}
