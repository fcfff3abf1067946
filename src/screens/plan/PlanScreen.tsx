import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { RoundButton } from "../../components/buttons/RoundButton";
import { Card } from "../../components/cards/Card";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { COLUMN } from "../../components/layout/column";
import { Screen } from "../../components/layout/Screen";
import { setHideTaken } from "../../domain/edits/preferences";
import { isUnstarted } from "../../domain/newPlan";
import { EmptyList } from "../../features/courseList/EmptyList";
import { useListedPlan } from "../../features/courseList/useListedPlan";
import { usePlan, usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import { runEdit } from "../../features/editing/runEdit";
import { GroupList } from "./GroupList";

function HideTakenSwitch() {
  const store = usePlanStore();
  const hideTaken = usePlan((state) => state.plan.preferences.hideTaken);
  return (
    <View style={COLUMN} className="pb-1">
      <Card>
        <SwitchRow
          icon="eye-off-outline"
          label={t("plan.hideTaken")}
          value={hideTaken}
          onChange={(hide) => runEdit(store, setHideTaken(hide))}
        />
      </Card>
    </View>
  );
}

export function PlanScreen() {
  const navigation = useNavigation();
  const { plan, statistics } = useListedPlan();
  const unstarted = isUnstarted(plan);
  const addGroup = () => navigation.navigate("GroupEdit", {});

  return (
    <Screen
      title={t("plan.title")}
      action={
        <View className="flex-row gap-2.5">
          {!unstarted && (
            <RoundButton
              icon="tray-arrow-down"
              label={t("courseList.importCourses")}
              onPress={() => navigation.navigate("Import")}
            />
          )}
          <RoundButton main icon="plus" label={t("plan.addGroup")} onPress={addGroup} />
        </View>
      }
    >
      {unstarted ? (
        <EmptyList tab="plan" onAdd={addGroup} />
      ) : (
        <>
          <HideTakenSwitch />
          <GroupList plan={plan} statistics={statistics} />
        </>
      )}
    </Screen>
  );
}
