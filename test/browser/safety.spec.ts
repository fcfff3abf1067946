import { caseText, EXPECTED } from "../support/cases";
import { exactFigures } from "../support/exactFigures";
import {
  changeStoredText,
  crashAScreen,
  cutFirstLaunchShort,
  damageDatabase,
  databaseDigest,
  limitStorage,
  makeDatabaseNewer,
  reopenAfter,
  reopenWithout,
  spoilWrite,
} from "../support/mishaps";
import { backupOf } from "../support/plans";
import { seededPlan } from "../support/seededPlan";
import { Student } from "../support/Student";
import { expect, test } from "./fixtures";

test.beforeEach(({ student }) => student.restore(caseText("junior")));

/** Starts a large restore whose disk stalls, or is full, after so many writes. */
async function restoreUntil(student: Student, writes: number, mishap: "stalls" | "full") {
  await student.goTo("Settings");
  await student.pickFile("Restore", backupOf(seededPlan(5000, 3)));
  await spoilWrite(student.page, writes, mishap === "full" ? mishap : 20_000);
  await student.tap("Replace all data");
}

// The first lands in the journal, and the others in the database itself.
for (const writes of [5, 100, 150]) {
  test(`closing the page ${writes} disk writes into a large restore leaves the old plan whole`, async ({
    student,
    context,
    site,
  }) => {
    const stalled = student.page.waitForEvent("console", (message) => message.text() === "stalled");
    await restoreUntil(student, writes, "stalls");
    await stalled;
    await student.page.close();

    const later = new Student(await context.newPage());
    // The browser gives a stalled worker a moment before it ends it and frees its files.
    await expect(async () => {
      await later.page.goto(site);
      await later.page.getByTestId("stat-gpa").waitFor({ timeout: 3000 });
    }).toPass();
    const { courses, groups } = JSON.parse((await later.backUp()).text);
    expect(JSON.parse(caseText("junior"))).toMatchObject({ courses, groups });
  });
}

test("a disk that fills during a restore is named as the cause, and a second try works", async ({
  student,
}) => {
  await restoreUntil(student, 100, "full");
  await expect(student.sheet("Backup not restored")).toContainText("storage is full");
  await student.tap("Close");
  await student.tap("Replace all data");
  await student.expectFigures(exactFigures(seededPlan(5000, 3)));
});

for (const page of [0, 5]) {
  test(`a database damaged at page ${page} is kept as it is, and a backup restores beside it`, async ({
    student,
  }) => {
    const damaged = await damageDatabase(student.page, page * 4096);
    await expect(student.heading("Your plan can't be read")).toBeVisible();
    await student.pickFile("Restore from a backup", caseText("retakes"));
    await student.tap("Restore this backup");
    await student.expectFigures(EXPECTED.retakes);
    expect(await databaseDigest(student.page)).toBe(damaged);
    await student.reopen();
    await student.expectFigures(EXPECTED.retakes);
  });
}

test("a stored B that became a J is named with the other damage, and mending keeps the rest", async ({
  student,
}) => {
  await changeStoredText(student.page, { "completedB\x03": "completedJ", s25spring: "s25sprung" });
  await expect(student.page.getByTestId("damage")).toContainText([
    "Sprung 2025",
    "Its grade reads J",
  ]);
  await student.choose("Grade", "B");
  await student.tap("Mend my plan");
  await expect(student.errors()).toContainText([
    "Choose one.",
    "Sprung 2025 still needs an answer",
  ]);
  await student.choose("Term", "Spring");
  await student.tap("Mend my plan");
  await student.expectFigures(EXPECTED.junior);
  await student.reopen();
  const { courses, semesters } = JSON.parse((await student.backUp()).text);
  expect(JSON.parse(caseText("junior"))).toMatchObject({ courses, semesters });
});

test("a new plan starts beside a damaged file, and still saves after the fifth time", async ({
  student,
}) => {
  const digests = [];
  for (let generation = 1; generation <= 5; generation++) {
    digests.push(await damageDatabase(student.page, 0, generation));
    await student.tap("Start a new plan");
    await student.tap("Start an empty plan");
    await student.expectFigures({ gpa: "—" });
  }
  await student.reopen();
  await student.restore(caseText("retakes"));
  expect(await databaseDigest(student.page)).toBe(digests[0]);
  await student.reopen();
  await student.expectFigures(EXPECTED.retakes);
});

