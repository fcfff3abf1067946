import { caseText } from "../support/cases";
import {
  DEGREE_GRID,
  DEGREE_SHEET,
  NEXT_TRANSCRIPT,
  review,
  ROUGH_LIST,
  TRANSCRIPT,
} from "../support/pastedTexts";
import { planOf } from "../support/plans";
import type { Legs } from "./legs";

export const importing: Legs = {
  async importing(student, stop) {
    await review(student, TRANSCRIPT);
    await stop("review-offer");
    await student.tap("Match 3.47");
    await stop("review-matches");
    await student.tap("Import 10 courses");
    await stop("review-degree-sheet");
    await student.tap("Use these hours");
    await student.button("Undo").waitFor();
    await stop("imported");
    await student.goTo("Plan");
    await review(student, NEXT_TRANSCRIPT);
    await stop("review-next-term");
    await student.button(/^Edit Calculus I/).scrollIntoViewIfNeeded();
    await stop("review-changed-grade");
    await student.tap("Import 4 courses");
    await student.goTo("Plan");
    await review(student, DEGREE_SHEET);
    await stop("review-groups");
  },

  async "import questions"(student, stop) {
    await review(student, ROUGH_LIST);
    await stop("review-questions");
    await student.tap(/^Import \d/);
    await stop("review-leave-out-sheet");
    await student.tap("Keep reviewing");
    await student.tap("A+: Choose");
    await stop("review-mark-sheet");
    await student.tap("Add A+ to the scale");
    await student.tap("Add to the scale");
    await stop("review-points-sheet");
    await student.field("Points").fill("4");
    await student.tap("Add to the scale");
    await student.tap("Calculus: Count once");
    await stop("review-repeat-sheet");
    await student.tap(/^Count once, and replace/);
    await stop("review-answered");
    await student.tap(/^1 line wasn't read/);
    await stop("review-unread-sheet");
    await student.tap("Close");
    await student.tap(/^Senior Thesis/);
    await stop("review-row");
  },

  async "import refusals"(student, stop) {
    await student.tap("Import courses");
    await stop("import");
    await student.pickFile("Choose a file", "%PDF-1.7", "transcript.pdf");
    await student.sheet().waitFor();
    await stop("import-pdf-sheet");
    await student.tap("Close");
    await student.pickFile("Choose a file", caseText("junior"));
    await student.sheet("This is a backup").waitFor();
    await stop("import-backup-sheet");
    await student.tap("Cancel");
    await student.field("Your courses").fill(DEGREE_GRID);
    await stop("import-filled");
    await student.pickFile("Choose a file", TRANSCRIPT);
    await student.sheet("Replace the text?").waitFor();
    await stop("import-replace-sheet");
    await student.tap("Cancel");
    await student.tap("Review");
    await stop("review-yearless");
    await student.tap("Your first term: Choose");
    await stop("review-first-term-sheet");
    await student.tap("Place the terms");
    await stop("review-placed");
  },

  async "import into a full plan"(student, stop) {
    await student.restore(planOf({ groups: Array.from({ length: 500 }, () => ({})) }), "Plan");
    await review(student, DEGREE_SHEET);
    await stop("review-too-full");
  },
};
