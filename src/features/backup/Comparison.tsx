import { useMemo } from "react";
import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Divider } from "../../components/rows/CardSlice";
import { AppText } from "../../components/text/AppText";
import type { Plan } from "../../domain/records";
import { formatGpa } from "../../domain/statistics/figures";
import { computeStatistics } from "../../domain/statistics/statistics";
import { useHasRoom } from "../../theme/useColumn";
import { t } from "../../translations";

const FIGURES = ["courses", "gpa", "completion"] as const;

export function figuresOf(plan: Plan) {
  const { gpa, completionPercent: percent } = computeStatistics(plan);
  return {
    courses: plan.courses.length,
    gpa: formatGpa(gpa, plan.preferences),
    completion: t("common.percent", { percent }),
  };
}

interface Props {
  /** None where the database can't be read. */
  current?: Plan;
  incoming: Plan;
  incomingName: string;
}

export function Comparison({ current, incoming, incomingName }: Props) {
  const now = useMemo(() => current && figuresOf(current), [current]);
  const next = useMemo(() => figuresOf(incoming), [incoming]);
  const line = "flex-row flex-wrap content-center items-center px-gutter py-2";
  const nameCell = useHasRoom(270) ? "w-2/5" : "w-full";
  const cell = "flex-1 text-right";

  return (
    <Card>
      <View aria-hidden className={line}>
        <View className={nameCell} />
        {[now ? t("restore.now") : "", incomingName].map((heading) => (
          <AppText key={heading} variant="label" color="muted" className={cell}>
            {heading}
          </AppText>
        ))}
      </View>
      {FIGURES.map((figure) => (
        <View
          key={figure}
          accessible
          role="group"
          aria-label={
            now &&
            t("restore.spokenRow", {
              name: t(`restore.${figure}`),
              now: now[figure],
              next: next[figure],
            })
          }
          className={`min-h-round ${line}`}
        >
          <Divider />
          <AppText color="muted" className={nameCell}>
            {t(`restore.${figure}`)}
          </AppText>
          <AppText variant="strong" color="muted" className={cell}>
            {now?.[figure]}
          </AppText>
          <AppText variant="section" className={cell}>
            {next[figure]}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
