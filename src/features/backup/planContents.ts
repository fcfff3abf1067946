import type { Plan } from "../../domain/records";
import { t } from "../../translations";

export const planContents = ({ groups, semesters, courses }: Plan) =>
  t("restore.contents", {
    groups: t("count.groups", { count: groups.length }),
    semesters: t("count.semesters", { count: semesters.length }),
    courses: t("count.courses", { count: courses.length }),
  });
