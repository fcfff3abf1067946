import { caseText } from "../support/cases";
import { failNextWrite } from "../support/mishaps";
import type { Legs } from "./legs";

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
    await student.openRow("Summer 2024 (Community college)");
    await student.choose("Term", "Fall");
    await student.field("Label").fill("");
    await student.tap("Save");
    await stop("semester-error");
    await student.tap("Delete");
    await stop("delete-semester-sheet");
  },
};
