import { Finger, middleOf } from "../support/Finger";
import { planOf } from "../support/plans";
import { expect, test } from "./fixtures";

test("headings say what is left, a long list is offered as a menu, and a shared row stays put", async ({
  student,
}) => {
  await student.restore(
    planOf({
      groups: [
        { name: "Arts", requiredHours: 6 },
        { name: "Writing", requiredHours: 3 },
        { name: "Major", requiredHours: 12.5 },
      ],
      courses: [
        ...Array(3).fill({ groupId: "g1" }),
        { title: "Rhetoric", groupId: "g3", alsoGroupIds: ["g2"], grade: "A" },
        { groupId: "g3", grade: "F" },
        { groupId: "g3", status: "in_progress" },
      ],
    }),
    "Plan",
  );
  await expect(student.button("Arts, 0 of 6 hours, 9 planned")).toBeVisible();
  await student.tap("Choose from these in Arts. Lists 9 hours, and needs 6");
  await student.tap("Choose from these");
  await expect(student.row("Arts")).toContainText("6 to choose");
  await expect(student.button(/^Choose Course/)).toHaveCount(3);
  await expect(student.button(/^Choose from these/)).toHaveCount(0);
  await expect(student.row("Writing")).toContainText("Done");

  const finger = await Finger.on(student.page);
  await finger.down(await middleOf(student.row("Rhetoric").first()));
  await student.page.waitForTimeout(800);
  await expect(student.page.getByTestId("lifted")).toHaveCount(0);
  await finger.moveBy(0, 40);
  await finger.up();

  await student.toggle("Hide taken courses").tap();
  await expect(student.row("Rhetoric")).toHaveCount(0);
  await expect(student.row("Major")).toContainText("3 in progress · 3 to retake · 3.5 to choose");
});

test("both empty tabs, and Plan's header, lead to the import", async ({ student }) => {
  async function expectImportFrom(tab: string) {
    await student.goTo(tab);
    await student.tap("Import courses");
    await expect(student.heading("Import courses")).toBeVisible();
    await student.tap("Back");
  }
  await expectImportFrom("Plan");
  await expectImportFrom("Semesters");
  await student.restore(planOf({ groups: [{}] }));
  await expectImportFrom("Plan");
});
