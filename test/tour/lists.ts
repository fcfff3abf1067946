import { caseText } from "../support/cases";
import { Finger, middleOf } from "../support/Finger";
import { failNextWrite } from "../support/mishaps";
import { planOf } from "../support/plans";
import type { Legs } from "./legs";

const DEGREE = planOf({
  groups: [
    { name: "Communication", requiredHours: 6 },
    { name: "Humanities", requiredHours: 9, isMenu: true },
    { name: "Science", requiredHours: 6 },
    { name: "Major", requiredHours: 18 },
  ],
  semesters: [{}, { term: "spring", year: 2025 }, { year: 2025 }, { term: "spring", year: 2026 }],
  courses: [
    { title: "Rhetoric", code: "RHET 1302", groupId: "g1", semesterId: "s1", grade: "A-" },
    { title: "World Religions", code: "REL 110", groupId: "g2", semesterId: "s1", grade: "A" },
    { title: "Ethics", code: "PHIL 201", groupId: "g2", semesterId: "s3" },
    { title: "Art History", code: "ART 105", groupId: "g2" },
    { title: "Music of the World", code: "MUS 130", groupId: "g2" },
    { title: "Astronomy", groupId: "g3", semesterId: "s2", status: "in_progress" },
    { title: "Geology", groupId: "g3" },
    { title: "Oceans", groupId: "g3" },
    {
      title: "Technical Communication",
      groupId: "g4",
      alsoGroupIds: ["g1"],
      semesterId: "s2",
      grade: "B+",
    },
    { title: "Calculus I", groupId: "g4", semesterId: "s1", grade: "F" },
    { title: "Algorithms", groupId: "g4", semesterId: "s2", status: "in_progress" },
    { title: "Compilers", groupId: "g4", semesterId: "s3" },
  ],
});

export const lists: Legs = {
  async "plan and semesters"(student, stop) {
    await student.restore(caseText("junior"), "Plan");
    const finger = await student.lift(student.row("Intro to Programming"));
    await finger.moveBy(0, 20);
    await stop("plan-dragging");
    await student.drop(finger);
    await student.swipe("Intro to Programming");
    await stop("plan-swiped");
    await student.tap("Delete");
    await stop("delete-course-sheet");
    await student.tap("Delete course");
    await stop("plan-undo-notice");
    await student.tap("Undo");
    await student.tapChip("Intro to Programming");
    await stop("grade-sheet");
    await failNextWrite(student.page);
    await student.tap("B");
    await stop("not-saved-sheet");
    await student.tap("Close");
    await student.openRow("Major");
    await stop("group-edit");
    await student.tap("Delete");
    await stop("delete-group-sheet");
    await student.tap("Cancel");
    await student.tap("Back");
    await student.toggle("Hide taken courses").tap();
    await stop("plan-hiding");
    await student.goTo("Semesters");
    await stop("semesters-at-now");
    await student.page.getByTestId("load-chart").scrollIntoViewIfNeeded();
    await stop("semesters-chart");
    await student.tap(/^Go to Summer 2024/);
    await stop("semesters-first-term");
    await student.openRow("Summer 2024");
    await student.choose("Term", "Fall");
    await student.field("Label").fill("");
    await student.tap("Save");
    await stop("semester-error");
    await student.tap("Delete");
    await stop("delete-semester-sheet");
  },

  async "shared rows, options and the load chart"(student, stop) {
    await student.restore(DEGREE, "Plan");
    await stop("plan-shared-and-menu");
    const shared = await middleOf(student.row("Technical Communication").first());
    await (await Finger.on(student.page)).slide(shared, -150, 0);
    await stop("plan-shared-swiped");
    await student.tap("Edit");
    await student.tap("Back");
    await student.row("Humanities").evaluate((row) => row.scrollIntoView());
    await stop("plan-options");
    await student.row("Science").evaluate((row) => row.scrollIntoView());
    await stop("plan-menu-offer");
    await student.goTo("Semesters");
    await stop("semesters-now");
    const finger = await student.lift(student.row("Astronomy"));
    await finger.moveBy(0, 40);
    await stop("semesters-dragging");
    await student.drop(finger);
    await student.tap(/^Go to Unassigned/);
    await stop("semesters-unassigned");
  },
};
