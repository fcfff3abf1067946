import { expect } from "@playwright/test";
import { alteredCase, caseText } from "../support/cases";
import {
  crashAScreen,
  damageDatabase,
  failNextBackupFile,
  installDatabase,
  makeDatabaseNewer,
  reopenAsSecondTab,
  reopenWithFullDisk,
  reopenWithout,
} from "../support/mishaps";
import type { Legs } from "./legs";

export const safety: Legs = {
  async backup(student, stop) {
    await student.restore(caseText("anderson-mechanical-engineering"), "Settings");
    await student.pickFile(
      "Restore",
      alteredCase("junior", (file) => (file.courses[3].creditHours = 13)),
    );
    await student.sheet().waitFor();
    await stop("invalid-backup-sheet");
    await student.pickFile("Choose another file", "BIO 101 General Biology 4 A-", "courses.txt");
    await student.button("Import courses").waitFor();
    await stop("course-list-as-backup-sheet");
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

  async earlierPlans(student, stop) {
    await installDatabase(
      student.page,
      3,
      `INSERT INTO keptPlans SELECT value, replacedAt + value * 9000000, 0, backupText
         FROM keptPlans AS kept, json_each('[3,4,5,6,7,8,9,10]') WHERE kept.id = 2 - value % 2;
       UPDATE keptPlans SET inBackup = 0;
       UPDATE preferences SET lastBackupAt = NULL;
       UPDATE device SET appearance = 'system'`,
    );
    await student.goTo("Settings");
    await student.tap(/^Earlier plans/);
    await student.sheet().waitFor();
    await stop("earlier-plans-sheet");
    await student.tap("Close");
    await student.pickFile("Restore", caseText("retakes"));
    const leaving = student.page.getByTestId("leaving-plan");
    await expect(leaving).toContainText(/will be deleted.*12:00.*6\scourses.*2\.40/s);
    await student.button("Cancel").scrollIntoViewIfNeeded();
    await stop("restore-names-the-plan-that-goes");
    await student.tap("Cancel");
    await student.goTo("Me");
    await student.page.getByTestId("backup-reminder").scrollIntoViewIfNeeded();
    await stop("me-backup-reminder");
  },

  async mending(student, stop) {
    await installDatabase(
      student.page,
      3,
      `UPDATE courses SET grade = 'J' WHERE id = 'c4';
       UPDATE courses SET creditHours = 67 WHERE id = 'c7';
       UPDATE device SET appearance = 'system'`,
    );
    await student.tap("Mend my plan");
    await student.heading("Part of your plan is damaged").scrollIntoViewIfNeeded();
    await stop("mend");
    await student.pickFile("Restore from a backup", caseText("retakes"));
    await student.tap("Replace all data");
    await student.goTo("Settings");
    await student.tap(/^Undo restore/);
    await student.button("Cancel").scrollIntoViewIfNeeded();
    await stop("flawed-earlier-plan-sheet");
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
    await reopenWithout(student.page, "**/worker-*.js");
    await stop("database-not-loaded");
    await makeDatabaseNewer(student.page);
    await student.button("Try again").waitFor();
    await stop("database-newer");
    await damageDatabase(student.page);
    await student.button("Try again").waitFor();
    await stop("database-damaged");
    await student.tap("Start a new plan");
    await stop("new-plan-sheet");
    await student.tap("Cancel");
    await student.pickFile("Restore from a backup", caseText("junior"));
    await student.sheet().waitFor();
    await stop("start-over-sheet");
  },
};
