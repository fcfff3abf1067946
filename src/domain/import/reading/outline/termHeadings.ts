import { TERMS, type Term } from "../../../records";
import type { Entry, Line } from "../entries";
import type { ListedTerm } from "../listedCourses";
import { isColumnName } from "../tables/columns";
import {
  HOUR_UNITS,
  LINKS,
  NUMERALS,
  PROSE,
  SECTIONS,
  TERM_LABEL,
  TERM_LEADS,
  TERM_REMARK,
  WINTER_MONTH,
} from "../vocabulary";
import { isYear, numberedTerm, type PrintedTerm } from "../words/terms";
import { isTerm, only, termIn, type Token } from "../words/tokens";
import { keysOf, splitBefore } from "../words/words";

const isBesideTerm = ({ key }: Token) =>
  TERM_LEADS.has(key) || HOUR_UNITS.has(key) || NUMERALS.includes(key) || isColumnName(key);

/** Such as "Admit Term", with its value on the next line. */
function isRemarkLabel(entry: Entry | undefined): boolean {
  if (entry?.kind !== "line" || entry.tokens.length > 3 || entry.tokens.some(isTerm)) return false;
  const keys = keysOf(entry.tokens);
  return TERM_REMARK.test(keys) && !/\d/.test(keys) && !SECTIONS.own.test(keys);
}

/** "January 2024", "Term: 202409" and "Term: Trinity 2024" at least end the term before them. */
function unknownTermIn([label, ...rest]: readonly Token[]): PrintedTerm[] {
  const year = Number(rest[0]?.text);
  if (label?.key === WINTER_MONTH && rest.length === 1 && isYear(year))
    return [{ term: "winter", year, isUnsure: true }];
  const dated =
    TERM_LABEL.test(label?.text ?? "") && rest.find(({ key }) => /^(?:19|20)\d\d/.test(key));
  return dated ? [{ ...numberedTerm(dated.key), isUnsure: true }] : [];
}

/** The terms that a line is the heading of: several where they stand side by side. */
export function termsHeadedBy({ tokens }: Line, above: Entry | undefined): PrintedTerm[] {
  const at = tokens.findIndex(isTerm);
  if (at < 0) return unknownTermIn(tokens);
  if (tokens[0]?.kind === "code" || PROSE.test(keysOf(only(tokens, "word")))) return [];
  if (!only(tokens.slice(0, at), "word", "code").every(isBesideTerm)) return [];
  const after = tokens.slice(at + 1);
  const beside = after.slice(
    0,
    Math.max(
      1,
      after.findIndex(({ kind }) => kind === "term"),
    ),
  );
  if (isRemarkLabel(above) || TERM_REMARK.test(keysOf(beside))) return [];
  const isDated = only(tokens, "term").length > 0;
  const isTitled = tokens[at]?.text.endsWith(":") || after[0]?.text === "-";
  if (!isDated && !isTitled && !only(after, "word", "code").every(isBesideTerm)) return [];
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
