import { Text, View } from "react-native";
import { Card } from "../../components/cards/Card";
import { CompletionRing } from "../../components/charts/CompletionRing";
import { LegendItem } from "../../components/charts/LegendItem";
import { AppText } from "../../components/text/AppText";
import { FittedText } from "../../components/text/FittedText";
import { toHours } from "../../domain/statistics/figures";
import type { Load, Statistics } from "../../domain/statistics/statistics";
import { useColumnWidth, useHasRoom } from "../../theme/useColumn";
import { t } from "../../translations";
import { hoursInWords } from "../../features/wording/wording";
import { ToRetake } from "./ToRetake";

const RING = 128;
/** What the counts and the card's padding take beside the ring. */
const BESIDE_RING = 196;

function Count({ unit, done, total }: { unit: "hours" | "courses"; done: number; total: number }) {
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
      <AppText testID={`stat-${unit}-completed`} variant="title" color="white">
        {done}
      </AppText>
      <AppText color="white">
        {total > 0 && (
          <>
            {t("me.of")} <Text testID={`stat-${unit}-planned`}>{total}</Text>{" "}
          </>
        )}
        {t(`me.${unit}`, { count: total })}
      </AppText>
    </View>
  );
}

const loadInWords = (load: Load) => ({
  courses: load.courses,
  hours: hoursInWords(load.halfHours),
});

export function CompletionCard({ statistics }: { statistics: Statistics }) {
  const { completionPercent: percent, degree, completed, inProgress, planned } = statistics;
  const width = useColumnWidth();
  const beside = useHasRoom(280);
  const size = beside ? Math.min(RING, width - BESIDE_RING) : 1.4 * RING;
  const share = (load: Load) => degree.halfHours && load.halfHours / degree.halfHours;

  return (
    <Card deep>
      <View
        className={`p-gutter ${beside ? "flex-row items-center" : "items-start"}`}
        style={{ gap: width < 350 ? 12 : 20 }}
      >
        <CompletionRing
          size={size}
          earned={share(completed)}
          underway={share(inProgress)}
          summary={t("me.spokenRing", { percent })}
        >
          <FittedText
            testID="stat-completion"
            variant="title"
            color="white"
            most={(size / RING) * (percent === 100 ? 0.84 : 0.96)}
          >
            {t("common.percent", { percent })}
          </FittedText>
        </CompletionRing>
        <View className="max-w-full shrink">
          <Count
            unit="hours"
            done={toHours(completed.halfHours)}
            total={toHours(degree.halfHours)}
          />
          <Count unit="courses" done={completed.courses} total={degree.courses} />
          <View className="mt-1">
            {inProgress.courses > 0 && (
              <LegendItem dot="underway" label={t("me.inProgress", loadInWords(inProgress))} />
            )}
            {planned.courses > 0 && (
              <LegendItem dot="hollow" label={t("me.planned", loadInWords(planned))} />
            )}
          </View>
        </View>
      </View>
      {statistics.toRetake.length > 0 && <ToRetake courses={statistics.toRetake} />}
    </Card>
  );
}
