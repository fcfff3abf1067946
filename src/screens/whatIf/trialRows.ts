import type { Course, Plan } from "../../domain/records";
import { semesterSections } from "../../domain/sections";
import { semesterName } from "../../features/wording/wording";

export type TrialRow =
  | { kind: "term"; key: string; name: string; courses: Course[] }
  | { kind: "course"; key: string; course: Course; first: boolean; last: boolean };

/** The unfinished courses, each under its semester. */
export const trialRows = (plan: Plan) =>
  semesterSections(plan).flatMap(({ owner, courses: all }): TrialRow[] => {
    const courses = all.filter((course) => course.status !== "completed");
    if (courses.length === 0) return [];
    return [
      { kind: "term", key: `term ${owner?.id ?? ""}`, name: semesterName(owner), courses },
      ...courses.map((course, at): TrialRow => ({
        kind: "course",
        key: `course ${course.id}`,
        course,
        first: at === 0,
        last: at === courses.length - 1,
      })),
    ];
  });
