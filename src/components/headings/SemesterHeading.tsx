import { View } from "react-native";
import { NO_GPA } from "../../domain/statistics/figures";
import { useHasRoom } from "../../theme/useColumn";
import { t } from "../../translations";
import { GpaFlag } from "../chips/GpaFlag";
import { Icon } from "../icons/Icon";
import { AppText } from "../text/AppText";
import { FactLine, type Fact } from "./FactLine";

export interface SemesterSummary {
  /** The term and year. */
  name: string;
  label?: string | null;
  courses: number;
  hours: number;
  gpa: string;
}

interface Props extends SemesterSummary {
  isNow?: boolean;
  tappable?: boolean;
}

export function SemesterHeading({ name, label, courses, hours, gpa, isNow, tappable }: Props) {
  const facts: (Fact | false)[] = [
    !!isNow && { text: t("semesters.now"), stress: "accent" },
    !!label && { text: label, stress: "ink" },
    { text: t("count.courses", { count: courses }) },
    gpa !== NO_GPA && { text: t("count.hours", { count: hours }) },
  ];
  return (
    <View className={useHasRoom(220) ? "flex-row items-center justify-between gap-3" : "gap-1"}>
      <View className="shrink">
        <View className="flex-row items-center">
          <AppText variant="section" className="shrink">
            {name}
          </AppText>
          {tappable && <Icon name="chevron-right" color="muted" size={22} />}
        </View>
        <FactLine facts={facts.filter((fact) => fact !== false)} />
      </View>
      <GpaFlag gpa={gpa} hours={hours} />
    </View>
  );
}
