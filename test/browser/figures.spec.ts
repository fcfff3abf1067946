import { caseText, EXPECTED } from "../support/cases";
import { planOf } from "../support/plans";
import { expect, test } from "./fixtures";

for (const [name, expected] of Object.entries(EXPECTED)) {
  test(`${name} shows its expected figures, and again after a reload`, async ({ student }) => {
    await student.pickFile("Restore from a backup", caseText(name));
    await student.tap("Replace all data");

    async function expectEveryFigure() {
      await student.expectFigures(expected);
      const bars = (await student.page.getByTestId(/^bar-/).allInnerTexts()).map((bar) =>
        bar.split("\n"),
      );
      const counted = bars
        .filter((bar) => bar.length === 2)
        .map(([count, letter]) => [letter, Number(count)]);
      expect(Object.fromEntries(counted)).toEqual(expected.distribution);
      expect(bars).toHaveLength(JSON.parse(caseText(name)).scale.length + 2);

      await student.tap(/^Overall GPA/);
      await expect(student.heading("GPA breakdown")).toBeVisible();
      for (const kind of ["semester", "group"] as const) {
        for (const [id, gpa] of Object.entries(expected[`${kind}Gpa`])) {
          await expect(student.page.getByTestId(`gpa-${kind}-${id}`)).toHaveText(
            gpa === "—" ? [] : [gpa],
          );
        }
      }
    }

    await expectEveryFigure();
    await student.reopen();
    await expectEveryFigure();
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
  await expect(student.field("Title")).toHaveValue("Mechanics");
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
