import { inGroups } from "../membership";
import { findById } from "../records";
import { changeCourse, withCourses } from "./courses";
import { GONE, revise, type Edit } from "./edit";
import { placeAmong } from "./placement";

interface CoursePlace {
  groupId: string | null;
  /** The course to follow, or null for the top of the group. */
  afterId: string | null;
}

export const moveCourse =
  (id: string, { groupId, afterId }: CoursePlace): Edit =>
  (plan, { now }) => {
    const course = findById(plan.courses, id);
    if (!course || (groupId !== null && !findById(plan.groups, groupId))) return GONE;
    const members = plan.courses.filter((other) => other.groupId === groupId);
    const others = members.filter((other) => other !== course);
    const position = others.findIndex((other) => other.id === afterId) + 1;
    if (members[position] === course) return plan;
    return withCourses(
      plan,
      placeAmong(
        others,
        revise(course, inGroups(groupId === null ? [] : [groupId, ...course.alsoGroupIds]), now),
        position,
        now,
      ),
    );
  };

export const moveToSemester =
  (id: string, semesterId: string | null): Edit =>
  (plan, context) =>
    findById(plan.courses, id)?.semesterId === semesterId
      ? plan
      : changeCourse(id, () => ({ semesterId }))(plan, context);
