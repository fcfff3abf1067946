import { groupsOf, inGroups } from "../membership";
import { STATUSES, type Course, type CourseDraft, type Semester } from "../records";
import { courseFields } from "../validation/fields";

type Semesters = ReadonlyMap<string | null, Semester>;

/** "Summer 2025" says nothing new about a course in its second session. */
function isVaguer(row: Semester | undefined, stored: Semester | undefined): boolean {
  return !row || (row.label === null && row.sortKey === stored?.sortKey);
}

/** A printed mark joins the student's own notes, where there is room. */
function withNote(notes: string | null, note: string | null): string | null {
  const joined = [notes, note].filter(Boolean).join("\n");
  return courseFields.notes.safeParse(joined).data ?? notes;
}

/** What a row changes in its stored course. It never clears a grade or moves a status back. */
export function mergedFields(stored: Course, row: CourseDraft, semesters: Semesters) {
  const isBehind = STATUSES.indexOf(row.status) < STATUSES.indexOf(stored.status);
  const stays =
    isBehind || isVaguer(semesters.get(row.semesterId), semesters.get(stored.semesterId));
  const grade = row.grade ?? stored.grade;
  // Whether transfer credit stays excluded is the student's choice.
  const excludes = row.excludeFromGpa && !(row.isTransfer && stored.isTransfer);
  return {
    ...inGroups([...groupsOf(stored), ...groupsOf(row)]),
    ...(!isBehind && { status: row.status, creditHours: row.creditHours }),
    code: stored.code ?? row.code,
    semesterId: stays ? (stored.semesterId ?? row.semesterId) : row.semesterId,
    grade,
    notes: grade === stored.grade ? stored.notes : withNote(stored.notes, row.notes),
    isTransfer: stored.isTransfer || row.isTransfer,
    excludeFromGpa: stored.excludeFromGpa || excludes,
  } satisfies Partial<CourseDraft>;
}
