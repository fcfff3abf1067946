import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { GradeChip } from "../../components/chips/GradeChip";
import { RowText } from "../../components/rows/RowText";
import { gradeTable } from "../../domain/grades";
import type { ScaleEntry, ScaleEntryDraft } from "../../domain/records";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import { Preview } from "../../features/forms/Preview";

/** `letter` and `points` are missing while what is typed is not valid. */
export function LetterPreview({
  stored,
  letter,
  points,
}: Partial<ScaleEntryDraft> & { stored?: ScaleEntry }) {
  const others = usePlan(
    useShallow(({ plan }) => plan.scale.filter((entry) => entry.id !== stored?.id)),
  );
  const count = usePlan(
    ({ statistics }) =>
      statistics.distribution.find((bar) => bar.grade.letter === stored?.letter)?.count,
  );
  const grade =
    letter !== undefined && points !== undefined
      ? gradeTable([...others, { letter, points }]).get(letter)
      : undefined;
  const outcome = grade?.standing === "noCredit" ? "fails" : "earns";

  return (
    <Preview label={t("letter.preview")}>
      <View className="flex-row items-center gap-3">
        <GradeChip grade={grade} status="planned" />
        <RowText
          title={t(`letter.${grade ? outcome : "incomplete"}`)}
          detail={t("letter.usedBy", { count: count ?? 0 })}
        />
      </View>
    </Preview>
  );
}
