import type { Entry, Line, Row } from "../entries";
import { roughPoints } from "../marks";
import { SECTIONS, SUMMARY, TERM_SUMMARY } from "../vocabulary";
import type { PrintedTerm } from "../words/terms";
import { keysOf } from "../words/words";
import { termsHeadedBy } from "./termHeadings";

export type Section = keyof typeof SECTIONS;

/** What begins at an entry, and what lies ahead of it. */
export interface Signpost {
  term: PrintedTerm | undefined;
  /** The term that the next total names, as in "Fall 2024 totals". */
  closingTerm: PrintedTerm | undefined;
  section: Section | undefined;
  /** A term's own total comes before the next term. */
  isInsideTerm: boolean;
  /** A later heading will say where the school's own courses begin. */
  isOwnAhead: boolean;
}

function sectionOf({ tokens }: Line): Section | undefined {
  const keys = keysOf(tokens);
  const section = (Object.keys(SECTIONS) as Section[]).find((name) => SECTIONS[name].test(keys));
  // "Transfer credits: 12" is a total.
  const isTotal = tokens.some((token, at) =>
    token.kind === "amount" ? at < 3 || token.decimals > 0 : at < 2 && SUMMARY.test(token.key),
  );
  return isTotal ? undefined : section;
}

export function signpostsOf(entries: readonly Entry[]): Signpost[] {
  const posts: Signpost[] = [];
  let [isInsideTerm, isOwnAhead] = [false, false];
  let closingTerm: PrintedTerm | undefined;
  for (let at = entries.length - 1; at >= 0; at--) {
    const entry = entries[at];
    const line = entry?.kind === "line" ? entry : undefined;
    const [named] = line ? termsHeadedBy(line, entries[at - 1]) : [];
    const isClosing = line?.tokens.some(
      (token, index) =>
        token.kind === "term" && /^totals?$/.test(line.tokens[index + 1]?.key ?? ""),
    );
    const term = isClosing ? undefined : named;
    if (isClosing) closingTerm = named;
    const section = line && sectionOf(line);
    isInsideTerm = !term && (isInsideTerm || TERM_SUMMARY.test(keysOf(line?.tokens ?? [])));
    posts.push({ term, closingTerm, section, isInsideTerm, isOwnAhead });
    isOwnAhead ||= section === "own";
  }
  return posts.reverse();
}

/** Whether a row under a new term has left a section of transfer credit that nothing ends. */
export function leavesTransfer(row: Row, last: Row | undefined, wasLastDated: boolean): boolean {
  const hasLetter = ({ grade }: Row) => roughPoints(grade ?? "") !== null;
  const hasPoints = ({ points, hours }: Row) => !!points && points !== hours;
  if (!last || hasPoints(row)) return hasPoints(row);
  return !wasLastDated || !row.grade || (hasLetter(row) && !hasLetter(last));
}
