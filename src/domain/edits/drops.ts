import { groupItems, sectionIdOf, type ListItem } from "../listItems";
import { findById, type Plan } from "../records";
import type { Edit } from "./edit";
import { moveGroup } from "./groups";
import { moveCourse, moveToSemester } from "./moves";

// The edits that a drag makes, and the steps that stand in for one.

/** The edit for dragging the item at `from` until it stands at `to`. */
export type Drop = (items: readonly ListItem[], from: number, to: number) => Edit;

type Step = 1 | -1;

const stay: Edit = (plan) => plan;

const isOwnCourse = (item?: ListItem) => item?.kind === "course" && !item.shared;

/** What a dropped course lands under. Above the first heading is the top of that section. */
const itemsAbove = (items: readonly ListItem[], from: number, to: number) =>
  items.filter((_, at) => at !== from).slice(0, Math.max(to, 1));

/** Ungrouped is not a group, so a group that is moved onto it becomes the last one. */
const groupPosition = (plan: Plan, id: string | null) =>
  id === null ? plan.groups.length - 1 : plan.groups.findIndex((group) => group.id === id);

export const dropInGroups: Drop = (items, from, to) => {
  const moved = items[from];
  if (moved?.kind === "course") {
    // Among shared courses, or below "+ course", is the end of the group's own.
    const leader = itemsAbove(items, from, to).findLast(
      (item) => item.kind === "heading" || isOwnCourse(item),
    );
    const afterId = leader?.kind === "course" ? leader.course.id : null;
    return moveCourse(moved.course.id, { groupId: sectionIdOf(leader), afterId });
  }

  // A group takes the place of the last group that its heading was carried into.
  const id = sectionIdOf(moved);
  if (id === null) return stay;
  return (plan, context) =>
    moveGroup(id, groupPosition(plan, sectionIdOf(items[to])))(plan, context);
};

/** Within a semester, courses keep the plan's order. */
export const dropInSemesters: Drop = (items, from, to) => {
  const moved = items[from];
  if (moved?.kind !== "course") return stay;
  return moveToSemester(moved.course.id, sectionIdOf(itemsAbove(items, from, to).at(-1)));
};

export const stepGroup =
  (id: string, step: Step): Edit =>
  (plan, context) => {
    const position = groupPosition(plan, id) + step;
    return plan.groups[position] ? moveGroup(id, position)(plan, context) : plan;
  };

/** One place up or down among the courses in view, and on into the next group at either end. */
export const stepCourse =
  (id: string, step: Step): Edit =>
  (plan, context) => {
    const stops = groupItems(plan).filter((item) => item.kind === "heading" || isOwnCourse(item));
    const from = stops.findIndex((item) => item.key === id);
    const to = from + step;
    return to > 0 && stops[to] ? dropInGroups(stops, from, to)(plan, context) : plan;
  };

/** To the semester before or after. Unassigned follows the last. */
export const stepSemester =
  (id: string, step: Step): Edit =>
  (plan, context) => {
    const ids = [...plan.semesters.map((semester) => semester.id), null];
    const next = ids[ids.indexOf(findById(plan.courses, id)?.semesterId ?? null) + step];
    return next === undefined ? plan : moveToSemester(id, next)(plan, context);
  };
