import { byCalendar } from "../order";
import { findById, type SemesterDraft } from "../records";
import { findSemester, semesterSortKey } from "../semesters";
import { withCourses } from "./courses";
import { checkRoom, GONE, inTurn, newStamp, revise, withSaved, type Edit } from "./edit";

export const saveSemester =
  (draft: SemesterDraft, id?: string): Edit =>
  (plan, context) => {
    const refusal = checkRoom(plan, "semesters", id);
    if (refusal) return refusal;
    const twin = findSemester(plan.semesters, draft);
    if (twin && twin.id !== id) return { refused: "repeatedSemester" };

    const fields = { ...draft, sortKey: semesterSortKey(draft) };
    const stored = findById(plan.semesters, id);
    const semester = stored
      ? revise(stored, fields, context.now)
      : { ...fields, ...newStamp(context) };
    return { ...plan, semesters: withSaved(plan.semesters, [semester], byCalendar) };
  };

/** An edit that needs a semester, which is added first where the plan lacks it. */
export const usingSemester =
  (draft: SemesterDraft, editFor: (semesterId: string) => Edit): Edit =>
  (plan, context) => {
    const stored = findSemester(plan.semesters, draft);
    const edit = stored
      ? editFor(stored.id)
      : inTurn(saveSemester(draft), usingSemester(draft, editFor));
    return edit(plan, context);
  };

export const deleteSemester =
  (id: string): Edit =>
  (plan, { now }) => {
    if (!findById(plan.semesters, id)) return GONE;
    const unassigned = plan.courses
      .filter((course) => course.semesterId === id)
      .map((course) => revise(course, { semesterId: null }, now));
    const semesters = plan.semesters.filter((semester) => semester.id !== id);
    return withCourses({ ...plan, semesters }, unassigned);
  };
