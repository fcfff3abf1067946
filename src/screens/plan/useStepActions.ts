import type { RowActions } from "../../components/rows/RowActions";
import { usePlanStore } from "../../provider/usePlan";
import { reportSaved, runEdit } from "../../features/editing/runEdit";
import { coursePlaceInWords, groupPlaceInWords, stepCourse, stepGroup } from "./moves";

const STEPS = {
  course: { edit: stepCourse, place: coursePlaceInWords },
  group: { edit: stepGroup, place: groupPlaceInWords },
};

/** Move up and Move down. Each says where the row went, for a student who can't see it go. */
export function useStepActions(kind: keyof typeof STEPS, id: string): RowActions {
  const store = usePlanStore();
  const { edit, place } = STEPS[kind];

  async function move(step: 1 | -1) {
    if (await runEdit(store, edit(id, step))) reportSaved(place(store.getState().plan, id));
  }

  return { moveUp: () => move(-1), moveDown: () => move(1) };
}
