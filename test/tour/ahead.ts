import { alteredCase, caseText } from "../support/cases";
import { planOf } from "../support/plans";
import type { Student } from "../support/Student";
import type { Legs } from "./legs";

export const RETAKING = planOf({
  semesters: [{ year: 2025 }, { term: "spring", year: 2026 }],
  courses: [
    {
      title: "Calculus I",
      code: "MATH 101",
      creditHours: 4,
      semesterId: "s1",
      grade: "F",
      isReplaced: true,
    },
    { title: "College Writing", semesterId: "s1", grade: "A" },
    {
      title: "Calculus I",
      code: "MATH 101",
      creditHours: 4,
      semesterId: "s2",
      status: "in_progress",
    },
    { title: "Ethics", semesterId: "s2", status: "in_progress" },
  ],
  preferences: { goalGpa: 2.5 },
});

export const JUNIORS_TERM = {
  "Computer Networks": "A",
  "Programming Languages": "B+",
  "Electricity and Magnetism": "C",
  "American Government": "B",
  "Language and Mind": "B+",
};

export const openWhatIf = (student: Student) => student.page.getByTestId("open-what-if").tap();

export async function tryGrades(student: Student, letters: Record<string, string>) {
  for (const [title, letter] of Object.entries(letters)) {
    const row = student.button(new RegExp(`^Try a grade for ${title}`));
    await row.scrollIntoViewIfNeeded();
    await row.tap();
    await student.tap(letter);
  }
}

export const ahead: Legs = {
  async degree(student, stop) {
    await student.restore(caseText("junior-with-goal"));
    await student.reopen();
    await stop("me-goal");
    await student.tap(/^Your degree/);
    await stop("degree");
    await student.field("Hours your degree needs").fill("132");
    await stop("degree-own-hours");
    await student.field("Hours your degree needs").fill("601");
    await student.tap("Save");
    await stop("degree-error");
  },

  async "what if"(student, stop) {
    const goal = student.field("Your goal");
    await student.restore(caseText("junior"));
    await student.reopen();
    await openWhatIf(student);
    await stop("what-if-no-goal");
    for (const [name, typed] of Object.entries({
      safe: "3",
      error: "4.5",
      "out-of-reach": "3.75",
      goal: "3.5",
    })) {
      await goal.fill(typed);
      await goal.blur();
      await stop(`what-if-${name}`);
    }
    await tryGrades(student, JUNIORS_TERM);
    await stop("what-if-tried");
    await student.tap(/^Try a grade for Language and Mind/);
    await stop("what-if-sheet");
  },

  async "what if at the edges"(student, stop) {
    await student.restore(RETAKING);
    await openWhatIf(student);
    await tryGrades(student, { "Calculus I": "B" });
    await student.toggle("Replaces the old F").tap();
    await stop("what-if-retake");
    await student.tap("Back");
    await student.restore(caseText("nothing-graded"));
    await stop("me-no-grades");
    await openWhatIf(student);
    await student.tap("Raise the goal");
    await stop("what-if-no-grades");
    await student.tap("Back");
    await student.restore(
      alteredCase("exact-half", ({ courses, preferences }) => {
        Object.assign(courses[1], { title: "Ethics", status: "in_progress", grade: null });
        preferences.goalGpa = 3.84;
      }),
    );
    await openWhatIf(student);
    await tryGrades(student, { Ethics: "A-" });
    await stop("what-if-just-short");
  },
};
