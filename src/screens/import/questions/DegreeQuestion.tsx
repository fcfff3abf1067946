import { View } from "react-native";
import { Suggestion } from "../../../components/buttons/Suggestion";
import { RowText } from "../../../components/rows/RowText";
import { present } from "../../../components/sheets/present";
import { LIMITS } from "../../../domain/limits";
import { preferenceFields } from "../../../domain/validation/fields";
import { useHasRoom } from "../../../theme/useColumn";
import { t } from "../../../translations";
import { hoursName } from "../review/rowWords";
import type { Reviewing } from "../review/useReview";
import { ChoiceRow } from "./ChoiceRow";
import { NumberSheet } from "./NumberSheet";

const USUAL_HOURS = 120;

/** Null leaves the plan's `own` hours as they are. Undefined where the question is dismissed. */
export const askForDegreeHours = (given: number | null = null, own: number | null = null) =>
  present<number | null>((close) => (
    <NumberSheet
      words={{
        title: t("degreeQuestion.title"),
        body: t("degreeQuestion.body"),
        label: t("degreeQuestion.field"),
        action: t("degreeQuestion.action"),
      }}
      field={preferenceFields.degreeHours}
      initial={given ?? USUAL_HOURS}
      stepping={{
        least: 1,
        most: LIMITS.degreeHours,
        step: 1,
        start: USUAL_HOURS,
        down: t("degreeQuestion.fewer"),
        up: t("degreeQuestion.more"),
      }}
      onAnswer={close}
      otherwise={{
        label: own ? t("degreeQuestion.keep", { hours: hoursName(own) }) : t("degreeQuestion.skip"),
        onPress: () => close(null),
      }}
      onDismiss={close}
    />
  ));

export function DegreeQuestion({ plan, list, answers, review, answer }: Reviewing) {
  const beside = useHasRoom(330);
  const [given, own] = [review.incoming.degreeHours, plan.preferences.degreeHours];

  async function change() {
    const degreeHours = await askForDegreeHours(given ?? list.degreeHours, own);
    if (degreeHours !== undefined) answer(() => ({ degreeHours }));
  }

  if (given === null && answers.degreeHours === undefined) {
    return (
      <View className="min-h-row flex-row flex-wrap items-center gap-x-3 gap-y-1 px-gutter py-2">
        <View className={`flex-row ${beside ? "flex-1" : "w-full"}`}>
          <RowText title={t("degreeQuestion.row")} detail={t("degreeQuestion.detail")} />
        </View>
        <View className={`flex-row gap-2 ${beside ? "" : "w-full"}`}>
          <Suggestion
            label={String(USUAL_HOURS)}
            onPress={() => answer(() => ({ degreeHours: USUAL_HOURS }))}
          />
          <Suggestion label={t("degreeQuestion.other")} onPress={change} />
        </View>
      </View>
    );
  }
  const hours = given ?? own;
  return (
    <ChoiceRow
      title={t("degreeQuestion.row")}
      detail={
        own && own !== hours
          ? t("review.outcome.was", { before: hoursName(own) })
          : t("degreeQuestion.progress", { percent: review.statistics.completionPercent })
      }
      answer={hours ? hoursName(hours) : t("degreeQuestion.unset")}
      onPress={change}
    />
  );
}
