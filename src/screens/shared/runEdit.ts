import type { Edit } from "../../domain/edits/edit";
import type { PlanStore } from "../../provider/planStore";
import { reportNotSaved } from "./reportFailure";
import { reportSaved } from "./reportSaved";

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
