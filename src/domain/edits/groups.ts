import { groupsOf, inGroups } from "../membership";
import { byPlace } from "../order";
import { findById, type GroupDraft } from "../records";
import { withCourses, withoutCourses } from "./courses";
import { checkRoom, GONE, newStamp, revise, withSaved, type Edit } from "./edit";
import { nextSortIndex, placeAmong } from "./placement";

export const saveGroup =
  (draft: GroupDraft, id?: string): Edit =>
  (plan, context) => {
    const refusal = checkRoom(plan, "groups", id);
    if (refusal) return refusal;
    const stored = findById(plan.groups, id);
    const group = stored
      ? revise(stored, draft, context.now)
      : { ...draft, sortIndex: nextSortIndex(plan.groups), ...newStamp(context) };
    return { ...plan, groups: withSaved(plan.groups, [group], byPlace) };
  };

export type FateOfCourses = "delete" | "ungroup";

export const deleteGroup =
  (id: string, fate: FateOfCourses): Edit =>
  (plan, { now }) => {
    if (!findById(plan.groups, id)) return GONE;
    const rest = { ...plan, groups: plan.groups.filter((group) => group.id !== id) };
    const members = plan.courses
      .filter((course) => groupsOf(course).includes(id))
      .map((course) => revise(course, inGroups(groupsOf(course).filter((own) => own !== id)), now));
    const released = withCourses(rest, members);
    // A course that has another group is never deleted with this one.
    const groupless = members.filter((course) => course.groupId === null);
    return fate === "delete" ? withoutCourses(released, groupless) : released;
  };

export const moveGroup =
  (id: string, position: number): Edit =>
  (plan, { now }) => {
    const group = findById(plan.groups, id);
    if (!group) return GONE;
    if (plan.groups[position] === group) return plan;
    const others = plan.groups.filter((other) => other !== group);
    const placed = placeAmong(others, group, position, now);
    return { ...plan, groups: withSaved(plan.groups, placed, byPlace) };
  };
