import { haptics } from "../../components/motion/haptics";
import { clearNotice, showNotice } from "../../components/notices/notices";
import type { Undo } from "../../provider/planStore";
import { t } from "../../translations";
import { reportNotSaved } from "./reportFailure";

function takeBack(undo: Undo) {
  clearNotice();
  undo().then(() => reportSaved(t("common.undone")), reportNotSaved);
}

/** Says what was done, and offers `undo` where there is one. */
export function reportSaved(text: string, undo?: Undo): void {
  haptics.saved();
  showNotice({ text, onUndo: undo && (() => takeBack(undo)) });
}
