import { letterKey } from "../grades";
import type { CourseDraft, SemesterDraft } from "../records";
import { courseFields, semesterFields } from "../validation/fields";
import type { Answers } from "./answers";
import { corrected, unreadCourse } from "./corrections";
import { markedFields, marksOf, type Mark } from "./markAnswers";
import type { CourseList, Doubt, ListedCourse } from "./reading/listedCourses";
import { placeTerms } from "./reading/placeTerms";

/** A course that names its semester and groups, since the plan may not have them yet. */
export interface Arrival extends Omit<CourseDraft, "groupId" | "alsoGroupIds" | "semesterId"> {
  semester: SemesterDraft | null;
  groups: readonly string[];
}

export interface Row {
  /** Its place in the list, by which the answers know it. */
  at: number;
  /** As read, corrected and placed. */
  listed: ListedCourse;
  course: Arrival;
  /** Its printed grade, where no answer makes a result of that. */
  bareMark: string | null;
  /** What keeps it out of the import: a value to correct, or a question to answer. */
  waitsFor: Doubt | "mark" | "firstTerm" | null;
  isChecked: boolean;
}

/** The forms' own rules have the last word, so that the plan can always be backed up. */
function flawOf({ code, title, hours, term, year, label }: ListedCourse): Doubt | null {
  const breaks = (field: { safeParse(value: unknown): { success: boolean } }, value: unknown) =>
    value !== null && !field.safeParse(value).success;
  if (hours === null) return "noHours";
  if (breaks(courseFields.creditHours, hours)) return "hoursOutsideLimits";
  if (breaks(courseFields.code, code)) return "codeTooLong";
  if (breaks(courseFields.title, title)) return "titleTooLong";
  const isUnfit = breaks(semesterFields.year, year) || breaks(semesterFields.label, label);
  return term !== null && isUnfit ? "unsureTerm" : null;
}

function arrivalOf(listed: ListedCourse, mark: Mark | undefined): Arrival {
  const { code, title, hours, term, year, label, status, groups } = listed;
  const marked = mark && markedFields(mark);
  const isTransfer = marked?.isTransfer ?? listed.isTransfer;
  return {
    code,
    title: title ?? code ?? "",
    creditHours: hours ?? 0,
    status,
    grade: null,
    notes: null,
    ...marked,
    isTransfer,
    excludeFromGpa: listed.isExcluded || (isTransfer && !listed.isTransfer),
    isReplaced: false,
    semester: term === null || year === null ? null : { term, year, label },
    groups,
  };
}

/** The list's courses as corrected, and the unread lines that the student has filled in. */
export function listedCourses(list: CourseList, corrections: Answers["corrections"]) {
  return [...list.courses, ...list.unread.map(unreadCourse)].flatMap((listed, at) => {
    const correction = corrections[at];
    if (correction) return { ...corrected(listed, correction), at };
    // Transfer credit starts excluded, as in the course's form.
    const isExcluded = listed.isExcluded || listed.isTransfer;
    return at < list.courses.length ? { ...listed, isExcluded, at } : [];
  });
}

/** The list's rows with the student's answers, and the marks that they hold. */
export function rowsOf(list: CourseList, letters: readonly string[], answers: Answers) {
  const { corrections, firstTerm } = answers;
  const known = listedCourses(list, corrections);
  const placed = firstTerm && firstTerm !== "none" ? placeTerms(known, firstTerm) : known;
  const marks = marksOf(placed, letters, answers.marks);

  function questionFor(listed: ListedCourse, mark: Mark | undefined) {
    if (mark?.answer.kind === "unknown") return "mark";
    return listed.ordinal !== null && firstTerm === null ? "firstTerm" : null;
  }

  const rows = placed.map((listed): Row => {
    const mark = listed.grade === null ? undefined : marks.get(letterKey(listed.grade));
    // The degree's hours already hold the room that open slots stand for.
    const isSpare = listed.isOpenSlot && list.degreeHours !== null;
    const isLeftOut = mark?.answer.kind === "leftOut";
    const isChecked = answers.checkedRows.get(listed.at) ?? !(isSpare || isLeftOut);
    return {
      at: listed.at,
      listed,
      course: arrivalOf(listed, mark),
      bareMark: isLeftOut || mark?.answer.kind === "unknown" ? listed.grade : null,
      waitsFor: isLeftOut ? "mark" : (flawOf(listed) ?? questionFor(listed, mark)),
      isChecked,
    };
  });
  return { rows, marks: [...marks.values()] };
}

export const isReady = (row: Row) => row.isChecked && row.waitsFor === null;
