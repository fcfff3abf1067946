import { isReservedLetter } from "../../../domain/grades";
import type { ListedTerm } from "../../../domain/import/reading/listedCourses";
import type { Outcome, Review } from "../../../domain/import/review";
import type { Row } from "../../../domain/import/rows";
import { groupsOf } from "../../../domain/membership";
import { findById, type CourseDraft, type Plan } from "../../../domain/records";
import { dotted, gradeName, semesterName } from "../../../features/wording/wording";
import { t } from "../../../translations";

export const hoursName = (count: number) => t("count.hours", { count });

export const resultName = ({ grade, status }: Pick<CourseDraft, "grade" | "status">) =>
  grade === null ? t(`status.${status}`) : gradeName(grade);

/** A term as a list without years names it. */
export function yearlessName({ ordinal: number, term }: ListedTerm): string | undefined {
  if (number === null) return undefined;
  return term
    ? t("review.yearOfStudy", { number, term: t(`term.${term}`) })
    : t("review.numberedTerm", { number });
}

/** What an update does, in the old values that it takes the place of. */
function changesInWords({ before, after }: Outcome, plan: Plan): string {
  if (!before) return t("review.outcome.added");
  if (before === after) return t("review.outcome.unchanged");
  const nameOf = (id: string | null) => findById(plan.groups, id)?.name;
  const joined = groupsOf(after).filter((id) => !groupsOf(before).includes(id));
  const left =
    before.semesterId !== after.semesterId && findById(plan.semesters, before.semesterId);
  const was = [
    before.creditHours !== after.creditHours && hoursName(before.creditHours),
    left && semesterName(left),
  ].filter(Boolean);
  return dotted(
    joined.length > 0
      ? t("review.outcome.joins", { place: joined.map(nameOf).join(", ") })
      : t("review.outcome.updates", { place: nameOf(after.groupId) ?? t("review.outcome.plan") }),
    was.length > 0 && t("review.outcome.was", { before: was.join(", ") }),
  );
}

/** A row's second line. */
export function rowDetail(row: Row, { outcomes, incoming, after: plan }: Review) {
  const { course, listed } = row;
  const outcome = outcomes.get(row);
  const { grade, isReplaced, isTransfer, excludeFromGpa } = outcome?.after ?? course;
  // Without a semester, a row stands under its first group.
  const groups = (outcome?.before ? [] : course.groups.slice(course.semester ? 0 : 1)).filter(
    (name) => incoming.groups.some((group) => group.name === name),
  );
  return dotted(
    course.code !== course.title && course.code,
    listed.hours !== null && hoursName(listed.hours),
    groups.length > 0 &&
      (course.semester ? groups.join(", ") : t("courseRow.alsoIn", { groups: groups.join(", ") })),
    isReplaced && t("courseRow.retaken"),
    isTransfer && t("courseRow.transfer"),
    excludeFromGpa && grade !== null && !isReservedLetter(grade) && t("courseRow.excluded"),
    listed.isOpenSlot && t("review.outcome.openSlot"),
    outcome && changesInWords(outcome, plan),
  );
}

/** Why a row needs a look, if it does. */
export function rowNeed({ isChecked, waitsFor, listed }: Row): string | undefined {
  const need = waitsFor ?? listed.doubts.at(0);
  return isChecked && need ? t(`review.need.${need}`, { mark: listed.grade ?? "" }) : undefined;
}
