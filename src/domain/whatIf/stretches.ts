import { currentSemester } from "../currentSemester";
import { planAfter } from "../forecast";
import { optionTest } from "../membership";
import type { Course, Plan } from "../records";
import { computeStatistics, type Statistics } from "../statistics/statistics";
import { toHalfHours } from "../statistics/tally";
import type { Stretch } from "./goal";
import { excludeOldGrades } from "./replacing";

export type StretchName = "thisTerm" | "allHours";
export type Stretches = Record<StretchName, Stretch>;

const halfHoursOf = (courses: readonly Course[]) =>
  courses.reduce((sum, course) => sum + toHalfHours(course.creditHours), 0);

/** This term, and all the hours left. `replacing` holds the retakes that will replace old grades. */
export function stretchesOf(
  plan: Plan,
  statistics: Statistics,
  replacing: ReadonlySet<string> = new Set(),
): Stretches {
  const now = currentSemester(plan);
  const isOption = optionTest(plan);
  const unfinished = plan.courses.filter((one) => one.status !== "completed" && !isOption(one));
  const thisTerm = unfinished.filter(
    ({ semesterId, status, excludeFromGpa }) =>
      !excludeFromGpa && (semesterId === null ? status === "in_progress" : semesterId === now?.id),
  );
  const excluded = [...unfinished, ...statistics.toRetake].filter((one) => one.excludeFromGpa);

  // An old grade leaves only once its retake is graded, so a later term's doesn't help this one.
  function gpaBefore(courses: readonly Course[]) {
    const retakes = courses.filter(({ id }) => replacing.has(id)).map(({ id }) => id);
    if (retakes.length === 0) return statistics.gpa;
    return computeStatistics(planAfter(plan, excludeOldGrades(retakes))).gpa;
  }

  const { degree, completed } = statistics;
  return {
    thisTerm: { halfHours: halfHoursOf(thisTerm), gpa: gpaBefore(thisTerm) },
    allHours: {
      halfHours: degree.halfHours - completed.halfHours - halfHoursOf(excluded),
      gpa: gpaBefore(unfinished),
    },
  };
}
