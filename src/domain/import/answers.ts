import type { SchoolChoice } from "../presets";
import type { Correction } from "./corrections";
import type { MarkAnswer } from "./markAnswers";
import type { FirstTerm } from "./reading/placeTerms";
import type { Counting } from "./repeats";

/** All that the student has said in the review. What isn't here takes its usual answer. */
export interface Answers {
  /** By the mark's `letterKey`. */
  marks: ReadonlyMap<string, MarkAnswer>;
  /** By the row's place. The unread lines follow the list's courses. */
  checkedRows: ReadonlyMap<number, boolean>;
  corrections: Readonly<Record<number, Correction | undefined>>;
  /** By the name that the list gives. */
  checkedGroups: ReadonlyMap<string, boolean>;
  repeats: ReadonlyMap<string, Counting>;
  /** With "none", terms without years are left out. */
  firstTerm: FirstTerm | "none" | null;
  school: SchoolChoice | null;
  /** Null leaves the plan's own. Unanswered, they are the list's. */
  degreeHours?: number | null;
}

export const NO_ANSWERS: Answers = {
  marks: new Map(),
  checkedRows: new Map(),
  corrections: {},
  checkedGroups: new Map(),
  repeats: new Map(),
  firstTerm: null,
  school: null,
};
