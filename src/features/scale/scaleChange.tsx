import { present } from "../../components/sheets/present";
import { confirm } from "../../components/sheets/confirm";
import { isRefusal, preview, type Edit } from "../../domain/edits/edit";
import type { Regrades } from "../../domain/edits/scale";
import type { ScaleEntryDraft } from "../../domain/records";
import type { PlanStore } from "../../provider/planStore";
import { runEdit } from "../editing/runEdit";
import { BlockedScaleSheet, type WayOn } from "./BlockedScaleSheet";

interface ScaleChange {
  edit: (regrades?: Regrades) => Edit;
  /** Of a whole new scale. They can take the courses of the letters that it lacks. */
  newLetters?: readonly ScaleEntryDraft[];
  /** Without it, a change that nothing blocks is made at once. */
  question?: Record<"title" | "body", string>;
  words: Record<"action" | "done" | "blocked", string>;
  openCourse: (id: string) => void;
}

/** Makes an edit that takes letters away or, where it is blocked, lists the courses in its way. */
export async function askToChangeScale(store: PlanStore, change: ScaleChange): Promise<boolean> {
  const { edit, newLetters, question, words, openCourse } = change;
  const { plan } = store.getState();
  const outcome = preview(plan, edit());
  if (!isRefusal(outcome)) {
    const sure = !question || (await confirm({ ...question, action: words.action }));
    return sure && runEdit(store, edit(), words.done);
  }

  const wayOn = await present<WayOn>((close) => (
    <BlockedScaleSheet
      plan={plan}
      refusal={outcome}
      edit={edit}
      newLetters={newLetters}
      words={words}
      close={close}
    />
  ));
  if (wayOn && "regrades" in wayOn) return runEdit(store, edit(wayOn.regrades), words.done);
  if (wayOn) openCourse(wayOn.courseId);
  return false;
}
