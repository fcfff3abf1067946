import { View } from "react-native";
import { useHasRoom } from "../../theme/useColumn";
import { t } from "../../translations";
import { GpaFlag } from "../chips/GpaFlag";
import { AppText } from "../text/AppText";

export interface SemesterSummary {
  name: string;
  courses: number;
  hours: number;
  gpa: string;
}

export function SemesterHeading({ name, courses, hours, gpa }: SemesterSummary) {
  return (
    <View className={useHasRoom(220) ? "flex-row items-center justify-between gap-3" : "gap-1"}>
      <View className="shrink">
        <AppText variant="section">{name}</AppText>
        <AppText variant="small" color="muted">
          {t("semesters.load", {
            courses: t("count.courses", { count: courses }),
            hours: t("count.hours", { count: hours }),
          })}
        </AppText>
      </View>
      <GpaFlag gpa={gpa} />
    </View>
  );
}
