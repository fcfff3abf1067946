import { memo } from "react";
import { View } from "react-native";
import { Tappable } from "../../../components/buttons/Tappable";
import { GradeChip } from "../../../components/chips/GradeChip";
import { Checkbox } from "../../../components/fields/CheckRow";
import { Icon } from "../../../components/icons/Icon";
import { AppText } from "../../../components/text/AppText";
import { FittedText } from "../../../components/text/FittedText";
import type { Standing } from "../../../domain/grades";
import type { Status } from "../../../domain/records";
import { t } from "../../../translations";
import { resultName } from "./rowWords";

interface Props {
  at: number;
  title: string;
  detail: string;
  need: string | undefined;
  isChecked: boolean;
  status: Status;
  grade: string | null;
  standing: Standing;
  /** The stored grade that this one takes the place of. */
  oldGrade: string | null;
  onCheck: (at: number, isChecked: boolean) => void;
  onCorrect: (at: number) => void;
}

export const ReviewRow = memo(function ReviewRow(props: Props) {
  const { at, title, detail, need, isChecked, status, grade, standing, oldGrade } = props;
  const result =
    oldGrade && grade
      ? t("review.regraded", { before: oldGrade, after: grade })
      : resultName(props);
  const about = [result, detail, need].filter(Boolean).join(". ");
  return (
    <View testID="review-course" className="min-h-row flex-row">
      <Tappable
        role="checkbox"
        aria-label={t("review.include", { title })}
        aria-checked={isChecked}
        onPress={() => props.onCheck(at, !isChecked)}
        className="justify-center pl-gutter pr-3 active:bg-tint"
      >
        <Checkbox checked={isChecked} />
      </Tappable>
      <Tappable
        role="button"
        aria-label={t("review.edit", { title, about })}
        onPress={() => props.onCorrect(at)}
        className="flex-1 flex-row items-center gap-1 py-2 pr-gutter active:opacity-60"
      >
        <View className="mr-2 flex-1">
          <AppText variant="strong" color={isChecked ? "ink" : "muted"} numberOfLines={6}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="small" color="muted">
              {detail}
            </AppText>
          ) : null}
          {need ? (
            <AppText variant="small" color="accent">
              {need}
            </AppText>
          ) : null}
        </View>
        {oldGrade ? (
          <>
            <FittedText variant="letter" color="muted" most={1.4}>
              {oldGrade}
            </FittedText>
            <Icon name="arrow-right" size={18} />
          </>
        ) : null}
        <GradeChip
          status={status}
          grade={grade === null ? undefined : { letter: grade, standing }}
        />
      </Tappable>
    </View>
  );
});
