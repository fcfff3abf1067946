import { useNavigation } from "@react-navigation/native";
import { RoundButton } from "../../components/buttons/RoundButton";
import { Screen } from "../../components/layout/Screen";
import { EmptyList } from "../../features/courseList/EmptyList";
import { useListedPlan } from "../../features/courseList/useListedPlan";
import { t } from "../../translations";
import { SemesterList } from "./SemesterList";

export function SemestersScreen() {
  const navigation = useNavigation();
  const { plan, statistics } = useListedPlan();
  const empty = plan.semesters.length + plan.courses.length === 0;
  const addSemester = () => navigation.navigate("SemesterEdit", {});

  return (
    <Screen
      title={t("semesters.title")}
      action={<RoundButton main icon="plus" label={t("semesters.add")} onPress={addSemester} />}
    >
      {empty ? (
        <EmptyList tab="semesters" onAdd={addSemester} />
      ) : (
        <SemesterList plan={plan} statistics={statistics} />
      )}
    </Screen>
  );
}
