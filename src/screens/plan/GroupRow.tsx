import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";
import { GroupHeading } from "../../components/headings/GroupHeading";
import { DragHighlight } from "../../components/rows/DragHighlight";
import { RowActionsButton, screenReaderActions } from "../../components/rows/RowActions";
import { SwipeRow } from "../../components/rows/SwipeRow";
import type { Group } from "../../domain/records";
import { usePlanStore } from "../../provider/usePlan";
import { MOTION } from "../../theme/tokens";
import { t } from "../../translations";
import { askToDeleteGroup } from "../../features/editing/deleting";
import { useStepActions } from "./useStepActions";

interface Props {
  group: Group;
  completedHours: number;
  goalHours: number;
  onLift: () => void;
  lifted: boolean;
}

export function GroupRow({ group, onLift, lifted, ...hours }: Props) {
  const store = usePlanStore();
  const navigation = useNavigation();
  const { id, name } = group;
  const goal = t("count.hours", { count: hours.goalHours });
  const actions = {
    ...useStepActions("group", id),
    edit: () => navigation.navigate("GroupEdit", { id }),
    delete: () => void askToDeleteGroup(store, group),
  };

  return (
    <DragHighlight lifted={lifted}>
      <View className={`overflow-hidden ${lifted ? "rounded-card" : "-mx-2 rounded-chip"}`}>
        <SwipeRow
          actions={actions}
          testID="group-row"
          className={lifted ? "bg-card px-2" : "bg-canvas"}
        >
          <Pressable
            role="button"
            aria-label={t("plan.spokenGroup", { name, completed: hours.completedHours, goal })}
            {...screenReaderActions(actions)}
            onPress={actions.edit}
            onLongPress={onLift}
            delayLongPress={MOTION.hold}
            className="rounded-chip p-2 active:opacity-60"
          >
            <GroupHeading name={name} {...hours} />
          </Pressable>
          <RowActionsButton title={name} actions={actions} />
        </SwipeRow>
      </View>
    </DragHighlight>
  );
}
