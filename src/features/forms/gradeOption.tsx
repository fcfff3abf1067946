import { View } from "react-native";
import { GradeChip } from "../../components/chips/GradeChip";
import { AppText } from "../../components/text/AppText";
import type { Grade } from "../../domain/grades";
import { gradeCaption, gradeName } from "../wording/wording";

/** A grade as a Picker lists it. */
export const gradeOption = (grade: Grade) => ({
  value: grade.letter,
  label: gradeName(grade.letter),
  face: (
    <>
      <View className="-ml-1.5">
        <GradeChip grade={grade} />
      </View>
      <AppText
        variant={grade.thousandths === null ? "small" : "body"}
        color="muted"
        numberOfLines={1}
        className="shrink"
      >
        {gradeCaption(grade)}
      </AppText>
    </>
  ),
});
