import type { TrendLabel } from "../../components/charts/TrendChart";
import type { Semester } from "../../domain/records";
import { t } from "../../translations";

/** "II" for Session II, and "May" for Maymester. */
const shortLabel = ({ label }: Semester) =>
  [...(label?.split(/\s/).at(-1) ?? "")].slice(0, 3).join("");

/** Gives each of these semesters a short name that none of the others has. */
export function trendLabeller(semesters: readonly Semester[]) {
  const terms = new Map<number, Semester[]>();
  for (const one of semesters) terms.set(one.sortKey, [...(terms.get(one.sortKey) ?? []), one]);

  function sessionOf(semester: Semester) {
    const sessions = terms.get(semester.sortKey) ?? [];
    if (sessions.length < 2) return undefined;
    const distinct = new Set(sessions.map(shortLabel)).size === sessions.length;
    return distinct ? shortLabel(semester) : String(sessions.indexOf(semester) + 1);
  }

  return (semester: Semester): TrendLabel => ({
    term: t(`shortTerm.${semester.term}`),
    year: String(semester.year).slice(-2),
    session: sessionOf(semester),
  });
}
