import { caseText } from "../support/cases";
import { planOf } from "../support/plans";
import { expect, test } from "./fixtures";

test("two groups that share a course, and a menu, typed on a fresh install, end on 100%", async ({
  student,
}) => {
  async function addGroup(opener: string, name: string, hours: string) {
    await student.tap(opener);
    await student.field("Name").fill(name);
    await student.field("Required hours").fill(hours);
  }
  await addGroup("Add your first group", "Core", "3");
  await student.tap("Save");
  await student.tap("Add course to Core");
  await student.fillCourse({ title: "Rhetoric", code: "RHET 1302", grade: "A" });
  await student.tap("Save");

  await addGroup("Add group", "Major", "3");
  await student.tap("Save");
  await student.tap("Add course to Major");
  await student.fillCourse({ title: "Rhetoric", code: "rhet-1302" });
  await student.tap("Save");
  await student.tap("It's the same course");
  await expect(student.row("Rhetoric")).toHaveText([/Also in Major/, /Also in Core/]);

  await addGroup("Add group", "Arts", "");
  await student.toggle("Choose from these").tap();
  await student.tap("Save");
  await expect(student.errors()).toContainText("how many hours");
  await student.field("Required hours").fill("3");
  await student.tap("Save");
  await student.tap("Add course to Arts");
  await student.fillCourse({ title: "Dance" });
  await student.tap("Save and add another");
  await expect(student.notice()).toContainText("Dance saved");
  await student.fillCourse({ title: "Film" });
  await student.tap("Save");
  await student.tap(/^Choose Film/);
  await student.tap(/New semester$/);
  await student.tapChip("Film");
  await student.tap("B");
  await student.expectFigures({
    gpa: "3.50",
    completionPercent: 100,
    plannedHours: 6,
    coursesInPlan: 2,
  });
});

test("“Pick from plan” moves and shares in one edit, and a course's form takes a group away", async ({
  student,
}) => {
  await student.restore(
    planOf({
      groups: [{ name: "Core" }, { name: "Major" }],
      courses: [{ groupId: "g1", grade: "A" }, { creditHours: 4 }],
    }),
    "Plan",
  );
  async function pickBoth() {
    await student.tap(/^Pick from plan.*Major/);
    for (const name of ["Course 1", "Course 2"])
      await student.page.getByRole("checkbox", { name }).tap();
    await expect(student.page.getByTestId("running-total")).toHaveText(
      /^7\s*hours0 planned \+ 7 checked/,
    );
    await student.tap("Add 2 courses");
    await student.expectRows(["Core", "Course 1", "Major", "Course 2", "Course 1"]);
  }
  await pickBoth();
  await student.tap("Undo");
  await student.expectRows(["Core", "Course 1", "Major", "Ungrouped", "Course 2"]);
  await pickBoth();
  await student.openRow("Course 1");
  await student.tap("Remove from Major");
  await student.tap("Save");
  await student.expectRows(["Core", "Course 1", "Major", "Course 2"]);
});

test("the 3.7 and 3.3 scale costs three taps, and three decimals show everywhere", async ({
  student,
}) => {
  const radio = (name: string | RegExp) => student.page.getByRole("radio", { name, exact: true });
  await student.restore(caseText("exact-half"), "Settings");
  const taps = await student.countTaps(async () => {
    await student.tap(/^Match your school/);
    await radio(/^Tenths/).tap();
    await expect(student.page.getByRole("img", { name: "3.84 now, 3.85 after" })).toBeVisible();
    await student.tap("Save");
  });
  expect(taps).toBe(3);
  await expect(student.button(/^(A-, 3.70|B\+, 3.30) points/)).toHaveCount(2);

  await student.tap(/^Match your school/);
  for (const name of [/^Thirds/, "Cut off"]) await radio(name).tap();
  await expect(student.page.getByRole("img", { name: "3.83 after" })).toBeVisible();
  await radio("3").tap();
  await student.tap("Save");
  await student.expectFigures({ gpa: "3.835", gpaWithTransfer: "3.835" });
});

test("a preset that lacks a letter in use asks which takes its courses", async ({ student }) => {
  await student.restore(caseText("wisconsin-ab-bc"), "Settings");
  await student.tap(/^Match your school/);
  await student.page.getByRole("radio", { name: /^Tenths/ }).tap();
  await student.tap("Save");
  await student.choose("Courses graded AB become", "A-");
  await expect(student.button("Change the scale")).toBeDisabled();
  await student.choose("Courses graded BC become", "C+");
  await student.tap("Change the scale");
  await student.goTo("Plan");
  await expect(student.button(/now (A-|C\+)$/)).toHaveCount(2);
  await student.tap("Undo");
  await expect(student.button(/now (AB|BC)$/)).toHaveCount(2);
});
