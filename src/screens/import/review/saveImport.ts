import { confirm } from "../../../components/sheets/confirm";
import { importCourses } from "../../../domain/import/importCourses";
import { wouldLookFinished } from "../../../domain/import/questions";
import type { Review } from "../../../domain/import/review";
import { saveEdit } from "../../../features/editing/runEdit";
import type { PlanStore } from "../../../provider/planStore";
import { t } from "../../../translations";
import { askForDegreeHours } from "../questions/DegreeQuestion";
import type { Reviewing } from "./useReview";

const arriving = ({ counts }: Review) => counts.added + counts.updated;

/** The main button, which says why where there is nothing to save. */
export function saveButton(review: Review) {
  if (review.refusal) return { label: t("review.tooMany"), disabled: true };
  if (review.outcomes.size === 0) return { label: t("review.nothingReady"), disabled: true };
  return review.changesPlan
    ? { label: t("review.save", { count: arriving(review) }) }
    : { label: t("review.nothingNew"), disabled: true };
}

const mayLeaveOut = (count: number) =>
  confirm({
    title: t("review.waitingTitle", { count }),
    body: t("review.waitingBody", { count }),
    action: t("review.importTheRest"),
    cancel: t("review.keepReviewing"),
  });

/** Asks about what would leave a figure untrue, then saves. Resolves with whether it did. */
export async function saveImport(store: PlanStore, reviewing: Reviewing) {
  const { review } = reviewing;
  const { counts, incoming } = review;
  if (counts.waiting > 0 && !(await mayLeaveOut(counts.waiting))) return false;
  const degreeHours = wouldLookFinished(reviewing)
    ? await askForDegreeHours()
    : incoming.degreeHours;
  if (degreeHours === undefined) return false;
  const done = t("review.done", { count: arriving(review) });
  return saveEdit(store, importCourses({ ...incoming, degreeHours }), done);
}
