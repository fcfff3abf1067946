import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { LegendItem } from "../../components/charts/LegendItem";
import { TrendChart } from "../../components/charts/TrendChart";
import { AppText } from "../../components/text/AppText";
import type { Semester } from "../../domain/records";
import { toHours } from "../../domain/statistics/figures";
import type { Statistics } from "../../domain/statistics/statistics";
import { printedGpa, type Tally } from "../../domain/statistics/tally";
import { SIZES } from "../../theme/tokens";
import { useColumnWidth } from "../../theme/useColumn";
import { t } from "../../translations";
import { GpaWorking } from "../../features/gpa/GpaWorking";
import { useFormatGpa } from "../../features/gpa/useFormatGpa";
import { semesterName } from "../../features/wording/wording";
import { withGradedHours } from "./breakdownRows";
import { trendLabeller } from "./trendLabels";

const hundredths = (gpa: Tally) => printedGpa(gpa, { gpaDecimals: 2, gpaRounding: "round" }) ?? 0;

interface Props {
  semesters: readonly Semester[];
  statistics: Statistics;
}

export function TrendCard({ semesters, statistics }: Props) {
  const formatGpa = useFormatGpa();
  const width = useColumnWidth() - 2 * SIZES.gutter;
  const dated = withGradedHours(semesters, statistics.semesters).flatMap(({ owner, ...figures }) =>
    owner ? [{ owner, ...figures }] : [],
  );
  const [first, last] = [dated[0], dated.at(-1)];
  const labelOf = trendLabeller(dated.map(({ owner }) => owner));
  const undatedHours = toHours(statistics.semesters.get(null)?.gpa.halfHours ?? 0);

  return (
    <Card deep className="gap-1 p-gutter">
      <GpaWorking tally={statistics.gpa} />
      {first && last ? (
        <>
          <TrendChart
            width={width}
            points={dated.map(({ owner, gpa, cumulative }) => ({
              ...labelOf(owner),
              semester: hundredths(gpa),
              cumulative: hundredths(cumulative),
            }))}
            summary={t("breakdown.spokenTrend", {
              count: dated.length,
              from: formatGpa(first.cumulative),
              first: semesterName(first.owner),
              to: formatGpa(last.cumulative),
              last: semesterName(last.owner),
            })}
          />
          <View className="mt-1 flex-row flex-wrap gap-x-4">
            <LegendItem dot="gold" label={t("breakdown.cumulative")} />
            <LegendItem dot="underway" label={t("breakdown.semester")} />
          </View>
          {undatedHours > 0 && (
            <AppText variant="small" color="mist">
              {t("breakdown.undated", { count: undatedHours, gpa: formatGpa(last.cumulative) })}
            </AppText>
          )}
        </>
      ) : (
        <AppText color="mist">{t("breakdown.noTrend")}</AppText>
      )}
    </Card>
  );
}
