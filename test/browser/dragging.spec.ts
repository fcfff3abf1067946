import { Finger, middleOf } from "../support/Finger";
import { rowsInView } from "../support/listView";
import { failNextWrite, spoilWrite } from "../support/mishaps";
import { planOf } from "../support/plans";
import type { Student } from "../support/Student";
import { expect, test } from "./fixtures";

const SHORT = planOf({
  groups: [{ name: "Core" }, { name: "Major" }],
  courses: [
    { title: "Art", groupId: "g1" },
    { title: "Biology", groupId: "g1", grade: "A" },
    { title: "Civics", groupId: "g1", grade: "B" },
    { title: "Drama", groupId: "g1" },
    { title: "Ethics", groupId: "g2" },
    { title: "French", groupId: "g2" },
  ],
});
const LONG = planOf({ groups: [{}], courses: Array(50).fill({ groupId: "g1" }) });

const scrollTop = (student: Student) => student.planList().evaluate((list) => list.scrollTop);

async function expectLastingOrder(student: Student, names: string) {
  await student.expectRows(names.split(" "));
  await student.backUp();
  await student.reopen();
  await student.goTo("Plan");
  await student.expectRows(names.split(" "));
}

async function savedTitles(student: Student): Promise<string[]> {
  await student.backUp();
  await student.reopen();
  return JSON.parse((await student.backUp()).text).courses.map(
    ({ title }: { title: string }) => title,
  );
}

test.describe("in a short plan", () => {
  test.beforeEach(({ student }) => student.restore(SHORT, "Plan"));

  test("a course drags down, and then another drags up", async ({ student }) => {
    await student.drag("Art", "Civics");
    await student.drag("French", "Ethics");
    await expectLastingOrder(student, "Core Biology Civics Art Drama Major French Ethics");
  });

  test("a course drags into another group, and the hours follow", async ({ student }) => {
    await student.drag("Biology", "Ethics");
    await expect(student.row("Major")).toContainText("3 / 9 hours");
    await expectLastingOrder(student, "Core Art Civics Drama Major Ethics Biology French");
  });

  test("Undo takes back the drag of a course, and of a group", async ({ student }) => {
    for (const [name, notice] of [
      ["Biology", "Biology is now 2 of 3 in Major"],
      ["Core", "Core is now group 2 of 2"],
    ]) {
      await student.drag(name, "Ethics");
      await expect(student.notice()).toContainText(notice);
      await student.tap("Undo");
      await student.expectRows("Core Art Biology Civics Drama Major Ethics French".split(" "));
    }
  });

  test("a finger that comes down while a drop settles can drag the next", async ({ student }) => {
    const next = await middleOf(student.row("French"));
    const finger = await student.lift(student.row("Art"));
    await finger.moveBy(0, 55);
    await finger.up();
    await finger.down(next);
    await student.page.getByTestId("lifted").locator("..").getByText("French").waitFor();
    await finger.moveBy(0, -75);
    await student.drop(finger);
    await student.expectRows("Core Biology Art Civics Drama Major French Ethics".split(" "));
  });

  test("a course drags while taken courses are hidden, and they keep their order", async ({
    student,
  }) => {
    await student.toggle("Hide taken courses").tap();
    await expect(student.row("Biology")).toHaveCount(0);
    await student.drag("Drama", "Art");
    await student.toggle("Hide taken courses").tap();
    await expectLastingOrder(student, "Core Drama Art Biology Civics Major Ethics French");
  });

  test("a group drags down and up with its courses", async ({ student }) => {
    await student.drag("Core", "French");
    await expectLastingOrder(student, "Major Ethics French Core Art Biology Civics Drama");
    await student.drag("Core", "Major");
    await expectLastingOrder(student, "Core Art Biology Civics Drama Major Ethics French");
  });

  test("a group's courses fade only while it is lifted, however the drag ends", async ({
    student,
  }) => {
    const faded = student.page
      .locator("[style*='opacity: 0.3'] [data-testid=course-row]")
      .filter({ visible: true });
    const finger = await student.lift(student.row("Core"));
    await expect(faded).toHaveCount(4);
    await student.toggle("Hide taken courses").press("Space");
    await expect(student.row("Biology")).toHaveCount(0);
    await student.drop(finger);
    await expect(faded).toHaveCount(0);
  });

  test("a drag that changes nothing leaves the list ready for the next", async ({ student }) => {
    await student.drop(await student.lift(student.row("Art")));
    await student.drag("Core", "Biology");
    await student.drag("Art", "Biology");
    await expectLastingOrder(student, "Core Biology Art Civics Drama Major Ethics French");
  });

  test("a course drags by mouse", async ({ student }) => {
    const { x, y } = await middleOf(student.row("Civics"));
    await student.row("Art").hover();
    await student.page.mouse.down();
    await student.page.getByTestId("lifted").waitFor();
    await student.page.mouse.move(x, y, { steps: 20 });
    await student.page.mouse.up();
    await expectLastingOrder(student, "Core Biology Civics Art Drama Major Ethics French");
  });

  test("a dropped course stays in its new place while a slow disk saves it", async ({
    student,
  }) => {
    await spoilWrite(student.page, 0, 3000);
    await student.drag("Biology", "Ethics");
    const rows = await student.rows().allInnerTexts();
    expect(rows.findIndex((row) => row.startsWith("Biology"))).toBe(6);
    await expect(student.row("Major")).toContainText("3 / 9 hours");
    await expectLastingOrder(student, "Core Art Civics Drama Major Ethics Biology French");
  });

  test("a drag that starts sideways is no swipe", async ({ student }) => {
    const finger = await student.lift(student.row("Art"));
    await finger.moveBy(-100, 0);
    await finger.moveBy(0, 60);
    await student.drop(finger);
    await expect(student.button("Edit")).toHaveCount(0);
    await student.swipe("Art");
    await expect(student.button("Edit")).toBeVisible();
    await expectLastingOrder(student, "Core Biology Art Civics Drama Major Ethics French");
  });

  test("a drop that can't be saved goes back", async ({ student }) => {
    await student.row("Art").waitFor();
    await failNextWrite(student.page);
    await student.drag("Art", "Civics");
    await student.tap("Close");
    await expectLastingOrder(student, "Core Art Biology Civics Drama Major Ethics French");
  });
});

