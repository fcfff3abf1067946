import { withCourses } from "../edits/courses";
import { revise, type Edit } from "../edits/edit";
import { gradeOf, gradeTable } from "../grades";
import type { Course, Plan } from "../records";
import { attemptSets, isPoor } from "../retakes/attempts";

/** By the id of each unfinished retake, the earlier attempts whose letters are in the GPA. */
export function replaceableAttempts(plan: Plan): ReadonlyMap<string, readonly Course[]> {
  const grades = gradeTable(plan.scale);
  const isReplaceable = (course: Course) =>
    gradeOf(course, grades)?.thousandths != null &&
    !course.excludeFromGpa &&
    // A good grade that isn't marked belongs to a course that counts each term.
    (course.isReplaced || isPoor(course, grades));

  return new Map(
    attemptSets(plan).flatMap((attempts) => {
      const old = attempts.filter(isReplaceable);
      const newest = old.at(-1);
      const later = newest ? attempts.slice(attempts.indexOf(newest)) : [];
      return later
        .filter(({ status, excludeFromGpa }) => status !== "completed" && !excludeFromGpa)
        .map(({ id }) => [id, old] as const);
    }),
  );
}

/** Excludes the grades that these retakes replace. */
export const excludeOldGrades =
  (retakeIds: readonly string[]): Edit =>
  (plan, { now }) => {
    const attempts = replaceableAttempts(plan);
    const old = retakeIds.flatMap((id) => attempts.get(id) ?? []);
    return withCourses(
      plan,
      old.map((course) => revise(course, { excludeFromGpa: true }, now)),
    );
  };
