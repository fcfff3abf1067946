import { planOf } from "../support/plans";
import type { Legs } from "./legs";

export const courses: Legs = {
  async "course form"(student, stop) {
    await student.restore(
      planOf({
        groups: [{ name: "Major" }],
        semesters: [{}, {}],
        courses: [
          {
            title: "Operating Systems",
            code: "CS 340",
            grade: "D",
            groupId: "g1",
            semesterId: "s1",
          },
        ],
      }),
      "Plan",
    );
    await student.tap("Add course to Major");
    await stop("course-new");
    await student.field("Credit hours").fill("13");
    await student.tap("Save");
    await stop("course-errors");
    await student.fillCourse({
      title: "Operating Systems",
      code: "CS 340",
      hours: "4",
      grade: "A-",
    });
    await student.choose("Semester", "Fall 2025");
    await stop("course");
    await student.picker("Semester").tap();
    await stop("course-semester-picker");
    await student.picker("Grade").tap();
    await stop("course-grade-picker");
    await student.tap("Save");
    await stop("retake-sheet");
    await student.tap("Count the hours once");
    await stop("old-grade-sheet");
    await student.tap(/^Replace the old grade/);
    await student.openRow("Operating Systems");
    await stop("course-edit");
    await student.choose("Status", "Planned");
    await stop("clear-grade-sheet");
    await student.tap("Cancel");
    await student.tap("Plan the retake");
    await stop("course-retake");
    await student.tap("Back");
    await student.tap("Grade Operating Systems, now A-");
    await student.tap("Withdrawn");
    await stop("count-again-sheet");
  },

  async "sharing and choosing"(student, stop) {
    await student.restore(
      planOf({
        groups: [{ name: "Humanities", requiredHours: 6, isMenu: true }, { name: "Major" }],
        semesters: [{ year: 2026 }, { year: 2027 }],
        courses: [
          { title: "Art History", code: "ART 105", groupId: "g1" },
          { title: "Ethics", code: "PHIL 201", groupId: "g2", grade: "B+", semesterId: "s1" },
          { title: "Compilers", code: "CS 420", groupId: "g2" },
          { title: "World Religions", code: "REL 110", grade: "A" },
        ],
      }),
      "Plan",
    );
    await student.tap(/^Pick from plan.*Humanities/);
    await student.page.getByRole("checkbox").first().tap();
    await stop("pick-for-group-sheet");
    await student.tap("Cancel");
    await student.tap(/^Choose Art History/);
    await stop("choose-option-sheet");
    await student.tap(/^Fall 2027/);
    await student.tap("Dismiss");
    await student.tap("Add course to Humanities");
    await student.fillCourse({ title: "Ethics", code: "PHIL 201" });
    await student.tap("Save");
    await stop("same-course-sheet");
    await student.tap("It's the same course");
    await student.openRow("Ethics");
    await stop("course-shared");
    await student.tap("Back");
    await student.openRow("Humanities");
    await stop("group-menu");
    await student.tap("Delete");
    await stop("delete-sharing-group-sheet");
    await student.tap("Cancel");
    await student.tap("Back");
    await student.goTo("Semesters");
    await student.openRow("Fall 2027");
    await student.tap("Delete");
    await student.text("is an option again").waitFor();
    await stop("options-again-sheet");
  },
};
