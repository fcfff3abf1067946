import type { Stepping } from "../../components/fields/StepperField";
import { LIMITS } from "../../domain/limits";
import { NEW_COURSE } from "../../domain/newCourse";
import { t } from "../../translations";

export const HOURS_STEPPING: Stepping = {
  least: 0,
  most: LIMITS.creditHours,
  step: 0.5,
  start: NEW_COURSE.creditHours,
  down: t("course.fewerHours"),
  up: t("course.moreHours"),
};

export const yearStepping = (start: number): Stepping => ({
  least: LIMITS.firstYear,
  most: LIMITS.lastYear,
  step: 1,
  start,
  down: t("semester.earlier"),
  up: t("semester.later"),
});
