import { useCallback, useRef } from "react";
import { View } from "react-native";
import { useOneAtATime } from "../../components/buttons/useOneAtATime";
import { CauseCard } from "../../components/cards/CauseCard";
import { StackedScreen } from "../../components/layout/Screen";
import type { Refusal } from "../../domain/edits/edit";
import { unreadCourse } from "../../domain/import/corrections";
import { listedCourses } from "../../domain/import/rows";
import { LIMITS } from "../../domain/limits";
import { causeOf } from "../../features/editing/causes";
import { useLeaveGuard } from "../../features/forms/useLeaveGuard";
import { RefusedError } from "../../provider/errors";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import type { ScreenProps } from "../navigation";
import { ActionBar } from "./ActionBar";
import { CheckThese } from "./review/CheckThese";
import { ReviewList } from "./review/ReviewList";
import { saveButton, saveImport } from "./review/saveImport";
import { SummaryCard } from "./review/SummaryCard";
import { useReview } from "./review/useReview";

const inWords = (refusal: Refusal) =>
  refusal.refused === "full"
    ? t("review.tooFull", { most: t(`count.${refusal.table}`, { count: LIMITS[refusal.table] }) })
    : causeOf(new RefusedError(refusal));

export function ImportReviewScreen({ route, navigation }: ScreenProps<"ImportReview">) {
  const store = usePlanStore();
  const reviewing = useReview(route.params.list, route.params.corrections);
  const { list, answers, review } = reviewing;
  const [running, run] = useOneAtATime<"saving">();
  const saved = useRef(false);
  // A write can't be called back, so the screen stays until its end is known.
  useLeaveGuard(
    reviewing.isAnswered || !!running,
    async (askToDiscard) => saved.current || (!running && askToDiscard()),
  );

  const save = () =>
    run("saving", async () => {
      saved.current = await saveImport(store, reviewing);
      if (saved.current) navigation.popTo("Tabs", { screen: "Me" });
    });

  const { corrections, school } = answers;
  const correct = useCallback(
    (at: number) => {
      const listed =
        listedCourses(list, corrections).find((one) => one.at === at) ??
        unreadCourse(list.unread[at - list.courses.length] ?? "");
      navigation.navigate("ImportRow", { at, listed, school, corrections });
    },
    [navigation, list, corrections, school],
  );

  const top = (
    <View>
      {review.refusal ? (
        <CauseCard cause={inWords(review.refusal)} />
      ) : (
        <SummaryCard {...reviewing} />
      )}
      <CheckThese reviewing={reviewing} onCorrect={correct} />
    </View>
  );

  return (
    <StackedScreen title={t("review.title")} onBack={navigation.goBack}>
      <ReviewList reviewing={reviewing} top={top} onCorrect={correct} />
      <ActionBar {...saveButton(review)} busy={!!running} onPress={save} />
    </StackedScreen>
  );
}