test("courses that were typed on a fresh install drag after a scroll", async ({ student }) => {
  await student.goTo("Plan");
  for (const group of ["A", "B"]) {
    await student.tap("Add group");
    await student.field("Name").fill(`Group ${group}`);
    await student.tap("Save");
  }
  for (const group of ["B", "A"]) {
    await student.tap(`Add course to Group ${group}`);
    for (const number of [1, 2, 3, 4, 5]) {
      await expect(student.field("Title")).toHaveValue("");
      await student.field("Title").fill(`${group}${number}`);
      await student.tap(number < 5 ? "Save and add another" : "Save");
    }
  }
  await student.row("A5").waitFor();
  await rowsInView(student.planList());
  await student.drag("A1", "A2");
  await (await Finger.on(student.page)).slide({ x: 150, y: 600 }, 0, -400);
  await student.drag("B4", "B2");
  await student.expectRows([
    "Group A",
    ..."A2 A1 A3 A4 A5".split(" "),
    "Group B",
    ..."B1 B4 B2 B3 B5".split(" "),
  ]);
});

test.describe("in a long plan", () => {
  test.beforeEach(async ({ student }) => {
    await student.restore(LONG, "Plan");
    await student.row("Course 12").waitFor();
    await (await Finger.on(student.page)).slide({ x: 150, y: 680 }, 0, -480);
    expect(await scrollTop(student)).toBeGreaterThan(400);
  });

  test("a course drags up after a scroll", async ({ student }) => {
    await student.drag("Course 14", "Course 11");
    expect((await savedTitles(student)).slice(9, 15)).toEqual(
      [10, 14, 11, 12, 13, 15].map((number) => `Course ${number}`),
    );
  });

  test("the lowest course in view, held without moving, lifts and stays", async ({ student }) => {
    const before = await rowsInView(student.planList());
    const view = (await student.planList().boundingBox())!;
    const finger = await Finger.on(student.page);
    await finger.down({ x: 150, y: view.y + view.height - 3 });
    await student.page.getByTestId("lifted").waitFor();
    await finger.up(1000);
    await student.page.getByTestId("lifted").waitFor({ state: "detached" });
    expect(await rowsInView(student.planList())).toEqual(before);
    expect(await savedTitles(student)).toEqual(LONG.courses.map(({ title }) => title));
  });

  test("a course held at the top edge scrolls to the start", async ({ student }) => {
    const finger = await student.lift(student.row("Course 14"));
    await finger.moveBy(0, -410);
    await expect.poll(() => scrollTop(student)).toBeLessThan(3);
    await student.drop(finger);
    expect((await savedTitles(student))[0]).toBe("Course 14");
  });

  test("a course held at the bottom edge travels several screens, to the end", async ({
    student,
  }) => {
    const finger = await student.lift(student.row("Course 14"));
    await finger.moveBy(0, 220);
    await expect(student.button("Add course to Group 1")).toBeInViewport({
      ratio: 1,
      timeout: 60_000,
    });
    await expect(student.row("Course 14")).toBeInViewport();
    await student.drop(finger);
    expect((await savedTitles(student)).at(-1)).toBe("Course 14");
  });
});
