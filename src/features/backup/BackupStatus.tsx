import { memo } from "react";
import { View } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { AppText } from "../../components/text/AppText";
import { t } from "../../translations";

interface Props {
  /** The day of the last backup in words, or null if there was none. */
  when: string | null;
  changed: boolean;
}

/** Drawn for a deep card. The shield is gold only while a backup holds all of the plan. */
export const BackupStatus = memo(function BackupStatus({ when, changed }: Props) {
  const safe = when !== null && !changed;
  return (
    <View className="flex-row items-center gap-3">
      <Icon
        name={safe ? "shield-check" : "shield-alert-outline"}
        color={safe ? "gold" : "mist"}
        size={38}
      />
      <View className="flex-1">
        <AppText variant="section" color="white">
          {t("backup.title")}
        </AppText>
        <AppText variant="small" color="mist">
          {when === null
            ? t("backup.never")
            : t(changed ? "backup.changed" : "backup.saved", { when })}
        </AppText>
      </View>
    </View>
  );
});
