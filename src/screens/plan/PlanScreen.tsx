import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { RoundButton } from "../../components/buttons/RoundButton";
import { Card } from "../../components/cards/Card";
import { EmptyState } from "../../components/cards/EmptyState";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { COLUMN } from "../../components/layout/column";
import { Screen } from "../../components/layout/Screen";
import { ScrollingColumn } from "../../components/layout/ScrollingColumn";
import { setHideTaken } from "../../domain/edits/preferences";
import { isUnstarted } from "../../domain/newPlan";
import { usePlan, usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import { runEdit } from "../../features/editing/runEdit";
import { PlanLists } from "./PlanLists";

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
  const unstarted = usePlan((state) => isUnstarted(state.plan));
  const addGroup = () => navigation.navigate("GroupEdit", {});

  return (
    <Screen
      title={t("plan.title")}
      action={<RoundButton main icon="plus" label={t("plan.addGroup")} onPress={addGroup} />}
    >
      {unstarted ? (
        <ScrollingColumn>
          <EmptyState scene="plan" title={t("plan.emptyTitle")} body={t("plan.emptyBody")}>
            <Button icon="plus" label={t("plan.emptyAction")} onPress={addGroup} />
          </EmptyState>
        </ScrollingColumn>
      ) : (
        <>
          <HideTakenSwitch />
          <PlanLists />
        </>
      )}
    </Screen>
  );
}
