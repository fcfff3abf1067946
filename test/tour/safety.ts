import { alteredCase, caseText } from "../support/cases";
import {
  crashAScreen,
  damageDatabase,
  failNextBackupFile,
  makeDatabaseNewer,
  reopenAsSecondTab,
  reopenWithFullDisk,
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
