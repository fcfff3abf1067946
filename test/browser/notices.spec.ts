import type { Locator } from "@playwright/test";
import { planOf } from "../support/plans";
import type { Student } from "../support/Student";
import { expect, test } from "./fixtures";

const TITLE = "Entrepreneurship and Society in the Modern World";
const PLAN = planOf({ groups: [{ name: "Core" }], courses: [{ title: TITLE, groupId: "g1" }] });

async function gradeByChip(student: Student) {
  await student.restore(PLAN, "Plan");
  await student.tapChip(TITLE);
  await student.tap("A");
  await student.button("Undo").waitFor();
}

test("Undo is not offered over a form, and comes back unless the form saves a change", async ({
  student,
}) => {
  await gradeByChip(student);
  await student.openRow(TITLE);
  await expect(student.notice()).toBeEmpty();
  await student.tap("Back");
  await student.tap("Undo");
  await expect(student.button(`Grade ${TITLE}, now Planned`)).toBeVisible();

  await student.tapChip(TITLE);
  await student.tap("B");
  await student.button("Undo").waitFor();
  await student.openRow(TITLE);
  await student.field("Code").fill("PHIL 201");
  await student.tap("Save");
  await student.expectFigures({ gpa: "3.00" });
  await expect(student.notice()).not.toContainText("graded");
});

/** Scrolls the page that holds `part` to its end, and gives the foot of its lowest text or field. */
const footOfPage = (part: Locator) =>
  part.evaluate((element) => {
    let page = element.parentElement!;
    while (getComputedStyle(page).overflowY !== "auto") page = page.parentElement!;
    page.scrollTop = page.scrollHeight;
    const parts = [...page.querySelectorAll("[dir=auto], textarea")];
    return Math.max(...parts.map((one) => one.getBoundingClientRect().bottom));
  });

for (const size of [100, 200]) {
  test(`a notice covers no last row or field with text at ${size}%`, async ({ student }) => {
    const { page } = student;
    async function expectClear(part: Locator) {
      const gap = async () =>
        (await student.notice().locator("> *").boundingBox())!.y - (await footOfPage(part));
      await expect.poll(gap).toBeGreaterThanOrEqual(0);
    }
    await page.setViewportSize({ width: 320, height: 640 });
    const browser = await page.context().newCDPSession(page);
    await browser.send("Page.setFontSizes", { fontSizes: { standard: 0.16 * size } });
    await student.reopen();

    await gradeByChip(student);
    await expect(student.button("Dismiss")).toBeInViewport({ ratio: 1 });
    await expectClear(student.row(TITLE));
    await student.goTo("Me");
    await expectClear(page.getByTestId("stat-gpa"));
    for (const screen of [/^Overall GPA/, "Help"]) {
      await student.tap(screen);
      await student.button("Back").waitFor();
      await expectClear(page.getByRole("heading", { level: 2 }).last());
      await student.tap("Back");
    }

    await student.goTo("Plan");
    await student.tap("Add course to Core");
    await student.field("Title").fill("Logic");
    await student.tap("Save and add another");
    await expect(student.notice()).toContainText("Logic");
    await expectClear(student.field("Notes"));
  });
}
