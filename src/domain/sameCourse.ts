import { changeCourse } from "./edits/courses";
import { gradeOf, gradeTable } from "./grades";
import { groupsOf, inGroups } from "./membership";
import { STATUSES, type CourseDraft, type Plan } from "./records";
import { codeKey, isPoor } from "./retakes/attempts";
import { courseFields } from "./validation/fields";

const agree = (a: string | null, b: string | null) => a === null || b === null || a === b;

const bothNotes = (stored: CourseDraft, typed: CourseDraft) =>
  [...new Set([stored.notes, typed.notes])].filter(Boolean).join("\n") || null;

/** The stored course that a new one may only be listing again, under another group. */
export function findSameCourse({ courses, scale }: Plan, typed: CourseDraft) {
  const code = codeKey(typed.code);
  if (!code) return undefined;
  const grades = gradeTable(scale);
  const isWeakPassForAnotherGroup = (stored: CourseDraft) =>
    gradeOf(stored, grades)?.standing === "low" &&
    groupsOf(typed).some((id) => !groupsOf(stored).includes(id));
  return courses.find(
    (stored) =>
      agree(stored.semesterId, typed.semesterId) &&
      agree(stored.grade, typed.grade) &&
      !stored.isReplaced &&
      (!isPoor(stored, grades) || isWeakPassForAnotherGroup(stored)) &&
      codeKey(stored.code) === code &&
      courseFields.notes.safeParse(bothNotes(stored, typed)).success,
  );
}

/** "It's the same course". Hours that were left as the form offered them change nothing. */
export const fillInCourse = (id: string, typed: CourseDraft, offeredHours: number) =>
  changeCourse(id, (stored) => ({
    ...inGroups([...groupsOf(stored), ...groupsOf(typed)]),
    semesterId: stored.semesterId ?? typed.semesterId,
    creditHours: (typed.creditHours === offeredHours ? stored : typed).creditHours,
    status: (STATUSES.indexOf(typed.status) > STATUSES.indexOf(stored.status) ? typed : stored)
      .status,
    grade: stored.grade ?? typed.grade,
    isTransfer: stored.isTransfer || typed.isTransfer,
    excludeFromGpa: stored.excludeFromGpa || typed.excludeFromGpa,
    isReplaced: typed.isReplaced,
    notes: bothNotes(stored, typed),
  }));
