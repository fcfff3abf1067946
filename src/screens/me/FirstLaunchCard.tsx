import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { AppText } from "../../components/text/AppText";
import { FittedText } from "../../components/text/FittedText";
import { restoreFromFile } from "../../features/backup/restoreFlow";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import { useOneAtATime } from "../../components/buttons/useOneAtATime";

const STEPS = ["group", "courses", "grades"] as const;

export function FirstLaunchCard() {
  const navigation = useNavigation();
  const store = usePlanStore();
  const [running, run] = useOneAtATime();

  return (
    <Card className="gap-2 px-gutter pt-gutter">
      <AppText variant="section" level={2} className="mb-1">
        {t("me.firstLaunch.title")}
      </AppText>
      {STEPS.map((step, at) => (
        <View key={step} accessible className="flex-row items-center gap-3">
          <View className="h-8 w-8 items-center justify-center rounded-chip bg-tint">
            <FittedText variant="letter" most={1.3}>
              {at + 1}
            </FittedText>
          </View>
          <AppText className="flex-1">{t(`me.firstLaunch.${step}`)}</AppText>
        </View>
      ))}
      <View className="mt-2">
        <Button
          icon="plus"
          label={t("me.firstLaunch.addGroup")}
          onPress={() => navigation.navigate("GroupEdit", {})}
        />
        <Button
          look="quiet"
          label={t("me.firstLaunch.restore")}
          busy={!!running}
          onPress={() => run("restore", () => restoreFromFile(store))}
        />
      </View>
    </Card>
  );
}
