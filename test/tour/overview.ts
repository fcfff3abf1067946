import { caseText } from "../support/cases";
import type { Legs } from "./legs";

export const overview: Legs = {
  async "first launch"(student, stop) {
    await stop("me-first-launch");
    await student.tap(/^Overall GPA/);
    await stop("breakdown-empty");
    await student.tap("Go to Plan");
    await stop("plan-empty");
    await student.tap("Add a group");
    await stop("group-new");
    await student.field("Required hours").fill("301");
    await student.tap("Save");
    await stop("group-errors");
    await student.tap("Back");
    await stop("discard-sheet");
    await student.tap("Keep editing");
    await student.tap("Core");
    await student.field("Required hours").fill("33");
    await student.tap("Save");
    await stop("plan-one-group");
    await student.goTo("Me");
    await stop("me-no-courses");
    await student.tap(/^Your degree/);
    await stop("degree-no-courses");
    await student.tap("Back");
    await student.goTo("Settings");
    await stop("settings-never-backed-up");
    await student.goTo("Semesters");
    await stop("semesters-empty");
    await student.tap("Add a semester");
    await student.picker("Term").tap();
    await stop("semester-new");
  },

  async reading(student, stop) {
    await student.restore(caseText("junior"));
    await student.reopen();
    await stop("me");
    await student.tap(/^Overall GPA/);
    await stop("breakdown");
    await student.tap("Back");
    for (const tab of ["Plan", "Semesters", "Settings"]) {
      await student.goTo(tab);
      await stop(tab.toLowerCase());
    }
    await student.tap("About and licenses");
    await stop("about");
    await student.tap("Back");
    await student.tap("Help");
    await stop("help");
    await student.heading("Backup and restore").scrollIntoViewIfNeeded();
    await stop("help-figures");
    await student.tap("How do I move to a new phone?");
    await stop("help-questions");
  },
};
