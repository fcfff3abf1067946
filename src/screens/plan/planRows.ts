import type { Course } from "../../domain/records";
import { groupSections } from "../../domain/sections";
import { keyedList } from "../../features/courseList/keyedList";
import { listRows } from "../../features/courseList/listRows";
import { groupHours } from "../../features/wording/summaries";
import { groupName, semesterNameOf } from "../../features/wording/wording";

export const isShown = (hidesTaken: boolean, course: Course) =>
  !hidesTaken || course.status !== "completed";

const planView = (hidesTaken: boolean) =>
  keyedList((plan, statistics) =>
    listRows(plan, {
      sections: groupSections(plan),
      shows: (course) => isShown(hidesTaken, course),
      headingOf: (group) => ({
        group,
        name: groupName(group),
        ...groupHours(group?.requiredHours, statistics.groups.get(group?.id ?? null)),
      }),
      placeOf: (course) => semesterNameOf(course, plan.semesters),
    }),
  );

const [WHOLE, UNTAKEN] = [planView(false), planView(true)];

export const planRows = (hidesTaken: boolean) => (hidesTaken ? UNTAKEN : WHOLE);

export type PlanRows = typeof WHOLE;
