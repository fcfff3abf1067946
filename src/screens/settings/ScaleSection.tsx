import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { LinkButton } from "../../components/buttons/LinkButton";
import { Card } from "../../components/cards/Card";
import { ChipCell, ChipGrid } from "../../components/chips/ChipGrid";
import { SectionTitle } from "../../components/layout/SectionTitle";
import { resetScale } from "../../domain/edits/scale";
import { gradeTable, toThousandths, type Standing } from "../../domain/grades";
import { DEFAULT_LETTERS } from "../../domain/presets";
import type { ScaleEntry } from "../../domain/records";
import { formatPoints } from "../../domain/statistics/figures";
import { usePlan, usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import { askToChangeScale } from "../../features/scale/scaleChange";
import { MatchSchoolRow } from "./MatchSchoolRow";

const Letter = memo(function Letter({
  entry,
  standing,
}: {
  entry: ScaleEntry;
  standing?: Standing;
}) {
  const navigation = useNavigation();
  const { id, letter } = entry;
  const points = formatPoints(toThousandths(entry.points));
  return (
    <ChipCell
      grade={standing && { letter, standing }}
      caption={points}
      spoken={t("scale.entry", { letter, points })}
      onPress={() => navigation.navigate("LetterEdit", { id })}
    />
  );
});

export function ScaleSection() {
  const store = usePlanStore();
  const navigation = useNavigation();
  const scale = usePlan((state) => state.plan.scale);
  const openCourse = (id: string) => navigation.navigate("CourseEdit", { id });

  const reset = () =>
    askToChangeScale(store, {
      edit: resetScale,
      newLetters: DEFAULT_LETTERS,
      question: {
        title: t("scale.resetTitle"),
        body: t("scale.resetBody"),
      },
      words: {
        action: t("scale.resetAction"),
        done: t("scale.wasReset"),
        blocked: t("scale.notReset"),
      },
      openCourse,
    });

  return (
    <View>
      <SectionTitle
        title={t("scale.title")}
        action={
          <LinkButton
            icon="plus"
            label={t("scale.add")}
            spoken={t("scale.spokenAdd")}
            className="-mr-2 px-2"
            onPress={() => navigation.navigate("LetterEdit", {})}
          />
        }
      />
      <Card className="px-2 pb-1.5 pt-3">
        <ChipGrid cellWidth={100}>
          {scale.map((entry) => (
            <Letter
              key={entry.id}
              entry={entry}
              standing={gradeTable(scale).get(entry.letter)?.standing}
            />
          ))}
        </ChipGrid>
        <LinkButton label={t("scale.reset")} onPress={reset} className="px-2" />
      </Card>
      <MatchSchoolRow openCourse={openCourse} />
    </View>
  );
}
