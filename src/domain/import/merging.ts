import { groupsOf, inGroups } from "../membership";
import { STATUSES, type Course, type CourseDraft, type Semester } from "../records";
import { courseFields } from "../validation/fields";

type Semesters = ReadonlyMap<string | null, Semester>;

const isBehind = (row: CourseDraft, stored: Course) =>
  STATUSES.indexOf(row.status) < STATUSES.indexOf(stored.status);

function mergedSemester(stored: Course, row: CourseDraft, semesters: Semesters): string | null {
  const [ahead, behind] = isBehind(row, stored) ? [stored, row] : [row, stored];
  // Transfer credit wasn't earned in the term that a plan had in mind for it.
  if (ahead.isTransfer && ahead.status !== "planned" && behind.status === "planned") {
    return ahead.semesterId;
  }
  // "Summer 2025" says nothing new about a course in its second session.
  const [newer, older] = [semesters.get(ahead.semesterId), semesters.get(behind.semesterId)];
  const isVaguer = ahead === row && newer?.label === null && newer.sortKey === older?.sortKey;
  return !newer || isVaguer ? behind.semesterId : ahead.semesterId;
}

/** A printed mark joins the student's own notes, where there is room. */
function withNote(notes: string | null, note: string | null): string | null {
  const joined = [notes, note].filter(Boolean).join("\n");
  return courseFields.notes.safeParse(joined).data ?? notes;
}

/** What a row changes in its stored course. It never clears a grade or moves a status back. */
export function mergedFields(stored: Course, row: CourseDraft, semesters: Semesters) {
  const grade = row.grade ?? stored.grade;
  // Whether transfer credit stays excluded is the student's choice.
  const excludes = row.excludeFromGpa && !(row.isTransfer && stored.isTransfer);
  return {
    ...inGroups([...groupsOf(stored), ...groupsOf(row)]),
    ...(!isBehind(row, stored) && { status: row.status, creditHours: row.creditHours }),
    code: stored.code ?? row.code,
    semesterId: mergedSemester(stored, row, semesters),
    grade,
    notes: grade === stored.grade ? stored.notes : withNote(stored.notes, row.notes),
    isTransfer: stored.isTransfer || row.isTransfer,
    excludeFromGpa: stored.excludeFromGpa || excludes,
  } satisfies Partial<CourseDraft>;
}
