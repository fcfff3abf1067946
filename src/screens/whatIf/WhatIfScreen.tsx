import { StackedScreen } from "../../components/layout/Screen";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";

export function WhatIfScreen({ navigation }: ScreenProps<"WhatIf">) {
  return (
    <StackedScreen title={t("whatIf.title")} onBack={navigation.goBack}>
      {null}
    </StackedScreen>
  );
}
