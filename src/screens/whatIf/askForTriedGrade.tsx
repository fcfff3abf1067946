import { ask } from "../../components/sheets/ask";
import { AppText } from "../../components/text/AppText";
import type { GradeTable } from "../../domain/grades";
import { GradeChoices } from "../../features/gpa/GradeChoices";
import { t } from "../../translations";

/** Resolves with a letter, with null to clear the `tried` one, or with undefined on cancel. */
export const askForTriedGrade = (subject: string, grades: GradeTable, tried?: string) =>
  ask<string | null>({
    title: t("whatIf.sheetTitle"),
    subject: (answer) => (
      <>
        <AppText variant="strong">{subject}</AppText>
        <GradeChoices grades={grades} chosen={tried} onChoose={answer} />
      </>
    ),
    body: t("whatIf.sheetBody"),
    choices: tried ? [{ label: t("whatIf.clear"), value: null, look: "danger" }] : [],
  });
