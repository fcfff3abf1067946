import { gradeTable } from "../grades";
import { groupsOf, inGroups } from "../membership";
import { byPlace } from "../order";
import { findById, type Course, type CourseDraft, type Plan } from "../records";
import { attemptsLeftWithoutRetake, earlierAttempts } from "../retakes";
import { checkRoom, GONE, newStamp, revise, withSaved, type Edit, type EditContext } from "./edit";
import { nextSortIndex } from "./placement";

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

const referencesHold = (plan: Plan, draft: CourseDraft) =>
  groupsOf(draft).every((id) => findById(plan.groups, id)) &&
  (draft.semesterId === null || !!findById(plan.semesters, draft.semesterId)) &&
  (draft.grade === null || gradeTable(plan.scale).has(draft.grade));

function toCourse(plan: Plan, draft: CourseDraft, context: EditContext, id?: string): Course {
  const fields = {
    ...draft,
    ...inGroups(groupsOf(draft)),
    ...(draft.status !== "completed" && { grade: null, isReplaced: false }),
  };
  const stored = findById(plan.courses, id);
  const sortIndex =
    stored?.groupId === fields.groupId ? stored.sortIndex : nextSortIndex(plan.courses);
  return stored
    ? revise(stored, { ...fields, sortIndex }, context.now)
    : { ...fields, sortIndex, ...newStamp(context) };
}

/** The attempts that saving with `countOnce` would mark. Where there are any, ask the student. */
export const findEarlierAttempts = (plan: Plan, draft: CourseDraft, id?: string) =>
  earlierAttempts(
    plan,
    toCourse(plan, draft, { now: Number.MAX_SAFE_INTEGER, newId: () => "" }, id),
  );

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
