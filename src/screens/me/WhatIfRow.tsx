import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { ButtonBase } from "../../components/buttons/ButtonBase";
import { Icon } from "../../components/icons/Icon";
import { AppText } from "../../components/text/AppText";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import { goalHeadline } from "./goalHeadline";

export function WhatIfRow() {
  const navigation = useNavigation();
  const plan = usePlan((state) => state.plan);
  const statistics = usePlan((state) => state.statistics);
  const { title, detail } = goalHeadline(plan, statistics);

  return (
    <ButtonBase
      testID="open-what-if"
      aria-label={t("whatIf.spokenRow", { title, detail })}
      onPress={() => navigation.navigate("WhatIf")}
      className="rounded-card"
      face="min-h-row flex-row items-center gap-3 rounded-card bg-gold py-2 pl-gutter pr-3"
    >
      <Icon name="flag-checkered" color="navy" />
      <View className="flex-1">
        <AppText variant="strong" color="navy">
          {title}
        </AppText>
        <AppText variant="small" color="navy">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-right" color="navy" />
    </ButtonBase>
  );
}
