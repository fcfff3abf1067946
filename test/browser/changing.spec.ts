import { Finger, middleOf } from "../support/Finger";
import { failNextWrite } from "../support/mishaps";
import { planOf } from "../support/plans";
import { expect, test } from "./fixtures";

const ROWS = ["Core", "Writing", "Ethics", "Logic", "Major"];

test.beforeEach(({ student }) =>
  student.restore(
    planOf({
      groups: [{ name: "Core" }, { name: "Major" }],
      semesters: [{}],
      courses: [
        { title: "Writing", groupId: "g1", semesterId: "s1", grade: "B" },
        { title: "Ethics", groupId: "g1", semesterId: "s1", status: "in_progress" },
        { title: "Logic", groupId: "g1" },
      ],
    }),
    "Plan",
  ),
);

test("two taps grade a course, every tab follows, and Undo takes it back", async ({ student }) => {
  await student.goTo("Semesters");
  await expect(student.row("Fall 2024")).toContainText("3.00");
  await student.goTo("Plan");
  await student.tapChip("Ethics");
  await student.tap("A");
  await student.goTo("Semesters");
  await expect(student.row("Fall 2024")).toContainText("3.50");
  await student.expectFigures({ gpa: "3.50", completedHours: 6 });
  await student.tap("Undo");
  await student.expectFigures({ gpa: "3.00", completedHours: 3 });
});

test("a grade that finds the disk full is not kept, and a second try is", async ({ student }) => {
  const grade = (letter: string) => student.tapChip("Writing").then(() => student.tap(letter));
  // After a first change, a grade is a single statement.
  await grade("C");
  await expect(student.notice()).toContainText("Writing graded C");
  await failNextWrite(student.page);
  await grade("A");
  await expect(student.sheet()).toContainText("storage is full");
  await student.tap("Close");
  await student.expectFigures({ gpa: "2.00" });
  await student.goTo("Plan");
  await grade("A-");
  await student.expectFigures({ gpa: "3.67" });
  await student.reopen();
  await student.expectFigures({ gpa: "3.67" });
});

test("what changes with taken courses hidden or shown is there when the switch turns", async ({
  student,
}) => {
  const turn = () => student.toggle("Hide taken courses").tap();
  await turn();
  await student.expectRows(["Core", "Ethics", "Logic", "Major"]);
  await student.tapChip("Ethics");
  await student.tap("A");
  await student.expectRows(["Core", "Logic", "Major"]);
  await turn();
  await expect(student.button("Grade Ethics, now A")).toBeVisible();
  await expect(student.row("Core")).toContainText("6 / 9 hours");
  await student.tapChip("Logic");
  await student.tap("B");
  await turn();
  await student.expectRows(["Core", "Major"]);
  await expect(student.row("Core")).toContainText("9 / 9 hours");
});

test("a swipe deletes a course, and Undo puts it back in its place", async ({ student }) => {
  await student.swipe("Ethics");
  await student.tap("Delete");
  await student.tap("Delete course");
  await student.expectRows(["Core", "Writing", "Logic", "Major"]);
  await student.tap("Undo");
  await student.expectRows(ROWS);
  await student.reopen();
  await student.goTo("Plan");
  await student.expectRows(ROWS);
});

test("a swipe edits a course or a group", async ({ student }) => {
  for (const [name, field] of [
    ["Logic", "Title"],
    ["Core", "Name"],
  ]) {
    await student.swipe(name);
    await student.tap("Edit");
    await expect(student.field(field)).toHaveValue(name);
    await student.tap("Back");
  }
});

