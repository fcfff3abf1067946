import { AxeBuilder } from "@axe-core/playwright";
import type { Locator } from "@playwright/test";
import { caseText } from "../support/cases";
import { planOf } from "../support/plans";
import { TOUR } from "../tour";
import { expect, test } from "./fixtures";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** Text outside any Text. A browser draws or skips it, but to React Native it is an error. */
function bareText() {
  return [...document.querySelectorAll("#root :not([dir=auto], [dir=auto] *)")]
    .filter((view) => [...view.childNodes].some((child) => child instanceof Text))
    .map((view) => view.outerHTML.slice(0, 200));
}

for (const colorScheme of ["light", "dark"] as const) {
  for (const [leg, walk] of Object.entries(TOUR)) {
    test(`no axe violation or bare text in ${colorScheme}: ${leg}`, async ({
      student,
      complaints,
    }) => {
      await student.page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
      await walk(student, async (stop) => {
        // Lets a closed sheet leave, and a pressed control come back to its colour.
        await student.page.waitForTimeout(300);
        const { violations } = await new AxeBuilder({ page: student.page })
          .setLegacyMode()
          .withTags(WCAG_22_AA)
          .analyze();
        const found = violations.map(
          ({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
        );
        expect.soft(found, stop).toEqual([]);
        expect.soft(await student.page.evaluate(bareText), stop).toEqual([]);
      });
      if (leg === "trouble")
        expect(complaints.splice(0)).toEqual([expect.stringContaining("toFixed")]);
    });
  }
}

/** Reaches a control by Tab alone, and presses a key on it. */
async function tabTo(control: Locator, key = "Enter") {
  const { keyboard } = control.page();
  const isFocused = () => control.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < 60 && !(await isFocused()); presses++)
    await keyboard.press("Tab");
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

test("a keyboard alone gets from first launch to a GPA", async ({ student }) => {
  const { page } = student;
  await tabTo(student.button("Add your first group"));
  await expect(student.field("Name")).toBeFocused();
  await page.keyboard.type("Core\n12\n");
  await tabTo(page.getByRole("tab", { name: "Me", exact: true }), "ArrowRight");
  await page.keyboard.press("Space");
  await tabTo(student.button("Add course to Core"));
  await expect(student.field("Title")).toBeFocused();
  await page.keyboard.type("Ethics");
  await tabTo(student.picker("Status"));
  await tabTo(page.getByRole("radio", { name: "Completed" }), "Space");
  await expect(student.picker("Status")).toBeFocused();
  await tabTo(student.picker("Grade"));
  await tabTo(page.getByRole("radio", { name: "B+" }));
  await tabTo(student.toggle("Transfer credit"), "Space");
  await tabTo(student.button("Save"));
  await expect(student.button("Add course to Core")).toBeFocused();
  await student.expectFigures({ gpa: "—", gpaWithTransfer: "3.33", completionPercent: 25 });
});

test("a keyboard moves courses and groups, and hears where they went", async ({ student }) => {
  await student.restore(
    planOf({ groups: [{}, {}], courses: [{ groupId: "g1" }, { groupId: "g1" }] }),
    "Plan",
  );
  for (const [name, move, heard] of [
    ["Course 1", "Move down", "Course 1 is now 2 of 2 in Group 1"],
    ["Course 1", "Move down", "Course 1 is now 1 of 1 in Group 2"],
    ["Group 2", "Move up", "Group 2 is now group 1 of 2"],
  ]) {
    await tabTo(student.button(`Actions for ${name}`));
    await tabTo(student.button(move));
    await expect(student.notice()).toContainText(heard);
    await expect(student.button(`Actions for ${name}`)).toBeFocused();
  }
  await student.expectRows(["Group 2", "Course 1", "Group 1", "Course 2"]);
});

test("a sheet holds the focus, and gives it back on Escape", async ({ student }) => {
  await student.goTo("Settings");
  await tabTo(student.button("Reset to 4.0 default"));
  await expect(student.heading("Reset the scale?")).toBeFocused();
  // As when Tab comes back from the browser's own bar.
  await student.page.locator("[aria-label='Back up']").focus();
  await expect(student.heading("Reset the scale?")).toBeFocused();
  for (const [key, lands] of [
    ["Tab", "Reset scale"],
    ["Tab", "Cancel"],
    ["Tab", "Reset scale"],
    ["Shift+Tab", "Cancel"],
    ["Escape", "Reset to 4.0 default"],
  ]) {
    await student.page.keyboard.press(key);
    await expect(student.button(lands)).toBeFocused();
  }
});

test("a chosen theme is remembered, and the other one never shows", async ({ student }) => {
  const [light, dark, splash] = ["rgb(233, 236, 248)", "rgb(22, 23, 31)", "rgb(212, 26, 34)"];
  const body = student.page.locator("body");
  await student.page.emulateMedia({ colorScheme: "dark" });
  await expect(body).toHaveCSS("background-color", dark);
  await student.page.emulateMedia({ colorScheme: "light" });
  await expect(body).toHaveCSS("background-color", light);

  await student.goTo("Settings");
  await student.page.getByRole("radio", { name: "Dark" }).tap();
  await student.restore(caseText("junior"));
  await student.page.addInitScript(() => {
    const seen = new Set();
    Reflect.set(window, "grounds", seen);
    new MutationObserver(() => {
      for (const ground of document.querySelectorAll("body, .bg-canvas"))
        if (ground.checkVisibility({ opacityProperty: true }))
          seen.add(getComputedStyle(ground).backgroundColor);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await student.reopen();
  expect(await student.page.evaluate("[...grounds]")).toEqual([splash, dark]);
});
