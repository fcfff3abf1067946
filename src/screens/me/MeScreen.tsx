import { useNavigation } from "@react-navigation/native";
import { useWindowDimensions } from "react-native";
import { RoundButton } from "../../components/buttons/RoundButton";
import { Screen } from "../../components/layout/Screen";
import { ScrollingColumn } from "../../components/layout/ScrollingColumn";
import { BackupReminder } from "../../features/backup/BackupReminder";
import { usePlan } from "../../provider/usePlan";
import { useTextScale } from "../../theme/useTextScale";
import { t } from "../../translations";
import { CompletionCard } from "./CompletionCard";
import { GpaPennant } from "./GpaPennant";
import { GradesCard } from "./GradesCard";
import { GuideCard } from "./GuideCard";
import { WhatIfRow } from "./WhatIfRow";

export function MeScreen() {
  const navigation = useNavigation();
  const statistics = usePlan((state) => state.statistics);
  const hasCourse = usePlan((state) => state.plan.courses.length > 0);
  // On a short screen or with large text, the empty ring would push the first step out of view.
  const short = useWindowDimensions().height < 780 * useTextScale();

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
        <GpaPennant statistics={statistics} />
        {!hasCourse && short && <GuideCard />}
        <CompletionCard statistics={statistics} />
        {!hasCourse && !short && <GuideCard />}
        {hasCourse && (
          <>
            <WhatIfRow />
            <BackupReminder />
            <GradesCard distribution={statistics.distribution} />
          </>
        )}
      </ScrollingColumn>
    </Screen>
  );
}
