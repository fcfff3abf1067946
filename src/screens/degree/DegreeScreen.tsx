import { StackedScreen } from "../../components/layout/Screen";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";

export function DegreeScreen({ navigation }: ScreenProps<"Degree">) {
  return (
    <StackedScreen title={t("degree.title")} onBack={navigation.goBack}>
      {null}
    </StackedScreen>
  );
}
