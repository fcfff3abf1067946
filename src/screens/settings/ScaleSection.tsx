import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { LinkButton } from "../../components/buttons/LinkButton";
import { Card } from "../../components/cards/Card";
import { ChipGrid } from "../../components/chips/ChipGrid";
import { GradeChip } from "../../components/chips/GradeChip";
import { SectionTitle } from "../../components/layout/SectionTitle";
import { resetScale } from "../../domain/edits/scale";
import { gradeTable, toThousandths } from "../../domain/grades";
import { formatPoints } from "../../domain/statistics/figures";
import { usePlan, usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import { askToChangeScale } from "../shared/scaleChange";

export function ScaleSection() {
  const store = usePlanStore();
  const navigation = useNavigation();
  const scale = usePlan((state) => state.plan.scale);

  const cells = scale.map(({ id, letter, points }) => {
    const caption = formatPoints(toThousandths(points));
    return {
      chip: <GradeChip grade={gradeTable(scale).get(letter)} />,
      caption,
      spoken: t("scale.entry", { letter, points: caption }),
      onPress: () => navigation.navigate("LetterEdit", { id }),
    };
  });

  const reset = () =>
    askToChangeScale(store, {
      edit: resetScale,
      words: {
        title: t("scale.resetTitle"),
        body: t("scale.resetBody"),
        action: t("scale.resetAction"),
        done: t("scale.wasReset"),
        blocked: t("scale.notReset"),
      },
      openCourse: (id) => navigation.navigate("CourseEdit", { id }),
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
        <ChipGrid cellWidth={100} cells={cells} />
        <LinkButton label={t("scale.reset")} onPress={reset} className="px-2" />
      </Card>
    </View>
  );
}
