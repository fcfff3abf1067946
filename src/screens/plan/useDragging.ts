import { useRef, useState } from "react";
import { haptics } from "../../components/motion/haptics";
import { isRefusal, preview, type Edit } from "../../domain/edits/edit";
import type { Plan } from "../../domain/records";
import { usePlanStore } from "../../provider/usePlan";
import { useKeys } from "../../features/courseList/keyedList";
import { runEdit } from "../../features/editing/runEdit";
import { dropEdit } from "./moves";
import type { PlanRows } from "./planRows";

/** The list's keys and drag handlers. A drop is saved while its row glides into place. */
export function useDragging(rowsIn: PlanRows) {
  const store = usePlanStore();
  const keys = useKeys(rowsIn);
  const [unsavedKeys, setUnsavedKeys] = useState<string[]>();
  const gap = useRef(0);
  const saving = useRef<{ edit: Edit; before: Plan }>(undefined);

  return {
    data: unsavedKeys ?? keys,

    onDragBegin(from: number) {
      gap.current = from;
      haptics.lift();
    },

    onPlaceholderIndexChange(to: number) {
      gap.current = to;
      haptics.pass();
    },

    async onRelease(from: number) {
      const edit = dropEdit(rowsIn(store.getState()), from, gap.current);
      if (!edit) return;
      saving.current = { edit, before: store.getState().plan };
      await runEdit(store, edit);
      saving.current = undefined;
      setUnsavedKeys(undefined);
    },

    // A row that lands before the write ends would jump back until then.
    onDragEnd() {
      const { plan, statistics } = store.getState();
      if (saving.current?.before !== plan) return;
      const expected = preview(plan, saving.current.edit);
      if (!isRefusal(expected)) setUnsavedKeys(rowsIn({ plan: expected, statistics }).keys);
    },
  };
}
