import { View } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { AppText } from "../../components/text/AppText";
import { t } from "../../translations";

/** The overall GPA now, and once what is on the screen is saved. */
export function GpaForecast({ before, after }: { before: string; after: string }) {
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