test("damage to the header that a browser stores before the database loses nothing", async ({
  student,
}) => {
  // Its padding, path, flags and digest, and then all of it.
  const patches = [300, 5, 514, 518].map((at) => ({ at, bytes: [88] }));
  for (const patch of [...patches, { at: 0, bytes: Array(4096).fill(0) }]) {
    await reopenAfter(student.page, [patch]);
    await student.expectFigures(EXPECTED.junior);
  }
});

test("a first launch that was cut short opens and saves the next time", async ({ student }) => {
  await cutFirstLaunchShort(student.page, 2);
  await student.reopen();
  await student.restore(caseText("retakes"));
  await student.expectFigures(EXPECTED.retakes);
});

test("a first launch with 2 to 40 KB free says so, and opens once there is room", async ({
  browser,
  site,
}) => {
  for (const kilobytes of [2, 10, 40]) {
    const student = new Student(await browser.newPage());
    await limitStorage(student.page, site, kilobytes * 1024);
    await student.page.goto(site);
    await expect(student.text("storage is full")).toBeVisible();
    await limitStorage(student.page, site);
    await student.tap("Try again");
    await student.expectFigures({ gpa: "—" });
    await student.page.close();
  }
});

test("SQLite that fails to load is named as the cause, and a second try opens the plan", async ({
  student,
  complaints,
}) => {
  for (const files of ["**/worker-*.js", "**/*.wasm"]) {
    await reopenWithout(student.page, files);
    await expect(student.heading("Pennant didn't finish loading")).toBeVisible();
    await student.tap("Try again");
    await student.expectFigures(EXPECTED.junior);
  }
  expect(
    complaints.splice(0).filter((text) => !/wasm|ArrayBuffer|Failed to load/.test(text)),
  ).toEqual([]);
});

test("a database from a newer version asks for an update, and is left untouched", async ({
  student,
}) => {
  const newer = await makeDatabaseNewer(student.page);
  await expect(student.heading("Pennant needs an update")).toBeVisible();
  await expect(student.page.getByRole("button")).toHaveText(["Try again"]);
  expect(await databaseDigest(student.page)).toBe(newer);
});

test("a second tab says to close the first, and then opens", async ({ student, context, site }) => {
  const second = new Student(await context.newPage());
  await second.page.goto(site);
  await expect(second.text("Close the other tab")).toBeVisible();
  await student.page.close();
  await second.tap("Try again");
  await second.expectFigures(EXPECTED.junior);
});

test("a screen that crashes offers a backup and a way back", async ({ student, complaints }) => {
  await crashAScreen(student.page);
  expect(complaints.splice(0)).toEqual([expect.stringContaining("toFixed")]);
  expect(JSON.parse((await student.download()).text).courses).toHaveLength(39);
  await student.tap("Yes, it's saved");
  await student.tap("Back to Me");
  await student.expectFigures(EXPECTED.junior);
});

test("the app asks the browser to keep its storage", async ({ student }) => {
  await student.page.addInitScript(() => {
    navigator.storage.persist = async () => Reflect.set(window, "askedToPersist", true);
  });
  await student.reopen();
  expect(await student.page.evaluate("window.askedToPersist")).toBe(true);
});

test("a sheet that crashes offers the same way back", async ({ student, complaints }) => {
  for (const tab of ["Settings", "Semesters", "Plan"]) await student.goTo(tab);
  await student.row("Algorithms").waitFor();
  await student.page.evaluate("window.padEnd = ''.padEnd; delete String.prototype.padEnd");
  await student.tapChip("Algorithms");
  await student.button("Back to Me").waitFor();
  await student.page.evaluate("void (String.prototype.padEnd = padEnd)");
  expect(complaints.splice(0).join()).toContain("padEnd");
  await student.tap("Back to Me");
  await student.expectFigures(EXPECTED.junior);
});
