import { View } from "react-native";
import { Icon } from "../../../components/icons/Icon";
import { AppText } from "../../../components/text/AppText";
import { formatGpa } from "../../../domain/statistics/figures";
import type { Tally } from "../../../domain/statistics/tally";
import { t } from "../../../translations";

export function GpaForecast(gpas: { before: Tally; after: Tally }) {
  const [before, after] = [formatGpa(gpas.before), formatGpa(gpas.after)];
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
