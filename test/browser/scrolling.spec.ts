import type { Locator } from "@playwright/test";
import { groupsOf } from "../../src/domain/membership";
import { rowsInView } from "../support/listView";
import { planOf } from "../support/plans";
import { seededPlan } from "../support/seededPlan";
import { expect, test } from "./fixtures";

/** Scrolls to one end, and counts the different courses that came into view on the way. */
async function coursesSeen(list: Locator, direction: 1 | -1): Promise<number> {
  const seen = new Set<string>();
  const edge = direction > 0 ? "Add course to Group 4" : /^Group 1, /;
  await expect(async () => {
    const inView = await list.evaluate((scroller) => {
      const { top, bottom } = scroller.getBoundingClientRect();
      const boxes = [...scroller.querySelectorAll("button")].map((row) => ({
        row,
        box: row.getBoundingClientRect(),
      }));
      const shown = boxes.filter(({ box }) => box.bottom > top && box.top < bottom);
      const filled =
        shown.length > 0 && shown[0].box.top < top + 30 && shown.at(-1)!.box.bottom > bottom - 100;
      return filled
        ? shown.flatMap(({ row }) => (row.ariaLabel?.includes("·") ? row.ariaLabel : []))
        : null;
    });
    expect(inView, "part of the list is blank").not.toBeNull();
    for (const course of inView!) seen.add(course);
    await expect(list.getByRole("button", { name: edge }))
      .toBeInViewport({ timeout: 50 })
      .finally(() => list.evaluate((scroller, by) => (scroller.scrollTop += by), direction * 400));
  }).toPass({ intervals: [50], timeout: 60_000 });
  return seen.size;
}

test("a long plan shows every course, with no blank stretch, after rows come and go", async ({
  student,
}) => {
  test.slow();
  const plan = seededPlan(120, 11);
  const list = student.planList();
  // A shared course has a row in each of its groups.
  const rowCount = (hidden: boolean) =>
    plan.courses.filter(({ status }) => !hidden || status !== "completed").flatMap(groupsOf).length;
  await student.restore(plan, "Plan");
  expect(await coursesSeen(list, 1)).toBe(rowCount(false));

  for (const hidden of [true, false]) {
    await student.toggle("Hide taken courses").tap();
    await expect(student.toggle("Hide taken courses")).toBeChecked({ checked: hidden });
    await coursesSeen(list, -1);
    expect(await coursesSeen(list, 1)).toBe(rowCount(hidden));
  }
});

test("Hide keeps the student's place, and a new group is brought into view", async ({
  student,
}) => {
  const list = student.planList();
  const courses = Array.from({ length: 200 }, (_, at) => ({
    title: `${at % 2 ? "Taken" : "Open"} ${at}${at % 3 ? "" : " with a title that wraps".repeat(3)}`,
    groupId: `g${1 + Math.floor(at / 20)}`,
    grade: at % 2 ? "B" : null,
  }));
  await student.restore(planOf({ groups: Array(10).fill({}), courses }), "Plan");
  await list.evaluate((scroller) => (scroller.scrollTop = 7000));
  const { name } = (await rowsInView(list)).find((row) => row.name.startsWith("Open"))!;
  await student.row(name).evaluate((row) => row.scrollIntoView());
  const [top] = await rowsInView(list);

  for (const hidden of [true, false]) {
    await student.toggle("Hide taken courses").tap();
    await expect(student.toggle("Hide taken courses")).toBeChecked({ checked: hidden });
    await expect.poll(async () => (await rowsInView(list))[0]).toEqual(top);
  }

  await student.tap("Add group");
  await student.field("Name").fill("Minor");
  await student.tap("Save");
  await expect.poll(async () => (await rowsInView(list)).at(-1)?.name).toBe("Minor");
});

test("a long breakdown scrolls to its last row", async ({ student }) => {
  await student.restore(seededPlan(2000, 11));
  await student.tap(/^Overall GPA/);
  await student.heading("By semester").hover();
  await expect(async () => {
    await student.page.mouse.wheel(0, 600);
    await expect(student.page.getByTestId("gpa-transfer")).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 30_000 });
});
