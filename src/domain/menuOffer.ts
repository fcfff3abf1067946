import { groupsOf } from "./membership";
import type { Group, Plan } from "./records";
import type { Statistics } from "./statistics/statistics";

/**
 * Whether a group looks like a menu that isn't one yet: it lists half as much again as it
 * requires, and has a planned course with no semester, which could be an option.
 */
export function looksLikeMenu({ courses }: Plan, statistics: Statistics) {
  const open = courses.filter((course) => course.status === "planned" && !course.semesterId);
  const withOpenCourses = new Set(open.flatMap(groupsOf));
  return ({ id, isMenu }: Group) => {
    const { requiredHalfHours = 0, listedHalfHours = 0 } = statistics.groups.get(id) ?? {};
    const listsFarMore = requiredHalfHours > 0 && 2 * listedHalfHours >= 3 * requiredHalfHours;
    return !isMenu && listsFarMore && withOpenCourses.has(id);
  };
}
