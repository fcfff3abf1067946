import type { CourseDraft, Plan } from "./records";

type Memberships = Pick<CourseDraft, "groupId" | "alsoGroupIds">;

/** Every group that a course counts in, its own first. */
export const groupsOf = ({ groupId, alsoGroupIds }: Memberships): readonly string[] =>
  groupId === null ? alsoGroupIds : [groupId, ...alsoGroupIds];

/** The fields that put a course in each of these groups once. The first becomes its own. */
export function inGroups(ids: readonly (string | null)[]): Memberships {
  const [groupId = null, ...alsoGroupIds] = new Set(ids.filter((id) => id !== null));
  return { groupId, alsoGroupIds };
}

/** An option is a planned course with no semester, all of whose groups are menus. */
export function optionTest({ groups }: Pick<Plan, "groups">) {
  const menus = new Set(groups.filter((group) => group.isMenu).map((group) => group.id));
  return (course: CourseDraft) =>
    course.status === "planned" &&
    course.semesterId === null &&
    course.groupId !== null &&
    groupsOf(course).every((id) => menus.has(id));
}
