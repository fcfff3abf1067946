import { lineOf } from "../entries";
import { termsHeadedBy } from "../outline/termHeadings";
import type { PrintedTerm } from "../words/terms";
import { couldBeHours, isTerm, type Token } from "../words/tokens";
import { Gap, splitBefore } from "../words/words";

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
