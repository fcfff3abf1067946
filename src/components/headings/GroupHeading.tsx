import { View } from "react-native";
import { t } from "../../translations";
import { ProgressBar } from "../charts/ProgressBar";
import { AppText } from "../text/AppText";

interface Props {
  name: string;
  completedHours: number;
  goalHours: number;
}

export function GroupHeading({ name, completedHours, goalHours }: Props) {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <AppText variant="section" className="max-w-full">
          {name}
        </AppText>
        <AppText color="muted">
          <AppText variant="section">{completedHours}</AppText>
          {t("plan.outOf", { count: goalHours })}
        </AppText>
      </View>
      <ProgressBar share={goalHours && completedHours / goalHours} />
    </View>
  );
}
