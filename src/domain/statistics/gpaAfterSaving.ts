import { gradeOf, type GradeTable } from "../grades";
import type { CourseDraft } from "../records";
import { addTo, courseTally, type Tally } from "./tally";

type Graded = Pick<CourseDraft, "creditHours" | "grade" | "excludeFromGpa">;

/** The overall GPA with `draft` in the place of `stored`, without a pass over the plan. */
export function gpaAfterSaving(
  overall: Tally,
  grades: GradeTable,
  stored: Graded | undefined,
  draft: Graded,
): Tally {
  const after = { ...overall };
  const weigh = (course: Graded, sign: 1 | -1) => {
    if (!course.excludeFromGpa) addTo(after, courseTally(course, gradeOf(course, grades)), sign);
  };
  if (stored) weigh(stored, -1);
  weigh(draft, 1);
  return after;
}
