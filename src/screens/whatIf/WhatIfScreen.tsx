import { useMemo } from "react";
import { FlatList, View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/cards/EmptyState";
import { StackedScreen } from "../../components/layout/Screen";
import { useWindowing } from "../../components/layout/useWindowing";
import { gradeOf, gradeTable } from "../../domain/grades";
import { computeStatistics } from "../../domain/statistics/statistics";
import { replaceableAttempts } from "../../domain/whatIf/replacing";
import { stretchesOf } from "../../domain/whatIf/stretches";
import { withTriedGrades } from "../../domain/whatIf/trial";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { GoalCard } from "./GoalCard";
import { TermHeading } from "./TermHeading";
import { TrialPennant } from "./TrialPennant";
import { trialRows, type TrialRow } from "./trialRows";
import { TriedCourse } from "./TriedCourse";
import { useTrial } from "./useTrial";

export function WhatIfScreen({ navigation }: ScreenProps<"WhatIf">) {
  const plan = usePlan((state) => state.plan);
  const statistics = usePlan((state) => state.statistics);
  const grades = gradeTable(plan.scale);
  const { letters, replacing, actions } = useTrial(plan);

  const rows = useMemo(() => trialRows(plan), [plan]);
  const oldAttempts = useMemo(() => replaceableAttempts(plan), [plan]);
  const stretches = useMemo(
    () => stretchesOf(plan, statistics, replacing),
    [plan, statistics, replacing],
  );
  const triedGpa = useMemo(
    () =>
      letters.size > 0
        ? computeStatistics(withTriedGrades(plan, letters, replacing)).gpa
        : undefined,
    [plan, letters, replacing],
  );

  const renderRow = ({ item: row }: { item: TrialRow }) =>
    row.kind === "term" ? (
      <TermHeading
        name={row.name}
        courses={row.courses}
        anyTried={row.courses.some(({ id }) => letters.has(id))}
        actions={actions}
      />
    ) : (
      <TriedCourse
        course={row.course}
        first={row.first}
        last={row.last}
        tried={gradeOf({ grade: letters.get(row.course.id) ?? null }, grades)}
        oldAttempts={oldAttempts.get(row.course.id)}
        replaces={replacing.has(row.course.id)}
        actions={actions}
      />
    );

  return (
    <StackedScreen title={t("whatIf.title")} onBack={navigation.goBack}>
      <TrialPennant
        plan={plan}
        now={statistics.gpa}
        tried={triedGpa}
        hasCourses={rows.length > 0}
      />
      <FlatList
        {...useWindowing()}
        testID="what-if-list"
        keyboardShouldPersistTaps="handled"
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={<GoalCard plan={plan} stretches={stretches} />}
        ListEmptyComponent={
          <View className="pt-3">
            <EmptyState scene="plan" title={t("whatIf.emptyTitle")} body={t("whatIf.emptyBody")}>
              <Button
                label={t("whatIf.emptyAction")}
                onPress={() => navigation.popTo("Tabs", { screen: "Plan" })}
              />
            </EmptyState>
          </View>
        }
      />
    </StackedScreen>
  );
}
