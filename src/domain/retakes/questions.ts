import type { GradeTable } from "../grades";
import type { Course } from "../records";

/** What only the student knows. A no leaves the attempts as the edit made them. */
export interface RetakeQuestion {
  /** Count the hours once? Replace the old grade? Count an excluded old grade again? */
  kind: "countOnce" | "replaceGrade" | "restoreGrade";
  /** The course's attempts, the earliest first. */
  attempts: readonly Course[];
  /** Those that a yes marks, excludes or brings back. */
  affected: readonly Course[];
}

export type Answerer = (question: RetakeQuestion) => boolean;

/** What each step in settling one course's attempts is given. */
export interface Settling {
  /** The attempts as they were before the edit. */
  before: readonly Course[];
  earlier: (attempt: Course) => Course | undefined;
  /** Whether the edit itself set a mark, which says all that a question would ask. */
  isMarkedByHand: boolean;
  grades: GradeTable;
  gradesBefore: GradeTable;
  answer: Answerer;
  now: number;
}
