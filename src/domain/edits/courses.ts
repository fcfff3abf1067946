import { gradeTable } from "../grades";
import { groupsOf, inGroups } from "../membership";
import { byPlace } from "../order";
import { findById, type Course, type CourseDraft, type Plan, type Status } from "../records";
import { checkRoom, GONE, newStamp, revise, withSaved, type Edit, type EditContext } from "./edit";
import { nextSortIndex } from "./placement";

export const withCourses = (plan: Plan, saved: readonly Course[]): Plan =>
  saved.length === 0 ? plan : { ...plan, courses: withSaved(plan.courses, saved, byPlace) };

export function withoutCourses(plan: Plan, deleted: readonly Course[]): Plan {
  const gone = new Set(deleted);
  return { ...plan, courses: plan.courses.filter((course) => !gone.has(course)) };
}

const isOnScale = (plan: Plan, { grade }: CourseDraft) =>
  grade === null || gradeTable(plan.scale).has(grade);

const clearedBy = (status: Status) => status !== "completed" && { grade: null, isReplaced: false };

const referencesHold = (plan: Plan, draft: CourseDraft) =>
  groupsOf(draft).every((id) => findById(plan.groups, id)) &&
  (draft.semesterId === null || !!findById(plan.semesters, draft.semesterId)) &&
  isOnScale(plan, draft);

function toCourse(plan: Plan, draft: CourseDraft, context: EditContext, id?: string): Course {
  const fields = {
    ...draft,
    ...inGroups(groupsOf(draft)),
    ...clearedBy(draft.status),
  };
  const stored = findById(plan.courses, id);
  const sortIndex =
    stored?.groupId === fields.groupId ? stored.sortIndex : nextSortIndex(plan.courses);
  return stored
    ? revise(stored, { ...fields, sortIndex }, context.now)
    : { ...fields, sortIndex, ...newStamp(context) };
}

export const saveCourse =
  (draft: CourseDraft, id?: string): Edit =>
  (plan, context) => {
    const refusal = checkRoom(plan, "courses", id);
    if (refusal) return refusal;
    if (!referencesHold(plan, draft)) return GONE;
    return withCourses(plan, [toCourse(plan, draft, context, id)]);
  };

export type Result = Pick<Course, "status" | "grade">;

export const changeCourse =
  (id: string, change: (course: Course) => Partial<CourseDraft>): Edit =>
  (plan, context) => {
    const course = findById(plan.courses, id);
    return course ? saveCourse({ ...course, ...change(course) }, id)(plan, context) : GONE;
  };

export const setResults =
  (results: ReadonlyMap<string, Result>): Edit =>
  (plan, { now }) => {
    const graded = plan.courses.flatMap((course) => {
      const result = results.get(course.id);
      return result ? [revise(course, { ...result, ...clearedBy(result.status) }, now)] : [];
    });
    const holds =
      graded.length === results.size && graded.every((course) => isOnScale(plan, course));
    return holds ? withCourses(plan, graded) : GONE;
  };

export const setResult = (id: string, result: Result) => setResults(new Map([[id, result]]));

export const markReplaced = (id: string) => changeCourse(id, () => ({ isReplaced: true }));

export const deleteCourse =
  (id: string): Edit =>
  (plan) => {
    const course = findById(plan.courses, id);
    return course ? withoutCourses(plan, [course]) : GONE;
  };
