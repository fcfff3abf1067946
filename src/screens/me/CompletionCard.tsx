import { useNavigation } from "@react-navigation/native";
import { Text, View } from "react-native";
import { Tappable } from "../../components/buttons/Tappable";
import { Card } from "../../components/cards/Card";
import { CompletionRing } from "../../components/charts/CompletionRing";
import { LegendItem } from "../../components/charts/LegendItem";
import { Icon } from "../../components/icons/Icon";
import { AppText } from "../../components/text/AppText";
import { FittedText } from "../../components/text/FittedText";
import { toHours } from "../../domain/statistics/figures";
import type { Load, Statistics } from "../../domain/statistics/statistics";
import { useColumnWidth, useHasRoom } from "../../theme/useColumn";
import { t } from "../../translations";
import { hoursInWords } from "../../features/wording/wording";
import { ToRetake } from "./ToRetake";

const RING = 128;
/** What the counts, the chevron and the card's padding take beside the ring. */
const BESIDE_RING = 204;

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

const LOADS = [
  { stage: "inProgress", dot: "underway" },
  { stage: "planned", dot: "hollow" },
] as const;

const legendOf = (statistics: Statistics) =>
  LOADS.flatMap(({ stage, dot }) => {
    const { courses, halfHours } = statistics[stage];
    const label = t(`me.${stage}`, { courses, hours: hoursInWords(halfHours) });
    return courses > 0 ? [{ dot, label }] : [];
  });

/** A button is read as one thing, so its label holds all that the card shows. */
function spokenCard(statistics: Statistics) {
  const { completionPercent: percent, degree, completed } = statistics;
  const outOf = (done: number, total: string) => t("me.spokenCount", { done, total });
  return [
    t("degree.title"),
    t("me.spokenRing", { percent }),
    outOf(toHours(completed.halfHours), hoursInWords(degree.halfHours)),
    outOf(completed.courses, t("count.courses", { count: degree.courses })),
    ...legendOf(statistics).map(({ label }) => label),
  ].join(". ");
}

export function CompletionCard({ statistics }: { statistics: Statistics }) {
  const { completionPercent: percent, degree, completed, inProgress } = statistics;
  const navigation = useNavigation();
  const width = useColumnWidth();
  const narrow = width < 350;
  const beside = useHasRoom(280);
  const size = beside ? Math.min(RING, width - BESIDE_RING) : 1.4 * RING;
  const share = (load: Load) => degree.halfHours && load.halfHours / degree.halfHours;

  return (
    <Card deep>
      <Tappable
        testID="open-degree"
        role="button"
        aria-label={spokenCard(statistics)}
        onPress={() => navigation.navigate("Degree")}
        className={`rounded-card p-gutter pr-6 active:opacity-70 ${beside ? "flex-row items-center" : "items-start"}`}
        style={{ gap: narrow ? 12 : 20 }}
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
            {legendOf(statistics).map((item) => (
              <LegendItem key={item.dot} {...item} />
            ))}
          </View>
        </View>
        <View className="absolute inset-y-0 justify-center" style={{ right: narrow ? 4 : 12 }}>
          <Icon name="chevron-right" color="white" />
        </View>
      </Tappable>
      {statistics.toRetake.length > 0 && <ToRetake courses={statistics.toRetake} />}
    </Card>
  );
}
