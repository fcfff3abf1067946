import type { Course, Plan, Semester } from "./records";

/**
 * "Now": the latest semester with a course in progress, unless a later one has grades.
 * Failing that, the first after those that has planned courses.
 */
export function currentSemester({ semesters, courses }: Plan): Semester | undefined {
  function holding(test: (course: Course) => boolean) {
    const ids = new Set(courses.filter(test).map((course) => course.semesterId));
    return semesters.map((semester) => ids.has(semester.id));
  }
  const underway = holding((course) => course.status === "in_progress").lastIndexOf(true);
  const graded = holding((course) => course.grade !== null).lastIndexOf(true);
  if (underway >= Math.max(graded, 0)) return semesters[underway];
  return semesters[holding((course) => course.status === "planned").indexOf(true, graded + 1)];
}
