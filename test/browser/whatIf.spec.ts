import { alteredCase, caseText, EXPECTED } from "../support/cases";
import { planOf } from "../support/plans";
import type { Student } from "../support/Student";
import { JUNIORS_TERM, openWhatIf, RETAKING, tryGrades } from "../tour/ahead";
import { expect, test } from "./fixtures";

const partsOf = (student: Student) => ({
  gpa: student.page.getByTestId("what-if-gpa"),
  answers: student.page.getByTestId(/^goal-(this-term|all-hours)$/),
  goal: student.field("Your goal"),
  row: student.page.getByTestId("open-what-if"),
});

test("the junior's tried grades give 3.54, and change nothing that is real", async ({
  student,
}) => {
  const { gpa, answers, row } = partsOf(student);
  await student.restore(caseText("junior-with-goal"));
  await expect(row).toContainText("Average 2.86 in this term's 16 hours");
  await openWhatIf(student);
  await expect(student.text(/^about a/)).toHaveText(["about a B", "about a B+"]);

  await tryGrades(student, JUNIORS_TERM);
  await expect(gpa).toHaveText("3.54");
  await expect(student.text("Goal met · 3.64 now")).toBeVisible();
  await expect(answers).toHaveText(["2.86", "3.23"]);

  await student.doubleTap(student.button("Try one grade for all in Fall 2027"));
  await student.doubleTap(student.button("C"));
  await expect(student.sheet()).toHaveCount(0);
  await expect(gpa).toHaveText("3.36");
  await expect(gpa).toBeInViewport({ ratio: 1 });
  await student.tap("Clear the grades tried in Fall 2027");
  await tryGrades(student, { "Electricity and Magnetism": "Clear" });
  await expect(gpa).toHaveText("3.61");

  await student.tap("Back");
  await student.expectFigures(EXPECTED.junior);
  const { courses } = JSON.parse((await student.backUp()).text);
  expect(courses).toEqual(JSON.parse(caseText("junior-with-goal")).courses);
  await student.reopen();
  await student.expectFigures(EXPECTED.junior);
  await openWhatIf(student);
  await expect(gpa).toHaveText("3.64");
});

test("a goal is stepped, typed and removed, and a bad one leaves the last good one", async ({
  student,
}) => {
  const { answers, goal, row } = partsOf(student);
  await student.restore(caseText("junior"));
  await openWhatIf(student);
  for (let taps = 0; taps < 3; taps++) await student.button("Raise the goal").tap();
  await expect(goal).toHaveValue("3.75");
  await expect(answers).toHaveText(["3.70", "3.99"]);
  await expect(student.text("is the most that this term can reach")).toBeVisible();

  await student.tap("Remove goal");
  await expect(answers).toHaveCount(0);
  await student.tap("Undo");
  await expect(goal).toHaveValue("3.75");

  await goal.fill("3,0");
  await goal.blur();
  await expect(answers).toHaveText(["Safe", "1.70"]);
  for (const bad of ["0", "3.1234", "high"]) {
    await goal.fill(bad);
    await expect(student.errors()).toContainText("Enter a goal from 0.01 to 4.00");
  }
  await goal.clear();
  await goal.pressSequentially("4.5");
  await expect(student.errors()).toContainText("Your scale tops out at 4.00");
  await student.tap("Lower the goal");
  await expect(goal).toHaveValue("2.95");
  await student.reopen();
  await expect(row).toContainText("Keep your 2.95");
});

test("a goal works with no grades on a 10-point scale, and outlasts a change of scale", async ({
  student,
}) => {
  const { gpa, answers, goal, row } = partsOf(student);
  await student.restore(
    planOf({
      scale: [
        ["O", 10],
        ["A", 8],
        ["F", 0],
      ],
      courses: [{ title: "Optics", status: "in_progress" }],
      preferences: { gpaDecimals: 3 },
    }),
  );
  await openWhatIf(student);
  await expect(gpa).toHaveText("—");
  await goal.fill("9.5");
  await expect(answers).toHaveText(["9.500", "9.500"]);
  await expect(student.text("about an O")).toHaveCount(2);
  await tryGrades(student, { Optics: "O" });
  await expect(gpa).toHaveText("10.000");

  await student.tap("Back");
  await student.goTo("Settings");
  await student.tap(/^Reset to/);
  await student.tap("Reset scale");
  await student.goTo("Me");
  await expect(row).toContainText("Your scale tops out at 4.000");
  await openWhatIf(student);
  await expect(goal).toHaveValue("9.500");
  await expect(student.errors()).toContainText("Your scale tops out at 4.000");
});

test("an exact 3.835 shows 3.84, and is just short of that goal, tried or real", async ({
  student,
}) => {
  const { gpa, answers } = partsOf(student);
  await student.restore(
    planOf({
      courses: [{ grade: "A" }, { title: "Ethics", status: "in_progress" }],
      preferences: { goalGpa: 3.84 },
    }),
  );
  await openWhatIf(student);
  await tryGrades(student, { Ethics: "A-" });
  await expect(gpa).toHaveText("3.84");
  await expect(student.text("Just short: 3.835 · 4.00 now")).toBeVisible();

  await student.tap("Back");
  await student.restore(alteredCase("exact-half", (file) => (file.preferences.goalGpa = 3.84)));
  await openWhatIf(student);
  await expect(answers).toHaveText(["Just short", "Just short"]);
  await expect(student.text("at 3.835, with no hours left to grade")).toBeVisible();
  await expect(student.heading("No unfinished courses")).toBeVisible();
});

test("the tried GPA and both answers follow a retake's switch, as the real grade does", async ({
  student,
}) => {
  const { gpa, answers } = partsOf(student);
  await student.restore(RETAKING);
  await openWhatIf(student);
  await tryGrades(student, { "Calculus I": "B" });
  await expect(gpa).toHaveText("2.18");
  await expect(answers).toHaveText(["3.29", "3.29"]);
  await student.toggle("Replaces the old F").tap();
  await expect(gpa).toHaveText("3.43");
  await expect(answers).toHaveText(["1.86", "1.86"]);

  await student.tap("Back");
  await student.expectFigures({ gpa: "1.71" });
  await student.goTo("Plan");
  await student.tap("Grade Calculus I, now In progress");
  await student.tap("B");
  await student.tap(/^Replace the old grade/);
  await student.expectFigures({ gpa: "3.43" });
});
