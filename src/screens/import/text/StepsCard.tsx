import { View } from "react-native";
import { Card } from "../../../components/cards/Card";
import { AppText } from "../../../components/text/AppText";
import { FittedText } from "../../../components/text/FittedText";
import { t } from "../../../translations";

const STEPS = ["open", "copy", "paste"] as const;

export function StepsCard() {
  return (
    <Card deep className="gap-2.5 p-gutter">
      {STEPS.map((step, at) => (
        <View key={step} accessible className="flex-row items-center gap-2.5">
          <View className="h-8 w-8 items-center justify-center rounded-chip bg-shade">
            <FittedText variant="strong" color="white" most={1.3}>
              {at + 1}
            </FittedText>
          </View>
          <AppText color="white" className="flex-1">
            {t(`importing.steps.${step}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
