import { LIMITS } from "./limits";
import { TERMS, type Semester, type SemesterDraft, type Term } from "./records";

export const semesterSortKey = ({ term, year }: SemesterDraft) => year * 10 + TERMS.indexOf(term);

/** No two semesters of a plan may share this. */
export const semesterIdentity = (semester: SemesterDraft) =>
  `${semesterSortKey(semester)} ${semester.label?.normalize().toLowerCase() ?? ""}`;

export function findSemester(semesters: readonly Semester[], draft: SemesterDraft) {
  const identity = semesterIdentity(draft);
  return semesters.find((semester) => semesterIdentity(semester) === identity);
}

function termOn(day: Date): Term {
  const month = day.getMonth() + 1;
  if (month <= 5) return "spring";
  return month <= 7 ? "summer" : "fall";
}

/** The Fall or Spring after the last semester, or today's term for the first one. */
export function proposeSemester(semesters: readonly Semester[], today: Date): SemesterDraft {
  const last = semesters.at(-1);
  if (!last) return { term: termOn(today), year: today.getFullYear(), label: null };
  switch (last.term) {
    case "winter":
      return { term: "spring", year: last.year, label: null };
    case "spring":
    case "summer":
      return { term: "fall", year: last.year, label: null };
    case "fall":
    case "other":
      return { term: "spring", year: Math.min(last.year + 1, LIMITS.lastYear), label: null };
  }
}
