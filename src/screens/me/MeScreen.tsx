import { useNavigation } from "@react-navigation/native";
import { useWindowDimensions } from "react-native";
import { RoundButton } from "../../components/buttons/RoundButton";
import { Screen } from "../../components/layout/Screen";
import { ScrollingColumn } from "../../components/layout/ScrollingColumn";
import { isUnstarted } from "../../domain/newPlan";
import { useFormatGpa } from "../../features/gpa/useFormatGpa";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import { CompletionCard } from "./CompletionCard";
import { FirstLaunchCard } from "./FirstLaunchCard";
import { GpaPennant } from "./GpaPennant";
import { GradesCard } from "./GradesCard";

function Standing() {
  const navigation = useNavigation();
  const formatGpa = useFormatGpa();
  const statistics = usePlan((state) => state.statistics);
  const unstarted = usePlan((state) => isUnstarted(state.plan));
  // On a short screen, the empty ring would push the first step out of view.
  const short = useWindowDimensions().height < 780;

  return (
    <>
      <GpaPennant
        gpa={formatGpa(statistics.gpa)}
        withTransfer={formatGpa(statistics.gpaWithTransfer)}
        onPress={() => navigation.navigate("Breakdown")}
      />
      {unstarted && short && <FirstLaunchCard />}
      <CompletionCard statistics={statistics} />
      {unstarted && !short && <FirstLaunchCard />}
      {!unstarted && <GradesCard distribution={statistics.distribution} />}
    </>
  );
}

export function MeScreen() {
  const navigation = useNavigation();
  return (
    <Screen
      title={t("appName")}
      marked
      action={
        <RoundButton
          label={t("help.title")}
          icon="help"
          onPress={() => navigation.navigate("Help")}
        />
      }
    >
      <ScrollingColumn>
        <Standing />
      </ScrollingColumn>
    </Screen>
  );
}
