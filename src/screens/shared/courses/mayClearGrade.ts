import { ask } from "../../../components/sheets/ask";
import { t } from "../../../translations";

/** Whether a course may leave Completed. It asks only where a grade would be lost. */
export async function mayClearGrade(grade: string | null | undefined): Promise<boolean> {
  if (!grade) return true;
  return !!(await ask({
    title: t("course.clearTitle"),
    body: t("course.clearBody", { grade }),
    choices: [{ label: t("course.clearAction"), value: true }],
  }));
}
