import { CauseCard } from "../../components/cards/CauseCard";
import { ask } from "../../components/sheets/ask";
import { confirm } from "../../components/sheets/confirm";
import { isRefusal, preview, type Edit } from "../../domain/edits/edit";
import { RefusedError } from "../../provider/errors";
import type { PlanStore } from "../../provider/planStore";
import { t } from "../../translations";
import { causeOf } from "../editing/causes";
import { CoursesCard } from "../editing/CoursesCard";
import { runEdit } from "../editing/runEdit";

interface ScaleChange {
  edit: Edit;
  words: Record<"title" | "body" | "action" | "done" | "blocked", string>;
  openCourse: (id: string) => void;
}

/** Confirms an edit that takes letters away or, where it is blocked, lists the courses in its way. */
export async function askToChangeScale(store: PlanStore, { edit, words, openCourse }: ScaleChange) {
  const outcome = preview(store.getState().plan, edit);
  if (!isRefusal(outcome)) return (await confirm(words)) && runEdit(store, edit, words.done);

  const courseId = await ask<string>({
    title: words.blocked,
    subject: (answer) => (
      <>
        <CauseCard cause={causeOf(new RefusedError(outcome))} />
        {"courses" in outcome && <CoursesCard courses={outcome.courses} onOpen={answer} />}
      </>
    ),
    cancel: t("common.close"),
  });
  if (courseId) openCourse(courseId);
  return false;
}
