import { confirm } from "../../components/sheets/confirm";
import { t } from "../../translations";

/** Whether a course may leave Completed. It asks only where a grade would be lost. */
export async function mayClearGrade(grade: string | null | undefined): Promise<boolean> {
  if (!grade) return true;
  return confirm({
    title: t("course.clearTitle"),
    body: t("course.clearBody", { grade }),
    action: t("course.clearAction"),
  });
}
