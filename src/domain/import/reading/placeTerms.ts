import { TERMS, type Term } from "../../records";
import type { ListedTerm } from "./listedCourses";

export interface FirstTerm {
  term: Term;
  year: number;
}

/** Numbered terms take turns at Fall and Spring. */
function afterTerms(first: FirstTerm, count: number): FirstTerm {
  if (count === 0) return first;
  const halfYears = count + (TERMS.indexOf(first.term) >= TERMS.indexOf("fall") ? 1 : 0);
  return { term: halfYears % 2 ? "fall" : "spring", year: first.year + Math.floor(halfYears / 2) };
}

/** A year of study runs for a year from the first term. */
function inYearOfStudy(first: FirstTerm, term: Term, yearsBefore: number): FirstTerm {
  const isNextYear = TERMS.indexOf(term) < TERMS.indexOf(first.term);
  return { term, year: first.year + yearsBefore + (isNextYear ? 1 : 0) };
}

/** Gives a term and year to the rows that have only an ordinal. */
export function placeTerms<Row extends ListedTerm>(rows: readonly Row[], first: FirstTerm): Row[] {
  return rows.map((row) => {
    if (row.ordinal === null) return row;
    const before = row.ordinal - 1;
    const placed = row.term ? inYearOfStudy(first, row.term, before) : afterTerms(first, before);
    return { ...row, ...placed, ordinal: null };
  });
}
