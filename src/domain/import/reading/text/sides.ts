import { shareOf } from "../counting";
import { lineOf } from "../entries";
import { termsHeadedBy } from "../outline/termHeadings";
import { PAGE_MARK, SUMMARY, TERM_REMARK } from "../vocabulary";
import type { PrintedTerm } from "../words/terms";
import { couldBeHours, isTerm, only, type Token } from "../words/tokens";
import { Gap, keysOf, splitBefore } from "../words/words";
import type { Span } from "./spans";

const onNewLine = (tokens: readonly Token[]) =>
  tokens.map((token, at) => (at === 0 ? { ...token, gap: Gap.line } : token));

/** Cuts a line after each row's hours. If that gives too many, the "1" of "Physics 1 Lab" was none. */
function rowsOn(line: readonly Token[], most: number): Token[][] {
  const cut = (isHours: (token: Token, next: Token) => boolean) => {
    let last: Token | undefined;
    return splitBefore(line, (token) => {
      const isName = token.kind === "code" || token.kind === "word" || token.kind === "period";
      const startsRow = isName && !!last && isHours(last, token);
      last = isName ? undefined : couldBeHours(token) ? token : last;
      return startsRow;
    });
  };
  const rows = cut(() => true);
  return rows.length <= most
    ? rows
    : cut((token, next) => next.kind === "code" || !/^[12]$/.test(token.text));
}

function stack([heading = [], ...lines]: Token[][]): Token[] {
  const terms = termsHeadedBy(lineOf(heading), undefined);
  if (terms.length < 2) return [heading, ...lines].flat();
  const cut = lines.map((line) => rowsOn(line, terms.length));
  if (!cut.some((rows) => rows.length === terms.length)) return [heading, ...lines].flat();
  const under = (when: PrintedTerm, rows: (Token[] | undefined)[]): Token[] => [
    { kind: when.year ? "term" : "period", when, text: "", key: "", gap: Gap.line },
    ...rows.flatMap((row) => onNewLine(row ?? [])),
  ];
  const [full, others] = [true, false].map((isFull) =>
    cut.filter((rows) => (rows.length === terms.length) === isFull),
  );
  // On a line with an empty side, nothing says which side it is.
  return [
    ...under({ ...terms[0], isUnsure: true }, others?.flat() ?? []),
    ...terms.flatMap((when, side) => under(when, full?.map((rows) => rows[side]) ?? [])),
  ];
}

/** Puts terms that stand side by side, such as Fall and Spring, one below the other. */
export function stackTerms(lines: readonly Token[][]): Token[] {
  const isHeading = (line: Token[]) =>
    line.some(isTerm) && termsHeadedBy(lineOf(line), undefined).length > 0;

  const hasRow = (line: Token[] = []) => line.some((token) => token.kind === "code");
  return splitBefore(lines, isHeading).flatMap((band) =>
    hasRow(band[0]) ? band.flat() : stack(band),
  );
}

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

/** The likeliest term of each code in mixed columns. Each column keeps the last term that it named. */
export function termsByColumn(lines: readonly Token[][]): Map<Token, PrintedTerm | undefined> {
  const termOf = new Map<Token, PrintedTerm | undefined>();
  let carried: PrintedTerm | undefined;
  for (const page of splitBefore(lines, (line) => PAGE_MARK.test(keysOf(line)))) {
    const terms = [carried, undefined];
    const runningOver: Token[] = [];
    let column = 0;
    const rightEnd = page.findLastIndex((line) =>
      codesAndTerms(line).some((part) => part !== line[0]),
    );
    for (const [at, line] of page.entries()) {
      const parts = codesAndTerms(line);
      // What is alone on its line stays in the column of what is above it.
      const isAlone = at < rightEnd && parts.length === 1 && !SUMMARY.test(keysOf(line));
      for (const token of parts) {
        column = token !== line[0] ? 1 : isAlone ? column : 0;
        if (token.kind === "term") terms[column] = token.when;
        else if (column === 1 && !terms[1]) runningOver.push(token);
        else termOf.set(token, terms[column]);
      }
    }
    for (const code of runningOver) termOf.set(code, terms[0]);
    carried = terms[1] ?? terms[0];
  }
  return termOf;
}
