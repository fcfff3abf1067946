import { PASS, WITHDRAWN, type Grade } from "../../domain/grades";
import { groupsOf, optionTest } from "../../domain/membership";
import {
  type Plan,
  type Course,
  type GroupDraft,
  type Semester,
  type SemesterDraft,
} from "../../domain/records";
import { notOwed } from "../../domain/retakes/attempts";
import { formatGradePoints, formatPoints, toHours } from "../../domain/statistics/figures";
import type { Tally } from "../../domain/statistics/tally";
import { t } from "../../translations";

/** The no-break space keeps a dot from starting a line. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join("\u00a0· ");

export const hoursInWords = (halfHours: number) => t("count.hours", { count: toHours(halfHours) });

export const groupName = (group?: GroupDraft | null) => group?.name ?? t("common.ungrouped");

export function semesterName(semester?: SemesterDraft | null): string {
  if (!semester) return t("common.unassigned");
  const { year, label } = semester;
  const term = t(`term.${semester.term}`);
  return label
    ? t("semesterName.labelled", { term, year, label })
    : t("semesterName.plain", { term, year });
}

export function gradeName(letter: string): string {
  if (letter === PASS) return t("grade.pass");
  return letter === WITHDRAWN ? t("grade.withdrawn") : letter;
}

/** What stands beside a grade's chip: its points, or what P or W means. */
export const gradeCaption = ({ letter, thousandths }: Grade) =>
  thousandths === null ? gradeName(letter) : formatPoints(thousandths);

export const gpaArithmetic = (tally: Tally) =>
  t("breakdown.arithmetic", {
    points: formatGradePoints(tally),
    hours: hoursInWords(tally.halfHours),
  });

/** The heading that a row stands under, which its second line needn't repeat. */
export type Under = { groupId: string | null } | "semester";

/** Writes the second line of any course of `plan`. */
export function courseDetails(plan: Plan) {
  const groups = new Map(plan.groups.map((group) => [group.id, group.name]));
  const semesters = new Map<string | null, Semester>(plan.semesters.map((one) => [one.id, one]));
  const [isOption, waived] = [optionTest(plan), notOwed(plan)];
  const namesOf = (ids: readonly string[]) => ids.map((id) => groups.get(id)).join(", ");

  return (course: Course, under?: Under) => {
    const semester = semesters.get(course.semesterId);
    const others =
      typeof under === "object" ? groupsOf(course).filter((id) => id !== under.groupId) : [];
    return dotted(
      course.code,
      t("count.hours", { count: course.creditHours }),
      under === "semester" ? namesOf(groupsOf(course)) : semester && semesterName(semester),
      isOption(course) && t("courseRow.option"),
      others.length > 0 && t("courseRow.alsoIn", { groups: namesOf(others) }),
      under !== "semester" && course.status === "in_progress" && t("status.in_progress"),
      course.isReplaced && t(waived.has(course.id) ? "courseRow.notOwed" : "courseRow.retaken"),
      course.isTransfer && t("courseRow.transfer"),
      course.excludeFromGpa && t("courseRow.excluded"),
    );
  };
}
