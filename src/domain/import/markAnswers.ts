import { isReservedLetter, letterKey, PASS, WITHDRAWN } from "../grades";
import type { CourseDraft, ScaleEntryDraft } from "../records";
import { scaleEntryFields } from "../validation/fields";
import type { CourseList, ListedCourse } from "./reading/listedCourses";
import { meaningOfMark, type MarkMeaning } from "./reading/marks";

export type MarkAnswer = MarkMeaning | { kind: "newLetter"; points: number };

export interface Mark {
  /** Its `letterKey`. */
  printed: string;
  courses: number;
  answer: MarkAnswer;
  /** Every mark is asked about, but for the scale's own letters, P and W. */
  isAsked: boolean;
}

/** Each mark of the rows, with the student's answer or else the usual one. */
export function marksOf(
  courses: readonly ListedCourse[],
  letters: readonly string[],
  answers: ReadonlyMap<string, MarkAnswer>,
): Map<string, Mark> {
  function describe(printed: string): Mark {
    const usual = meaningOfMark(printed, letters);
    const isAsked = usual.kind !== "letter" && !isReservedLetter(printed);
    const given = isAsked ? answers.get(printed) : undefined;
    // A chosen letter can leave the scale again, when the school's is taken.
    const isStale = given && "letter" in given && given.letter && !letters.includes(given.letter);
    return { printed, courses: 0, isAsked, answer: given && !isStale ? given : usual };
  }

  const marks = new Map<string, Mark>();
  for (const { grade } of courses) {
    if (grade === null) continue;
    const printed = letterKey(grade);
    const mark = marks.get(printed) ?? describe(printed);
    mark.courses += 1;
    marks.set(printed, mark);
  }
  return marks;
}

export const canJoinScale = ({ printed }: Mark) =>
  scaleEntryFields.letter.safeParse(printed).success;

/** What the student gave a mark, or else what the list's printed points make it worth. */
export const likelyPoints = ({ printed, answer }: Mark, { letterPoints }: CourseList) =>
  answer.kind === "newLetter"
    ? answer.points
    : letterPoints.find(({ letter }) => letterKey(letter) === printed)?.points;

export const newLetters = (marks: readonly Mark[]): ScaleEntryDraft[] =>
  marks.flatMap(({ printed, answer }) =>
    answer.kind === "newLetter" ? [{ letter: printed, points: answer.points }] : [],
  );

/** What a mark makes of its course. */
export function markedFields({ printed, answer }: Mark): Partial<CourseDraft> {
  const completed = (grade: string | null) => ({ status: "completed", grade }) as const;
  switch (answer.kind) {
    case "letter":
      return completed(answer.letter);
    case "newLetter":
      return completed(printed);
    case "pass":
      return completed(PASS);
    case "transfer":
      return { ...completed(answer.letter), isTransfer: true };
    case "withdrawn":
      return { ...completed(WITHDRAWN), notes: printed === WITHDRAWN ? null : printed };
    case "inProgress":
      return { status: "in_progress" };
    case "leftOut":
    case "unknown":
      return {};
  }
}
