import { useWindowDimensions } from "react-native";
import { RoundButton } from "../../components/buttons/RoundButton";
import { Screen } from "../../components/layout/Screen";
import { ScrollingColumn } from "../../components/layout/ScrollingColumn";
import { isUnstarted } from "../../domain/newPlan";
import { useFormatGpa } from "../../features/gpa/useFormatGpa";
import { useIsPlanOpen, usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import { rootNavigation } from "../navigation";
import { CompletionCard } from "./CompletionCard";
import { FirstLaunchCard } from "./FirstLaunchCard";
import { GpaPennant } from "./GpaPennant";
import { GradesCard } from "./GradesCard";

interface Props {
  /** Leaves out the chart, for the first frame. */
  figuresOnly?: boolean;
}

function Standing({ figuresOnly }: Props) {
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
        onPress={() => rootNavigation.navigate("Breakdown")}
      />
      {unstarted && short && <FirstLaunchCard />}
      <CompletionCard statistics={statistics} />
      {unstarted && !short && <FirstLaunchCard />}
      {!unstarted && !figuresOnly && <GradesCard distribution={statistics.distribution} />}
    </>
  );
}

export function MeScreen({ figuresOnly }: Props) {
  return (
    <Screen
      title={t("appName")}
      marked
      action={
        <RoundButton
          label={t("help.title")}
          icon="help"
          onPress={() => rootNavigation.navigate("Help")}
        />
      }
    >
      <ScrollingColumn>{useIsPlanOpen() && <Standing figuresOnly={figuresOnly} />}</ScrollingColumn>
    </Screen>
  );
}
