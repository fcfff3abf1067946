import type { ScaleEntryDraft, Status, Term } from "../../records";

/** Why a row needs a look. */
export type Doubt =
  /** None are printed, or only a range. */
  | "noHours"
  /** Over the limit, or not in halves. They are kept as printed. */
  | "hoursOutsideLimits"
  /** More than one of the row's numbers could be its hours. */
  | "unsureHours"
  /** More than one thing could be its grade, or the grade could be the end of its title. */
  | "unsureGrade"
  /** A term is printed, in a form that wasn't understood. */
  | "unsureTerm"
  /** Its printed points aren't its hours times what its letter is worth in the other rows. */
  | "pointsDisagree"
  | "codeTooLong"
  | "titleTooLong";

export interface ListedTerm {
  term: Term | null;
  year: number | null;
  /**
   * Only where no year is printed, from 1: with a term, the year of study ("Second Year, Fall");
   * without one, the term's number ("Term 3"). `placeTerms` turns it into a term and year.
   */
  ordinal: number | null;
  /** The session within the term, such as "Session II". */
  label: string | null;
}

export interface ListedCourse extends ListedTerm {
  code: string | null;
  /** Null where none is printed. A row has a code, a title or both. */
  title: string | null;
  /** Those attempted. */
  hours: number | null;
  /** As printed. `meaningOfMark` says what it means. */
  grade: string | null;
  status: Status;
  isTransfer: boolean;
  /** Names of the list's groups. More than one makes a shared course. */
  groups: string[];
  /** A printed mark leaves it out of the GPA. */
  isExcluded: boolean;
  /** A place in a degree sheet that no course fills yet, such as "Free elective". */
  isOpenSlot: boolean;
  doubts: Doubt[];
  /** The text that it was read from, cut to a line or two, to show beside a doubt. */
  printed: string;
}

export interface ListedGroup {
  /** Within the limit for a group's name. */
  name: string;
  requiredHours: number | null;
}

export interface PrintedGpa {
  value: number;
  decimals: number;
}

export interface CourseList {
  courses: ListedCourse[];
  groups: ListedGroup[];
  degreeHours: number | null;
  /** The latest cumulative one. */
  printedGpa: PrintedGpa | null;
  /** What each letter is worth, going by the printed points. Highest first. */
  letterPoints: ScaleEntryDraft[];
  /** Lines that looked like courses and weren't read. */
  unread: string[];
}

export type ListRefusal =
  | "empty"
  | "noCourses"
  | "tooLarge"
  | "tooManyCourses"
  | "tooManyGroups"
  | "tooManySemesters"
  | "backup"
  | "pdf"
  | "workbook"
  | "picture"
  | "notUtf8";

export class UnreadableListError extends Error {
  readonly refusal: ListRefusal;

  constructor(refusal: ListRefusal) {
    super(`Unreadable list: ${refusal}`);
    this.refusal = refusal;
  }
}
