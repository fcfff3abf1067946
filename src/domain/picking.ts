import { changeCourse, withCourses } from "./edits/courses";
import { GONE, revise, type Edit } from "./edits/edit";
import { nextSortIndex } from "./edits/placement";
import { groupsOf, inGroups } from "./membership";
import { findById, type Plan } from "./records";

/** A replaced attempt fills no group, and goes where its retake does. */
const counting = (plan: Plan) => plan.courses.filter((course) => !course.isReplaced);

export const pickableForGroup = (plan: Plan, id: string) =>
  counting(plan).filter((course) => !groupsOf(course).includes(id));

export const pickableForSemester = (plan: Plan) =>
  plan.courses.filter((course) => course.semesterId === null);

/** Tells of any group whether it has something to pick, after one pass over the plan. */
export function canPickForGroup(plan: Plan) {
  const courses = counting(plan);
  const held = new Map<string, number>();
  for (const id of courses.flatMap(groupsOf)) held.set(id, (held.get(id) ?? 0) + 1);
  return (id: string | null) => id !== null && (held.get(id) ?? 0) < courses.length;
}

export const canPickForSemester = (plan: Plan) => pickableForSemester(plan).length > 0;

const picked = (plan: Plan, ids: ReadonlySet<string>) =>
  plan.courses.filter(({ id }) => ids.has(id));

/** An Ungrouped course moves to the end of the group, and another group's course is shared. */
export const addToGroup =
  (groupId: string, ids: ReadonlySet<string>): Edit =>
  (plan, { now }) => {
    if (!findById(plan.groups, groupId)) return GONE;
    const end = nextSortIndex(plan.courses);
    const added = picked(plan, ids).map((course, at) => {
      const sortIndex = course.groupId
        ? course.sortIndex
        : Math.min(end + at, Number.MAX_SAFE_INTEGER);
      return revise(course, { ...inGroups([...groupsOf(course), groupId]), sortIndex }, now);
    });
    return withCourses(plan, added);
  };

export const takeOutOfGroup = (id: string, groupId: string) =>
  changeCourse(id, (course) => inGroups(groupsOf(course).filter((own) => own !== groupId)));

export const addToSemester =
  (semesterId: string, ids: ReadonlySet<string>): Edit =>
  (plan, { now }) =>
    findById(plan.semesters, semesterId)
      ? withCourses(
          plan,
          picked(plan, ids).map((course) => revise(course, { semesterId }, now)),
        )
      : GONE;
