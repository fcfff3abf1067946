import type { Course } from "../../domain/records";
import { groupSections } from "../../domain/sections";
import { keyedList } from "../shared/courses/keyedList";
import { listRows } from "../shared/courses/listRows";
import { groupHours } from "../shared/summaries";
import { groupName, semesterNameOf } from "../shared/wording";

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
