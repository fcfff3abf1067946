import * as fc from "fast-check";
import { readFileSync } from "node:fs";
import { anyPlan } from "../support/arbitraries";
import { alteredCase, caseText, EXPECTED, fixturePath } from "../support/cases";
import { exactFigures } from "../support/exactFigures";
import { failNextBackupFile, failNextWrite, installDatabase } from "../support/mishaps";
import { backupOf } from "../support/plans";
import { seededPlan } from "../support/seededPlan";
import type { Student } from "../support/Student";
import { expect, test } from "./fixtures";

/** A backup without the two times that making or restoring one sets. */
const timeless = (text: string) =>
  JSON.parse(text, (key, value) =>
    ["exportedAt", "lastBackupAt"].includes(key) ? undefined : value,
  );

/** The quickest change to a plan from Settings. */
async function changeTheScale(student: Student, pointsForA: string) {
  await student.goTo("Settings");
  await student.tap("A, 4.00 points");
  await student.field("Points").fill(pointsForA);
  await student.tap("Save");
}

test("the first release's database opens whole in a browser, with the plan that it kept", async ({
  student,
}) => {
  await installDatabase(student.page, 1);
  const frozen = readFileSync(fixturePath("released/backup-v1.json"), "utf8");
  expect(timeless((await student.backUp()).text)).toEqual(timeless(frozen));
  await student.tap(/^Undo restore/);
  await student.tap("Go back to this plan");
  await student.expectFigures(EXPECTED.retakes);
});

test("a backup restores in a fresh profile, field for field and in the same order", async ({
  student,
  otherStudent,
}) => {
  const frozen = readFileSync(fixturePath("released/backup-v1.json"), "utf8");
  await student.restore(frozen);
  await otherStudent.restore((await student.backUp()).text);
  await otherStudent.reopen();
  expect(timeless((await otherStudent.backUp()).text)).toEqual(timeless(frozen));
});

test("generated plans come back unchanged from the browser's own SQLite", async ({ student }) => {
  for (const plan of fc.sample(anyPlan, { seed: 2027, numRuns: 4 })) {
    await student.restore(plan);
    await student.reopen();
    expect(timeless((await student.backUp()).text)).toEqual(timeless(backupOf(plan)));
  }
});

test("the card tells the truth through a cancel, a failure, a backup and an edit", async ({
  student,
}) => {
  await student.goTo("Settings");
  await student.download();
  await student.tap("Cancel");
  await failNextBackupFile(student.page);
  await student.tap("Back up");
  await expect(student.sheet("Backup not saved")).toContainText("Out of space");
  await expect(student.text("Never backed up")).toBeVisible();

  await student.download("Try again");
  await student.tap("Yes, it's saved");
  await expect(student.text("Last saved today")).toBeVisible();

  await changeTheScale(student, "5");
  await expect(student.text("Changed since the backup today")).toBeVisible();
  await student.reopen();
  await student.goTo("Settings");
  await expect(student.text("Changed since the backup today")).toBeVisible();
});

test.describe("in Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("a backup made at 11 pm carries that day's date", async ({ student }) => {
    await student.page.clock.setSystemTime("2027-03-01T23:00:00-08:00");
    expect((await student.backUp()).name).toBe("degree-plan-2027-03-01.json");
    await student.goTo("Me");
    await student.page.clock.setSystemTime("2027-03-04T08:00:00-08:00");
    await student.goTo("Settings");
    await expect(student.text("Last saved 3 days ago")).toBeVisible();
  });
});

test("after two wrong restores and a restart, “Undo restore” works once, and every plan comes back", async ({
  student,
}) => {
  for (const name of ["junior", "retakes", "exact-half"]) await student.restore(caseText(name));
  async function goBack(now: string, next: string) {
    const name = `${EXPECTED[now].gpa} now, ${EXPECTED[next].gpa} after`;
    await expect(student.page.getByRole("group", { name })).toBeVisible();
    await student.doubleTap(student.button("Go back to this plan"));
    await student.expectFigures(EXPECTED[next]);
    await student.reopen();
    await student.goTo("Settings");
    await expect(student.button(/^Earlier plans/)).toContainText("2 plans are kept");
    await expect(student.button(/^Undo restore/)).toBeHidden();
  }

  await student.reopen();
  await student.goTo("Settings");
  await student.tap(/^Undo restore/);
  await goBack("exact-half", "retakes");
  await student.tap(/^Earlier plans/);
  await student.tap(/4\sgroups, 9\ssemesters, 39\scourses.*3\.64/);
  await goBack("retakes", "junior");
  await student.tap(/^Earlier plans/);
  await student.tap(new RegExp(EXPECTED["exact-half"].gpa));
  await goBack("junior", "exact-half");
});

test("Me asks for a backup once the plan has changed and its last one is 30 days old", async ({
  student,
}) => {
  await student.restore(
    alteredCase("junior", (file) => (file.exportedAt = Date.now() - 30 * 86_400_000)),
  );
  const reminder = student.button(/^Back up your plan/);
  await student.expectFigures(EXPECTED.junior);
  await expect(reminder).toBeHidden();
  await changeTheScale(student, "4.3");
  await student.goTo("Me");
  await expect(reminder).toContainText("The last backup was 30 days ago");
  await student.tap(/^Back up your plan/);
  await student.tap("Yes, it's saved");
  await expect(student.notice()).toContainText("Backup saved");
  await expect(reminder).toBeHidden();
});

test("a list of courses is refused by Restore, which leads to Import courses", async ({
  student,
}) => {
  await student.goTo("Settings");
  await student.pickFile("Restore", "Fall 2025\nBIO 101 General Biology 4 A-", "courses.txt");
  await expect(student.sheet("Not a valid backup file")).toContainText(
    /a list of courses.*degree-plan-/,
  );
  await student.tap("Import courses");
  await expect(student.heading("Import courses")).toBeVisible();
});

test("a restore that fails, and is then cancelled, changes nothing", async ({ student }) => {
  await student.restore(caseText("junior"), "Settings");
  await student.pickFile("Restore", caseText("retakes"));
  await failNextWrite(student.page);
  await student.tap("Replace all data");
  await expect(student.sheet("Backup not restored")).toContainText("storage is full");
  await student.tap("Close");
  await student.tap("Cancel");
  await student.reopen();
  await student.expectFigures(EXPECTED.junior);
});

test("a 5,000-course backup restores, saved from Notepad under any name", async ({ student }) => {
  const plan = seededPlan(5000, 7);
  await student.pickFile(
    "Restore from a backup",
    `\ufeff${backupOf(plan).replaceAll("\n", "\r\n")}`,
    "plan (1).txt",
  );
  await student.tap("Replace all data");
  await student.expectFigures(exactFigures(plan));
  await student.goTo("Plan");
  await expect(student.row("Group 1")).toBeVisible();
  expect(await student.rows().count()).toBeLessThan(100);
});

test("a 30 MB file and a deeply nested one are refused, and the app carries on", async ({
  student,
}) => {
  await student.pickFile("Restore from a backup", Buffer.alloc(30e6, " "));
  await expect(student.sheet("Not a valid backup file")).toContainText("over 25 MB");
  await student.pickFile("Choose another file", "[".repeat(5e6) + "]".repeat(5e6));
  await expect(student.sheet("Not a valid backup file")).toContainText("nested far too deeply");
  await student.pickFile("Choose another file", caseText("junior"));
  await student.tap("Replace all data");
  await student.expectFigures(EXPECTED.junior);
});
