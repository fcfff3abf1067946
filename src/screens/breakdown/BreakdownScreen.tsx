import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/cards/EmptyState";
import { CardSections } from "../../components/layout/CardSections";
import { StackedScreen } from "../../components/layout/Screen";
import { Row } from "../../components/rows/Row";
import { AppText } from "../../components/text/AppText";
import { useFormatGpa } from "../../features/gpa/useFormatGpa";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { breakdownSections, lackOfGpa } from "./breakdownRows";
import { TrendCard } from "./TrendCard";

export function BreakdownScreen({ navigation }: ScreenProps<"Breakdown">) {
  const formatGpa = useFormatGpa();
  const { plan, statistics } = usePlan((state) => state);
  const lack = lackOfGpa(statistics);

  const top =
    statistics.gpa.halfHours > 0 ? (
      <TrendCard semesters={plan.semesters} statistics={statistics} />
    ) : (
      <EmptyState
        scene="semesters"
        title={t(`breakdown.${lack}.title`)}
        body={t(`breakdown.${lack}.body`)}
      >
        <Button
          label={t("breakdown.emptyAction")}
          onPress={() => navigation.popTo("Tabs", { screen: "Plan" })}
        />
      </EmptyState>
    );

  return (
    <StackedScreen title={t("breakdown.title")} onBack={navigation.goBack}>
      <CardSections
        top={top}
        sections={breakdownSections(plan, statistics)}
        renderRow={({ key, gpa, ...words }) => (
          <Row {...words}>
            <AppText testID={`gpa-${key}`} variant="section">
              {formatGpa(gpa)}
            </AppText>
          </Row>
        )}
      />
    </StackedScreen>
  );
}
