/** In the order that terms run within a year. */
export const TERMS = ["winter", "spring", "summer", "fall", "other"] as const;
export type Term = (typeof TERMS)[number];

export const STATUSES = ["planned", "in_progress", "completed"] as const;
export type Status = (typeof STATUSES)[number];

export interface Stamped {
  id: string;
  createdAt: number;
  updatedAt: number;
}

/** A draft is the part of a record that a student fills in. */
export interface GroupDraft {
  name: string;
  requiredHours: number | null;
  /** "Choose from these". A menu needs required hours. */
  isMenu: boolean;
}

export interface Group extends GroupDraft, Stamped {
  sortIndex: number;
}

export interface SemesterDraft {
  term: Term;
  year: number;
  label: string | null;
}

export interface Semester extends SemesterDraft, Stamped {
  sortKey: number;
}

export interface CourseDraft {
  groupId: string | null;
  /** The other groups that it counts in. Empty where it has no group of its own. */
  alsoGroupIds: readonly string[];
  semesterId: string | null;
  code: string | null;
  title: string;
  creditHours: number;
  status: Status;
  /** A letter spelled exactly as the scale spells it, "P", "W" or null. */
  grade: string | null;
  excludeFromGpa: boolean;
  isTransfer: boolean;
  isReplaced: boolean;
  notes: string | null;
}

export interface Course extends CourseDraft, Stamped {
  sortIndex: number;
}

export interface ScaleEntryDraft {
  letter: string;
  points: number;
}

export interface ScaleEntry extends ScaleEntryDraft {
  id: string;
  /** The order of entry, which settles ties in points. */
  sortIndex: number;
}

/** How the student's school prints a GPA. */
export interface GpaDigits {
  gpaDecimals: 2 | 3;
  gpaRounding: "round" | "cut";
}

export interface Preferences extends GpaDigits {
  hideTaken: boolean;
  scaleVersion: number;
  lastBackupAt: number | null;
  degreeHours: number | null;
  goalGpa: number | null;
}

export interface Tables {
  groups: Group;
  semesters: Semester;
  courses: Course;
  scale: ScaleEntry;
}
export type TableName = keyof Tables;

/** Groups and semesters come before the courses that refer to them. */
export const TABLE_NAMES = ["groups", "semesters", "courses", "scale"] as const;

/** Immutable: an edit makes new objects only for what it changes. */
export type Plan = { readonly [Name in TableName]: readonly Tables[Name][] } & {
  readonly preferences: Preferences;
};

export function findById<T extends { id: string }>(
  records: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return id == null ? undefined : records.find((record) => record.id === id);
}
