import type { Locator } from "@playwright/test";
import { caseText, EXPECTED } from "../support/cases";
import { planOf } from "../support/plans";
import type { Student } from "../support/Student";
import { SESSIONS } from "../tour/extremes";
import { expect, test } from "./fixtures";

async function expectEveryFigure(student: Student, name: string) {
  const expected = EXPECTED[name];
  const shown = (id: string | RegExp) => student.page.getByTestId(id);
  await student.expectFigures(expected);
  const bars = (await shown(/^bar-/).allInnerTexts()).map((bar) => bar.split("\n"));
  const counted = bars
    .filter((bar) => bar.length === 2)
    .map(([count, letter]) => [letter, Number(count)]);
  expect(Object.fromEntries(counted)).toEqual(expected.distribution);
  expect(bars).toHaveLength(JSON.parse(caseText(name)).scale.length + 2);

  if (expected.goalThisTerm && expected.goalAllHours) {
    await shown("open-what-if").tap();
    await expect(shown("goal-this-term")).toHaveText(expected.goalThisTerm.needed);
    await expect(shown("goal-all-hours")).toHaveText(expected.goalAllHours.needed);
    await student.tap("Back");
  }

  await student.tap(/^Overall GPA/);
  await expect(student.heading("GPA breakdown")).toBeVisible();
  for (const kind of ["semester", "group"] as const) {
    for (const [id, gpa] of Object.entries(expected[`${kind}Gpa`])) {
      const figure = shown(`gpa-${kind}-${id}`);
      await expect(figure).toHaveText(gpa === "—" ? [] : [gpa]);
      // A long list draws its rows only as they come near.
      await figure.evaluateAll(([row]) => row?.scrollIntoView({ block: "nearest" }));
    }
  }
  await student.tap("Back");
}

for (const name of Object.keys(EXPECTED)) {
  test(`${name} shows its figures, also after a reload, and from its own backup`, async ({
    student,
    otherStudent,
  }) => {
    await student.pickFile("Restore from a backup", caseText(name));
    await student.tap("Replace all data");
    await expectEveryFigure(student, name);
    await student.reopen();
    await expectEveryFigure(student, name);
    await otherStudent.restore((await student.backUp()).text);
    await expectEveryFigure(otherStudent, name);
  });
}

test("the breakdown shows its arithmetic, and each chart has a spoken summary", async ({
  student,
}) => {
  const chart = (name: string) => student.page.getByRole("img", { name });
  await student.restore(caseText("junior"));
  await expect(student.text(/5 in progress, 16 hours|7 planned, 21 hours|27 grades/)).toHaveCount(
    3,
  );
  await expect(chart("69% of the degree complete")).toBeVisible();
  await expect(
    chart("A: 10, A-: 7, B+: 4, B: 2, B-: 1, C+: 1, Pass: 1, Withdrawn: 1"),
  ).toBeVisible();
  await student.tap(/^Overall GPA 3.64, 3.58 with transfer/);
  await expect(student.text("276.35 points ÷ 76 hours")).toBeVisible();
  await expect(chart("from 3.33 in Fall 2024 to 3.64 in Fall 2026")).toBeVisible();
});

test("a withdrawn course is owed until its retake is counted once", async ({ student }) => {
  await student.restore(
    planOf({ courses: [{ title: "Mechanics", code: "PHYS 201", grade: "W" }] }),
  );
  await student.tap("1 to retake");
  await student.tap("Plan the retake");
  await expect(student.field("Title")).toHaveValue("Mechanics");
  await expect(student.picker("Status")).toContainText("Planned");
  await student.tap("Back");

  await student.goTo("Plan");
  await student.tap("Add course to Ungrouped");
  await student.fillCourse({ title: "Mechanics again", code: "phys201", grade: "B" });
  await student.tap("Save");
  await student.tap("Count the hours once");
  await expect(student.row("Mechanics")).toContainText("Retaken");
  await student.expectFigures({ completionPercent: 100, plannedHours: 3, coursesInPlan: 1 });
  await expect(student.button(/to retake/)).toHaveCount(0);
});

/** The least room between neighbours on a line. */
async function leastGap(labels: Locator) {
  const boxes = await labels.evaluateAll((all) =>
    all.map((label) => {
      const text = new Range();
      text.selectNodeContents(label);
      return text.getBoundingClientRect().toJSON();
    }),
  );
  const gaps = boxes
    .slice(1)
    .map((box, at) => (box.left > boxes[at].left ? box.left - boxes[at].right : Infinity));
  return Math.min(...gaps);
}

