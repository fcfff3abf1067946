import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { GradeChip } from "../../components/chips/GradeChip";
import { AppText } from "../../components/text/AppText";
import { formatGradePoints } from "../../domain/statistics/figures";
import { addTo, courseTally, emptyTally } from "../../domain/statistics/tally";
import { t } from "../../translations";
import { GpaWorking } from "../../features/gpa/GpaWorking";
import { gradeCaption, hoursInWords } from "../../features/wording/wording";

const EXAMPLE = [
  { creditHours: 3, grade: { letter: "A", thousandths: 4000, standing: "high" } },
  { creditHours: 3, grade: { letter: "A-", thousandths: 3670, standing: "high" } },
] as const;

/** A two-course GPA, worked by the same arithmetic as the student's own. */
export function WorkedGpa() {
  const lines = EXAMPLE.map((course) => ({ ...course, share: courseTally(course, course.grade) }));
  const total = emptyTally();
  for (const { share } of lines) addTo(total, share);

  return (
    <Card deep className="gap-2 p-gutter">
      <AppText variant="tag" color="mist">
        {t("help.example.caption")}
      </AppText>
      {lines.map(({ grade, share }) => (
        <View key={grade.letter} accessible className="flex-row items-center gap-3">
          <GradeChip grade={grade} />
          <AppText color="white" className="flex-1">
            {t("help.example.product", {
              points: gradeCaption(grade),
              hours: hoursInWords(share.halfHours),
            })}
          </AppText>
          <AppText variant="strong" color="white">
            {formatGradePoints(share)}
          </AppText>
        </View>
      ))}
      <View className="mt-1 h-0.5 bg-shade" />
      <GpaWorking tally={total} />
    </Card>
  );
}
