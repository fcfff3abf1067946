import { LIMITS } from "./limits";
import { TERMS, type Plan, type Semester, type SemesterDraft, type Term } from "./records";
import { visiblePart } from "./validation/visibleText";

export const semesterSortKey = ({ term, year }: SemesterDraft) => year * 10 + TERMS.indexOf(term);

/** No two semesters of a plan may share this. */
export const semesterIdentity = (semester: SemesterDraft) =>
  `${semesterSortKey(semester)} ${semester.label?.normalize().toLowerCase() ?? ""}`;

/** The semester that a student would take for this one: its label may differ in spaces. */
export function findSemester(semesters: readonly Semester[], draft: SemesterDraft) {
  const identity = semesterIdentity(draft);
  const alike = semesters.filter(
    (one) => visiblePart(semesterIdentity(one)) === visiblePart(identity),
  );
  return alike.find((one) => semesterIdentity(one) === identity) ?? alike[0];
}

function termOn(day: Date): Term {
  const month = day.getMonth() + 1;
  if (month <= 5) return "spring";
  return month <= 7 ? "summer" : "fall";
}

const USUALLY_NEXT: Record<Term, Term> = {
  winter: "spring",
  spring: "fall",
  summer: "fall",
  fall: "spring",
  other: "spring",
};

/** The term that has most often followed `term` for this student. The latest wins a tie. */
function termAfter(term: Term, semesters: readonly Semester[]): Term {
  const followers = semesters
    .filter((next, at) => semesters[at - 1]?.term === term && next.term !== term)
    .map((next) => next.term);
  const times = (follower: Term) => followers.filter((one) => one === follower).length;
  return followers.reduce(
    (best, next) => (times(next) >= times(best) ? next : best),
    USUALLY_NEXT[term],
  );
}

/** The semester after the last, by the student's own pattern, or today's term for the first one. */
export function proposeSemester(semesters: readonly Semester[], today: Date): SemesterDraft {
  const last = semesters.at(-1);
  if (!last) return { term: termOn(today), year: today.getFullYear(), label: null };
  const term = termAfter(last.term, semesters);
  const turnsTheYear = TERMS.indexOf(term) < TERMS.indexOf(last.term);
  return { term, year: Math.min(last.year + Number(turnsTheYear), LIMITS.lastYear), label: null };
}

/** The first semester after all that have begun. It may not be in the plan yet. */
export function nextSemester({ semesters, courses }: Plan, today: Date): SemesterDraft {
  const begun = new Set(
    courses.filter(({ status }) => status !== "planned").map((course) => course.semesterId),
  );
  const last = semesters.map(({ id }) => begun.has(id)).lastIndexOf(true);
  return semesters[last + 1] ?? proposeSemester(semesters, today);
}
