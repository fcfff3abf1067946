import { caseText, EXPECTED } from "../support/cases";
import { planOf } from "../support/plans";
import { expect, test } from "./fixtures";

const CORE = { name: "Core" };
const A_AND_B = [
  { title: "Writing", groupId: "g1", creditHours: 3, grade: "A" },
  { title: "Calculus", groupId: "g1", creditHours: 4, grade: "B" },
];
const CHECK_2 = planOf({ groups: [CORE], courses: A_AND_B });

test("1. Empty start", async ({ student }) => {
  await student.expectFigures({
    gpa: "—",
    gpaWithTransfer: "—",
    completionPercent: 0,
    completedCourses: 0,
  });
  await expect(student.button("Add your first group")).toBeVisible();
  await student.goTo("Settings");
  await expect(student.button(/ points$/)).toHaveCount(12);
});

test("2. Basic GPA", async ({ student }) => {
  await student.tap("Add your first group");
  await student.tap("Core");
  await student.tap("Save");
  await student.goTo("Plan");
  for (const { title, creditHours, grade } of A_AND_B) {
    await student.tap("Add course to Core");
    await student.fillCourse({ title, hours: String(creditHours), grade });
    await student.tap("Save");
  }
  await student.expectFigures({ gpa: "3.43", completedHours: 7 });
});

test("3. Exclusion", async ({ student }) => {
  await student.restore(CHECK_2, "Plan");
  await student.tap("Add course to Core");
  await student.fillCourse({ title: "History", grade: "C" });
  await student.toggle("Transfer credit").tap();
  await student.tap("Save");
  await student.expectFigures({ gpaWithTransfer: "3.00", gpa: "3.43" });
});

test("4. Completion", async ({ student }) => {
  await student.restore(CHECK_2, "Plan");
  await student.openRow("Core");
  await student.field("Required hours").fill("12");
  await student.tap("Save");
  await student.expectFigures({ completionPercent: 58 });
});

test("5. Hide taken", async ({ student }) => {
  await student.restore(
    planOf({ groups: [CORE], courses: [...A_AND_B, { title: "Ethics", groupId: "g1" }] }),
    "Plan",
  );
  await student.toggle("Hide taken courses").tap();
  await student.expectRows(["Core", "Ethics"]);
  await expect(student.row("Core")).toContainText("7 / 10 hours");
  await student.expectFigures({ completedCourses: 2, coursesInPlan: 3, completedHours: 7 });
  await student.reopen();
  await student.goTo("Plan");
  await student.expectRows(["Core", "Ethics"]);
});

test("6. Scale edit", async ({ student }) => {
  await student.restore(CHECK_2, "Settings");
  await student.tap("A, 4.00 points");
  await student.field("Points").fill("4.30");
  await student.tap("Save");
  await student.expectFigures({ gpa: "3.56" });
});

test("7. Protected letter", async ({ student }) => {
  await student.restore(CHECK_2, "Settings");
  await student.tap("B, 3.00 points");
  await student.tap("Delete");
  await expect(student.sheet("Can't delete B")).toContainText("1 course is graded B");
  await student.tap("Close");
  await student.tap("Back");
  await expect(student.button("B, 3.00 points")).toBeVisible();
});

test("8. Backup and restore round trip", async ({ student }) => {
  await student.restore(caseText("junior"));
  const file = await student.backUp();
  await student.goTo("Plan");
  for (const name of ["Major", "Math and science", "Core", "Electives"]) {
    await student.openRow(name);
    await student.tap("Delete");
    await student.tap("Delete group and courses");
  }
  await student.expectFigures({ gpa: "—", completedCourses: 0 });
  await student.pickFile("Restore from a backup", file.text, file.name);
  await expect(student.sheet()).toContainText("4 groups, 9 semesters, 39 courses");
  await student.tap("Replace all data");
  await student.expectFigures(EXPECTED.junior);
});

test("9. Bad restore file", async ({ student }) => {
  await student.restore(caseText("junior"), "Settings");
  await student.pickFile("Restore", "Milk, eggs, coffee", "shopping.txt");
  await expect(student.sheet("Not a valid backup file")).toContainText(
    /some other kind of file.*named like degree-plan-/,
  );
  await student.reopen();
  await student.expectFigures(EXPECTED.junior);
});

test("10. Semester delete", async ({ student }) => {
  await student.restore(
    planOf({ semesters: [{}], courses: [{ semesterId: "s1" }, { semesterId: "s1" }] }),
    "Semesters",
  );
  await student.openRow("Fall 2024");
  await student.tap("Delete");
  await student.tap("Delete semester");
  await student.expectRows(["Unassigned", "Course 1", "Course 2"]);
});

test("11. Validation", async ({ student }) => {
  await student.restore(planOf({ groups: [CORE] }), "Plan");
  await student.tap("Add course to Core");
  await student.field("Credit hours").fill("13");
  await student.tap("Save");
  await expect(student.field("Title")).toHaveAccessibleDescription("Give the course a title.");
  await expect(student.field("Title")).toBeFocused();
  await expect(student.field("Credit hours")).toHaveAccessibleDescription(
    "Enter 0 to 12 hours, in steps of 0.5.",
  );
  await expect(student.field("Credit hours")).toHaveValue("13");
  await student.reopen();
  await student.goTo("Plan");
  await student.expectRows(["Core"]);
});
