import { TERMS, type Term } from "../../../records";
import type { Entry, Line } from "../entries";
import type { ListedTerm } from "../listedCourses";
import { isColumnName } from "../tables/columns";
import { LINKS, PROSE, TERM_LEADS, TERM_REMARK } from "../vocabulary";
import type { PrintedTerm } from "../words/terms";
import { isTerm, only, termIn } from "../words/tokens";
import { keysOf, splitBefore } from "../words/words";

/** The terms that a line is the heading of: several where they stand side by side. */
export function termsHeadedBy({ tokens }: Line, above: Entry | undefined): PrintedTerm[] {
  const at = tokens.findIndex(isTerm);
  if (at < 0 || tokens[0]?.kind === "code" || PROSE.test(keysOf(only(tokens, "word")))) return [];
  if (
    !only(tokens.slice(0, at), "word", "code").every(
      ({ key }) => TERM_LEADS.has(key) || isColumnName(key),
    )
  )
    return [];
  const label =
    above?.kind === "line" && above.tokens.length < 4 && !above.tokens.some(isTerm)
      ? above.tokens
      : [];
  const after = tokens.slice(at + 1);
  if (
    TERM_REMARK.test(
      keysOf([
        ...label.filter(
          () => label.every(({ kind }) => kind !== "amount") && !/\d/.test(keysOf(label)),
        ),
        ...after.slice(0, 1),
      ]),
    )
  )
    return [];
  const isDated = only(tokens, "term").length > 0;
  const isTitled = tokens[at]?.text.endsWith(":") || after[0]?.text === "-";
  if (
    !isDated &&
    !isTitled &&
    !only(after, "word", "code").every(({ key }) => isColumnName(key) || TERM_LEADS.has(key))
  )
    return [];
  // From one term to another
  if (
    after[1]?.kind === "term" &&
    tokens[at]?.kind === "term" &&
    (after[0]?.text === "-" || LINKS.has(after[0]?.key ?? ""))
  )
    return [];

  const parts = only(tokens, "term", "period");
  const facet = ({ when }: (typeof parts)[number]) =>
    when.term ? "term" : when.number ? "number" : "year";
  const repeated = parts.map(facet).find((one, index, all) => all.indexOf(one) < index);
  const first = parts.findIndex((part) => facet(part) === repeated);
  const sides = splitBefore(parts, (part, index) => index > first && facet(part) === repeated);
  return sides.flatMap((side) => termIn(side) ?? []);
}

export const NO_TERM: ListedTerm = { term: null, year: null, ordinal: null, label: null };

const ACADEMIC_YEAR: readonly Term[] = ["fall", "winter", "spring", "summer"];
const NUMBERED: readonly Term[] = ["fall", "spring", "summer"];

function dated(when: PrintedTerm, year: number): ListedTerm {
  const { spansYears, number = 0 } = when;
  // A winter session that spans two years begins in the fall.
  const isLongWinter = spansYears && when.term === "winter" && !!when.label;
  const named = isLongWinter && when.label?.endsWith("1") ? "fall" : when.term;
  const term = named ?? (spansYears ? NUMBERED[number - 1] : undefined);
  if (!term) return { ...NO_TERM, term: "other", year, label: number ? `Term ${number}` : null };
  const label = isLongWinter ? null : (when.label ?? null);
  return { term, year: spansYears && term !== "fall" ? year + 1 : year, ordinal: null, label };
}

/** Completes printed terms, given in the text's order, from the headings of years before them. */
export function termCompleter(entries: readonly Entry[]): (when: PrintedTerm) => ListedTerm {
  const seasons = new Set(
    entries.flatMap(({ tokens }) => only(tokens, "term").map(({ when }) => when.term)),
  );
  const bareS = seasons.has("winter") && !seasons.has("summer") ? "summer" : "spring";
  let heading: PrintedTerm = {};
  let [countedYears, lastPlace] = [1, -1];

  return (printed) => {
    const isYearAlone = !printed.term && !printed.number;
    if (isYearAlone) heading = printed;
    else if (printed.yearOfStudy) heading = { yearOfStudy: printed.yearOfStudy };
    const when = { ...heading, ...printed, ...(printed.isBareS && { term: bareS }) } as PrintedTerm;
    const { term, year, yearOfStudy, number, label = null } = when;
    if (year) return dated(when, year);
    if (term) {
      const place = ACADEMIC_YEAR.indexOf(term);
      if (place < lastPlace) countedYears++;
      lastPlace = place;
      return { term, year: null, ordinal: yearOfStudy ?? countedYears, label };
    }
    if (!number) return NO_TERM;
    return {
      ...NO_TERM,
      ordinal: number + (yearOfStudy && number <= 2 ? 2 * (yearOfStudy - 1) : 0),
    };
  };
}

/** Puts dated terms in order. Null for any other. */
export const termOrder = ({ term, year }: ListedTerm) =>
  term && year ? year * TERMS.length + TERMS.indexOf(term) : null;

export const termKey = ({ term, year, ordinal, label }: ListedTerm) =>
  [term, year, ordinal, label].join();
