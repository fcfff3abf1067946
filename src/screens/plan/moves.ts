import { moveCourse } from "../../domain/edits/moves";
import type { Edit } from "../../domain/edits/edit";
import { moveGroup } from "../../domain/edits/groups";
import type { Plan } from "../../domain/records";
import { groupSections } from "../../domain/sections";
import { t } from "../../translations";
import type { Rows } from "../../features/courseList/listRows";
import { groupName } from "../../features/wording/wording";
import { isShown } from "./planRows";

/** Ungrouped is not a group, so a group that is moved onto it becomes the last one. */
function groupPosition(plan: Plan, id: string | null): number {
  return id === null ? plan.groups.length - 1 : plan.groups.findIndex((group) => group.id === id);
}

/** The edit for dragging the item at `from` until it stands at `to`. */
export function dropEdit({ itemAt }: Rows, from: number, to: number): Edit | undefined {
  if (from === to) return undefined;
  const otherAt = (index: number) => itemAt(index < from ? index : index + 1);
  const [above, moved, below] = [otherAt(to - 1), itemAt(from), otherAt(to)];

  if (moved?.kind === "course") {
    // Above the first heading is the top of that group. Below "+ course" is the end of its group.
    const groupId = (above ?? below)?.sectionId ?? null;
    const leader = above?.kind === "add" ? otherAt(to - 2) : above;
    const afterId = leader?.kind === "course" ? leader.course.id : null;
    return moveCourse(moved.course.id, { groupId, afterId });
  }

  // A group takes the place of the last group that its heading was carried into.
  const passed = to > from ? above : below;
  const id = moved?.sectionId;
  if (!id || !passed) return undefined;
  return (plan, context) => moveGroup(id, groupPosition(plan, passed.sectionId))(plan, context);
}

export const stepGroup =
  (id: string, step: 1 | -1): Edit =>
  (plan, context) => {
    const position = groupPosition(plan, id) + step;
    return plan.groups[position] ? moveGroup(id, position)(plan, context) : plan;
  };

function locate(plan: Plan, id: string) {
  const sections = groupSections(plan);
  const sectionAt = sections.findIndex(({ courses }) => courses.some((course) => course.id === id));
  const shown =
    sections[sectionAt]?.courses.filter((course) => isShown(plan.preferences.hideTaken, course)) ??
    [];
  return { sections, sectionAt, shown, at: shown.findIndex((course) => course.id === id) };
}

/** One place up or down among the courses in view, and on into the next group at either end. */
export const stepCourse =
  (id: string, step: 1 | -1): Edit =>
  (plan, context) => {
    const { sections, sectionAt, shown, at } = locate(plan, id);
    const staysInGroup = shown[at + step] !== undefined;
    const section = sections[staysInGroup ? sectionAt : sectionAt + step];
    if (!section) return plan;
    const inNextGroup = step < 0 ? section.courses.at(-1) : undefined;
    const leader = staysInGroup ? shown[step < 0 ? at - 2 : at + 1] : inNextGroup;
    const place = { groupId: section.owner?.id ?? null, afterId: leader?.id ?? null };
    return moveCourse(id, place)(plan, context);
  };

export function coursePlaceInWords(plan: Plan, id: string): string {
  const { sections, sectionAt, shown, at } = locate(plan, id);
  const group = groupName(sections[sectionAt]?.owner);
  return t("plan.courseMoved", {
    title: shown[at]?.title ?? "",
    position: at + 1,
    total: shown.length,
    group,
  });
}

export function groupPlaceInWords(plan: Plan, id: string): string {
  const at = groupPosition(plan, id);
  return t("plan.groupMoved", {
    name: plan.groups[at]?.name ?? "",
    position: at + 1,
    total: plan.groups.length,
  });
}
