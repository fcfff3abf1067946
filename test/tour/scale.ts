import { caseText } from "../support/cases";
import type { Legs } from "./legs";

export const scale: Legs = {
  async scale(student, stop) {
    await student.restore(caseText("junior"), "Settings");
    await student.tap("Reset to 4.0 default");
    await stop("reset-sheet");
    await student.tap("Cancel");
    await student.tap(/^B, /);
    await stop("letter-edit");
    await student.tap("Delete");
    await stop("letter-in-use-sheet");
    await student.tap("Close");
    await student.tap("Back");
    await student.tap(/^F, /);
    await student.tap("Delete");
    await stop("delete-letter-sheet");
    await student.tap("Cancel");
    await student.field("Letter").fill("W");
    await student.field("Points").fill("11");
    await student.tap("Save");
    await stop("letter-errors");
    await student.field("Letter").fill("cr");
    await student.field("Points").fill("0");
    await student.text("give those courses the grade Pass").waitFor();
    await stop("letter-for-a-pass");
  },

  async school(student, stop) {
    await student.restore(caseText("wisconsin-ab-bc"), "Settings");
    await student.tap(/^Match your school/);
    await student.page.getByRole("radio", { name: "3", exact: true }).tap();
    await stop("match-school-sheet");
    await student.page.getByRole("radio", { name: /^Tenths/ }).tap();
    await student.tap("Save");
    await student.choose("Courses graded AB become", "A-");
    await stop("regrade-letters-sheet");
  },
};