for (const tab of ["Plan", "Semesters"]) {
  test(`in ${tab}, only the row under the finger swipes, and one stays open at most`, async ({
    student,
  }) => {
    const left = async (name: string) => (await student.row(name).boundingBox())?.x;
    const expectLefts = (...lefts: number[]) =>
      expect.poll(() => Promise.all(["Ethics", "Logic"].map(left))).toEqual(lefts);
    const [shut, open] = [16, 16 - 144];
    const finger = await Finger.on(student.page);
    await student.goTo(tab);

    await finger.down(await middleOf(student.row("Ethics")));
    await finger.moveBy(-120, 0);
    await expect.poll(() => left("Ethics")).toBeLessThan(shut - 90);
    expect(await left("Ethics")).toBeGreaterThanOrEqual(shut - 120);
    await finger.up();
    await expectLefts(open, shut);
    await student.swipe("Logic");
    await expectLefts(shut, open);
    await student.swipe("Logic", 150);
    await expectLefts(shut, shut);
    // Short, and too slow for a flick.
    await finger.down(await middleOf(student.row("Ethics")));
    for (let step = 0; step < 20; step++) await finger.moveBy(-2, 0);
    await finger.up();
    await expect(student.button("Edit")).toHaveCount(0);
    await finger.slide(await middleOf(student.button(/^Add course to/).first()), -150, 0);
    await expect(student.button("Edit")).toHaveCount(0);
    await expectLefts(shut, shut);
  });
}

test("a swipe by mouse shows the actions without opening the course", async ({ student }) => {
  await student.row("Ethics").dragTo(student.row("Ethics"), {
    sourcePosition: { x: 250, y: 30 },
    targetPosition: { x: 90, y: 30 },
    steps: 10,
    force: true,
  });
  await expect(student.button("Edit")).toBeVisible();
  await student.button("Hide actions").click({ position: { x: 250, y: 30 } });
  await expect(student.button("Edit")).toHaveCount(0);
  await student.expectRows(ROWS);
});

test("a group's courses can move to Ungrouped, and the offer to undo outlasts Hide", async ({
  student,
}) => {
  await student.swipe("Core");
  await student.tap("Delete");
  await student.tap("Move courses to Ungrouped");
  await student.expectRows(["Major", "Ungrouped", "Writing", "Ethics", "Logic"]);
  await expect(student.button("Undo")).toBeVisible();
  await student.toggle("Hide taken courses").tap();
  await student.expectRows(["Major", "Ungrouped", "Ethics", "Logic"]);
  await student.tap("Undo");
  await student.expectRows(["Core", "Ethics", "Logic", "Major"]);
});

test("a second semester in a term needs a label, which then shows wherever it is named", async ({
  student,
}) => {
  await student.goTo("Semesters");
  await student.tap("Add semester");
  await student.choose("Term", "Fall");
  await student.tap("Earlier");
  await student.tap("Save");
  await expect(student.errors()).toContainText("Give this one a different label");
  await student.field("Label").fill(" Session II ");
  await student.tap("Save");
  await student.tap("Add course to Fall 2024 (Session II)");
  await student.fillCourse({ title: "Drawing" });
  await student.tap("Save");
  await student.expectRows([
    "Fall 2024",
    "Writing",
    "Ethics",
    "Fall 2024",
    "Drawing",
    "Unassigned",
    "Logic",
  ]);
  await expect(student.rows().nth(3)).toContainText("Session II");
  await student.goTo("Plan");
  await expect(student.row("Drawing")).toContainText("Session II");
});

test("a letter can be added and deleted, but not repeated", async ({ student }) => {
  await student.goTo("Settings");
  await student.tap("Add letter");
  await student.field("Letter").fill("a–");
  await student.field("Points").fill("0");
  await expect(student.text("Earns no hours, like an F")).toBeVisible();
  await student.tap("Save");
  await expect(student.errors()).toContainText("already has this letter");
  await student.field("Letter").fill("A+");
  await student.field("Points").fill("4,333");
  await student.tap("Save");
  await expect(student.button(/ points$/).first()).toHaveAccessibleName("A+, 4.333 points");
  await student.tap(/^A\+, /);
  await student.tap("Delete");
  await student.tap("Delete letter");
  await expect(student.button(/ points$/)).toHaveCount(12);
});

test("a renamed letter takes its courses along, and blocks a reset until they are regraded", async ({
  student,
}) => {
  await student.goTo("Settings");
  await student.tap("B, 3.00 points");
  await student.field("Letter").fill("AB");
  await student.tap("Save");
  await student.tap("Reset to 4.0 default");
  await expect(student.sheet("Can't reset the scale")).toContainText("1 course is graded AB");
  await student.tap(/^Writing/);
  await student.choose("Grade", "C");
  await student.tap("Save");
  await student.tap("Reset to 4.0 default");
  await student.tap("Reset scale");
  await expect(student.button("B, 3.00 points")).toBeVisible();
  await student.expectFigures({ gpa: "2.00" });
});
