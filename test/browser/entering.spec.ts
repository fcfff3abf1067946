import { findById } from "../../src/domain/records";
import { AWKWARD_TEXTS } from "../support/arbitraries";
import { casePlan, EXPECTED } from "../support/cases";
import { failNextWrite, spoilWrite } from "../support/mishaps";
import { planOf } from "../support/plans";
import { expect, test } from "./fixtures";

const STATUS = { planned: "Planned", in_progress: "In progress", completed: "Completed" };

test("a real degree plan, typed in on a fresh install, gives its expected figures", async ({
  student,
}) => {
  test.slow();
  const name = "anderson-mechanical-engineering";
  const plan = casePlan(name);
  await student.page.emulateMedia({ reducedMotion: "reduce" });

  await student.goTo("Semesters");
  for (const semester of plan.semesters) {
    await student.tap("Add semester");
    // Each later one is the one proposed.
    if (semester === plan.semesters[0]) {
      await student.choose("Term", "Fall");
      await student.field("Year").fill("2024");
    }
    await student.tap("Save");
  }

  await student.goTo("Plan");
  for (const group of plan.groups) {
    await student.tap("Add group");
    await student.field("Name").fill(group.name);
    await student.field("Required hours").fill(String(group.requiredHours));
    await student.tap("Save");
  }

  for (const group of [...plan.groups].reverse()) {
    await student.tap(`Add course to ${group.name}`);
    for (const course of plan.courses.filter(({ groupId }) => groupId === group.id)) {
      const { term, year } = findById(plan.semesters, course.semesterId)!;
      const picks = {
        Semester: `${term === "fall" ? "Fall" : "Spring"} ${year}`,
        Status: STATUS[course.status],
        Grade: course.grade ?? "None",
      };
      await student.fillCourse({
        title: course.title,
        code: course.code!,
        hours: String(course.creditHours),
      });
      for (const [label, option] of Object.entries(picks)) {
        if (!(await student.button(`${label}: ${option}`).isVisible()))
          await student.choose(label, option);
      }
      await student.tap("Save and add another");
      await expect(student.notice()).toContainText(`${course.title} saved`);
      await expect(student.field("Title")).toHaveValue("");
    }
    await student.tap("Back");
  }
  await student.expectFigures(EXPECTED[name]);
});

