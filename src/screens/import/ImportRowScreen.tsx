import { useNavigation } from "@react-navigation/native";
import { StackedScreen } from "../../components/layout/Screen";
import { t } from "../../translations";

export function ImportRowScreen() {
  return (
    <StackedScreen title={t("course.editTitle")} onBack={useNavigation().goBack}>
      {null}
    </StackedScreen>
  );
}
