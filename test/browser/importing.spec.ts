import { caseText, EXPECTED } from "../support/cases";
import {
  copy,
  longTranscript,
  NEXT_TRANSCRIPT,
  review,
  ROUGH_LIST,
  TRANSCRIPT,
} from "../support/pastedTexts";
import { expect, test } from "./fixtures";

test("a pasted transcript gives the true GPA in at most 8 taps, and next term only the news", async ({
  student,
}) => {
  const shown = (id: string) => student.page.getByTestId(id);
  await copy(student, TRANSCRIPT);
  const taps = await student.countTaps(async () => {
    await student.tap("Import courses");
    await student.tap("Paste");
    await expect(student.field("Your courses")).toHaveValue(TRANSCRIPT);
    await student.tap("Review");
    await expect(shown("review-gpa")).toHaveText("3.48");
    await student.tap("Match 3.47");
    await expect(shown("review-verdict")).toContainText("Matches your transcript's 3.47");
    await student.tap("120");
    await student.tap("Import 10 courses");
    await expect(student.notice()).toContainText("Imported 10 courses");
    await expect(shown("stat-gpa")).toBeVisible();
  });
  expect(taps).toBeLessThanOrEqual(8);
  await student.reopen();
  const figures = { gpa: "3.47", completedHours: 23, plannedHours: 120, coursesInPlan: 10 };
  await student.expectFigures(figures);

  await student.goTo("Plan");
  await review(student, TRANSCRIPT);
  await expect(student.button("Nothing new to import")).toBeDisabled();
  await student.tap("Back");
  await copy(student, NEXT_TRANSCRIPT);
  await student.tap("Paste");
  await student.tap("Replace it");
  await student.tap("Review");
  await expect(shown("review-tally")).toHaveText("1 new · 3 updated · 7 already in your plan");
  await expect(shown("check-these")).toContainText("Grade changes from B to B+");
  await student.doubleTap(student.button("Import 4 courses"));
  await expect(student.notice()).toContainText("Imported 4 courses");
  await student.expectFigures({ gpa: "3.52", coursesInPlan: 11 });
  await student.tap("Undo");
  await student.expectFigures(figures);
});

test("the review's answers and corrections are what is saved, and nothing is lost unasked", async ({
  student,
}) => {
  const title = "<b>R&D</b> {{count}} $t(appName)";
  await student.tap("Import courses");
  await student.field("Your courses").fill(ROUGH_LIST);
  await student.tap("Back");
  await student.tap("Keep editing");
  await student.tap("Review");
  await student.tap("Import 4 courses");
  await expect(student.sheet("Leave out 2 courses?")).toBeVisible();
  await student.tap("Keep reviewing");
  await student.tap("Back");
  await expect(student.field("Your courses")).toHaveValue(ROUGH_LIST);
  await student.tap("Review");

  await student.tap("A+: Choose");
  await student.tap("Add A+ to the scale");
  await student.field("Points").fill("4,3");
  await student.tap("Add to the scale");
  await student.tap(/^Senior Thesis/);
  await student.field("Title").fill(title);
  await student.tap("Save");
  await expect(student.errors()).toContainText("Enter 0 to 12 hours");
  await student.field("Credit hours").fill("2");
  await student.choose("Grade", "C");
  await student.tap("Save");
  await student.tap("Calculus: Count once");
  await student.tap(/^Count once, and replace/);
  await student.page.getByRole("checkbox", { name: "Import First-Year Seminar" }).tap();
  await student.tap("Back");
  await student.tap("Keep editing");

  // (4.3 × 4 + 3 × 4 + 2 × 2 + 3.33 × 3) ÷ 13
  await expect(student.page.getByTestId("review-gpa")).toHaveText("3.32");
  await student.tap("Import 5 courses");
  await student.field("Degree hours").fill("90");
  await student.tap("Use these hours");
  await student.expectFigures({ gpa: "3.32", completedHours: 13, plannedHours: 90 });
  await student.goTo("Plan");
  await expect(student.row(title)).toBeVisible();
});

test("what is no list gets its cause, and a backup is offered to Restore", async ({ student }) => {
  async function expectCause(cause: string) {
    await expect(student.errors()).toContainText(cause);
    await student.tap("Close");
  }
  await student.tap("Import courses");
  await student.tap("Review");
  await expectCause("There is nothing to read");
  await copy(student, " ");
  await student.tap("Paste");
  await expectCause("There is no text to paste");
  for (const [contents, cause] of [
    ["Dear student, we are glad to have you with us.", "No courses were found"],
    ["%PDF-1.7", "This is a PDF: open it, select all, copy"],
    ["a".repeat(2 ** 20 + 1), "over 1 MB"],
    [longTranscript(5001), "more than 5000 courses"],
  ] as const) {
    await student.pickFile("Choose a file", contents);
    await expectCause(cause);
  }
  await expect(student.field("Your courses")).toBeEmpty();

  await student.pickFile("Choose a file", caseText("junior"));
  await student.tap("Open it in Restore");
  await student.tap("Replace all data");
  await student.expectFigures({ gpa: EXPECTED.junior?.gpa });
});

test("a review of 5,000 rows draws only those in view", async ({ student }) => {
  await review(student, longTranscript(5000));
  await student.page.getByRole("checkbox").first().tap();
  await expect(student.button("Import 4999 courses")).toBeVisible();
  expect(await student.page.getByTestId("review-course").count()).toBeLessThan(60);
});
