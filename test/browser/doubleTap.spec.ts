import type { Locator } from "@playwright/test";
import { caseText } from "../support/cases";
import { Finger, middleOf } from "../support/Finger";
import { ROUGH_LIST } from "../support/pastedTexts";
import { planOf } from "../support/plans";
import type { Student } from "../support/Student";
import { tapTwice } from "../support/tapTwice";
import { expect, test } from "./fixtures";

const PLAN = planOf({
  groups: [{ name: "Core", requiredHours: 30 }],
  semesters: [{ year: 2026 }],
  courses: [
    ...["A", "B", "C", "F"].map((grade) => ({ grade, groupId: "g1", semesterId: "s1" })),
    { groupId: "g1" },
    { groupId: "g1" },
    // Low enough that the grade sheet rises under its chip.
    { title: "Ethics", groupId: "g1" },
  ],
});

/** A button's name, or a way to any other control. */
type Step = string | RegExp | ((student: Student) => Locator | Promise<Locator>);

const byRole =
  (role: "tab" | "radio", name: string): Step =>
  ({ page }) =>
    page.getByRole(role, { name, exact: true });
const tab = (name: string) => byRole("tab", name);
const row =
  (name: string): Step =>
  (student) =>
    student.row(name).getByText(name, { exact: true });
const filled =
  (field: string, text: string, button: string): Step =>
  async (student) => {
    await student.field(field).fill(text);
    return student.button(button);
  };

const restoring: Step = async (student) => {
  await student.pickFile("Restore", caseText("retakes"));
  return student.button("Replace all data");
};

// prettier-ignore
const JOURNEYS: Record<string, Step[]> = {
  "courses and groups": [
    tab("Plan"), /^Grade Ethics/, "Cancel", /^Grade Ethics/, "B+", "Undo",
    row("Ethics"), /^Status: /, byRole("radio", "In progress"), "Back", "Keep editing", "Save",
    row("Ethics"), "Delete", "Delete course", "Dismiss",
    "Add course to Core", filled("Title", "Logic", "Save and add another"),
    filled("Title", "Art", "Back"), "Discard changes",
    "Add group", "Major", "Save", row("Core"), "Delete", "Cancel", "Back",
  ],
  "semesters and settings": [
    tab("Semesters"), /^Pick from plan/, ({ page }) => page.getByRole("checkbox").first(),
    "Add 1 course", row("Fall 2026"), "Delete", "Delete semester", "Add semester", "Save",
    tab("Settings"), "Back up", "Yes, it's saved", /^D-, /, "Delete", "Delete letter",
    "Reset to 4.0 default", "Reset scale", /^B, /, "Delete", "Close", "Back",
    /^Match your school/, byRole("radio", "3"), "Save",
  ],
  "Me and what it leads to": [
    /^Overall GPA/, "Back", "Help", "Back",
    /^Your degree/, filled("Hours your degree needs", "120", "Save"),
    /to retake/, "Plan the retake", "Save",
    ({ page }) => page.getByTestId("open-what-if"), /^Try a grade for Course 6/, "B", "Back",
    tab("Plan"), "Grade Course 4, now Planned", "A", /^Replace the old grade/,
  ],
  "importing and restoring": [
    tab("Plan"), "Import courses", filled("Your courses", ROUGH_LIST, "Review"),
    /^Import \d/, "Keep reviewing", "A+: Choose", "Add A+ to the scale",
    filled("Points", "4", "Add to the scale"), /^1 line wasn't read/, "Close",
    /^Senior Thesis/, "Back", "Calculus: Count once", /^Count once, and replace/,
    /^Import \d/, "Import the rest", "Undo",
    tab("Settings"), restoring, /^Undo restore/, "Cancel", /^Earlier plans/, "Close",
  ],
};

const WAYS = [
  { gap: 80, by: "touch", reducedMotion: "reduce" },
  { gap: 200, by: "mouse", reducedMotion: "no-preference" },
  { gap: 400, by: "touch", reducedMotion: "no-preference" },
] as const;

async function controlFor(student: Student, step: Step) {
  const control = await (typeof step === "function" ? step(student) : student.button(step));
  await control.waitFor();
  return control;
}

/** All that a screen reader finds, and the field in use. A notice's words go by the clock. */
const seenBy = async ({ page }: Student) => ({
  screen: (await page.locator("#root").ariaSnapshot()).replace(/- status.*/, ""),
  field: await page.evaluate(
    () => document.querySelector("input:focus, textarea:focus")?.ariaLabel,
  ),
});

for (const [journey, steps] of Object.entries(JOURNEYS)) {
  for (const { gap, by, reducedMotion } of WAYS) {
    test(`double taps ${gap} ms apart by ${by} end as single taps do: ${journey}`, async ({
      student: clumsy,
      otherStudent: careful,
    }) => {
      const both = <T>(act: (student: Student) => Promise<T>) =>
        Promise.all([clumsy, careful].map(act));
      const expectAlike = (when: string) =>
        expect(async () => {
          const [doubled, single] = await both(seenBy);
          expect(doubled, when).toEqual(single);
        }).toPass({ timeout: 15_000 });

      await both(({ page }) => page.emulateMedia({ reducedMotion }));
      await both((student) => student.restore(PLAN));
      for (const step of steps) {
        const [twice, once] = await both((student) => controlFor(student, step));
        await expectAlike(`before ${once}`);
        await Promise.all([clumsy.doubleTap(twice, gap, by), careful.tapOn(once)]);
      }
      await both(({ page }) => page.getByRole("tablist").waitFor());
      await expectAlike("at the end");
    });
  }
}

test("a quick tap elsewhere, a stepper's second tap and a hold after a tap all count", async ({
  student,
}) => {
  const { page } = student;
  await page.emulateMedia({ reducedMotion: "reduce" });
  await student.restore(PLAN, "Plan");
  await student.openRow("Ethics");
  await student.doubleTap(student.button("Half an hour more"), 80);
  await expect(student.field("Credit hours")).toHaveValue("4");

  const [transfer, exclude] = [
    student.toggle("Transfer credit"),
    student.toggle("Exclude from GPA"),
  ];
  await tapTwice(page, await middleOf(transfer), 80, "touch", await middleOf(exclude));
  await expect(transfer).toBeChecked();
  await expect(exclude).not.toBeChecked();
  await student.tap("Save");

  const spot = await middleOf(student.row("Course 1"));
  await student.tapChip("Ethics");
  await student.sheet().waitFor();
  const finger = await Finger.on(page);
  await page.touchscreen.tap(spot.x, spot.y);
  await student.sheet().waitFor({ state: "hidden" });
  await finger.down(spot);
  await expect(page.getByTestId("lifted")).toBeVisible();
});
