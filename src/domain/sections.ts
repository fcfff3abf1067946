import { optionTest } from "./membership";
import type { Course, Plan } from "./records";

export interface Section<Owner> {
  /** Null for Ungrouped or Unassigned. */
  owner: Owner | null;
  courses: Course[];
}

type Listing = readonly [ownerId: string | null, course: Course];

function divide<Owner extends { id: string }>(
  owners: readonly Owner[],
  listings: readonly Listing[],
): Section<Owner>[] {
  const sections = new Map<string | null, Section<Owner>>();
  for (const owner of [...owners, null]) sections.set(owner?.id ?? null, { owner, courses: [] });
  for (const [ownerId, course] of listings) sections.get(ownerId)?.courses.push(course);
  return [...sections.values()].filter((section) => section.owner || section.courses.length > 0);
}

/** A shared course is in each of its groups, after that group's own courses. */
export const groupSections = ({ groups, courses }: Plan) =>
  divide(groups, [
    ...courses.map((course): Listing => [course.groupId, course]),
    ...courses.flatMap((course) => course.alsoGroupIds.map((id): Listing => [id, course])),
  ]);

/** An option is not under Unassigned. */
export function semesterSections(plan: Plan) {
  const isOption = optionTest(plan);
  const chosen = plan.courses.filter((course) => !isOption(course));
  return divide(
    plan.semesters,
    chosen.map((course) => [course.semesterId, course]),
  );
}
