import { gradeTable } from "../grades";
import { byPlace } from "../order";
import { findById, type Course, type CourseDraft, type Plan } from "../records";
import { attemptsLeftWithoutRetake, earlierAttempts } from "../retakes";
import {
  checkRoom,
  GONE,
  newStamp,
  PREVIEW_CONTEXT,
  revise,
  withSaved,
  type Edit,
  type EditContext,
} from "./edit";
import { nextSortIndex, placeAmong } from "./placement";

export const withCourses = (plan: Plan, saved: readonly Course[]): Plan =>
  saved.length === 0 ? plan : { ...plan, courses: withSaved(plan.courses, saved, byPlace) };

export function withoutCourses(plan: Plan, deleted: readonly Course[], now: number): Plan {
  const gone = new Set(deleted);
  const rest = { ...plan, courses: plan.courses.filter((course) => !gone.has(course)) };
  const owedAgain = attemptsLeftWithoutRetake(rest, deleted);
  return withCourses(
    rest,
    owedAgain.map((course) => revise(course, { isReplaced: false }, now)),
  );
}

const hasGroup = (plan: Plan, id: string | null) => id === null || !!findById(plan.groups, id);

const referencesHold = (plan: Plan, { groupId, semesterId, grade }: CourseDraft) =>
  hasGroup(plan, groupId) &&
  (semesterId === null || !!findById(plan.semesters, semesterId)) &&
  (grade === null || gradeTable(plan.scale).has(grade));

function toCourse(plan: Plan, draft: CourseDraft, context: EditContext, id?: string): Course {
  const fields =
    draft.status === "completed" ? draft : { ...draft, grade: null, isReplaced: false };
  const stored = findById(plan.courses, id);
  const sortIndex =
    stored?.groupId === fields.groupId ? stored.sortIndex : nextSortIndex(plan.courses);
  return stored
    ? revise(stored, { ...fields, sortIndex }, context.now)
    : { ...fields, sortIndex, ...newStamp(context) };
}

/** The attempts that saving with `countOnce` would mark. Where there are any, ask the student. */
export const findEarlierAttempts = (plan: Plan, draft: CourseDraft, id?: string) =>
  earlierAttempts(plan, toCourse(plan, draft, PREVIEW_CONTEXT, id));

export const saveCourse =
  (draft: CourseDraft, id?: string, countOnce = false): Edit =>
  (plan, context) => {
    const refusal = checkRoom(plan, "courses", id);
    if (refusal) return refusal;
    if (!referencesHold(plan, draft)) return GONE;

    const course = toCourse(plan, draft, context, id);
    const marked = (countOnce ? findEarlierAttempts(plan, draft, id) : []).map((attempt) =>
      revise(plan.courses.includes(attempt) ? attempt : course, { isReplaced: true }, context.now),
    );
    return withCourses(plan, [course, ...marked]);
  };

export type Result = Pick<Course, "status" | "grade">;

export const setResult =
  (id: string, result: Result): Edit =>
  (plan, context) => {
    const course = findById(plan.courses, id);
    return course ? saveCourse({ ...course, ...result }, id)(plan, context) : GONE;
  };

export const deleteCourse =
  (id: string): Edit =>
  (plan, { now }) => {
    const course = findById(plan.courses, id);
    return course ? withoutCourses(plan, [course], now) : GONE;
  };

interface CoursePlace {
  groupId: string | null;
  /** The course to follow, or null for the top of the group. */
  afterId: string | null;
}

export const moveCourse =
  (id: string, { groupId, afterId }: CoursePlace): Edit =>
  (plan, { now }) => {
    const course = findById(plan.courses, id);
    if (!course || !hasGroup(plan, groupId)) return GONE;
    const members = plan.courses.filter((other) => other.groupId === groupId);
    const others = members.filter((other) => other !== course);
    const position = others.findIndex((other) => other.id === afterId) + 1;
    if (members[position] === course) return plan;
    return withCourses(plan, placeAmong(others, revise(course, { groupId }, now), position, now));
  };