test("the charts name every bar and term apart, and the trend says where it ends", async ({
  student,
}) => {
  const { page } = student;
  await student.restore(SESSIONS);
  for (const width of [390, 320]) {
    await page.setViewportSize({ width, height: 844 });
    const letters = page.getByTestId(/^bar-W./).getByText(/^W/);
    await expect(letters).toHaveText(["WU", "WF", "WN"]);
    await expect.poll(() => leastGap(letters)).toBeGreaterThan(4);

    await student.tap(/^Overall GPA 3.14/);
    const terms = page.getByTestId("trend-label");
    await expect(terms).toHaveText([
      "Fall 24",
      "Spr 25",
      "Sum 25 I",
      "Sum 25 II",
      "Fall 25",
      "Spr 26",
    ]);
    expect(await leastGap(terms)).toBeGreaterThan(4);
    await expect(
      student.text("The line ends at 3.33. It leaves out 3 graded hours with no semester."),
    ).toBeVisible();
    await student.tap("Back");
  }
});

test("without an overall GPA, Me says when one shows, and the breakdown what there is", async ({
  student,
}) => {
  await expect(student.text("Shows with your first grade")).toBeVisible();
  await student.restore(
    planOf({ courses: [{ grade: "B", isTransfer: true, excludeFromGpa: true }] }),
  );
  await expect(student.text("Shows once a grade counts")).toBeVisible();
  await student.tap(/^Overall GPA/);
  await expect(student.heading("Only transfer grades so far")).toBeVisible();
  await expect(student.page.getByTestId("gpa-transfer")).toHaveText("3.00");
});

test("until there is a course, Me offers to add or import one", async ({ student }) => {
  const whatIf = student.page.getByTestId("open-what-if");
  await student.tap("Import courses");
  await expect(student.heading("Import courses")).toBeVisible();
  await student.tap("Back");
  await student.restore(planOf({ groups: [{ name: "Core" }] }));
  await expect(whatIf).toHaveCount(0);
  await student.tap("Add your first course");
  await expect(student.picker("Group")).toContainText("Core");
  await student.fillCourse({ title: "Ethics" });
  await student.tap("Save");
  await student.expectFigures({ coursesInPlan: 1 });
  await expect(whatIf).toBeVisible();
  await expect(student.button("Add your first course")).toHaveCount(0);
});

test("Your degree adds the hours up, takes the degree's own, and leads to Semesters", async ({
  student,
}) => {
  const parts = student.page.getByTestId(/^(degree-headline|hours-)/);
  const hours = student.field("Hours your degree needs");
  await student.restore(caseText("junior"));
  await student.tap(/^Your degree/);
  await expect(parts).toHaveText(["37", "83", "16", "21", "0"]);

  for (const bad of ["0", "601", "120.3", "lots"]) {
    await hours.fill(bad);
    await student.tap("Save");
    await expect(student.errors()).toContainText("Enter 0.5 to 600 hours, in steps of 0.5");
    await expect(hours).toHaveValue(bad);
  }
  await hours.fill("100");
  await expect(student.text("Your plan already comes to 120 hours")).toBeVisible();
  await hours.fill("127,5");
  await expect(parts).toHaveText(["44.5", "83", "16", "21", "7.5"]);
  await student.tap("Save");
  await student.expectFigures({ plannedHours: 127.5, completionPercent: 65 });

  await student.reopen();
  await student.tap(/^Your degree/);
  await expect(hours).toHaveValue("127.5");
  await hours.fill("");
  await student.tap("Save");
  await student.expectFigures({ plannedHours: 120, completionPercent: 69 });

  await student.tap(/^Your degree/);
  await student.tap(/^Last planned term: Spring 2028\s*1 course has no semester yet/);
  await expect(student.row("The Night Sky")).toBeInViewport();
});

test("from the frame in which the GPA first shows, it is true and never leaves", async ({
  student,
}) => {
  await student.restore(caseText("junior"));
  await student.page.addInitScript(() => {
    const seen: unknown[] = [];
    Reflect.set(window, "gpas", seen);
    new MutationObserver(() => {
      const gpa = document.querySelector("[data-testid=stat-gpa]")?.textContent;
      if (gpa !== seen.at(-1)) seen.push(gpa);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await student.reopen();
  await student.goTo("Plan");
  await expect(student.row("Algorithms")).toBeVisible();
  expect(await student.page.evaluate("gpas")).toEqual([EXPECTED.junior.gpa]);
});
