import { dropInSemesters, stepSemester } from "../../domain/edits/drops";
import { semesterItems } from "../../domain/listItems";
import { optionTest } from "../../domain/membership";
import { canPickForSemester } from "../../domain/picking";
import { findById, type Plan, type Semester } from "../../domain/records";
import type { Listing } from "../../features/courseList/listing";
import { pickForSemester } from "../../features/picking/pickFromPlan";
import { semesterName } from "../../features/wording/wording";
import { t } from "../../translations";

function placeInWords(plan: Plan, courseId: string): string {
  const course = findById(plan.courses, courseId);
  const title = course?.title ?? "";
  if (course && optionTest(plan)(course)) return t("semesters.optionAgain", { title });
  const semester = semesterName(findById(plan.semesters, course?.semesterId));
  return t("semesters.courseMoved", { title, semester });
}

export const BY_SEMESTER: Listing<Semester> = {
  testID: "semester-list",
  field: "semesterId",
  itemsOf: semesterItems,
  nameOf: semesterName,
  drop: dropInSemesters,
  steps: { moveEarlier: (id) => stepSemester(id, -1), moveLater: (id) => stepSemester(id, 1) },
  placeInWords,
  canPick(plan) {
    const forAny = canPickForSemester(plan);
    return () => forAny;
  },
  pick: pickForSemester,
};
