import { StackedScreen } from "../../components/layout/Screen";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";

export function ImportReviewScreen({ navigation }: ScreenProps<"ImportReview">) {
  return (
    <StackedScreen title={t("review.title")} onBack={navigation.goBack}>
      {null}
    </StackedScreen>
  );
}
