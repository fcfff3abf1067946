import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { HOURS_MARKS, HoursBar, HoursSwatch } from "../../components/charts/HoursBar";
import { AppText } from "../../components/text/AppText";
import { toHours } from "../../domain/statistics/figures";
import type { Statistics } from "../../domain/statistics/statistics";
import { t } from "../../translations";

/** How the degree's hours add up. */
export function HoursCard({ statistics }: { statistics: Statistics }) {
  const { degree, progress, toChooseHalfHours } = statistics;
  const halfHours = { ...progress, toChoose: toChooseHalfHours };
  const [total, toGo] = [toHours(degree.halfHours), toHours(degree.halfHours - progress.completed)];
  const marks = HOURS_MARKS.filter((mark) => mark !== "toRetake" || progress.toRetake > 0);
  const unit = toGo > 0 ? "toGo" : total > 0 ? "allDone" : "nonePlanned";

  return (
    <Card deep className="gap-2.5 p-gutter pt-3">
      <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText testID="degree-headline" variant="title" color="white">
          {toGo || total}
        </AppText>
        <AppText color="white" className="grow">
          {t(`degree.${unit}`, { count: toGo || total })}
        </AppText>
        {toGo > 0 && (
          <AppText variant="small" color="mist">
            {t("degree.inAll", { total })}
          </AppText>
        )}
      </View>
      <HoursBar on="deep" progress={progress} toChooseHalfHours={toChooseHalfHours} />
      {marks.map((mark) => (
        <View key={mark} accessible className="flex-row items-center gap-2.5">
          <HoursSwatch on="deep" mark={mark} />
          <AppText color="white" className="flex-1">
            {t(`degree.${mark}`)}
          </AppText>
          <AppText testID={`hours-${mark}`} variant="strong" color="white">
            {toHours(halfHours[mark])}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
