import type { ScaleEntryDraft } from "./records";

export const PASS = "P";
export const WITHDRAWN = "W";

export const tidyLetter = (typed: string) => typed.trim().replace(/[\u2010-\u2015\u2212]/g, "-");

/** Two letters are the same letter when their keys are equal. */
export const letterKey = (letter: string) => tidyLetter(letter).toUpperCase();

export const isReservedLetter = (letter: string) => [PASS, WITHDRAWN].includes(letterKey(letter));

const isFailing = ({ letter, points }: ScaleEntryDraft) =>
  points === 0 || letterKey(letter) === "F";

export const toThousandths = (points: number) => Math.round(points * 1000);

export type Standing = "high" | "middle" | "low" | "noCredit";

export interface Grade {
  letter: string;
  /** Null for P and W, which stay out of every GPA. */
  thousandths: number | null;
  standing: Standing;
}

export type GradeTable = ReadonlyMap<string, Grade>;

function standingOf(entry: ScaleEntryDraft, topThousandths: number): Standing {
  if (isFailing(entry)) return "noCredit";
  const share = toThousandths(entry.points) * 100;
  if (share >= 84 * topThousandths) return "high";
  return share >= 60 * topThousandths ? "middle" : "low";
}

const tables = new WeakMap<readonly ScaleEntryDraft[], GradeTable>();

/** Every grade that a course can hold, by letter: the scale in its order, then P and W. */
export function gradeTable(scale: readonly ScaleEntryDraft[]): GradeTable {
  const known = tables.get(scale);
  if (known) return known;

  const top = Math.max(...scale.map((entry) => toThousandths(entry.points)));
  const grades: Grade[] = [
    ...scale.map((entry) => ({
      letter: entry.letter,
      thousandths: toThousandths(entry.points),
      standing: standingOf(entry, top),
    })),
    { letter: PASS, thousandths: null, standing: "low" },
    { letter: WITHDRAWN, thousandths: null, standing: "noCredit" },
  ];
  const table = new Map(grades.map((grade) => [grade.letter, grade]));
  tables.set(scale, table);
  return table;
}

export const gradeOf = (course: { grade: string | null }, grades: GradeTable) =>
  course.grade === null ? undefined : grades.get(course.grade);

/** Looks up how a scale spells a grade that was written in any case. */
export function gradeSpeller(scale: readonly ScaleEntryDraft[]) {
  const spellings = new Map([...gradeTable(scale).keys()].map((own) => [letterKey(own), own]));
  return (grade: string) => spellings.get(letterKey(grade));
}
