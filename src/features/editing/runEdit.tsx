import { CauseCard } from "../../components/cards/CauseCard";
import { haptics } from "../../components/motion/haptics";
import { clearNotice, showNotice } from "../../components/notices/notices";
import { ask } from "../../components/sheets/ask";
import type { Edit } from "../../domain/edits/edit";
import type { PlanStore, Undo } from "../../provider/planStore";
import { t } from "../../translations";
import { causeOf } from "./causes";

/** Says what failed and why. Resolves true where the student takes `retry`. */
export const reportFailure = (title: string, error: unknown, retry?: string) =>
  ask({
    title,
    subject: () => <CauseCard cause={causeOf(error)} />,
    body: t("failure.unchanged"),
    choices: retry ? [{ label: retry, value: true }] : [],
    cancel: t("common.close"),
  });

export const reportNotSaved = (error: unknown) => void reportFailure(t("failure.notSaved"), error);

function takeBack(undo: Undo) {
  clearNotice();
  undo().then(() => reportSaved(t("common.undone")), reportNotSaved);
}

/** Says what was done, and offers `undo` where there is one. */
export function reportSaved(text: string, undo?: Undo): void {
  haptics.saved();
  showNotice({ text, onUndo: undo && (() => takeBack(undo)) });
}

/** Makes an edit, and says so if it fails. With `done`, a notice says that and offers Undo. */
export async function runEdit(store: PlanStore, edit: Edit, done?: string): Promise<boolean> {
  try {
    const undo = await store.edit(edit);
    if (done) reportSaved(done, undo);
    return true;
  } catch (error) {
    reportNotSaved(error);
    return false;
  }
}
