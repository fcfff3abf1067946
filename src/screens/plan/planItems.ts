import type { Course, Group, Plan } from "../../domain/records";
import { groupSections } from "../../domain/sections";
import type { Statistics } from "../../domain/statistics/statistics";
import { keyedList } from "../shared/courses/keyedList";
import {
  sectionItems,
  sectionKey,
  type AddItem,
  type CourseItem,
} from "../shared/courses/listRows";
import { groupHours } from "../shared/summaries";
import { groupName, semesterName } from "../shared/wording";

interface GroupItem {
  kind: "group";
  key: string;
  sectionId: string | null;
  /** Null for Ungrouped. */
  group: Group | null;
  completedHours: number;
  goalHours: number;
}

export type PlanItem = GroupItem | CourseItem | AddItem;

export const isShown = (plan: Plan, course: Course) =>
  !plan.preferences.hideTaken || course.status !== "completed";

export function planItems(plan: Plan, statistics: Statistics): PlanItem[] {
  const semesters = new Map<string | null, string>(
    plan.semesters.map((semester) => [semester.id, semesterName(semester)]),
  );
  return groupSections(plan).flatMap(({ owner: group, courses }) => {
    const sectionId = group?.id ?? null;
    return [
      {
        kind: "group" as const,
        key: sectionKey("group", sectionId),
        sectionId,
        group,
        ...groupHours(group?.requiredHours, statistics.groups.get(sectionId)),
      },
      ...sectionItems(plan, {
        sectionId,
        name: groupName(group),
        shown: courses.filter((course) => isShown(plan, course)),
        total: courses.length,
        placeOf: (course) => semesters.get(course.semesterId),
      }),
    ];
  });
}

export const {
  itemsIn: planItemsIn,
  useKeys: usePlanKeys,
  useItem: usePlanItem,
} = keyedList(planItems);
