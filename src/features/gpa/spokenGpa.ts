import { NO_GPA } from "../../domain/statistics/figures";
import { t } from "../../translations";

/** A screen reader would skip the dash, or call it one. */
export const spokenGpa = (gpa: string) => (gpa === NO_GPA ? t("me.noneYet") : gpa);
