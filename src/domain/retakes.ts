import { gradeOf, gradeTable } from "./grades";
import { findById, type Course, type Plan } from "./records";

const squeeze = (text: string) => text.replace(/\s/g, "").toLowerCase();

const identify = (course: Course) => ({
  course,
  code: course.code === null ? null : squeeze(course.code),
  title: squeeze(course.title),
});
type Identity = ReturnType<typeof identify>;

const bothHaveCodes = (a: Identity, b: Identity) => a.code !== null && b.code !== null;

const isSameCourse = (a: Identity, b: Identity) =>
  bothHaveCodes(a, b) ? a.code === b.code : a.title === b.title;

/** An unfinished attempt follows a completed one; then the semester decides, then the entry. */
function lastAttempt(plan: Plan, attempts: Course[]): Course {
  const sortKey = (course: Course) => findById(plan.semesters, course.semesterId)?.sortKey;
  return attempts.reduce((last, next) => {
    const [lastKey, nextKey] = [sortKey(last), sortKey(next)];
    const lead =
      Number(last.status === "completed") - Number(next.status === "completed") ||
      (lastKey && nextKey ? nextKey - lastKey : 0) ||
      next.createdAt - last.createdAt ||
      next.sortIndex - last.sortIndex;
    return lead >= 0 ? next : last;
  });
}

/**
 * The attempts that "Count the hours once" marks when `saved` goes into `plan`.
 * None where there is nothing to ask, as when the course matched before this save too.
 */
export function earlierAttempts(plan: Plan, saved: Course): Course[] {
  const stored = findById(plan.courses, saved.id);
  if (saved.isReplaced || (stored?.code === saved.code && stored.title === saved.title)) return [];

  const now = identify(saved);
  const before = stored && identify(stored);
  const grades = gradeTable(plan.scale);
  const looksRetaken = (other: Identity, by: Identity) =>
    isSameCourse(other, by) &&
    (bothHaveCodes(other, by) || gradeOf(other.course, grades)?.standing === "noCredit");

  const matches = plan.courses.filter((course) => {
    if (course === stored || course.status !== "completed" || course.isReplaced) return false;
    const other = identify(course);
    return looksRetaken(other, now) && !(before && looksRetaken(other, before));
  });
  const attempts = [...matches, saved];
  const last = lastAttempt(plan, attempts);
  return attempts.filter((attempt) => attempt !== last);
}

/** The marked courses of `plan` whose only retake was among `deleted`. */
export function attemptsLeftWithoutRetake(plan: Plan, deleted: readonly Course[]): Course[] {
  const retakes = deleted.filter((course) => !course.isReplaced).map(identify);
  const affected = plan.courses
    .filter((course) => course.isReplaced)
    .map(identify)
    .filter((marked) => retakes.some((retake) => isSameCourse(marked, retake)));
  if (affected.length === 0) return [];

  const remaining = plan.courses.map(identify);
  const attemptsAt = (marked: Identity) =>
    remaining.filter((other) => isSameCourse(marked, other)).map(({ course }) => course);
  return affected
    .filter((marked) => lastAttempt(plan, attemptsAt(marked)) === marked.course)
    .map(({ course }) => course);
}
