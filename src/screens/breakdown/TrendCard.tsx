import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { LegendItem } from "../../components/charts/LegendItem";
import { TrendChart } from "../../components/charts/TrendChart";
import { AppText } from "../../components/text/AppText";
import type { Semester } from "../../domain/records";
import { useFormatGpa } from "../../features/gpa/useFormatGpa";
import type { Statistics } from "../../domain/statistics/statistics";
import { gpaHundredths } from "../../domain/statistics/tally";
import { SIZES } from "../../theme/tokens";
import { useColumnWidth } from "../../theme/useColumn";
import { t } from "../../translations";
import { GpaWorking } from "../../features/gpa/GpaWorking";
import { semesterName } from "../../features/wording/wording";
import { withGradedHours } from "./breakdownRows";

const shortName = ({ term, year }: Semester) =>
  t("semesterName.plain", { term: t(`shortTerm.${term}`), year: String(year).slice(-2) });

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

  return (
    <Card deep className="gap-1 p-gutter">
      <GpaWorking tally={statistics.gpa} />
      {first && last ? (
        <>
          <TrendChart
            width={width}
            points={dated.map(({ owner, gpa, cumulative }) => ({
              label: shortName(owner),
              semester: gpaHundredths(gpa) ?? 0,
              cumulative: gpaHundredths(cumulative) ?? 0,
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
        </>
      ) : (
        <AppText color="mist">{t("breakdown.noTrend")}</AppText>
      )}
    </Card>
  );
}
