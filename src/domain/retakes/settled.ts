import { withCourses } from "../edits/courses";
import { isRefusal, type Edit } from "../edits/edit";
import { gradeTable } from "../grades";
import { optionTest } from "../membership";
import type { Course, Plan } from "../records";
import { attemptSets } from "./attempts";
import { settleGroups } from "./groups";
import { settleHours } from "./hours";
import { replaceOldGrades, restoreOldGrades } from "./oldGrades";
import type { Answerer, Settling } from "./questions";

/** Finds what a course's attempts were in `plan`. */
function historyIn(plan: Plan) {
  const known = new Map<string, { course: Course; attempts: readonly Course[] }>();
  for (const attempts of attemptSets(plan)) {
    for (const course of attempts) known.set(course.id, { course, attempts });
  }
  return (attempts: readonly Course[]) => {
    // One that the edit changed may have come from another course.
    const witness =
      attempts.find((one) => known.get(one.id)?.course === one) ??
      attempts.find((one) => known.has(one.id));
    return (witness && known.get(witness.id)?.attempts) ?? [];
  };
}

/** `edit`, followed by whatever keeps the rules for retakes true. See docs/retakes.md. */
export const settled =
  (edit: Edit, answer: Answerer): Edit =>
  (plan, context) => {
    const next = edit(plan, context);
    if (isRefusal(next)) return next;
    const [historyOf, isOption] = [historyIn(plan), optionTest(next)];

    const changed = attemptSets(next).flatMap((attempts) => {
      const before = historyOf(attempts);
      if (attempts.length < 2 && before.length < 2 && !attempts[0]?.isReplaced) return [];
      const beforeById = new Map(before.map((attempt) => [attempt.id, attempt]));
      const settling: Settling = {
        before,
        earlier: (attempt) => beforeById.get(attempt.id),
        isMarkedByHand: attempts.some(
          (one) => one.isReplaced && !beforeById.get(one.id)?.isReplaced,
        ),
        grades: gradeTable(next.scale),
        gradesBefore: gradeTable(plan.scale),
        answer,
        now: context.now,
      };
      const counted = settleGroups(settleHours(attempts, settling), settling, isOption);
      const graded = replaceOldGrades(counted, settling);
      return restoreOldGrades(graded, settling).filter((one, at) => one !== attempts[at]);
    });
    return withCourses(next, changed);
  };