test.describe("in a new course's form", () => {
  test.beforeEach(async ({ student }) => {
    await student.restore(
      planOf({
        groups: [{ name: "Core" }],
        semesters: [{}],
        courses: [{ title: "Choir", code: "MUS 1", groupId: "g1", grade: "B" }],
      }),
      "Plan",
    );
    await student.tap("Add course to Core");
  });

  test("the next 3-hour planned course costs one tap besides typing", async ({ student }) => {
    for (const title of ["Ethics", "Logic"]) {
      await expect(student.field("Title")).toBeFocused();
      await student.page.keyboard.type(`${title}\n${title[0]} 101\n`);
      await expect(student.field("Credit hours")).toBeFocused();
      await student.tap("Save and add another");
      await expect(student.notice()).toContainText(`${title} saved`);
    }
    await student.tap("Back");
    await student.expectRows(["Core", "Choir", "Ethics", "Logic"]);
    await expect(student.row("Logic")).toContainText("L 101 · 3 hours");
    await expect(student.button("Grade Logic, now Planned")).toBeVisible();
  });

  test("“Save and add another” keeps what courses share, and clears the rest", async ({
    student,
  }) => {
    await student.fillCourse({ title: "Ethics", code: "PHIL 1", hours: "3,5", grade: "A" });
    await student.choose("Semester", "Fall 2024");
    await student.toggle("Transfer credit").tap();
    await student.toggle("Retaken or replaced").tap();
    await student.field("Notes").fill("Good one");
    await student.tap("Save and add another");

    for (const field of ["Title", "Code", "Notes"])
      await expect(student.field(field)).toHaveValue("");
    await expect(student.field("Credit hours")).toHaveValue("3.5");
    await expect(
      student.button(/Group: Core|Semester: Fall 2024|Status: Completed|Grade: None/),
    ).toHaveCount(4);
    await expect(student.page.getByRole("switch", { checked: true })).toHaveText([
      /Transfer/,
      /Exclude/,
    ]);
  });

  test("the GPA forecast follows the grade, the hours and the switches", async ({ student }) => {
    const forecast = student.page.getByRole("img", { name: /^Overall GPA/ });
    await expect(student.picker("Grade")).toBeDisabled();
    await student.fillCourse({ title: "Ethics", grade: "A" });
    await expect(forecast).toHaveAccessibleName(/3.00 now, 3.50 after/);
    await student.toggle("Transfer credit").tap();
    await expect(forecast).toHaveAccessibleName(/3.00 after/);
    await student.toggle("Exclude from GPA").tap();
    await student.tap("Half an hour more");
    await expect(forecast).toHaveAccessibleName(/3.54 after/);
    await student.tap("Save");
    await student.expectFigures({ gpa: "3.54" });
  });

  test("leaving Completed asks before it clears the grade", async ({ student }) => {
    await student.fillCourse({ title: "Ethics", grade: "A" });
    await student.choose("Status", "Planned");
    await student.tap("Cancel");
    await expect(student.button(/Status: Completed|Grade: A/)).toHaveCount(2);
    await student.choose("Status", "Planned");
    await student.tap("Clear grade");
    await expect(student.button(/Status: Planned|Grade: None/)).toHaveCount(2);
  });

  test("the semester picker makes a semester without losing the form", async ({ student }) => {
    await student.fillCourse({ title: "Ethics" });
    await student.choose("Semester", "New semester");
    await student.tap("Save");
    await expect(student.picker("Semester")).toContainText("Spring 2025");
    await student.tap("Save");
    await expect(student.row("Ethics")).toContainText("Spring 2025");
    await student.expectRows(["Core", "Choir", "Ethics"]);
  });

  test("going back asks before it discards what was typed", async ({ student }) => {
    await student.fillCourse({ title: "Ethics" });
    await student.tap("Back");
    await student.tap("Keep editing");
    await expect(student.field("Title")).toHaveValue("Ethics");
    await student.tap("Back");
    await student.tap("Discard changes");
    await student.expectRows(["Core", "Choir"]);
  });

  test("a new choice in a picker counts as a change, until it is taken back", async ({
    student,
  }) => {
    await student.choose("Group", "Ungrouped");
    await student.tap("Back");
    await student.tap("Keep editing");
    await student.choose("Group", "Core");
    await student.tap("Back");
    await student.expectRows(["Core", "Choir"]);
  });

  test("a double tap on Save saves once", async ({ student }) => {
    await student.fillCourse({ title: "Ethics" });
    await student.button("Save").evaluate((save: HTMLElement) => [save.click(), save.click()]);
    await student.expectRows(["Core", "Choir", "Ethics"]);
    expect(JSON.parse((await student.backUp()).text).courses).toHaveLength(2);
  });

  test("a failed write says why, keeps what was typed, and can be tried again", async ({
    student,
  }) => {
    await student.fillCourse({ title: "Ethics" });
    await failNextWrite(student.page);
    await student.tap("Save");
    await expect(student.sheet("Not saved")).toContainText("storage is full");
    await student.tap("Close");
    await student.tap("Save");
    await student.expectRows(["Core", "Choir", "Ethics"]);
    await student.reopen();
    await student.expectFigures({ coursesInPlan: 2 });
  });

  test("Transfer credit takes back the exclusion that it brought, and no other", async ({
    student,
  }) => {
    const [transfer, excluded] = [
      student.toggle("Transfer credit"),
      student.toggle("Exclude from GPA"),
    ];
    await student.fillCourse({ title: "Ethics", grade: "A" });
    for (const turned of [excluded, transfer, transfer]) await turned.tap();
    await expect(excluded).toBeChecked();
    for (const turned of [excluded, transfer]) await turned.tap();
    await student.tap("Save and add another");
    await student.fillCourse({ title: "Logic", grade: "C" });
    await transfer.tap();
    await student.tap("Save");
    await student.openRow("Ethics");
    await transfer.tap();
    await student.tap("Save");
    await student.expectFigures({ gpa: "3.00", gpaWithTransfer: "3.00" });
    await student.goTo("Plan");
    await expect(student.text(/Excluded/)).toHaveCount(0);
  });

  test("with Exclude and Retaken both on, neither hint says that something still counts", async ({
    student,
  }) => {
    await student.fillCourse({ title: "Ethics", grade: "F" });
    await student.toggle("Exclude from GPA").tap();
    await student.toggle("Retaken or replaced").tap();
    await expect(student.page.getByRole("switch", { checked: true })).toHaveText([
      /Its grade doesn't count\W*$/,
      /Its hours don't count\W*$/,
    ]);
  });

  test("a slow write erases nothing that is typed meanwhile, and is never offered for discarding", async ({
    student,
  }) => {
    await student.fillCourse({ title: "Ethics" });
    await spoilWrite(student.page, 2, 2500);
    await student.tap("Save and add another");
    await student.page.keyboard.type("Logic");
    await expect(student.notice()).toContainText("Ethics saved");
    await expect(student.field("Title")).toHaveValue("Logic");

    await spoilWrite(student.page, 2, 4000);
    await student.tap("Save");
    await student.tap("Back");
    await student.expectRows(["Core", "Choir", "Ethics", "Logic"]);
    await expect(student.sheet()).toHaveCount(0);
  });

  test("“Save and add another” gives back a course that it could not save", async ({ student }) => {
    await student.fillCourse({ title: "Ethics", grade: "A" });
    await failNextWrite(student.page);
    await student.tap("Save and add another");
    await student.tap("Close");
    await expect(student.field("Title")).toHaveValue("Ethics");
    await student.tap("Back");
    await student.tap("Keep editing");
    await student.tap("Save");
    await student.expectFigures({ gpa: "3.50" });
  });

  test("the browser asks before a reload drops what was typed", async ({ student }) => {
    await student.fillCourse({ title: "Ethics" });
    const asking = student.page.waitForEvent("dialog");
    await student.page.evaluate("void setTimeout(() => location.reload())");
    expect((await asking).type()).toBe("beforeunload");
    await (await asking).dismiss();
    await expect(student.field("Title")).toHaveValue("Ethics");
  });

  test("a semester's preview keeps its term without a year, and “+” then gives the proposed year", async ({
    student,
  }) => {
    await student.choose("Semester", "New semester");
    await student.choose("Term", "Summer");
    await student.field("Year").fill("");
    await expect(student.text("In your semesters").locator("../..")).toContainText(
      /Summer(?! \d{4})/,
    );
    await student.tap("Later");
    await expect(student.field("Year")).toHaveValue("2025");
  });

  test("“Count both” lets an ensemble earn its hours each term", async ({ student }) => {
    await student.fillCourse({ title: "Choir", code: "MUS 1", grade: "Pass" });
    await student.tap("Save");
    await student.tap("Count both");
    await student.expectFigures({ completedHours: 6, completedCourses: 2 });
  });

  test("text that looks like SQL, HTML or a template stays text", async ({ student }) => {
    const titles = AWKWARD_TEXTS.filter((text) => !text.includes("\n"));
    for (const title of titles) {
      await student.fillCourse({ title });
      await student.tap("Save and add another");
      await expect(student.notice()).toContainText(`${title} saved`);
    }
    await student.reopen();
    await student.goTo("Plan");
    await student.expectRows(["Core", "Choir", ...titles]);
  });
});

test("long names show whole in the pickers, and each semester with its hours", async ({
  student,
}) => {
  const name = "Common Engineering Core, Mathematics and Sciences, part II";
  await student.restore(
    planOf({ groups: [{ name }], semesters: [{}], courses: [{ groupId: "g1", semesterId: "s1" }] }),
    "Plan",
  );
  await student.openRow("Course 1");
  const shown = student.picker("Group").getByText(name);
  expect(await shown.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
  expect((await student.picker("Group").boundingBox())?.width).toBe(358);
  await student.picker("Semester").tap();
  await expect(student.page.getByRole("radio", { checked: true })).toHaveAccessibleName(
    "Fall 2024, 3 hours",
  );
});
