import { memo, useCallback, type ReactNode } from "react";
import DraggableFlatList, { type RenderItem } from "react-native-draggable-flatlist";
import { useWindowing } from "../../components/layout/useWindowing";
import { SwipeArea } from "../../components/rows/SwipeArea";
import { ownKey } from "../../features/courseList/keyedList";
import { PlanRow } from "./PlanRow";
import { planRows } from "./planRows";
import { useDragging } from "./useDragging";
import { useLiftedKey } from "./useLiftedKey";

const FILL = { flex: 1 };
/** Stiff, so that a dropped row is all but in its place by the time its move is saved. */
const SPRING = { mass: 0.2, stiffness: 500, damping: 20, energyThreshold: 1e-3 };

function SwipeUnlessDragging({ children }: { children: ReactNode }) {
  return <SwipeArea disabled={useLiftedKey() !== null}>{children}</SwipeArea>;
}

export const PlanList = memo(function PlanList({ hidesTaken }: { hidesTaken: boolean }) {
  const rows = planRows(hidesTaken);
  const renderItem = useCallback<RenderItem<string>>(
    (row) => <PlanRow rows={rows} {...row} />,
    [rows],
  );

  return (
    <SwipeUnlessDragging>
      <DraggableFlatList
        {...useWindowing()}
        {...useDragging(rows)}
        testID="plan-list"
        containerStyle={FILL}
        keyExtractor={ownKey}
        renderItem={renderItem}
        // Far enough that a swipe or a scroll starts before a drag does.
        activationDistance={15}
        autoscrollThreshold={60}
        autoscrollSpeed={160}
        animationConfig={SPRING}
      />
    </SwipeUnlessDragging>
  );
});
