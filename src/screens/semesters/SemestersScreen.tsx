import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/buttons/Button";
import { RoundButton } from "../../components/buttons/RoundButton";
import { EmptyState } from "../../components/cards/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { ScrollingColumn } from "../../components/layout/ScrollingColumn";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import { SemesterList } from "./SemesterList";

export function SemestersScreen() {
  const navigation = useNavigation();
  const empty = usePlan(({ plan }) => plan.semesters.length + plan.courses.length === 0);
  const addSemester = () => navigation.navigate("SemesterEdit", {});

  return (
    <Screen
      title={t("semesters.title")}
      action={<RoundButton main icon="plus" label={t("semesters.add")} onPress={addSemester} />}
    >
      {empty ? (
        <ScrollingColumn>
          <EmptyState
            scene="semesters"
            title={t("semesters.emptyTitle")}
            body={t("semesters.emptyBody")}
          >
            <Button icon="plus" label={t("semesters.emptyAction")} onPress={addSemester} />
          </EmptyState>
        </ScrollingColumn>
      ) : (
        <SemesterList />
      )}
    </Screen>
  );
}
