import { alteredCase, caseText } from "./cases";
import {
  crashAScreen,
  damageDatabase,
  failNextBackupFile,
  failNextWrite,
  makeDatabaseNewer,
  reopenAsSecondTab,
  reopenWithFullDisk,
} from "./mishaps";
import { planOf } from "./plans";
import type { Student } from "./Student";

// A walk through every screen, sheet and state. The screenshots and the accessibility test both take it.

type Leg = (student: Student, stop: (name: string) => Promise<void>) => Promise<void>;

const LONG_TITLE =
  "Interdisciplinary Perspectives on Electrochemistry, Thermodynamics and the Philosophy of Science III";

/** The design guide's hardest values, all at once. */
const EXTREMES = planOf({
  scale: Array.from({ length: 30 }, (_, at) => [
    at === 0 ? "WWW" : `M${at + 10}`,
    ((30 - at) * 333) / 1000 + (at === 0 ? 0.01 : 0),
  ]),
  groups: [
    { name: "Common Engineering Core, Mathematics and the Basic Sciences.", requiredHours: 127.5 },
  ],
  semesters: Array.from({ length: 30 }, (_, at) => ({
    year: 1998 + at,
    label: at === 0 ? "Study abroad in Buenos Aires" : null,
  })),
  courses: Array.from({ length: 30 }, (_, at) => ({
    title: at === 0 ? LONG_TITLE : `Course ${at}`,
    code: at === 0 ? "WWWWWWWWWWWWWWWWWWWW" : null,
    groupId: "g1",
    semesterId: `s${at + 1}`,
    creditHours: at === 0 ? 11.5 : 4,
    grade: "WWW",
  })),
});

const SPARSE = planOf({
  scale: [
    ["S", 4],
    ["U", 0],
  ],
  semesters: [{}],
  courses: ["S", "S", "S", "U", "W"].map((grade) => ({ grade, semesterId: "s1" })),
});

export const TOUR: Record<string, Leg> = {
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
    await stop("me-no-grades");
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
  },

  async backup(student, stop) {
    await student.restore(caseText("anderson-mechanical-engineering"), "Settings");
    await student.pickFile(
      "Restore",
      alteredCase("junior", (file) => (file.courses[3].creditHours = 13)),
    );
    await student.sheet().waitFor();
    await stop("invalid-backup-sheet");
    await student.pickFile("Choose another file", caseText("junior"));
    await student.sheet("Restore this backup?").waitFor();
    await stop("restore-sheet");
    await student.tap("Replace all data");
    await student.button(/^Undo restore/).waitFor();
    await stop("settings-restored");
    await student.tap(/^Undo restore/);
    await stop("undo-restore-sheet");
    await student.tap("Cancel");
    await failNextBackupFile(student.page);
    await student.tap("Back up");
    await stop("backup-failed-sheet");
    await student.download("Try again");
    await stop("backup-question-sheet");
  },

  async extremes(student, stop) {
    await student.restore(EXTREMES);
    await student.reopen();
    await stop("me-extremes");
    await student.tap(/^Overall GPA/);
    await stop("breakdown-extremes");
    await student.tap("Back");
    for (const tab of ["Settings", "Semesters", "Plan"]) {
      await student.goTo(tab);
      await stop(`${tab.toLowerCase()}-extremes`);
    }
    await student.openRow(LONG_TITLE);
    await stop("course-extremes");
    await student.tap("Back");
    await student.toggle("Hide taken courses").tap();
    await stop("plan-all-hidden");
    await student.restore(SPARSE);
    await student.reopen();
    await stop("me-sparse");
    await student.tap("2 to retake");
    await stop("to-retake-sheet");
    await student.tap("Close");
    await student.tap(/^Overall GPA/);
    await stop("breakdown-sparse");
  },

  async trouble(student, stop) {
    await student.restore(caseText("junior"));
    await student.reopen();
    await crashAScreen(student.page);
    await stop("crash");
    const firstTab = await reopenAsSecondTab(student.page);
    await student.text("Close the other tab").waitFor();
    await stop("database-in-another-tab");
    await firstTab.close();
    await reopenWithFullDisk(student.page);
    await student
      .text(/storage is full/)
      .first()
      .waitFor();
    await stop("database-storage-full");
    await makeDatabaseNewer(student.page);
    await student.button("Try again").waitFor();
    await stop("database-newer");
    await damageDatabase(student.page);
    await student.button("Try again").waitFor();
    await stop("database-damaged");
    await student.pickFile("Restore from a backup", caseText("junior"));
    await student.sheet().waitFor();
    await stop("start-over-sheet");
  },
};
