import { StackedScreen } from "../../components/layout/Screen";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";

export function ImportScreen({ navigation }: ScreenProps<"Import">) {
  return (
    <StackedScreen title={t("importing.title")} onBack={navigation.goBack}>
      {null}
    </StackedScreen>
  );
}
