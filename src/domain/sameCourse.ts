import { changeCourse } from "./edits/courses";
import { gradeTable } from "./grades";
import { groupsOf, inGroups } from "./membership";
import { NEW_COURSE } from "./newCourse";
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
  return courses.find(
    (stored) =>
      agree(stored.semesterId, typed.semesterId) &&
      agree(stored.grade, typed.grade) &&
      !stored.isReplaced &&
      !isPoor(stored, gradeTable(scale)) &&
      codeKey(stored.code) === code &&
      courseFields.notes.safeParse(bothNotes(stored, typed)).success,
  );
}

/** "It's the same course". What the form was left holding by default changes nothing. */
export const fillInCourse = (id: string, typed: CourseDraft) =>
  changeCourse(id, (stored) => ({
    ...inGroups([...groupsOf(stored), ...groupsOf(typed)]),
    semesterId: stored.semesterId ?? typed.semesterId,
    creditHours: (typed.creditHours === NEW_COURSE.creditHours ? stored : typed).creditHours,
    status: (STATUSES.indexOf(typed.status) > STATUSES.indexOf(stored.status) ? typed : stored)
      .status,
    grade: stored.grade ?? typed.grade,
    isTransfer: stored.isTransfer || typed.isTransfer,
    excludeFromGpa: stored.excludeFromGpa || typed.excludeFromGpa,
    isReplaced: typed.isReplaced,
    notes: bothNotes(stored, typed),
  }));
