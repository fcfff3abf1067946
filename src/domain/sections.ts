import type { Course, Plan } from "./records";

export interface Section<Owner> {
  /** Null for Ungrouped or Unassigned. */
  owner: Owner | null;
  courses: Course[];
}

function divide<Owner extends { id: string }>(
  owners: readonly Owner[],
  courses: readonly Course[],
  field: "groupId" | "semesterId",
): Section<Owner>[] {
  const sections = new Map<string | null, Section<Owner>>();
  for (const owner of [...owners, null]) sections.set(owner?.id ?? null, { owner, courses: [] });
  for (const course of courses) sections.get(course[field])?.courses.push(course);
  return [...sections.values()].filter((section) => section.owner || section.courses.length > 0);
}

export const groupSections = (plan: Plan) => divide(plan.groups, plan.courses, "groupId");

export const semesterSections = (plan: Plan) => divide(plan.semesters, plan.courses, "semesterId");
