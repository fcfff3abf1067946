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
    await student.openRow("Operating Systems");
    await stop("course-edit");
    await student.choose("Status", "Planned");
    await stop("clear-grade-sheet");
  },
};
