import type { Course, Plan } from "../../domain/records";
import { groupSections } from "../../domain/sections";
import type { Statistics } from "../../domain/statistics/statistics";
import { keyedList } from "../shared/courses/keyedList";
import { listRows } from "../shared/courses/listRows";
import { groupHours } from "../shared/summaries";
import { groupName, semesterNameOf } from "../shared/wording";

export const isShown = (plan: Plan, course: Course) =>
  !plan.preferences.hideTaken || course.status !== "completed";

export const planRows = (plan: Plan, statistics: Statistics) =>
  listRows(plan, {
    sections: groupSections(plan),
    shows: (course) => isShown(plan, course),
    headingOf: (group) => ({
      group,
      name: groupName(group),
      ...groupHours(group?.requiredHours, statistics.groups.get(group?.id ?? null)),
    }),
    placeOf: (course) => semesterNameOf(course, plan.semesters),
  });

export const {
  rowsIn: planRowsIn,
  useKeys: usePlanKeys,
  useItem: usePlanItem,
} = keyedList(planRows);
