import { useMemo, useState } from "react";
import DraggableFlatList, { type DragEndParams } from "react-native-draggable-flatlist";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useWindowing } from "../../components/layout/useWindowing";
import { haptics } from "../../components/motion/haptics";
import { isRefusal, REHEARSAL } from "../../domain/edits/edit";
import type { Plan } from "../../domain/records";
import { usePlan, usePlanStore } from "../../provider/usePlan";
import { keyOf } from "../shared/courses/listRows";
import { useStableItems } from "../shared/courses/useStableItems";
import { runEdit } from "../shared/runEdit";
import { dropEdit } from "./moves";
import { planItems, type PlanItem } from "./planItems";
import { renderPlanItem } from "./renderPlanItem";

const FILL = { flex: 1 };
/** Stiff and quick to rest, since the drop is saved only once the row has settled. */
const SPRING = { mass: 0.2, stiffness: 500, damping: 20, energyThreshold: 1e-3 };

export function PlanList() {
  const store = usePlanStore();
  const { plan: saved, statistics } = usePlan((state) => state);
  // The list shows a drop at once, or the row would jump back until the write ends.
  const [dropped, setDropped] = useState<Plan>();
  const plan = dropped ?? saved;
  const items = useStableItems(useMemo(() => planItems(plan, statistics), [plan, statistics]));

  async function drop({ data, from, to }: DragEndParams<PlanItem>) {
    const edit = dropEdit(data, from, to);
    const expected = edit?.(saved, REHEARSAL);
    if (!edit || !expected || isRefusal(expected) || expected === saved) return;
    setDropped(expected);
    await runEdit(store, edit);
    setDropped(undefined);
  }

  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        {...useWindowing()}
        testID="plan-list"
        containerStyle={FILL}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderPlanItem}
        // Far enough that a swipe or a scroll starts before a drag does.
        activationDistance={15}
        autoscrollThreshold={60}
        autoscrollSpeed={160}
        animationConfig={SPRING}
        onDragBegin={haptics.lift}
        onPlaceholderIndexChange={haptics.pass}
        onDragEnd={drop}
      />
    </GestureHandlerRootView>
  );
}
