import { readBackup } from "../../src/domain/backup/readBackup";
import { casePlan, caseText } from "../support/cases";
import { Finger, middleOf } from "../support/Finger";
import { rowsInView } from "../support/listView";
import { planOf } from "../support/plans";
import type { Student } from "../support/Student";
import { expect, test } from "./fixtures";

const listOf = (student: Student) => student.page.getByTestId("semester-list");

const expectAtTop = (student: Student, name: string) =>
  expect
    .poll(async () => (await rowsInView(listOf(student)))[0])
    .toMatchObject({ name, top: expect.closeTo(0, -0.6) });

test("Semesters opens at Now, under a chart that speaks, scrolls and leads to each term", async ({
  student,
}) => {
  await student.restore(caseText("junior"), "Semesters");
  await expectAtTop(student, "Spring 2027");
  await expect(student.row("Spring 2027")).toContainText("Now · 5 coursesHours16");
  await expect(student.page.getByTestId("load-chart").getByRole("img")).toHaveAccessibleName(
    "Hours in 9 semesters. The fullest is Spring 2025, with 18 hours. " +
      "Now is Spring 2027, with 16 hours. No semester yet: 3 hours.",
  );

  await student.tap("Go to Unassigned, 3 hours");
  await expect(student.row("Unassigned")).toBeInViewport({ ratio: 1 });
  const finger = await Finger.on(student.page);
  await finger.slide(await middleOf(student.page.getByTestId("load-chart")), 180, 0);
  await expect(student.button(/^Go to Summer 2024/)).toBeInViewport({ ratio: 1 });
  await student.tap("Go to Fall 2024, 15 hours");
  await expectAtTop(student, "Fall 2024");
  await student.goTo("Me");
  await student.goTo("Semesters");
  await expectAtTop(student, "Fall 2024");

  await student.tap("Add semester");
  await student.tap("Save");
  await expect(student.row("Fall 2028")).toBeInViewport({ ratio: 1 });
  await student.reopen();
  await student.goTo("Semesters");
  await expectAtTop(student, "Spring 2027");
});

test("jumps are exact in a long list with rows of any height, and then let go", async ({
  student,
}) => {
  const courses = Array.from({ length: 600 }, (_, at) => ({
    title: `Course ${at}${" and then some more words".repeat(at % 4)}`,
    semesterId: `s${1 + Math.floor(at / 20)}`,
    status: at === 450 ? ("in_progress" as const) : ("planned" as const),
  }));
  await student.restore(planOf({ semesters: Array(30).fill({}), courses }), "Semesters");
  await expectAtTop(student, "Fall 2046");
  for (const name of ["Fall 2050", "Fall 2045", "Fall 2041"]) {
    await student.tap(`Go to ${name}, 60 hours`);
    await expectAtTop(student, name);
  }

  await listOf(student).hover();
  await student.page.mouse.wheel(0, -300);
  await expect
    .poll(async () => (await rowsInView(listOf(student))).find(({ name }) => name === "Fall 2041"))
    .toMatchObject({ top: expect.closeTo(300, -1) });

  // Up through rows that have never been drawn.
  const finger = await student.lift(student.row("Course 340"));
  await finger.moveBy(0, -380);
  await expect(student.row("Fall 2039")).toBeAttached({ timeout: 60_000 });
  await finger.moveBy(0, 200);
  const seen = await rowsInView(listOf(student));
  expect(seen.find(({ name }) => name === "Course 340")?.top).toBeCloseTo(195, -1.5);
  await student.drop(finger);
  await expect(student.notice()).toContainText(/Course 340 is now in Fall 203/);
});

test("a course drags to another semester, the hours follow, and Undo takes it back", async ({
  student,
}) => {
  const courses = [
    { semesterId: "s1" },
    { semesterId: "s1", creditHours: 4 },
    { semesterId: "s2" },
  ];
  const before = ["Fall 2024", "Course 1", "Course 2", "Fall 2025", "Course 3"];
  await student.restore(planOf({ semesters: [{}, {}], courses }), "Semesters");
  await student.drag("Course 1", "Course 2");
  await student.expectRows(before);
  await student.drag("Course 2", "Course 3");
  await student.expectRows(["Fall 2024", "Course 1", "Fall 2025", "Course 2", "Course 3"]);
  await expect(student.notice()).toContainText("Course 2 is now in Fall 2025");
  await expect(student.button("Go to Fall 2025, 7 hours")).toBeVisible();
  await student.tap("Undo");
  await student.expectRows(before);
});

test("Anderson's 47 courses are placed in its eight semesters in at most 65 taps", async ({
  student,
}) => {
  test.slow();
  const plan = casePlan("anderson-mechanical-engineering");
  const emptied = plan.courses.map((course) => ({ ...course, semesterId: null }));
  await student.restore({ ...plan, courses: emptied });

  const taps = await student.countTaps(async () => {
    await student.goTo("Semesters");
    for (const { id, term, year } of plan.semesters) {
      const courses = plan.courses.filter(({ semesterId }) => semesterId === id);
      await student.tap(new RegExp(`^Pick from plan for ${term} ${year}`, "i"));
      for (const { title } of courses) {
        const row = student.sheet().getByText(title, { exact: true });
        await row.scrollIntoViewIfNeeded();
        await row.tap();
      }
      await student.tap(`Add ${courses.length} courses`);
      await expect(student.sheet()).toHaveCount(0);
    }
  });

  expect(taps).toBeLessThanOrEqual(65);
  await expect(student.button(/^Pick from plan/)).toHaveCount(0);
  const saved = readBackup((await student.backUp()).text).plan;
  expect(saved.courses).toHaveLength(47);
  expect(saved.courses).toMatchObject(
    plan.courses.map(({ id, semesterId }) => ({ id, semesterId })),
  );
});
