import { findById } from "../../domain/records";
import { semesterSections } from "../../domain/sections";
import { keyedList } from "../shared/courses/keyedList";
import { listRows } from "../shared/courses/listRows";
import { semesterSummary } from "../shared/summaries";

export const semesterRows = keyedList((plan, statistics) =>
  listRows(plan, {
    sections: semesterSections(plan),
    headingOf: (semester) =>
      semesterSummary(semester, statistics.semesters.get(semester?.id ?? null)),
    placeOf: (course) => findById(plan.groups, course.groupId)?.name,
  }),
);
