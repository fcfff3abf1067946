import { dropInGroups, stepCourse } from "../../domain/edits/drops";
import { groupItems, headingKey } from "../../domain/listItems";
import { canPickForGroup } from "../../domain/picking";
import type { Group, Plan } from "../../domain/records";
import type { Listing } from "../../features/courseList/listing";
import { pickForGroup } from "../../features/picking/pickFromPlan";
import { groupName } from "../../features/wording/wording";
import { t } from "../../translations";

function placeInWords(plan: Plan, key: string): string {
  const rows = groupItems(plan).filter((item) => item.kind === "course");
  const moved = rows.find((row) => row.key === key);
  if (moved) {
    const neighbours = rows.filter(({ owner }) => owner === moved.owner);
    return t("plan.courseMoved", {
      title: moved.course.title,
      position: neighbours.indexOf(moved) + 1,
      total: neighbours.length,
      group: groupName(moved.owner),
    });
  }
  const at = plan.groups.findIndex(({ id }) => headingKey(id) === key);
  const name = groupName(plan.groups[at]);
  return t("plan.groupMoved", { name, position: at + 1, total: plan.groups.length });
}

export const BY_GROUP: Listing<Group> = {
  testID: "plan-list",
  field: "groupId",
  itemsOf: groupItems,
  nameOf: groupName,
  drop: dropInGroups,
  steps: { moveUp: (id) => stepCourse(id, -1), moveDown: (id) => stepCourse(id, 1) },
  placeInWords,
  canPick: canPickForGroup,
  pick: pickForGroup,
};
