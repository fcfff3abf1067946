import { findById } from "../../domain/records";
import { semesterSections } from "../../domain/sections";
import { keyedList } from "../../features/courseList/keyedList";
import { listRows } from "../../features/courseList/listRows";
import { semesterSummary } from "../../features/wording/summaries";

export const semesterRows = keyedList((plan, statistics) =>
  listRows(plan, {
    sections: semesterSections(plan),
    headingOf: (semester) =>
      semesterSummary(semester, plan.preferences, statistics.semesters.get(semester?.id ?? null)),
    placeOf: (course) => findById(plan.groups, course.groupId)?.name,
  }),
);
