import { View } from "react-native";
import { toHours } from "../../domain/statistics/figures";
import { toHalfHours } from "../../domain/statistics/tally";
import { t } from "../../translations";
import { HoursBar } from "../charts/HoursBar";
import { Icon } from "../icons/Icon";
import { AppText } from "../text/AppText";
import { FactLine, type Fact } from "./FactLine";

const LEFT = ["inProgress", "planned", "toRetake", "toChoose"] as const;

/** What is left is in half-hours. */
export interface GroupSummary extends Partial<Record<(typeof LEFT)[number], number>> {
  name: string;
  completedHours: number;
  goalHours: number;
}

const isDone = ({ completedHours, goalHours }: GroupSummary) =>
  goalHours > 0 && completedHours >= goalHours;

/** What the student has yet to see to stands out. */
const factsOf = (summary: GroupSummary): Fact[] => [
  ...(isDone(summary) ? [{ text: t("plan.done"), stress: "ink" as const }] : []),
  ...LEFT.filter((mark) => summary[mark]).map((mark): Fact => ({
    text: t(`plan.${mark}`, { hours: toHours(summary[mark] ?? 0) }),
    stress: mark === "toRetake" || mark === "toChoose" ? "ink" : undefined,
  })),
];

export function spokenGroup(summary: GroupSummary): string {
  const { name, completedHours: completed, goalHours } = summary;
  const goal = t("count.hours", { count: goalHours });
  const facts = factsOf(summary).map(({ text }) => text);
  return [t("plan.spokenGroup", { name, completed, goal }), ...facts].join(", ");
}

export function GroupHeading(summary: GroupSummary) {
  const { name, completedHours, goalHours } = summary;
  const { inProgress = 0, planned = 0, toRetake = 0, toChoose = 0 } = summary;
  const progress = { completed: toHalfHours(completedHours), inProgress, planned, toRetake };
  const facts = factsOf(summary);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <AppText variant="section" className="max-w-full">
          {name}
        </AppText>
        <AppText color="muted">
          <AppText variant="section">{completedHours}</AppText>
          {t("plan.outOf", { count: goalHours })}
        </AppText>
      </View>
      <HoursBar progress={progress} toChooseHalfHours={toChoose} />
      {facts.length > 0 && (
        <View className="flex-row items-center gap-1">
          {isDone(summary) && <Icon name="check-circle" size={15} />}
          <FactLine facts={facts} />
        </View>
      )}
    </View>
  );
}
