import { CauseCard } from "../../components/cards/CauseCard";
import { haptics } from "../../components/motion/haptics";
import { clearNotice, showNotice } from "../../components/notices/notices";
import { ask } from "../../components/sheets/ask";
import type { Edit } from "../../domain/edits/edit";
import { StorageError } from "../../interfaces/repository";
import type { PlanStore, Undo } from "../../provider/planStore";
import { t } from "../../translations";
import { causeOf } from "./causes";
import { editAskingAboutRetakes } from "./retakeQuestions";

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

/** The offer stands after a failed write, so that it can be tried again. */
async function takeBack(text: string, undo: Undo) {
  clearNotice();
  try {
    await undo();
    reportSaved(t("common.undone"));
  } catch (error) {
    await reportFailure(t("failure.notSaved"), error);
    if (error instanceof StorageError) showNotice({ text, onUndo: () => takeBack(text, undo) });
  }
}

/** Says what was done, and offers `undo` where there is one. */
export function reportSaved(text: string, undo?: Undo): void {
  haptics.saved();
  showNotice({ text, onUndo: undo && (() => takeBack(text, undo)) });
}

async function reportOutcome(editing: Promise<Undo | undefined>, done?: string): Promise<boolean> {
  const undo = await editing.catch(reportNotSaved);
  if (undo && done) reportSaved(done, undo);
  return !!undo;
}

/**
 * Makes an edit, asks what it leaves open about retakes, and says so if it fails.
 * With `done`, a notice says that and offers Undo. Resolves with whether it was saved.
 */
export const runEdit = (store: PlanStore, edit: Edit, done?: string) =>
  reportOutcome(editAskingAboutRetakes(store, edit), done);

/** The same, for an edit that has settled its retakes itself. */
export const saveEdit = (store: PlanStore, edit: Edit, done?: string) =>
  reportOutcome(store.edit(edit), done);
