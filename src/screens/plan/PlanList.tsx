import { useState } from "react";
import DraggableFlatList, {
  type DragEndParams,
  type RenderItem,
} from "react-native-draggable-flatlist";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useWindowing } from "../../components/layout/useWindowing";
import { haptics } from "../../components/motion/haptics";
import { isRefusal, REHEARSAL } from "../../domain/edits/edit";
import { usePlanStore } from "../../provider/usePlan";
import { ownKey } from "../shared/courses/keyedList";
import { runEdit } from "../shared/runEdit";
import { dropEdit } from "./moves";
import { planItems, planItemsIn, usePlanKeys } from "./planItems";
import { PlanRow } from "./PlanRow";

const FILL = { flex: 1 };
/** Stiff and quick to rest, since the drop is saved only once the row has settled. */
const SPRING = { mass: 0.2, stiffness: 500, damping: 20, energyThreshold: 1e-3 };

const renderItem: RenderItem<string> = (row) => <PlanRow {...row} />;

export function PlanList() {
  const store = usePlanStore();
  const keys = usePlanKeys();
  // The list shows a drop at once, or the row would jump back until the write ends.
  const [dropped, setDropped] = useState<string[]>();

  async function drop({ from, to }: DragEndParams<string>) {
    const { plan, statistics } = store.getState();
    const edit = dropEdit(planItemsIn(store.getState()), from, to);
    const expected = edit?.(plan, REHEARSAL);
    if (!edit || !expected || isRefusal(expected) || expected === plan) return;
    setDropped(planItems(expected, statistics).map((item) => item.key));
    await runEdit(store, edit);
    setDropped(undefined);
  }

  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        {...useWindowing()}
        testID="plan-list"
        containerStyle={FILL}
        data={dropped ?? keys}
        keyExtractor={ownKey}
        renderItem={renderItem}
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
