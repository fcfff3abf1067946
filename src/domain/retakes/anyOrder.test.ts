import * as fc from "fast-check";
import { courseDraft, planOf } from "../../../test/support/plans";
import { retakeStudent, type Answers } from "../../../test/support/retakeStudent";
import { changeCourse, saveCourse } from "../edits/courses";
import type { CourseDraft } from "../records";

const START = planOf({
  groups: [{ requiredHours: 7 }],
  semesters: [{}, {}, { year: 2025, label: "Session II" }, { year: 2025, label: "Session I" }],
  courses: [{ code: "ENG 101", grade: "A", groupId: "g1" }],
});

type Fact = [attempt: number, fields: Partial<CourseDraft>];

const anyAttempt = fc.record({
  code: fc.constantFrom("MATH 101", "math-101"),
  creditHours: fc.constantFrom(4, 4, 3),
  groupId: fc.constantFrom("g1", null),
  semesterId: fc.constantFrom("s1", "s2", "s3", "s4", null),
  grade: fc.constantFrom("A", "B", "D", "F", "F", "W", "P", null),
});

/** Nothing can be marked, or asked, while an attempt that a graded one follows still lacks its grade. */
function endsInTurn(attempts: Partial<CourseDraft>[]): boolean {
  const placeOf = ({ semesterId }: Partial<CourseDraft>) =>
    START.semesters.findIndex(({ id }) => id === semesterId);
  const unfinished = attempts.filter(({ grade, semesterId }) => !grade && semesterId);
  return !unfinished.some((one) =>
    attempts.some((other) => other.grade && placeOf(other) > placeOf(one)),
  );
}

/** Attempts, and their entering, placing and grading in any order. */
const anyHistory = fc
  .array(anyAttempt, { minLength: 2, maxLength: 4 })
  .filter(endsInTurn)
  .chain((attempts) => {
    const facts = attempts.flatMap(({ semesterId, grade }, at): Fact[] => [
      [at, {}],
      [at, { semesterId }],
      [at, { grade, status: grade ? "completed" : "in_progress" }],
    ]);
    const order = fc.shuffledSubarray(facts, { minLength: facts.length });
    return fc.tuple(fc.constant(attempts), order);
  });

function figuresAfter(attempts: Partial<CourseDraft>[], facts: Fact[], answers: Answers) {
  const student = retakeStudent(START, answers);
  const ids: string[] = [];
  for (const [at, fields] of facts) {
    const { code, creditHours, groupId } = attempts[at];
    student.does(
      ids[at]
        ? changeCourse(ids[at], () => fields)
        : saveCourse(courseDraft({ code, creditHours, groupId, ...fields })),
    );
    ids[at] ??= student.newest().id;
  }
  return student.figures();
}

test("attempts that are entered, placed and graded in any order end on the same figures", () => {
  const anyAnswers = fc.record({
    countOnce: fc.boolean(),
    replaceGrade: fc.boolean(),
    restoreGrade: fc.boolean(),
  });
  fc.assert(
    fc.property(anyHistory, anyAnswers, ([attempts, order], answers) => {
      const eachWhole = attempts.map(({ semesterId, grade }, at): Fact => [
        at,
        { semesterId, grade, status: grade ? "completed" : "in_progress" },
      ]);
      expect(figuresAfter(attempts, order, answers)).toEqual(
        figuresAfter(attempts, eachWhole, answers),
      );
    }),
    { numRuns: 15 * fc.readConfigureGlobal().numRuns! },
  );
});
