import * as z from "zod/mini";
import { STATUSES, TERMS } from "../records";
import { courseFields, semesterFields, type BrokenRule } from "../validation/fields";
import { courseForm, typed } from "../validation/forms";
import type { ListedCourse } from "./reading/listedCourses";

const { title, code, creditHours } = courseForm.shape;

/** A row as the student corrects it. Its grade is still a mark, which may wait for an answer. */
export const correctionForm = z
  .object({
    title,
    code,
    creditHours,
    term: z.nullable(z.enum(TERMS)),
    year: typed(z.nullable(semesterFields.year)),
    status: z.enum(STATUSES),
    grade: z.nullable(z.string()),
    isTransfer: courseFields.isTransfer,
    isExcluded: courseFields.excludeFromGpa,
  })
  .check(
    z.refine(({ term, year }) => term === null || year !== null, {
      error: "year" satisfies BrokenRule,
      path: ["year"],
    }),
  );

export type Correction = z.output<typeof correctionForm>;

/** The student has seen the whole row, so nothing in it is in doubt any more. */
export const corrected = (listed: ListedCourse, correction: Correction): ListedCourse => ({
  ...listed,
  ...correction,
  hours: correction.creditHours,
  ordinal: correction.term === null ? listed.ordinal : null,
  doubts: [],
});

/** A line that wasn't read, as a row with nothing filled in. */
export const unreadCourse = (printed: string): ListedCourse => ({
  code: null,
  title: null,
  hours: null,
  grade: null,
  term: null,
  year: null,
  ordinal: null,
  label: null,
  status: "planned",
  groups: [],
  isTransfer: false,
  isExcluded: false,
  isOpenSlot: false,
  doubts: [],
  printed,
});
