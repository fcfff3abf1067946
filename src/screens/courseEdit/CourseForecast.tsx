import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { AppText } from "../../components/text/AppText";
import { gradeTable } from "../../domain/grades";
import type { Course } from "../../domain/records";
import { formatGpa } from "../../domain/statistics/figures";
import { gpaAfterSaving } from "../../domain/statistics/gpaAfterSaving";
import { emptyTally, type Tally } from "../../domain/statistics/tally";
import { courseForm } from "../../domain/validation/forms";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import type { CourseForm } from "./courseValues";

interface Props {
  form: CourseForm;
  stored?: Course;
  overall: Tally;
}

export function CourseForecast({ form: { control }, stored, overall }: Props) {
  const grades = usePlan((state) => gradeTable(state.plan.scale));
  const [typedHours, grade = null, excludeFromGpa] = useWatch({
    control,
    name: ["creditHours", "grade", "excludeFromGpa"],
  });
  const creditHours = courseForm.shape.creditHours.safeParse(typedHours).data;
  const forecast =
    creditHours === undefined
      ? emptyTally()
      : gpaAfterSaving(overall, grades, stored, { creditHours, grade, excludeFromGpa });
  const [before, after] = [formatGpa(overall), formatGpa(forecast)];

  return (
    <View
      accessible
      role="img"
      aria-label={t("form.spokenGpaAfter", { before, after })}
      className="flex-row flex-wrap items-center justify-between"
    >
      <AppText color="muted">{t("form.gpaAfter")}</AppText>
      <View className="flex-row items-center gap-1">
        <AppText variant="strong" color="muted">
          {before}
        </AppText>
        <Icon name="arrow-right" size={18} />
        <AppText variant="section">{after}</AppText>
      </View>
    </View>
  );
}
