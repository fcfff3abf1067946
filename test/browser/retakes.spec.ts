import type { Course } from "../../src/domain/records";
import { failNextWrite } from "../support/mishaps";
import { planOf } from "../support/plans";
import { expect, test } from "./fixtures";

const CALCULUS = { title: "Calculus", code: "MATH 101", creditHours: 4, groupId: "g1" };
const DONE = { completedHours: 7, plannedHours: 7, completionPercent: 100 };

const core = (semesters: number, ...attempts: Partial<Course>[]) =>
  planOf({
    groups: [{ name: "Core", requiredHours: 7 }],
    semesters: Array(semesters).fill({}),
    courses: [
      { title: "Writing", code: "ENG 101", grade: "A", groupId: "g1", semesterId: "s1" },
      ...attempts.map((own, at) => ({ ...CALCULUS, semesterId: `s${at + 1}`, ...own })),
    ],
  });

test("a retake from Semesters fills Core, replaces the F, and gives it back when deleted", async ({
  student,
}) => {
  await student.restore(core(2, { grade: "F" }), "Semesters");
  await student.tap("Add course to Fall 2025");
  await student.fillCourse({ title: "Again", code: "MATH-101", hours: "4" });
  await student.tap("Save");
  await student.tap("Cancel");
  await student.tap("Save");
  await student.tap("Count the hours once");
  await student.tapChip("Again");
  await student.tap("B");
  await expect(student.button("Keep both grades: 2.18")).toBeVisible();
  await student.tap("Replace the old grade: 3.43");
  await student.expectFigures({ ...DONE, gpa: "3.43" });

  await student.goTo("Plan");
  await student.expectRows(["Core", "Writing", "Calculus", "Again"]);
  await expect(student.row("Calculus")).toContainText("Retaken");
  await student.openRow("Again");
  await student.tap("Delete");
  await student.tap("Delete course");
  await student.tap("Count it again: 1.71");
  await student.expectFigures({ gpa: "1.71", completedHours: 3 });
  await expect(student.button("1 to retake")).toBeVisible();

  await failNextWrite(student.page);
  await student.tap("Undo");
  await student.tap("Close");
  await student.tap("Undo");
  await student.expectFigures({ ...DONE, gpa: "3.43" });
});

test("the chip asks about a retake that was planned early, and a withdrawal gives the D its hours back", async ({
  student,
}) => {
  await student.restore(core(2, { status: "in_progress" }, { title: "Again" }), "Plan");
  await student.tapChip("Calculus");
  await student.tap("D");
  await student.tap("Count the hours once");
  await student.tapChip("Again");
  await student.tap("Withdrawn");
  await student.expectFigures(DONE);
});

test("“1 to retake” lets the course go, or plans it in a next semester, and keeps the F", async ({
  student,
}) => {
  await student.restore(core(1, { grade: "F" }));
  await student.tap("1 to retake");
  await student.tap("I won't retake it");
  await student.goTo("Plan");
  await expect(student.row("Calculus")).toContainText("Not owed");
  await student.tap("Undo");

  await student.goTo("Me");
  await student.tap("1 to retake");
  await student.tap("Plan the retake");
  await expect(student.button(/Group: Core|Semester: Spring 2025|Status: Planned/)).toHaveCount(3);
  await student.tap("Save");
  await student.expectFigures({ gpa: "1.71", completedHours: 3, plannedHours: 7 });
  await expect(student.button(/to retake/)).toHaveCount(0);
  await student.goTo("Plan");
  await expect(student.row("Calculus")).toHaveText([/Retaken/, /Spring 2025/]);
});

test("a completed course's form saves its changes, and plans the retake", async ({ student }) => {
  await student.restore(core(2, { grade: "C" }), "Plan");
  await student.openRow("Calculus");
  await student.choose("Grade", "D");
  await student.tap("Plan the retake");
  await expect(student.picker("Semester")).toContainText("Fall 2025");
  await student.tap("Save");
  await student.expectFigures({ gpa: "2.29", completedHours: 3, plannedHours: 7 });
});
