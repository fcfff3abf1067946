import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { Tappable } from "../../components/buttons/Tappable";
import {
  GroupHeading,
  spokenGroup,
  type GroupSummary,
} from "../../components/headings/GroupHeading";
import { DragHighlight } from "../../components/rows/DragHighlight";
import { RowActionsButton, screenReaderActions } from "../../components/rows/RowActions";
import { SwipeRow } from "../../components/rows/SwipeRow";
import { stepGroup } from "../../domain/edits/drops";
import { headingKey } from "../../domain/listItems";
import type { Group } from "../../domain/records";
import type { Liftable } from "../../features/courseList/listing";
import { runMove } from "../../features/courseList/runMove";
import { askToDeleteGroup } from "../../features/editing/deleting";
import { usePlanStore } from "../../provider/usePlan";
import { MOTION } from "../../theme/tokens";
import { BY_GROUP } from "./byGroup";

interface Props extends GroupSummary, Liftable {
  /** Null for Ungrouped, which can't be edited or moved. */
  group: Group | null;
}

export const GroupRow = memo(function GroupRow({ group, onLift, lifted, ...summary }: Props) {
  const store = usePlanStore();
  const navigation = useNavigation();
  if (!group) {
    return (
      <View accessible testID="group-row" className="py-2">
        <GroupHeading {...summary} />
      </View>
    );
  }

  const { id, name } = group;
  const step = (by: 1 | -1) => () =>
    runMove(store, stepGroup(id, by), (plan) => BY_GROUP.placeInWords(plan, headingKey(id)));
  const actions = {
    moveUp: step(-1),
    moveDown: step(1),
    edit: () => navigation.navigate("GroupEdit", { id }),
    delete: () => void askToDeleteGroup(store, group),
  };

  return (
    <DragHighlight lifted={lifted}>
      <View className={`overflow-hidden ${lifted ? "rounded-card" : "-mx-2 rounded-chip"}`}>
        <SwipeRow
          actions={actions}
          disabled={lifted}
          testID="group-row"
          className={lifted ? "bg-card px-2" : "bg-canvas"}
        >
          {(swiped) => (
            <>
              <Tappable
                role="button"
                disabled={swiped}
                aria-label={spokenGroup(summary)}
                {...screenReaderActions(actions)}
                onPress={actions.edit}
                onLongPress={onLift}
                delayLongPress={MOTION.hold}
                className="rounded-chip p-2 active:opacity-60"
              >
                <GroupHeading {...summary} />
              </Tappable>
              <RowActionsButton title={name} actions={actions} />
            </>
          )}
        </SwipeRow>
      </View>
    </DragHighlight>
  );
});
